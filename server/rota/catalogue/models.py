from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Integer, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from rota.database import Base

ProgrammeKey = Annotated[
    UUID, mapped_column(ForeignKey("programmes.id", ondelete="CASCADE"), primary_key=True)
]


class ProgrammeType(StrEnum):
    DEPARTMENT = "department"
    VOCATIONAL_INSTITUTE = "vocational_institute"
    MASTERS = "masters"


class VocationalKind(StrEnum):
    SPECIALITY = "speciality"
    INSTITUTE = "institute"


class CutoffCategory(StrEnum):
    GEL_GENERAL = "gel_general"
    EPAL_GENERAL = "epal_general"


class EarningsStatistic(StrEnum):
    MEAN = "mean"
    MEDIAN = "median"
    P10 = "p10"
    P90 = "p90"


class ImbalanceStatus(StrEnum):
    SHORTAGE = "shortage"
    SURPLUS = "surplus"


class CatalogueVersion(Base):
    """A single row, replaced by every transaction that writes another table of this module."""

    __tablename__ = "catalogue_version"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    version: Mapped[UUID]


class Programme(Base):
    __tablename__ = "programmes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    external_id: Mapped[str] = mapped_column(unique=True)
    type: Mapped[ProgrammeType]
    name: Mapped[str]
    name_en: Mapped[str | None]
    institution: Mapped[str | None]
    city: Mapped[str | None]
    exam_fields: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    duration_years: Mapped[float | None]
    website: Mapped[str | None]
    admission_note: Mapped[str | None]
    source_year: Mapped[int]
    is_active: Mapped[bool] = mapped_column(default=True)
    # Set by staff, never by an import. It takes precedence over the programme field table.
    study_field_override: Mapped[str | None]

    # Master's programmes only.
    department: Mapped[str | None]
    semester_count: Mapped[int | None]
    ects: Mapped[int | None]
    languages: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    study_modes: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    has_tuition: Mapped[bool | None]
    tuition_min: Mapped[int | None]
    tuition_max: Mapped[int | None]

    # Vocational programmes only.
    kind: Mapped[VocationalKind | None]
    sector: Mapped[str | None]

    def __str__(self) -> str:
        return f"{self.external_id} {self.name}"


class CutoffScore(Base):
    __tablename__ = "cutoff_scores"

    programme_id: Mapped[ProgrammeKey]
    year: Mapped[int] = mapped_column(primary_key=True)
    category: Mapped[CutoffCategory] = mapped_column(primary_key=True)
    # NULL if nobody was admitted.
    score: Mapped[int | None]


class SubjectWeight(Base):
    __tablename__ = "subject_weights"

    programme_id: Mapped[ProgrammeKey]
    year: Mapped[int] = mapped_column(primary_key=True)
    exam_field: Mapped[int] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    weight_percent: Mapped[int]


class MinimumGrade(Base):
    __tablename__ = "minimum_grades"

    programme_id: Mapped[ProgrammeKey]
    year: Mapped[int] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    minimum_grade: Mapped[float]


class LabourFigure(Base):
    __abstract__ = True

    isco_code: Mapped[str] = mapped_column(primary_key=True)
    source: Mapped[str] = mapped_column(primary_key=True)
    source_year: Mapped[int] = mapped_column(primary_key=True)


class EarningsFigure(LabourFigure):
    __tablename__ = "earnings"

    statistic: Mapped[EarningsStatistic] = mapped_column(primary_key=True)
    gross_monthly_eur: Mapped[int]


class LabourImbalance(LabourFigure):
    __tablename__ = "labour_imbalances"

    status: Mapped[ImbalanceStatus]


class ShortageIndex(LabourFigure):
    __tablename__ = "shortage_indexes"

    shortage_index: Mapped[float]
