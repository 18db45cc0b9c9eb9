from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, Identity, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from rota.clock import get_now
from rota.database import Base
from rota.users.models import map_owner_column


class Exchange(Base):
    """A question with its complete reply. A question that got no reply is not stored."""

    __tablename__ = "advisor_exchanges"
    __table_args__ = (Index(None, "user_id", "sequence_number"),)

    user_id: Mapped[UUID] = map_owner_column(primary_key=True)
    # The app generates it, so it is unique only within one user's exchanges.
    question_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    question: Mapped[str]
    reply_id: Mapped[UUID] = mapped_column(default=uuid4)
    reply: Mapped[str]
    programme_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    is_safety_reply: Mapped[bool] = mapped_column(default=False)
    # Whether the reply may quote salaries, which the model must not see once the pass expires.
    had_pass: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class Reservation(Base):
    """One message of a user's quota, held while its reply streams."""

    __tablename__ = "advisor_reservations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = map_owner_column(index=True)
    # Frees the message if the process that streams the reply is killed.
    expires_at: Mapped[datetime]
