"""Call credit: each pass includes one call."""

from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.bookings.models import Booking
from rota.entitlements.access import Access

SELECT_USED_PASS_IDS = select(Booking.entitlement_id).where(
    Booking.entitlement_id == any_(bindparam("pass_ids"))
)


async def list_unused_pass_ids(session: AsyncSession, access: Access) -> list[UUID]:
    """Return the ids of the active passes that still have their call, oldest first."""
    pass_ids = [active_pass.id for active_pass in access.active_passes]
    if not pass_ids:
        return []
    used_ids = set(await session.scalars(SELECT_USED_PASS_IDS, {"pass_ids": pass_ids}))
    return [pass_id for pass_id in pass_ids if pass_id not in used_ids]
