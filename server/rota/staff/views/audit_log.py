from typing import Any, ClassVar

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from rota.staff.models import AuditEntry
from rota.staff.views.base import StaffView
from rota.users.models import User


class AuditLogView(StaffView, model=AuditEntry):
    name_plural = "Activity log"
    icon = "ti ti-history"
    description = "Everything that staff have done here, newest first. Entries cannot be changed."
    empty_message = "Every sign-in and action is recorded here."
    column_labels: ClassVar = {
        "action": "Action",
        "details": "Details",
        "user.email": "Concerning",
        "staff_email": "By",
        "created_at": "When",
    }
    column_list = tuple(column_labels)
    column_searchable_list = (
        AuditEntry.action,
        AuditEntry.details,
        AuditEntry.staff_email,
        User.email,
    )

    def select_rows(self) -> Select[Any]:
        return (
            select(AuditEntry)
            .outerjoin(AuditEntry.user)
            .options(selectinload(AuditEntry.user))
            .order_by(AuditEntry.created_at.desc())
        )
