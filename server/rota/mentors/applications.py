"""An application, as its applicant submits and reads it."""

from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.catalogue.service import get_catalogue
from rota.clock import get_now
from rota.config import Settings
from rota.errors import ConflictError, ForbiddenError
from rota.mentors.models import Mentor, MentorStatus
from rota.mentors.proofs import save_proof
from rota.mentors.schemas import MentorProfile
from rota.reviews.models import Review
from rota.users.models import Stage
from rota.users.service import lock_user

SELECT_PROFILE = (
    select(Mentor, Review)
    .outerjoin(
        Review, (Review.author_id == Mentor.user_id) & (Review.programme_id == Mentor.programme_id)
    )
    .where(Mentor.user_id == bindparam("user_id"))
)
SELECT_APPROVED_MENTOR_FOR_UPDATE = (
    select(Mentor)
    .where(Mentor.user_id == bindparam("user_id"), Mentor.status == MentorStatus.APPROVED)
    .with_for_update()
)


async def get_profile(session: AsyncSession, user_id: UUID) -> MentorProfile:
    row = (await session.execute(SELECT_PROFILE, {"user_id": user_id})).one_or_none()
    return MentorProfile(application=row.Mentor, review=row.Review) if row else MentorProfile()


async def lock_approved_mentor(session: AsyncSession, user_id: UUID) -> Mentor:
    """Serialize a mentor's write with their other writes, new bookings and a suspension."""
    mentor = await session.scalar(SELECT_APPROVED_MENTOR_FOR_UPDATE, {"user_id": user_id})
    if mentor is None:
        raise ForbiddenError("mentor_required", "The user is not an approved mentor.")
    return mentor


async def submit_application(
    session: AsyncSession,
    settings: Settings,
    user_id: UUID,
    programme_id: UUID,
    bio: str,
    proof: UploadFile,
) -> None:
    """Create the user's application, or replace a rejected one."""
    (await get_catalogue(session)).get_programme(programme_id)
    user = await lock_user(session, user_id)
    if not user.is_onboarded or user.stage == Stage.LYCEUM:
        raise ForbiddenError(
            "mentor_not_eligible", "An applicant must be onboarded as university or graduate."
        )
    previous = await session.get(Mentor, user_id)
    if previous is not None and previous.status != MentorStatus.REJECTED:
        raise ConflictError(
            "application_exists", f"The user has an application with status {previous.status}."
        )

    application = previous or Mentor(user_id=user_id)
    application.proof_file_name = await save_proof(settings, proof)
    application.programme_id = programme_id
    application.bio = bio
    application.status = MentorStatus.PENDING
    application.rejection_reason = None
    application.submitted_at = get_now()
    session.add(application)
