import asyncio

import pytest
from sqlalchemy import select

from dev.factories.users import create_user
from rota.clock import get_now
from rota.errors import InvalidInputError, UnavailableError
from rota.mail.models import QueuedMail
from rota.mail.outbox import BATCH_SIZE, MAX_AGE, RETRY_DELAY, queue_mail, send_queued_mails
from rota.users.models import Language

CONTEXT = {"code": "123456", "lifetime_minutes": 10}


async def commit_mails(session, count=1, **user_columns):
    user = await create_user(session, **user_columns)
    for _ in range(count):
        queue_mail(session, user, "sign_in_code", CONTEXT)
    await session.commit()


async def test_a_mail_is_sent_in_the_language_of_its_user(session, resources, mailer):
    await commit_mails(session, email="pupil@example.com", language=Language.ENGLISH)

    await send_queued_mails(resources)

    [mail] = mailer.sent
    assert (mail.recipient, mail.subject) == ("pupil@example.com", "Your Rota sign-in code")


async def test_the_mail_of_a_rolled_back_write_is_not_sent(student, session, resources, mailer):
    queue_mail(session, student.user, "sign_in_code", CONTEXT)
    await session.flush()
    await session.rollback()

    await send_queued_mails(resources)

    assert mailer.sent == []


async def test_concurrent_jobs_send_each_mail_once(session, resources, mailer):
    await commit_mails(session, count=5 * BATCH_SIZE)

    await asyncio.gather(*(send_queued_mails(resources) for _ in range(3)))

    assert len(mailer.sent) == 5 * BATCH_SIZE


@pytest.mark.parametrize(("elapsed", "expected_count"), [(RETRY_DELAY / 2, 0), (RETRY_DELAY, 1)])
async def test_a_failed_mail_is_retried_after_the_delay(
    session, resources, mailer, time_machine, elapsed, expected_count
):
    await commit_mails(session)
    mailer.error = UnavailableError("mail_unavailable", "The SMTP server is unavailable.")
    await send_queued_mails(resources)
    mailer.error = None
    time_machine.move_to(get_now() + elapsed)

    await send_queued_mails(resources)

    assert len(mailer.sent) == expected_count


async def test_a_mail_to_a_rejected_recipient_is_dropped(session, resources, mailer):
    await commit_mails(session)
    mailer.error = InvalidInputError("email_rejected", "The SMTP server rejected the recipient.")

    await send_queued_mails(resources)

    assert await session.scalar(select(QueuedMail)) is None


async def test_a_mail_above_the_maximum_age_is_dropped(session, resources, mailer, time_machine):
    await commit_mails(session)
    time_machine.move_to(get_now() + MAX_AGE)

    await send_queued_mails(resources)

    assert mailer.sent == []
    assert await session.scalar(select(QueuedMail)) is None
