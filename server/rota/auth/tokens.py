"""Session tokens: JWTs that name a row of `auth_sessions`, so that they can be revoked."""

from datetime import timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rota.auth.models import AuthSession
from rota.clock import get_now
from rota.config import Settings
from rota.errors import UnauthorizedError
from rota.users.models import User

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=180)
SELECT_SESSION_USER = (
    select(User).join(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))
)


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def issue_token(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    """Return a token that is valid once `session` commits."""
    auth_session = AuthSession(id=uuid4(), user_id=user_id, expires_at=get_now() + TOKEN_LIFETIME)
    session.add(auth_session)
    claims = {"sub": str(user_id), "jti": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, load_signing_key(settings.jwt_secret), ALGORITHM)


def decode_auth_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings.jwt_secret),
            [ALGORITHM],
            options={"require": ["exp", "jti"]},
        )
        return UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError("unauthorized", "The token is invalid or expired.") from error


async def get_session_user(session: AsyncSession, auth_session_id: UUID) -> User:
    user = await session.scalar(SELECT_SESSION_USER, {"auth_session_id": auth_session_id})
    if user is None:
        raise UnauthorizedError("unauthorized", "The token is revoked.")
    return user


async def revoke_token(session: AsyncSession, auth_session_id: UUID) -> None:
    """Sign a device out. Its push token is cleared too, so it receives no more reminders."""
    user_id = await session.scalar(
        delete(AuthSession).where(AuthSession.id == auth_session_id).returning(AuthSession.user_id)
    )
    await session.execute(update(User).where(User.id == user_id).values(push_token=None))
