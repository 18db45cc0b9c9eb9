"""XP, level, streak and badges. Every function is idempotent and safe under concurrency."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_athens_date
from rota.gamification.models import Badge, BadgeCode, Comparison, XpEvent, XpKind
from rota.users.models import User
from rota.users.service import lock_user

XP_BY_KIND = {XpKind.QUESTIONNAIRE: 50, XpKind.ADVISOR_QUESTION: 5, XpKind.DEADLINE_DONE: 10}
XP_PER_LEVEL = 200
STREAK_DAYS_BY_BADGE = {BadgeCode.STREAK_7: 7, BadgeCode.STREAK_30: 30}
COMPARER_COMPARISON_COUNT = 3

INSERT_XP_EVENT = insert(XpEvent).on_conflict_do_nothing().returning(XpEvent.kind)
ADD_XP = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(xp=User.xp + bindparam("amount"))
    .execution_options(synchronize_session=False)
)
INSERT_BADGE = insert(Badge).on_conflict_do_nothing()
SELECT_BADGES = select(Badge).where(Badge.user_id == bindparam("user_id")).order_by(Badge.earned_at)


def compute_level(xp: int) -> int:
    return xp // XP_PER_LEVEL + 1


async def award_xp(session: AsyncSession, user_id: UUID, kind: XpKind, action_id: object) -> None:
    """Add the XP of `kind`, once per `action_id`."""
    event = {"user_id": user_id, "kind": kind, "action_id": str(action_id)}
    if await session.scalar(INSERT_XP_EVENT, event) is not None:
        await session.execute(ADD_XP, {"user_id": user_id, "amount": XP_BY_KIND[kind]})


async def award_badge(session: AsyncSession, user_id: UUID, code: BadgeCode) -> None:
    await session.execute(INSERT_BADGE, {"user_id": user_id, "code": code})


async def list_badges(session: AsyncSession, user_id: UUID) -> Sequence[Badge]:
    return (await session.scalars(SELECT_BADGES, {"user_id": user_id})).all()


async def record_activity(session: AsyncSession, user_id: UUID) -> None:
    """Count the current Athens day towards the streak."""
    user = await lock_user(session, user_id)
    today = get_athens_date()
    if user.last_active_date is not None and user.last_active_date >= today:
        return
    was_active_yesterday = user.last_active_date == today - timedelta(days=1)
    user.streak_days = user.streak_days + 1 if was_active_yesterday else 1
    user.last_active_date = today
    for code, required_days in STREAK_DAYS_BY_BADGE.items():
        if user.streak_days >= required_days:
            await award_badge(session, user.id, code)


async def record_comparison(session: AsyncSession, user_id: UUID, comparison_id: UUID) -> None:
    await lock_user(session, user_id)
    other_count = await session.scalar(
        select(func.count()).where(Comparison.user_id == user_id, Comparison.id != comparison_id)
    )
    if other_count == COMPARER_COMPARISON_COUNT - 1:
        await award_badge(session, user_id, BadgeCode.COMPARER)
    else:
        await session.merge(Comparison(user_id=user_id, id=comparison_id))
