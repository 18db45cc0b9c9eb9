from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rota.schemas import ApiModel
from rota.study_fields.schemas import Dimension
from rota.users.models import Stage


class ReasonLevel(StrEnum):
    HIGH = "high"
    MEDIUM = "medium"
    LOW = "low"


class Reason(ApiModel):
    dimension: Dimension
    level: ReasonLevel = Field(description="How the student scored on the dimension.")


class Match(ApiModel):
    programme_id: UUID
    score: int
    reasons: list[Reason]
    is_in_exam_field: bool


class MatchExpiry(ApiModel):
    """The items after the first `free_count` lock at `at`, when the pass expires."""

    at: datetime
    free_count: int


class MatchSummary(ApiModel):
    stage: Stage
    locked_count: int
    dimension_scores: dict[Dimension, float]
    has_clear_preference: bool
    suggested_exam_field: int | None
    expiry: MatchExpiry | None


class MatchList(MatchSummary):
    items: list[Match]
