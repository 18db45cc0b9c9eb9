import asyncio
import os
import subprocess
import sys

import pytest
from alembic import command
from sqlalchemy import inspect, text

from dev.databases import ALEMBIC_INI_PATH, build_alembic_config, open_temporary_database
from rota.config import DatabaseSettings, Settings
from rota.database import Base, create_engine

# Alembic's own comparison ignores the text of check and exclusion constraints and partial indexes.
SELECT_DEFINITIONS = text("""
    SELECT * FROM (
        SELECT table_name::text, column_name::text, concat_ws(
            ' ', udt_name, character_maximum_length, numeric_precision, numeric_scale,
            is_nullable, is_identity, column_default
        )
        FROM information_schema.columns WHERE table_schema = 'public'
        UNION SELECT conrelid::regclass::text, conname, pg_get_constraintdef(oid)
        FROM pg_constraint WHERE connamespace = 'public'::regnamespace
        UNION SELECT tablename, indexname, indexdef FROM pg_indexes WHERE schemaname = 'public'
    ) AS definitions
    WHERE table_name <> 'alembic_version'
""")


async def list_definitions(engine):
    async with engine.connect() as connection:
        return set(await connection.execute(SELECT_DEFINITIONS))


async def list_table_names(engine):
    async with engine.connect() as connection:
        return await connection.run_sync(lambda sync: set(inspect(sync).get_table_names()))


@pytest.fixture
async def downgraded_url():
    async with open_temporary_database("rota_test") as database_url:
        await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "base")
        yield database_url


@pytest.fixture
async def downgraded_engine(downgraded_url):
    engine = create_engine(DatabaseSettings(database_url=downgraded_url))
    yield engine
    await engine.dispose()


async def test_migrations_create_the_schema_of_the_models(resources, downgraded_engine):
    async with downgraded_engine.begin() as connection:
        await connection.run_sync(Base.metadata.create_all)

    assert await list_definitions(resources.engine) == await list_definitions(downgraded_engine)


async def test_downgrade_drops_every_table(downgraded_engine):
    assert await list_table_names(downgraded_engine) == {"alembic_version"}


async def test_upgrade_command_needs_only_database_url(downgraded_url, downgraded_engine):
    environment = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }

    await asyncio.to_thread(
        subprocess.run,
        [sys.executable, "-m", "alembic", "upgrade", "head"],
        cwd=ALEMBIC_INI_PATH.parent,
        env=environment | {"DATABASE_URL": downgraded_url},
        check=True,
    )

    assert await list_table_names(downgraded_engine) == {"alembic_version", *Base.metadata.tables}
