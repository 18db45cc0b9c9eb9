"""Finds the files of an import, recognizes each by its header and parses its rows."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from rota.imports.batch import ImportBatch
from rota.imports.cells import parse_identifier
from rota.imports.errors import ImportFileError, Location, UnrecognizedFileError
from rota.imports.ministry import find_ministry_header, parse_ministry_table
from rota.imports.report import ImportReport
from rota.imports.rows import FORMATS, ImportRow
from rota.imports.tables import (
    HEADER_SEARCH_ROW_COUNT,
    TABLE_SUFFIXES,
    Table,
    TableRow,
    read_tables,
)

# Hidden files, and the lock files of an open spreadsheet.
IGNORED_PREFIXES = (".", "~$")


@dataclass(frozen=True)
class InputFile:
    path: Path
    is_in_directory: bool


def list_input_files(paths: Iterable[Path]) -> list[InputFile]:
    input_files = []
    for path in paths:
        if path.is_dir():
            input_files += [
                InputFile(child, is_in_directory=True)
                for child in sorted(path.glob("*"))
                if not child.name.startswith(IGNORED_PREFIXES)
            ]
        else:
            input_files.append(InputFile(path, is_in_directory=False))
    return input_files


@cache
def list_columns(row_format: type[ImportRow], *, required_only: bool = False) -> list[str]:
    return [
        field.alias or name
        for name, field in row_format.model_fields.items()
        if field.is_required() or not required_only
    ]


def parse_header(row: TableRow) -> list[str]:
    return [parse_identifier(cell) for cell in row.cells]


def find_header(table: Table) -> tuple[int, type[ImportRow]]:
    """Return the index of the first row that has all the columns of a format, and that format."""
    cause = "its header matches no format"
    best_coverage = 0.5
    for index, row in enumerate(table[:HEADER_SEARCH_ROW_COUNT]):
        header = parse_header(row)
        for row_format in FORMATS:
            columns = list_columns(row_format, required_only=True)
            missing_columns = [column for column in columns if column not in header]
            if not missing_columns:
                return index, row_format
            coverage = 1 - len(missing_columns) / len(columns)
            if coverage > best_coverage:
                best_coverage = coverage
                cause = f"a header of {row_format.format_name} needs {', '.join(missing_columns)}"
    raise UnrecognizedFileError(Location(table[0].location.file_name), cause)


def parse_format_table(table: Table, batch: ImportBatch) -> None:
    header_index, row_format = find_header(table)
    header_row, data_rows = table[header_index], table[header_index + 1 :]
    if not data_rows:
        raise ImportFileError(header_row.location, "no rows follow the header")
    header = parse_header(header_row)
    columns = [column for column in list_columns(row_format) if column in header]
    for column in columns:
        if header.count(column) > 1:
            raise ImportFileError(header_row.location, f"the header repeats {column}")
    column_indexes = {column: header.index(column) for column in columns}

    for row in data_rows:
        if row.cells == header_row.cells:
            continue
        if len(row.cells) > len(header):
            raise ImportFileError(
                row.location,
                f"the row has {len(row.cells)} cells and the header {len(header)}; "
                "quote any value that contains the delimiter",
            )
        cells = {column: row.get_cell(index) for column, index in column_indexes.items()}
        batch.add_row(row_format, row.location, cells)


def parse_table(table: Table, batch: ImportBatch, report: ImportReport) -> None:
    ministry_header_index = find_ministry_header(table)
    if ministry_header_index is None:
        parse_format_table(table, batch)
    else:
        report.special_category_row_count += parse_ministry_table(
            table, ministry_header_index, batch
        )


def parse_file(input_file: InputFile, batch: ImportBatch, report: ImportReport) -> None:
    """Add the file's rows to `batch`. An unrecognized file is an error unless in a directory."""
    path = input_file.path
    if input_file.is_in_directory and path.suffix.lower() not in TABLE_SUFFIXES:
        report.skipped_files.append(f"{path.name}: it is not a CSV file or a workbook")
        return
    tables = [table for table in read_tables(path) if table]
    errors = [] if tables else [UnrecognizedFileError(Location(path.name), "the file is empty")]
    for table in tables:
        try:
            parse_table(table, batch, report)
        except UnrecognizedFileError as error:
            errors.append(error)
    if len(errors) < len(tables):
        report.file_names.append(path.name)
    elif not input_file.is_in_directory:
        raise errors[0]
    report.skipped_files += map(str, errors)
