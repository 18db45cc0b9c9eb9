import pytest

from rota.integrations.push_gateway import PushStatus
from rota.reminders.creation import create_due_reminders
from rota.reminders.delivery_queue import lease_deliveries
from rota.reminders.models import Channel

TOKEN = "device-token"


@pytest.fixture
async def student(sign_in):
    return await sign_in(push_token=TOKEN)


@pytest.fixture
async def failed_push(deadline, gateway, run_jobs_at):
    """The message of a first attempt that failed on 13 May at 10:00."""
    gateway.failure_count = 1
    await run_jobs_at(day=13)
    return gateway.received.pop()


@pytest.mark.parametrize(
    ("language", "expected_title", "expected_body"),
    [
        ("el", "Δήλωση", "Αύριο, 20/05 στις 18:00 (ώρα Ελλάδας)"),
        ("en", "Form", "Tomorrow, 20/05 at 18:00 (Athens time)"),
    ],
)
async def test_push_is_in_the_users_language(
    student, system_deadline, gateway, run_jobs_at, language, expected_title, expected_body
):
    await student.patch("/me", json={"language": language})

    await run_jobs_at(day=19)

    [message] = gateway.received
    assert (message.title, message.body) == (expected_title, expected_body)


async def test_push_is_not_sent_when_disabled(student, deadline, gateway, run_jobs_at):
    await student.patch("/me", json={"pushReminders": False})

    await run_jobs_at(day=13)

    assert gateway.received == []


async def test_failed_push_is_retried_under_the_same_key(failed_push, gateway, run_jobs_at):
    await run_jobs_at(day=13, minute=1)

    assert gateway.received == [failed_push]


async def test_accepted_push_is_not_sent_again(deadline, gateway, run_jobs_at):
    await run_jobs_at(day=13)

    await run_jobs_at(day=14)

    assert len(gateway.received) == 1


async def test_retry_delay_doubles(deadline, gateway, run_jobs_at):
    gateway.status_by_token[TOKEN] = PushStatus.RETRY
    attempt_counts = []

    for second in (0, 14, 15, 44, 45):
        await run_jobs_at(day=13, second=second)
        attempt_counts.append(len(gateway.received))

    assert attempt_counts == [1, 1, 2, 2, 3]


async def test_only_the_failed_message_of_a_batch_is_retried(
    student, sign_in, system_deadline, gateway, run_jobs_at
):
    await sign_in(push_token="other-token")
    gateway.status_by_token[TOKEN] = PushStatus.RETRY
    await run_jobs_at(day=13)
    gateway.received.clear()

    await run_jobs_at(day=14)

    assert [message.token for message in gateway.received] == [TOKEN]


async def test_batch_of_a_dead_process_is_sent_when_its_lease_expires(
    resources, session, deadline, gateway, set_clock, run_jobs_at
):
    set_clock(day=13)
    await create_due_reminders(resources)
    await lease_deliveries(session, Channel.PUSH, batch_size=1)
    await session.commit()
    attempt_counts = []

    for minute in (1, 2):
        await run_jobs_at(day=13, minute=minute)
        attempt_counts.append(len(gateway.received))

    assert attempt_counts == [0, 1]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("DELETE", "/deadlines/{id}", None),
        ("PUT", "/deadlines/{id}/done", {"done": True}),
        ("PUT", "/deadlines/{id}", {"title": "Moved", "dueAt": "2027-06-20T15:00Z"}),
        ("PATCH", "/me", {"pushReminders": False}),
        ("POST", "/auth/sign-out", None),
        ("DELETE", "/me", None),
    ],
)
async def test_obsolete_push_is_not_retried(
    student, deadline, failed_push, gateway, run_jobs_at, method, path, body
):
    await student.request(method, path.format(id=deadline.id), json=body)

    await run_jobs_at(day=14)

    assert gateway.received == []


async def test_push_is_not_retried_after_the_deadline(failed_push, gateway, run_jobs_at):
    await run_jobs_at(day=21)

    assert gateway.received == []


async def test_invalid_token_is_removed(student, deadline, gateway, run_jobs_at):
    gateway.status_by_token[TOKEN] = PushStatus.INVALID_TOKEN

    await run_jobs_at(day=13)

    assert (await student.get("/me")).json()["pushToken"] is None


async def test_token_registered_during_a_rejected_push_is_kept(
    student, deadline, gateway, run_jobs_at
):
    async def register_token_and_reject(messages):
        await student.patch("/me", json={"pushToken": "new-token"})
        return {messages[0].idempotency_key: PushStatus.INVALID_TOKEN}

    gateway.send_messages = register_token_and_reject

    await run_jobs_at(day=13)

    assert (await student.get("/me")).json()["pushToken"] == "new-token"


@pytest.mark.parametrize(("email_reminders", "expected_count"), [(None, 2), (True, 2), (False, 0)])
async def test_reminders_to_an_invalid_token_are_emailed_once_unless_disabled(
    student,
    deadline,
    system_deadline,
    gateway,
    mailer,
    run_jobs_at,
    email_reminders,
    expected_count,
):
    await student.patch("/me", json={"emailReminders": email_reminders})
    gateway.status_by_token[TOKEN] = PushStatus.INVALID_TOKEN

    await run_jobs_at(day=13)

    assert len(mailer.sent) == expected_count
