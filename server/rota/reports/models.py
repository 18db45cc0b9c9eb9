from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rota.bookings.models import Booking
from rota.clock import get_now
from rota.database import Base
from rota.reviews.models import Review
from rota.users.models import User, map_owner_column


class ReportKind(StrEnum):
    REVIEW = "review"
    CALL = "call"


class Report(Base):
    """A student's complaint. It stays, anonymised, if the student deletes their account."""

    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[ReportKind]
    reporter_id: Mapped[UUID | None] = map_owner_column("SET NULL", index=True)
    mentor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    review_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Review.id, ondelete="SET NULL"), index=True
    )
    # The text as reported: the author can edit or delete the review afterwards.
    review_body: Mapped[str | None]
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey(Booking.id))
    reason: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    resolved_at: Mapped[datetime | None]

    reporter: Mapped[User | None] = relationship(foreign_keys=reporter_id, lazy="raise_on_sql")
    mentor: Mapped[User | None] = relationship(foreign_keys=mentor_id, lazy="raise_on_sql")
    booking: Mapped[Booking | None] = relationship(lazy="raise_on_sql")
