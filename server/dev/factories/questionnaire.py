from collections.abc import Mapping

from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_now
from rota.questionnaire.items import load_items
from rota.questionnaire.service import UPSERT_ANSWER, submit_answers
from rota.users.models import User

NEUTRAL_ANSWER = 3


async def complete_questionnaire(
    session: AsyncSession, user: User, answer_by_dimension: Mapping[str, int]
) -> None:
    """Answer every item with its dimension's value (1 to 5, by default 3), and submit."""
    rows = [
        {
            "user_id": user.id,
            "item_id": item.id,
            "value": answer_by_dimension.get(item.dimension, NEUTRAL_ANSWER),
            "updated_at": get_now(),
        }
        for item in load_items(user.language)
    ]
    await session.execute(UPSERT_ANSWER, rows)
    await submit_answers(session, user.id)
    await session.flush()
