"""One authenticated WebSocket, as event handlers see it."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Coroutine
from contextlib import suppress
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from rota.error_handlers import is_database_outage
from rota.errors import ApiError
from rota.resources import Resources

logger = logging.getLogger(__name__)

Frame = dict[str, Any]


def get_error_code(error: Exception) -> str:
    if isinstance(error, ApiError):
        return error.code
    if isinstance(error, ValidationError):
        return "invalid_input"
    if is_database_outage(error):
        return "database_unavailable"
    logger.error("A socket event handler failed.", exc_info=error)
    return "internal_error"


@dataclass
class SocketConnection:
    websocket: WebSocket
    resources: Resources
    user_id: UUID
    tasks: dict[str, asyncio.Task[None]] = field(default_factory=dict)

    async def send_frame(self, frame: Frame) -> None:
        """Send `frame`, or discard it if the peer has disconnected."""
        with suppress(WebSocketDisconnect, RuntimeError):
            await self.websocket.send_json(frame)

    async def report_errors(self, namespace: str, operation: Awaitable[None]) -> None:
        """Await `operation`, and send any exception as a `<namespace>.error` frame."""
        try:
            await operation
        except Exception as error:
            await self.send_frame({"type": f"{namespace}.error", "code": get_error_code(error)})

    def has_running_task(self, namespace: str) -> bool:
        return namespace in self.tasks and not self.tasks[namespace].done()

    async def start_task(self, namespace: str, operation: Coroutine[Any, Any, None]) -> None:
        """Replace the background task of `namespace`. It is cancelled when the socket closes."""
        await self.cancel_task(namespace)
        task = asyncio.create_task(self.report_errors(namespace, operation))
        # A task that is cancelled before its first step never awaits `operation`.
        task.add_done_callback(lambda _: operation.close())
        self.tasks[namespace] = task

    async def cancel_task(self, namespace: str) -> None:
        if task := self.tasks.pop(namespace, None):
            task.cancel()
            await asyncio.wait([task])


EventHandler = Callable[[SocketConnection, Frame], Awaitable[None]]
