from datetime import datetime
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_now
from rota.entitlements.access import get_access
from rota.entitlements.models import Entitlement, FreeMessageUsage, compute_expiry
from rota.integrations.purchases import EntitlementKind, Store
from rota.users.models import User


async def grant_entitlement(
    session: AsyncSession, user: User, kind: str, purchased_at: datetime | None = None
) -> Entitlement:
    """Add a purchase of `kind`, "suggestions" or "pass", made now unless `purchased_at` is set."""
    kind = EntitlementKind(kind)
    purchased_at = purchased_at or get_now()
    entitlement = Entitlement(
        user_id=user.id,
        kind=kind,
        store=Store.APP_STORE,
        store_transaction_id=uuid4().hex,
        purchased_at=purchased_at,
        expires_at=compute_expiry(kind, purchased_at),
    )
    session.add(entitlement)
    await session.flush()
    return entitlement


async def use_messages(session: AsyncSession, user: User, count: int) -> None:
    """Charge `count` advisor messages to the active pass, or else to the free allowance."""
    access = await get_access(session, user.id)
    if access.active_pass:
        access.active_pass.used_message_count += count
    else:
        used_count = access.used_free_message_count + count
        await session.merge(FreeMessageUsage(user_id=user.id, used_message_count=used_count))
    await session.flush()
