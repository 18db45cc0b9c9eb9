"""Presence and signals. Both are in the database, so the peers can use different processes."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.bookings.lifecycle import (
    close_booking_if_due,
    get_booking_topic,
    has_participant,
    lock_own_booking,
)
from rota.bookings.models import Booking, BookingState
from rota.calls.models import Room, Signal
from rota.calls.schemas import EndedFrame, EndReason, PeerFrame, SignalFrame
from rota.clock import get_now
from rota.errors import ConflictError, NotFoundError
from rota.notifier import publish_topic
from rota.rate_limits.service import RateLimit, enforce_rate_limit
from rota.users.models import Role

SIGNAL_RATE_LIMIT = RateLimit("call_signal", max_requests=500, window=timedelta(minutes=10))
END_REASON_BY_STATE: dict[BookingState, EndReason] = {
    BookingState.DONE: "finished",
    BookingState.NO_SHOW: "no_show",
    BookingState.CANCELLED: "cancelled",
}

SELECT_BOOKING_WITH_ROOM = (
    select(Booking, Room).outerjoin(Room).where(Booking.id == bindparam("room_id"))
)
SELECT_NEGOTIATION = (
    select(Booking, Room)
    .join(Room)
    .where(
        has_participant(bindparam("user_id")),
        Booking.state == BookingState.BOOKED,
        Room.negotiation_id == bindparam("negotiation_id"),
    )
)
DELETE_INCOMING_SIGNALS = (
    delete(Signal)
    .where(
        Signal.room_id == bindparam("room_id"),
        Signal.negotiation_id == bindparam("negotiation_id"),
        Signal.sender_role != bindparam("role"),
    )
    .returning(Signal.id, Signal.negotiation_id, Signal.data)
    .execution_options(synchronize_session=False)
)


@dataclass(frozen=True)
class Join:
    """One `call.join` of one socket."""

    id: UUID
    room_id: UUID
    user_id: UUID


@dataclass(frozen=True)
class RoomUpdate:
    peer: PeerFrame
    signals: list[SignalFrame]


async def enter_room(session: AsyncSession, join: Join) -> Booking:
    """Mark the user as present, unless the returned booking is over."""
    booking = await lock_own_booking(session, join.user_id, join.room_id)
    if booking is None:
        raise NotFoundError("call_not_found", f"The user has no call in room {join.room_id}.")
    await close_booking_if_due(session, booking)
    if booking.state != BookingState.BOOKED:
        return booking
    if get_now() < booking.opens_at:
        raise ConflictError("call_not_open", f"Room {join.room_id} opens at {booking.opens_at}.")

    room = await session.get(Room, booking.id) or Room(id=booking.id)
    room.set_join_id(booking.get_role(join.user_id), join.id)
    session.add(room)
    if join.user_id == booking.mentor_id:
        booking.has_mentor_joined = True
    if room.is_full:
        booking.has_connected = True
    await publish_topic(session, get_booking_topic(booking.id))
    return booking


async def leave_room(session: AsyncSession, join: Join) -> None:
    """Mark the user as absent, unless `join` failed or a later one replaced it."""
    booking = await lock_own_booking(session, join.user_id, join.room_id)
    room = await session.get(Room, join.room_id)
    if booking is None or room is None or booking.state != BookingState.BOOKED:
        return
    role = booking.get_role(join.user_id)
    if room.get_join_id(role) != join.id:
        return
    room.set_join_id(role, None)
    # A mentor who leaves an empty room before the start must return, or the call is a no-show.
    if role == Role.MENTOR and not booking.has_connected and get_now() < booking.starts_at:
        booking.has_mentor_joined = False
    await publish_topic(session, get_booking_topic(booking.id))


async def queue_signal(session: AsyncSession, user_id: UUID, frame: SignalFrame) -> None:
    """Store `frame` for the peer, or drop it if the user is not in that negotiation."""
    parameters = {"user_id": user_id, "negotiation_id": frame.negotiation_id}
    row = (await session.execute(SELECT_NEGOTIATION, parameters)).one_or_none()
    if row is None or not row.Room.is_full:
        return
    booking, room = row
    await enforce_rate_limit(session, SIGNAL_RATE_LIMIT, user_id)
    session.add(
        Signal(
            room_id=room.id,
            negotiation_id=room.negotiation_id,
            sender_role=booking.get_role(user_id),
            data=frame.data,
        )
    )
    await publish_topic(session, get_booking_topic(booking.id))


async def consume_update(session: AsyncSession, join: Join) -> RoomUpdate | EndedFrame:
    """Return the room's state, and dequeue the peer's signals of its current negotiation."""
    result = await session.execute(SELECT_BOOKING_WITH_ROOM, {"room_id": join.room_id})
    booking, room = result.one()
    if booking.state != BookingState.BOOKED:
        return EndedFrame(reason=END_REASON_BY_STATE[booking.state])
    role = booking.get_role(join.user_id)
    if room.get_join_id(role) != join.id:
        raise ConflictError("call_replaced", f"The user joined room {room.id} on another socket.")
    signals = await session.execute(
        DELETE_INCOMING_SIGNALS,
        {"room_id": room.id, "negotiation_id": room.negotiation_id, "role": role},
    )
    return RoomUpdate(
        peer=PeerFrame(is_present=room.is_full, negotiation_id=room.negotiation_id),
        signals=[
            SignalFrame.model_validate(row) for row in sorted(signals, key=lambda row: row.id)
        ],
    )
