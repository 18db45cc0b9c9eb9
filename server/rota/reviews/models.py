from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rota.catalogue.models import Programme
from rota.clock import get_now
from rota.database import Base
from rota.users.models import map_owner_column


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("author_id", "programme_id"),
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating_range"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    author_id: Mapped[UUID | None] = map_owner_column("SET NULL")
    programme_id: Mapped[UUID] = mapped_column(ForeignKey(Programme.id), index=True)
    rating: Mapped[int]
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
