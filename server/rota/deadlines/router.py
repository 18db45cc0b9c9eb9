from uuid import UUID

from fastapi import APIRouter

from rota.auth.dependencies import CurrentUser
from rota.deadlines import service
from rota.deadlines.schemas import DeadlineInput, DeadlineItem, DeadlineList, DoneInput
from rota.resources import DatabaseSession

router = APIRouter(tags=["deadlines"])


@router.get("/deadlines")
async def list_deadlines(user: CurrentUser, session: DatabaseSession) -> DeadlineList:
    """The user's own deadlines and the system deadlines that apply to them, earliest first."""
    return DeadlineList(items=await service.list_deadlines(session, user.id))


@router.put("/deadlines/{deadline_id}")
async def save_deadline(
    deadline_id: UUID, body: DeadlineInput, user: CurrentUser, session: DatabaseSession
) -> DeadlineItem:
    """The app generates `deadline_id`, so a replayed request creates no duplicate."""
    item = await service.save_deadline(session, user.id, deadline_id, body)
    await session.commit()
    return item


@router.delete("/deadlines/{deadline_id}", status_code=204)
async def delete_deadline(deadline_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Also succeeds if the deadline is already deleted."""
    await service.delete_deadline(session, user.id, deadline_id)
    await session.commit()


@router.put("/deadlines/{deadline_id}/done")
async def set_deadline_done(
    deadline_id: UUID, body: DoneInput, user: CurrentUser, session: DatabaseSession
) -> DeadlineItem:
    item = await service.set_done(session, user.id, deadline_id, body.done)
    await session.commit()
    return item
