from typing import Any, ClassVar

from sqladmin import expose
from sqladmin.exceptions import ModelValidationError
from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from rota.clock import format_athens_time, get_now
from rota.deadlines.models import Deadline
from rota.staff.audit import log_action
from rota.staff.context import begin_transaction
from rota.staff.forms import DeadlineForm
from rota.staff.models import StaffAction
from rota.staff.views.base import StaffView, Tabs


def format_audience(deadline: Deadline) -> str:
    return f"Candidates of {deadline.exam_year}" if deadline.exam_year else "Everyone"


def describe_deadline(deadline: Deadline) -> str:
    titles = " / ".join(filter(None, [deadline.title, deadline.title_en]))
    flag = "; exam start" if deadline.is_exam_start else ""
    return f"{titles} ({format_athens_time(deadline.due_at)}; {format_audience(deadline)}{flag})"


async def validate_exam_start(
    session: AsyncSession, deadline: Deadline, exam_year: int | None
) -> None:
    if exam_year is None:
        raise ModelValidationError(exam_year="The start of the exams needs an exam year.")
    exam_start = await session.scalar(
        select(Deadline).where(Deadline.is_exam_start, Deadline.exam_year == exam_year)
    )
    if exam_start is not None and exam_start is not deadline:
        raise ModelValidationError(
            is_exam_start=f"“{exam_start.title}” is already the start of the {exam_year} exams."
        )


class DeadlineView(StaffView, model=Deadline):
    name = "System deadline"
    icon = "ti ti-calendar-event"
    description = "Dates in students' calendars, with reminders 7 days and 1 day before."
    empty_message = "Add a deadline when the ministry announces a date."
    overview_tab = "Upcoming"
    can_create = can_edit = True
    form = DeadlineForm
    create_template = edit_template = "deadline.html"
    column_labels: ClassVar = {
        "title": "Title",
        "title_en": "English title",
        "due_at": "Due (Athens time)",
        "exam_year": "Shown to",
        "is_exam_start": "Exam start",
    }
    column_list = tuple(column_labels)
    column_formatters: ClassVar = {"exam_year": lambda deadline, _: format_audience(deadline)}
    column_searchable_list = (Deadline.title, Deadline.title_en)

    def select_rows(self) -> Select[Any]:
        return select(Deadline).where(Deadline.user_id.is_(None)).order_by(Deadline.due_at)

    def build_tabs(self) -> Tabs:
        return {"Upcoming": Deadline.due_at >= get_now(), "Past": Deadline.due_at < get_now()}

    async def on_model_change(
        self,
        data: dict[str, Any],
        model: Deadline,
        is_created: bool,
        request: Request,
        session: Any = None,
    ) -> None:
        if data["is_exam_start"]:
            await validate_exam_start(session, model, data["exam_year"])
        details = describe_deadline(Deadline(**data))
        if is_created:
            log_action(session, request, StaffAction.ADDED_DEADLINE, details)
        else:
            details = f"{describe_deadline(model)} → {details}"
            log_action(session, request, StaffAction.EDITED_DEADLINE, details)

    @expose("/delete/{pk}", methods=["POST"])
    async def delete_deadline(self, request: Request) -> Response:
        deadline = await self.get_object_for_details(request)
        async with begin_transaction(request) as session:
            await session.execute(delete(Deadline).where(Deadline.id == deadline.id))
            log_action(session, request, StaffAction.DELETED_DEADLINE, describe_deadline(deadline))
        return self.redirect_to_list(request, "System deadline deleted.")
