"""Sends queued reminders by push and by e-mail. Each is a job, so neither delays the other."""

import asyncio
import logging
from functools import partial
from uuid import UUID

from sqlalchemy import literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_now
from rota.database import SessionFactory
from rota.errors import UnavailableError
from rota.integrations.push_gateway import PushGateway, PushStatus
from rota.integrations.smtp import Mailer
from rota.mail.outbox import attempt_send
from rota.reminders.delivery_queue import send_due_deliveries
from rota.reminders.messages import OutgoingReminder, build_mail, build_push_message
from rota.reminders.models import Channel, Reminder, ReminderDelivery
from rota.resources import Resources
from rota.users.models import User

logger = logging.getLogger(__name__)

PUSH_BATCH_SIZE = 200
# Also the number of concurrent SMTP connections.
EMAIL_BATCH_SIZE = 10


async def queue_unsent_pushes_as_email(session: AsyncSession, user_id: UUID) -> None:
    delivery_rows = (
        select(Reminder.id, literal(Channel.EMAIL.value), literal(get_now()))
        .join(ReminderDelivery)
        .where(Reminder.user_id == user_id, ReminderDelivery.channel == Channel.PUSH)
    )
    await session.execute(
        insert(ReminderDelivery)
        .from_select(["reminder_id", "channel", "next_attempt_at"], delivery_rows)
        .on_conflict_do_nothing()
    )


async def remove_invalid_token(session: AsyncSession, reminder: OutgoingReminder) -> None:
    """Clear the token that `reminder` was sent to, unless the user has registered another."""
    user = await session.scalar(
        update(User)
        .where(User.id == reminder.user_id, User.push_token == reminder.push_token)
        .values(push_token=None)
        .returning(User)
    )
    # Without a token, e-mail becomes the default channel.
    if user is not None and user.email_reminders is None:
        await queue_unsent_pushes_as_email(session, user.id)


async def send_push_batch(
    gateway: PushGateway, session_factory: SessionFactory, reminders: list[OutgoingReminder]
) -> list[UUID]:
    try:
        statuses = await gateway.send_messages(
            [build_push_message(reminder) for reminder in reminders]
        )
    except UnavailableError as error:
        logger.error("%d reminders are postponed. %s", len(reminders), error.message)
        statuses = {}

    retry_ids = []
    for reminder in reminders:
        status = statuses.get(reminder.id, PushStatus.RETRY)
        if status == PushStatus.RETRY:
            retry_ids.append(reminder.id)
        elif status == PushStatus.INVALID_TOKEN:
            async with session_factory.begin() as session:
                await remove_invalid_token(session, reminder)
    return retry_ids


async def send_email_batch(mailer: Mailer, reminders: list[OutgoingReminder]) -> list[UUID]:
    outcomes = await asyncio.gather(
        *(attempt_send(mailer, build_mail(reminder)) for reminder in reminders)
    )
    return [
        reminder.id
        for reminder, is_finished in zip(reminders, outcomes, strict=True)
        if not is_finished
    ]


async def send_push_reminders(resources: Resources) -> None:
    gateway = resources.integrations.push_gateway
    if gateway is None:
        return
    send_batch = partial(send_push_batch, gateway, resources.session_factory)
    await send_due_deliveries(resources.session_factory, Channel.PUSH, PUSH_BATCH_SIZE, send_batch)


async def send_email_reminders(resources: Resources) -> None:
    send_batch = partial(send_email_batch, resources.integrations.mailer)
    await send_due_deliveries(
        resources.session_factory, Channel.EMAIL, EMAIL_BATCH_SIZE, send_batch
    )
