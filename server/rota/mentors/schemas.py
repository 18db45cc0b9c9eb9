from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator

from rota.bookings.models import BookingState
from rota.mentors.models import MentorStatus
from rota.reviews.schemas import ReviewContent
from rota.schemas import ApiModel, Timestamp, constrain_text


def normalize_line_breaks(value: object) -> object:
    """Undo the CRLF encoding of form fields, so that a line break counts as one character."""
    return value.replace("\r\n", "\n") if isinstance(value, str) else value


Bio = Annotated[str, constrain_text(20, 500), BeforeValidator(normalize_line_breaks)]


class Application(ApiModel):
    status: MentorStatus
    programme_id: UUID
    bio: str
    rejection_reason: str | None


class MentorProfile(ApiModel):
    application: Application | None = None
    review: ReviewContent | None = None


class SlotInput(ApiModel):
    starts_at: Timestamp


class OpenSlot(ApiModel):
    id: UUID
    starts_at: datetime


class OwnSlot(OpenSlot):
    state: Literal["open"] | BookingState


class OwnSlotList(ApiModel):
    items: list[OwnSlot]


class MentorItem(ApiModel):
    id: UUID
    display_name: str
    bio: str
    slots: list[OpenSlot]


class MentorList(ApiModel):
    items: list[MentorItem]
    call_credit: int
    is_booking_available: bool


class Community(ApiModel):
    mentor_count: int
    review_count: int


class BlockItem(ApiModel):
    mentor_id: UUID
    display_name: str


class BlockList(ApiModel):
    items: list[BlockItem]
