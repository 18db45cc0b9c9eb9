"""Handlers of the `call.*` socket events."""

import asyncio
from datetime import timedelta
from uuid import uuid4

from rota.bookings.lifecycle import get_booking_topic
from rota.bookings.models import BookingState
from rota.calls import service
from rota.calls.schemas import EndedFrame, JoinedFrame, JoinFrame, SignalFrame
from rota.calls.service import Join, RoomUpdate
from rota.database import SessionFactory
from rota.error_handlers import is_database_outage
from rota.integrations.turn import IceProvider, require_ice_provider
from rota.schemas import ApiModel
from rota.sockets.connection import EventHandler, Frame, SocketConnection

CREDENTIAL_GRACE_PERIOD = timedelta(minutes=5)
OUTAGE_RETRY_SECONDS = 0.5


async def send_model(connection: SocketConnection, frame: ApiModel) -> None:
    await connection.send_frame(frame.model_dump(mode="json"))


async def consume_update_with_retry(
    session_factory: SessionFactory, join: Join
) -> RoomUpdate | EndedFrame:
    """Retry during a database outage, which does not interrupt the call's media."""
    while True:
        try:
            async with session_factory.begin() as session:
                return await service.consume_update(session, join)
        except Exception as error:
            if not is_database_outage(error):
                raise
        await asyncio.sleep(OUTAGE_RETRY_SECONDS)


async def relay_updates(connection: SocketConnection, join: Join) -> None:
    """Send the peer's presence and signals until the call ends."""
    resources = connection.resources
    announced_peer = None
    room_changed = asyncio.Event()
    with resources.notifier.subscribe_to_topic(get_booking_topic(join.room_id), room_changed.set):
        while True:
            room_changed.clear()
            update = await consume_update_with_retry(resources.session_factory, join)
            if isinstance(update, EndedFrame):
                await send_model(connection, update)
                return
            if update.peer != announced_peer:
                await send_model(connection, update.peer)
                announced_peer = update.peer
            for signal in update.signals:
                await send_model(connection, signal)
            await room_changed.wait()


async def run_call(connection: SocketConnection, join: Join, ice_provider: IceProvider) -> None:
    """Keep the user in the room until the call ends or the task is cancelled."""
    session_factory = connection.resources.session_factory
    try:
        async with session_factory.begin() as session:
            booking = await service.enter_room(session, join)
        if booking.state == BookingState.BOOKED:
            configuration = ice_provider.create_configuration(
                str(join.user_id), expires_at=booking.ends_at + CREDENTIAL_GRACE_PERIOD
            )
            role = booking.get_role(join.user_id)
            await send_model(
                connection, JoinedFrame(role=role, ends_at=booking.ends_at, **vars(configuration))
            )
        await relay_updates(connection, join)
    finally:
        async with session_factory.begin() as session:
            await service.leave_room(session, join)


async def handle_join(connection: SocketConnection, frame: Frame) -> None:
    ice_provider = require_ice_provider(connection.resources.integrations.ice_provider)
    room_id = JoinFrame.model_validate(frame).room_id
    join = Join(id=uuid4(), room_id=room_id, user_id=connection.user_id)
    await connection.start_task("call", run_call(connection, join, ice_provider))


async def handle_signal(connection: SocketConnection, frame: Frame) -> None:
    signal = SignalFrame.model_validate(frame)
    async with connection.resources.session_factory.begin() as session:
        await service.queue_signal(session, connection.user_id, signal)


async def handle_leave(connection: SocketConnection, _: Frame) -> None:
    await connection.cancel_task("call")


EVENT_HANDLERS: dict[str, EventHandler] = {
    "call.join": handle_join,
    "call.signal": handle_signal,
    "call.leave": handle_leave,
}
