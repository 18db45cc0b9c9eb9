import re

import httpx
import pytest
from sqlalchemy import select

from dev.factories.catalogue import create_programme
from dev.factories.mentors import create_application
from rota.auth.codes import HASHER
from rota.staff.models import AuditEntry
from rota.users.models import Stage

STAFF_EMAIL = "staff@example.com"


class ConsoleClient(httpx.AsyncClient):
    """Keeps cookies, follows redirects and submits forms with their CSRF token, like a browser."""

    def __init__(self, app, mailer):
        super().__init__(
            transport=httpx.ASGITransport(app),
            base_url="https://testserver/staff",
            follow_redirects=True,
        )
        self._mailer = mailer

    async def get_csrf_token(self):
        return re.search(r'name="csrf_token" value="(.+?)"', (await self.get("/login")).text)[1]

    async def submit_form(self, path, files=None, **fields):
        data = {"csrf_token": await self.get_csrf_token(), "save": "Save", **fields}
        return await self.post(path, data=data, files=files)

    def get_last_code(self):
        return re.search(r"\b\d{6}\b", self._mailer.sent[-1].text)[0]

    async def sign_in(self, email=STAFF_EMAIL):
        await self.submit_form("/login", email=email)
        return await self.submit_form("/login", email=email, code=self.get_last_code())

    async def is_signed_in(self):
        return (await self.get("/")).url.path == "/staff/"


@pytest.fixture(autouse=True)
def fast_hasher(monkeypatch):
    """Nearly every test signs in, so hash its code at the minimum cost."""
    monkeypatch.setattr("rota.auth.codes.HASHER", HASHER.copy(argon2__memory_cost=8))


@pytest.fixture
def visitor(app, mailer):
    return ConsoleClient(app, mailer)


@pytest.fixture
async def staff(app, mailer):
    client = ConsoleClient(app, mailer)
    await client.sign_in()
    mailer.sent.clear()
    return client


@pytest.fixture
def get_last_entry(session):
    async def get_entry():
        return await session.scalar(select(AuditEntry).order_by(AuditEntry.created_at.desc()))

    return get_entry


@pytest.fixture
async def applicant(sign_in, session, resources):
    """The API client of a user with a pending application."""
    client = await sign_in(stage=Stage.UNIVERSITY)
    programme = await create_programme(session)
    await create_application(session, resources.settings, client.user, programme.id)
    await session.commit()
    return client
