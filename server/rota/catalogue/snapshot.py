"""The in-memory catalogue, and its construction from database rows."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rota.catalogue.labour import Labour, build_labour
from rota.catalogue.models import ProgrammeType
from rota.catalogue.names import list_aliases, resolve_institution
from rota.catalogue.schemas import (
    CatalogueProgramme,
    Cutoff,
    MastersDetails,
    MinimumGrades,
    VocationalDetails,
    Weights,
)
from rota.errors import NotFoundError
from rota.study_fields.tables import load_programme_fields

Rows = Sequence[Any]


@dataclass(frozen=True)
class CatalogueRows:
    """The catalogue's tables as of one version, each in primary-key order."""

    version: UUID | None
    programmes: Rows
    cutoffs: Rows
    weights: Rows
    minimum_grades: Rows
    earnings: Rows
    imbalances: Rows
    shortage_indexes: Rows


@dataclass(frozen=True, eq=False)
class Catalogue:
    """The active programmes, by `external_id`. All requests share it: never modify its content.

    It hashes by identity, so `functools.lru_cache(maxsize=1)` caches a value per version.
    """

    version: UUID | None
    programmes: tuple[CatalogueProgramme, ...]
    programmes_by_id: Mapping[UUID, CatalogueProgramme]
    labour: Labour

    def get_programme(self, programme_id: UUID) -> CatalogueProgramme:
        programme = self.programmes_by_id.get(programme_id)
        if programme is None:
            raise NotFoundError("programme_not_found", f"No programme has id {programme_id}.")
        return programme


def get_study_field(external_id: str, study_field_override: str | None) -> str | None:
    return study_field_override or load_programme_fields().get(external_id)


def group_by_programme(rows: Rows) -> defaultdict[UUID, list[Any]]:
    rows_by_programme = defaultdict(list)
    for row in rows:
        rows_by_programme[row.programme_id].append(row)
    return rows_by_programme


def build_weights(rows: Rows) -> Weights | None:
    if not rows:
        return None
    latest_year = max(row.year for row in rows)
    by_exam_field: dict[int, dict[str, int]] = {}
    for row in rows:
        if row.year == latest_year:
            by_exam_field.setdefault(row.exam_field, {})[row.subject] = row.weight_percent
    return Weights(year=latest_year, by_exam_field=by_exam_field)


def build_minimum_grades(rows: Rows) -> MinimumGrades | None:
    if not rows:
        return None
    latest_year = max(row.year for row in rows)
    by_subject = {row.subject: row.minimum_grade for row in rows if row.year == latest_year}
    return MinimumGrades(year=latest_year, by_subject=by_subject)


def build_programme(
    row: Any, cutoff_rows: Rows, weight_rows: Rows, minimum_grade_rows: Rows
) -> CatalogueProgramme:
    institution = resolve_institution(row.institution) if row.institution else None
    aliases = [
        *(institution.aliases if institution else ()),
        *list_aliases("name", row.name),
        *list_aliases("city", row.city),
        *list_aliases("type", row.type),
    ]
    return CatalogueProgramme(
        **row._mapping,
        institution_short=institution.short_name if institution else None,
        study_field=get_study_field(row.external_id, row.study_field_override),
        aliases=list(dict.fromkeys(aliases)),
        cutoffs=[
            Cutoff.model_validate(cutoff) for cutoff in cutoff_rows if cutoff.score is not None
        ],
        weights=build_weights(weight_rows),
        minimum_grades=build_minimum_grades(minimum_grade_rows),
        masters=MastersDetails.model_validate(row) if row.type == ProgrammeType.MASTERS else None,
        vocational=VocationalDetails.model_validate(row) if row.kind else None,
    )


def build_catalogue(rows: CatalogueRows) -> Catalogue:
    cutoffs = group_by_programme(rows.cutoffs)
    weights = group_by_programme(rows.weights)
    minimum_grades = group_by_programme(rows.minimum_grades)
    programmes = tuple(
        build_programme(row, cutoffs[row.id], weights[row.id], minimum_grades[row.id])
        for row in sorted(rows.programmes, key=lambda row: row.external_id)
        if row.is_active
    )
    return Catalogue(
        version=rows.version,
        programmes=programmes,
        programmes_by_id={programme.id: programme for programme in programmes},
        labour=build_labour(rows.earnings, rows.imbalances, rows.shortage_indexes),
    )
