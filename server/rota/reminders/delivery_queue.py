"""The queue of reminders to send, shared by all server processes.

A process leases a batch instead of locking it, so no request waits for a slow gateway or SMTP
server. If the process dies, another one claims the batch when the lease expires.
"""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, bindparam, case, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_now
from rota.database import SessionFactory
from rota.reminders.conditions import IS_ENABLED_BY_CHANNEL
from rota.reminders.messages import OutgoingReminder
from rota.reminders.models import Channel, Reminder, ReminderDelivery
from rota.reminders.service import SELECT_CURRENT_REMINDERS
from rota.users.models import User

# Longer than the timeouts of one send, or a batch could be sent twice.
LEASE_DURATION = timedelta(minutes=2)
# Indexed by the number of previous failures; the last one serves every greater number.
RETRY_DELAYS_SECONDS = (15, 30, 60, 120, 240, 480, 960)

# Sends a batch, and returns the ids of the reminders to retry.
BatchSender = Callable[[list[OutgoingReminder]], Awaitable[list[UUID]]]

SELECT_DUE_DELIVERIES = (
    select(ReminderDelivery.reminder_id)
    .where(
        ReminderDelivery.channel == bindparam("channel"),
        ReminderDelivery.next_attempt_at <= bindparam("now"),
    )
    .order_by(ReminderDelivery.next_attempt_at)
    .limit(bindparam("batch_size"))
    .with_for_update(skip_locked=True)
)
SELECT_OUTGOING_REMINDERS = SELECT_CURRENT_REMINDERS.add_columns(
    Reminder.user_id, User.email, User.language, User.push_token
).where(Reminder.id == any_(bindparam("ids")))


def match_deliveries(channel: Channel, reminder_ids: list[UUID]) -> ColumnElement[bool]:
    return and_(ReminderDelivery.channel == channel, ReminderDelivery.reminder_id.in_(reminder_ids))


async def lease_deliveries(session: AsyncSession, channel: Channel, batch_size: int) -> list[UUID]:
    now = get_now()
    parameters = {"channel": channel, "now": now, "batch_size": batch_size}
    reminder_ids = list(await session.scalars(SELECT_DUE_DELIVERIES, parameters))
    await session.execute(
        update(ReminderDelivery)
        .where(match_deliveries(channel, reminder_ids))
        .values(next_attempt_at=now + LEASE_DURATION)
    )
    return reminder_ids


async def list_outgoing_reminders(
    session: AsyncSession, channel: Channel, reminder_ids: list[UUID]
) -> list[OutgoingReminder]:
    """Return those of `reminder_ids` that are current, and whose user has `channel` enabled."""
    rows = await session.execute(
        SELECT_OUTGOING_REMINDERS.where(IS_ENABLED_BY_CHANNEL[channel]),
        {"ids": reminder_ids, "now": get_now()},
    )
    return [OutgoingReminder.model_validate(row) for row in rows.mappings()]


async def postpone_deliveries(
    session: AsyncSession, channel: Channel, reminder_ids: list[UUID]
) -> None:
    retry_times = [get_now() + timedelta(seconds=seconds) for seconds in RETRY_DELAYS_SECONDS]
    retry_time = case(
        dict(enumerate(retry_times)), value=ReminderDelivery.failure_count, else_=retry_times[-1]
    )
    await session.execute(
        update(ReminderDelivery)
        .where(match_deliveries(channel, reminder_ids))
        .values(next_attempt_at=retry_time, failure_count=ReminderDelivery.failure_count + 1)
    )


async def send_due_deliveries(
    session_factory: SessionFactory, channel: Channel, batch_size: int, send_batch: BatchSender
) -> None:
    """Send batches until none is due, or until a whole batch fails."""
    while True:
        async with session_factory.begin() as session:
            leased_ids = await lease_deliveries(session, channel, batch_size)
            if not leased_ids:
                return
            reminders = await list_outgoing_reminders(session, channel, leased_ids)

        retry_ids = await send_batch(reminders) if reminders else []

        finished_ids = list(set(leased_ids) - set(retry_ids))
        async with session_factory.begin() as session:
            await session.execute(
                delete(ReminderDelivery).where(match_deliveries(channel, finished_ids))
            )
            if retry_ids:
                await postpone_deliveries(session, channel, retry_ids)
        if not finished_ids:
            return
