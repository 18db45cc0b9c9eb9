from sqlalchemy import or_

from rota.bookings.lifecycle import (
    NO_SHOW_TIMEOUT,
    SELECT_BOOKINGS_FOR_UPDATE,
    cancel_booking,
    close_booking_if_due,
)
from rota.bookings.models import Booking, BookingState
from rota.clock import get_now
from rota.entitlements.access import IS_REVOKED
from rota.entitlements.models import Entitlement
from rota.resources import Resources
from rota.scheduler import Job

BATCH_SIZE = 500

CLAIM_ACTIVE_BOOKINGS = (
    SELECT_BOOKINGS_FOR_UPDATE.where(Booking.state == BookingState.BOOKED)
    .limit(BATCH_SIZE)
    .with_for_update(of=Booking, key_share=True, skip_locked=True)
)


async def close_due_bookings(resources: Resources) -> None:
    now = get_now()
    is_due = or_(
        Booking.ends_at <= now,
        ~Booking.has_mentor_joined & (Booking.starts_at <= now - NO_SHOW_TIMEOUT),
    )
    async with resources.session_factory.begin() as session:
        for booking in await session.scalars(CLAIM_ACTIVE_BOOKINGS.where(is_due)):
            await close_booking_if_due(session, booking)


async def cancel_refunded_bookings(resources: Resources) -> None:
    """Cancel the future calls of revoked passes. The call of an expired pass is honoured."""
    async with resources.session_factory.begin() as session:
        bookings = await session.scalars(
            CLAIM_ACTIVE_BOOKINGS.join(Entitlement).where(IS_REVOKED, Booking.starts_at > get_now())
        )
        for booking in bookings:
            await cancel_booking(session, booking, cause="refund")


JOBS = [
    Job(close_due_bookings, interval_seconds=5),
    Job(cancel_refunded_bookings, interval_seconds=60),
]
