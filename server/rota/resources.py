"""The objects that live as long as a server process, and the dependencies that expose them."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from rota.config import Settings
from rota.database import SessionFactory
from rota.integrations.container import Integrations
from rota.notifier import Notifier


@dataclass
class Resources:
    settings: Settings
    integrations: Integrations
    engine: AsyncEngine
    session_factory: SessionFactory
    notifier: Notifier


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    async with resources.session_factory() as session:
        yield session


# Function scope returns the connection to the pool before the response goes to a slow client.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
