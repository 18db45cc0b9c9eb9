from sqlalchemy.ext.asyncio import AsyncSession

from rota.bookings.lifecycle import (
    cancel_booking,
    has_participant,
    lock_active_bookings,
    withdraw_student,
)
from rota.mentors.models import Mentor
from rota.mentors.proofs import discard_proof
from rota.resources import Resources
from rota.users.models import User


async def release_mentoring(session: AsyncSession, resources: Resources, user: User) -> None:
    """Delete the proof and end the bookings of `user`, whose account is about to be deleted."""
    # The lock keeps a student from booking this mentor until the deletion commits.
    application = await session.get(Mentor, user.id, with_for_update=True)
    if application is not None:
        discard_proof(session, resources.settings, application)
    for booking in await lock_active_bookings(session, has_participant(user.id)):
        if booking.mentor_id == user.id:
            await cancel_booking(session, booking, cause="mentor")
        else:
            await withdraw_student(session, booking)
