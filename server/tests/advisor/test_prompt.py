from datetime import timedelta

import pytest

from dev.factories.catalogue import create_programme
from dev.factories.deadlines import create_deadline, create_system_deadline
from dev.factories.entitlements import grant_entitlement
from dev.factories.questionnaire import complete_questionnaire
from dev.factories.users import create_user
from dev.fakes.language_model import parse_facts
from dev.fakes.model_server import build_reply_script
from rota.advisor.grounding import MAX_CARDS
from rota.advisor.history import MAX_CONTEXT_EXCHANGES
from rota.advisor.prompt import measure_messages
from rota.catalogue.models import EarningsFigure
from rota.clock import get_now

MEDIAN_PAY = 1777


@pytest.fixture
def request_prompt(chat, model_server):
    async def ask_for_messages(text="Γεια", asking_chat=chat):
        await asking_chat.ask_question(text)
        return model_server.request_bodies[-1]["messages"]

    return ask_for_messages


@pytest.fixture
async def law(session):
    session.add_all(
        EarningsFigure(
            isco_code=str(code),
            statistic="median",
            gross_monthly_eur=MEDIAN_PAY,
            source="Test",
            source_year=2022,
        )
        for code in range(1, 10)
    )
    programme = await create_programme(
        session, name="Νομικής", study_field="0421", cutoffs={2025: 17000, 2026: 17500}
    )
    await session.commit()
    return programme


async def test_prompt_holds_the_cutoffs_of_the_named_programme(request_prompt, law):
    [programme] = parse_facts(await request_prompt("Βάση Νομικής;"))["named_programmes"]

    assert programme["cutoffs"] == {"gel_general": {"2025": 17000, "2026": 17500}}


async def test_prompt_holds_a_programme_added_since_the_last_question(request_prompt, session):
    await request_prompt("Γεωλογία")
    await create_programme(session, name="Γεωλογίας")
    await session.commit()

    assert parse_facts(await request_prompt("Γεωλογία"))["named_programmes"]


async def test_prompt_holds_the_profile(request_prompt, open_chat, sign_in):
    chat = await open_chat(await sign_in(exam_field=3))

    profile = parse_facts(await request_prompt(asking_chat=chat))["student"]

    assert (profile["stage"], profile["exam_field"]) == ("lyceum", 3)


async def test_prompt_omits_the_name_and_address_even_if_typed(request_prompt, open_chat, sign_in):
    chat = await open_chat(await sign_in(display_name="Ζηνοβία", email="zen@example.com"))
    await chat.ask_question("Είμαι η Ζηνοβία, zen@example.com")

    prompt = str(await request_prompt("Ζηνοβία εδώ, γράψε μου στο zen@example.com", chat))

    assert "Ζηνοβία" not in prompt
    assert "zen@example.com" not in prompt


async def test_prompt_holds_pay_with_an_active_pass(request_prompt, student, session, law):
    await grant_entitlement(session, student.user, "pass")
    await session.commit()

    assert str(MEDIAN_PAY) in str(await request_prompt("Νομική"))


async def test_prompt_omits_pay_without_a_pass(request_prompt, student, session, law):
    await grant_entitlement(session, student.user, "suggestions")
    await session.commit()

    assert str(MEDIAN_PAY) not in str(await request_prompt("Νομική"))


async def test_prompt_omits_pay_after_expiry_even_as_history(
    request_prompt, model_server, student, session, law
):
    entitlement = await grant_entitlement(session, student.user, "pass", get_now() - timedelta(1))
    await session.commit()
    model_server.script = build_reply_script(f"{MEDIAN_PAY} €")
    await request_prompt("Νομική")
    entitlement.expires_at = get_now()
    await session.commit()

    assert str(MEDIAN_PAY) not in str(await request_prompt("Νομική"))


async def test_prompt_omits_locked_matches(request_prompt, open_chat, sign_in, session):
    for _ in range(5):
        await create_programme(session, name="Φυσικής", study_field="0533")
    user = await create_user(session, stage="university")
    await complete_questionnaire(session, user, {"science": 5})
    await session.commit()

    facts = parse_facts(await request_prompt("Φυσική", await open_chat(await sign_in(user))))

    assert len(facts["top_matches"]) == 3
    assert sum("match_percent" in programme for programme in facts["named_programmes"]) == 3


async def test_prompt_holds_only_system_deadlines(request_prompt, student, session):
    await create_system_deadline(session, title="Μηχανογραφικό")
    await create_deadline(session, student.user, title="Προσωπικό")
    await session.commit()

    deadlines = parse_facts(await request_prompt())["deadlines"]

    assert [deadline["title"] for deadline in deadlines] == ["Μηχανογραφικό"]


async def test_prompt_holds_only_the_latest_exchanges(request_prompt):
    for index in range(MAX_CONTEXT_EXCHANGES + 2):
        messages = await request_prompt(str(index))

    questions = [message["content"] for message in messages if message["role"] == "user"]
    assert questions == ["1", "2", "3", "4", "5"]


async def test_prompt_stays_within_12000_characters(request_prompt, model_server, session):
    for _ in range(MAX_CARDS):
        await create_programme(session, name="Νομικής", admission_note="όρος " * 300)
        await create_system_deadline(session, title="τίτλος " * 100)
    await session.commit()
    model_server.script = build_reply_script("λέξη " * 2000)

    for _ in range(3):
        messages = await request_prompt("Νομική " * 142)

    assert measure_messages(messages) <= 12_000


async def test_prompt_counts_the_programmes_that_it_omits(request_prompt, session):
    for _ in range(MAX_CARDS + 2):
        await create_programme(session, name="Νομικής")
    await session.commit()

    assert parse_facts(await request_prompt("Νομική"))["omitted_programme_count"] == 2


async def test_named_programme_is_attached_as_a_card(chat, law):
    done = await chat.ask_question("Νομική")

    assert done["messages"][1]["programmeIds"] == [str(law.id)]


async def test_previous_programme_is_a_card_if_the_reply_cites_it(chat, model_server, law):
    await chat.ask_question("Νομική")
    model_server.script = build_reply_script("Η βάση ήταν **17.500** μόρια.")

    done = await chat.ask_question("Πόσο ήταν;")

    assert done["messages"][1]["programmeIds"] == [str(law.id)]


async def test_previous_programme_is_no_card_of_an_unrelated_reply(chat, law):
    await chat.ask_question("Νομική")

    assert (await chat.ask_question("Ευχαριστώ"))["messages"][1]["programmeIds"] == []


async def test_programme_id_selects_a_programme_that_the_text_omits(chat, law):
    done = await chat.ask_question("Πες μου για αυτό", programmeId=str(law.id))

    assert done["messages"][1]["programmeIds"] == [str(law.id)]
