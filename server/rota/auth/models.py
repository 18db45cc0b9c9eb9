from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from rota.database import Base
from rota.users.models import map_owner_column


class CodePurpose(StrEnum):
    APP = "app"
    STAFF = "staff"


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """One signed-in device. A token is valid only while its row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, info={"is_secret": True})
    user_id: Mapped[UUID] = map_owner_column(index=True)
    expires_at: Mapped[datetime]
