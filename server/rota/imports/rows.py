"""The CSV formats. Each model is one row, and its fields are the columns."""

from datetime import date, datetime, time
from typing import Annotated, Any, ClassVar, Literal, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    Field,
    model_validator,
)

from rota.catalogue.models import (
    CutoffCategory,
    EarningsStatistic,
    ImbalanceStatus,
    ProgrammeType,
    VocationalKind,
)
from rota.catalogue.names import resolve_institution
from rota.catalogue.subjects import Subject
from rota.clock import ATHENS
from rota.deadlines.system import SystemDeadlineRow
from rota.imports import cells
from rota.imports.cells import parse_with
from rota.imports.dates import parse_date

MIN_YEAR = 2000
MAX_YEAR = 2099
# Scoring changed in 2021 and 2022, so earlier cut-offs are not comparable.
FIRST_CUTOFF_YEAR = 2022
MAX_CUTOFF_SCORE = 28_000

AsInteger = parse_with(cells.parse_integer)
AsDecimal = parse_with(cells.parse_decimal)
AsIdentifier = parse_with(cells.parse_identifier)
AsIdentifiers = parse_with(cells.parse_identifiers)

Text = Annotated[str, Field(max_length=300), AfterValidator(cells.replace_homoglyphs)]
LanguageName = Annotated[str, Field(pattern=r"^[a-z_]{1,30}$")]
Year = Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR), AsInteger]
Amount = Annotated[int, Field(le=1_000_000), AsInteger]
Boolean = Annotated[bool, parse_with(cells.parse_boolean)]
Website = Annotated[str, Field(pattern=r"^https?://\S+$", max_length=500)]
ExternalId = Annotated[str, Field(pattern=r"^[\w.-]+$", max_length=60), AfterValidator(str.lower)]
MinistryCode = Annotated[str, parse_with(cells.parse_ministry_code)]
IscoCode = Annotated[str, Field(max_length=20), parse_with(cells.parse_isco_code)]
ExamFields = Annotated[list[int], parse_with(cells.parse_exam_fields)]
InstitutionName = Annotated[Text, AfterValidator(lambda name: resolve_institution(name).name)]


class ImportRow(BaseModel):
    format_name: ClassVar[str]
    # The columns that identify a row. Two rows with equal keys must be equal.
    key_columns: ClassVar[tuple[str, ...]]

    def get_key(self) -> tuple[Any, ...]:
        return tuple(getattr(self, column) for column in self.key_columns)


class ProgrammeRow(ImportRow):
    programme_type: ClassVar[ProgrammeType]
    key_columns: ClassVar[tuple[str, ...]] = ("external_id", "source_year")

    external_id: ExternalId
    name: Text
    institution: InstitutionName | None
    city: Text | None
    source_year: Year

    def get_programme_columns(self) -> dict[str, Any]:
        return self.model_dump() | {"type": self.programme_type, "is_active": True}


class DepartmentRow(ProgrammeRow):
    format_name = "departments"
    programme_type = ProgrammeType.DEPARTMENT

    external_id: MinistryCode = Field(alias="ministry_code")
    institution: InstitutionName
    exam_fields: ExamFields
    duration_years: Annotated[float, Field(gt=0, le=10), AsDecimal] | None
    website: Website | None
    admission_note: Text | None


class WorkbookDepartmentRow(ProgrammeRow):
    """A department as a ministry workbook names it. This is not a CSV format."""

    format_name = DepartmentRow.format_name
    programme_type = ProgrammeType.DEPARTMENT
    key_columns = ("external_id", "source_year", "category")

    external_id: MinistryCode = Field(alias="ministry_code")
    exam_fields: ExamFields | None
    category: CutoffCategory = Field(exclude=True)

    def get_programme_columns(self) -> dict[str, Any]:
        return super().get_programme_columns() | {"exam_fields": self.exam_fields or []}


class MastersRow(ProgrammeRow):
    format_name = "master's programmes"
    programme_type = ProgrammeType.MASTERS

    name_en: Text | None
    institution: InstitutionName
    department: Text | None
    semester_count: Annotated[int, Field(ge=1, le=20), AsInteger] | None
    ects: Annotated[int, Field(ge=1, le=600), AsInteger] | None
    languages: Annotated[list[LanguageName], AsIdentifiers] | None
    study_modes: Annotated[list[Literal["in_person", "remotely"]], AsIdentifiers] | None
    has_tuition: Boolean | None
    tuition_min: Amount | None
    tuition_max: Amount | None
    website: Website | None

    @model_validator(mode="after")
    def validate_tuition(self) -> Self:
        if self.tuition_max is not None and (self.tuition_min or 0) > self.tuition_max:
            raise ValueError("tuition_min is greater than tuition_max")
        return self

    def get_programme_columns(self) -> dict[str, Any]:
        return super().get_programme_columns() | {
            "duration_years": self.semester_count / 2 if self.semester_count else None,
            "languages": self.languages or [],
            "study_modes": self.study_modes or [],
        }


