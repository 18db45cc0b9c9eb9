from typing import Any
from uuid import UUID

from fastapi import APIRouter

from rota.account import export, service
from rota.account.schemas import Account, AccountUpdate
from rota.auth.dependencies import CurrentUser
from rota.gamification import service as gamification
from rota.resources import AppResources, DatabaseSession

router = APIRouter(prefix="/me", tags=["account"])


async def commit_account(session: DatabaseSession, user: CurrentUser) -> Account:
    account = await service.build_account(session, user)
    await session.commit()
    return account


@router.get("")
async def get_account(user: CurrentUser, session: DatabaseSession) -> Account:
    return await service.build_account(session, user)


@router.patch("")
async def update_account(
    body: AccountUpdate, user: CurrentUser, session: DatabaseSession
) -> Account:
    await service.update_account(session, user, body)
    return await commit_account(session, user)


@router.delete("", status_code=204)
async def delete_account(
    user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> None:
    await service.delete_account(session, resources, user)
    await session.commit()


@router.get("/export")
async def export_account(
    user: CurrentUser, session: DatabaseSession
) -> dict[str, list[dict[str, Any]]]:
    return await export.export_user_rows(session, user.id)


@router.post("/activity")
async def record_activity(user: CurrentUser, session: DatabaseSession) -> Account:
    """Called when the app opens or returns to the foreground."""
    await gamification.record_activity(session, user.id)
    return await commit_account(session, user)


@router.put("/comparisons/{comparison_id}")
async def record_comparison(
    comparison_id: UUID, user: CurrentUser, session: DatabaseSession
) -> Account:
    """The app generates `comparison_id`, so a repeated request counts once."""
    await gamification.record_comparison(session, user.id, comparison_id)
    return await commit_account(session, user)
