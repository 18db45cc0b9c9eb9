import json

import pytest
from sqlalchemy import delete

from rota.auth.models import AuthSession
from rota.sockets import router
from rota.sockets.router import CLOSE_UNAUTHORIZED, MAX_FRAME_BYTES, MAX_FRAMES_PER_WINDOW


@pytest.mark.parametrize(
    "first_frame",
    ['{"type": "auth", "token": "forged"}', '{"type": "auth"}', "[]", "not json"],
)
async def test_socket_closes_without_a_valid_token(anonymous, open_socket, first_frame):
    socket = await open_socket(anonymous)

    await socket.send(first_frame)

    await socket.wait_closed()
    assert socket.close_code == CLOSE_UNAUTHORIZED


@pytest.mark.parametrize(
    "frame", ['{"type": "unknown"}', "[]", "[" * 5000, b"\xff"], ids=lambda frame: repr(frame[:20])
)
async def test_socket_reports_an_invalid_frame(student, open_socket, frame):
    socket = await open_socket(student)

    await socket.send(frame)

    assert json.loads(await socket.recv()) == {"type": "error", "code": "invalid_frame"}


async def test_socket_closes_on_an_oversized_frame(student, open_socket):
    socket = await open_socket(student)

    await socket.send("x" * (MAX_FRAME_BYTES + 1))

    await socket.wait_closed()
    assert socket.close_code == 1009


async def test_socket_closes_above_the_frame_rate_limit(student, open_socket):
    socket = await open_socket(student)
    for _ in range(MAX_FRAMES_PER_WINDOW):
        await socket.send("{}")
        await socket.recv()

    await socket.send("{}")

    await socket.wait_closed()
    assert socket.close_reason == "rate_limited"


async def test_late_authentication_is_not_reported_as_unauthorized(
    anonymous, open_socket, monkeypatch
):
    monkeypatch.setattr(router, "AUTH_TIMEOUT_SECONDS", 0)

    socket = await open_socket(anonymous)

    await socket.wait_closed()
    assert (socket.close_code, socket.close_reason) == (1008, "auth_timeout")


async def test_event_after_revocation_closes_the_socket(student, open_socket, session):
    socket = await open_socket(student)
    await session.execute(delete(AuthSession))
    await session.commit()

    await socket.send(json.dumps({"type": "advisor.send", "text": "Γεια"}))

    await socket.wait_closed()
    assert socket.close_code == CLOSE_UNAUTHORIZED


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [(ConnectionRefusedError(), "database_unavailable"), (KeyError(), "internal_error")],
)
async def test_handler_exception_becomes_an_error_frame(
    student, open_socket, monkeypatch, error, expected_code
):
    async def raise_error(connection, frame):
        raise error

    monkeypatch.setitem(router.EVENT_HANDLERS, "test.fail", raise_error)
    socket = await open_socket(student)

    await socket.send(json.dumps({"type": "test.fail"}))

    assert json.loads(await socket.recv()) == {"type": "test.error", "code": expected_code}
