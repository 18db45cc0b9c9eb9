from datetime import datetime
from uuid import UUID

from rota.bookings.models import BookingState
from rota.schemas import ApiModel
from rota.users.models import Role


class BookingInput(ApiModel):
    slot_id: UUID


class BookingItem(ApiModel):
    id: UUID
    room_id: UUID
    role: Role
    peer_name: str | None
    mentor_id: UUID | None
    programme_id: UUID
    starts_at: datetime
    ends_at: datetime
    opens_at: datetime
    cancellable_until: datetime
    state: BookingState


class BookingList(ApiModel):
    items: list[BookingItem]
    call_credit: int
