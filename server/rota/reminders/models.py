from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rota.database import Base
from rota.users.models import map_owner_column


class Channel(StrEnum):
    PUSH = "push"
    EMAIL = "email"


class Reminder(Base):
    """One reminder of one deadline to one user, as it appears in the app."""

    __tablename__ = "reminders"
    __table_args__ = (UniqueConstraint("deadline_id", "user_id", "due_date", "days_before"),)

    # Also the idempotency key of the push notification.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = map_owner_column(index=True)
    deadline_id: Mapped[UUID] = mapped_column(ForeignKey("deadlines.id", ondelete="CASCADE"))
    # The deadline's day in Athens when the reminder was created.
    due_date: Mapped[date]
    days_before: Mapped[int]
    created_at: Mapped[datetime]
    is_read: Mapped[bool] = mapped_column(default=False)


class ReminderDelivery(Base):
    """Exists until a reminder is sent through `channel`, or no longer needs to be."""

    __tablename__ = "reminder_deliveries"
    __table_args__ = (Index(None, "channel", "next_attempt_at"),)

    reminder_id: Mapped[UUID] = mapped_column(
        ForeignKey("reminders.id", ondelete="CASCADE"), primary_key=True
    )
    channel: Mapped[Channel] = mapped_column(primary_key=True)
    next_attempt_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(server_default="0")
