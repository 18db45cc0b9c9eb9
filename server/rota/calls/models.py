from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from rota.bookings.models import Booking
from rota.database import Base
from rota.users.models import Role


class Room(Base):
    """Who is in a booking's call. It is written under the booking's row lock."""

    __tablename__ = "call_rooms"

    id: Mapped[UUID] = mapped_column(ForeignKey(Booking.id, ondelete="CASCADE"), primary_key=True)
    # The participant's latest `call.join`, or NULL while they are absent.
    student_join_id: Mapped[UUID | None]
    mentor_join_id: Mapped[UUID | None]
    negotiation_id: Mapped[UUID]

    @property
    def is_full(self) -> bool:
        return self.student_join_id is not None and self.mentor_join_id is not None

    def get_join_id(self, role: Role) -> UUID | None:
        return self.mentor_join_id if role == Role.MENTOR else self.student_join_id

    def set_join_id(self, role: Role, join_id: UUID | None) -> None:
        """Record a join, or a leave if `join_id` is None. Either starts a new negotiation."""
        if role == Role.MENTOR:
            self.mentor_join_id = join_id
        else:
            self.student_join_id = join_id
        self.negotiation_id = uuid4()


class Signal(Base):
    """An undelivered WebRTC message. It is a row because it can exceed NOTIFY's 8000 bytes."""

    __tablename__ = "call_signals"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    room_id: Mapped[UUID] = mapped_column(ForeignKey(Room.id, ondelete="CASCADE"), index=True)
    negotiation_id: Mapped[UUID]
    sender_role: Mapped[Role]
    # JSONB would reject a string that contains U+0000.
    data: Mapped[dict[str, Any]] = mapped_column(JSON)
