"""Walks every route and view of the console, so that one added later is covered too."""

import re
from uuid import uuid4

import httpx
import pytest
from starlette.routing import Route

from dev.fakes.mailer import RecordingMailer
from rota.app import MAX_BODY_BYTES, create_app
from rota.integrations.container import Integrations
from rota.staff.console import VIEWS

IDENTITIES = [view.identity for view in VIEWS if view.is_model]


@pytest.fixture
def operations(app):
    """Every (method, path) of the console, for every view."""
    console = next(route for route in app.routes if getattr(route, "name", None) == "admin")
    parameters = {"pk": uuid4(), "export_type": "csv", "column_name": "id"}
    return {
        (method, route.path_format.format(identity=identity, **parameters))
        for route in console.routes
        if isinstance(route, Route)
        for method in route.methods - {"HEAD"}
        for identity in IDENTITIES
    }


async def test_every_route_redirects_a_visitor_to_sign_in(visitor, operations):
    for method, path in operations - {("POST", "/login")}:
        assert (await visitor.request(method, path)).url.path == "/staff/login", (method, path)


async def test_every_write_requires_the_csrf_token(staff, operations):
    for method, path in operations:
        if method != "GET":
            response = await staff.request(method, path)
            assert response.status_code == 403, (method, path)
            assert "This form has expired" in response.text, (method, path)


async def test_no_route_fails_for_an_unknown_record(staff, operations):
    data = {"csrf_token": await staff.get_csrf_token()}

    for method, path in operations - {("POST", "/sign-out")}:
        assert (await staff.request(method, path, data=data)).status_code < 500, (method, path)


async def test_the_csrf_token_of_another_session_is_rejected(staff, visitor):
    response = await staff.submit_form("/sign-out", csrf_token=await visitor.get_csrf_token())

    assert response.status_code == 403


async def test_the_csrf_token_from_before_sign_in_is_rejected(visitor):
    csrf_token = await visitor.get_csrf_token()
    await visitor.sign_in()

    assert (await visitor.submit_form("/sign-out", csrf_token=csrf_token)).status_code == 403


async def test_an_empty_csrf_token_is_rejected_without_a_session(visitor):
    response = await visitor.post("/login", data={"email": "staff@example.com", "csrf_token": ""})

    assert response.status_code == 403


def test_the_console_exposes_only_the_intended_tables():
    table_names = {view.model.__tablename__ for view in VIEWS if view.is_model}

    assert table_names == {
        "mentors",
        "reports",
        "deadlines",
        "programmes",
        "catalogue_imports",
        "audit_entries",
    }


@pytest.mark.parametrize("path", ["/advisor-message/list", "/advisor-message/export/csv"])
async def test_staff_cannot_read_advisor_chats(staff, path):
    assert (await staff.get(path)).status_code == 404


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/mentor/details/not-a-uuid", 404),
        ("/mentor/list?search=%00", 400),
        ("/mentor/list?tab=unknown", 200),
        ("/mentor/list?page=99999999999999999999", 200),
        ("/mentor/list?sortBy=user.push_token", 400),
    ],
)
async def test_an_invalid_url_causes_no_server_error(staff, path, expected_status):
    assert (await staff.get(path)).status_code == expected_status


async def test_sign_in_keeps_the_default_body_limit(visitor):
    assert (await visitor.submit_form("/login", email="a" * MAX_BODY_BYTES)).status_code == 413


async def test_every_asset_is_served_by_the_console(staff):
    urls = re.findall(r'<(?:link|img|script)[^>]*(?:href|src)="(.+?)"', (await staff.get("/")).text)

    assert urls
    for url in map(staff.base_url.join, urls):
        assert url.host == staff.base_url.host
        assert (await staff.get(url)).status_code == 200


async def test_pages_allow_no_script(staff):
    policy = (await staff.get("/")).headers["Content-Security-Policy"]

    assert "default-src 'none'" in policy
    assert "script-src" not in policy


async def test_pages_are_not_cached(staff):
    assert (await staff.get("/mentor/list")).headers["Cache-Control"] == "no-store"


async def test_the_console_keeps_autoflush_on_for_the_api(session):
    assert session.autoflush


async def test_a_second_app_in_the_process_does_not_rebind_the_views(staff, resources, tmp_path):
    database_url = f"postgresql:///?host={tmp_path}"
    settings = resources.settings.model_copy(update={"database_url": database_url})

    create_app(settings, Integrations(mailer=RecordingMailer()))

    assert (await staff.get("/mentor/list")).status_code == 200


async def test_a_server_error_gets_a_page_without_its_cause(app, staff, monkeypatch):
    def raise_error():
        raise ValueError("confidential")

    monkeypatch.setattr("rota.staff.views.deadlines.get_now", raise_error)
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    response = await httpx.AsyncClient(transport=transport, cookies=staff.cookies).get(
        staff.base_url
    )

    assert "Something went wrong on the server." in response.text
    assert "confidential" not in response.text
