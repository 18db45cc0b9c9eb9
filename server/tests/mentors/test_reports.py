from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.factories.mentors import create_review_report
from rota.reports.models import Report
from rota.reports.service import REPORT_RATE_LIMIT, resolve_report
from rota.reviews.models import Review


def post_report(client, **subject_ids):
    body = {name: str(value) for name, value in subject_ids.items()}
    return client.post("/reports", json=body | {"reason": "Offensive"})


@pytest.fixture
async def report(run_transaction, student, review):
    return await run_transaction(create_review_report, student.user, review)


async def test_review_report_identifies_the_author(session, student, review):
    await post_report(student, reviewId=review.id)

    report = await session.scalar(select(Report))
    assert (report.kind, report.mentor_id) == ("review", review.author_id)


async def test_review_report_keeps_the_text_of_a_deleted_review(session, student, mentor, review):
    await post_report(student, reviewId=review.id)

    await mentor.delete(f"/programmes/{review.programme_id}/review")

    assert await session.scalar(select(Report.review_body)) == review.body


async def test_call_report_identifies_the_mentor(session, pass_holder, booking):
    await post_report(pass_holder, bookingId=booking.id)

    report = await session.scalar(select(Report))
    assert (report.kind, report.mentor_id) == ("call", booking.mentor_id)


async def test_report_rejects_another_students_booking(student, booking):
    response = await post_report(student, bookingId=booking.id)

    assert response.json()["code"] == "booking_not_found"


async def test_report_rejects_an_unknown_review(student):
    response = await post_report(student, reviewId=uuid4())

    assert response.json()["code"] == "review_not_found"


@pytest.mark.parametrize("subject_ids", [{}, {"reviewId": uuid4(), "bookingId": uuid4()}])
async def test_report_requires_exactly_one_subject(student, subject_ids):
    response = await post_report(student, **subject_ids)

    assert response.json()["code"] == "invalid_input"


async def test_reports_are_rate_limited(student, review):
    for _ in range(REPORT_RATE_LIMIT.max_requests):
        await post_report(student, reviewId=review.id)

    response = await post_report(student, reviewId=review.id)

    assert response.json()["code"] == "rate_limited"


async def test_resolve_records_the_time(session, run_transaction, report):
    await run_transaction(resolve_report, report.id, remove_review=False)

    assert await session.scalar(select(Report.resolved_at)) is not None


@pytest.mark.parametrize("remove_review", [True, False])
async def test_resolve_removes_the_review_on_request(
    session, run_transaction, report, remove_review
):
    await run_transaction(resolve_report, report.id, remove_review)

    is_removed = await session.get(Review, report.review_id) is None
    assert is_removed == remove_review


async def test_account_deletion_anonymises_the_report(session, student, report):
    await student.delete("/me")

    assert (await session.get_one(Report, report.id)).reporter_id is None
