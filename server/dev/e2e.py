"""`python -m dev.e2e PORT SECOND_PORT` runs two server processes on one temporary database."""

import asyncio
import multiprocessing
import sys
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.app import build_dev_settings, create_dev_app, load_dev_data, serve_dev_app
from dev.databases import open_temporary_database
from dev.fakes.smtp_sink import run_smtp_sink
from rota.config import Settings

HOST = "127.0.0.1"


def run_second_process(settings: Settings, port: int) -> None:
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_dev_app(create_dev_app(settings), HOST, port))


async def run_e2e_servers(port: int, second_port: int) -> None:
    async with open_temporary_database("rota_e2e") as database_url:
        with run_smtp_sink() as sink, TemporaryDirectory() as upload_directory:
            settings = build_dev_settings(database_url, sink.url, Path(upload_directory))
            app = create_dev_app(settings, sink.messages)
            await load_dev_data(app)
            multiprocessing.get_context("spawn").Process(
                target=run_second_process, args=(settings, second_port), daemon=True
            ).start()
            # uvicorn raises SIGINT again after its shutdown, which cancels this task. The
            # cancellation is absorbed here, or it would interrupt dropping the database.
            with suppress(asyncio.CancelledError):
                await serve_dev_app(app, HOST, port)
                await asyncio.sleep(0)


if __name__ == "__main__":
    asyncio.run(run_e2e_servers(*map(int, sys.argv[1:])))
