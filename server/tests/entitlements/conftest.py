"""The production store adapters, connected to local fakes of both stores."""

import pytest

from dev.factories.users import create_user
from dev.fakes.app_store import FakeAppStore
from dev.fakes.google_play import FakeGooglePlay
from dev.serving import serve_app
from rota.integrations.app_store import AppStoreVerifier
from rota.integrations.google_play import GooglePlayClient


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
def stores(resources):
    return resources.integrations.stores


@pytest.fixture
def app_store(stores, tmp_path):
    fake = FakeAppStore()
    stores.app_store = AppStoreVerifier(fake.create_settings(tmp_path))
    return fake


@pytest.fixture(scope="session")
async def google_play_server(tmp_path_factory):
    fake = FakeGooglePlay()
    async with serve_app(fake.app) as base_url:
        yield fake, fake.create_settings(base_url, tmp_path_factory.mktemp("google_play"))


@pytest.fixture
def google_play(stores, google_play_server):
    fake, settings = google_play_server
    fake.reset_state()
    stores.google_play = GooglePlayClient(settings)
    return fake


@pytest.fixture
def submit_receipt():
    async def post_receipt(client, receipt, kind="pass", store="app_store"):
        body = {"store": store, "kind": kind, "receipt": receipt}
        return await client.post("/entitlements", json=body)

    return post_receipt


@pytest.fixture
def submit_transaction(submit_receipt, app_store):
    """Signs an App Store transaction and submits it."""
    return lambda client, transaction, kind="pass": submit_receipt(
        client, app_store.sign_payload(transaction), kind
    )


@pytest.fixture
def submit_purchase(submit_receipt):
    """Submits the token of a Google Play purchase."""
    return lambda client, purchase: submit_receipt(
        client, purchase.token, purchase.kind, "google_play"
    )


@pytest.fixture
def has_pass():
    async def fetch_pass_state(client):
        return (await client.get("/entitlements")).json()["hasPass"]

    return fetch_pass_state
