"""Keeps one catalogue snapshot per process, and reloads it when the stored version changes."""

import asyncio
from dataclasses import dataclass, field
from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rota.catalogue.loading import SELECT_VERSION, load_catalogue
from rota.catalogue.models import (
    CatalogueVersion,
)
from rota.catalogue.snapshot import Catalogue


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
        snapshot_cache.catalogue = await load_catalogue(session)
        return snapshot_cache.catalogue
