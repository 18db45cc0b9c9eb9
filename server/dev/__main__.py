"""The development server, which `npm run dev` starts."""

import asyncio
import sys
from contextlib import suppress
from email.message import EmailMessage
from pathlib import Path

import asyncpg

from dev.app import STAFF_EMAIL, build_dev_settings, create_dev_app, load_dev_data, serve_dev_app
from dev.databases import prepare_database
from dev.fakes.smtp_sink import run_smtp_sink
from rota.imports.errors import DeactivationError, ImportFileError

DATABASE_NAME = "rota_dev"
PORT = 8000


def print_mail(message: EmailMessage) -> None:
    text = " ".join(message.get_body("plain").get_content().split())
    print(f"Mail to {message['To']}: {text}")


async def run_dev_server() -> None:
    try:
        database_url = await prepare_database(DATABASE_NAME)
    except (OSError, ValueError, asyncpg.PostgresError) as error:
        sys.exit(f"PostgreSQL is not usable; start it or set DATABASE_URL ({error}).")

    with run_smtp_sink(print_mail) as sink:
        settings = build_dev_settings(database_url, sink.url, Path("uploads"))
        app = create_dev_app(settings, sink.messages)
        try:
            await load_dev_data(app)
        except DeactivationError as error:
            print(f"{DATABASE_NAME} keeps its larger catalogue: {error}")
        except ImportFileError as error:
            sys.exit(f"The catalogue import failed: {error}")
        print(f"API on port {PORT}. Staff console: http://localhost:{PORT}/staff ({STAFF_EMAIL})")
        # Every interface is bound, so that a phone on the same network can connect.
        await serve_dev_app(app, "0.0.0.0", PORT)


with suppress(KeyboardInterrupt):
    asyncio.run(run_dev_server())
