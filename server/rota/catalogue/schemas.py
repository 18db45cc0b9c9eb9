from uuid import UUID

from rota.catalogue.models import CutoffCategory, ProgrammeType, VocationalKind
from rota.schemas import ApiModel
from rota.study_fields.schemas import StudyField


class Cutoff(ApiModel):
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


class CatalogueProgramme(ApiModel):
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


class CatalogueResponse(ApiModel):
    programmes: list[CatalogueProgramme]
    study_fields: list[StudyField]
