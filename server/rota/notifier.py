"""Messages between server processes, over PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress

import asyncpg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.database import CONNECT_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

CHANNEL = "rota"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 15


async def publish_topic(session: AsyncSession, topic: str) -> None:
    """Notify the subscribers of `topic` in every process when `session` commits."""
    await session.execute(select(func.pg_notify(CHANNEL, topic)))


class Notifier:
    """Calls a topic's subscribers when it is published.

    A notification has no payload: the subscriber reads the new state from the database. Every
    subscriber is also called after a reconnection, because notifications may have been missed.
    """

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._callbacks: defaultdict[str, list[Callable[[], None]]] = defaultdict(list)

    @contextmanager
    def subscribe_to_topic(self, topic: str, callback: Callable[[], None]) -> Iterator[None]:
        self._callbacks[topic].append(callback)
        try:
            yield
        finally:
            self._callbacks[topic].remove(callback)
            if not self._callbacks[topic]:
                del self._callbacks[topic]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
                logger.warning("The LISTEN connection failed: %r", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(self._database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        terminated = asyncio.Event()
        connection.add_termination_listener(lambda _: terminated.set())
        try:
            await connection.add_listener(
                CHANNEL, lambda _connection, _pid, _channel, topic: self._dispatch_topic(topic)
            )
            for topic in list(self._callbacks):
                self._dispatch_topic(topic)
            while not terminated.is_set():
                await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
                with suppress(TimeoutError):
                    await asyncio.wait_for(terminated.wait(), KEEPALIVE_INTERVAL_SECONDS)
        finally:
            connection.terminate()

    def _dispatch_topic(self, topic: str) -> None:
        for callback in list(self._callbacks.get(topic, ())):
            try:
                callback()
            except Exception:
                logger.exception("A subscriber of topic %s failed.", topic)
