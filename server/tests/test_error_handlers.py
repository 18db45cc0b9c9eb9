import httpx
import pytest
from fastapi import FastAPI, Request
from sqlalchemy import text

from dev.fakes.mailer import RecordingMailer
from rota.app import MAX_BODY_BYTES, create_app
from rota.database import create_engine
from rota.error_handlers import add_error_handlers
from rota.integrations.container import Integrations

JSON_HEADERS = {"Content-Type": "application/json"}


def create_client(app):
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    return httpx.AsyncClient(transport=transport, base_url="https://testserver")


async def call_endpoint(endpoint, content=b"", **route_options):
    app = FastAPI(max_body_size=MAX_BODY_BYTES)
    add_error_handlers(app)
    app.post("/", **route_options)(endpoint)
    return await create_client(app).post("/", content=content)


def assert_error(response, status_code, code):
    assert response.status_code == status_code
    assert response.json().keys() == {"code", "message"}
    assert response.json()["code"] == code


async def test_an_unknown_path_is_not_found(anonymous):
    assert_error(await anonymous.get("/unknown"), 404, "not_found")


async def test_an_unsupported_method_is_not_allowed(anonymous):
    assert_error(await anonymous.delete("/health"), 405, "method_not_allowed")


@pytest.mark.parametrize("content", [b"", b"{", b"[]", rb'{"email": "\ud800@example.com"}'])
async def test_a_malformed_body_is_invalid_input(anonymous, content):
    response = await anonymous.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert_error(response, 422, "invalid_input")


async def test_a_validation_message_names_the_property(anonymous):
    response = await anonymous.post("/auth/verify", json={"email": "a@example.com", "code": "1"})

    assert response.json()["message"].startswith("body.code: ")


async def test_an_oversized_body_is_rejected(anonymous):
    response = await anonymous.post("/auth/code", json={"email": "a" * MAX_BODY_BYTES})

    assert_error(response, 413, "body_too_large")


async def test_an_oversized_body_without_a_content_length_is_rejected(anonymous):
    async def generate_chunks():
        for _ in range(2):
            yield b" " * MAX_BODY_BYTES

    response = await anonymous.post("/auth/code", content=generate_chunks(), headers=JSON_HEADERS)

    assert_error(response, 413, "body_too_large")


async def test_a_route_can_raise_the_body_limit():
    async def count_bytes(request: Request):
        return len(await request.body())

    size = 2 * MAX_BODY_BYTES

    assert (await call_endpoint(count_bytes, b" " * size, max_body_size=size)).json() == size


async def test_an_unreachable_database_is_an_outage(base_settings, tmp_path):
    # The empty directory holds no PostgreSQL socket.
    settings = base_settings.model_copy(update={"database_url": f"postgresql:///?host={tmp_path}"})
    client = create_client(create_app(settings, Integrations(mailer=RecordingMailer())))

    assert_error(await client.get("/health"), 503, "database_unavailable")


async def test_a_terminated_connection_is_an_outage(session):
    async def terminate_own_connection():
        await session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    assert_error(await call_endpoint(terminate_own_connection), 503, "database_unavailable")


async def test_a_statement_timeout_is_an_outage(base_settings):
    engine = create_engine(base_settings, statement_timeout_seconds=0.2)

    async def exceed_timeout():
        async with engine.connect() as connection:
            await connection.execute(text("SELECT pg_sleep(30)"))

    response = await call_endpoint(exceed_timeout)
    await engine.dispose()

    assert_error(response, 503, "database_unavailable")


@pytest.mark.parametrize("condition", ["foreign_key_violation", "deadlock_detected"])
async def test_a_lost_race_is_a_conflict(session, condition):
    async def raise_condition():
        await session.execute(text(f"DO $$ BEGIN RAISE {condition}; END $$"))

    assert_error(await call_endpoint(raise_condition), 409, "write_conflict")


async def test_a_failed_statement_is_an_internal_error(session):
    async def divide_by_zero():
        await session.execute(text("SELECT 1 / 0"))

    assert_error(await call_endpoint(divide_by_zero), 500, "internal_error")


async def test_an_internal_error_does_not_expose_its_cause():
    async def raise_error():
        raise ValueError("confidential")

    assert "confidential" not in (await call_endpoint(raise_error)).text
