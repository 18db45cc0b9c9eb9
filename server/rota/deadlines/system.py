"""System deadlines: the dates that the import job and staff publish."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_now
from rota.deadlines.conditions import IS_APPLICABLE_SYSTEM_DEADLINE
from rota.deadlines.models import Deadline
from rota.errors import InvalidInputError
from rota.users.models import User


@dataclass(frozen=True)
class SystemDeadlineRow:
    external_id: str
    title: str
    title_en: str | None
    due_at: datetime
    exam_year: int | None
    is_exam_start: bool


def validate_exam_starts(rows: Sequence[SystemDeadlineRow]) -> None:
    for exam_year, row_count in Counter(row.exam_year for row in rows if row.is_exam_start).items():
        if exam_year is None:
            raise InvalidInputError("invalid_input", "A row with is_exam_start has no exam_year.")
        if row_count > 1:
            raise InvalidInputError(
                "invalid_input", f"{row_count} rows of exam_year {exam_year} have is_exam_start."
            )


async def upsert_system_deadlines(
    session: AsyncSession, rows: Sequence[SystemDeadlineRow]
) -> tuple[int, int]:
    """Add or update deadlines by `external_id`, and return (added_count, changed_count).

    A row with `is_exam_start` takes the flag from the previous exam start of its year.
    """
    validate_exam_starts(rows)
    stored = await session.scalars(
        select(Deadline).where(Deadline.user_id.is_(None)).with_for_update(key_share=True)
    )
    deadlines = stored.all()
    deadlines_by_external_id = {deadline.external_id: deadline for deadline in deadlines}
    exam_start_ids = {row.exam_year: row.external_id for row in rows if row.is_exam_start}
    added_count = 0
    changed_ids = set()

    # The unique index is checked per row, so previous exam starts are cleared and flushed first.
    for deadline in deadlines:
        exam_start_id = exam_start_ids.get(deadline.exam_year, deadline.external_id)
        if deadline.is_exam_start and exam_start_id != deadline.external_id:
            deadline.is_exam_start = False
            changed_ids.add(deadline.id)
    await session.flush()

    for row in rows:
        if row.external_id not in deadlines_by_external_id:
            session.add(Deadline(**vars(row)))
            added_count += 1
            continue
        deadline = deadlines_by_external_id[row.external_id]
        for name, value in vars(row).items():
            setattr(deadline, name, value)
        if session.is_modified(deadline):
            changed_ids.add(deadline.id)
    await session.flush()
    return added_count, len(changed_ids)


async def list_upcoming_system_deadlines(
    session: AsyncSession, user: User, limit: int = 10
) -> Sequence[Deadline]:
    """Return the system deadlines that apply to `user` and are not yet due, earliest first."""
    deadlines = await session.scalars(
        select(Deadline)
        .join(User, IS_APPLICABLE_SYSTEM_DEADLINE)
        .where(User.id == user.id, Deadline.due_at > get_now())
        .order_by(Deadline.due_at)
        .limit(limit)
    )
    return deadlines.all()
