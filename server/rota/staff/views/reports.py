from typing import Any, ClassVar

from sqladmin import expose
from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload
from starlette.requests import Request
from starlette.responses import Response

from rota.clock import format_athens_time
from rota.reports import service
from rota.reports.models import Report
from rota.staff.audit import log_action
from rota.staff.context import begin_transaction
from rota.staff.models import StaffAction
from rota.staff.views.base import StaffView, Tabs
from rota.users.models import User


def format_user(user: User | None) -> str:
    return f"{user.display_name or 'No name'} ({user.email})" if user else "Deleted account"


class ReportView(StaffView, model=Report):
    name = "Report"
    icon = "ti ti-flag"
    description = "Reviews and calls that students have reported."
    empty_message = "Students report a review or a call in the app."
    overview_tab = "Open"
    can_view_details = True
    details_template = "report.html"
    column_labels: ClassVar = {
        "reason": "Reason",
        "review_body": "Review as reported",
        "kind": "About",
        "mentor": "Mentor",
        "created_at": "Reported",
        "status": "Status",
        "reporter": "Reported by",
        "booking.starts_at": "Call time",
        "booking.state": "Call state",
        "resolved_at": "Resolved",
    }
    column_list = ("reason", "kind", "mentor", "created_at", "status")
    column_details_list = tuple(column_labels)
    column_formatters: ClassVar = {
        "mentor": lambda report, _: format_user(report.mentor),
        "reporter": lambda report, _: format_user(report.reporter),
        "status": lambda report, _: "Resolved" if report.resolved_at else "Open",
    }
    column_formatters_detail = column_formatters
    column_searchable_list = (Report.reason, User.display_name, User.email)

    def select_rows(self) -> Select[Any]:
        return (
            select(Report)
            .outerjoin(Report.mentor)
            .options(
                selectinload(Report.mentor),
                selectinload(Report.reporter),
                selectinload(Report.booking),
            )
            .order_by(Report.resolved_at.desc(), Report.created_at)
        )

    def build_tabs(self) -> Tabs:
        return {"Open": Report.resolved_at.is_(None), "Resolved": Report.resolved_at.is_not(None)}

    @expose("/resolve/{pk}", methods=["POST"])
    async def resolve_report(self, request: Request) -> Response:
        await self.commit_resolution(request, remove_review=False)
        return self.redirect_to_list(request, "Report resolved.")

    @expose("/remove-review/{pk}", methods=["POST"])
    async def remove_review(self, request: Request) -> Response:
        await self.commit_resolution(request, remove_review=True)
        return self.redirect_to_list(request, "Review removed and report resolved.")

    async def commit_resolution(self, request: Request, remove_review: bool) -> None:
        report = await self.get_object_for_details(request)
        action = StaffAction.REMOVED_REVIEW if remove_review else StaffAction.RESOLVED_REPORT
        details = f"Report about a {report.kind}, made on {format_athens_time(report.created_at)}"
        async with begin_transaction(request) as session:
            await service.resolve_report(session, report.id, remove_review)
            log_action(session, request, action, details, report.mentor_id)
