"""Fixtures for mentors, reviews, reports, bookings and calls."""

from datetime import timedelta

import pytest

from dev.factories.catalogue import create_programme
from dev.factories.entitlements import grant_entitlement
from dev.factories.mentors import create_booking, create_mentor, create_review, create_slot
from dev.fakes.ice import DirectIceProvider
from rota.clock import get_now
from rota.mail.outbox import send_queued_mails
from rota.mentors.models import Mentor
from rota.mentors.moderation import suspend_mentor
from rota.users.models import Language, Stage


@pytest.fixture(autouse=True)
def configure_ice_provider(resources):
    resources.integrations.ice_provider = DirectIceProvider()


@pytest.fixture
def run_transaction(resources):
    """`await run_transaction(function, ...)` passes `function` a new session, and commits it."""

    async def run_function(function, *args, **kwargs):
        async with resources.session_factory.begin() as session:
            return await function(session, *args, **kwargs)

    return run_function


@pytest.fixture
async def programme(run_transaction):
    return await run_transaction(create_programme)


@pytest.fixture
def sign_in_mentor(sign_in, run_transaction, programme):
    async def create_client():
        client = await sign_in(
            display_name="Mentor", stage=Stage.UNIVERSITY, language=Language.ENGLISH
        )
        await run_transaction(create_mentor, client.user, programme.id)
        return client

    return create_client


@pytest.fixture
def sign_in_pass_holder(sign_in, run_transaction):
    async def create_client():
        client = await sign_in(display_name="Student", language=Language.ENGLISH)
        await run_transaction(grant_entitlement, client.user, "pass")
        return client

    return create_client


@pytest.fixture
async def mentor(sign_in_mentor):
    return await sign_in_mentor()


@pytest.fixture
async def mentor_row(resources, mentor):
    async with resources.session_factory() as session:
        return await session.get_one(Mentor, mentor.user.id)


@pytest.fixture
async def pass_holder(sign_in_pass_holder):
    return await sign_in_pass_holder()


@pytest.fixture
async def slot(run_transaction, mentor_row):
    return await run_transaction(create_slot, mentor_row)


@pytest.fixture
async def review(run_transaction, mentor_row):
    return await run_transaction(create_review, mentor_row)


@pytest.fixture
async def booking(run_transaction, pass_holder, slot):
    return await run_transaction(create_booking, pass_holder.user, slot)


@pytest.fixture
def schedule_call(run_transaction, pass_holder, mentor_row):
    """Book `pass_holder` with `mentor`. A negative `start_offset_minutes` is in the past."""

    async def create_call(start_offset_minutes, **overrides):
        starts_at = get_now() + timedelta(minutes=start_offset_minutes)
        slot = await run_transaction(create_slot, mentor_row, starts_at)
        return await run_transaction(create_booking, pass_holder.user, slot, **overrides)

    return create_call


@pytest.fixture
def apply_suspension(run_transaction, mentor):
    return lambda: run_transaction(suspend_mentor, mentor.user.id)


@pytest.fixture
def list_mails(resources, mailer):
    async def list_delivered_mails(client):
        await send_queued_mails(resources)
        return [mail for mail in mailer.sent if mail.recipient == client.user.email]

    return list_delivered_mails


@pytest.fixture
def list_items():
    async def get_items(client, path):
        return (await client.get(path)).json()["items"]

    return get_items


@pytest.fixture
def get_call_credit():
    async def get_credit(client):
        return (await client.get("/bookings")).json()["callCredit"]

    return get_credit


@pytest.fixture
def list_open_slot_ids(sign_in_pass_holder, list_items, programme):
    """Return the slots that an uninvolved student is offered."""

    async def list_ids():
        items = await list_items(await sign_in_pass_holder(), f"/programmes/{programme.id}/mentors")
        return [slot["id"] for item in items for slot in item["slots"]]

    return list_ids
