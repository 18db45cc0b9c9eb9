from datetime import datetime, timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import select, update

from rota.bookings.jobs import close_due_bookings
from rota.bookings.models import Booking
from rota.calls.jobs import delete_closed_rooms
from rota.calls.models import Room
from rota.clock import get_now
from rota.entitlements.models import Entitlement
from rota.integrations.turn import TurnProvider


async def test_join_returns_each_participants_role(student_client, mentor_client, open_booking):
    assert (await student_client.join_room(open_booking.id))["role"] == "student"
    assert (await mentor_client.join_room(open_booking.id))["role"] == "mentor"


async def test_join_returns_the_end_time(student_client, open_booking):
    frame = await student_client.join_room(open_booking.id)

    assert datetime.fromisoformat(frame["endsAt"]) == open_booking.ends_at


async def test_join_returns_relay_credentials_that_expire_after_the_call(
    resources, student_client, open_booking
):
    resources.integrations.ice_provider = TurnProvider(["turn:127.0.0.1"], SecretStr("secret"))

    frame = await student_client.join_room(open_booking.id)

    expiry = int((open_booking.ends_at + timedelta(minutes=5)).timestamp())
    assert frame["iceTransportPolicy"] == "relay"
    assert frame["iceServers"][0]["username"] == f"{expiry}:{open_booking.student_id}"


async def test_join_requires_turn(resources, student_client, open_booking):
    resources.integrations.ice_provider = None

    assert (await student_client.join_room(open_booking.id))["code"] == "calls_unavailable"


async def test_join_rejects_a_call_over_5_minutes_ahead(student_client, schedule_call):
    booking = await schedule_call(6)

    assert (await student_client.join_room(booking.id))["code"] == "call_not_open"


async def test_join_rejects_a_third_user(connect_client, student, call):
    third_client = await connect_client(student)

    frame = await third_client.join_room(call.booking.id)

    assert frame == {"type": "call.error", "code": "call_not_found"}


async def test_join_rejects_a_malformed_room_id(student_client):
    assert (await student_client.join_room("room"))["code"] == "invalid_input"


async def test_join_accepts_an_expired_pass(session, student_client, open_booking):
    await session.execute(update(Entitlement).values(expires_at=get_now()))
    await session.commit()

    assert (await student_client.join_room(open_booking.id))["type"] == "call.joined"


async def test_join_reports_a_cancelled_call(student_client, mentor, booking):
    await mentor.delete(f"/bookings/{booking.id}")

    assert (await student_client.join_room(booking.id))["reason"] == "cancelled"


async def test_join_by_a_late_mentor_reports_a_no_show(mentor_client, schedule_call):
    booking = await schedule_call(-10)

    assert await mentor_client.join_room(booking.id) == {"type": "call.ended", "reason": "no_show"}


async def test_first_participant_is_told_that_the_peer_is_absent(student_client, open_booking):
    await student_client.join_room(open_booking.id)

    assert (await student_client.receive_frame())["isPresent"] is False


async def test_leave_is_announced_to_the_peer(call):
    await call.mentor.send_frame("call.leave")

    assert (await call.student.receive_frame())["isPresent"] is False


async def test_disconnection_is_announced_to_the_peer(call):
    await call.student.socket.close()

    assert (await call.mentor.receive_frame())["isPresent"] is False


async def test_rejoin_gives_both_the_same_new_negotiation_id(call):
    await call.student.join_room(call.booking.id)

    negotiation_id = await call.student.wait_for_peer()
    assert negotiation_id != call.negotiation_id
    assert await call.mentor.wait_for_peer() == negotiation_id


async def test_join_on_a_second_socket_replaces_the_first(call, connect_client, pass_holder):
    second_client = await connect_client(pass_holder)

    await second_client.join_room(call.booking.id)

    assert await call.student.receive_frame() == {"type": "call.error", "code": "call_replaced"}
    await call.mentor.send_signal(await second_client.wait_for_peer(), {"sdp": "offer"})
    assert (await second_client.receive_frame())["data"] == {"sdp": "offer"}


async def test_call_ends_for_both_at_the_end_of_the_slot(resources, call, time_machine):
    time_machine.move_to(get_now() + timedelta(minutes=35))

    await close_due_bookings(resources)

    for client in (call.student, call.mentor):
        assert await client.receive_frame() == {"type": "call.ended", "reason": "finished"}


async def test_waiting_student_is_told_of_a_no_show(
    resources, student_client, open_booking, time_machine
):
    await student_client.join_room(open_booking.id)
    await student_client.receive_frame()
    time_machine.move_to(get_now() + timedelta(minutes=15))

    await close_due_bookings(resources)

    assert await student_client.receive_frame() == {"type": "call.ended", "reason": "no_show"}


@pytest.mark.parametrize(("start_offset_minutes", "expected_state"), [(4, "no_show"), (-9, "done")])
async def test_mentor_who_leaves_an_empty_room_has_attended_only_after_the_start(
    session,
    resources,
    mentor_client,
    schedule_call,
    time_machine,
    start_offset_minutes,
    expected_state,
):
    booking = await schedule_call(start_offset_minutes)
    await mentor_client.join_room(booking.id)
    await mentor_client.receive_frame()
    await mentor_client.leave_room()
    time_machine.move_to(get_now() + timedelta(hours=1))

    await close_due_bookings(resources)

    assert await session.scalar(select(Booking.state)) == expected_state


async def test_mentor_cannot_decline_after_both_have_joined(call, mentor):
    response = await mentor.delete(f"/bookings/{call.booking.id}")

    assert response.json()["code"] == "call_started"


async def test_block_ends_the_call(call, pass_holder):
    await pass_holder.put(f"/blocks/{call.booking.mentor_id}")

    assert await call.mentor.receive_frame() == {"type": "call.ended", "reason": "finished"}


async def test_suspension_ends_the_call(call, apply_suspension):
    await apply_suspension()

    assert await call.student.receive_frame() == {"type": "call.ended", "reason": "cancelled"}


async def test_cleanup_keeps_the_room_of_an_active_call(session, resources, call):
    await delete_closed_rooms(resources)

    assert await session.get(Room, call.booking.id) is not None


async def test_cleanup_deletes_the_room_of_a_closed_call(
    session, resources, call, apply_suspension
):
    await apply_suspension()

    await delete_closed_rooms(resources)

    assert await session.get(Room, call.booking.id) is None
