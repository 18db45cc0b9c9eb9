import pytest
from pydantic import AnyUrl

from dev.fakes.smtp_sink import run_smtp_sink
from rota.errors import InvalidInputError, UnavailableError
from rota.integrations.smtp import SmtpMailer


@pytest.mark.parametrize("push_token", [None, "device-token"])
@pytest.mark.parametrize("email_reminders", [None, True, False])
async def test_email_follows_receives_email_reminders(
    sign_in, system_deadline, run_jobs_at, mailer, push_token, email_reminders
):
    client = await sign_in(push_token=push_token, email_reminders=email_reminders)

    await run_jobs_at(day=13)

    assert bool(mailer.sent) == client.user.receives_email_reminders


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_time"),
    [
        ("el", "Σε 7 ημέρες: Δήλωση", "20/05/2027, 18:00 (ώρα Ελλάδας)"),
        ("en", "In 7 days: Form", "20/05/2027, 18:00 (Athens time)"),
    ],
)
async def test_email_is_in_the_users_language(
    sign_in, system_deadline, run_jobs_at, mailer, language, expected_subject, expected_time
):
    await sign_in(language=language)

    await run_jobs_at(day=13)

    [mail] = mailer.sent
    assert mail.subject == expected_subject
    assert expected_time in mail.text


async def test_email_escapes_html_in_the_title(session, deadline, run_jobs_at, mailer):
    deadline.title = "<b>Αίτηση</b>"
    await session.commit()

    await run_jobs_at(day=13)

    assert "&lt;b&gt;Αίτηση" in mailer.sent[0].html


@pytest.mark.parametrize("title", ["a\r\nX-Extra: 1", "=?utf-8?q?a=0AX-Extra:_1?="])
async def test_title_cannot_add_an_email_header(resources, session, deadline, run_jobs_at, title):
    deadline.title = title
    await session.commit()

    with run_smtp_sink() as sink:
        resources.integrations.mailer = SmtpMailer(AnyUrl(sink.url), resources.settings.mail_from)
        await run_jobs_at(day=13)

    assert "X-Extra" not in sink.messages[0]


@pytest.mark.parametrize(
    ("error", "expected_count"),
    [
        (UnavailableError("mail_unavailable", "Temporary failure."), 1),
        (InvalidInputError("email_rejected", "Permanent failure."), 0),
    ],
)
async def test_email_is_retried_only_after_a_temporary_failure(
    deadline, run_jobs_at, mailer, error, expected_count
):
    mailer.error = error
    await run_jobs_at(day=13)
    mailer.error = None

    await run_jobs_at(day=14)

    assert len(mailer.sent) == expected_count
