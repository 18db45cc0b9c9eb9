"""Acknowledges Google Play purchases and polls for voided ones.

No database connection is held during a call to Google Play.
"""

import asyncio
import logging
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select, update

from rota.clock import get_now
from rota.database import SessionFactory
from rota.entitlements.models import Entitlement
from rota.entitlements.service import record_revocations
from rota.errors import ApiError
from rota.integrations.purchases import InvalidReceiptError
from rota.integrations.stores import GooglePlay
from rota.resources import Resources
from rota.scheduler import Job

logger = logging.getLogger(__name__)

BATCH_SIZE = 10
RETRY_DELAY = timedelta(minutes=5)
# Google Play refuses a start time more than 30 days ago.
VOIDED_PURCHASE_WINDOW = timedelta(days=29)


async def lease_due_entitlements(session_factory: SessionFactory) -> Sequence[Entitlement]:
    """Schedule the retry before the attempt: other processes skip it, and a crash loses nothing."""
    async with session_factory.begin() as session:
        due_entitlements = await session.scalars(
            select(Entitlement)
            .where(Entitlement.next_acknowledgement_at <= get_now())
            .order_by(Entitlement.next_acknowledgement_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True, key_share=True)
        )
        batch = due_entitlements.all()
        for entitlement in batch:
            entitlement.next_acknowledgement_at = get_now() + RETRY_DELAY
    return batch


async def attempt_acknowledgement(
    session_factory: SessionFactory, google_play: GooglePlay, entitlement: Entitlement
) -> None:
    kind, purchase_token = entitlement.kind, entitlement.store_transaction_id
    revocation = None
    try:
        # An earlier attempt may have succeeded without its response arriving.
        purchase = await google_play.verify_receipt(kind, purchase_token)
        revocation = purchase.revocation
        if purchase.needs_acknowledgement:
            await google_play.acknowledge_purchase(kind, purchase_token)
    except InvalidReceiptError as error:
        logger.error("Entitlement %s cannot be acknowledged: %s", entitlement.id, error)
    except ApiError as error:
        logger.warning("Entitlement %s is not acknowledged yet: %s", entitlement.id, error)
        return

    async with session_factory.begin() as session:
        if revocation:
            await record_revocations(session, [revocation])
        await session.execute(
            update(Entitlement)
            .where(Entitlement.id == entitlement.id)
            .values(next_acknowledgement_at=None)
        )


async def acknowledge_purchases(resources: Resources) -> None:
    """Google Play refunds a purchase that is not acknowledged within three days."""
    google_play = resources.integrations.stores.google_play
    if google_play is None:
        return
    session_factory = resources.session_factory
    while batch := await lease_due_entitlements(session_factory):
        await asyncio.gather(
            *(attempt_acknowledgement(session_factory, google_play, item) for item in batch)
        )


async def revoke_voided_purchases(resources: Resources) -> None:
    """Read the whole window on each run, so that an outage needs no stored cursor."""
    google_play = resources.integrations.stores.google_play
    if google_play is None:
        return
    events = await google_play.list_voided_purchases(since=get_now() - VOIDED_PURCHASE_WINDOW)
    async with resources.session_factory.begin() as session:
        await record_revocations(session, events)


JOBS = [
    Job(acknowledge_purchases, interval_seconds=10),
    Job(revoke_voided_purchases, interval_seconds=3600),
]
