"""Streams chat completions from an OpenAI-compatible server, such as llama.cpp, Ollama or vLLM."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from http import HTTPStatus
from typing import Literal, Protocol, Self, TypedDict

import openai
from pydantic import BaseModel, Field, HttpUrl, SecretStr, model_validator

from rota.config import EnvironmentSettings
from rota.errors import UnavailableError

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 10
MAX_REPLY_LENGTH = 16_000
COMPLETE_FINISH_REASONS = ("stop", "length")
OVERLOAD_STATUSES = (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE)

TextCallback = Callable[[str], Awaitable[None]]


class ChatMessage(TypedDict):
    role: Literal["system", "user", "assistant"]
    content: str


class LanguageModel(Protocol):
    total_timeout_seconds: float

    async def stream_reply(self, messages: Sequence[ChatMessage], on_text: TextCallback) -> str:
        """Pass each text delta to `on_text`; return the whole reply or raise UnavailableError."""


class LanguageModelSettings(EnvironmentSettings):
    llm_base_url: HttpUrl | None = None
    llm_model: str = ""
    # The client requires a key, and a server without authentication ignores it.
    llm_api_key: SecretStr = SecretStr("unused")
    llm_max_tokens: int = Field(default=1024, gt=0)
    llm_first_token_timeout_seconds: float = Field(default=45, gt=0)
    llm_idle_timeout_seconds: float = Field(default=20, gt=0)
    llm_total_timeout_seconds: float = Field(default=120, gt=0)

    @model_validator(mode="after")
    def require_model_name(self) -> Self:
        if self.llm_base_url and not self.llm_model:
            raise ValueError("LLM_MODEL is required when LLM_BASE_URL is set.")
        return self


class Delta(BaseModel):
    content: str | None = None
    # Reasoning text shows that the model is working, and is never forwarded.
    reasoning: str | None = None
    reasoning_content: str | None = None


class Choice(BaseModel):
    delta: Delta | None = None
    finish_reason: str | None = None


class Chunk(BaseModel):
    """The fields of a stream event that are used. The client's own types validate nothing."""

    choices: list[Choice] | None = None


class IncompleteReplyError(Exception):
    pass


def convert_error(error: Exception) -> UnavailableError:
    """Describe `error` without the server's response body, which may quote the prompt."""
    if isinstance(error, TimeoutError):
        return UnavailableError("advisor_timeout", "The model server timed out.")
    if isinstance(error, openai.APIConnectionError):
        return UnavailableError("advisor_failed", "The connection to the model server failed.")
    if isinstance(error, openai.APIStatusError):
        code = "advisor_busy" if error.status_code in OVERLOAD_STATUSES else "advisor_failed"
        return UnavailableError(code, f"The model server returned status {error.status_code}.")
    if isinstance(error, IncompleteReplyError):
        return UnavailableError("advisor_failed", str(error))
    return UnavailableError("advisor_failed", "The stream had an error event or an invalid event.")


class OpenAiCompatibleModel:
    def __init__(self, settings: LanguageModelSettings) -> None:
        self.total_timeout_seconds = settings.llm_total_timeout_seconds
        self._settings = settings
        self._client = openai.AsyncOpenAI(
            base_url=str(settings.llm_base_url),
            api_key=settings.llm_api_key.get_secret_value(),
            # Keep-alive comments would reset a read timeout, so stream_reply sets its own.
            timeout=openai.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
            max_retries=0,
        )

    async def stream_reply(self, messages: Sequence[ChatMessage], on_text: TextCallback) -> str:
        try:
            async with (
                asyncio.timeout(self.total_timeout_seconds),
                asyncio.timeout(self._settings.llm_first_token_timeout_seconds) as token_timeout,
                await self._open_stream(messages) as stream,
            ):
                return await self._read_stream(stream, token_timeout, on_text)
        except (TimeoutError, openai.APIError, ValueError, IncompleteReplyError) as error:
            converted_error = convert_error(error)
            logger.warning("A reply failed: %s", converted_error.message)
            raise converted_error from None

    async def _open_stream(self, messages: Sequence[ChatMessage]) -> openai.AsyncStream[object]:
        return await self._client.post(
            "/chat/completions",
            body={
                "model": self._settings.llm_model,
                "messages": messages,
                "max_tokens": self._settings.llm_max_tokens,
                "stream": True,
            },
            cast_to=object,
            stream=True,
            stream_cls=openai.AsyncStream[object],
        )

    async def _read_stream(
        self,
        stream: openai.AsyncStream[object],
        token_timeout: asyncio.Timeout,
        on_text: TextCallback,
    ) -> str:
        loop = asyncio.get_running_loop()
        reply = ""
        finish_reason = None
        async for event in stream:
            for choice in Chunk.model_validate(event).choices or ():
                finish_reason = choice.finish_reason or finish_reason
                delta = choice.delta or Delta()
                if delta.content or delta.reasoning or delta.reasoning_content:
                    token_timeout.reschedule(loop.time() + self._settings.llm_idle_timeout_seconds)
                # PostgreSQL cannot store a NUL character.
                if text := (delta.content or "").replace("\x00", ""):
                    reply += text
                    await on_text(text)
            if len(reply) > MAX_REPLY_LENGTH:
                raise IncompleteReplyError(f"The reply exceeded {MAX_REPLY_LENGTH} characters.")
        if finish_reason not in COMPLETE_FINISH_REASONS:
            raise IncompleteReplyError(f"The stream ended with finish_reason {finish_reason!r}.")
        if not reply.strip():
            raise IncompleteReplyError("The stream ended without text.")
        return reply


def create_language_model() -> LanguageModel | None:
    settings = LanguageModelSettings()
    return OpenAiCompatibleModel(settings) if settings.llm_base_url else None
