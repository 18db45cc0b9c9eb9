from fastapi import APIRouter

from rota.auth.dependencies import CurrentUser
from rota.reminders import service
from rota.reminders.schemas import ReminderIds, ReminderList
from rota.resources import DatabaseSession

router = APIRouter(prefix="/reminders", tags=["deadlines"])


@router.get("")
async def list_unread_reminders(user: CurrentUser, session: DatabaseSession) -> ReminderList:
    """At most one per deadline, earliest deadline first."""
    return ReminderList(items=await service.list_unread_reminders(session, user.id))


@router.post("/read", status_code=204)
async def mark_reminders_read(
    body: ReminderIds, user: CurrentUser, session: DatabaseSession
) -> None:
    """Unknown ids are ignored."""
    await service.mark_reminders_read(session, user.id, body.ids)
    await session.commit()
