from datetime import timedelta
from uuid import uuid4

import pytest

from dev.factories.mentors import SAMPLE_BIO, SAMPLE_PROOF, create_application
from rota.clock import get_now
from rota.errors import ConflictError, NotFoundError
from rota.mentors.moderation import approve_application, reject_application
from rota.mentors.proofs import MAX_PROOF_BYTES, delete_orphaned_proofs, get_proof_directory
from rota.users.models import Language, Stage


@pytest.fixture
async def applicant(sign_in):
    return await sign_in(stage=Stage.UNIVERSITY, language=Language.ENGLISH)


@pytest.fixture
async def application(run_transaction, resources, applicant, programme):
    return await run_transaction(
        create_application, resources.settings, applicant.user, programme.id
    )


@pytest.fixture
def submit_application(programme):
    def post_form(client, proof=SAMPLE_PROOF, file_name="proof.pdf", **fields):
        return client.post(
            "/mentor/application",
            data={"programmeId": str(programme.id), "bio": SAMPLE_BIO} | fields,
            files={"proof": (file_name, proof, "application/pdf")},
        )

    return post_form


def list_proof_paths(resources):
    return list(get_proof_directory(resources.settings).glob("*"))


async def test_profile_is_empty_without_an_application(student, application):
    response = await student.get("/mentor/profile")

    assert response.json() == {"application": None, "review": None}


async def test_submit_creates_a_pending_application(applicant, submit_application, programme):
    response = await submit_application(applicant)

    assert response.json()["application"] == {
        "status": "pending",
        "programmeId": str(programme.id),
        "bio": SAMPLE_BIO,
        "rejectionReason": None,
    }


@pytest.mark.parametrize(
    ("content", "expected_suffix"),
    [(SAMPLE_PROOF, ".pdf"), (b"\xff\xd8\xff\xe0data", ".jpg"), (b"\x89PNG\r\n\x1a\ndata", ".png")],
)
async def test_submit_stores_the_proof_under_its_detected_format(
    resources, applicant, submit_application, content, expected_suffix
):
    await submit_application(applicant, content, file_name="../proof.html")

    [path] = list_proof_paths(resources)
    assert (path.suffix, path.read_bytes()) == (expected_suffix, content)


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"GIF89a"])
async def test_submit_rejects_another_format(applicant, submit_application, content):
    response = await submit_application(applicant, content)

    assert response.json()["code"] == "proof_invalid"


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(MAX_PROOF_BYTES, 200), (MAX_PROOF_BYTES + 1, 422), (MAX_PROOF_BYTES * 2, 413)],
)
async def test_submit_limits_the_proof_size(
    applicant, submit_application, byte_count, expected_status
):
    response = await submit_application(applicant, SAMPLE_PROOF.ljust(byte_count))

    print(response.text)
    assert response.status_code == expected_status


@pytest.mark.parametrize("bio", ["x" * 19, "x" * 501, "x" * 20 + "\x00"], ids=len)
async def test_submit_rejects_an_invalid_bio(applicant, submit_application, bio):
    response = await submit_application(applicant, bio=bio)

    assert response.json()["code"] == "invalid_input"


async def test_submit_counts_a_line_break_as_one_character(applicant, submit_application):
    response = await submit_application(applicant, bio="x\r\n" + "x" * 498)

    assert response.json()["application"]["bio"] == "x\n" + "x" * 498


async def test_submit_rejects_an_unknown_programme(applicant, submit_application):
    response = await submit_application(applicant, programmeId=str(uuid4()))

    assert response.json()["code"] == "programme_not_found"


@pytest.mark.parametrize(
    "columns", [{"stage": Stage.LYCEUM}, {"stage": Stage.UNIVERSITY, "display_name": None}]
)
async def test_submit_rejects_an_ineligible_user(sign_in, submit_application, columns):
    response = await submit_application(await sign_in(**columns))

    assert response.json()["code"] == "mentor_not_eligible"


