"""The `/ws` endpoint: authentication, limits and dispatch of frames to event handlers."""

import asyncio
import time
from collections import deque
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import BaseModel, ConfigDict, ValidationError

from rota.advisor.events import EVENT_HANDLERS as ADVISOR_EVENT_HANDLERS
from rota.auth.tokens import decode_auth_session_id, get_session_user
from rota.calls.events import EVENT_HANDLERS as CALL_EVENT_HANDLERS
from rota.error_handlers import is_database_outage
from rota.errors import UnauthorizedError
from rota.resources import AppResources, Resources
from rota.sockets.connection import Frame, SocketConnection

AUTH_TIMEOUT_SECONDS = 10
MAX_FRAME_BYTES = 64 * 1024
MAX_FRAMES_PER_WINDOW = 200
RATE_WINDOW_SECONDS = 10
CLOSE_UNAUTHORIZED = 4401
EVENT_HANDLERS = ADVISOR_EVENT_HANDLERS | CALL_EVENT_HANDLERS

router = APIRouter()


class FrameEnvelope(BaseModel):
    model_config = ConfigDict(extra="allow")

    type: str


async def receive_frame(websocket: WebSocket) -> Frame | None:
    """Return the next frame, or None if it is not a JSON object with a `type`."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    payload = message.get("bytes") or (message.get("text") or "").encode()
    if len(payload) > MAX_FRAME_BYTES:
        raise WebSocketException(
            status.WS_1009_MESSAGE_TOO_BIG, f"A frame is at most {MAX_FRAME_BYTES} bytes."
        )
    try:
        return FrameEnvelope.model_validate_json(payload).model_dump()
    except ValidationError:
        return None


async def receive_auth_session_id(websocket: WebSocket, resources: Resources) -> UUID:
    try:
        frame = await asyncio.wait_for(receive_frame(websocket), AUTH_TIMEOUT_SECONDS)
    except TimeoutError as error:
        # A slow network says nothing about the token, so the app must not sign the user out.
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "auth_timeout") from error
    if frame is None or frame["type"] != "auth":
        raise UnauthorizedError("unauthorized", "The first frame must have type auth.")
    return decode_auth_session_id(resources.settings, str(frame.get("token")))


async def get_user_id(resources: Resources, auth_session_id: UUID) -> UUID:
    async with resources.session_factory() as session:
        return (await get_session_user(session, auth_session_id)).id


async def dispatch_frames(connection: SocketConnection, auth_session_id: UUID) -> None:
    arrival_times: deque[float] = deque(maxlen=MAX_FRAMES_PER_WINDOW)
    while True:
        frame = await receive_frame(connection.websocket)
        now = time.monotonic()
        is_window_full = len(arrival_times) == MAX_FRAMES_PER_WINDOW
        if is_window_full and now - arrival_times[0] < RATE_WINDOW_SECONDS:
            raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "rate_limited")
        arrival_times.append(now)

        if frame is None or frame["type"] not in EVENT_HANDLERS:
            await connection.send_frame({"type": "error", "code": "invalid_frame"})
            continue
        # The token may have been revoked since the previous frame.
        await get_user_id(connection.resources, auth_session_id)
        namespace = frame["type"].partition(".")[0]
        await connection.report_errors(namespace, EVENT_HANDLERS[frame["type"]](connection, frame))


async def serve_connection(websocket: WebSocket, resources: Resources) -> None:
    auth_session_id = await receive_auth_session_id(websocket, resources)
    user_id = await get_user_id(resources, auth_session_id)
    connection = SocketConnection(websocket, resources, user_id)
    await connection.send_frame({"type": "auth.ok"})
    try:
        await dispatch_frames(connection, auth_session_id)
    finally:
        for namespace in list(connection.tasks):
            await connection.cancel_task(namespace)


@router.websocket("/ws")
async def accept_socket(websocket: WebSocket, resources: AppResources) -> None:
    await websocket.accept()
    try:
        await serve_connection(websocket, resources)
    except WebSocketDisconnect:
        return
    except UnauthorizedError as error:
        raise WebSocketException(CLOSE_UNAUTHORIZED, error.code) from error
    except Exception as error:
        if not is_database_outage(error):
            raise
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "database_unavailable") from error
