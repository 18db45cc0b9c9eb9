from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from rota.clock import get_now
from rota.database import Base
from rota.users.models import map_owner_column


class QueuedMail(Base):
    __tablename__ = "queued_mails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = map_owner_column(index=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    html: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
