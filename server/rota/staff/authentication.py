"""Sign-in by e-mail code for the addresses in STAFF_EMAILS."""

from datetime import timedelta
from uuid import UUID, uuid4

from pydantic import ValidationError
from sqladmin import BaseView, expose
from sqladmin.authentication import AuthenticationBackend
from sqlalchemy import delete
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from rota.auth.codes import consume_code, send_code
from rota.auth.dependencies import get_client_ip
from rota.auth.models import CodePurpose
from rota.auth.schemas import CodeRequest, CodeVerification
from rota.clock import get_now
from rota.errors import ApiError, RateLimitError, UnauthorizedError
from rota.resources import Resources
from rota.staff.audit import log_action
from rota.staff.context import begin_transaction, get_console_resources, render_page
from rota.staff.models import StaffAction, StaffSession
from rota.staff.security import validate_request
from rota.users.models import Language

SESSION_LIFETIME = timedelta(hours=12)
LOGIN_TEMPLATE = "sqladmin/login.html"


def is_staff_email(request: Request, email: str) -> bool:
    return email in map(str.lower, get_console_resources(request).settings.staff_emails)


async def request_staff_code(request: Request) -> Response:
    """Show the code form for every valid address, but send a code only to staff."""
    form = await request.form()
    try:
        email = CodeRequest.model_validate(dict(form)).email
        if is_staff_email(request, email):
            client_ip = get_client_ip(request)
            resources = get_console_resources(request)
            await send_code(resources, email, CodePurpose.STAFF, Language.ENGLISH, client_ip)
        return await render_page(request, LOGIN_TEMPLATE, email=email, is_code_sent=True)
    except ValidationError:
        status_code, error = 400, "Enter a valid address."
    except RateLimitError:
        status_code, error = 429, "Too many codes were requested. Try again later."
    except ApiError:
        status_code, error = 503, "The code could not be sent. Try again in a moment."
    return await render_page(
        request, LOGIN_TEMPLATE, status_code, email=form.get("email", ""), error=error
    )


async def start_staff_session(request: Request, email: str, code: str) -> None:
    staff_session = StaffSession(id=uuid4(), email=email, expires_at=get_now() + SESSION_LIFETIME)
    async with get_console_resources(request).session_factory() as session:
        await consume_code(session, email, CodePurpose.STAFF, code)
        session.add(staff_session)
        request.state.staff_email = email
        log_action(session, request, StaffAction.SIGNED_IN)
        await session.commit()
    # Clearing also replaces the CSRF token that was issued before sign-in.
    request.session.clear()
    request.session["id"] = str(staff_session.id)


async def verify_staff_code(request: Request) -> Response:
    form = await request.form()
    try:
        verification = CodeVerification.model_validate(dict(form))
        await start_staff_session(request, verification.email, verification.code)
    except (ValidationError, UnauthorizedError):
        return await render_page(
            request,
            LOGIN_TEMPLATE,
            400,
            email=form.get("email", ""),
            is_code_sent=True,
            error="The code is incorrect or has expired.",
        )
    return RedirectResponse(request.url_for("admin:index"), 303)


async def delete_expired_staff_sessions(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await session.execute(delete(StaffSession).where(StaffSession.expires_at < get_now()))


class StaffAuthentication(AuthenticationBackend):
    async def login(self, request: Request) -> Response:
        await validate_request(request)
        if "code" in await request.form():
            return await verify_staff_code(request)
        return await request_staff_code(request)

    async def logout(self, request: Request) -> bool:
        """Do nothing: SQLAdmin's route is a GET, which another site can trigger."""
        return True

    async def authenticate(self, request: Request) -> bool:
        """Run before every page and action other than sign-in."""
        if "id" not in request.session:
            return False
        async with begin_transaction(request) as session:
            staff_session = await session.get(StaffSession, UUID(request.session["id"]))
        if staff_session is None or staff_session.expires_at <= get_now():
            return False
        if not is_staff_email(request, staff_session.email):
            return False
        await validate_request(request)
        request.state.staff_email = staff_session.email
        return True


class SignOutView(BaseView):
    @expose("/sign-out", methods=["POST"])
    async def sign_out(self, request: Request) -> Response:
        session_id = UUID(request.session["id"])
        async with begin_transaction(request) as session:
            await session.execute(delete(StaffSession).where(StaffSession.id == session_id))
            log_action(session, request, StaffAction.SIGNED_OUT)
        request.session.clear()
        return RedirectResponse(request.url_for("admin:login"), 303)
