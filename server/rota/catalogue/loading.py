"""Builds the in-memory catalogue from the database."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, inspect, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.catalogue import models
from rota.catalogue.labour import build_labour
from rota.catalogue.models import Programme, ProgrammeType
from rota.catalogue.names import list_aliases, resolve_institution
from rota.catalogue.schemas import (
    CatalogueProgramme,
    Cutoff,
    MastersDetails,
    MinimumGrades,
    VocationalDetails,
    Weights,
)
from rota.catalogue.snapshot import Catalogue, get_study_field
from rota.database import Base

# Rows take more memory than the programmes built from them, so only one batch is held at a time.
PROGRAMME_BATCH_SIZE = 250

SELECT_VERSION = select(models.CatalogueVersion.version)
SELECT_ACTIVE_IDS = select(Programme.id).where(Programme.is_active)

Rows = Sequence[Any]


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
            Cutoff(cutoff.year, cutoff.category, cutoff.score)
            for cutoff in cutoff_rows
            if cutoff.score is not None
        ],
        weights=build_weights(weight_rows),
        minimum_grades=build_minimum_grades(minimum_grade_rows),
        masters=MastersDetails.model_validate(row) if row.type == ProgrammeType.MASTERS else None,
        vocational=VocationalDetails.model_validate(row) if row.kind else None,
    )


async def select_rows(
    session: AsyncSession, model: type[Base], *conditions: ColumnElement[bool]
) -> Rows:
    """Return plain rows, not ORM objects, in primary-key order."""
    statement = select(model.__table__).where(*conditions).order_by(*inspect(model).primary_key)
    return (await session.execute(statement)).all()


async def select_by_programme(
    session: AsyncSession, model: type[Base], programme_ids: Sequence[UUID]
) -> defaultdict[UUID, list[Any]]:
    rows_by_programme = defaultdict(list)
    for row in await select_rows(session, model, model.__table__.c.programme_id.in_(programme_ids)):
        rows_by_programme[row.programme_id].append(row)
    return rows_by_programme


async def load_programme_batch(
    session: AsyncSession, programme_ids: Sequence[UUID]
) -> list[CatalogueProgramme]:
    rows = await select_rows(session, Programme, Programme.id.in_(programme_ids))
    cutoffs = await select_by_programme(session, models.CutoffScore, programme_ids)
    weights = await select_by_programme(session, models.SubjectWeight, programme_ids)
    minimum_grades = await select_by_programme(session, models.MinimumGrade, programme_ids)
    return [
        build_programme(row, cutoffs[row.id], weights[row.id], minimum_grades[row.id])
        for row in rows
    ]


async def load_programmes(session: AsyncSession) -> list[CatalogueProgramme]:
    ids = (await session.scalars(SELECT_ACTIVE_IDS)).all()
    programmes = []
    for index in range(0, len(ids), PROGRAMME_BATCH_SIZE):
        programmes += await load_programme_batch(session, ids[index : index + PROGRAMME_BATCH_SIZE])
    return sorted(programmes, key=lambda programme: programme.external_id)


async def load_catalogue(session: AsyncSession) -> Catalogue:
    """Read every table, and start again if an import commits between the first and last query."""
    while True:
        version = await session.scalar(SELECT_VERSION)
        programmes = await load_programmes(session)
        labour = build_labour(
            await select_rows(session, models.EarningsFigure),
            await select_rows(session, models.LabourImbalance),
            await select_rows(session, models.ShortageIndex),
        )
        if version == await session.scalar(SELECT_VERSION):
            programmes_by_id = {programme.id: programme for programme in programmes}
            return Catalogue(version, tuple(programmes), programmes_by_id, labour)
