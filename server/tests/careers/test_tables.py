from rota.careers.tables import (
    load_occupations,
    load_programme_occupations,
    load_study_field_occupations,
)
from rota.data.files import read_table
from rota.study_fields.tables import load_programme_fields

# Managers, engineers, doctors, nurses, veterinarians, dentists, pharmacists, physiotherapists,
# dietitians, teachers and lawyers.
DEGREE_ISCO_PREFIXES = (
    *("1", "214", "215", "221", "222", "225"),
    *("2261", "2262", "2264", "2265", "23", "261"),
)


def get_programme_type(external_id):
    types_by_prefix = {"msc": "masters", "saek": "vocational_institute"}
    return types_by_prefix.get(external_id.partition("-")[0], "department")


def list_occupation_lists():
    return [*load_study_field_occupations().values(), *load_programme_occupations().values()]


def test_every_labelled_study_field_and_type_has_occupations():
    keys = {(code, get_programme_type(key)) for key, code in load_programme_fields().items()}

    assert keys <= load_study_field_occupations().keys()


def test_every_list_has_four_to_eight_occupations():
    assert [items for items in list_occupation_lists() if not 4 <= len(items) <= 8] == []


def test_no_list_repeats_a_greek_title():
    for items in list_occupation_lists():
        titles = [item.title.el for item in items]
        assert len(set(titles)) == len(titles)


def test_every_occupation_is_in_a_list():
    esco_codes = {item.esco_code for items in list_occupation_lists() for item in items}

    assert esco_codes == load_occupations().keys()


def test_every_exception_is_of_a_labelled_programme():
    assert load_programme_occupations().keys() <= load_programme_fields().keys()


def test_no_programme_has_two_exceptions():
    id_count = sum(
        len(row["external_ids"].split()) for row in read_table("programme_occupations.csv")
    )

    assert id_count == len(load_programme_occupations())


def test_vocational_programmes_lead_to_no_occupation_that_needs_a_degree():
    for external_id, code in load_programme_fields().items():
        if get_programme_type(external_id) == "vocational_institute":
            default_items = load_study_field_occupations()[code, "vocational_institute"]
            for item in load_programme_occupations().get(external_id, default_items):
                assert not item.isco_code.startswith(DEGREE_ISCO_PREFIXES)
