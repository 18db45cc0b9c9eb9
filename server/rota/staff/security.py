"""Request validation and response headers that apply to every page of the console."""

import secrets

from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self' data:; "
        "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


def get_or_create_csrf_token(request: Request) -> str:
    return str(request.session.setdefault("csrf_token", secrets.token_urlsafe()))


async def validate_request(request: Request) -> None:
    """Reject a write without the session's CSRF token, and NUL, which PostgreSQL cannot store."""
    form = await request.form()
    if request.method not in ("GET", "HEAD"):
        expected_token = request.session.get("csrf_token", "").encode()
        token = str(form.get("csrf_token")).encode()
        if not expected_token or not secrets.compare_digest(token, expected_token):
            raise HTTPException(403, "This form has expired. Reload its page and try again.")
    if any("\0" in str(value) for value in (*form.values(), *request.query_params.values())):
        raise HTTPException(400, "The text contains a character that cannot be stored.")


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(SECURITY_HEADERS)
            await send(message)

        await self._app(scope, receive, send_with_headers)
