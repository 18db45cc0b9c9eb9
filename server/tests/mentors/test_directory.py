from datetime import timedelta

import pytest

from dev.factories.catalogue import create_programme
from dev.factories.entitlements import grant_entitlement
from dev.factories.mentors import SAMPLE_BIO
from rota.clock import get_now


@pytest.fixture
def mentors_path(programme):
    return f"/programmes/{programme.id}/mentors"


async def test_free_user_gets_the_counts(student, programme, review, sign_in_mentor):
    await sign_in_mentor()

    response = await student.get(f"/programmes/{programme.id}/community")

    assert response.json() == {"mentorCount": 2, "reviewCount": 1}


async def test_counts_exclude_other_programmes(student, review, run_transaction):
    other_programme = await run_transaction(create_programme)

    response = await student.get(f"/programmes/{other_programme.id}/community")

    assert response.json() == {"mentorCount": 0, "reviewCount": 0}


@pytest.mark.parametrize("resource", ["mentors", "reviews"])
async def test_list_requires_an_active_pass(student, programme, run_transaction, resource):
    await run_transaction(grant_entitlement, student.user, "pass", get_now() - timedelta(days=400))

    response = await student.get(f"/programmes/{programme.id}/{resource}")

    assert (response.status_code, response.json()["code"]) == (403, "pass_required")


async def test_list_returns_mentors_with_open_slots(pass_holder, mentor, slot, mentors_path):
    response = await pass_holder.get(mentors_path)

    starts_at = slot.starts_at.isoformat().replace("+00:00", "Z")
    assert response.json() == {
        "items": [
            {
                "id": str(mentor.user.id),
                "displayName": "Mentor",
                "bio": SAMPLE_BIO,
                "slots": [{"id": str(slot.id), "startsAt": starts_at}],
            }
        ],
        "callCredit": 1,
        "isBookingAvailable": True,
    }


async def test_list_sorts_a_mentor_without_slots_last(
    pass_holder, mentor, sign_in_mentor, mentors_path, list_items
):
    available_mentor = await sign_in_mentor()
    starts_at = get_now() + timedelta(days=1)
    await available_mentor.post("/mentor/slots", json={"startsAt": starts_at.isoformat()})

    items = await list_items(pass_holder, mentors_path)

    assert [item["id"] for item in items] == [str(available_mentor.user.id), str(mentor.user.id)]


async def test_list_omits_a_booked_slot(slot, schedule_call, list_open_slot_ids):
    await schedule_call(60)

    assert await list_open_slot_ids() == [str(slot.id)]


async def test_list_omits_a_started_slot(slot, list_open_slot_ids, time_machine):
    time_machine.move_to(slot.starts_at + timedelta(seconds=1))

    assert await list_open_slot_ids() == []


async def test_list_reports_that_booking_needs_turn(resources, pass_holder, mentors_path):
    resources.integrations.ice_provider = None

    assert (await pass_holder.get(mentors_path)).json()["isBookingAvailable"] is False
