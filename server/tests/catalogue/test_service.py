import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text

from benchmarks.harness import wait_until
from dev.factories.catalogue import create_programme
from rota.catalogue import loading
from rota.catalogue.service import get_catalogue
from rota.errors import NotFoundError

SELECT_IS_READER_BLOCKED = text(
    "SELECT count(*) > 0 FROM pg_locks WHERE NOT granted AND relation = 'cutoff_scores'::regclass"
)


async def load_catalogue(resources):
    async with resources.session_factory() as session:
        return await get_catalogue(session)


async def test_more_requests_than_connections_share_one_snapshot(resources, session):
    await create_programme(session)
    await session.commit()
    request_count = 2 * resources.settings.database_pool_size

    catalogues = await asyncio.gather(*(load_catalogue(resources) for _ in range(request_count)))

    assert len(set(catalogues)) == 1


async def test_commit_during_load_is_read_completely(resources, session):
    await create_programme(session, cutoffs={2026: 15000})
    await session.commit()
    # The lock suspends the reader after it has read the programmes.
    await session.execute(text("LOCK TABLE cutoff_scores"))
    reader = asyncio.create_task(load_catalogue(resources))
    await wait_until(lambda: session.scalar(SELECT_IS_READER_BLOCKED), timeout_seconds=30)

    await create_programme(session, cutoffs={2026: 16000})
    await session.commit()

    assert [len(programme.cutoffs) for programme in (await reader).programmes] == [1, 1]


async def test_programmes_of_every_batch_have_their_own_cutoffs(session, monkeypatch):
    monkeypatch.setattr(loading, "PROGRAMME_BATCH_SIZE", 2)
    for external_id, score in (("c", 13000), ("a", 11000), ("b", 12000)):
        await create_programme(session, external_id=external_id, cutoffs={2026: score})

    programmes = (await get_catalogue(session)).programmes

    assert [programme.get_cutoff_score() for programme in programmes] == [11000, 12000, 13000]


async def test_get_programme_rejects_unknown_id(session):
    catalogue = await get_catalogue(session)

    with pytest.raises(NotFoundError):
        catalogue.get_programme(uuid4())
