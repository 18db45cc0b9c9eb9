from uuid import UUID

from fastapi import APIRouter

from rota.auth.dependencies import CurrentUser
from rota.careers import service
from rota.careers.schemas import Careers
from rota.catalogue.service import get_catalogue
from rota.entitlements.access import require_pass
from rota.resources import DatabaseSession

router = APIRouter(tags=["careers"])


@router.get("/programmes/{programme_id}/careers")
async def get_careers(programme_id: UUID, user: CurrentUser, session: DatabaseSession) -> Careers:
    await require_pass(session, user.id)
    catalogue = await get_catalogue(session)
    return service.get_careers(catalogue, catalogue.get_programme(programme_id))
