from fastapi import APIRouter

from rota.advisor.history import list_messages
from rota.advisor.schemas import AdvisorHistory
from rota.auth.dependencies import CurrentUser
from rota.entitlements.access import get_access
from rota.resources import AppResources, DatabaseSession

router = APIRouter(tags=["advisor"])


@router.get("/advisor/messages")
async def list_advisor_messages(
    user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> AdvisorHistory:
    access = await get_access(session, user.id)
    return AdvisorHistory(
        items=await list_messages(session, user.id),
        quota_left=access.quota_left,
        is_available=resources.integrations.language_model is not None,
    )
