"""The console's forms and their validation."""

# WTForms ships no type annotations.
# mypy: allow-subclassing-any, disable-error-code="import-untyped"

from datetime import UTC, datetime
from pathlib import PurePath

from starlette.datastructures import UploadFile
from wtforms import (
    BooleanField,
    DateTimeLocalField,
    Field,
    Form,
    IntegerField,
    MultipleFileField,
    SelectField,
    StringField,
    TextAreaField,
)
from wtforms.validators import (
    DataRequired,
    InputRequired,
    Length,
    NumberRange,
    Optional,
    ValidationError,
)

from rota.clock import ATHENS
from rota.imports.rows import MAX_YEAR, MIN_YEAR
from rota.imports.tables import MAX_FILE_BYTES, TABLE_SUFFIXES
from rota.study_fields.tables import load_study_fields

MAX_TITLE_LENGTH = 300
MAX_REASON_LENGTH = 500
MAX_FILE_COUNT = 30
MAX_FILE_NAME_BYTES = 255
MEGABYTE = 1_000_000
MAX_UPLOAD_BYTES = 100 * MEGABYTE


def strip_text(value: str | None) -> str | None:
    return value and value.strip()


def convert_to_athens_time(value: datetime | None) -> datetime | None:
    """A submitted value is naive and means Athens time. A stored value is in UTC."""
    if value is None:
        return None
    return value.astimezone(ATHENS) if value.tzinfo else value.replace(tzinfo=ATHENS)


def validate_athens_time(_: Form, field: Field) -> None:
    if field.data is None:
        return
    if not MIN_YEAR <= field.data.year <= MAX_YEAR:
        raise ValidationError(f"The year must be between {MIN_YEAR} and {MAX_YEAR}.")
    if field.data.astimezone(UTC).astimezone(ATHENS).hour != field.data.hour:
        raise ValidationError("Clocks in Greece skip this hour when summer time starts.")


def format_study_field(code: str) -> str:
    study_field = load_study_fields().get(code)
    return f"{study_field.name.en} ({code})" if study_field else code


def list_study_field_choices() -> list[tuple[str, str]]:
    codes = sorted(load_study_fields(), key=format_study_field)
    return [("", "Use the default"), *((code, format_study_field(code)) for code in codes)]


def validate_file_name(name: str) -> None:
    if "/" in name or not name.isprintable() or len(name.encode()) > MAX_FILE_NAME_BYTES:
        raise ValidationError(f"Rename {name}: the server cannot store a file of that name.")
    if PurePath(name).suffix.lower() not in TABLE_SUFFIXES:
        raise ValidationError(f"{name} is not a workbook or a CSV file.")


def validate_uploads(_: Form, field: Field) -> None:
    files = field.data
    if not files or not all(isinstance(file, UploadFile) and file.filename for file in files):
        raise ValidationError("Choose at least one file.")
    if len(files) > MAX_FILE_COUNT:
        raise ValidationError(f"Choose at most {MAX_FILE_COUNT} files.")
    if len({file.filename for file in files}) < len(files):
        raise ValidationError("Two of the files have the same name.")
    for file in files:
        validate_file_name(file.filename)
        if file.size > MAX_FILE_BYTES:
            raise ValidationError(f"{file.filename} is over {MAX_FILE_BYTES // MEGABYTE} MB.")


class RejectionForm(Form):
    reason = TextAreaField(
        "Reason",
        [DataRequired(), Length(max=MAX_REASON_LENGTH)],
        filters=[strip_text],
        description="The applicant reads it in the app and by e-mail, and can apply again.",
    )


class DeadlineForm(Form):
    title = StringField(
        "Title in Greek", [DataRequired(), Length(max=MAX_TITLE_LENGTH)], filters=[strip_text]
    )
    title_en = StringField(
        "Title in English",
        [Length(max=MAX_TITLE_LENGTH)],
        filters=[strip_text],
        description="Optional. Without it, everyone sees the Greek title.",
    )
    due_at = DateTimeLocalField(
        "Due (Athens time)",
        [InputRequired(), validate_athens_time],
        format="%Y-%m-%dT%H:%M",
        filters=[convert_to_athens_time],
    )
    exam_year = IntegerField(
        "Exam year",
        [Optional(), NumberRange(MIN_YEAR, MAX_YEAR)],
        description="Only Lyceum pupils of that exam year see it. Leave empty for everyone.",
    )
    is_exam_start = BooleanField(
        "Start of the Panhellenic exams", description="The app's countdown runs to this date."
    )


class StudyFieldForm(Form):
    study_field_override = SelectField(
        "Study field",
        choices=list_study_field_choices,
        description="Your choice takes effect at once, and later imports keep it.",
    )


class UploadForm(Form):
    files = MultipleFileField(
        "Files",
        [validate_uploads],
        description=(
            f"The ministry's workbooks as published, or CSV files. Up to {MAX_FILE_COUNT} files, "
            f"{MAX_FILE_BYTES // MEGABYTE} MB each and {MAX_UPLOAD_BYTES // MEGABYTE} MB in total."
        ),
        render_kw={"accept": ",".join(TABLE_SUFFIXES), "required": True},
    )
    is_dry_run = BooleanField(
        "Dry run",
        default=True,
        description="Shows what would change. Nothing changes until you apply it.",
    )
