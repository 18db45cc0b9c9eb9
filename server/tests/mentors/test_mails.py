from datetime import UTC, datetime

import pytest

from rota.mail.rendering import render_mail
from rota.users.models import Language, Role

CONTEXT = {
    "peer_name": "Peer",
    "programme_name": "Programme",
    "starts_at": datetime(2027, 7, 1, 15, tzinfo=UTC),
    "cause": "student",
}


@pytest.fixture
async def booking_id(pass_holder, slot):
    return (await pass_holder.post("/bookings", json={"slotId": str(slot.id)})).json()["id"]


@pytest.fixture(params=Role)
def participant_and_peer(request, pass_holder, mentor):
    return (mentor, pass_holder) if request.param == Role.MENTOR else (pass_holder, mentor)


async def test_booking_is_mailed_in_each_participants_language(
    pass_holder, mentor, slot, list_mails
):
    await mentor.patch("/me", json={"language": "el"})

    await pass_holder.post("/bookings", json={"slotId": str(slot.id)})

    [student_mail] = await list_mails(pass_holder)
    [mentor_mail] = await list_mails(mentor)
    assert student_mail.subject.startswith("Call booked")
    assert mentor_mail.subject.startswith("Κλείστηκε κλήση")


async def test_cancellation_is_mailed_to_both(participant_and_peer, booking, list_mails):
    participant, peer = participant_and_peer

    await participant.delete(f"/bookings/{booking.id}")

    for client in (participant, peer):
        [mail] = await list_mails(client)
        assert mail.subject.startswith("Call cancelled")


async def test_mails_omit_the_peers_address(participant_and_peer, booking_id, list_mails):
    participant, peer = participant_and_peer
    await peer.delete(f"/bookings/{booking_id}")

    confirmation, cancellation = await list_mails(participant)

    assert peer.user.email not in repr([confirmation, cancellation])


async def test_responses_and_export_omit_the_peers_address(
    participant_and_peer, booking_id, programme, review, pass_holder
):
    participant, peer = participant_and_peer
    await pass_holder.post("/reports", json={"bookingId": booking_id, "reason": "Offensive"})
    paths = ["/me/export", "/bookings", "/mentor/slots"]
    paths += [f"/programmes/{programme.id}/{resource}" for resource in ("mentors", "reviews")]

    bodies = "".join([(await participant.get(path)).text for path in paths])

    assert participant.user.email in bodies
    assert peer.user.email not in bodies


async def test_suspension_is_mailed(mentor, apply_suspension, list_mails):
    await apply_suspension()

    [mail] = await list_mails(mentor)
    assert mail.subject == "Your mentor role is suspended"


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("role", Role)
@pytest.mark.parametrize("event", ["confirmed", "cancelled", "no_show"])
def test_booking_mail_states_the_athens_time(event, role, language):
    mail = render_mail("user@example.com", f"booking_{event}", language, CONTEXT | {"role": role})

    assert "01/07/2027, 18:00" in mail.text


@pytest.mark.parametrize(
    "template_name", ["application_approved", "application_rejected", "mentor_suspended"]
)
def test_decision_mail_has_a_greek_version(template_name):
    mail = render_mail("user@example.com", template_name, Language.GREEK, {"reason": "Unreadable"})

    assert "μέντορα" in mail.subject
