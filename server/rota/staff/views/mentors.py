import asyncio
from typing import Any, ClassVar

from sqladmin import expose
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import FileResponse, Response

from rota.catalogue.models import Programme
from rota.mentors import moderation
from rota.mentors.models import Mentor, MentorStatus
from rota.mentors.proofs import get_proof_path
from rota.staff.audit import log_action
from rota.staff.context import begin_transaction, get_console_resources, render_page
from rota.staff.forms import RejectionForm
from rota.staff.models import StaffAction
from rota.staff.views.base import StaffView, Tabs, format_enum
from rota.users.models import User


def log_mentor_action(
    session: AsyncSession, request: Request, action: StaffAction, mentor: Mentor
) -> None:
    log_action(session, request, action, str(mentor.programme), mentor.user_id)


class MentorView(StaffView, model=Mentor):
    name = "Mentor application"
    icon = "ti ti-user-check"
    description = "Check that each applicant studies where they say, then approve or reject."
    empty_message = "Students apply from their profile in the app."
    overview_tab = "Pending"
    can_view_details = True
    details_template = "mentor.html"
    column_labels: ClassVar = {
        "user.display_name": "Applicant",
        "user.email": "E-mail",
        "programme.name": "Programme",
        "programme.institution": "Institution",
        "submitted_at": "Submitted",
        "status": "Status",
        "bio": "Bio",
        "rejection_reason": "Rejected because",
    }
    column_list = ("user.display_name", "user.email", "programme.name", "submitted_at", "status")
    column_details_list = tuple(column_labels)
    column_searchable_list = (User.display_name, User.email, Programme.name, Programme.institution)

    def select_rows(self) -> Select[Any]:
        return (
            select(Mentor)
            .join(Mentor.user)
            .join(Mentor.programme)
            .options(selectinload(Mentor.user), selectinload(Mentor.programme))
            .order_by(Mentor.submitted_at)
        )

    def build_tabs(self) -> Tabs:
        return {format_enum(status): Mentor.status == status for status in MentorStatus}

    async def details_context(self, request: Request) -> dict[str, Any]:
        return {"form": RejectionForm()}

    @expose("/proof/{pk}")
    async def download_proof(self, request: Request) -> Response:
        mentor = await self.get_object_for_details(request)
        path = get_proof_path(get_console_resources(request).settings, mentor)
        if not await asyncio.to_thread(path.is_file):
            raise HTTPException(404, "The proof is missing from the server's upload directory.")
        async with begin_transaction(request) as session:
            log_mentor_action(session, request, StaffAction.DOWNLOADED_PROOF, mentor)
        return FileResponse(path, filename=f"proof-of-enrolment{path.suffix}")

    @expose("/approve/{pk}", methods=["POST"])
    async def approve_application(self, request: Request) -> Response:
        mentor = await self.get_object_for_details(request)
        resources = get_console_resources(request)
        async with begin_transaction(request) as session:
            await moderation.approve_application(session, resources, mentor.user_id)
            log_mentor_action(session, request, StaffAction.APPROVED_APPLICATION, mentor)
        return self.redirect_to_list(request, "Application approved. The applicant gets an e-mail.")

    @expose("/reject/{pk}", methods=["POST"])
    async def reject_application(self, request: Request) -> Response:
        mentor = await self.get_object_for_details(request)
        form = RejectionForm(await request.form())
        if not form.validate():
            return await render_page(
                request, self.details_template, 400, model_view=self, model=mentor, form=form
            )
        resources = get_console_resources(request)
        async with begin_transaction(request) as session:
            await moderation.reject_application(
                session, resources, mentor.user_id, form.reason.data
            )
            log_mentor_action(session, request, StaffAction.REJECTED_APPLICATION, mentor)
        return self.redirect_to_list(request, "Application rejected. The applicant gets an e-mail.")

    @expose("/suspend/{pk}", methods=["POST"])
    async def suspend_mentor(self, request: Request) -> Response:
        mentor = await self.get_object_for_details(request)
        async with begin_transaction(request) as session:
            await moderation.suspend_mentor(session, mentor.user_id)
            log_mentor_action(session, request, StaffAction.SUSPENDED_MENTOR, mentor)
        return self.redirect_to_list(request, "Mentor suspended. Their calls are cancelled.")
