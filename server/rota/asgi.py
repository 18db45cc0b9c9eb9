"""The production entry point: `uvicorn rota.asgi:app`."""

from rota.app import create_app
from rota.config import Settings
from rota.integrations.container import create_integrations

settings = Settings()
app = create_app(settings, create_integrations(settings))
