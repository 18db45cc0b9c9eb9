"""A user with a row in every column that refers to users. A new table needs a row here."""

from uuid import uuid4

import pytest

from dev.factories.catalogue import create_programme
from dev.factories.deadlines import create_deadline
from dev.factories.entitlements import grant_entitlement, use_messages
from dev.factories.mentors import (
    create_booking,
    create_mentor,
    create_review,
    create_review_report,
    create_slot,
)
from dev.factories.questionnaire import complete_questionnaire
from rota.advisor.models import Exchange, Reservation
from rota.auth.models import CodePurpose, SignInCode
from rota.clock import get_now
from rota.deadlines.models import DeadlineCompletion
from rota.gamification.models import Comparison
from rota.mail.outbox import queue_mail
from rota.mentors.models import Block
from rota.reminders.models import Reminder
from rota.shortlist.models import GradeSheet, ShortlistEntry
from rota.staff.models import AuditEntry, StaffAction


async def add_own_rows(session, user, programme):
    now = get_now()
    await complete_questionnaire(session, user, {})
    await use_messages(session, user, 1)
    await grant_entitlement(session, user, "pass")
    queue_mail(session, user, "application_approved", {})
    deadline = await create_deadline(session, user)
    rows = [
        Comparison(id=uuid4()),
        Exchange(question_id=uuid4(), question="Τι να σπουδάσω;", reply="Ό,τι σου ταιριάζει."),
        Reservation(id=uuid4(), expires_at=now),
        DeadlineCompletion(deadline_id=deadline.id),
        Reminder(
            id=uuid4(), deadline_id=deadline.id, due_date=now.date(), days_before=1, created_at=now
        ),
        GradeSheet(grades={"mathematics": 17.5}),
        ShortlistEntry(programme_id=programme.id, position=0),
        AuditEntry(staff_email="staff@example.com", action=StaffAction.REMOVED_REVIEW, details=""),
    ]
    for row in rows:
        row.user_id = user.id
    session.add_all(rows)
    session.add(
        SignInCode(
            email=user.email, purpose=CodePurpose.APP, code_hash="", attempt_count=0, expires_at=now
        )
    )


async def add_mentoring_rows(session, mentor_user, student_user, programme):
    mentor = await create_mentor(session, mentor_user, programme.id)
    await create_booking(session, student_user, await create_slot(session, mentor))
    await create_review_report(session, student_user, await create_review(session, mentor))
    session.add(Block(student_id=student_user.id, mentor_id=mentor_user.id))


@pytest.fixture
async def peer(sign_in):
    """The mentor and the student of `active_user`, with the same kinds of rows."""
    return await sign_in()


@pytest.fixture
async def active_user(sign_in, session, peer):
    client = await sign_in(
        display_name="unique-name", push_token="unique-device", google_subject="unique-subject"
    )
    programme = await create_programme(session)
    await add_own_rows(session, client.user, programme)
    await add_own_rows(session, peer.user, programme)
    await add_mentoring_rows(session, client.user, peer.user, programme)
    await add_mentoring_rows(session, peer.user, client.user, programme)
    await session.commit()
    return client
