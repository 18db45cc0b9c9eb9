import asyncio
from collections import Counter
from datetime import datetime, timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from dev.factories.entitlements import grant_entitlement
from dev.factories.mentors import create_slot
from rota.bookings.models import BookingState
from rota.bookings.service import BOOKING_RATE_LIMIT


def book_slot(client, slot):
    return client.post("/bookings", json={"slotId": str(slot.id)})


@pytest.fixture
async def next_slot(run_transaction, mentor_row, slot):
    return await run_transaction(create_slot, mentor_row, slot.ends_at)


async def test_booking_uses_the_call_credit(pass_holder, slot):
    item = (await book_slot(pass_holder, slot)).json()

    assert (await pass_holder.get("/bookings")).json() == {"items": [item], "callCredit": 0}


@pytest.mark.parametrize(
    ("name", "expected_minutes"), [("cancellableUntil", -720), ("opensAt", -5), ("endsAt", 30)]
)
async def test_booking_times_follow_the_slot(pass_holder, slot, name, expected_minutes):
    item = (await book_slot(pass_holder, slot)).json()

    offset = datetime.fromisoformat(item[name]) - slot.starts_at
    assert offset == timedelta(minutes=expected_minutes)


async def test_booking_requires_a_pass(student, slot):
    assert (await book_slot(student, slot)).json()["code"] == "pass_required"


async def test_booking_requires_turn(resources, pass_holder, slot):
    resources.integrations.ice_provider = None

    assert (await book_slot(pass_holder, slot)).json()["code"] == "calls_unavailable"


async def test_booking_rejects_a_started_slot(pass_holder, slot, time_machine):
    time_machine.move_to(slot.starts_at + timedelta(seconds=1))

    assert (await book_slot(pass_holder, slot)).json()["code"] == "slot_not_found"


async def test_booking_rejects_the_mentors_own_slot(run_transaction, mentor, slot):
    await run_transaction(grant_entitlement, mentor.user, "pass")

    assert (await book_slot(mentor, slot)).json()["code"] == "slot_not_found"


async def test_second_pass_adds_a_call(run_transaction, pass_holder, booking, next_slot):
    await run_transaction(grant_entitlement, pass_holder.user, "pass")

    assert (await book_slot(pass_holder, next_slot)).is_success


async def test_race_of_50_students_charges_only_the_one_who_gets_the_slot(
    sign_in_pass_holder, slot, get_call_credit
):
    students = [await sign_in_pass_holder() for _ in range(50)]

    responses = await asyncio.gather(*(book_slot(student, slot) for student in students))

    outcomes = [response.json().get("code", "booked") for response in responses]
    credits = [await get_call_credit(student) for student in students]
    assert Counter(zip(outcomes, credits, strict=True)) == {("booked", 0): 1, ("slot_taken", 1): 49}


async def test_race_for_two_slots_on_one_pass_books_one(pass_holder, slot, next_slot):
    responses = await asyncio.gather(
        book_slot(pass_holder, slot), book_slot(pass_holder, next_slot)
    )

    outcomes = {response.json().get("code", "booked") for response in responses}
    assert outcomes == {"booked", "no_call_credit"}


async def test_race_between_booking_and_slot_deletion_has_one_success(pass_holder, mentor, slot):
    booked, deleted = await asyncio.gather(
        book_slot(pass_holder, slot), mentor.delete(f"/mentor/slots/{slot.id}")
    )

    assert booked.is_success != deleted.is_success


async def test_race_between_booking_and_mentor_deletion_keeps_the_credit(
    pass_holder, mentor, slot, get_call_credit
):
    await asyncio.gather(book_slot(pass_holder, slot), mentor.delete("/me"))

    assert await get_call_credit(pass_holder) == 1


async def test_database_rejects_a_second_booking_on_one_pass(booking, schedule_call):
    with pytest.raises(IntegrityError, match="uq_bookings_entitlement_id"):
        await schedule_call(60)


async def test_bookings_are_rate_limited(pass_holder, slot):
    for _ in range(BOOKING_RATE_LIMIT.max_requests):
        item = (await book_slot(pass_holder, slot)).json()
        await pass_holder.delete(f"/bookings/{item['id']}")

    assert (await book_slot(pass_holder, slot)).json()["code"] == "rate_limited"


async def test_list_names_the_peer_of_each_participant(pass_holder, mentor, booking, list_items):
    [student_item] = await list_items(pass_holder, "/bookings")
    [mentor_item] = await list_items(mentor, "/bookings")

    assert (student_item["role"], student_item["peerName"]) == ("student", "Mentor")
    assert (mentor_item["role"], mentor_item["peerName"]) == ("mentor", "Student")


async def test_list_omits_another_users_booking(student, booking):
    assert (await student.get("/bookings")).json() == {"items": [], "callCredit": 0}


async def test_list_omits_a_call_older_than_30_days(pass_holder, schedule_call, list_items):
    await schedule_call(-31 * 24 * 60, state=BookingState.DONE)

    assert await list_items(pass_holder, "/bookings") == []
