"""Creates named databases on the PostgreSQL server at DATABASE_URL."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config

from rota.config import DatabaseSettings
from rota.database import CONNECT_TIMEOUT_SECONDS

DEFAULT_SERVER_URL = "postgresql://localhost"
ALEMBIC_INI_PATH = Path(__file__).parents[1] / "alembic.ini"


def build_database_url(database_name: str) -> str:
    """Return DATABASE_URL with its database replaced, so the one that it names is never used."""
    server_url = urlsplit(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL)
    return server_url._replace(path=f"/{database_name}").geturl()


async def execute_on_server(statement: str) -> None:
    connection = await asyncpg.connect(
        build_database_url("postgres"), timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


def build_alembic_config(database_url: str) -> Config:
    return Config(
        ALEMBIC_INI_PATH, attributes={"settings": DatabaseSettings(database_url=database_url)}
    )


async def migrate_database(database_url: str) -> None:
    # migrations/env.py starts its own event loop.
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "head")


async def prepare_database(database_name: str) -> str:
    """Create the database if it is missing, migrate it, and return its URL."""
    with suppress(asyncpg.DuplicateDatabaseError):
        await execute_on_server(
            f"CREATE DATABASE \"{database_name}\" ENCODING 'UTF8' TEMPLATE template0"
        )
    database_url = build_database_url(database_name)
    await migrate_database(database_url)
    return database_url


@asynccontextmanager
async def open_temporary_database(name_prefix: str) -> AsyncIterator[str]:
    """Yield the URL of a new migrated database, and drop the database afterwards."""
    database_name = f"{name_prefix}_{uuid4().hex[:8]}"
    try:
        yield await prepare_database(database_name)
    finally:
        await execute_on_server(f'DROP DATABASE IF EXISTS "{database_name}" WITH (FORCE)')
