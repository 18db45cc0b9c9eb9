"""A booking's transitions out of the state `booked`, and the e-mail that announces them."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from rota.bookings.models import Booking, BookingState
from rota.clock import get_now
from rota.mail.outbox import queue_mail
from rota.notifier import publish_topic

NO_SHOW_TIMEOUT = timedelta(minutes=10)

SELECT_BOOKINGS_FOR_UPDATE = (
    select(Booking)
    .options(joinedload(Booking.student), joinedload(Booking.mentor), joinedload(Booking.programme))
    .order_by(Booking.starts_at, Booking.id)
    .with_for_update(of=Booking, key_share=True)
    .execution_options(populate_existing=True)
)


def get_booking_topic(booking_id: UUID) -> str:
    return f"booking:{booking_id}"


def has_participant(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return or_(Booking.student_id == user_id, Booking.mentor_id == user_id)


async def lock_own_booking(
    session: AsyncSession, user_id: UUID, booking_id: UUID
) -> Booking | None:
    bookings = await session.scalars(
        SELECT_BOOKINGS_FOR_UPDATE.where(Booking.id == booking_id, has_participant(user_id))
    )
    return bookings.one_or_none()


async def lock_active_bookings(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[Booking]:
    bookings = await session.scalars(
        SELECT_BOOKINGS_FOR_UPDATE.where(Booking.state == BookingState.BOOKED, *conditions)
    )
    return bookings.all()


def queue_booking_mails(
    session: AsyncSession, booking: Booking, template_name: str, **extra_context: object
) -> None:
    """Queue a separate mail for each participant, which identifies the peer by display name."""
    for user in filter(None, (booking.student, booking.mentor)):
        context = {
            "role": booking.get_role(user.id),
            "peer_name": booking.get_peer_name(user.id),
            "programme_name": booking.programme.name,
            "starts_at": booking.starts_at,
        }
        queue_mail(session, user, template_name, context | extra_context)


async def close_booking(session: AsyncSession, booking: Booking, state: BookingState) -> None:
    """Set the final `state`, and notify the sockets in the booking's room."""
    booking.state = state
    await publish_topic(session, get_booking_topic(booking.id))


async def cancel_booking(
    session: AsyncSession, booking: Booking, cause: Literal["student", "mentor", "refund"]
) -> None:
    """Reopen the slot and restore the call credit."""
    booking.slot_id = None
    booking.entitlement_id = None
    queue_booking_mails(session, booking, "booking_cancelled", cause=cause)
    await close_booking(session, booking, BookingState.CANCELLED)


async def withdraw_student(session: AsyncSession, booking: Booking) -> None:
    """End `booking` regardless of the notice period. A call that has connected stays charged."""
    if booking.has_connected:
        await close_booking(session, booking, BookingState.DONE)
    else:
        await cancel_booking(session, booking, cause="student")


async def close_booking_if_due(session: AsyncSession, booking: Booking) -> None:
    """Apply the transitions that depend on the time: `no_show` and `done`."""
    if booking.state != BookingState.BOOKED:
        return
    now = get_now()
    if not booking.has_mentor_joined and now >= booking.starts_at + NO_SHOW_TIMEOUT:
        booking.entitlement_id = None
        queue_booking_mails(session, booking, "booking_no_show")
        await close_booking(session, booking, BookingState.NO_SHOW)
    elif now >= booking.ends_at:
        await close_booking(session, booking, BookingState.DONE)
