from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from rota.clock import get_now
from rota.database import Base
from rota.deadlines.schedule import convert_to_athens_date, find_first_reminder_time
from rota.users.models import map_owner_column


class Deadline(Base):
    """A user's own deadline, or a system deadline if `user_id` is NULL."""

    __tablename__ = "deadlines"
    __table_args__ = (
        CheckConstraint("exam_year IS NOT NULL OR NOT is_exam_start", name="exam_start_has_year"),
        CheckConstraint("user_id IS NULL OR exam_year IS NULL", name="only_system_has_year"),
        Index(
            "uq_deadlines_exam_start_per_year",
            "exam_year",
            unique=True,
            postgresql_where=text("is_exam_start"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = map_owner_column(index=True)
    # Identifies an imported system deadline across imports.
    external_id: Mapped[str | None] = mapped_column(unique=True)
    title: Mapped[str]
    title_en: Mapped[str | None]
    due_at: Mapped[datetime]
    exam_year: Mapped[int | None]
    is_exam_start: Mapped[bool] = mapped_column(default=False)
    # Set by `reschedule_reminders`, and advanced by the job that creates the reminders.
    next_reminder_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def due_date(self) -> date:
        return convert_to_athens_date(self.due_at)

    @validates("due_at")
    def reschedule_reminders(self, _: str, due_at: datetime) -> datetime:
        """Restart the reminders when the day changes, whether by the API, an import or staff."""
        due_date = convert_to_athens_date(due_at)
        if self.due_at is None or due_date != self.due_date:
            self.next_reminder_at = find_first_reminder_time(due_date, get_now())
        return due_at


class DeadlineCompletion(Base):
    """Exists while a user has a deadline marked as done."""

    __tablename__ = "deadline_completions"

    user_id: Mapped[UUID] = map_owner_column(primary_key=True)
    deadline_id: Mapped[UUID] = mapped_column(
        ForeignKey("deadlines.id", ondelete="CASCADE"), primary_key=True, index=True
    )
