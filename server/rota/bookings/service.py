from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from rota.bookings.lifecycle import (
    cancel_booking,
    has_participant,
    lock_own_booking,
    queue_booking_mails,
)
from rota.bookings.models import Booking, BookingState
from rota.bookings.schemas import BookingItem, BookingList
from rota.clock import get_now
from rota.entitlements.access import Access, get_access, require_pass
from rota.errors import ConflictError, NotFoundError
from rota.mentors.directory import IS_MENTOR_VISIBLE
from rota.mentors.models import Mentor, Slot
from rota.rate_limits.service import RateLimit, enforce_rate_limit
from rota.users.models import User
from rota.users.service import lock_user

HISTORY_PERIOD = timedelta(days=30)
# Each booking and each cancellation sends the mentor an e-mail.
BOOKING_RATE_LIMIT = RateLimit("booking", max_requests=10, window=timedelta(days=1))

SELECT_USED_PASS_IDS = select(Booking.entitlement_id).where(
    Booking.entitlement_id.in_(bindparam("pass_ids", expanding=True))
)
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


async def list_unused_pass_ids(session: AsyncSession, access: Access) -> list[UUID]:
    """Return the ids of the active passes that still have their call, oldest first."""
    pass_ids = [active_pass.id for active_pass in access.active_passes]
    if not pass_ids:
        return []
    used_ids = set(await session.scalars(SELECT_USED_PASS_IDS, {"pass_ids": pass_ids}))
    return [pass_id for pass_id in pass_ids if pass_id not in used_ids]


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


async def cancel_as_student(session: AsyncSession, booking: Booking) -> None:
    if get_now() > booking.cancellable_until:
        raise ConflictError(
            "cancellation_too_late",
            f"Booking {booking.id} was cancellable until {booking.cancellable_until}.",
        )
    await cancel_booking(session, booking, cause="student")


async def decline_as_mentor(session: AsyncSession, booking: Booking) -> None:
    # A cancelled booking is not listed, so the student could no longer report the call.
    if booking.has_connected:
        raise ConflictError("call_started", f"The call of booking {booking.id} has started.")
    slot_id = booking.slot_id
    await cancel_booking(session, booking, cause="mentor")
    await session.execute(delete(Slot).where(Slot.id == slot_id))


async def cancel_own_booking(session: AsyncSession, user_id: UUID, booking_id: UUID) -> None:
    """Cancel as the student or decline as the mentor. A repeated request has no effect."""
    # A decline deletes the slot, so it locks the mentor first, as `book_slot` does.
    await session.get(Mentor, user_id, with_for_update=True)
    booking = await lock_own_booking(session, user_id, booking_id)
    if booking is None:
        raise NotFoundError("booking_not_found", f"The user has no booking {booking_id}.")
    if booking.state == BookingState.CANCELLED:
        return
    if booking.state != BookingState.BOOKED:
        raise ConflictError("call_started", f"Booking {booking_id} has state {booking.state}.")
    if booking.mentor_id == user_id:
        await decline_as_mentor(session, booking)
    else:
        await cancel_as_student(session, booking)