class VocationalRow(ProgrammeRow):
    format_name = "ΣΑΕΚ programmes"
    programme_type = ProgrammeType.VOCATIONAL_INSTITUTE

    kind: Annotated[VocationalKind, AsIdentifier]
    sector: Text | None


class AdmissionRow(ImportRow):
    ministry_code: MinistryCode
    year: Year


class CutoffRow(AdmissionRow):
    format_name = "cut-offs"
    key_columns = ("ministry_code", "year", "category")

    year: Annotated[int, Field(ge=FIRST_CUTOFF_YEAR, le=MAX_YEAR), AsInteger]
    category: Annotated[CutoffCategory, AsIdentifier]
    score: Annotated[int, Field(le=MAX_CUTOFF_SCORE), AsInteger] | None


class SubjectWeightRow(AdmissionRow):
    format_name = "subject weights"
    key_columns = ("ministry_code", "year", "exam_field", "subject")

    exam_field: Annotated[int, Field(ge=1, le=4), AsInteger]
    subject: Annotated[Subject, AsIdentifier]
    weight_percent: Annotated[int, Field(ge=1, le=100), AsInteger]


class MinimumGradeRow(AdmissionRow):
    format_name = "minimum grades"
    key_columns = ("ministry_code", "year", "subject")

    subject: Annotated[Literal[Subject, "average"], AsIdentifier]
    minimum_grade: Annotated[float, Field(le=20), parse_with(cells.parse_grade)]


class LabourRow(ImportRow):
    key_columns: ClassVar[tuple[str, ...]] = ("isco_code", "source", "source_year")

    isco_code: IscoCode
    source_year: Year


class EarningsRow(LabourRow):
    format_name = "earnings"
    key_columns = (*LabourRow.key_columns, "statistic")

    statistic: Annotated[EarningsStatistic, AsIdentifier]
    gross_monthly_eur: Annotated[int, Field(ge=100, le=100_000), AsInteger]
    source: Text = "Eurostat"


class ImbalanceRow(LabourRow):
    format_name = "labour imbalances"

    status: Annotated[ImbalanceStatus, AsIdentifier]
    source: Text = "EURES"


class ShortageIndexRow(LabourRow):
    format_name = "shortage index"

    shortage_index: Annotated[float, Field(ge=1, le=4), AsDecimal]
    source: Text = "Cedefop"


class DeadlineRow(ImportRow):
    format_name = "system deadlines"
    key_columns = ("external_id",)

    external_id: ExternalId
    title: Text
    title_en: Text | None
    due_at: Annotated[datetime | date, parse_with(parse_date)]
    exam_year: Year | None
    is_exam_start: Boolean | None

    @model_validator(mode="after")
    def validate_years(self) -> Self:
        if not MIN_YEAR <= self.due_at.year <= MAX_YEAR:
            raise ValueError(f"due_at is outside the years {MIN_YEAR} to {MAX_YEAR}")
        if self.is_exam_start and self.exam_year != self.due_at.year:
            raise ValueError("with is_exam_start, exam_year must be the year of due_at")
        return self

    def get_due_time(self) -> datetime:
        """Without a time, exams count from the start of their day, and a deadline to its end."""
        if isinstance(self.due_at, datetime):
            return self.due_at
        return datetime.combine(
            self.due_at, time.min if self.is_exam_start else time(23, 59), ATHENS
        )

    def build_system_deadline(self) -> SystemDeadlineRow:
        return SystemDeadlineRow(
            external_id=self.external_id,
            title=self.title,
            title_en=self.title_en,
            due_at=self.get_due_time(),
            exam_year=self.exam_year,
            is_exam_start=bool(self.is_exam_start),
        )


PROGRAMME_FORMATS: tuple[type[ProgrammeRow], ...] = (DepartmentRow, MastersRow, VocationalRow)
FORMATS: tuple[type[ImportRow], ...] = (
    *PROGRAMME_FORMATS,
    CutoffRow,
    SubjectWeightRow,
    MinimumGradeRow,
    EarningsRow,
    ImbalanceRow,
    ShortageIndexRow,
    DeadlineRow,
)
