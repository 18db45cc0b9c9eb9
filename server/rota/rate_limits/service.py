"""Fixed-window rate limits, shared by all server processes."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_now
from rota.errors import RateLimitError
from rota.rate_limits.models import RateLimitCounter
from rota.resources import Resources


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    """Count one request of `subject`. The count takes effect when `session` commits."""
    now = get_now()
    is_active = RateLimitCounter.expires_at > now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(
            key_digest=sha256(f"{limit.name}:{subject}".encode()).hexdigest(),
            request_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_digest],
            set_={
                "request_count": case((is_active, RateLimitCounter.request_count + 1), else_=1),
                "expires_at": case(
                    (is_active, RateLimitCounter.expires_at), else_=now + limit.window
                ),
            },
        )
        .returning(RateLimitCounter.request_count)
    )
    if result.scalar_one() > limit.max_requests:
        raise RateLimitError(
            "rate_limited",
            f"The limit {limit.name} allows {limit.max_requests} requests "
            f"per {limit.window.total_seconds():.0f} seconds.",
        )


async def delete_expired_counters(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at < get_now())
        )
