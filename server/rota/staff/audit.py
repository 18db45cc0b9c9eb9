"""The log of staff actions."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request

from rota.staff.models import AuditEntry, StaffAction


def log_action(
    session: AsyncSession,
    request: Request,
    action: StaffAction,
    details: str = "",
    user_id: UUID | None = None,
) -> None:
    """Add an entry to the action's own transaction. `user_id` is the user whom it concerns."""
    staff_email = request.state.staff_email
    session.add(
        AuditEntry(staff_email=staff_email, action=action, details=details, user_id=user_id)
    )
