"""The reminders that appear in the app."""

from uuid import UUID

from sqlalchemy import any_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_now
from rota.deadlines.models import Deadline
from rota.reminders.conditions import IS_CURRENT_REMINDER
from rota.reminders.models import Reminder
from rota.reminders.schemas import ReminderItem
from rota.users.models import User

SELECT_CURRENT_REMINDERS = (
    select(
        Reminder.id,
        Reminder.deadline_id,
        Reminder.days_before,
        Reminder.created_at,
        Deadline.title,
        Deadline.title_en,
        Deadline.due_at,
    )
    .join_from(Reminder, Deadline)
    .join(User, User.id == Reminder.user_id)
    .where(IS_CURRENT_REMINDER)
)
SELECT_UNREAD_REMINDERS = SELECT_CURRENT_REMINDERS.where(
    Reminder.user_id == bindparam("user_id"), ~Reminder.is_read
).order_by(Deadline.due_at, Deadline.id)
MARK_REMINDERS_READ = (
    update(Reminder)
    .where(Reminder.user_id == bindparam("owner_id"), Reminder.id == any_(bindparam("ids")))
    .values(is_read=True)
    .execution_options(synchronize_session=False)
)


async def list_unread_reminders(session: AsyncSession, user_id: UUID) -> list[ReminderItem]:
    rows = await session.execute(SELECT_UNREAD_REMINDERS, {"user_id": user_id, "now": get_now()})
    return [ReminderItem.model_validate(row) for row in rows]


async def mark_reminders_read(session: AsyncSession, user_id: UUID, ids: list[UUID]) -> None:
    await session.execute(MARK_REMINDERS_READ, {"owner_id": user_id, "ids": ids})
