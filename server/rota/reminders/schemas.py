from datetime import datetime
from uuid import UUID

from pydantic import Field

from rota.schemas import ApiModel


class ReminderItem(ApiModel):
    id: UUID
    deadline_id: UUID
    title: str
    title_en: str | None
    due_at: datetime
    days_before: int = Field(description="7 or 1. Fewer days can be left when it is read.")
    created_at: datetime


class ReminderList(ApiModel):
    items: list[ReminderItem]


class ReminderIds(ApiModel):
    ids: list[UUID] = Field(max_length=1000)
