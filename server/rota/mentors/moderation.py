"""Staff decisions on applications and mentors. The caller commits."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from rota.bookings.lifecycle import cancel_booking, lock_active_bookings
from rota.bookings.models import Booking
from rota.errors import ConflictError, NotFoundError
from rota.mail.outbox import queue_mail
from rota.mentors.models import Mentor, MentorStatus, Slot
from rota.mentors.proofs import discard_proof
from rota.resources import Resources
from rota.users.models import Role, User


async def lock_application(
    session: AsyncSession, user_id: UUID, expected_status: MentorStatus
) -> tuple[User, Mentor]:
    # Account deletion locks the two rows in the same order.
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    application = await session.get(Mentor, user_id, with_for_update=True, populate_existing=True)
    if user is None or application is None:
        raise NotFoundError("application_not_found", f"User {user_id} has no application.")
    if application.status != expected_status:
        raise ConflictError(
            "application_status_conflict",
            f"The application's status is {application.status}, expected {expected_status}.",
        )
    return user, application


async def approve_application(session: AsyncSession, resources: Resources, user_id: UUID) -> None:
    user, application = await lock_application(session, user_id, MentorStatus.PENDING)
    application.status = MentorStatus.APPROVED
    user.role = Role.MENTOR
    discard_proof(session, resources.settings, application)
    queue_mail(session, user, "application_approved", {})


async def reject_application(
    session: AsyncSession, resources: Resources, user_id: UUID, reason: str
) -> None:
    user, application = await lock_application(session, user_id, MentorStatus.PENDING)
    application.status = MentorStatus.REJECTED
    application.rejection_reason = reason
    discard_proof(session, resources.settings, application)
    queue_mail(session, user, "application_rejected", {"reason": reason})


async def suspend_mentor(session: AsyncSession, user_id: UUID) -> None:
    """Remove the mentor's role and slots, and cancel their calls, including one in progress."""
    user, application = await lock_application(session, user_id, MentorStatus.APPROVED)
    application.status = MentorStatus.SUSPENDED
    user.role = Role.STUDENT
    for booking in await lock_active_bookings(session, Booking.mentor_id == user_id):
        await cancel_booking(session, booking, cause="mentor")
    await session.execute(delete(Slot).where(Slot.mentor_id == user_id))
    queue_mail(session, user, "mentor_suspended", {})
