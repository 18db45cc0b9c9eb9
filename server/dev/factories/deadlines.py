from datetime import datetime, time, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import ATHENS, get_athens_date
from rota.deadlines.models import Deadline
from rota.users.models import User


def build_due_at(days_ahead: int) -> datetime:
    """Return noon in Athens, `days_ahead` days from today."""
    return datetime.combine(get_athens_date() + timedelta(days=days_ahead), time(12), ATHENS)


async def create_deadline(
    session: AsyncSession, user: User | None, **overrides: object
) -> Deadline:
    """Add a deadline of `user`, due in 30 days."""
    defaults = {"title": "Δοκιμαστική προθεσμία", "due_at": build_due_at(30)}
    deadline = Deadline(user_id=user and user.id, **defaults | overrides)
    session.add(deadline)
    await session.flush()
    return deadline


async def create_system_deadline(session: AsyncSession, **overrides: object) -> Deadline:
    """Add a system deadline that applies to everyone, due in 30 days."""
    defaults = {"external_id": f"sample-{uuid4().hex[:8]}", "title_en": "Sample deadline"}
    return await create_deadline(session, None, **defaults | overrides)
