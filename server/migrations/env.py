import asyncio

from alembic import context
from sqlalchemy import Connection

import rota.app  # noqa: F401  Importing the app registers every model.
from rota.config import DatabaseSettings
from rota.database import Base, create_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    engine = create_engine(context.config.attributes.get("settings") or DatabaseSettings())
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(migrate_database())
