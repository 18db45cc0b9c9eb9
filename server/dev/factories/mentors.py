from datetime import datetime, timedelta
from io import BytesIO
from typing import TypeVar
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy.ext.asyncio import AsyncSession

from rota.bookings.models import Booking
from rota.clock import get_now
from rota.config import Settings
from rota.database import Base
from rota.entitlements.access import require_pass
from rota.mentors.models import SLOT_DURATION, Mentor, MentorStatus, Slot
from rota.mentors.proofs import save_proof
from rota.reports.models import Report, ReportKind
from rota.reviews.models import Review
from rota.users.models import Role, User

SAMPLE_BIO = "Δοκιμαστικό προφίλ μέντορα. Ρώτα με για τα μαθήματα και τη ζωή στο τμήμα."
SAMPLE_REVIEW_BODY = "Δοκιμαστική αξιολόγηση: απαιτητικό πρώτο έτος και καλά εργαστήρια."
SAMPLE_PROOF = b"%PDF-1.4\n%%EOF\n"

RowT = TypeVar("RowT", bound=Base)


async def insert_row(session: AsyncSession, row: RowT) -> RowT:
    session.add(row)
    await session.flush()
    return row


async def create_application(
    session: AsyncSession, settings: Settings, user: User, programme_id: UUID
) -> Mentor:
    """Add a pending application, and write SAMPLE_PROOF as its proof."""
    file_name = await save_proof(settings, UploadFile(BytesIO(SAMPLE_PROOF)))
    application = Mentor(
        user_id=user.id, programme_id=programme_id, bio=SAMPLE_BIO, proof_file_name=file_name
    )
    return await insert_row(session, application)


async def create_mentor(
    session: AsyncSession, user: User, programme_id: UUID, bio: str = SAMPLE_BIO
) -> Mentor:
    """Make `user`, who may belong to another session, an approved mentor."""
    (await session.get_one(User, user.id)).role = Role.MENTOR
    mentor = Mentor(
        user_id=user.id, programme_id=programme_id, bio=bio, status=MentorStatus.APPROVED
    )
    return await insert_row(session, mentor)


async def create_slot(
    session: AsyncSession, mentor: Mentor, starts_at: datetime | None = None
) -> Slot:
    """Add an open slot, by default two days ahead."""
    starts_at = starts_at or get_now() + timedelta(days=2)
    slot = Slot(mentor_id=mentor.user_id, starts_at=starts_at, ends_at=starts_at + SLOT_DURATION)
    return await insert_row(session, slot)


async def create_review(
    session: AsyncSession, mentor: Mentor, rating: int = 4, body: str = SAMPLE_REVIEW_BODY
) -> Review:
    review = Review(
        author_id=mentor.user_id, programme_id=mentor.programme_id, rating=rating, body=body
    )
    return await insert_row(session, review)


async def create_booking(
    session: AsyncSession, student: User, slot: Slot, **overrides: object
) -> Booking:
    """Book `slot`, which may be in the past, on the active pass of `student`. No mail is queued."""
    access = await require_pass(session, student.id)
    mentor = await session.get_one(Mentor, slot.mentor_id)
    booking = Booking(
        slot_id=slot.id,
        entitlement_id=access.active_pass.id,
        student_id=student.id,
        mentor_id=mentor.user_id,
        programme_id=mentor.programme_id,
        starts_at=slot.starts_at,
        ends_at=slot.ends_at,
        **overrides,
    )
    return await insert_row(session, booking)


async def create_review_report(
    session: AsyncSession, reporter: User, review: Review, reason: str = "Δοκιμαστική αναφορά"
) -> Report:
    report = Report(
        kind=ReportKind.REVIEW,
        reporter_id=reporter.id,
        mentor_id=review.author_id,
        review_id=review.id,
        review_body=review.body,
        reason=reason,
    )
    return await insert_row(session, report)
