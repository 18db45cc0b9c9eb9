from dataclasses import dataclass


@dataclass(frozen=True)
class Location:
    file_name: str
    row_number: int | None = None

    def __str__(self) -> str:
        return f"{self.file_name}, row {self.row_number}" if self.row_number else self.file_name


class ImportFileError(Exception):
    """The import is refused, and has changed nothing."""

    def __init__(self, location: Location, cause: str) -> None:
        super().__init__(f"{location}: {cause}")


class UnrecognizedFileError(ImportFileError):
    """The file has no known header. Inside a directory, such a file is skipped."""


class DeactivationError(ImportFileError):
    """A list omits too many programmes, and `confirm_deactivation` is not set."""
