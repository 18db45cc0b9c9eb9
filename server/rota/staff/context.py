"""Access to the objects that `mount_staff_console` stores on the console's app."""

from contextlib import AbstractAsyncContextManager

from sqladmin.templating import Jinja2Templates
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from rota.resources import Resources


def get_console_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


def begin_transaction(request: Request) -> AbstractAsyncContextManager[AsyncSession]:
    return get_console_resources(request).session_factory.begin()


async def render_page(
    request: Request, template_name: str, status_code: int = 200, /, **context: object
) -> Response:
    templates: Jinja2Templates = request.app.state.templates
    return await templates.TemplateResponse(request, template_name, context, status_code)
