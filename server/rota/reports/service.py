from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from rota.bookings.models import Booking
from rota.clock import get_now
from rota.errors import NotFoundError
from rota.rate_limits.service import RateLimit, enforce_rate_limit
from rota.reports.models import Report, ReportKind
from rota.reports.schemas import ReportInput
from rota.reviews.models import Review

REPORT_RATE_LIMIT = RateLimit("report", max_requests=20, window=timedelta(days=1))


async def create_report(session: AsyncSession, reporter_id: UUID, body: ReportInput) -> None:
    await enforce_rate_limit(session, REPORT_RATE_LIMIT, reporter_id)
    report = Report(reporter_id=reporter_id, **vars(body))
    if body.review_id is not None:
        review = await session.get(Review, body.review_id, with_for_update={"read": True})
        if review is None:
            raise NotFoundError("review_not_found", f"Review {body.review_id} does not exist.")
        report.kind = ReportKind.REVIEW
        report.mentor_id = review.author_id
        report.review_body = review.body
    else:
        booking = await session.get(Booking, body.booking_id)
        if booking is None or booking.student_id != reporter_id:
            raise NotFoundError(
                "booking_not_found", f"The user is not the student of booking {body.booking_id}."
            )
        report.kind = ReportKind.CALL
        report.mentor_id = booking.mentor_id
    session.add(report)


async def resolve_report(session: AsyncSession, report_id: UUID, remove_review: bool) -> None:
    report = await session.get(Report, report_id)
    if report is None:
        raise NotFoundError("report_not_found", f"Report {report_id} does not exist.")
    if remove_review:
        await session.execute(delete(Review).where(Review.id == report.review_id))
    report.resolved_at = report.resolved_at or get_now()