async def test_submit_rejects_a_second_application(applicant, application, submit_application):
    response = await submit_application(applicant)

    assert response.json()["code"] == "application_exists"


async def test_submit_rejects_a_suspended_mentor(mentor, apply_suspension, submit_application):
    await apply_suspension()

    response = await submit_application(mentor)

    assert response.json()["code"] == "application_exists"


async def test_submit_replaces_a_rejected_application(
    run_transaction, resources, applicant, application, submit_application
):
    await run_transaction(reject_application, resources, application.user_id, "Unreadable")

    replacement = (await submit_application(applicant)).json()["application"]

    assert (replacement["status"], replacement["rejectionReason"]) == ("pending", None)


async def test_submit_reports_a_storage_failure(resources, applicant, submit_application):
    resources.settings.upload_directory.write_text("not a directory")

    response = await submit_application(applicant)

    assert response.json()["code"] == "upload_failed"


async def test_approval_grants_the_mentor_role(run_transaction, resources, applicant, application):
    await run_transaction(approve_application, resources, application.user_id)

    assert (await applicant.get("/me")).json()["role"] == "mentor"


async def test_approval_is_mailed(run_transaction, resources, applicant, application, list_mails):
    await run_transaction(approve_application, resources, application.user_id)

    [mail] = await list_mails(applicant)
    assert mail.subject == "Your mentor application is approved"


async def test_approval_deletes_the_proof(run_transaction, resources, application):
    await run_transaction(approve_application, resources, application.user_id)

    assert list_proof_paths(resources) == []


async def test_rejection_mails_the_reason(
    run_transaction, resources, applicant, application, list_mails
):
    await run_transaction(reject_application, resources, application.user_id, "Unreadable")

    [mail] = await list_mails(applicant)
    assert "Unreadable" in mail.text


async def test_rejection_deletes_the_proof(run_transaction, resources, application):
    await run_transaction(reject_application, resources, application.user_id, "Unreadable")

    assert list_proof_paths(resources) == []


async def test_rolled_back_decision_keeps_the_proof(session, resources, application):
    await approve_application(session, resources, application.user_id)

    await session.rollback()

    assert len(list_proof_paths(resources)) == 1


async def test_second_decision_is_rejected(run_transaction, resources, application):
    await run_transaction(approve_application, resources, application.user_id)

    with pytest.raises(ConflictError):
        await run_transaction(reject_application, resources, application.user_id, "Unreadable")


async def test_decision_requires_an_application(run_transaction, resources):
    with pytest.raises(NotFoundError):
        await run_transaction(approve_application, resources, uuid4())


async def test_account_deletion_deletes_the_proof(resources, applicant, application):
    await applicant.delete("/me")

    assert list_proof_paths(resources) == []


async def test_applicant_is_not_listed(pass_holder, application, programme, list_items):
    assert await list_items(pass_holder, f"/programmes/{programme.id}/mentors") == []


async def test_applicant_cannot_be_blocked(student, application):
    response = await student.put(f"/blocks/{application.user_id}")

    assert response.json()["code"] == "mentor_not_found"


async def test_applicant_cannot_create_a_slot(applicant, application):
    starts_at = get_now() + timedelta(days=1)

    response = await applicant.post("/mentor/slots", json={"startsAt": starts_at.isoformat()})

    assert response.json()["code"] == "mentor_required"


async def test_cleanup_deletes_only_unreferenced_files(resources, application, time_machine):
    (get_proof_directory(resources.settings) / "orphan.pdf").touch()
    time_machine.move_to(get_now() + timedelta(hours=2))

    await delete_orphaned_proofs(resources)

    assert [path.name for path in list_proof_paths(resources)] == [application.proof_file_name]


async def test_cleanup_keeps_a_recent_file(resources, application):
    (get_proof_directory(resources.settings) / "uncommitted.pdf").touch()

    await delete_orphaned_proofs(resources)

    assert len(list_proof_paths(resources)) == 2
