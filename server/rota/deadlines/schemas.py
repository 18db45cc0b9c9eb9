from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from rota.schemas import ApiModel, Timestamp, constrain_text


class DeadlineInput(ApiModel):
    title: Annotated[str, constrain_text(1, 120)]
    due_at: Timestamp


class DoneInput(ApiModel):
    done: bool


class DeadlineItem(ApiModel):
    id: UUID
    title: str
    title_en: str | None
    due_at: datetime
    system: bool
    is_exam_start: bool
    done: bool
    next_reminder_at: datetime | None = Field(
        description="A time in the past means that the reminder is about to be sent."
    )


class DeadlineList(ApiModel):
    items: list[DeadlineItem]
