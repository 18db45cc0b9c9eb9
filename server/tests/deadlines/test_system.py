from dataclasses import replace

import pytest
from sqlalchemy import select

from dev.factories.deadlines import build_due_at, create_deadline, create_system_deadline
from rota.deadlines.models import Deadline
from rota.deadlines.system import (
    SystemDeadlineRow,
    list_upcoming_system_deadlines,
    upsert_system_deadlines,
)
from rota.errors import InvalidInputError

ROW = SystemDeadlineRow("exam-start", "Έναρξη", "Start", build_due_at(30), 2030, is_exam_start=True)


async def test_upsert_counts_a_new_row_as_added(session):
    assert await upsert_system_deadlines(session, [ROW]) == (1, 0)


async def test_repeated_upsert_changes_nothing(session):
    await upsert_system_deadlines(session, [ROW])

    assert await upsert_system_deadlines(session, [ROW]) == (0, 0)


async def test_upsert_counts_a_different_row_as_changed(session):
    await upsert_system_deadlines(session, [ROW])

    assert await upsert_system_deadlines(session, [replace(ROW, title_en="Exams")]) == (0, 1)


async def test_upsert_reschedules_a_moved_deadline(session):
    deadline = await create_system_deadline(session, **vars(ROW))

    await upsert_system_deadlines(session, [replace(ROW, due_at=build_due_at(10))])

    assert deadline.next_reminder_at == build_due_at(3).replace(hour=10)


async def test_new_exam_start_replaces_only_the_one_of_its_year(session):
    await create_system_deadline(session, external_id=None, exam_year=2030, is_exam_start=True)
    await create_system_deadline(session, external_id="next", exam_year=2031, is_exam_start=True)

    await upsert_system_deadlines(session, [ROW])

    external_ids = await session.scalars(select(Deadline.external_id).where(Deadline.is_exam_start))
    assert set(external_ids) == {"exam-start", "next"}


async def test_upsert_rejects_two_exam_starts_of_one_year(session):
    with pytest.raises(InvalidInputError, match="exam_year 2030"):
        await upsert_system_deadlines(session, [ROW, replace(ROW, external_id="other")])


async def test_upsert_rejects_an_exam_start_without_a_year(session):
    with pytest.raises(InvalidInputError, match="no exam_year"):
        await upsert_system_deadlines(session, [replace(ROW, exam_year=None)])


async def test_upcoming_system_deadlines_omit_past_own_and_inapplicable_ones(session, student):
    upcoming = await create_system_deadline(session, exam_year=student.user.exam_year)
    await create_system_deadline(session, due_at=build_due_at(-1))
    await create_system_deadline(session, exam_year=student.user.exam_year + 1)
    await create_deadline(session, student.user)

    assert await list_upcoming_system_deadlines(session, student.user) == [upcoming]
