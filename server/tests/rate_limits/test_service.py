from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from rota.clock import get_now
from rota.errors import RateLimitError
from rota.rate_limits.models import RateLimitCounter
from rota.rate_limits.service import RateLimit, delete_expired_counters, enforce_rate_limit

LIMIT = RateLimit("test", max_requests=2, window=timedelta(minutes=10))


async def attempt_request(resources, limit=LIMIT, subject="subject"):
    """Return whether the request is allowed."""
    try:
        async with resources.session_factory.begin() as session:
            await enforce_rate_limit(session, limit, subject)
    except RateLimitError:
        return False
    return True


async def test_requests_above_the_limit_are_rejected(resources):
    assert [await attempt_request(resources) for _ in range(3)] == [True, True, False]


@pytest.mark.parametrize("key", [{"subject": "other"}, {"limit": replace(LIMIT, name="other")}])
async def test_each_limit_and_subject_has_its_own_counter(resources, key):
    for _ in range(LIMIT.max_requests):
        await attempt_request(resources)

    assert await attempt_request(resources, **key)


async def test_the_counter_resets_one_window_after_the_first_request(resources, time_machine):
    for _ in range(LIMIT.max_requests):
        await attempt_request(resources)
        time_machine.move_to(get_now() + LIMIT.window / 2)

    assert [await attempt_request(resources) for _ in range(3)] == [True, True, False]


async def test_the_cleanup_job_deletes_only_expired_counters(resources, session, time_machine):
    await attempt_request(resources, subject="expired")
    time_machine.move_to(get_now() + LIMIT.window)
    await attempt_request(resources, subject="active")

    await delete_expired_counters(resources)

    assert await session.scalar(select(func.count()).select_from(RateLimitCounter)) == 1
