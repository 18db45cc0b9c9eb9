from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from rota.clock import get_now
from rota.database import Base
from rota.users.models import map_owner_column


class XpKind(StrEnum):
    QUESTIONNAIRE = "questionnaire"
    ADVISOR_QUESTION = "advisor_question"
    DEADLINE_DONE = "deadline_done"


class BadgeCode(StrEnum):
    FIRST_QUESTIONNAIRE = "first_questionnaire"
    STREAK_7 = "streak_7"
    STREAK_30 = "streak_30"
    COMPARER = "comparer"


class XpEvent(Base):
    __tablename__ = "xp_events"

    user_id: Mapped[UUID] = map_owner_column(primary_key=True)
    kind: Mapped[XpKind] = mapped_column(primary_key=True)
    action_id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class Badge(Base):
    __tablename__ = "badges"

    user_id: Mapped[UUID] = map_owner_column(primary_key=True)
    code: Mapped[BadgeCode] = mapped_column(primary_key=True)
    earned_at: Mapped[datetime] = mapped_column(default=get_now)


class Comparison(Base):
    """One opening of Compare. Rows are stored only until the `comparer` badge is earned."""

    __tablename__ = "comparisons"

    user_id: Mapped[UUID] = map_owner_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
