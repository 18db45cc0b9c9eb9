"""The most numerous schemas are dataclasses with slots, a fraction of a model's size in memory."""

from uuid import UUID

from pydantic.dataclasses import dataclass

from rota.catalogue.models import CutoffCategory, ProgrammeType, VocationalKind
from rota.schemas import ApiModel
from rota.study_fields.schemas import StudyField


@dataclass(frozen=True, slots=True, config=ApiModel.model_config)
class Cutoff:
    year: int
    category: CutoffCategory
    score: int


class Weights(ApiModel):
    year: int
    by_exam_field: dict[int, dict[str, int]]


class MinimumGrades(ApiModel):
    year: int
    by_subject: dict[str, float]


class MastersDetails(ApiModel):
    department: str | None
    semester_count: int | None
    ects: int | None
    languages: list[str]
    study_modes: list[str]
    has_tuition: bool | None
    tuition_min: int | None
    tuition_max: int | None


class VocationalDetails(ApiModel):
    kind: VocationalKind
    sector: str | None


@dataclass(frozen=True, slots=True, config=ApiModel.model_config)
class CatalogueProgramme:
    id: UUID
    external_id: str
    type: ProgrammeType
    name: str
    name_en: str | None
    institution: str | None
    institution_short: str | None
    city: str | None
    exam_fields: list[int]
    duration_years: float | None
    study_field: str | None
    aliases: list[str]
    website: str | None
    admission_note: str | None
    source_year: int
    cutoffs: list[Cutoff]
    weights: Weights | None
    minimum_grades: MinimumGrades | None
    masters: MastersDetails | None
    vocational: VocationalDetails | None

    def get_latest_cutoff(self) -> Cutoff | None:
        """Return the most recent cut-off of category `gel_general`."""
        for cutoff in reversed(self.cutoffs):
            if cutoff.category == CutoffCategory.GEL_GENERAL:
                return cutoff
        return None

    def get_cutoff_score(self) -> int:
        """Return the score of `get_latest_cutoff`, or 0 if there is none."""
        cutoff = self.get_latest_cutoff()
        return cutoff.score if cutoff else 0


class CatalogueResponse(ApiModel):
    programmes: list[CatalogueProgramme]
    study_fields: list[StudyField]
