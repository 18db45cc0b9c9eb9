import pytest

from rota.imports.service import ImportFileError

HEADER = [
    "ΚΩΔΙΚΟΣ ΣΧΟΛΗΣ",
    "ΙΔΡΥΜΑ",
    "ΟΝΟΜΑ ΣΧΟΛΗΣ",
    "ΕΙΔΟΣ ΘΕΣΗΣ",
    "ΕΠΙΣΤΗΜΟΝΙΚΑ ΠΕΔΙΑ",
    "ΒΑΘΜΟΣ ΠΡΩΤΟΥ",
    "",
    "ΒΑΘΜΟΣ ΤΕΛΕΥΤΑΙΟΥ",
    "",
]
SUBHEADER = [""] * 5 + ["ΜΟΡΙΑ", "ΚΡΙΤΗΡΙΑ ΙΣΟΒΑΘΜΙΑΣ"] * 2
SPECIAL_SERIES = "ΓΕΛ ΣΤΡΑΤΙΩΤΙΚΕΣ ΕΙΔ.ΚΑΤ.3648/α"


def build_row(code="0295", name="ΙΑΤΡΙΚΗΣ (ΑΘΗΝΑ)", series="ΓΕΛ ΓΕΝΙΚΗ ΣΕΙΡΑ ΗΜ.", score=18775):
    return [code, "Ε.Κ.Π.Α.", name, series, "2/3", 19900, "19,0 19,5", score, "18,0 18,5"]


def build_sheet(*rows, year=2025, school_type="ΓΕΛ-ΗΜΕΡΗΣΙΑ"):
    title = f"ΒΑΣΕΙΣ -- ΕΠΙΛΟΓΗ {school_type} -- ΠΑΝΕΛΛΑΔΙΚΕΣ {year}"
    return [[title], HEADER, SUBHEADER, *rows, ["", "", "", "ΣΥΝΟΛΟ"], []]


@pytest.fixture
def import_sheet(run_import, write_workbook):
    async def import_workbook_rows(*rows, **title_parts):
        return await run_import(write_workbook(build_sheet(*rows, **title_parts)))

    return import_workbook_rows


async def test_cutoff_is_score_of_last_admitted(medicine, import_sheet, fetch_programmes):
    await import_sheet(build_row())

    expected = [{"year": 2025, "category": "gel_general", "score": 18775}]
    assert (await fetch_programmes())["0295"]["cutoffs"] == expected


async def test_columns_are_found_by_header(run_import, write_workbook, fetch_scores):
    title, *rows = build_sheet(build_row())[:4]

    await run_import(write_workbook([title, *(row[7:] + row[:7] for row in rows)]))

    assert await fetch_scores("0295") == [18775]


async def test_workbook_saved_as_csv_imports_the_same(run_import, write_csv, fetch_scores):
    rows = build_sheet(build_row(code=295, score="18.775"))

    await run_import(write_csv(*(";".join(map(str, row)) for row in rows)))

    assert await fetch_scores("0295") == [18775]


async def test_special_category_does_not_replace_general_series(import_sheet, fetch_scores):
    await import_sheet(build_row(), build_row(series=SPECIAL_SERIES, score=12000))

    assert await fetch_scores("0295") == [18775]


async def test_series_with_latin_homoglyphs_is_general(import_sheet, fetch_scores):
    await import_sheet(build_row(series="ΓΕΛ ΓΕΝIKH  ΣΕΙΡΑ ΗΜ. "))

    assert await fetch_scores("0295") == [18775]


async def test_department_without_admissions_has_no_cutoff(import_sheet, fetch_scores):
    await import_sheet(build_row(), build_row(code="0416", score=""))

    assert await fetch_scores("0416") == []


async def test_epal_title_sets_category(import_sheet, fetch_scores):
    await import_sheet(build_row(series="ΕΠΑΛ ΓΕΝΙΚΗ ΣΕΙΡΑ ΗΜ."), school_type="ΕΠΑΛ-ΗΜΕΡΗΣΙΑ")

    assert await fetch_scores("0295", "epal_general") == [18775]


