from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rota.catalogue.models import Programme
from rota.clock import get_now
from rota.database import Base
from rota.entitlements.models import Entitlement
from rota.mentors.models import Slot
from rota.users.models import Role, User, map_owner_column

CANCELLATION_NOTICE = timedelta(hours=12)
EARLY_JOIN_PERIOD = timedelta(minutes=5)


class BookingState(StrEnum):
    BOOKED = "booked"
    DONE = "done"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


class Booking(Base):
    """A call. The row outlives both accounts, because it records that a pass's call is used.

    The unique `slot_id` and `entitlement_id` give a slot to one student and a pass to one call.
    Setting the first to NULL reopens the slot, and setting the second restores the call credit.
    """

    __tablename__ = "bookings"
    __table_args__ = (Index(None, "starts_at", postgresql_where=text("state = 'booked'")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    slot_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Slot.id, ondelete="SET NULL"), unique=True
    )
    entitlement_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Entitlement.id, ondelete="SET NULL"), unique=True
    )
    student_id: Mapped[UUID | None] = map_owner_column("SET NULL", index=True)
    mentor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    programme_id: Mapped[UUID] = mapped_column(ForeignKey(Programme.id))
    state: Mapped[BookingState] = mapped_column(default=BookingState.BOOKED)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    has_mentor_joined: Mapped[bool] = mapped_column(default=False)
    # Whether both participants have been in the room at the same time.
    has_connected: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    student: Mapped[User | None] = relationship(foreign_keys=student_id, lazy="raise_on_sql")
    mentor: Mapped[User | None] = relationship(foreign_keys=mentor_id, lazy="raise_on_sql")
    programme: Mapped[Programme] = relationship(lazy="raise_on_sql")

    @property
    def opens_at(self) -> datetime:
        return self.starts_at - EARLY_JOIN_PERIOD

    @property
    def cancellable_until(self) -> datetime:
        return self.starts_at - CANCELLATION_NOTICE

    def get_role(self, participant_id: UUID) -> Role:
        return Role.MENTOR if participant_id == self.mentor_id else Role.STUDENT

    def get_peer_name(self, participant_id: UUID) -> str | None:
        peer = self.student if participant_id == self.mentor_id else self.mentor
        return peer.display_name if peer else None
