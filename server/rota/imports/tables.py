"""Reads a CSV file or a workbook as tables of text cells."""

import csv
import io
import unicodedata
import zipfile
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

from python_calamine import CalamineError, CalamineWorkbook, CellError

from rota.imports.errors import ImportFileError, Location

MAX_FILE_BYTES = 10_000_000
MAX_UNCOMPRESSED_BYTES = 50_000_000
MAX_ROW_COUNT = 100_000
MAX_COLUMN_COUNT = 100
HEADER_SEARCH_ROW_COUNT = 30

WORKBOOK_SUFFIXES = (".xls", ".xlsx")
TABLE_SUFFIXES = (".csv", ".tsv", *WORKBOOK_SUFFIXES)
DELIMITERS = (",", ";", "\t")
# NUL, the DOS end-of-file mark, soft hyphen, zero-width space, direction marks and BOM.
INVISIBLE_CHARACTERS = dict.fromkeys(map(ord, "\x00\x1a\u00ad\u200b\u200e\u200f\ufeff"))


@dataclass(frozen=True)
class TableRow:
    location: Location
    cells: list[str]

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""


Table = list[TableRow]


def format_cell(value: object) -> str:
    if isinstance(value, float):
        return f"{value:.12g}"
    text = value.value if isinstance(value, CellError) else str(value)
    return " ".join(unicodedata.normalize("NFC", text).translate(INVISIBLE_CHARACTERS).split())


def validate_dimensions(location: Location, row_count: int, column_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ImportFileError(location, f"the table has over {MAX_ROW_COUNT:,} rows")
    if column_count > MAX_COLUMN_COUNT:
        raise ImportFileError(location, f"the table has over {MAX_COLUMN_COUNT} columns")


def build_table(table_name: str, records: Iterable[Iterable[object]]) -> Table:
    """Return the rows of `records` that are not blank, without their trailing empty cells."""
    table = []
    for row_number, record in enumerate(records, start=1):
        location = Location(table_name, row_number)
        cells = [format_cell(value) for value in record]
        while cells and not cells[-1]:
            cells.pop()
        validate_dimensions(location, row_number, len(cells))
        if cells:
            table.append(TableRow(location, cells))
    return table


def read_csv(file_name: str, content: bytes) -> Table:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        location = Location(file_name, error.object.count(b"\n", 0, error.start) + 1)
        raise ImportFileError(location, 'the text is not UTF-8; save it as "CSV UTF-8"') from error
    delimiter = max(DELIMITERS, key=text.count)
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    try:
        return build_table(file_name, reader)
    except csv.Error as error:
        location = Location(file_name, reader.line_num)
        raise ImportFileError(location, f"invalid CSV ({error}); check the quotes") from error


def get_uncompressed_size(content: bytes) -> int:
    if not content.startswith(b"PK"):
        return len(content)
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        return sum(member.file_size for member in archive.infolist())


def read_sheet(file_name: str, workbook: CalamineWorkbook, sheet_name: str) -> Table:
    table_name = file_name if len(workbook.sheet_names) == 1 else f"{file_name}, sheet {sheet_name}"
    sheet = workbook.get_sheet_by_name(sheet_name, load_merged_cells=False)
    last_row_index, last_column_index = sheet.end or (0, 0)
    validate_dimensions(Location(table_name), last_row_index + 1, last_column_index + 1)
    return build_table(table_name, sheet.to_python(skip_empty_area=False, preserve_errors=True))


def read_workbook(file_name: str, content: bytes) -> list[Table]:
    location = Location(file_name)
    try:
        if get_uncompressed_size(content) > MAX_UNCOMPRESSED_BYTES:
            raise ImportFileError(location, f"it expands to over {MAX_UNCOMPRESSED_BYTES:,} bytes")
        workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
        return [read_sheet(file_name, workbook, name) for name in workbook.sheet_names]
    except (CalamineError, zipfile.BadZipFile) as error:
        raise ImportFileError(location, f"it is not a readable workbook ({error})") from error


def read_tables(path: Path) -> list[Table]:
    """Return the table of a CSV file, or a table for each sheet of a workbook."""
    try:
        with path.open("rb") as file:
            content = file.read(MAX_FILE_BYTES + 1)
    except OSError as error:
        raise ImportFileError(Location(str(path)), f"cannot read it ({error.strerror})") from error
    if len(content) > MAX_FILE_BYTES:
        raise ImportFileError(Location(path.name), f"the file is over {MAX_FILE_BYTES:,} bytes")
    if path.suffix.lower() in WORKBOOK_SUFFIXES:
        return read_workbook(path.name, content)
    return [read_csv(path.name, content)]
