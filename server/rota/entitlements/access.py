"""Decides what a user may see and do. No other module interprets entitlements."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.entitlements.models import Entitlement, FreeMessageUsage, Revocation
from rota.errors import ForbiddenError
from rota.integrations.purchases import EntitlementKind
from rota.users.models import User

FREE_MESSAGE_ALLOWANCE = 10
PASS_MESSAGE_ALLOWANCE = 300

IS_REVOKED = exists().where(
    Revocation.store == Entitlement.store,
    Revocation.store_transaction_id == Entitlement.store_transaction_id,
    Revocation.is_revoked,
)
SELECT_ACCESS = (
    select(FreeMessageUsage.used_message_count, Entitlement)
    .select_from(User)
    .outerjoin(FreeMessageUsage)
    .outerjoin(Entitlement, (Entitlement.user_id == User.id) & ~IS_REVOKED)
    .where(User.id == bindparam("user_id"))
    .order_by(Entitlement.purchased_at)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class Access:
    # Both lists are in order of purchase and omit revoked entitlements.
    entitlements: list[Entitlement]
    active_passes: list[Entitlement]
    used_free_message_count: int

    @property
    def active_pass(self) -> Entitlement | None:
        """The active pass that expires last."""
        return self.active_passes[-1] if self.active_passes else None

    @property
    def has_pass(self) -> bool:
        return bool(self.active_passes)

    @property
    def owns_suggestions(self) -> bool:
        return any(item.kind == EntitlementKind.SUGGESTIONS for item in self.entitlements)

    @property
    def has_suggestions(self) -> bool:
        return self.owns_suggestions or self.has_pass

    @property
    def quota_allowance(self) -> int:
        if self.has_pass:
            return PASS_MESSAGE_ALLOWANCE * len(self.active_passes)
        return FREE_MESSAGE_ALLOWANCE

    @property
    def quota_used(self) -> int:
        if self.has_pass:
            return sum(item.used_message_count for item in self.active_passes)
        return self.used_free_message_count

    @property
    def quota_left(self) -> int:
        return self.quota_allowance - self.quota_used


async def get_access(session: AsyncSession, user_id: UUID) -> Access:
    rows = (await session.execute(SELECT_ACCESS, {"user_id": user_id})).all()
    entitlements = [entitlement for _, entitlement in rows if entitlement is not None]
    return Access(
        entitlements=entitlements,
        active_passes=[
            item for item in entitlements if item.kind == EntitlementKind.PASS and item.is_active
        ],
        used_free_message_count=(rows[0].used_message_count or 0) if rows else 0,
    )


async def require_pass(session: AsyncSession, user_id: UUID) -> Access:
    access = await get_access(session, user_id)
    if not access.has_pass:
        raise ForbiddenError("pass_required", "This resource requires an active pass.")
    return access
