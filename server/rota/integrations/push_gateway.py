"""Sends push notifications through an HTTP gateway. docs/reminders.md defines the protocol."""

import asyncio
from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

import httpx
from pydantic import HttpUrl, SecretStr, ValidationError

from rota.config import EnvironmentSettings
from rota.errors import UnavailableError
from rota.schemas import ApiModel


class PushGatewaySettings(EnvironmentSettings):
    push_gateway_url: HttpUrl | None = None
    push_gateway_api_key: SecretStr | None = None


class PushMessage(ApiModel):
    idempotency_key: UUID
    token: str
    title: str
    body: str
    data: dict[str, str]
    expires_at: datetime


class PushStatus(StrEnum):
    ACCEPTED = "accepted"
    INVALID_TOKEN = "invalid_token"
    RETRY = "retry"


class PushRequest(ApiModel):
    messages: Sequence[PushMessage]


class PushResponse(ApiModel):
    statuses: dict[UUID, PushStatus]


class PushGateway(Protocol):
    async def send_messages(self, messages: Sequence[PushMessage]) -> dict[UUID, PushStatus]:
        """Return the statuses by idempotency key, or raise UnavailableError."""


class HttpPushGateway:
    def __init__(self, settings: PushGatewaySettings, timeout_seconds: float = 20) -> None:
        api_key = settings.push_gateway_api_key
        headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        self._url = str(settings.push_gateway_url)
        self._timeout_seconds = timeout_seconds
        # httpx times each read separately, so `send_messages` times the whole request.
        self._client = httpx.AsyncClient(headers=headers, timeout=None)

    async def send_messages(self, messages: Sequence[PushMessage]) -> dict[UUID, PushStatus]:
        body = PushRequest(messages=messages).model_dump(mode="json")
        try:
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._client.post(self._url, json=body)
            if response.is_success:
                return PushResponse.model_validate_json(response.content).statuses
            cause = f"status {response.status_code}"
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            cause = type(error).__name__
        raise UnavailableError("push_unavailable", f"The push gateway request failed: {cause}.")


def create_push_gateway() -> PushGateway | None:
    settings = PushGatewaySettings()
    return HttpPushGateway(settings) if settings.push_gateway_url else None
