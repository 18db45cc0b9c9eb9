import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete, text

from dev.factories.deadlines import build_due_at, create_deadline
from dev.factories.users import create_user
from rota.reminders import creation
from rota.users.models import User
from rota.users.service import lock_user


async def save_deadline(client, deadline_id, due_at):
    body = {"title": "Αίτηση", "dueAt": due_at.isoformat()}
    return (await client.put(f"/deadlines/{deadline_id}", json=body)).json()


async def get_next_reminder_at(client):
    return (await client.get("/deadlines")).json()["items"][0]["nextReminderAt"]


async def wait_until_blocking(session):
    """Return once another connection waits for a lock that `session` holds."""
    statement = text(
        "SELECT count(*) FROM pg_locks "
        "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    async with asyncio.timeout(10):
        while not await session.scalar(statement):
            pass


@pytest.mark.parametrize(("hour", "minute"), [(0, 0), (9, 59), (10, 0), (10, 1), (23, 59)])
async def test_deadline_added_for_tomorrow_has_a_next_reminder(student, set_clock, hour, minute):
    set_clock(day=1, hour=hour, minute=minute)

    await save_deadline(student, uuid4(), build_due_at(1))

    assert await get_next_reminder_at(student) is not None


async def test_deadline_added_for_tomorrow_after_10_is_reminded_at_once(student, run_jobs, mailer):
    await save_deadline(student, uuid4(), build_due_at(1))

    await run_jobs()

    assert [mail.subject for mail in mailer.sent] == ["Αύριο: Αίτηση"]


async def test_no_reminder_is_sent_before_10(deadline, run_jobs_at, mailer):
    await run_jobs_at(day=13, hour=9, minute=59, second=59)

    assert mailer.sent == []


async def test_reminders_are_sent_7_days_and_1_day_before(deadline, run_jobs_at, mailer):
    for day in range(12, 22):
        await run_jobs_at(day=day)

    assert [mail.subject for mail in mailer.sent] == ["Σε 7 ημέρες: Αίτηση", "Αύριο: Αίτηση"]


@pytest.mark.parametrize(("day", "expected_time"), [(13, "2027-05-19T07:00:00Z"), (19, None)])
async def test_next_reminder_advances_after_a_reminder(
    student, deadline, run_jobs_at, day, expected_time
):
    await run_jobs_at(day=day)

    assert await get_next_reminder_at(student) == expected_time


@pytest.mark.parametrize(
    ("restart_day", "expected_subjects"),
    [(16, ["Σε 4 ημέρες: Αίτηση"]), (19, ["Αύριο: Αίτηση"]), (20, ["Σήμερα: Αίτηση"]), (21, [])],
)
async def test_downtime_is_caught_up_with_one_reminder_until_the_deadline_passes(
    deadline, run_jobs_at, mailer, restart_day, expected_subjects
):
    await run_jobs_at(day=restart_day, hour=15)

    assert [mail.subject for mail in mailer.sent] == expected_subjects


async def test_moved_deadline_is_not_reminded_at_its_old_time(
    student, deadline, run_jobs_at, mailer
):
    await save_deadline(student, deadline.id, deadline.due_at + timedelta(days=2))

    await run_jobs_at(day=13)

    assert mailer.sent == []


async def test_deadline_moved_after_its_reminder_is_reminded_again(
    student, deadline, run_jobs_at, mailer
):
    await run_jobs_at(day=13)
    await save_deadline(student, deadline.id, deadline.due_at + timedelta(days=2))

    await run_jobs_at(day=15)

    assert len(mailer.sent) == 2


async def test_edit_within_the_same_day_schedules_no_reminder(student, deadline, run_jobs_at):
    await run_jobs_at(day=19)

    item = await save_deadline(student, deadline.id, deadline.due_at + timedelta(hours=1))

    assert item["nextReminderAt"] is None


async def test_deadline_moved_and_restored_is_not_reminded_twice(
    student, deadline, run_jobs_at, mailer
):
    await run_jobs_at(day=19)
    await save_deadline(student, deadline.id, deadline.due_at + timedelta(days=2))
    await save_deadline(student, deadline.id, deadline.due_at)

    await run_jobs_at(day=19, hour=11)

    assert len(mailer.sent) == 1


async def test_deleted_deadline_is_not_reminded(student, deadline, run_jobs_at, mailer):
    await student.delete(f"/deadlines/{deadline.id}")

    await run_jobs_at(day=13)

    assert mailer.sent == []


async def test_clearing_done_sends_the_reminder_skipped_today(
    student, deadline, run_jobs_at, mailer
):
    await student.put(f"/deadlines/{deadline.id}/done", json={"done": True})
    await run_jobs_at(day=19)
    await student.put(f"/deadlines/{deadline.id}/done", json={"done": False})

    await run_jobs_at(day=19, hour=11)

    assert len(mailer.sent) == 1


async def test_system_deadline_is_not_reminded_to_a_user_who_marked_it_done(
    student, sign_in, system_deadline, run_jobs_at, mailer
):
    await (await sign_in()).put(f"/deadlines/{system_deadline.id}/done", json={"done": True})

    await run_jobs_at(day=13)

    assert [mail.recipient for mail in mailer.sent] == [student.user.email]


async def test_system_deadline_is_reminded_only_to_pupils_of_its_year(
    session, student, system_deadline, run_jobs_at, mailer
):
    system_deadline.exam_year = student.user.exam_year
    await create_user(session, exam_year=student.user.exam_year + 1)
    await session.commit()

    await run_jobs_at(day=13)

    assert [mail.recipient for mail in mailer.sent] == [student.user.email]


async def test_system_deadline_edited_as_a_plain_row_is_rescheduled(
    session, student, system_deadline, run_jobs_at, mailer
):
    system_deadline.due_at -= timedelta(days=5)
    await session.commit()

    await run_jobs_at(day=8)

    assert [mail.subject for mail in mailer.sent] == ["Σε 7 ημέρες: Δήλωση"]


async def test_concurrent_jobs_send_each_reminder_once(
    session, system_deadline, run_jobs_at, mailer, gateway, monkeypatch
):
    monkeypatch.setattr(creation, "OWN_DEADLINE_BATCH_SIZE", 2)
    for index in range(15):
        user = await create_user(session, push_token=f"token-{index}", email_reminders=True)
        await create_deadline(session, user, due_at=system_deadline.due_at)
    await session.commit()

    await asyncio.gather(*(run_jobs_at(day=13) for _ in range(4)))

    pushes = [(message.token, message.title) for message in gateway.received]
    assert len(pushes) == len(set(pushes)) == 30
    assert len(mailer.sent) == len(set(mailer.sent)) == 30


async def test_job_does_not_wait_for_a_request_of_the_owner(session, deadline, run_jobs_at, mailer):
    await lock_user(session, deadline.user_id)

    await run_jobs_at(day=13)

    assert mailer.sent == []


async def test_concurrent_account_deletion_does_not_fail_the_other_reminders(
    session, student, sign_in, system_deadline, run_jobs_at, mailer
):
    deleted_user = (await sign_in()).user
    await session.execute(delete(User).where(User.id == deleted_user.id))

    jobs = asyncio.create_task(run_jobs_at(day=13))
    await wait_until_blocking(session)
    await session.commit()
    await jobs

    assert [mail.recipient for mail in mailer.sent] == [student.user.email]
