"""Fixed-window rate limits, shared by all server processes."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import bindparam, case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_now
from rota.errors import RateLimitError
from rota.rate_limits.models import RateLimitCounter
from rota.resources import Resources

IS_ACTIVE = RateLimitCounter.expires_at > bindparam("now")
WINDOW_END = bindparam("window_end", type_=RateLimitCounter.expires_at.type)
INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(key_digest=bindparam("digest"), request_count=1, expires_at=WINDOW_END)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key_digest],
        set_={
            "request_count": case((IS_ACTIVE, RateLimitCounter.request_count + 1), else_=1),
            "expires_at": case((IS_ACTIVE, RateLimitCounter.expires_at), else_=WINDOW_END),
        },
    )
    .returning(RateLimitCounter.request_count)
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta

    def compute_key_digest(self, subject: object) -> str:
        return sha256(f"{self.name}:{subject}".encode()).hexdigest()


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    """Count one request of `subject`. The count takes effect when `session` commits."""
    now = get_now()
    key_digest = limit.compute_key_digest(subject)
    result = await session.execute(
        INCREMENT_COUNTER, {"digest": key_digest, "now": now, "window_end": now + limit.window}
    )
    if result.scalar_one() > limit.max_requests:
        raise RateLimitError(
            "rate_limited",
            f"The limit {limit.name} allows {limit.max_requests} requests "
            f"per {limit.window.total_seconds():.0f} seconds.",
        )


async def refund_request(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    """Subtract one request of `subject` that `enforce_rate_limit` has counted."""
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key_digest == limit.compute_key_digest(subject))
        .values(request_count=RateLimitCounter.request_count - 1)
    )


async def delete_expired_counters(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at < get_now())
        )
