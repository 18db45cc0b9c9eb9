from uuid import UUID

from fastapi import APIRouter

from rota.auth.dependencies import CurrentUser
from rota.resources import DatabaseSession
from rota.shortlist import grades, service
from rota.shortlist.schemas import Grades, Shortlist

router = APIRouter(tags=["shortlist"])


@router.get("/grades")
async def get_grades(user: CurrentUser, session: DatabaseSession) -> Grades:
    return await grades.get_grades(session, user.id)


@router.put("/grades")
async def save_grades(body: Grades, user: CurrentUser, session: DatabaseSession) -> Grades:
    """Replaces all stored grades."""
    await grades.save_grades(session, user.id, body)
    await session.commit()
    return body


@router.get("/shortlist")
async def get_shortlist(user: CurrentUser, session: DatabaseSession) -> Shortlist:
    return Shortlist(programme_ids=await service.list_programme_ids(session, user.id))


@router.put("/shortlist")
async def reorder_shortlist(
    body: Shortlist, user: CurrentUser, session: DatabaseSession
) -> Shortlist:
    """Only reorders: unknown ids are ignored, and omitted ones are kept at the end."""
    programme_ids = await service.reorder_programmes(session, user.id, body.programme_ids)
    await session.commit()
    return Shortlist(programme_ids=programme_ids)


@router.put("/shortlist/{programme_id}")
async def add_to_shortlist(
    programme_id: UUID, user: CurrentUser, session: DatabaseSession
) -> Shortlist:
    """Appends the programme, unless it is already in the shortlist."""
    programme_ids = await service.append_programme(session, user.id, programme_id)
    await session.commit()
    return Shortlist(programme_ids=programme_ids)


@router.delete("/shortlist/{programme_id}")
async def remove_from_shortlist(
    programme_id: UUID, user: CurrentUser, session: DatabaseSession
) -> Shortlist:
    programme_ids = await service.remove_programme(session, user.id, programme_id)
    await session.commit()
    return Shortlist(programme_ids=programme_ids)
