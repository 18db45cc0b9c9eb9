import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from benchmarks.harness import wait_until
from dev.factories.entitlements import grant_entitlement, use_messages
from dev.fakes.model_server import build_reply_script, encode_delta, encode_ending, encode_event
from dev.serving import serve_app
from rota.advisor import reservations
from rota.advisor.models import Reservation
from rota.app import create_app
from rota.clock import get_now
from rota.rate_limits.service import RateLimit

CUT_OFF_SCRIPT = [encode_delta(content="Μισή")]
FAILED_SCRIPTS = {
    "cut off": CUT_OFF_SCRIPT,
    "error event": [*CUT_OFF_SCRIPT, encode_event({"error": {"message": "failed"}})],
    "no text": [encode_ending()],
}


@pytest.fixture
async def one_message_left(student, session):
    await use_messages(session, student.user, 9)
    await session.commit()


@pytest.fixture
async def second_server_url(resources):
    """A second app with its own connection pool, as another process has."""
    app = create_app(resources.settings, resources.integrations, jobs=())
    async with app.router.lifespan_context(app), serve_app(app) as url:
        yield url


@pytest.fixture
def one_attempt_limit(monkeypatch):
    monkeypatch.setattr(reservations, "ATTEMPT_LIMIT", RateLimit("test", 1, timedelta(hours=1)))


async def get_xp(client):
    return (await client.get("/me")).json()["xp"]


async def test_free_user_gets_exactly_ten_answers(chat):
    frames = [await chat.ask_question() for _ in range(11)]

    assert [frame["quotaLeft"] for frame in frames[:10]] == [9, 8, 7, 6, 5, 4, 3, 2, 1, 0]
    assert frames[10] == {"type": "advisor.error", "code": "quota"}


async def test_model_is_not_called_at_zero_quota(chat, student, session, model_server):
    await use_messages(session, student.user, 10)
    await session.commit()

    await chat.ask_question()

    assert model_server.request_bodies == []


async def test_pass_applies_to_an_open_socket(chat, student, session):
    await grant_entitlement(session, student.user, "pass")
    await session.commit()

    assert (await chat.ask_question())["quotaLeft"] == 299


async def test_refusal_is_charged(chat, model_server):
    model_server.script = build_reply_script("Βοηθώ μόνο με σπουδές.")

    assert (await chat.ask_question("Πες μου μια συνταγή"))["quotaLeft"] == 9


async def test_answer_earns_five_xp(chat, student):
    await chat.ask_question()

    assert await get_xp(student) == 5


@pytest.mark.parametrize("script_name", FAILED_SCRIPTS)
async def test_failed_stream_is_not_charged(chat, model_server, script_name):
    model_server.script = FAILED_SCRIPTS[script_name]

    assert (await chat.ask_question())["code"] == "advisor_failed"
    assert (await chat.get_history())["quotaLeft"] == 10


async def test_timeout_is_not_charged(chat, resources, resume_event, monkeypatch):
    monkeypatch.setattr(resources.integrations.language_model, "total_timeout_seconds", 0.1)

    assert (await chat.ask_question())["code"] == "advisor_timeout"
    assert (await chat.get_history())["quotaLeft"] == 10


async def test_failed_stream_earns_no_xp(chat, student, model_server):
    model_server.script = CUT_OFF_SCRIPT

    await chat.ask_question()

    assert await get_xp(student) == 0


async def test_nothing_is_charged_before_the_stream_ends(chat, resume_event):
    await chat.start_stream()

    assert (await chat.get_history())["quotaLeft"] == 10


async def test_no_database_connection_is_held_during_a_stream(chat, resources, resume_event):
    await chat.start_stream()

    assert resources.engine.pool.checkedout() == 0


async def test_twenty_sockets_on_two_servers_share_the_last_message(
    student, open_chat, server_url, second_server_url, one_message_left, resume_event
):
    urls = [server_url, second_server_url] * 10
    chats = [await open_chat(student, base_url=url) for url in urls]

    first_frames = await asyncio.gather(*(chat.start_stream() for chat in chats))

    frame_types = [frame["type"] for frame in first_frames]
    assert Counter(frame_types) == {"advisor.delta": 1, "advisor.error": 19}
    resume_event.set()
    done = await chats[frame_types.index("advisor.delta")].receive_last_frame()
    assert done["quotaLeft"] == 0


async def test_concurrent_answers_are_each_charged_once(student, open_chat):
    chats = [await open_chat(student) for _ in range(12)]

    frames = await asyncio.gather(*(chat.ask_question() for chat in chats))

    quotas = [frame["quotaLeft"] for frame in frames if frame["type"] == "advisor.done"]
    assert sorted(quotas) == list(range(10))


async def test_last_message_is_usable_right_after_a_failure(chat, model_server, one_message_left):
    model_server.script = CUT_OFF_SCRIPT
    await chat.ask_question()
    model_server.reset()

    assert (await chat.ask_question())["quotaLeft"] == 0


async def test_closing_the_socket_frees_the_message_uncharged(chat, session, resume_event):
    async def is_released():
        return await session.scalar(select(Reservation.id)) is None

    await chat.start_stream()

    await chat.socket.close()

    await wait_until(is_released, timeout_seconds=20)
    assert (await chat.get_history())["quotaLeft"] == 10


async def test_closing_the_socket_closes_the_model_stream(chat, model_server, resume_event):
    async def is_stream_closed():
        return model_server.open_stream_count == 0

    await chat.start_stream()

    await chat.socket.close()

    await wait_until(is_stream_closed, timeout_seconds=10)


async def test_reservation_of_a_killed_process_expires(chat, student, session, one_message_left):
    session.add(Reservation(id=uuid4(), user_id=student.user.id, expires_at=get_now()))
    await session.commit()

    assert (await chat.ask_question())["quotaLeft"] == 0


async def test_resent_message_is_replayed_at_zero_quota(student, chat, open_chat, one_message_left):
    message_id = str(uuid4())
    done = await chat.ask_question(messageId=message_id)
    await chat.socket.close()
    reconnected_chat = await open_chat(student)

    assert await reconnected_chat.ask_question(messageId=message_id) == done


async def test_message_streaming_on_two_sockets_is_charged_once(student, open_chat, resume_event):
    message_id = str(uuid4())
    chats = [await open_chat(student) for _ in range(2)]
    for chat in chats:
        await chat.start_stream(messageId=message_id)

    resume_event.set()

    assert [(await chat.receive_last_frame())["quotaLeft"] for chat in chats] == [9, 9]


async def test_reused_message_id_with_other_text_is_a_new_question(chat):
    message_id = str(uuid4())
    await chat.ask_question("ένα", messageId=message_id)

    assert (await chat.ask_question("δύο", messageId=message_id))["quotaLeft"] == 8


async def test_uncharged_attempts_are_rate_limited(chat, model_server, one_attempt_limit):
    model_server.script = CUT_OFF_SCRIPT
    await chat.ask_question()

    assert (await chat.ask_question())["code"] == "rate_limited"


async def test_charged_answers_are_not_rate_limited(chat, one_attempt_limit):
    await chat.ask_question()

    assert (await chat.ask_question())["type"] == "advisor.done"
