import pytest

from rota.catalogue.names import list_aliases, resolve_institution
from rota.data.files import read_table
from rota.text import fold_text


@pytest.mark.parametrize(
    "spelling",
    ["ΕΘΝΙΚΟ & ΚΑΠΟΔΙΣΤΡΙΑΚΟ ΠΑΝΕΠΙΣΤΗΜΙΟ ΑΘΗΝΩΝ (ΕΚΠΑ)", "Ε.Κ.Π.Α.", "ΕΚΠΑ"],
)
def test_source_spellings_resolve_to_proper_name(spelling):
    assert resolve_institution(spelling).name == "Εθνικό και Καποδιστριακό Πανεπιστήμιο Αθηνών"


def test_unknown_institution_keeps_its_name():
    assert resolve_institution("Νέο Πανεπιστήμιο").short_name == "Νέο Πανεπιστήμιο"


def test_short_names_identify_one_institution_each():
    rows = read_table("institutions.csv")

    names = [resolve_institution(row["short_name"]).name for row in rows]

    assert names == [row["name"] for row in rows]


def test_name_rule_does_not_match_inside_a_word():
    assert "Medicine" not in list_aliases("name", "Κτηνιατρικής")


def test_city_rule_matches_the_whole_city():
    assert "Crete" not in list_aliases("city", "Νέο Ηράκλειο")


def test_fold_text_removes_case_accents_and_extra_spaces():
    assert fold_text(" Βιοϊατρικής  ΕΠΙΣΤΉΜΗΣ ") == "βιοιατρικησ επιστημησ"
