"""Fixtures shared by all server tests. They run on a temporary PostgreSQL database."""

import json
from contextlib import AsyncExitStack

import httpx
import hypothesis
import pytest
from websockets.asyncio.client import connect

from dev.databases import open_temporary_database
from dev.factories.users import create_user
from dev.fakes.mailer import RecordingMailer
from dev.serving import serve_app
from rota.app import create_app
from rota.auth.tokens import issue_token
from rota.config import Settings
from rota.database import Base
from rota.integrations.container import Integrations

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


class ApiClient(httpx.AsyncClient):
    """An in-process HTTP client, signed in as `user` if `token` is given."""

    def __init__(self, app, user=None, token=None):
        super().__init__(
            transport=httpx.ASGITransport(app),
            base_url="https://testserver",
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )
        self.user = user
        self.token = token


@pytest.fixture(scope="session")
async def base_settings(tmp_path_factory):
    async with open_temporary_database("rota_test") as database_url:
        yield Settings(
            database_url=database_url,
            jwt_secret="test-secret-of-at-least-32-characters",
            smtp_url="smtp://127.0.0.1",
            mail_from="Rota <rota@example.com>",
            staff_emails=["staff@example.com"],
            upload_directory=tmp_path_factory.mktemp("uploads"),
        )


@pytest.fixture(scope="session")
async def shared_app(base_settings):
    app = create_app(base_settings, Integrations(mailer=RecordingMailer()), jobs=())
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def resources(shared_app, base_settings, tmp_path):
    """The app's resources, with an empty database and no optional integration."""
    resources = shared_app.state.resources
    resources.settings = base_settings.model_copy(update={"upload_directory": tmp_path / "uploads"})
    resources.integrations = Integrations(mailer=RecordingMailer())
    deletes = "".join(
        f'DELETE FROM "{table.name}";' for table in reversed(Base.metadata.sorted_tables)
    )
    async with resources.engine.begin() as connection:
        await connection.exec_driver_sql(f"DO $$ BEGIN {deletes} END $$")
    return resources


@pytest.fixture
def app(shared_app, resources):
    return shared_app


@pytest.fixture
def mailer(resources):
    return resources.integrations.mailer


@pytest.fixture
async def session(resources):
    async with resources.session_factory() as session:
        yield session


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
def sign_in(app, resources):
    """`await sign_in(**columns)` creates a user; `await sign_in(user)` takes a committed one."""

    async def create_client(user=None, **overrides):
        async with resources.session_factory.begin() as session:
            user = user or await create_user(session, **overrides)
            token = issue_token(session, resources.settings, user.id)
        return ApiClient(app, user, token)

    return create_client


@pytest.fixture
async def student(sign_in):
    return await sign_in()


@pytest.fixture(scope="session")
async def server_url(shared_app):
    async with serve_app(shared_app) as url:
        yield url


@pytest.fixture
async def open_socket(server_url, resources):
    """`await open_socket(client)` returns a WebSocket, authenticated if `client` has a token."""
    async with AsyncExitStack() as stack:

        async def connect_client(client, base_url=server_url):
            url = f"{base_url.replace('http', 'ws')}/ws"
            socket = await stack.enter_async_context(connect(url, proxy=None))
            if client.token:
                await socket.send(json.dumps({"type": "auth", "token": client.token}))
                assert json.loads(await socket.recv()) == {"type": "auth.ok"}
            return socket

        yield connect_client
