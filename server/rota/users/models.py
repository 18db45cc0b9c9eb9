from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column

from rota.clock import get_now
from rota.database import Base


class Role(StrEnum):
    STUDENT = "student"
    MENTOR = "mentor"


class Stage(StrEnum):
    LYCEUM = "lyceum"
    UNIVERSITY = "university"
    GRADUATE = "graduate"


class Language(StrEnum):
    GREEK = "el"
    ENGLISH = "en"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    google_subject: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.STUDENT)
    stage: Mapped[Stage | None]
    school_year: Mapped[int | None]
    exam_field: Mapped[int | None]
    exam_year: Mapped[int | None]
    age_confirmed: Mapped[bool] = mapped_column(default=False)
    language: Mapped[Language] = mapped_column(default=Language.GREEK)
    # Dimension code to score (0 to 1), as of the last submitted questionnaire.
    dimension_scores: Mapped[dict[str, float] | None] = mapped_column(JSONB(none_as_null=True))
    xp: Mapped[int] = mapped_column(default=0)
    streak_days: Mapped[int] = mapped_column(default=0)
    last_active_date: Mapped[date | None]
    push_token: Mapped[str | None] = mapped_column(index=True)
    push_reminders: Mapped[bool] = mapped_column(default=True)
    # NULL until the user chooses; see `receives_email_reminders`.
    email_reminders: Mapped[bool | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def receives_email_reminders(self) -> bool:
        return self.push_token is None if self.email_reminders is None else self.email_reminders

    @property
    def is_onboarded(self) -> bool:
        return self.age_confirmed and self.display_name is not None and self.stage is not None


def map_owner_column(ondelete: str = "CASCADE", **options: Any) -> MappedColumn[Any]:
    """Map the foreign key to the user whose data a row is. The data export follows it."""
    return mapped_column(
        ForeignKey("users.id", ondelete=ondelete), info={"is_owner": True}, **options
    )
