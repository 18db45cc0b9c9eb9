from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from rota.bookings.credit import list_unused_pass_ids
from rota.bookings.lifecycle import has_participant, queue_booking_mails
from rota.bookings.models import Booking, BookingState
from rota.bookings.schemas import BookingItem, BookingList
from rota.clock import get_now
from rota.entitlements.access import get_access, require_pass
from rota.errors import ConflictError, NotFoundError
from rota.mentors.directory import IS_MENTOR_VISIBLE
from rota.mentors.models import Mentor, Slot
from rota.rate_limits.service import RateLimit, enforce_rate_limit
from rota.users.models import User
from rota.users.service import lock_user

HISTORY_PERIOD = timedelta(days=30)
# Each booking and each cancellation sends the mentor an e-mail.
BOOKING_RATE_LIMIT = RateLimit("booking", max_requests=10, window=timedelta(days=1))

SELECT_BOOKINGS = (
    select(Booking)
    .options(
        joinedload(Booking.student).load_only(User.display_name),
        joinedload(Booking.mentor).load_only(User.display_name),
    )
    .where(
        has_participant(bindparam("user_id")),
        Booking.state != BookingState.CANCELLED,
        Booking.starts_at > bindparam("min_starts_at"),
    )
    .order_by(Booking.starts_at)
)
# The shared locks keep the mentor approved and the slot in existence until the booking commits.
SELECT_BOOKABLE_SLOT = (
    select(Mentor, Slot)
    .join(Slot, Slot.mentor_id == Mentor.user_id)
    .options(joinedload(Mentor.user), joinedload(Mentor.programme))
    .where(Slot.id == bindparam("slot_id"), Slot.starts_at > bindparam("now"), IS_MENTOR_VISIBLE)
    .with_for_update(read=True, of=[Mentor, Slot])
)


def build_booking_item(booking: Booking, user_id: UUID) -> BookingItem:
    return BookingItem(
        id=booking.id,
        room_id=booking.id,
        role=booking.get_role(user_id),
        peer_name=booking.get_peer_name(user_id),
        mentor_id=booking.mentor_id,
        programme_id=booking.programme_id,
        starts_at=booking.starts_at,
        ends_at=booking.ends_at,
        opens_at=booking.opens_at,
        cancellable_until=booking.cancellable_until,
        state=booking.state,
    )


async def list_bookings(session: AsyncSession, user_id: UUID) -> BookingList:
    access = await get_access(session, user_id)
    bookings = await session.scalars(
        SELECT_BOOKINGS, {"user_id": user_id, "min_starts_at": get_now() - HISTORY_PERIOD}
    )
    return BookingList(
        items=[build_booking_item(booking, user_id) for booking in bookings],
        call_credit=len(await list_unused_pass_ids(session, access)),
    )


async def book_slot(session: AsyncSession, user_id: UUID, slot_id: UUID) -> BookingItem:
    student = await lock_user(session, user_id)
    unused_pass_ids = await list_unused_pass_ids(session, await require_pass(session, user_id))
    if not unused_pass_ids:
        raise ConflictError("no_call_credit", "The call of every active pass is used.")
    await enforce_rate_limit(session, BOOKING_RATE_LIMIT, user_id)
    parameters = {"slot_id": slot_id, "user_id": user_id, "now": get_now()}
    row = (await session.execute(SELECT_BOOKABLE_SLOT, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("slot_not_found", f"Slot {slot_id} is not offered to the user.")

    mentor, slot = row
    booking = Booking(
        slot_id=slot.id,
        entitlement_id=unused_pass_ids[0],
        student=student,
        mentor=mentor.user,
        programme=mentor.programme,
        starts_at=slot.starts_at,
        ends_at=slot.ends_at,
    )
    session.add(booking)
    try:
        await session.flush()
    except IntegrityError as error:
        # The lock on the student rules out a conflict on entitlement_id.
        raise ConflictError("slot_taken", f"Slot {slot_id} is already booked.") from error
    queue_booking_mails(session, booking, "booking_confirmed")
    return build_booking_item(booking, user_id)
