import asyncio
import json

import pytest

from dev.fakes.model_server import FakeModelServer, encode_delta, encode_ending
from dev.serving import serve_app
from rota.integrations.language_model import LanguageModelSettings, OpenAiCompatibleModel

RECEIVE_TIMEOUT_SECONDS = 20


class Chat:
    """One socket of a signed-in user."""

    def __init__(self, client, socket):
        self.client = client
        self.socket = socket
        self.deltas = []

    async def send_question(self, text="Τι να σπουδάσω;", **fields):
        self.deltas = []
        await self.socket.send(json.dumps({"type": "advisor.send", "text": text, **fields}))

    async def receive_frame(self):
        return json.loads(await asyncio.wait_for(self.socket.recv(), RECEIVE_TIMEOUT_SECONDS))

    async def receive_last_frame(self):
        while (frame := await self.receive_frame())["type"] == "advisor.delta":
            self.deltas.append(frame["text"])
        return frame

    async def start_stream(self, **fields):
        """Send a question, and return the first frame of the response."""
        await self.send_question(**fields)
        return await self.receive_frame()

    async def ask_question(self, *arguments, **fields):
        """Send a question, and return its `advisor.done` or `advisor.error` frame."""
        await self.send_question(*arguments, **fields)
        return await self.receive_last_frame()

    async def get_history(self):
        return (await self.client.get("/advisor/messages")).raise_for_status().json()


@pytest.fixture(scope="session")
async def running_model():
    server = FakeModelServer()
    async with serve_app(server.app) as url:
        settings = LanguageModelSettings(llm_base_url=f"{url}/v1", llm_model="test-model")
        yield server, OpenAiCompatibleModel(settings)


@pytest.fixture
def model_server(running_model, resources):
    """The HTTP fake, which the app reaches through the production adapter."""
    server, resources.integrations.language_model = running_model
    server.reset()
    return server


@pytest.fixture
def resume_event(model_server):
    """Pauses every stream after its first delta until the event is set."""
    event = asyncio.Event()
    model_server.script = [encode_delta(content="Γεια"), event, encode_ending()]
    return event


@pytest.fixture
def open_chat(open_socket, model_server):
    async def connect_chat(client, **options):
        return Chat(client, await open_socket(client, **options))

    return connect_chat


@pytest.fixture
async def chat(open_chat, student):
    return await open_chat(student)
