"""Counts advisor messages against the quota that `access.py` computes."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rota.entitlements.access import PASS_MESSAGE_ALLOWANCE, Access, get_access
from rota.entitlements.models import FreeMessageUsage
from rota.errors import ForbiddenError
from rota.users.service import lock_user

INCREMENT_FREE_USAGE = (
    insert(FreeMessageUsage)
    .values(user_id=bindparam("user_id"), used_message_count=1)
    .on_conflict_do_update(
        index_elements=[FreeMessageUsage.user_id],
        set_={"used_message_count": FreeMessageUsage.used_message_count + 1},
    )
)


async def require_quota(session: AsyncSession, user_id: UUID) -> Access:
    """Raise unless a message is left. The user stays locked until commit."""
    await lock_user(session, user_id)
    access = await get_access(session, user_id)
    if access.quota_left <= 0:
        raise ForbiddenError("quota", f"All {access.quota_allowance} advisor messages are used.")
    return access


async def charge_message(session: AsyncSession, user_id: UUID) -> int:
    """Count one message and return the quota left. The user stays locked until commit.

    Of overlapping passes, the one that expires first is charged first.
    """
    access = await require_quota(session, user_id)
    quota_left = access.quota_left
    if access.has_pass:
        charged_pass = next(
            item
            for item in access.active_passes
            if item.used_message_count < PASS_MESSAGE_ALLOWANCE
        )
        charged_pass.used_message_count += 1
    else:
        await session.execute(INCREMENT_FREE_USAGE, {"user_id": user_id})
    return quota_left - 1
