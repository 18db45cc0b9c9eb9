from datetime import timedelta

import pytest

from rota.bookings.models import BookingState


@pytest.fixture
def booking_path(booking):
    return f"/bookings/{booking.id}"


async def test_cancel_restores_the_credit(pass_holder, booking_path):
    await pass_holder.delete(booking_path)

    assert (await pass_holder.get("/bookings")).json() == {"items": [], "callCredit": 1}


async def test_cancel_reopens_the_slot(pass_holder, slot, booking_path, list_open_slot_ids):
    await pass_holder.delete(booking_path)

    assert await list_open_slot_ids() == [str(slot.id)]


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 204), (1, 409)])
async def test_cancel_requires_12_hours_notice(
    pass_holder, slot, booking_path, time_machine, offset_seconds, expected_status
):
    time_machine.move_to(slot.starts_at + timedelta(hours=-12, seconds=offset_seconds), tick=False)

    assert (await pass_holder.delete(booking_path)).status_code == expected_status


async def test_cancel_is_idempotent(pass_holder, booking_path, list_mails):
    await pass_holder.delete(booking_path)

    response = await pass_holder.delete(booking_path)

    assert response.status_code == 204
    assert len(await list_mails(pass_holder)) == 1


async def test_cancel_rejects_another_users_booking(student, booking_path):
    assert (await student.delete(booking_path)).json()["code"] == "booking_not_found"


async def test_decline_restores_the_credit_inside_the_notice_period(
    pass_holder, mentor, schedule_call, get_call_credit
):
    booking = await schedule_call(60)

    await mentor.delete(f"/bookings/{booking.id}")

    assert await get_call_credit(pass_holder) == 1


async def test_decline_removes_the_slot(mentor, booking_path, list_items):
    await mentor.delete(booking_path)

    assert await list_items(mentor, "/mentor/slots") == []


@pytest.mark.parametrize("columns", [{"has_connected": True}, {"state": BookingState.DONE}])
async def test_decline_rejects_a_started_call(mentor, schedule_call, columns):
    booking = await schedule_call(-5, **columns)

    assert (await mentor.delete(f"/bookings/{booking.id}")).json()["code"] == "call_started"


async def test_suspension_restores_the_credit(
    pass_holder, booking, apply_suspension, get_call_credit
):
    await apply_suspension()

    assert await get_call_credit(pass_holder) == 1


async def test_suspension_unlists_the_mentor(pass_holder, programme, apply_suspension, list_items):
    await apply_suspension()

    assert await list_items(pass_holder, f"/programmes/{programme.id}/mentors") == []


async def test_suspension_removes_the_mentor_role(mentor, apply_suspension):
    await apply_suspension()

    assert (await mentor.get("/me")).json()["role"] == "student"