@pytest.mark.parametrize("school_type", ["ΓΕΛ-ΕΣΠΕΡΙΝΑ", "10% ΓΕΛ 2024", "ΓΕΛ ΕΠΑΛ", "ΟΜΟΓΕΝΕΙΣ"])
async def test_title_that_is_not_understood_is_refused(import_sheet, school_type):
    with pytest.raises(ImportFileError, match=r"row 1: the title .* is not understood"):
        await import_sheet(build_row(), school_type=school_type)


async def test_missing_score_column_is_refused(run_import, write_workbook):
    path = write_workbook([row[:7] for row in build_sheet(build_row())])

    with pytest.raises(ImportFileError, match="no column ΒΑΘΜΟΣ ΤΕΛΕΥΤΑΙΟΥ ΜΟΡΙΑ"):
        await run_import(path)


async def test_workbook_without_general_series_is_refused(import_sheet):
    with pytest.raises(ImportFileError, match="no row has ΕΙΔΟΣ ΘΕΣΗΣ ΓΕΝΙΚΗ ΣΕΙΡΑ"):
        await import_sheet(build_row(series=SPECIAL_SERIES))


async def test_workbook_does_not_rename_department(medicine, import_sheet, fetch_programmes):
    await import_sheet(build_row(), year=2027)

    assert (await fetch_programmes())["0295"]["name"] == "Ιατρικής"


async def test_older_workbook_reports_unknown_code(medicine, import_sheet, fetch_programmes):
    report = await import_sheet(build_row(code="0186"), year=2025)

    assert report.unknown_codes == {"0186"}
    assert "0186" not in await fetch_programmes()


async def test_workbook_as_new_as_list_adds_unknown_code(medicine, import_sheet, fetch_programmes):
    await import_sheet(build_row(code="1999"), year=2026)

    expected = {
        "name": "ΙΑΤΡΙΚΗΣ",
        "city": "Αθήνα",
        "institutionShort": "ΕΚΠΑ",
        "examFields": [2, 3],
    }
    assert (await fetch_programmes())["1999"].items() >= expected.items()


async def test_parenthesis_that_is_no_city_stays_in_name(import_sheet, fetch_programmes):
    await import_sheet(build_row(code="0870", name="ΑΣΤΥΦΥΛΑΚΩΝ (ΜΟΝΟ ΓΙΑ ΠΟΛΙΤΕΣ)"))

    programme = (await fetch_programmes())["0870"]
    assert (programme["name"], programme["city"]) == ("ΑΣΤΥΦΥΛΑΚΩΝ (ΜΟΝΟ ΓΙΑ ΠΟΛΙΤΕΣ)", None)


async def test_older_list_keeps_department_of_newer_workbook(
    medicine, import_sheet, run_import, write_departments, fetch_programmes
):
    await import_sheet(build_row(code="1999"), year=2027)

    await run_import(write_departments("0295"))

    assert "1999" in await fetch_programmes()


async def test_list_and_workbook_of_one_year_are_idempotent(
    run_import, write_departments, write_workbook
):
    paths = [write_departments("0295"), write_workbook(build_sheet(build_row("1999"), year=2026))]
    await run_import(*paths)

    assert not (await run_import(*paths)).has_changes


async def test_newer_workbook_reactivates_department(
    medicine, import_sheet, run_import, write_departments, fetch_programmes
):
    await run_import(write_departments("0297"), confirm_deactivation=True)

    await import_sheet(build_row(code="0295"), year=2027)

    assert "0295" in await fetch_programmes()


async def test_workbooks_alone_list_departments_of_latest_year(
    run_import, write_workbook, fetch_programmes
):
    await run_import(
        write_workbook(build_sheet(build_row(), build_row("0186"), year=2024), "2024.xlsx"),
        write_workbook(build_sheet(build_row(), year=2025), "2025.xlsx"),
    )

    assert list(await fetch_programmes()) == ["0295"]
