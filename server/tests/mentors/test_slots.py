from datetime import timedelta

import pytest

from dev.factories.mentors import create_slot
from rota.clock import get_now
from rota.mentors.slots import MAX_UPCOMING_SLOTS


def post_slot(client, starts_at):
    return client.post("/mentor/slots", json={"startsAt": starts_at.isoformat()})


async def test_created_slot_is_listed_as_open(mentor, list_items):
    created = (await post_slot(mentor, get_now() + timedelta(days=1))).json()

    assert await list_items(mentor, "/mentor/slots") == [created | {"state": "open"}]


@pytest.mark.parametrize(
    ("offset", "expected_code"),
    [(timedelta(seconds=-1), "slot_in_past"), (timedelta(days=91), "slot_too_far")],
)
async def test_create_rejects_a_start_out_of_range(mentor, offset, expected_code):
    response = await post_slot(mentor, get_now() + offset)

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize("offset_minutes", [-29, 0, 29])
async def test_create_rejects_an_overlap(mentor, slot, offset_minutes):
    response = await post_slot(mentor, slot.starts_at + timedelta(minutes=offset_minutes))

    assert response.json()["code"] == "slot_overlap"


async def test_create_accepts_an_adjacent_slot(mentor, slot):
    assert (await post_slot(mentor, slot.ends_at)).is_success


async def test_create_accepts_the_time_of_another_mentors_slot(sign_in_mentor, slot):
    assert (await post_slot(await sign_in_mentor(), slot.starts_at)).is_success


async def test_create_limits_the_upcoming_slot_count(session, mentor, mentor_row):
    for index in range(MAX_UPCOMING_SLOTS):
        await create_slot(session, mentor_row, get_now() + timedelta(hours=index + 1))
    await session.commit()

    response = await post_slot(mentor, get_now() + timedelta(days=30))

    assert response.json()["code"] == "slot_limit"


async def test_list_reports_a_booked_slot(mentor, booking, list_items):
    [item] = await list_items(mentor, "/mentor/slots")

    assert item["state"] == "booked"


async def test_list_omits_a_past_slot(mentor, schedule_call, list_items):
    await schedule_call(-31)

    assert await list_items(mentor, "/mentor/slots") == []


async def test_list_omits_another_mentors_slot(sign_in_mentor, slot, list_items):
    assert await list_items(await sign_in_mentor(), "/mentor/slots") == []


async def test_delete_removes_an_open_slot(mentor, slot, schedule_call, list_open_slot_ids):
    await schedule_call(60)

    await mentor.delete(f"/mentor/slots/{slot.id}")

    assert await list_open_slot_ids() == []


async def test_delete_rejects_a_booked_slot(mentor, booking):
    response = await mentor.delete(f"/mentor/slots/{booking.slot_id}")

    assert response.json()["code"] == "slot_booked"


async def test_delete_rejects_another_mentors_slot(sign_in_mentor, slot):
    other_mentor = await sign_in_mentor()

    response = await other_mentor.delete(f"/mentor/slots/{slot.id}")

    assert response.json()["code"] == "slot_not_found"
