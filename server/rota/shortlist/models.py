from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rota.database import Base
from rota.users.models import map_owner_column


class GradeSheet(Base):
    """The input of the admission points calculator."""

    __tablename__ = "grade_sheets"

    user_id: Mapped[UUID] = map_owner_column(primary_key=True)
    # Independent of `User.exam_field`, so that an undecided pupil can try any exam field.
    exam_field: Mapped[int | None]
    # Subject code to grade (0 to 20).
    grades: Mapped[dict[str, float]] = mapped_column(JSONB)


class ShortlistEntry(Base):
    __tablename__ = "shortlist_entries"

    user_id: Mapped[UUID] = map_owner_column(primary_key=True)
    programme_id: Mapped[UUID] = mapped_column(
        ForeignKey("programmes.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # Ascending in the order of preference. Removals leave gaps.
    position: Mapped[int]
