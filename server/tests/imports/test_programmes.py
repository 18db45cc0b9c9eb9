import pytest

from dev.factories.catalogue import SAMPLE_DIRECTORY, create_programme
from rota.imports.service import DeactivationError, ImportFileError

TEN_CODES = [str(code) for code in range(9000, 9010)]
VOCATIONAL_HEADER = "external_id,kind,name,sector,institution,city,source_year"


@pytest.fixture
async def ten_departments(run_import, write_departments):
    await run_import(write_departments(*TEN_CODES))


async def test_renamed_programme_keeps_its_id(
    medicine, run_import, write_departments, fetch_programmes
):
    original = (await fetch_programmes())["0295"]

    await run_import(write_departments("0295", department_name="Ιατρική Σχολή"))

    renamed = (await fetch_programmes())["0295"]
    assert (renamed["id"], renamed["name"]) == (original["id"], "Ιατρική Σχολή")


async def test_list_deactivates_omitted_programme(
    ten_departments, run_import, write_departments, fetch_programmes
):
    await run_import(write_departments(*TEN_CODES[1:]))

    assert list(await fetch_programmes()) == TEN_CODES[1:]


async def test_relisted_programme_keeps_its_id(
    ten_departments, run_import, write_departments, fetch_programmes
):
    expected = await fetch_programmes()
    await run_import(write_departments(*TEN_CODES[1:]))

    await run_import(write_departments(*TEN_CODES))

    assert await fetch_programmes() == expected


async def test_list_does_not_deactivate_other_types(medicine, run_import, fetch_programmes):
    await run_import(SAMPLE_DIRECTORY / "masters.csv")

    assert "0295" in await fetch_programmes()


async def test_deactivating_over_ten_percent_is_refused(
    ten_departments, run_import, write_departments
):
    with pytest.raises(DeactivationError, match="omits 2 of the 10 active departments"):
        await run_import(write_departments(*TEN_CODES[2:]))


async def test_confirmation_allows_large_deactivation(
    ten_departments, run_import, write_departments, fetch_programmes
):
    await run_import(write_departments("9000"), confirm_deactivation=True)

    assert list(await fetch_programmes()) == ["9000"]


async def test_dry_run_previews_large_deactivation(ten_departments, run_import, write_departments):
    report = await run_import(write_departments(*TEN_CODES[2:]), dry_run=True)

    assert report.requires_confirmation
    assert report.deactivated_programmes == ["9000 Ιατρικής", "9001 Ιατρικής"]


async def test_latest_of_two_lists_is_imported(run_import, write_departments, fetch_programmes):
    await run_import(write_departments("0295", year=2027), write_departments("0295", "0297"))

    assert list(await fetch_programmes()) == ["0295"]


async def test_import_keeps_study_field_override(
    session, run_import, write_departments, fetch_programmes
):
    await create_programme(session, external_id="0295", study_field="0613")
    await session.commit()

    await run_import(write_departments("0295"))

    assert (await fetch_programmes())["0295"]["studyField"] == "0613"


async def test_external_id_of_another_type_is_refused(medicine, run_import, write_csv):
    with pytest.raises(ImportFileError, match="0295 identifies a programme of type department"):
        await run_import(write_csv(VOCATIONAL_HEADER, "0295,speciality,Ηχοληψία,,,,2013"))


async def test_external_id_with_two_source_years_is_refused(run_import, write_csv):
    rows = [f"saek-1,speciality,Ηχοληψία,,,,{year}" for year in (2013, 2020)]

    with pytest.raises(ImportFileError, match="row 3: saek-1 has another source_year"):
        await run_import(write_csv(VOCATIONAL_HEADER, *rows))


async def test_unknown_institution_is_reported(run_import, write_csv):
    report = await run_import(write_csv(VOCATIONAL_HEADER, "s-1,institute,ΣΑΕΚ,,Νέος Φορέας,,2026"))

    assert report.unknown_institutions == {"Νέος Φορέας"}


async def test_masters_duration_follows_from_semesters(run_import, fetch_programmes):
    await run_import(SAMPLE_DIRECTORY / "masters.csv")

    programme = (await fetch_programmes())["msc-24"]
    assert (programme["masters"]["semesterCount"], programme["durationYears"]) == (3, 1.5)


async def test_speciality_has_no_institution(run_import, fetch_programmes):
    await run_import(SAMPLE_DIRECTORY / "saek_programmes.csv")

    programme = (await fetch_programmes())["saek-003"]
    assert (programme["vocational"]["kind"], programme["institution"]) == ("speciality", None)
