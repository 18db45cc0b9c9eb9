from datetime import timedelta

from fastapi import APIRouter

from rota.auth.dependencies import CurrentUser
from rota.entitlements import service
from rota.entitlements.schemas import AppStoreNotification, Entitlements, ReceiptSubmission
from rota.errors import UnavailableError
from rota.rate_limits.service import RateLimit, enforce_rate_limit
from rota.resources import AppResources, DatabaseSession

RECEIPT_RATE_LIMIT = RateLimit("receipts", max_requests=60, window=timedelta(hours=1))

router = APIRouter(prefix="/entitlements", tags=["entitlements"])


@router.get("")
async def get_entitlements(
    user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> Entitlements:
    return await service.build_entitlements(session, resources.integrations.stores, user.id)


@router.post("")
async def submit_receipt(
    body: ReceiptSubmission, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> Entitlements:
    """Grant or restore a purchase. Repeating the request changes nothing."""
    stores = resources.integrations.stores
    await enforce_rate_limit(session, RECEIPT_RATE_LIMIT, user.id)
    # This commit also returns the connection to the pool before the call to the store.
    await session.commit()

    purchase = await stores.verify_receipt(body.store, body.kind, body.receipt)
    if purchase.revocation:
        await service.record_revocations(session, [purchase.revocation])
        await session.commit()

    await service.grant_purchase(session, user.id, purchase)
    entitlements = await service.build_entitlements(session, stores, user.id)
    await session.commit()
    return entitlements


@router.post("/app-store-notifications")
async def receive_app_store_notification(
    body: AppStoreNotification, session: DatabaseSession, resources: AppResources
) -> None:
    """Called by Apple. The payload's signature authenticates the request."""
    app_store = resources.integrations.stores.app_store
    if app_store is None:
        raise UnavailableError("store_unavailable", "The store app_store is not configured.")
    if event := app_store.verify_notification(body.signed_payload):
        await service.record_revocations(session, [event])
        await session.commit()
