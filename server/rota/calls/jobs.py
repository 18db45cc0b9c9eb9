from sqlalchemy import delete

from rota.bookings.models import Booking, BookingState
from rota.calls.models import Room
from rota.resources import Resources
from rota.scheduler import Job


async def delete_closed_rooms(resources: Resources) -> None:
    """Delete the rooms of calls that are over, with their undelivered signals."""
    async with resources.session_factory.begin() as session:
        await session.execute(
            delete(Room).where(Room.id == Booking.id, Booking.state != BookingState.BOOKED)
        )


JOBS = [Job(delete_closed_rooms, interval_seconds=600)]
