from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.errors import UnauthorizedError
from rota.users.models import User

SELECT_USER_FOR_UPDATE = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Reload the user under a row lock, which serializes that user's writes until commit."""
    user = await session.scalar(SELECT_USER_FOR_UPDATE, {"user_id": user_id})
    if user is None:
        raise UnauthorizedError("unauthorized", "The account is deleted.")
    return user
