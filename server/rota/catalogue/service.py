"""Keeps one catalogue snapshot per process, and reloads it when the stored version changes."""

import asyncio
from dataclasses import dataclass, field
from uuid import uuid4

from sqlalchemy import inspect, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rota.catalogue.models import (
    CatalogueVersion,
    CutoffScore,
    EarningsFigure,
    LabourImbalance,
    MinimumGrade,
    Programme,
    ShortageIndex,
    SubjectWeight,
)
from rota.catalogue.snapshot import Catalogue as Catalogue
from rota.catalogue.snapshot import CatalogueRows, Rows, build_catalogue
from rota.database import Base

SELECT_VERSION = select(CatalogueVersion.version)


@dataclass
class SnapshotCache:
    catalogue: Catalogue | None = None
    load_lock: asyncio.Lock = field(default_factory=asyncio.Lock)


snapshot_cache = SnapshotCache()


async def bump_catalogue_version(session: AsyncSession) -> None:
    """Make every process reload the catalogue once the current transaction commits."""
    version = uuid4()
    await session.execute(
        insert(CatalogueVersion)
        .values(id=1, version=version)
        .on_conflict_do_update(index_elements=["id"], set_={"version": version})
    )


async def select_all_rows(session: AsyncSession, model: type[Base]) -> Rows:
    result = await session.execute(select(model.__table__).order_by(*inspect(model).primary_key))
    return result.all()


async def load_catalogue_rows(session: AsyncSession) -> CatalogueRows:
    """Read every table, and start again if an import commits between the first and last query."""
    while True:
        rows = CatalogueRows(
            version=await session.scalar(SELECT_VERSION),
            programmes=await select_all_rows(session, Programme),
            cutoffs=await select_all_rows(session, CutoffScore),
            weights=await select_all_rows(session, SubjectWeight),
            minimum_grades=await select_all_rows(session, MinimumGrade),
            earnings=await select_all_rows(session, EarningsFigure),
            imbalances=await select_all_rows(session, LabourImbalance),
            shortage_indexes=await select_all_rows(session, ShortageIndex),
        )
        if rows.version == await session.scalar(SELECT_VERSION):
            return rows


async def find_cached_catalogue(session: AsyncSession) -> Catalogue | None:
    version = await session.scalar(SELECT_VERSION)
    catalogue = snapshot_cache.catalogue
    return catalogue if catalogue is not None and catalogue.version == version else None


async def get_catalogue(session: AsyncSession) -> Catalogue:
    """Return the current catalogue. It costs one query unless the version has changed."""
    if catalogue := await find_cached_catalogue(session):
        return catalogue
    async with snapshot_cache.load_lock:
        if catalogue := await find_cached_catalogue(session):
            return catalogue
        rows = await load_catalogue_rows(session)
        snapshot_cache.catalogue = await asyncio.to_thread(build_catalogue, rows)
        return snapshot_cache.catalogue
