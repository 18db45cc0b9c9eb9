from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_athens_date
from rota.users.models import Stage, User


def get_next_exam_year() -> int:
    today = get_athens_date()
    return today.year if today.month <= 6 else today.year + 1


async def create_user(session: AsyncSession, **overrides: object) -> User:
    """Add an onboarded Lyceum pupil."""
    defaults = {
        "email": f"student-{uuid4().hex[:8]}@example.com",
        "display_name": "Δοκιμή",
        "stage": Stage.LYCEUM,
        "school_year": 3,
        "exam_year": get_next_exam_year(),
        "age_confirmed": True,
    }
    user = User(**defaults | overrides)
    session.add(user)
    await session.flush()
    await session.refresh(user)
    return user
