"""Logs hold no token, sign-in code or chat text, also when a request fails."""

import json
import logging
import re

import httpx
import pytest
from sqlalchemy import text

from dev.fakes.model_server import FakeModelServer, build_reply_script, encode_event
from dev.serving import serve_app
from rota.integrations.language_model import LanguageModelSettings, OpenAiCompatibleModel

EMAIL = "pupil@example.com"
CHAT_TEXT = "confidential-chat-text"


@pytest.fixture(autouse=True)
def capture_info_logs(caplog):
    """INFO is uvicorn's default level, and includes its access log."""
    caplog.set_level(logging.INFO)


@pytest.fixture
async def model_server(resources):
    model_server = FakeModelServer()
    model_server.script = build_reply_script(CHAT_TEXT)
    async with serve_app(model_server.app) as url:
        settings = LanguageModelSettings(llm_base_url=f"{url}/v1", llm_model="fake")
        resources.integrations.language_model = OpenAiCompatibleModel(settings)
        yield model_server


@pytest.fixture
async def failing_exchange_insert(resources):
    """PostgreSQL quotes the whole row in the detail of a check violation."""
    async with resources.engine.begin() as connection:
        await connection.execute(
            text("ALTER TABLE advisor_exchanges ADD CONSTRAINT ck_always_false CHECK (false)")
        )
    yield
    async with resources.engine.begin() as connection:
        await connection.execute(
            text("ALTER TABLE advisor_exchanges DROP CONSTRAINT ck_always_false")
        )


async def send_question(socket, question=CHAT_TEXT):
    """Return the error code of the reply, or None."""
    await socket.send(json.dumps({"type": "advisor.send", "text": question}))
    while (frame := json.loads(await socket.recv()))["type"] == "advisor.delta":
        pass
    return frame.get("code")


async def test_sign_in_logs_no_code_or_token(server_url, mailer, caplog):
    async with httpx.AsyncClient(base_url=server_url, trust_env=False) as client:
        await client.post("/auth/code", json={"email": EMAIL})
        code = re.search(r"\d{6}", mailer.sent[0].text)[0]
        response = await client.post("/auth/verify", json={"email": EMAIL, "code": code})
        token = response.json()["token"]
        await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert "uvicorn.access" in caplog.text
    assert code not in caplog.text
    assert token not in caplog.text


async def test_socket_authentication_logs_no_token(student, open_socket, caplog):
    await open_socket(student)

    assert student.token not in caplog.text


async def test_a_reply_logs_no_chat_text(student, open_socket, model_server, caplog):
    assert await send_question(await open_socket(student)) is None
    assert CHAT_TEXT not in caplog.text


async def test_an_invalid_question_is_not_logged(student, open_socket, caplog):
    assert await send_question(await open_socket(student), CHAT_TEXT * 100) == "invalid_input"
    assert CHAT_TEXT not in caplog.text


async def test_a_model_error_logs_no_chat_text(student, open_socket, model_server, caplog):
    model_server.status_code = 400

    assert await send_question(await open_socket(student)) == "advisor_failed"
    assert CHAT_TEXT not in caplog.text


async def test_a_malformed_stream_logs_no_chat_text(student, open_socket, model_server, caplog):
    model_server.script = [encode_event({"choices": CHAT_TEXT})]

    assert await send_question(await open_socket(student)) == "advisor_failed"
    assert CHAT_TEXT not in caplog.text


@pytest.mark.usefixtures("model_server", "failing_exchange_insert")
async def test_a_failed_insert_logs_no_chat_text(student, open_socket, caplog):
    await send_question(await open_socket(student))

    assert "ck_always_false" in caplog.text
    assert CHAT_TEXT not in caplog.text
