"""A user's calendar. Every write is idempotent, because the app replays it from a queue."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_now
from rota.deadlines.conditions import IS_APPLICABLE_DEADLINE, IS_DONE
from rota.deadlines.models import Deadline, DeadlineCompletion
from rota.deadlines.schedule import find_first_reminder_time
from rota.deadlines.schemas import DeadlineInput, DeadlineItem
from rota.errors import ConflictError, ForbiddenError, NotFoundError
from rota.gamification.models import XpKind
from rota.gamification.service import award_xp
from rota.rate_limits.service import RateLimit, enforce_rate_limit
from rota.users.models import User
from rota.users.service import lock_user

MAX_OWN_DEADLINES = 500
# Bounds the e-mail that a user can cause by adding or moving deadlines.
IMMEDIATE_REMINDER_LIMIT = RateLimit("immediate_reminders_per_user", 100, timedelta(days=1))

SELECT_DEADLINES = (
    select(Deadline, IS_DONE)
    .join(User, IS_APPLICABLE_DEADLINE)
    .where(User.id == bindparam("user_id"))
    .order_by(Deadline.due_at, Deadline.id)
)
# FOR KEY SHARE prevents the deletion of a system deadline until the user's write commits.
SELECT_DEADLINE = SELECT_DEADLINES.where(Deadline.id == bindparam("deadline_id")).with_for_update(
    read=True, key_share=True, of=Deadline
)
COUNT_OWN_DEADLINES = select(func.count()).where(Deadline.user_id == bindparam("user_id"))
DELETE_COMPLETION = delete(DeadlineCompletion).where(
    DeadlineCompletion.user_id == bindparam("user_id"),
    DeadlineCompletion.deadline_id == bindparam("deadline_id"),
)


def build_item(deadline: Deadline, is_done: bool) -> DeadlineItem:
    return DeadlineItem(
        id=deadline.id,
        title=deadline.title,
        title_en=deadline.title_en,
        due_at=deadline.due_at,
        system=deadline.user_id is None,
        is_exam_start=deadline.is_exam_start,
        done=is_done,
        next_reminder_at=None if is_done else deadline.next_reminder_at,
    )


def build_not_found_error(deadline_id: UUID) -> NotFoundError:
    return NotFoundError("deadline_not_found", f"The user has no deadline {deadline_id}.")


def reject_system_deadline(deadline: Deadline) -> None:
    if deadline.user_id is None:
        raise ForbiddenError("deadline_read_only", f"Deadline {deadline.id} is a system deadline.")


async def list_deadlines(session: AsyncSession, user_id: UUID) -> list[DeadlineItem]:
    rows = await session.execute(SELECT_DEADLINES, {"user_id": user_id})
    return [build_item(deadline, is_done) for deadline, is_done in rows]


async def lock_deadline(
    session: AsyncSession, user_id: UUID, deadline_id: UUID
) -> tuple[Deadline | None, bool]:
    """Lock the user, and return (deadline, is_done). A deadline they cannot see is None."""
    await lock_user(session, user_id)
    rows = await session.execute(SELECT_DEADLINE, {"user_id": user_id, "deadline_id": deadline_id})
    deadline, is_done = rows.first() or (None, False)
    return deadline, is_done


async def add_deadline(
    session: AsyncSession, user_id: UUID, deadline_id: UUID, values: DeadlineInput
) -> Deadline:
    result = await session.execute(COUNT_OWN_DEADLINES, {"user_id": user_id})
    if result.scalar_one() >= MAX_OWN_DEADLINES:
        raise ConflictError(
            "deadline_limit", f"A user can have at most {MAX_OWN_DEADLINES} deadlines."
        )
    deadline = Deadline(id=deadline_id, user_id=user_id, title=values.title, due_at=values.due_at)
    session.add(deadline)
    try:
        await session.flush()
    except IntegrityError as error:
        # `deadline_id` is the primary key of a deadline that the user cannot see.
        raise build_not_found_error(deadline_id) from error
    return deadline


async def save_deadline(
    session: AsyncSession, user_id: UUID, deadline_id: UUID, values: DeadlineInput
) -> DeadlineItem:
    deadline, is_done = await lock_deadline(session, user_id, deadline_id)
    if deadline is None:
        deadline = await add_deadline(session, user_id, deadline_id, values)
    else:
        reject_system_deadline(deadline)
        deadline.title = values.title
        deadline.due_at = values.due_at
    if deadline.next_reminder_at is not None and deadline.next_reminder_at <= get_now():
        await enforce_rate_limit(session, IMMEDIATE_REMINDER_LIMIT, user_id)
    return build_item(deadline, is_done)


async def delete_deadline(session: AsyncSession, user_id: UUID, deadline_id: UUID) -> None:
    deadline, _ = await lock_deadline(session, user_id, deadline_id)
    if deadline is not None:
        reject_system_deadline(deadline)
        await session.delete(deadline)


async def set_done(
    session: AsyncSession, user_id: UUID, deadline_id: UUID, is_done: bool
) -> DeadlineItem:
    deadline, was_done = await lock_deadline(session, user_id, deadline_id)
    if deadline is None:
        raise build_not_found_error(deadline_id)
    if is_done and not was_done:
        session.add(DeadlineCompletion(user_id=user_id, deadline_id=deadline_id))
        await award_xp(session, user_id, XpKind.DEADLINE_DONE, deadline_id)
    elif was_done and not is_done:
        await session.execute(DELETE_COMPLETION, {"user_id": user_id, "deadline_id": deadline_id})
        if deadline.user_id is not None:
            # Today's reminder may have been skipped while the deadline was done.
            deadline.next_reminder_at = find_first_reminder_time(deadline.due_date, get_now())
    return build_item(deadline, is_done)
