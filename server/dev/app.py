"""Builds the server with stand-ins for its external services."""

from collections.abc import Sequence
from email.message import EmailMessage
from pathlib import Path

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.factories.catalogue import SAMPLE_DIRECTORY, get_catalogue_directory
from dev.fakes.google import DevGoogleVerifier
from dev.fakes.ice import DirectIceProvider
from dev.fakes.language_model import StandInModel
from dev.fakes.push_gateway import RecordingPushGateway
from dev.fakes.stores import create_fake_stores
from dev.personas import seed_samples
from dev.router import router
from rota.app import create_app
from rota.catalogue.service import get_catalogue
from rota.config import Settings
from rota.imports.service import import_catalogue
from rota.integrations.container import Integrations
from rota.integrations.language_model import create_language_model
from rota.integrations.smtp import SmtpMailer

STAFF_EMAIL = "staff@example.com"


def build_dev_settings(database_url: str, smtp_url: str, upload_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        jwt_secret="development-secret-of-at-least-32-characters",
        smtp_url=smtp_url,
        mail_from="Rota <rota@example.com>",
        staff_emails=[STAFF_EMAIL],
        upload_directory=upload_directory,
    )


def create_dev_app(settings: Settings, received_mail: Sequence[EmailMessage] = ()) -> FastAPI:
    integrations = Integrations(
        mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
        google_verifier=DevGoogleVerifier(),
        stores=create_fake_stores(),
        language_model=create_language_model() or StandInModel(),
        push_gateway=RecordingPushGateway(),
        ice_provider=DirectIceProvider(),
    )
    app = create_app(settings, integrations)
    app.state.received_mail = received_mail
    app.include_router(router)
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag"],
    )
    return app


async def load_dev_data(app: FastAPI) -> None:
    session_factory = app.state.resources.session_factory
    directory = get_catalogue_directory()
    if directory == SAMPLE_DIRECTORY:
        print("No catalogue directory was found (CATALOGUE_DIRECTORY): loading the sample.")
    await import_catalogue(session_factory, [directory])
    async with session_factory.begin() as session:
        await seed_samples(session)
        programme_count = len((await get_catalogue(session)).programmes)
    print(f"The catalogue has {programme_count} programmes, imported from {directory}.")


async def serve_dev_app(app: FastAPI, host: str, port: int) -> None:
    config = uvicorn.Config(
        app, host, port, ws="websockets-sansio", log_level="warning", timeout_graceful_shutdown=2
    )
    await uvicorn.Server(config).serve()
