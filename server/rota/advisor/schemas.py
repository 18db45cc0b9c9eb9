from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from rota.schemas import ApiModel, constrain_text

MAX_QUESTION_LENGTH = 1000


class Question(ApiModel):
    """The `advisor.send` frame."""

    text: Annotated[str, constrain_text(1, MAX_QUESTION_LENGTH)]
    message_id: UUID = Field(default_factory=uuid4)
    # The programme whose screen the question came from, since names are not unique.
    programme_id: UUID | None = None


class AdvisorMessage(ApiModel):
    id: UUID
    role: Literal["user", "assistant"]
    content: str
    programme_ids: list[UUID]
    is_safety_reply: bool
    created_at: datetime


class Answer(ApiModel):
    """The `advisor.done` frame."""

    quota_left: int
    messages: list[AdvisorMessage]


class AdvisorHistory(ApiModel):
    items: list[AdvisorMessage]
    quota_left: int
    is_available: bool
