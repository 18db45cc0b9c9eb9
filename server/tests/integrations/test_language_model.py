import asyncio

import pytest
from pydantic import ValidationError

from dev.fakes.model_server import (
    DONE_EVENT,
    FakeModelServer,
    build_reply_script,
    encode_delta,
    encode_ending,
    encode_event,
)
from dev.serving import find_free_port, serve_app
from rota.errors import UnavailableError
from rota.integrations.language_model import (
    MAX_REPLY_LENGTH,
    LanguageModelSettings,
    OpenAiCompatibleModel,
    create_language_model,
)

MESSAGES = [{"role": "user", "content": "private question"}]
TEXT = encode_delta(content="Γεια")
ENDING = encode_ending()
INTEGER_CODE_ERROR = encode_event({"error": {"code": 500, "message": "failed"}})
NULL_CODE_ERROR = encode_event({"error": {"code": None, "message": "failed"}})
SPLIT_INDEX = TEXT.index("Γ".encode()) + 1

COMPLETE_SCRIPTS = {
    "finish_reason length": [TEXT, encode_ending("length")],
    "text in the last chunk": [encode_delta("stop", content="Γεια"), DONE_EVENT],
    "no DONE after finish_reason": [TEXT, encode_delta("stop")],
    "absent content": [encode_delta(role="assistant"), TEXT, ENDING],
    "null content": [encode_delta(content=None), TEXT, ENDING],
    "empty content": [encode_delta(content=""), TEXT, ENDING],
    "usage chunk": [TEXT, encode_delta("stop"), encode_event({"choices": []}), DONE_EVENT],
    "llama.cpp comment": [b":\n\n", TEXT, ENDING],
    "vLLM comment": [b": keep-alive\n\n", TEXT, ENDING],
    "llama.cpp reasoning": [encode_delta(reasoning_content="hidden"), TEXT, ENDING],
    "Ollama and vLLM reasoning": [encode_delta(reasoning="hidden"), TEXT, ENDING],
    "character split across writes": [TEXT[:SPLIT_INDEX], 0.01, TEXT[SPLIT_INDEX:], ENDING],
    "CRLF line endings": [(TEXT + ENDING).replace(b"\n", b"\r\n")],
    "NUL character": [encode_delta(content="Γε\x00ια"), ENDING],
}
FAILED_SCRIPTS = {
    "llama.cpp error": [TEXT, INTEGER_CODE_ERROR],
    "Ollama error": [TEXT, NULL_CODE_ERROR, DONE_EVENT],
    "vLLM error": [TEXT, INTEGER_CODE_ERROR, DONE_EVENT],
    "error after finish_reason": [TEXT, encode_delta("stop"), INTEGER_CODE_ERROR, DONE_EVENT],
    "early end": [TEXT],
    "DONE without finish_reason": [TEXT, DONE_EVENT],
    "dropped connection": [TEXT, ConnectionAbortedError()],
    "finish_reason tool_calls": [TEXT, encode_ending("tool_calls")],
    "finish_reason abort": [TEXT, encode_ending("abort")],
    "finish_reason repetition": [TEXT, encode_ending("repetition")],
    "unknown finish_reason": [TEXT, encode_ending("unload")],
    "no text": [ENDING],
    "only whitespace": build_reply_script(" \n"),
    "only reasoning": [encode_delta(reasoning="hidden"), encode_ending("length")],
    "invalid JSON": [TEXT, b"data: {\n\n", ENDING],
    "invalid UTF-8": [TEXT, b"data: \xff\n\n", ENDING],
    "content of another type": [encode_delta(content=7), ENDING],
    "HTML page": [b"<html></html>"],
    "oversized reply": build_reply_script("x" * (MAX_REPLY_LENGTH + 1)),
}


@pytest.fixture(scope="module")
async def running_server():
    server = FakeModelServer()
    async with serve_app(server.app) as url:
        yield server, url


@pytest.fixture
def server(running_server):
    server, _ = running_server
    server.reset()
    return server


