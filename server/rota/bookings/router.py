from uuid import UUID

from fastapi import APIRouter

from rota.auth.dependencies import CurrentUser
from rota.bookings import cancellation, service
from rota.bookings.schemas import BookingInput, BookingItem, BookingList
from rota.integrations.turn import require_ice_provider
from rota.resources import AppResources, DatabaseSession

router = APIRouter(prefix="/bookings", tags=["calls"])


@router.get("")
async def list_bookings(user: CurrentUser, session: DatabaseSession) -> BookingList:
    return await service.list_bookings(session, user.id)


@router.post("")
async def book_slot(
    body: BookingInput, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> BookingItem:
    require_ice_provider(resources.integrations.ice_provider)
    booking = await service.book_slot(session, user.id, body.slot_id)
    await session.commit()
    return booking


@router.delete("/{booking_id}", status_code=204)
async def cancel_booking(booking_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """The student cancels, or the mentor declines."""
    await cancellation.cancel_own_booking(session, user.id, booking_id)
    await session.commit()
