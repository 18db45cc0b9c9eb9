from sqlalchemy.ext.asyncio import AsyncSession

from rota.resources import Resources
from rota.users.models import User


async def release_mentoring(session: AsyncSession, resources: Resources, user: User) -> None: ...
