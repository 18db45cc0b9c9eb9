"""Answers a question. Each step is its own transaction, so none is open while the model streams."""

from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from rota.advisor.grounding import Grounding, load_grounding, select_card_ids
from rota.advisor.history import build_messages, delete_old_safety_exchanges
from rota.advisor.models import Exchange
from rota.advisor.prompt import build_prompt
from rota.advisor.reservations import release_reservation, reserve_message
from rota.advisor.safety import SAFETY_MARKER, SAFETY_REPLIES, MarkerFilter, needs_safety_reply
from rota.advisor.schemas import Answer, Question
from rota.database import SessionFactory
from rota.entitlements.access import get_access
from rota.entitlements.quota import charge_message
from rota.errors import UnavailableError
from rota.gamification.models import XpKind
from rota.gamification.service import award_xp
from rota.integrations.language_model import LanguageModel, TextCallback
from rota.users.models import User
from rota.users.service import lock_user


def build_exchange(user: User, question: Question, reply: str) -> Exchange:
    return Exchange(
        user_id=user.id, question_id=question.message_id, question=question.text, reply=reply
    )


async def build_uncharged_answer(session: AsyncSession, exchange: Exchange) -> Answer:
    access = await get_access(session, exchange.user_id)
    return Answer(quota_left=access.quota_left, messages=build_messages(exchange))


async def record_exchange(session: AsyncSession, exchange: Exchange) -> Answer:
    """Store `exchange` with its charge and XP, unless another socket has stored it first."""
    await lock_user(session, exchange.user_id)
    if stored := await session.get(Exchange, (exchange.user_id, exchange.question_id)):
        return await build_uncharged_answer(session, stored)
    session.add(exchange)
    await session.flush()
    if exchange.is_safety_reply:
        await delete_old_safety_exchanges(session, exchange.user_id)
        return await build_uncharged_answer(session, exchange)
    quota_left = await charge_message(session, exchange.user_id)
    await award_xp(session, exchange.user_id, XpKind.ADVISOR_QUESTION, exchange.question_id)
    return Answer(quota_left=quota_left, messages=build_messages(exchange))


async def send_safety_reply(user: User, question: Question, on_text: TextCallback) -> Exchange:
    exchange = build_exchange(user, question, SAFETY_REPLIES[user.language])
    exchange.is_safety_reply = True
    await on_text(exchange.reply)
    return exchange


async def stream_model_reply(
    model: LanguageModel, grounding: Grounding, question: Question, on_text: TextCallback
) -> Exchange:
    marker_filter = MarkerFilter(on_text)
    prompt = build_prompt(grounding, question.text)
    reply = await model.stream_reply(prompt, marker_filter.forward_text)
    if SAFETY_MARKER in reply:
        return await send_safety_reply(grounding.user, question, on_text)
    await marker_filter.flush_text()
    exchange = build_exchange(grounding.user, question, reply)
    exchange.had_pass = grounding.has_pass
    exchange.programme_ids = select_card_ids(grounding, reply)
    return exchange


async def answer_with_model(
    session_factory: SessionFactory,
    model: LanguageModel,
    user: User,
    question: Question,
    on_text: TextCallback,
) -> Answer:
    reservation_id = uuid4()
    try:
        async with session_factory.begin() as session:
            access = await reserve_message(
                session, user.id, reservation_id, model.total_timeout_seconds
            )
            grounding = await load_grounding(session, user, access.has_pass, question)
        exchange = await stream_model_reply(model, grounding, question, on_text)
        async with session_factory.begin() as session:
            answer = await record_exchange(session, exchange)
            await release_reservation(session, user.id, reservation_id)
    # BaseException includes the cancellation that follows a closed socket.
    except BaseException:
        async with session_factory.begin() as session:
            await release_reservation(session, user.id, reservation_id)
        raise
    return answer


async def answer_question(
    session_factory: SessionFactory,
    model: LanguageModel | None,
    user_id: UUID,
    question: Question,
    on_text: TextCallback,
) -> Answer:
    """Pass the reply to `on_text` as it is produced, and return it once it is committed."""
    async with session_factory() as session:
        user = await session.get_one(User, user_id)
        stored = await session.get(Exchange, (user_id, question.message_id))
    if stored and stored.question != question.text:
        stored, question = None, question.model_copy(update={"message_id": uuid4()})

    if stored:
        exchange = stored
        await on_text(stored.reply)
    elif needs_safety_reply(question.text):
        exchange = await send_safety_reply(user, question, on_text)
    elif model is None:
        raise UnavailableError("advisor_unavailable", "LLM_BASE_URL is not set.")
    else:
        return await answer_with_model(session_factory, model, user, question, on_text)
    async with session_factory.begin() as session:
        return await record_exchange(session, exchange)
