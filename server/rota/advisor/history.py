"""Reads and prunes a user's stored exchanges."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.advisor.models import Exchange
from rota.advisor.schemas import AdvisorMessage

MAX_LISTED_EXCHANGES = 50
MAX_CONTEXT_EXCHANGES = 4
MAX_SAFETY_EXCHANGES = 10

SELECT_NEWEST_FIRST = (
    select(Exchange)
    .where(Exchange.user_id == bindparam("user_id"))
    .order_by(Exchange.sequence_number.desc())
)
SELECT_LISTED = SELECT_NEWEST_FIRST.limit(MAX_LISTED_EXCHANGES)
SELECT_CONTEXT = SELECT_NEWEST_FIRST.where(~Exchange.is_safety_reply).limit(MAX_CONTEXT_EXCHANGES)
DELETE_OLD_SAFETY_EXCHANGES = delete(Exchange).where(
    Exchange.user_id == bindparam("user_id"),
    Exchange.question_id.in_(
        SELECT_NEWEST_FIRST.with_only_columns(Exchange.question_id)
        .where(Exchange.is_safety_reply)
        .offset(MAX_SAFETY_EXCHANGES)
    ),
)


def build_messages(exchange: Exchange) -> list[AdvisorMessage]:
    return [
        AdvisorMessage(
            id=exchange.question_id,
            role="user",
            content=exchange.question,
            programme_ids=[],
            is_safety_reply=False,
            created_at=exchange.created_at,
        ),
        AdvisorMessage(
            id=exchange.reply_id,
            role="assistant",
            content=exchange.reply,
            programme_ids=exchange.programme_ids,
            is_safety_reply=exchange.is_safety_reply,
            created_at=exchange.created_at,
        ),
    ]


async def list_messages(session: AsyncSession, user_id: UUID) -> list[AdvisorMessage]:
    """Return the latest messages, oldest first."""
    exchanges = (await session.scalars(SELECT_LISTED, {"user_id": user_id})).all()
    return [message for exchange in reversed(exchanges) for message in build_messages(exchange)]


async def list_context_exchanges(session: AsyncSession, user_id: UUID) -> list[Exchange]:
    """Return the latest exchanges that the model may see, oldest first."""
    exchanges = (await session.scalars(SELECT_CONTEXT, {"user_id": user_id})).all()
    return list(reversed(exchanges))


async def delete_old_safety_exchanges(session: AsyncSession, user_id: UUID) -> None:
    """Bound the rows of safety replies, to which no quota or rate limit applies."""
    await session.execute(DELETE_OLD_SAFETY_EXCHANGES, {"user_id": user_id})
