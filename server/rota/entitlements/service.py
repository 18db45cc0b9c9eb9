"""Turns verified purchases and refunds into entitlements and revocations."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_now
from rota.entitlements.access import IS_REVOKED, get_access
from rota.entitlements.models import Entitlement, Revocation, compute_expiry
from rota.entitlements.schemas import EntitlementItem, Entitlements, Quota
from rota.errors import ConflictError
from rota.integrations.purchases import Purchase, RevocationEvent
from rota.integrations.stores import Stores
from rota.users.service import lock_user

INSERT_ENTITLEMENT = insert(Entitlement).on_conflict_do_nothing()
CLAIM_ENTITLEMENT = (
    update(Entitlement)
    .where(
        Entitlement.store == bindparam("claimed_store"),
        Entitlement.store_transaction_id == bindparam("claimed_transaction_id"),
        Entitlement.user_id.is_(None) | (Entitlement.user_id == bindparam("claimant_id")),
    )
    .values(user_id=bindparam("claimant_id"))
    .returning(IS_REVOKED.correlate(Entitlement))
    .execution_options(synchronize_session=False)
)


async def build_entitlements(session: AsyncSession, stores: Stores, user_id: UUID) -> Entitlements:
    access = await get_access(session, user_id)
    return Entitlements(
        items=[EntitlementItem.model_validate(item) for item in access.entitlements],
        has_pass=access.has_pass,
        pass_expires_at=access.active_pass.expires_at if access.active_pass else None,
        has_suggestions=access.has_suggestions,
        owns_suggestions=access.owns_suggestions,
        quota=Quota(allowance=access.quota_allowance, left=access.quota_left),
        available_stores=stores.list_available_stores(),
    )


async def insert_entitlement(session: AsyncSession, user_id: UUID, purchase: Purchase) -> None:
    """Do nothing if the transaction is already recorded."""
    await session.execute(
        INSERT_ENTITLEMENT,
        {
            "user_id": user_id,
            "kind": purchase.kind,
            "store": purchase.store,
            "store_transaction_id": purchase.store_transaction_id,
            "purchased_at": purchase.purchased_at,
            "expires_at": compute_expiry(purchase.kind, purchase.purchased_at),
            "next_acknowledgement_at": get_now() if purchase.needs_acknowledgement else None,
        },
    )


async def grant_purchase(session: AsyncSession, user_id: UUID, purchase: Purchase) -> None:
    """Grant a new purchase to its buyer, or restore a recorded one that no other account owns.

    A recorded entitlement keeps its dates and its usage.
    """
    await lock_user(session, user_id)
    if not purchase.account_id or purchase.account_id.lower() == str(user_id):
        await insert_entitlement(session, user_id, purchase)
    is_revoked = await session.scalar(
        CLAIM_ENTITLEMENT,
        {
            "claimed_store": purchase.store,
            "claimed_transaction_id": purchase.store_transaction_id,
            "claimant_id": user_id,
        },
    )
    if is_revoked is None:
        raise ConflictError("receipt_foreign", "The purchase belongs to another account.")
    if is_revoked:
        raise ConflictError("purchase_revoked", "The purchase is refunded or cancelled.")


async def record_revocations(session: AsyncSession, events: Sequence[RevocationEvent]) -> None:
    """Keep the latest event of each transaction, in whatever order the events arrive."""
    if not events:
        return
    statement = insert(Revocation)
    incoming = statement.excluded
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Revocation.store, Revocation.store_transaction_id],
            set_={"is_revoked": incoming.is_revoked, "occurred_at": incoming.occurred_at},
            where=Revocation.occurred_at < incoming.occurred_at,
        ),
        # A fixed lock order prevents a deadlock between processes.
        [vars(event) for event in sorted(events, key=lambda event: event.store_transaction_id)],
    )
