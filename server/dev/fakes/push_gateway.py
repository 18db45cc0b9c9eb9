from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import FastAPI, Header

from rota.error_handlers import add_error_handlers
from rota.errors import UnauthorizedError, UnavailableError
from rota.integrations.push_gateway import PushMessage, PushRequest, PushResponse, PushStatus


class RecordingPushGateway:
    """Keeps every received message in memory, repeats and messages of failed requests included."""

    def __init__(self) -> None:
        self.received: list[PushMessage] = []
        self.status_by_token: dict[str, PushStatus] = {}
        # The number of next requests that fail after their messages are received.
        self.failure_count = 0

    async def send_messages(self, messages: Sequence[PushMessage]) -> dict[UUID, PushStatus]:
        self.received.extend(messages)
        if self.failure_count > 0:
            self.failure_count -= 1
            raise UnavailableError("push_unavailable", "failure_count is positive.")
        return {
            message.idempotency_key: self.status_by_token.get(message.token, PushStatus.ACCEPTED)
            for message in messages
        }


def create_push_gateway_app(gateway: RecordingPushGateway, api_key: str | None = None) -> FastAPI:
    """Expose `gateway` at `POST /`, for the production adapter."""
    app = FastAPI()
    add_error_handlers(app)

    @app.post("/")
    async def send_messages(
        body: PushRequest, authorization: Annotated[str | None, Header()] = None
    ) -> PushResponse:
        if api_key is not None and authorization != f"Bearer {api_key}":
            raise UnauthorizedError("unauthorized", "The bearer token differs from api_key.")
        return PushResponse(statuses=await gateway.send_messages(body.messages))

    return app
