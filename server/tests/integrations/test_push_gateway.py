import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from fastapi import FastAPI, Request
from fastapi.responses import PlainTextResponse

from dev.fakes.push_gateway import RecordingPushGateway, create_push_gateway_app
from dev.serving import serve_app
from rota.errors import UnavailableError
from rota.integrations.push_gateway import (
    HttpPushGateway,
    PushGatewaySettings,
    PushMessage,
    PushStatus,
    create_push_gateway,
)

API_KEY = "test-key"
MESSAGE = PushMessage(
    idempotency_key=uuid4(),
    token="device-token",
    title="Αίτηση",
    body="Αύριο",
    data={"deadlineId": "1"},
    expires_at=datetime(2027, 5, 20, tzinfo=UTC),
)


async def send_message(url, **options):
    settings = PushGatewaySettings(push_gateway_url=url, push_gateway_api_key=API_KEY)
    return await HttpPushGateway(settings, **options).send_messages([MESSAGE])


async def test_send_posts_the_documented_body():
    app, bodies = FastAPI(), []

    @app.post("/")
    async def record_body(request: Request):
        bodies.append(await request.json())
        return {"statuses": {}}

    async with serve_app(app) as url:
        await send_message(url)

    assert bodies[0]["messages"] == [
        {
            "idempotencyKey": str(MESSAGE.idempotency_key),
            "token": "device-token",
            "title": "Αίτηση",
            "body": "Αύριο",
            "data": {"deadlineId": "1"},
            "expiresAt": "2027-05-20T00:00:00Z",
        }
    ]


async def test_send_returns_the_status_of_each_message():
    gateway = RecordingPushGateway()
    gateway.status_by_token[MESSAGE.token] = PushStatus.INVALID_TOKEN

    async with serve_app(create_push_gateway_app(gateway, API_KEY)) as url:
        assert await send_message(url) == {MESSAGE.idempotency_key: PushStatus.INVALID_TOKEN}


@pytest.mark.parametrize(
    ("app", "expected_cause"),
    [
        (create_push_gateway_app(RecordingPushGateway(), "other-key"), "status 401"),
        (PlainTextResponse(status_code=503), "status 503"),
        (PlainTextResponse("not JSON"), "ValidationError"),
    ],
)
async def test_send_converts_an_unusable_response(app, expected_cause):
    async with serve_app(app) as url:
        with pytest.raises(UnavailableError, match=expected_cause):
            await send_message(url)


async def test_send_converts_a_closed_connection():
    server = await asyncio.start_server(lambda _, writer: writer.close(), "127.0.0.1")

    async with server:
        with pytest.raises(UnavailableError):
            await send_message(f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}")


async def test_send_converts_a_timeout():
    async def wait_for_disconnect(scope, receive, send):
        while (await receive())["type"] != "http.disconnect":
            pass

    async with serve_app(wait_for_disconnect) as url:
        with pytest.raises(UnavailableError, match="TimeoutError"):
            await send_message(url, timeout_seconds=0.05)


def test_gateway_is_unavailable_without_a_url(monkeypatch):
    monkeypatch.delenv("PUSH_GATEWAY_URL", raising=False)

    assert create_push_gateway() is None