@pytest.fixture
def request_deltas(running_server, server):
    async def collect_deltas(**overrides):
        defaults = {"llm_base_url": f"{running_server[1]}/v1", "llm_model": "test-model"}
        model = OpenAiCompatibleModel(LanguageModelSettings(**defaults | overrides))
        deltas = []

        async def append_delta(text):
            deltas.append(text)

        assert await model.stream_reply(MESSAGES, append_delta) == "".join(deltas)
        return deltas

    return collect_deltas


async def get_error_code(request):
    with pytest.raises(UnavailableError) as raised:
        await request
    return raised.value.code


async def test_request_follows_the_protocol(server, request_deltas):
    await request_deltas(llm_max_tokens=50)

    assert server.request_bodies == [
        {"model": "test-model", "messages": MESSAGES, "max_tokens": 50, "stream": True}
    ]


async def test_api_key_is_sent_as_a_bearer_token(server, request_deltas):
    await request_deltas(llm_api_key="test-key")

    assert server.last_request_headers["Authorization"] == "Bearer test-key"


async def test_deltas_arrive_in_order(server, request_deltas):
    server.script = build_reply_script("ένα ", "δύο")

    assert await request_deltas() == ["ένα ", "δύο"]


async def test_unicode_line_separator_does_not_split_an_event(server, request_deltas):
    server.script = build_reply_script("ένα\u2028δύο")

    assert await request_deltas() == ["ένα\u2028δύο"]


@pytest.mark.parametrize("script_name", COMPLETE_SCRIPTS)
async def test_complete_stream_yields_only_its_text(server, request_deltas, script_name):
    server.script = COMPLETE_SCRIPTS[script_name]

    assert await request_deltas() == ["Γεια"]


@pytest.mark.parametrize("script_name", FAILED_SCRIPTS)
async def test_incomplete_stream_fails(server, request_deltas, script_name):
    server.script = FAILED_SCRIPTS[script_name]

    assert await get_error_code(request_deltas()) == "advisor_failed"


@pytest.mark.parametrize("status_code", [429, 503])
async def test_overload_status_is_reported_as_busy(server, request_deltas, status_code):
    server.status_code = status_code

    assert await get_error_code(request_deltas()) == "advisor_busy"


@pytest.mark.parametrize("status_code", [400, 401, 404, 500])
async def test_other_error_status_is_reported_as_a_failure(server, request_deltas, status_code):
    server.status_code = status_code

    assert await get_error_code(request_deltas()) == "advisor_failed"


async def test_overloaded_server_is_not_retried(server, request_deltas):
    server.status_code = 503

    await get_error_code(request_deltas())

    assert len(server.request_bodies) == 1


async def test_stopped_server_is_reported_as_a_failure(request_deltas):
    request = request_deltas(llm_base_url=f"http://127.0.0.1:{find_free_port()}/v1")

    assert await get_error_code(request) == "advisor_failed"


@pytest.mark.parametrize("filler", [b": keep-alive\n\n", encode_delta(content="")])
async def test_first_token_timeout_ignores_events_without_text(server, request_deltas, filler):
    server.script = [filler, 0.01] * 500

    request = request_deltas(llm_first_token_timeout_seconds=0.1)

    assert await get_error_code(request) == "advisor_timeout"


async def test_stalled_stream_reaches_the_idle_timeout(server, request_deltas):
    server.script = [TEXT, asyncio.Event()]

    assert await get_error_code(request_deltas(llm_idle_timeout_seconds=0.05)) == "advisor_timeout"


async def test_endless_stream_reaches_the_total_timeout(server, request_deltas):
    server.script = [TEXT, 0.01] * 500

    assert await get_error_code(request_deltas(llm_total_timeout_seconds=0.1)) == "advisor_timeout"


async def test_log_omits_an_error_body_that_quotes_the_prompt(server, request_deltas, caplog):
    server.status_code = 400

    await get_error_code(request_deltas())

    assert "status 400" in caplog.text
    assert "private question" not in caplog.text


def test_no_model_is_created_without_a_base_url(monkeypatch):
    monkeypatch.delenv("LLM_BASE_URL", raising=False)

    assert create_language_model() is None


def test_base_url_requires_a_model_name():
    with pytest.raises(ValidationError, match="LLM_MODEL"):
        LanguageModelSettings(llm_base_url="http://127.0.0.1/v1", llm_model="")
