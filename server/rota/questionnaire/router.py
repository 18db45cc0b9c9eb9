from typing import Annotated

from fastapi import APIRouter, Path

from rota.auth.dependencies import CurrentUser
from rota.questionnaire import service
from rota.questionnaire.items import load_items
from rota.questionnaire.models import ITEM_COUNT
from rota.questionnaire.schemas import AnswerUpdate, Questionnaire
from rota.resources import DatabaseSession
from rota.users.models import Language

router = APIRouter(prefix="/questionnaire", tags=["questionnaire"])

ItemId = Annotated[int, Path(ge=1, le=ITEM_COUNT)]


@router.get("")
async def get_questionnaire(
    user: CurrentUser, session: DatabaseSession, language: Language | None = None
) -> Questionnaire:
    """`language` defaults to the user's."""
    return Questionnaire(
        items=load_items(language or user.language),
        answers=await service.get_answers(session, user.id),
    )


@router.put("/answers/{item_id}", status_code=204)
async def save_answer(
    item_id: ItemId, body: AnswerUpdate, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.save_answer(session, user.id, item_id, body.value)
    await session.commit()


@router.delete("/answers", status_code=204)
async def delete_answers(user: CurrentUser, session: DatabaseSession) -> None:
    """Start a retake. The current matches stay until the next submission."""
    await service.delete_answers(session, user.id)
    await session.commit()


@router.post("/submit", status_code=204)
async def submit_answers(user: CurrentUser, session: DatabaseSession) -> None:
    await service.submit_answers(session, user.id)
    await session.commit()
