import asyncio

import pytest

from rota.gamification.models import XpKind
from rota.gamification.service import award_xp


@pytest.fixture
def commit_award(resources):
    async def commit_xp_event(client, kind, action_id):
        async with resources.session_factory.begin() as session:
            await award_xp(session, client.user.id, kind, action_id)

    return commit_xp_event


async def get_xp(client):
    return (await client.get("/me")).json()["xp"]


@pytest.mark.parametrize(
    ("kind", "expected_xp"),
    [(XpKind.QUESTIONNAIRE, 50), (XpKind.ADVISOR_QUESTION, 5), (XpKind.DEADLINE_DONE, 10)],
)
async def test_an_action_earns_the_xp_of_its_kind(student, commit_award, kind, expected_xp):
    await commit_award(student, kind, "action")

    assert await get_xp(student) == expected_xp


async def test_concurrent_replays_of_an_action_earn_once(student, commit_award):
    await asyncio.gather(*(commit_award(student, XpKind.DEADLINE_DONE, 1) for _ in range(20)))

    assert await get_xp(student) == 10


async def test_concurrent_distinct_actions_all_earn(student, commit_award):
    await asyncio.gather(
        *(commit_award(student, XpKind.DEADLINE_DONE, index) for index in range(20))
    )

    assert await get_xp(student) == 200


async def test_each_user_earns_for_a_shared_action(student, sign_in, commit_award):
    await commit_award(await sign_in(), XpKind.DEADLINE_DONE, "system-deadline")

    await commit_award(student, XpKind.DEADLINE_DONE, "system-deadline")

    assert await get_xp(student) == 10


@pytest.mark.parametrize(("xp", "expected_level"), [(0, 1), (199, 1), (200, 2), (1000, 6)])
async def test_the_level_increases_every_200_xp(sign_in, xp, expected_level):
    student = await sign_in(xp=xp)

    assert (await student.get("/me")).json()["level"] == expected_level
