import asyncio

import pytest
from typer.testing import CliRunner

from dev.databases import build_database_url
from rota.cli import app


@pytest.fixture
def run_command(resources):
    async def invoke_command(*arguments, database_url=str(resources.settings.database_url)):
        return await asyncio.to_thread(
            CliRunner().invoke,
            app,
            ["import-catalogue", *map(str, arguments)],
            env={"DATABASE_URL": database_url},
        )

    return invoke_command


async def test_running_server_serves_import(run_command, write_departments, fetch_programmes):
    await fetch_programmes()

    result = await run_command(write_departments("0295"))

    assert result.exit_code == 0
    assert list(await fetch_programmes()) == ["0295"]


async def test_dry_run_prints_report(run_command, write_departments):
    result = await run_command("--dry-run", write_departments("0295"))

    assert "dry run: nothing was saved" in result.stdout


async def test_bad_file_exits_with_its_cause(run_command, write_departments):
    result = await run_command(write_departments("x"))

    assert result.exit_code == 1
    assert 'departments_2026.csv, row 2: ministry_code is "x"' in result.stderr


async def test_large_deactivation_error_names_the_flag(medicine, run_command, write_departments):
    result = await run_command(write_departments("0297"))

    assert "--confirm-deactivation" in result.stderr


async def test_missing_database_url_is_named(run_command, write_departments):
    result = await run_command(write_departments("0295"), database_url=None)

    assert "DATABASE_URL: Field required" in result.stderr


async def test_missing_database_is_named(run_command, write_departments, resources):
    database_url = build_database_url(f"{resources.settings.database_url.path[1:]}_absent")

    result = await run_command(write_departments("0295"), database_url=database_url)

    assert '_absent" does not exist' in result.stderr
