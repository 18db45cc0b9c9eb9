"""The rules for a cancellation that a participant requests."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from rota.bookings.lifecycle import cancel_booking, lock_own_booking
from rota.bookings.models import Booking, BookingState
from rota.clock import get_now
from rota.errors import ConflictError, NotFoundError
from rota.mentors.models import Mentor, Slot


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
