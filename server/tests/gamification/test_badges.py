import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from rota.clock import get_athens_date, get_now
from rota.gamification.models import Comparison


async def list_badge_codes(client):
    return [badge["code"] for badge in (await client.get("/me")).json()["badges"]]


async def record_comparisons(client, comparison_ids):
    await asyncio.gather(
        *(client.put(f"/me/comparisons/{comparison_id}") for comparison_id in comparison_ids)
    )


async def reach_streak(sign_in, streak_days):
    yesterday = get_athens_date() - timedelta(days=1)
    student = await sign_in(streak_days=streak_days - 1, last_active_date=yesterday)
    await student.post("/me/activity")
    return student


@pytest.mark.parametrize(
    ("streak_days", "expected_codes"),
    [(6, []), (7, ["streak_7"]), (29, ["streak_7"]), (30, ["streak_7", "streak_30"])],
)
async def test_streak_badges_are_earned_on_days_7_and_30(sign_in, streak_days, expected_codes):
    student = await reach_streak(sign_in, streak_days)

    assert await list_badge_codes(student) == expected_codes


async def test_a_badge_remains_after_the_streak_resets(sign_in, time_machine):
    student = await reach_streak(sign_in, 7)
    time_machine.move_to(get_now() + timedelta(days=3))

    await student.post("/me/activity")

    assert await list_badge_codes(student) == ["streak_7"]


@pytest.mark.parametrize(("count", "expected_codes"), [(2, []), (3, ["comparer"])])
async def test_three_concurrent_comparisons_earn_the_badge(student, count, expected_codes):
    await record_comparisons(student, [uuid4() for _ in range(count)])

    assert await list_badge_codes(student) == expected_codes


async def test_a_replayed_comparison_counts_once(student):
    await record_comparisons(student, [uuid4(), uuid4()] * 3)

    assert await list_badge_codes(student) == []


async def test_comparisons_are_not_stored_after_the_badge(student, session):
    await record_comparisons(student, [uuid4() for _ in range(10)])

    assert await session.scalar(select(func.count()).select_from(Comparison)) == 2
