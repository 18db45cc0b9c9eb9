from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from dev.factories.catalogue import create_programme
from dev.factories.entitlements import grant_entitlement
from dev.factories.mentors import (
    create_booking,
    create_mentor,
    create_review,
    create_review_report,
    create_slot,
)
from dev.factories.users import create_user
from rota.reports.models import Report
from rota.reviews.models import Review
from rota.staff.models import StaffAction


@pytest.fixture
async def mentor(session):
    programme = await create_programme(session)
    return await create_mentor(session, await create_user(session), programme.id)


@pytest.fixture
async def report(session, student, mentor):
    review = await create_review(session, mentor, body="<i>The reported review's text</i>")
    report = await create_review_report(session, student.user, review, reason="<b>Offensive</b>")
    await session.commit()
    return report


async def test_a_report_shows_its_reason_and_review_as_text(staff, report):
    page = (await staff.get(f"/report/details/{report.id}")).text

    assert "&lt;b&gt;Offensive" in page
    assert "&lt;i&gt;The reported review" in page


async def test_a_report_about_a_call_shows_its_athens_time(staff, session, student, mentor):
    await grant_entitlement(session, student.user, "pass")
    slot = await create_slot(session, mentor, datetime(2026, 12, 1, 16, tzinfo=UTC))
    booking = await create_booking(session, student.user, slot)
    await session.commit()
    await student.post("/reports", json={"bookingId": str(booking.id), "reason": "Rude"})

    response = await staff.get(f"/report/details/{await session.scalar(select(Report.id))}")

    assert "01/12/2026, 18:00" in response.text


async def test_a_report_outlives_the_account_of_its_reporter(staff, report, student):
    await student.delete("/me")

    assert "Deleted account" in (await staff.get(f"/report/details/{report.id}")).text


@pytest.mark.parametrize("action", ["resolve", "remove-review"])
async def test_a_decided_report_moves_to_the_resolved_tab(staff, report, action):
    await staff.submit_form(f"/report/{action}/{report.id}")

    assert "Offensive" not in (await staff.get("/report/list")).text
    assert "Offensive" in (await staff.get("/report/list?tab=Resolved")).text


@pytest.mark.parametrize(("action", "expected_count"), [("resolve", 1), ("remove-review", 0)])
async def test_the_review_is_removed_only_on_request(
    staff, report, session, action, expected_count
):
    await staff.submit_form(f"/report/{action}/{report.id}")

    assert await session.scalar(select(func.count()).select_from(Review)) == expected_count


@pytest.mark.parametrize(
    ("action", "expected_action"),
    [("resolve", StaffAction.RESOLVED_REPORT), ("remove-review", StaffAction.REMOVED_REVIEW)],
)
async def test_a_decision_is_logged(staff, report, get_last_entry, action, expected_action):
    await staff.submit_form(f"/report/{action}/{report.id}")

    entry = await get_last_entry()
    assert (entry.action, entry.user_id) == (expected_action, report.mentor_id)
