"""Walks every route and socket event, so that one added later cannot be public by accident."""

import json
import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from rota.sockets.router import CLOSE_UNAUTHORIZED, EVENT_HANDLERS

PUBLIC_OPERATIONS = {
    ("GET", "/health"),
    ("GET", "/openapi.json"),
    ("GET", "/catalogue"),
    ("POST", "/auth/code"),
    ("POST", "/auth/verify"),
    ("POST", "/auth/google"),
    # Authenticated by the signature of its payload.
    ("POST", "/entitlements/app-store-notifications"),
}


async def find_accessible_operations(app, client):
    """Return each (method, path) that answers `client` with anything but `unauthorized`."""
    operations = set()
    for route in iter_route_contexts(app.routes):
        for method in (route.methods or set()) - {"HEAD"}:
            response = await client.request(method, re.sub(r"\{.*?\}", str(uuid4()), route.path))
            if response.status_code != 401 or response.json()["code"] != "unauthorized":
                operations.add((method, route.path))
    return operations


async def test_only_public_routes_answer_without_a_token(app, anonymous):
    assert await find_accessible_operations(app, anonymous) == PUBLIC_OPERATIONS


async def test_a_revoked_token_can_only_repeat_its_sign_out(app, student):
    await student.post("/auth/sign-out")

    operations = await find_accessible_operations(app, student)

    assert operations - PUBLIC_OPERATIONS == {("POST", "/auth/sign-out")}


@pytest.mark.parametrize("event_type", EVENT_HANDLERS)
async def test_a_socket_event_requires_authentication(anonymous, open_socket, event_type):
    socket = await open_socket(anonymous)

    await socket.send(json.dumps({"type": event_type}))

    await socket.wait_closed()
    assert socket.close_code == CLOSE_UNAUTHORIZED
