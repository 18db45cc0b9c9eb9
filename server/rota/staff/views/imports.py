from typing import Any, ClassVar
from uuid import uuid4

from sqladmin import expose
from sqladmin.authentication import login_required
from sqlalchemy import Select, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from rota.staff.audit import log_action
from rota.staff.context import begin_transaction, get_console_resources, render_page
from rota.staff.forms import UploadForm
from rota.staff.import_files import delete_import_files, get_import_directory
from rota.staff.import_queue import UNDECIDED_STATUSES
from rota.staff.models import CatalogueImport, ImportStatus, StaffAction
from rota.staff.views.base import StaffView, Tabs
from rota.uploads import save_upload


def format_file_names(upload: CatalogueImport) -> str:
    return ", ".join(upload.file_names)


class ImportView(StaffView, model=CatalogueImport):
    name = "Catalogue import"
    icon = "ti ti-file-upload"
    description = (
        "New cut-offs, programmes and other data. Students see them as soon as they are imported."
    )
    empty_message = "Add an import to upload the ministry's workbooks or CSV files."
    overview_tab = "Awaiting a decision"
    can_create = can_view_details = True
    form = UploadForm
    create_template = "upload.html"
    details_template = "import.html"
    column_labels: ClassVar = {
        "file_names": "Files",
        "staff_email": "Uploaded by",
        "created_at": "Uploaded",
        "status": "Status",
    }
    column_list = column_details_list = tuple(column_labels)
    column_formatters: ClassVar = {"file_names": lambda upload, _: format_file_names(upload)}
    column_formatters_detail = column_formatters
    column_searchable_list = (CatalogueImport.file_names, CatalogueImport.staff_email)

    def select_rows(self) -> Select[Any]:
        return select(CatalogueImport).order_by(CatalogueImport.created_at.desc())

    def build_tabs(self) -> Tabs:
        return {
            "All": true(),
            "Awaiting a decision": CatalogueImport.status.in_(UNDECIDED_STATUSES),
        }

    def redirect_to_details(self, request: Request, upload: CatalogueImport) -> Response:
        url = request.url_for("admin:details", identity=self.identity, pk=upload.id)
        return RedirectResponse(url, 303)

    async def lock_undecided_import(
        self, session: AsyncSession, request: Request
    ) -> CatalogueImport:
        upload: CatalogueImport | None = await session.scalar(
            self.details_query(request).with_for_update()
        )
        if upload is None or upload.status not in UNDECIDED_STATUSES:
            raise HTTPException(409, "This import is no longer awaiting a decision.")
        return upload

    @login_required
    async def upload_files(self, request: Request) -> Response:
        """Handle the POST of SQLAdmin's create page, on a route with a higher body limit."""
        async with request.form() as form_data:
            form = UploadForm(form_data)
            if not form.validate():
                return await render_page(
                    request, self.create_template, 400, model_view=self, form=form
                )
            upload = CatalogueImport(
                id=uuid4(),
                staff_email=request.state.staff_email,
                file_names=[file.filename for file in form.files.data],
                is_dry_run=form.is_dry_run.data,
            )
            directory = get_import_directory(get_console_resources(request).settings, upload.id)
            for file in form.files.data:
                await save_upload(file, directory / file.filename)
        details = format_file_names(upload) + (" (dry run)" if upload.is_dry_run else "")
        async with begin_transaction(request) as session:
            session.add(upload)
            log_action(session, request, StaffAction.UPLOADED_IMPORT, details)
        return self.redirect_to_details(request, upload)

    @expose("/apply/{pk}", methods=["POST"])
    async def apply_import(self, request: Request) -> Response:
        return await self.requeue_import(request, is_deactivation_confirmed=False)

    @expose("/confirm/{pk}", methods=["POST"])
    async def confirm_deactivation(self, request: Request) -> Response:
        return await self.requeue_import(request, is_deactivation_confirmed=True)

    async def requeue_import(self, request: Request, is_deactivation_confirmed: bool) -> Response:
        action = (
            StaffAction.CONFIRMED_DEACTIVATION
            if is_deactivation_confirmed
            else StaffAction.APPLIED_IMPORT
        )
        async with begin_transaction(request) as session:
            upload = await self.lock_undecided_import(session, request)
            upload.status = ImportStatus.QUEUED
            upload.is_dry_run = False
            upload.is_deactivation_confirmed = is_deactivation_confirmed
            upload.attempt_count = 0
            upload.report = None
            log_action(session, request, action, format_file_names(upload))
        return self.redirect_to_details(request, upload)

    @expose("/discard/{pk}", methods=["POST"])
    async def discard_import(self, request: Request) -> Response:
        async with begin_transaction(request) as session:
            upload = await self.lock_undecided_import(session, request)
            upload.status = ImportStatus.DISCARDED
            log_action(session, request, StaffAction.DISCARDED_IMPORT, format_file_names(upload))
        await delete_import_files(get_console_resources(request).settings, upload.id)
        return self.redirect_to_list(request, "Import discarded. The catalogue is unchanged.")
