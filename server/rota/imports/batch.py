"""The validated rows of all the files of one import."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any, Generic, TypeVar

from pydantic import ValidationError

from rota.imports.errors import ImportFileError, Location
from rota.imports.rows import ImportRow

MAX_QUOTED_LENGTH = 60

RowT = TypeVar("RowT", bound=ImportRow, covariant=True)
CellsByColumn = Mapping[str, str]


@dataclass(frozen=True)
class Entry(Generic[RowT]):
    location: Location
    row: RowT


def describe_validation_error(error: ValidationError, cells: CellsByColumn) -> str:
    first_error = error.errors()[0]
    message = first_error["msg"].removeprefix("Value error, ")
    if not first_error["loc"]:
        return message
    column = str(first_error["loc"][0])
    if not cells[column]:
        return f"{column} is empty"
    return f'{column} is "{cells[column][:MAX_QUOTED_LENGTH]}": {message}'


@dataclass
class ImportBatch:
    entries_by_format: defaultdict[type[ImportRow], dict[object, Entry[Any]]] = field(
        default_factory=lambda: defaultdict(dict)
    )

    def add_row(
        self, row_format: type[ImportRow], location: Location, cells: CellsByColumn
    ) -> None:
        """Validate `cells`. A repeated row counts once, and a contradictory one is an error."""
        try:
            row = row_format.model_validate({name: text or None for name, text in cells.items()})
        except ValidationError as error:
            raise ImportFileError(location, describe_validation_error(error, cells)) from error
        key = row.get_key()
        first_entry = self.entries_by_format[row_format].setdefault(key, Entry(location, row))
        if first_entry.row is not row and first_entry.row != row:
            key_text = ", ".join(map(str, key))
            raise ImportFileError(
                location, f"{key_text} has other values in {first_entry.location}"
            )

    def list_entries(self, row_format: type[RowT]) -> list[Entry[RowT]]:
        return list(self.entries_by_format[row_format].values())

    def list_rows(self, row_format: type[RowT]) -> list[RowT]:
        return [entry.row for entry in self.list_entries(row_format)]
