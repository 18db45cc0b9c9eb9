"""Saves answers, and converts a complete set of them to the six dimension scores."""

from collections.abc import Mapping, Sequence
from statistics import fmean
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_now
from rota.errors import ConflictError
from rota.gamification.models import BadgeCode, XpKind
from rota.gamification.service import award_badge, award_xp
from rota.questionnaire.items import load_items
from rota.questionnaire.models import MAX_ANSWER, MIN_ANSWER, QuestionnaireAnswer
from rota.questionnaire.schemas import QuestionItem
from rota.study_fields.schemas import Dimension
from rota.users.service import lock_user

# The id is constant, so a retake earns no XP and nothing rewards answering at random.
XP_ACTION_ID = "first_submission"

SELECT_ANSWERS = select(QuestionnaireAnswer.item_id, QuestionnaireAnswer.value).where(
    QuestionnaireAnswer.user_id == bindparam("user_id")
)
INSERT_ANSWER = insert(QuestionnaireAnswer)
UPSERT_ANSWER = INSERT_ANSWER.on_conflict_do_update(
    index_elements=["user_id", "item_id"],
    set_={"value": INSERT_ANSWER.excluded.value, "updated_at": INSERT_ANSWER.excluded.updated_at},
)


async def get_answers(session: AsyncSession, user_id: UUID) -> dict[int, int]:
    """Return the saved values by item id."""
    rows = await session.execute(SELECT_ANSWERS, {"user_id": user_id})
    return {row.item_id: row.value for row in rows}


async def save_answer(session: AsyncSession, user_id: UUID, item_id: int, value: int) -> None:
    await lock_user(session, user_id)
    await session.execute(
        UPSERT_ANSWER,
        {"user_id": user_id, "item_id": item_id, "value": value, "updated_at": get_now()},
    )


async def delete_answers(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(QuestionnaireAnswer).where(QuestionnaireAnswer.user_id == user_id))


def compute_dimension_scores(
    items: Sequence[QuestionItem], answers: Mapping[int, int]
) -> dict[str, float]:
    """Scale the mean answer of each dimension to the range 0 to 1."""
    scores = {}
    for dimension in Dimension:
        mean_answer = fmean(answers[item.id] for item in items if item.dimension == dimension)
        scores[dimension.value] = (mean_answer - MIN_ANSWER) / (MAX_ANSWER - MIN_ANSWER)
    return scores


async def submit_answers(session: AsyncSession, user_id: UUID) -> None:
    """Replace the user's dimension scores with those of the saved answers."""
    user = await lock_user(session, user_id)
    items = load_items(user.language)
    answers = await get_answers(session, user_id)
    missing_item_ids = [item.id for item in items if item.id not in answers]
    if missing_item_ids:
        raise ConflictError("questionnaire_incomplete", f"Items {missing_item_ids} have no answer.")
    user.dimension_scores = compute_dimension_scores(items, answers)
    await award_xp(session, user_id, XpKind.QUESTIONNAIRE, XP_ACTION_ID)
    await award_badge(session, user_id, BadgeCode.FIRST_QUESTIONNAIRE)
