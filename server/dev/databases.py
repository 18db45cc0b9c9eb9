"""Creates named databases on the PostgreSQL server at DATABASE_URL."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

import rota.app  # noqa: F401
from rota.config import DatabaseSettings
from rota.database import CONNECT_TIMEOUT_SECONDS, Base, create_engine

DEFAULT_SERVER_URL = "postgresql://localhost"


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


async def migrate_database(database_url: str) -> None:
    engine = create_engine(DatabaseSettings(database_url=database_url))
    async with engine.begin() as connection:
        await connection.exec_driver_sql("CREATE EXTENSION IF NOT EXISTS btree_gist")
        await connection.run_sync(Base.metadata.create_all)
    await engine.dispose()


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
