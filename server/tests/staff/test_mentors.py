import asyncio

import pytest
from sqlalchemy import update

from dev.factories.mentors import SAMPLE_PROOF
from rota.mail.outbox import send_queued_mails
from rota.mentors.models import Mentor
from rota.mentors.proofs import get_proof_directory
from rota.staff.models import StaffAction

MARKUP = "<b>bold</b>"
ESCAPED_MARKUP = "&lt;b&gt;bold&lt;/b&gt;"
REASON = "Η βεβαίωση έχει λήξει."


async def get_application(client):
    return (await client.get("/mentor/profile")).json()["application"]


async def submit_decision(staff, applicant, decision, reason=REASON):
    return await staff.submit_form(f"/mentor/{decision}/{applicant.user.id}", reason=reason)


@pytest.mark.parametrize(("tab", "expected"), [("", True), ("Approved", False)])
async def test_the_list_opens_on_pending_applications(staff, applicant, tab, expected):
    page = (await staff.get("/mentor/list", params={"tab": tab})).text

    assert (applicant.user.email in page) is expected


async def test_the_overview_counts_pending_applications(staff, applicant):
    assert "<strong>1</strong> pending" in (await staff.get("/")).text


async def test_the_proof_is_served_as_an_attachment(staff, applicant):
    response = await staff.get(f"/mentor/proof/{applicant.user.id}")

    assert response.content == SAMPLE_PROOF
    assert response.headers["Content-Disposition"].startswith("attachment")
    assert response.headers["X-Content-Type-Options"] == "nosniff"
    assert response.headers["Cache-Control"] == "no-store"


async def test_downloading_the_proof_is_logged(staff, applicant, get_last_entry):
    await staff.get(f"/mentor/proof/{applicant.user.id}")

    assert (await get_last_entry()).action == StaffAction.DOWNLOADED_PROOF


async def test_a_missing_proof_file_is_not_found(staff, applicant, resources, tmp_path):
    resources.settings.upload_directory = tmp_path / "empty"

    assert (await staff.get(f"/mentor/proof/{applicant.user.id}")).status_code == 404


async def test_approval_makes_the_applicant_a_mentor(staff, applicant):
    await submit_decision(staff, applicant, "approve")

    assert (await applicant.get("/me")).json()["role"] == "mentor"


async def test_a_get_request_does_not_approve(staff, applicant):
    assert (await staff.get(f"/mentor/approve/{applicant.user.id}")).status_code == 405


async def test_the_applicant_sees_the_reason_for_a_rejection(staff, applicant):
    await submit_decision(staff, applicant, "reject")

    application = await get_application(applicant)
    assert (application["status"], application["rejectionReason"]) == ("rejected", REASON)


@pytest.mark.parametrize("reason", ["  ", "α" * 501], ids=["blank", "too long"])
async def test_a_rejection_requires_a_valid_reason(staff, applicant, reason):
    assert (await submit_decision(staff, applicant, "reject", reason)).status_code == 400


@pytest.mark.parametrize("decision", ["approve", "reject"])
async def test_a_decision_is_mailed_to_the_applicant(staff, applicant, resources, mailer, decision):
    await submit_decision(staff, applicant, decision)

    await send_queued_mails(resources)
    assert [mail.recipient for mail in mailer.sent] == [applicant.user.email]


@pytest.mark.parametrize("decision", ["approve", "reject"])
async def test_a_decision_deletes_the_proof(staff, applicant, resources, decision):
    await submit_decision(staff, applicant, decision)

    assert list(get_proof_directory(resources.settings).iterdir()) == []


@pytest.mark.parametrize(
    ("decisions", "expected_action"),
    [
        (["approve"], StaffAction.APPROVED_APPLICATION),
        (["reject"], StaffAction.REJECTED_APPLICATION),
        (["approve", "suspend"], StaffAction.SUSPENDED_MENTOR),
        (["approve", "reject"], StaffAction.APPROVED_APPLICATION),
    ],
)
async def test_only_a_decision_that_takes_effect_is_logged(
    staff, applicant, get_last_entry, decisions, expected_action
):
    for decision in decisions:
        await submit_decision(staff, applicant, decision)

    entry = await get_last_entry()
    assert (entry.action, entry.user_id) == (expected_action, applicant.user.id)


async def test_one_of_two_concurrent_decisions_is_refused(staff, applicant):
    responses = await asyncio.gather(
        submit_decision(staff, applicant, "approve"), submit_decision(staff, applicant, "reject")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_staff_suspend_an_approved_mentor(staff, applicant):
    await submit_decision(staff, applicant, "approve")

    await submit_decision(staff, applicant, "suspend")

    assert (await get_application(applicant))["status"] == "suspended"


@pytest.mark.parametrize("path", ["/mentor/list", "/mentor/details/{id}"])
async def test_markup_from_an_applicant_is_shown_as_text(staff, applicant, session, path):
    await applicant.patch("/me", json={"displayName": MARKUP})
    await session.execute(update(Mentor).values(bio=MARKUP))
    await session.commit()

    page = (await staff.get(path.format(id=applicant.user.id))).text

    assert ESCAPED_MARKUP in page
    assert MARKUP not in page


async def test_a_bio_that_is_a_path_is_not_served_as_a_file(staff, applicant, session, tmp_path):
    path = tmp_path / "file.txt"
    path.write_text("content")
    await session.execute(update(Mentor).values(bio=str(path)))
    await session.commit()

    assert (await staff.get(f"/mentor/{applicant.user.id}/bio/download/")).is_client_error


@pytest.mark.parametrize(
    ("decision", "expected_text"), [("approve", "Suspend mentor"), ("reject", REASON)]
)
async def test_the_page_of_a_decided_application_offers_no_decision(
    staff, applicant, decision, expected_text
):
    await submit_decision(staff, applicant, decision)

    page = (await staff.get(f"/mentor/details/{applicant.user.id}")).text

    assert expected_text in page
    assert "/mentor/approve/" not in page
