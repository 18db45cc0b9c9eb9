"""An HTTP server that replays a scripted stream in the OpenAI chat completions protocol."""

import asyncio
import json
from collections.abc import AsyncIterator

from starlette.applications import Starlette
from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.responses import JSONResponse, Response, StreamingResponse
from starlette.routing import Route

DONE_EVENT = b"data: [DONE]\n\n"

# Bytes are written, a float is a delay in seconds, an event is awaited, and an exception is raised,
# which drops the connection.
Step = bytes | float | asyncio.Event | Exception


def encode_event(payload: object) -> bytes:
    return f"data: {json.dumps(payload, ensure_ascii=False)}\n\n".encode()


def encode_delta(finish_reason: str | None = None, **delta: object) -> bytes:
    choice = {"index": 0, "delta": delta, "finish_reason": finish_reason}
    return encode_event({"object": "chat.completion.chunk", "choices": [choice]})


def encode_ending(finish_reason: str = "stop") -> bytes:
    return encode_delta(finish_reason) + DONE_EVENT


def build_reply_script(*texts: str) -> list[Step]:
    return [*(encode_delta(content=text) for text in texts), encode_ending()]


class FakeModelServer:
    """Answers every request with `script`, or with an error body if `status_code` is not 200."""

    def __init__(self) -> None:
        self.reset()
        self.open_stream_count = 0
        self.app = Starlette(
            routes=[Route("/v1/chat/completions", self._create_completion, methods=["POST"])]
        )

    def reset(self) -> None:
        self.script = build_reply_script("Καλή ", "επιτυχία!")
        self.status_code = 200
        self.request_bodies: list[dict] = []
        self.last_request_headers = Headers()

    async def _create_completion(self, request: Request) -> Response:
        body = await request.json()
        self.request_bodies.append(body)
        self.last_request_headers = request.headers
        if self.status_code != 200:
            error = {"code": self.status_code, "message": f"Rejected: {body['messages']}"}
            return JSONResponse({"error": error}, self.status_code, {"Retry-After": "1"})
        return StreamingResponse(self._replay_script(), media_type="text/event-stream")

    async def _replay_script(self) -> AsyncIterator[bytes]:
        self.open_stream_count += 1
        try:
            for step in self.script:
                if isinstance(step, bytes):
                    yield step
                elif isinstance(step, asyncio.Event):
                    await step.wait()
                elif isinstance(step, Exception):
                    raise step
                else:
                    await asyncio.sleep(step)
        finally:
            self.open_stream_count -= 1
