from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, column, func
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rota.catalogue.models import Programme
from rota.clock import get_now
from rota.database import Base
from rota.users.models import User, map_owner_column

SLOT_DURATION = timedelta(minutes=30)


class MentorStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class Mentor(Base):
    """A user's application. The user is a mentor while its status is `approved`."""

    __tablename__ = "mentors"

    user_id: Mapped[UUID] = map_owner_column(primary_key=True)
    programme_id: Mapped[UUID] = mapped_column(ForeignKey(Programme.id), index=True)
    status: Mapped[MentorStatus] = mapped_column(default=MentorStatus.PENDING)
    bio: Mapped[str]
    # NULL once staff have decided.
    proof_file_name: Mapped[str | None] = mapped_column(info={"is_secret": True})
    rejection_reason: Mapped[str | None]
    submitted_at: Mapped[datetime] = mapped_column(default=get_now)

    user: Mapped[User] = relationship(lazy="raise_on_sql")
    programme: Mapped[Programme] = relationship(lazy="raise_on_sql")


class Slot(Base):
    """A period that a mentor offers. It is open unless a booking occupies it."""

    __tablename__ = "slots"
    __table_args__ = (
        ExcludeConstraint(
            ("mentor_id", "="),
            (func.tstzrange(column("starts_at"), column("ends_at")), "&&"),
            name="ex_slots_overlap",
        ),
        Index(None, "mentor_id", "starts_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    mentor_id: Mapped[UUID] = map_owner_column()
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"

    student_id: Mapped[UUID] = map_owner_column(primary_key=True)
    mentor_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_now)
