import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from dev.factories.catalogue import create_programme
from rota.catalogue.models import Programme
from rota.shortlist import service


async def get_shortlist(client):
    return (await client.get("/shortlist")).json()["programmeIds"]


@pytest.fixture
async def programme_ids(session):
    async with session.begin():
        return [str((await create_programme(session)).id) for _ in range(3)]


@pytest.fixture
async def saved_ids(student, programme_ids):
    for programme_id in programme_ids:
        await student.put(f"/shortlist/{programme_id}")
    return programme_ids


async def test_programmes_are_listed_in_the_order_they_were_added(student, saved_ids):
    assert await get_shortlist(student) == saved_ids


async def test_adding_a_saved_programme_keeps_its_index(student, saved_ids):
    response = await student.put(f"/shortlist/{saved_ids[0]}")

    assert response.json() == {"programmeIds": saved_ids}


async def test_concurrent_additions_store_each_programme_once(student, programme_ids):
    await asyncio.gather(*(student.put(f"/shortlist/{id_}") for id_ in programme_ids * 2))

    assert sorted(await get_shortlist(student)) == sorted(programme_ids)


async def test_add_rejects_an_unknown_programme(student):
    assert (await student.put(f"/shortlist/{uuid4()}")).json()["code"] == "programme_not_found"


async def test_add_rejects_a_programme_above_the_limit(student, programme_ids, monkeypatch):
    monkeypatch.setattr(service, "MAX_SHORTLIST_LENGTH", 1)
    await student.put(f"/shortlist/{programme_ids[0]}")

    response = await student.put(f"/shortlist/{programme_ids[1]}")

    assert response.json()["code"] == "shortlist_limit"


async def test_repeated_removal_returns_the_remaining_programmes(student, saved_ids):
    await student.delete(f"/shortlist/{saved_ids[0]}")

    response = await student.delete(f"/shortlist/{saved_ids[0]}")

    assert response.json() == {"programmeIds": saved_ids[1:]}


async def test_programme_added_after_removals_is_last(student, saved_ids):
    first, second, third = saved_ids
    await student.delete(f"/shortlist/{first}")
    await student.delete(f"/shortlist/{second}")

    await student.put(f"/shortlist/{first}")

    assert await get_shortlist(student) == [third, first]


async def test_reorder_is_stored(student, saved_ids):
    await student.put("/shortlist", json={"programmeIds": saved_ids[::-1]})

    assert await get_shortlist(student) == saved_ids[::-1]


async def test_reorder_keeps_omitted_programmes_at_the_end(student, saved_ids):
    first, second, third = saved_ids

    await student.put("/shortlist", json={"programmeIds": [third]})

    assert await get_shortlist(student) == [third, first, second]


async def test_reorder_ignores_unsaved_programmes(student, programme_ids):
    response = await student.put("/shortlist", json={"programmeIds": programme_ids})

    assert response.json() == {"programmeIds": []}


async def test_deactivated_programme_is_not_listed(session, student, saved_ids):
    await session.execute(update(Programme).filter_by(id=saved_ids[0]).values(is_active=False))
    await session.commit()

    assert await get_shortlist(student) == saved_ids[1:]


async def test_shortlist_omits_another_users_programmes(sign_in, saved_ids):
    assert await get_shortlist(await sign_in()) == []


async def test_another_users_writes_do_not_change_the_shortlist(student, sign_in, saved_ids):
    other = await sign_in()

    await other.put(f"/shortlist/{saved_ids[2]}")
    await other.put("/shortlist", json={"programmeIds": saved_ids[::-1]})
    await other.delete(f"/shortlist/{saved_ids[0]}")

    assert await get_shortlist(student) == saved_ids
