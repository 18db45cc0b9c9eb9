import pytest

from dev.factories.catalogue import create_programme
from dev.fakes.language_model import StandInModel


@pytest.fixture
async def request_reply(open_chat, sign_in, resources, session):
    resources.integrations.language_model = StandInModel(word_delay_seconds=0)
    await create_programme(session, name="Νομικής", cutoffs={2025: 17000, 2026: 17500})
    await session.commit()

    async def ask_for_text(question, language):
        chat = await open_chat(await sign_in(language=language))
        await chat.ask_question(question)
        return "".join(chat.deltas)

    return ask_for_text


@pytest.mark.parametrize(
    ("language", "expected"),
    [("el", "Το 2026 η βάση ήταν **17.500** μόρια."), ("en", "cut-off was **17,500** points.")],
)
async def test_reply_states_the_cutoff_in_the_user_language(request_reply, language, expected):
    assert expected in await request_reply("Νομική", language)


@pytest.mark.parametrize("question", ["Law", "Law jobs", "What suits me?", "Deadlines?", "Hello"])
async def test_reply_says_that_it_is_a_stand_in(request_reply, question):
    assert "stand-in" in await request_reply(question, "en")
