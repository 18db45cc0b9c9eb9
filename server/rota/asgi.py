"""The production entry point: `uvicorn rota.asgi:app`."""

import gc
import logging

from rota.app import create_app
from rota.config import Settings
from rota.integrations.container import create_integrations

# At INFO, httpx logs the URLs of Google Play requests, which hold purchase tokens.
logging.basicConfig(level=logging.WARNING, format="%(asctime)s %(levelname)s %(name)s %(message)s")

settings = Settings()
app = create_app(settings, create_integrations(settings))
# Start-up objects live until exit. Scanning them in every full collection would stall requests.
gc.freeze()
