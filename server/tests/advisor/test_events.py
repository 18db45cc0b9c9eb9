import logging
from uuid import uuid4

import pytest

from dev.fakes.model_server import encode_delta
from rota.advisor.history import MAX_LISTED_EXCHANGES
from rota.advisor.models import Exchange


async def test_reply_streams_as_deltas(chat):
    await chat.ask_question()

    assert chat.deltas == ["Καλή ", "επιτυχία!"]


async def test_done_frame_holds_both_messages(chat):
    done = await chat.ask_question("Γεια")

    assert [(message["role"], message["content"]) for message in done["messages"]] == [
        ("user", "Γεια"),
        ("assistant", "Καλή επιτυχία!"),
    ]


async def test_message_id_becomes_the_id_of_the_user_message(chat):
    message_id = str(uuid4())

    done = await chat.ask_question(messageId=message_id)

    assert done["messages"][0]["id"] == message_id


async def test_question_of_1000_characters_is_answered(chat):
    assert (await chat.ask_question("α" * 1000))["type"] == "advisor.done"


@pytest.mark.parametrize("text", ["", " \n", "α" * 1001, "a\x00", None, 7], ids=range(6))
async def test_invalid_text_is_rejected(chat, text):
    assert await chat.ask_question(text) == {"type": "advisor.error", "code": "invalid_input"}


async def test_question_without_a_model_is_unavailable(chat, resources):
    resources.integrations.language_model = None

    assert (await chat.ask_question())["code"] == "advisor_unavailable"


async def test_second_question_during_a_stream_is_refused(chat, resume_event):
    await chat.start_stream()

    assert (await chat.ask_question())["code"] == "advisor_busy"


async def test_socket_answers_again_after_a_model_outage(chat, model_server):
    model_server.status_code = 503
    await chat.ask_question()
    model_server.reset()

    assert (await chat.ask_question())["type"] == "advisor.done"


async def test_new_user_without_a_model_has_an_empty_history(student):
    response = await student.get("/advisor/messages")

    assert response.json() == {"items": [], "quotaLeft": 10, "isAvailable": False}


async def test_history_reports_a_configured_model(chat):
    assert (await chat.get_history())["isAvailable"]


async def test_history_lists_messages_oldest_first(chat):
    first = await chat.ask_question("ένα")
    second = await chat.ask_question("δύο")

    assert (await chat.get_history())["items"] == first["messages"] + second["messages"]


async def test_history_is_limited_to_the_latest_messages(chat, student, session):
    session.add_all(
        Exchange(user_id=student.user.id, question_id=uuid4(), question=str(index), reply="-")
        for index in range(MAX_LISTED_EXCHANGES + 1)
    )
    await session.commit()

    items = (await chat.get_history())["items"]

    assert (len(items), items[0]["content"]) == (100, "1")


async def test_history_omits_a_failed_question(chat, model_server):
    model_server.script = [encode_delta(content="Μισή")]

    await chat.ask_question()

    assert (await chat.get_history())["items"] == []


async def test_history_omits_the_messages_of_another_user(chat, open_chat, sign_in):
    other_chat = await open_chat(await sign_in())

    await other_chat.ask_question()

    assert (await chat.get_history())["items"] == []


async def test_message_id_of_another_user_replays_nothing(chat, open_chat, sign_in):
    message_id = str(uuid4())
    other_chat = await open_chat(await sign_in())
    other_done = await other_chat.ask_question(messageId=message_id)

    done = await chat.ask_question(messageId=message_id)

    assert done["messages"][1]["id"] != other_done["messages"][1]["id"]


async def test_logs_hold_no_chat_text(chat, model_server, caplog):
    caplog.set_level(logging.INFO)
    await chat.ask_question("private words")
    model_server.status_code = 400

    await chat.ask_question("private words")

    assert "private words" not in caplog.text
