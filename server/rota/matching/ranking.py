"""Orders the programmes of a stage, and finds the exam field that fits a student best."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from functools import lru_cache
from operator import attrgetter
from statistics import fmean

from rota.catalogue.models import ProgrammeType
from rota.catalogue.schemas import CatalogueProgramme
from rota.catalogue.snapshot import Catalogue
from rota.matching.scoring import StudyFieldScore
from rota.study_fields.tables import load_profiles
from rota.users.models import Stage

EXAM_FIELDS = (1, 2, 3, 4)
# Among programmes with equal scores, the type listed first ranks first.
PROGRAMME_TYPES_BY_STAGE = {
    Stage.LYCEUM: (ProgrammeType.DEPARTMENT, ProgrammeType.VOCATIONAL_INSTITUTE),
    Stage.UNIVERSITY: (ProgrammeType.MASTERS, ProgrammeType.DEPARTMENT),
    Stage.GRADUATE: (ProgrammeType.MASTERS,),
}
SUGGESTION_STUDY_FIELD_COUNT = 5

StudyFieldScores = Mapping[str, StudyFieldScore]


@dataclass(frozen=True, slots=True)
class Candidate:
    """The part of a match that does not depend on the student's answers."""

    programme_id: str
    study_field: str
    is_in_exam_field: bool


def is_in_exam_field(programme: CatalogueProgramme, exam_field: int | None) -> bool:
    return (
        exam_field is None
        or programme.type != ProgrammeType.DEPARTMENT
        or exam_field in programme.exam_fields
    )


def list_candidates(catalogue: Catalogue, stage: Stage, exam_field: int | None) -> list[Candidate]:
    """Return the programmes of `stage` that have a profile, in the order that breaks ties."""
    programme_types = PROGRAMME_TYPES_BY_STAGE[stage]

    def get_tie_key(programme: CatalogueProgramme) -> tuple[int, int, str]:
        type_index = programme_types.index(programme.type)
        return type_index, -programme.get_cutoff_score(), programme.external_id

    programmes = [item for item in catalogue.programmes if item.type in programme_types]
    return [
        Candidate(str(programme.id), programme.study_field, is_in_exam_field(programme, exam_field))
        for programme in sorted(programmes, key=get_tie_key)
        if programme.study_field in load_profiles()
    ]


@lru_cache(maxsize=1)
def index_candidates(catalogue: Catalogue) -> dict[tuple[Stage, int | None], list[Candidate]]:
    """Return the candidates by stage and exam field. Only stage `lyceum` has exam fields."""
    keys = [
        *((stage, None) for stage in Stage),
        *((Stage.LYCEUM, exam_field) for exam_field in EXAM_FIELDS),
    ]
    return {key: list_candidates(catalogue, *key) for key in keys}


def rank_candidates(
    catalogue: Catalogue, stage: Stage, exam_field: int | None, scores: StudyFieldScores
) -> list[Candidate]:
    """Sort by exact score, those inside `exam_field` first. Both sorts are stable."""
    candidates = index_candidates(catalogue)[stage, exam_field if stage == Stage.LYCEUM else None]
    exact_scores = {study_field: score.exact_score for study_field, score in scores.items()}
    ranking = sorted(candidates, key=lambda item: exact_scores[item.study_field], reverse=True)
    ranking.sort(key=attrgetter("is_in_exam_field"), reverse=True)
    return ranking


@lru_cache(maxsize=1)
def index_exam_field_shares(catalogue: Catalogue) -> dict[str, dict[int, float]]:
    """Return, by study field, the share of its departments that each exam field admits to."""
    departments_by_study_field = defaultdict(list)
    for programme in catalogue.programmes:
        if programme.type == ProgrammeType.DEPARTMENT and programme.study_field in load_profiles():
            departments_by_study_field[programme.study_field].append(programme)
    return {
        study_field: {
            exam_field: fmean(exam_field in department.exam_fields for department in departments)
            for exam_field in EXAM_FIELDS
        }
        for study_field, departments in departments_by_study_field.items()
    }


def suggest_exam_field(catalogue: Catalogue, scores: StudyFieldScores) -> int | None:
    """Return the exam field that admits to most of the best study fields, or None on a tie.

    The study field of rank n has weight 1/n.
    """
    shares = index_exam_field_shares(catalogue)
    study_fields = sorted(shares, key=lambda code: -scores[code].exact_score)
    coverage = dict.fromkeys(EXAM_FIELDS, 0.0)
    for rank, study_field in enumerate(study_fields[:SUGGESTION_STUDY_FIELD_COUNT], start=1):
        for exam_field, share in shares[study_field].items():
            coverage[exam_field] += share / rank
    first, second, *_ = sorted(coverage, key=lambda exam_field: -coverage[exam_field])
    return first if coverage[first] > coverage[second] else None
