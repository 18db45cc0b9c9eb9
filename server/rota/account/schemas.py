from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints, field_validator

from rota.gamification.models import BadgeCode
from rota.schemas import ApiModel, constrain_text
from rota.users.models import Language, Role, Stage


class EarnedBadge(ApiModel):
    code: BadgeCode
    earned_at: datetime


class UserFields(ApiModel):
    id: UUID
    email: str
    display_name: str | None
    role: Role
    stage: Stage | None
    school_year: int | None
    exam_field: int | None
    exam_year: int | None
    age_confirmed: bool
    is_onboarded: bool
    language: Language
    xp: int
    streak_days: int
    last_active_date: date | None
    push_token: str | None
    push_reminders: bool
    created_at: datetime


class Account(UserFields):
    email_reminders: bool
    has_results: bool
    level: int
    xp_per_level: int
    badges: list[EarnedBadge]


class AccountUpdate(ApiModel):
    """Omitted properties keep their value."""

    display_name: Annotated[str, constrain_text(1, 50)] | None = None
    stage: Stage | None = None
    school_year: int | None = Field(default=None, ge=1, le=6)
    exam_field: int | None = Field(default=None, ge=1, le=4)
    exam_year: int | None = Field(default=None, ge=2000, le=2099)
    age_confirmed: Literal[True] | None = None
    language: Language | None = None
    push_token: Annotated[str, StringConstraints(pattern=r"^[!-~]{1,1024}$")] | None = None
    push_reminders: bool | None = None
    email_reminders: bool | None = None

    @field_validator("display_name", "stage", "age_confirmed", "language", "push_reminders")
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise ValueError("the value must not be null")
        return value
