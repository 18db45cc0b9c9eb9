from fastapi import APIRouter

from rota.auth.dependencies import CurrentUser
from rota.reports import service
from rota.reports.schemas import ReportInput
from rota.resources import DatabaseSession

router = APIRouter(tags=["reviews"])


@router.post("/reports", status_code=204)
async def create_report(body: ReportInput, user: CurrentUser, session: DatabaseSession) -> None:
    await service.create_report(session, user.id, body)
    await session.commit()
