"""A transactional outbox: e-mail is stored with the write that causes it, and sent by a job."""

import asyncio
import logging
from collections.abc import Mapping
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_now
from rota.errors import InvalidInputError, UnavailableError
from rota.integrations.smtp import Mail, Mailer
from rota.mail.models import QueuedMail
from rota.mail.rendering import render_mail
from rota.resources import Resources
from rota.users.models import User

logger = logging.getLogger(__name__)

BATCH_SIZE = 10
RETRY_DELAY = timedelta(seconds=30)
MAX_AGE = timedelta(days=2)


def queue_mail(
    session: AsyncSession, user: User, template_name: str, context: Mapping[str, object]
) -> None:
    """Send a template to `user`, in their language, after `session` commits."""
    mail = render_mail(user.email, template_name, user.language, context)
    session.add(QueuedMail(user_id=user.id, **vars(mail)))


async def attempt_send(mailer: Mailer, mail: Mail) -> bool:
    """Return whether `mail` is finished: sent or permanently rejected."""
    try:
        await mailer.send_mail(mail)
    except UnavailableError:
        return False
    except InvalidInputError:
        logger.warning("A mail is dropped: its recipient was rejected.")
    return True


async def attempt_delivery(mailer: Mailer, queued: QueuedMail) -> bool:
    """Return whether `queued` is finished: sent, permanently rejected or older than MAX_AGE."""
    if get_now() - queued.created_at > MAX_AGE:
        logger.error("Mail %s is dropped: it could not be sent within %s.", queued.id, MAX_AGE)
        return True
    mail = Mail(queued.recipient, queued.subject, queued.text, queued.html)
    return await attempt_send(mailer, mail)


async def send_queued_mails(resources: Resources) -> None:
    """Send batches until none is due, or until a whole batch fails."""
    while True:
        async with resources.session_factory.begin() as session:
            due_mails = await session.scalars(
                select(QueuedMail)
                .where(QueuedMail.next_attempt_at <= get_now())
                .order_by(QueuedMail.next_attempt_at)
                .limit(BATCH_SIZE)
                .with_for_update(skip_locked=True)
            )
            batch = due_mails.all()
            outcomes = await asyncio.gather(
                *(attempt_delivery(resources.integrations.mailer, queued) for queued in batch)
            )
            for queued, is_finished in zip(batch, outcomes, strict=True):
                if is_finished:
                    await session.delete(queued)
                else:
                    queued.next_attempt_at = get_now() + RETRY_DELAY
        if not any(outcomes):
            return
