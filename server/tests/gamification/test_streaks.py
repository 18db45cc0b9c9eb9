import asyncio
from datetime import date, datetime, timedelta

import pytest

from rota.clock import get_athens_date


async def record_activity(client):
    return (await client.post("/me/activity")).json()


async def test_the_first_activity_starts_a_streak(student):
    assert (await record_activity(student))["streakDays"] == 1


@pytest.mark.parametrize(
    ("days_ago", "expected_streak"),
    [(0, 3), (1, 4), (2, 1), (-1, 3)],
    ids=["same day", "next day", "missed day", "clock of another process is ahead"],
)
async def test_the_streak_follows_the_last_active_day(sign_in, days_ago, expected_streak):
    student = await sign_in(streak_days=3, last_active_date=get_athens_date() - timedelta(days_ago))

    assert (await record_activity(student))["streakDays"] == expected_streak


@pytest.mark.parametrize(
    ("last_active_date", "now", "expected_streak"),
    [
        ("2027-01-10", "2027-01-10T21:59Z", 3),
        ("2027-01-10", "2027-01-10T22:00Z", 4),
        # Summer time starts on 28 March, a day of 23 hours.
        ("2027-03-27", "2027-03-28T20:59Z", 4),
        ("2027-03-27", "2027-03-28T21:00Z", 1),
        # It ends on 31 October, a day of 25 hours.
        ("2027-10-30", "2027-10-31T21:59Z", 4),
        ("2027-10-30", "2027-10-31T22:00Z", 1),
    ],
)
async def test_a_day_ends_at_midnight_in_athens(
    sign_in, time_machine, last_active_date, now, expected_streak
):
    time_machine.move_to(datetime.fromisoformat(now), tick=False)
    student = await sign_in(streak_days=3, last_active_date=date.fromisoformat(last_active_date))

    assert (await record_activity(student))["streakDays"] == expected_streak


async def test_concurrent_activity_counts_one_day(sign_in):
    student = await sign_in(streak_days=6, last_active_date=get_athens_date() - timedelta(1))

    accounts = await asyncio.gather(*(record_activity(student) for _ in range(20)))

    assert {account["streakDays"] for account in accounts} == {7}
