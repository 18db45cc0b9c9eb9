from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from rota.database import Base
from rota.users.models import map_owner_column

ITEM_COUNT = 24
MIN_ANSWER = 1
MAX_ANSWER = 5


class QuestionnaireAnswer(Base):
    __tablename__ = "questionnaire_answers"
    __table_args__ = (
        CheckConstraint(f"item_id BETWEEN 1 AND {ITEM_COUNT}", name="item_id_range"),
        CheckConstraint(f"value BETWEEN {MIN_ANSWER} AND {MAX_ANSWER}", name="value_range"),
    )

    user_id: Mapped[UUID] = map_owner_column(primary_key=True)
    item_id: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    value: Mapped[int] = mapped_column(SmallInteger)
    updated_at: Mapped[datetime]
