"""Holds a message of the quota during a stream, in a row, so that no lock or connection is held."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.advisor.models import Reservation
from rota.clock import get_now
from rota.entitlements.access import Access
from rota.entitlements.quota import require_quota
from rota.errors import ConflictError
from rota.rate_limits.service import RateLimit, enforce_rate_limit

EXPIRY_MARGIN = timedelta(seconds=30)
ATTEMPT_LIMIT = RateLimit("advisor_attempts", max_requests=30, window=timedelta(minutes=15))

COUNT_ACTIVE = select(func.count()).where(
    Reservation.user_id == bindparam("user_id"), Reservation.expires_at > bindparam("now")
)
DELETE_RELEASED = delete(Reservation).where(
    Reservation.user_id == bindparam("user_id"),
    (Reservation.id == bindparam("reservation_id")) | (Reservation.expires_at <= bindparam("now")),
)


async def reserve_message(
    session: AsyncSession, user_id: UUID, reservation_id: UUID, timeout_seconds: float
) -> Access:
    """Reserve one message for a stream of at most `timeout_seconds`; return the user's access."""
    access = await require_quota(session, user_id)
    quota_left = access.quota_left
    now = get_now()
    active_count = await session.execute(COUNT_ACTIVE, {"user_id": user_id, "now": now})
    if active_count.scalar_one() >= quota_left:
        raise ConflictError("advisor_busy", f"All {quota_left} remaining messages are reserved.")
    # A charged reply changes quota_left, so only failed and abandoned streams accumulate.
    await enforce_rate_limit(session, ATTEMPT_LIMIT, f"{user_id}:{quota_left}")
    expires_at = now + timedelta(seconds=timeout_seconds) + EXPIRY_MARGIN
    session.add(Reservation(id=reservation_id, user_id=user_id, expires_at=expires_at))
    return access


async def release_reservation(session: AsyncSession, user_id: UUID, reservation_id: UUID) -> None:
    """Delete the reservation, if it exists, and the user's expired ones."""
    await session.execute(
        DELETE_RELEASED, {"user_id": user_id, "reservation_id": reservation_id, "now": get_now()}
    )
