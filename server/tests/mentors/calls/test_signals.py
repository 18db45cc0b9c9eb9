from dataclasses import replace

import pytest

from rota.calls import service


@pytest.mark.parametrize(
    "data",
    [{"sdp": "x" * 30_000}, {"candidate": {"sdpMid": None, "index": 0}}, {"text": "ά\x00"}],
    ids=["above_notify_limit", "nested", "nul_character"],
)
async def test_signal_reaches_the_peer_on_another_app_unchanged(call, data):
    await call.mentor.send_signal(call.negotiation_id, data)

    assert await call.student.receive_frame() == {
        "type": "call.signal",
        "negotiationId": call.negotiation_id,
        "data": data,
    }


async def test_signal_is_not_echoed_to_its_sender(call):
    await call.mentor.send_signal(call.negotiation_id, {"sdp": "offer"})
    await call.student.receive_frame()

    await call.student.send_signal(call.negotiation_id, {"sdp": "answer"})

    assert (await call.mentor.receive_frame())["data"] == {"sdp": "answer"}


async def test_signals_keep_their_order(call):
    sent = [{"index": index} for index in range(30)]

    for data in sent:
        await call.mentor.send_signal(call.negotiation_id, data)

    assert [(await call.student.receive_frame())["data"] for _ in sent] == sent


async def test_signal_of_a_stale_negotiation_is_dropped(call):
    await call.student.join_room(call.booking.id)
    negotiation_id = await call.student.wait_for_peer()

    await call.mentor.send_signal(call.negotiation_id, {"sdp": "stale"})
    await call.mentor.send_signal(negotiation_id, {"sdp": "current"})

    assert (await call.student.receive_frame())["data"] == {"sdp": "current"}


async def test_signal_of_a_third_user_is_dropped(call, connect_client, student):
    third_client = await connect_client(student)
    await third_client.send_signal(call.negotiation_id, {"sdp": "foreign"})
    await third_client.leave_room()

    await call.student.send_signal(call.negotiation_id, {"sdp": "answer"})

    assert (await call.mentor.receive_frame())["data"] == {"sdp": "answer"}


@pytest.mark.parametrize("data", [None, "offer", {"value": float("nan")}])
async def test_signal_requires_a_json_object(call, data):
    await call.mentor.send_signal(call.negotiation_id, data)

    assert await call.mentor.receive_frame() == {"type": "call.error", "code": "invalid_input"}


async def test_signals_are_rate_limited(call, monkeypatch):
    rate_limit = replace(service.SIGNAL_RATE_LIMIT, max_requests=1)
    monkeypatch.setattr(service, "SIGNAL_RATE_LIMIT", rate_limit)
    await call.mentor.send_signal(call.negotiation_id, {})

    await call.mentor.send_signal(call.negotiation_id, {})

    assert await call.mentor.receive_frame() == {"type": "call.error", "code": "rate_limited"}


async def test_relay_resumes_after_a_database_outage(call, monkeypatch):
    consume_update = service.consume_update
    pending_errors = {call.booking.student_id: ConnectionRefusedError()}

    async def consume_after_error(session, join):
        if error := pending_errors.pop(join.user_id, None):
            raise error
        return await consume_update(session, join)

    monkeypatch.setattr(service, "consume_update", consume_after_error)

    await call.mentor.send_signal(call.negotiation_id, {"sdp": "offer"})

    assert (await call.student.receive_frame())["data"] == {"sdp": "offer"}
