"""Creates the reminders of every deadline whose `next_reminder_at` has come.

One transaction locks a deadline, inserts its reminders and advances `next_reminder_at`, so each
reminder is created once by any number of processes. The rows never leave PostgreSQL.
"""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, func, literal, or_, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_now
from rota.deadlines.conditions import IS_APPLICABLE_SYSTEM_DEADLINE, IS_DONE, IS_OWN_DEADLINE
from rota.deadlines.models import Deadline
from rota.deadlines.schedule import find_latest_days_before, find_next_reminder_time
from rota.reminders.conditions import IS_ENABLED_BY_CHANNEL
from rota.reminders.models import Reminder, ReminderDelivery
from rota.resources import Resources
from rota.users.models import User

OWN_DEADLINE_BATCH_SIZE = 200

SELECT_DEADLINES_TO_REMIND = (
    select(Deadline)
    .where(Deadline.next_reminder_at <= bindparam("now"))
    .order_by(Deadline.next_reminder_at)
    .with_for_update(key_share=True, skip_locked=True)
)
# The join locks the owner too, so this job cannot deadlock with the owner's requests.
CLAIM_OWN_DEADLINES = SELECT_DEADLINES_TO_REMIND.join(User).limit(OWN_DEADLINE_BATCH_SIZE)
CLAIM_SYSTEM_DEADLINE = SELECT_DEADLINES_TO_REMIND.where(Deadline.user_id.is_(None)).limit(1)


async def replace_reminders(
    session: AsyncSession,
    deadline_ids: list[UUID],
    is_recipient: ColumnElement[bool],
    due_date: date,
    days_before: int,
) -> None:
    """Insert each recipient's reminder and its deliveries, and delete the previous reminders."""
    now = get_now()
    reminder_columns = {
        "id": func.gen_random_uuid(),
        "user_id": User.id.expression,
        "deadline_id": Deadline.id.expression,
        "due_date": literal(due_date),
        "days_before": literal(days_before),
        "created_at": literal(now),
    }
    reminder_rows = (
        select(*reminder_columns.values())
        .join_from(Deadline, User, is_recipient)
        .where(Deadline.id.in_(deadline_ids), ~IS_DONE)
        # FOR KEY SHARE omits a concurrently deleted user, who would violate the foreign key.
        .with_for_update(read=True, key_share=True, of=User)
    )
    inserted = (
        insert(Reminder)
        .from_select(list(reminder_columns), reminder_rows)
        .on_conflict_do_nothing()
        .returning(Reminder.id, Reminder.user_id)
        .cte()
    )
    delivery_rows = [
        select(inserted.c.id, literal(channel.value), literal(now))
        .join_from(inserted, User, User.id == inserted.c.user_id)
        .where(is_enabled)
        for channel, is_enabled in IS_ENABLED_BY_CHANNEL.items()
    ]
    await session.execute(
        insert(ReminderDelivery).from_select(
            ["reminder_id", "channel", "next_attempt_at"], union_all(*delivery_rows)
        )
    )
    await session.execute(
        delete(Reminder)
        .where(
            Reminder.deadline_id.in_(deadline_ids),
            or_(Reminder.due_date != due_date, Reminder.days_before != days_before),
        )
        .execution_options(synchronize_session=False)
    )


async def create_reminders(
    session: AsyncSession, deadlines: Sequence[Deadline], is_recipient: ColumnElement[bool]
) -> None:
    """Create each deadline's latest due reminder; after downtime, an earlier one is skipped."""
    now = get_now()
    deadline_ids_by_date = defaultdict(list)
    for deadline in deadlines:
        deadline.next_reminder_at = find_next_reminder_time(deadline.due_date, now)
        if deadline.due_at > now:
            deadline_ids_by_date[deadline.due_date].append(deadline.id)
    for due_date, deadline_ids in deadline_ids_by_date.items():
        days_before = find_latest_days_before(due_date, now)
        if days_before is not None:
            await replace_reminders(session, deadline_ids, is_recipient, due_date, days_before)


async def create_due_reminders(resources: Resources) -> None:
    for claim_statement, is_recipient in (
        (CLAIM_OWN_DEADLINES, IS_OWN_DEADLINE),
        (CLAIM_SYSTEM_DEADLINE, IS_APPLICABLE_SYSTEM_DEADLINE),
    ):
        while True:
            async with resources.session_factory.begin() as session:
                deadlines = (await session.scalars(claim_statement, {"now": get_now()})).all()
                if not deadlines:
                    break
                await create_reminders(session, deadlines, is_recipient)
