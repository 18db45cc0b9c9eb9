"""Assembles the staff console at /staff."""

from pathlib import Path

from fastapi import FastAPI
from sqladmin import Admin
from starlette.middleware import Middleware
from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import Route
from starlette.staticfiles import StaticFiles

from rota.database import create_session_factory
from rota.errors import ApiError
from rota.resources import Resources
from rota.staff.authentication import SESSION_LIFETIME, SignOutView, StaffAuthentication
from rota.staff.context import render_page
from rota.staff.forms import MAX_UPLOAD_BYTES
from rota.staff.security import SecurityHeadersMiddleware, get_or_create_csrf_token
from rota.staff.views.audit_log import AuditLogView
from rota.staff.views.deadlines import DeadlineView
from rota.staff.views.imports import ImportView
from rota.staff.views.mentors import MentorView
from rota.staff.views.programmes import ProgrammeView
from rota.staff.views.reports import ReportView

BASE_PATH = "/staff"
PACKAGE_DIRECTORY = Path(__file__).parent
VIEWS = (MentorView, ReportView, DeadlineView, ProgrammeView, ImportView, AuditLogView, SignOutView)
MESSAGE_BY_ERROR_CODE = {
    "application_status_conflict": "This application has changed since you opened it.",
    "proof_not_found": "The proof was deleted when the application was decided.",
}


async def render_error_page(request: Request, error: Exception) -> Response:
    status_code, message = 500, "Something went wrong on the server. Try again in a moment."
    if isinstance(error, ApiError):
        status_code = error.status_code
        message = MESSAGE_BY_ERROR_CODE.get(error.code, error.message)
    return await render_page(
        request, "sqladmin/error.html", status_code, status_code=status_code, message=message
    )


def create_authentication(resources: Resources) -> StaffAuthentication:
    return StaffAuthentication(
        secret_key=f"staff-console:{resources.settings.jwt_secret.get_secret_value()}",
        session_cookie="rota_staff",
        path=BASE_PATH,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        https_only=True,
    )


def add_upload_route(admin: Admin) -> None:
    """Add the one route with a higher body limit, ahead of SQLAdmin's generic create route."""
    view = next(view for view in admin.views if isinstance(view, ImportView))
    path = f"/{view.identity}/create"
    route = Route(path, view.upload_files, methods=["POST"], max_body_size=MAX_UPLOAD_BYTES)
    admin.admin.routes.insert(0, route)


def mount_staff_console(app: FastAPI, resources: Resources) -> None:
    admin = Admin(
        app,
        # SQLAdmin turns autoflush off on the factory that it gets, so it cannot share the app's.
        session_maker=create_session_factory(resources.engine),
        base_url=BASE_PATH,
        title="Rota staff",
        favicon_url=f"{BASE_PATH}/assets/logo.svg",
        templates_dir=str(PACKAGE_DIRECTORY / "templates"),
        middlewares=[Middleware(SecurityHeadersMiddleware)],
        authentication_backend=create_authentication(resources),
    )
    admin.templates.env.globals["get_or_create_csrf_token"] = get_or_create_csrf_token
    for view in VIEWS:
        # SQLAdmin binds a view by setting class attributes, so each app gets its own subclass.
        admin.add_view(type(view.__name__, (view,), {}))
    add_upload_route(admin)

    console_app = admin.admin
    console_app.state.resources = resources
    console_app.state.templates = admin.templates
    console_app.mount("/assets", StaticFiles(directory=PACKAGE_DIRECTORY / "static"), "assets")
    console_app.add_exception_handler(ApiError, render_error_page)
    console_app.add_exception_handler(Exception, render_error_page)
