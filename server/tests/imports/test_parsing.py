import zipfile

import pytest

from rota.imports.parsing import list_columns
from rota.imports.rows import FORMATS
from rota.imports.service import ImportFileError
from rota.imports.tables import (
    MAX_COLUMN_COUNT,
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    MAX_UNCOMPRESSED_BYTES,
)

HEADER = "ministry_code,year,subject,minimum_grade"
ROW = "0295,2026,average,14.39"
EXPECTED_GRADES = {"year": 2026, "bySubject": {"average": 14.39}}
LINES_BY_VARIANT = {
    "Greek spreadsheet": [f"\ufeff{HEADER.replace(',', ';')}\r", "295;2026;average;14,39\r"],
    "tabs": [HEADER.replace(",", "\t"), ROW.replace(",", "\t")],
    "title rows": ["Ελάχιστες βάσεις, 2026", "", HEADER, ROW],
    "blank rows": [HEADER, ",,,", ROW, "", ""],
    "reordered and extra columns": [
        "note,minimum_grade,subject,year,ministry_code",
        "x,14.39,average,2026,0295",
    ],
    "capitals and spaces": [
        "Ministry Code, Year, Subject, Minimum Grade",
        "0295 , 2026, Average, 14.39",
    ],
    "quoted decimal comma": [HEADER, '0295,2026,average,"14,39"'],
    "repeated header and row": [HEADER, ROW, HEADER, ROW],
}


@pytest.mark.parametrize("variant", LINES_BY_VARIANT)
async def test_csv_variant_imports_the_same(
    medicine, run_import, write_csv, fetch_programmes, variant
):
    await run_import(write_csv(*LINES_BY_VARIANT[variant]))

    assert (await fetch_programmes())["0295"]["minimumGrades"] == EXPECTED_GRADES


async def test_csv_format_saved_as_workbook_imports_the_same(
    medicine, run_import, write_workbook, fetch_programmes
):
    await run_import(write_workbook([HEADER.split(","), [295, 2026, "average", 14.39]]))

    assert (await fetch_programmes())["0295"]["minimumGrades"] == EXPECTED_GRADES


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("0297,2026,average,21", 'minimum_grade is "21": Input should be less than or equal to 20'),
        ("0297,2026,average,", "minimum_grade is empty"),
        ("0297,2026,average,1.439", 'minimum_grade is "1.439": expected at most two decimals'),
        ("0297,2026,avrage,14", 'subject is "avrage"'),
        ("0297,2026,average,14,39", "the row has 5 cells and the header 4"),
        ("0295,2026,average,15", "0295, 2026, average has other values in table.csv, row 2"),
        ('0297,2026,"average,14', "invalid CSV"),
    ],
)
async def test_bad_row_error_names_file_row_and_cause(run_import, write_csv, row, expected_cause):
    with pytest.raises(ImportFileError) as error:
        await run_import(write_csv(HEADER, ROW, row))

    assert str(error.value).startswith(f"table.csv, row 3: {expected_cause}")


@pytest.mark.parametrize("row_format", FORMATS)
async def test_row_with_only_first_cell_is_refused(run_import, write_csv, row_format):
    with pytest.raises(ImportFileError, match=r"row 2: \w+ is empty"):
        await run_import(write_csv(",".join(list_columns(row_format)), "1"))


async def test_incomplete_header_error_names_missing_column(run_import, write_csv):
    with pytest.raises(ImportFileError, match="a header of minimum grades needs year"):
        await run_import(write_csv("ministry_code,subject,minimum_grade", "0295,average,14"))


async def test_repeated_column_is_refused(run_import, write_csv):
    with pytest.raises(ImportFileError, match="the header repeats year"):
        await run_import(write_csv(f"{HEADER},year", f"{ROW},2025"))


async def test_header_without_rows_is_refused(run_import, write_departments):
    with pytest.raises(ImportFileError, match="no rows follow the header"):
        await run_import(write_departments())


@pytest.mark.parametrize("encoding", ["cp1253", "utf-16"])
async def test_other_encoding_is_refused(run_import, write_csv, encoding):
    with pytest.raises(ImportFileError, match="not UTF-8"):
        await run_import(write_csv("Βάσεις", HEADER, ROW, encoding=encoding))


async def test_formula_error_is_not_read_as_empty_cell(run_import, write_workbook):
    rows = [["ministry_code", "year", "category", "score"], [295, 2026, "gel_general", "#N/A"]]

    with pytest.raises(ImportFileError, match='score is "#N/A"'):
        await run_import(write_workbook(rows))


async def test_truncated_workbook_is_refused(run_import, write_workbook):
    path = write_workbook([HEADER.split(",")])
    path.write_bytes(path.read_bytes()[:1000])

    with pytest.raises(ImportFileError, match="not a readable workbook"):
        await run_import(path)


async def test_file_over_size_limit_is_refused(run_import, write_csv):
    with pytest.raises(ImportFileError, match="the file is over 10,000,000 bytes"):
        await run_import(write_csv("x" * (MAX_FILE_BYTES + 1)))


async def test_file_over_row_limit_is_refused(run_import, write_csv):
    with pytest.raises(ImportFileError, match="over 100,000 rows"):
        await run_import(write_csv(HEADER, "\n" * MAX_ROW_COUNT))


async def test_file_over_column_limit_is_refused(run_import, write_workbook):
    with pytest.raises(ImportFileError, match="over 100 columns"):
        await run_import(write_workbook([["x"] * (MAX_COLUMN_COUNT + 1)]))


async def test_workbook_over_uncompressed_limit_is_refused(run_import, tmp_path):
    path = tmp_path / "large.xlsx"
    with zipfile.ZipFile(path, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("sheet.xml", bytes(MAX_UNCOMPRESSED_BYTES + 1))

    with pytest.raises(ImportFileError, match="expands to over 50,000,000 bytes"):
        await run_import(path)
