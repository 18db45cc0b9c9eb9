from uuid import UUID

from fastapi import APIRouter

from rota.auth.dependencies import CurrentUser
from rota.entitlements.access import require_pass
from rota.resources import DatabaseSession
from rota.reviews import service
from rota.reviews.schemas import ReviewContent, ReviewList

router = APIRouter(tags=["reviews"])


@router.get("/programmes/{programme_id}/reviews")
async def list_reviews(
    programme_id: UUID, user: CurrentUser, session: DatabaseSession
) -> ReviewList:
    await require_pass(session, user.id)
    return await service.list_reviews(session, user.id, programme_id)


@router.put("/programmes/{programme_id}/review")
async def save_review(
    programme_id: UUID, body: ReviewContent, user: CurrentUser, session: DatabaseSession
) -> ReviewContent:
    await service.save_review(session, user.id, programme_id, body)
    await session.commit()
    return body


@router.delete("/programmes/{programme_id}/review", status_code=204)
async def delete_review(programme_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.delete_review(session, user.id, programme_id)
    await session.commit()
