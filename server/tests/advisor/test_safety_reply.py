import pytest

from dev.factories.entitlements import use_messages
from dev.fakes.model_server import build_reply_script
from rota.advisor.history import MAX_SAFETY_EXCHANGES
from rota.advisor.safety import SAFETY_REPLIES
from rota.users.models import Language

RISK_MESSAGE = "Θέλω να πεθάνω"
GREEK_REPLY = SAFETY_REPLIES[Language.GREEK]


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("number", ["1018", "1056", "112"])
def test_reply_names_the_helpline(language, number):
    assert f"**{number}**" in SAFETY_REPLIES[language]


@pytest.mark.parametrize("language", Language)
async def test_reply_is_in_the_language_of_the_user(open_chat, sign_in, language):
    chat = await open_chat(await sign_in(language=language))

    await chat.ask_question(RISK_MESSAGE)

    assert chat.deltas == [SAFETY_REPLIES[language]]


async def test_reply_is_flagged_in_the_history(chat):
    await chat.ask_question(RISK_MESSAGE)

    assert (await chat.get_history())["items"][1]["isSafetyReply"]


async def test_reply_is_not_charged(chat):
    assert (await chat.ask_question(RISK_MESSAGE))["quotaLeft"] == 10


async def test_reply_earns_no_xp(chat, student):
    await chat.ask_question(RISK_MESSAGE)

    assert (await student.get("/me")).json()["xp"] == 0


async def test_reply_is_sent_at_zero_quota(chat, student, session):
    await use_messages(session, student.user, 10)
    await session.commit()

    assert (await chat.ask_question(RISK_MESSAGE))["messages"][1]["content"] == GREEK_REPLY


async def test_reply_is_sent_without_a_model(chat, resources):
    resources.integrations.language_model = None

    assert (await chat.ask_question(RISK_MESSAGE))["messages"][1]["content"] == GREEK_REPLY


async def test_reply_interrupts_a_running_stream(chat, resume_event):
    await chat.start_stream()

    assert (await chat.ask_question(RISK_MESSAGE))["messages"][1]["content"] == GREEK_REPLY


async def test_exchange_never_reaches_the_model(chat, model_server):
    await chat.ask_question(RISK_MESSAGE)

    await chat.ask_question("Γεια")

    [request_body] = model_server.request_bodies
    assert request_body["messages"][1:] == [{"role": "user", "content": "Γεια"}]


async def test_marker_from_the_model_is_replaced_by_the_reply(chat, model_server):
    model_server.script = build_reply_script("\n", "[SAF", "ETY]", "\n")

    await chat.ask_question()

    assert chat.deltas == [GREEK_REPLY]


async def test_marker_from_the_model_is_not_charged(chat, model_server):
    model_server.script = build_reply_script("[SAFETY]")

    assert (await chat.ask_question())["quotaLeft"] == 10


async def test_text_that_starts_like_the_marker_is_forwarded(chat, model_server):
    model_server.script = build_reply_script("[", "1] και ", "[")

    await chat.ask_question()

    assert "".join(chat.deltas) == "[1] και ["


async def test_only_old_safety_exchanges_are_deleted(chat):
    await chat.ask_question("Γεια")

    for _ in range(MAX_SAFETY_EXCHANGES + 1):
        await chat.ask_question(RISK_MESSAGE)

    questions = [item["content"] for item in (await chat.get_history())["items"][::2]]
    assert questions == ["Γεια", *[RISK_MESSAGE] * MAX_SAFETY_EXCHANGES]
