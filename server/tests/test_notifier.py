import asyncio
from contextlib import contextmanager

import pytest
from sqlalchemy import make_url, text

from rota.notifier import Notifier, publish_topic

TIMEOUT_SECONDS = 10
APPLICATION_NAME = "notifier_under_test"


@contextmanager
def subscribe_event(notifier, topic):
    event = asyncio.Event()
    with notifier.subscribe_to_topic(topic, event.set):
        yield event


async def wait_for_delivery(notifier, session):
    """Commit `session` and wait for its notifications, which arrive in order."""
    with subscribe_event(notifier, "barrier") as delivered:
        await publish_topic(session, "barrier")
        await session.commit()
        await asyncio.wait_for(delivered.wait(), TIMEOUT_SECONDS)


@pytest.fixture
async def notifier(resources):
    """A connected notifier, as in a second server process."""
    url = make_url(str(resources.settings.database_url))
    url = url.update_query_dict({"application_name": APPLICATION_NAME})
    notifier = Notifier(url.render_as_string(hide_password=False))
    with subscribe_event(notifier, "connected") as connected:
        listener = asyncio.create_task(notifier.listen_forever())
        await asyncio.wait_for(connected.wait(), TIMEOUT_SECONDS)
    yield notifier
    listener.cancel()
    await asyncio.wait([listener])


@pytest.mark.parametrize(("topic", "expected"), [("room:1", True), ("room:2", False)])
async def test_a_subscriber_is_called_only_for_its_topic(notifier, session, topic, expected):
    with subscribe_event(notifier, "room:1") as called:
        await publish_topic(session, topic)
        await wait_for_delivery(notifier, session)

    assert called.is_set() is expected


async def test_a_rolled_back_notification_is_not_delivered(notifier, session):
    with subscribe_event(notifier, "room:1") as called:
        await publish_topic(session, "room:1")
        await session.rollback()
        await wait_for_delivery(notifier, session)

    assert not called.is_set()


async def test_unsubscribing_affects_only_that_subscriber(notifier, session):
    with subscribe_event(notifier, "room:1") as remaining:
        with subscribe_event(notifier, "room:1") as removed:
            pass
        await publish_topic(session, "room:1")
        await wait_for_delivery(notifier, session)

    assert (remaining.is_set(), removed.is_set()) == (True, False)


async def test_subscribers_are_called_after_a_reconnection(notifier, session, monkeypatch):
    monkeypatch.setattr("rota.notifier.RECONNECT_DELAY_SECONDS", 0)

    with subscribe_event(notifier, "room:1") as called:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND application_name = :name"
            ),
            {"name": APPLICATION_NAME},
        )

        assert await asyncio.wait_for(called.wait(), TIMEOUT_SECONDS)


async def test_a_failing_subscriber_does_not_affect_the_next_one(notifier, session):
    def raise_error():
        raise ValueError("The subscriber failed.")

    with (
        notifier.subscribe_to_topic("room:1", raise_error),
        subscribe_event(notifier, "room:1") as called,
    ):
        await publish_topic(session, "room:1")
        await wait_for_delivery(notifier, session)

    assert called.is_set()
