"""Writes openapi.json from the production routes. It connects to nothing."""

import json
from pathlib import Path

from dev.app import build_dev_settings
from dev.fakes.mailer import RecordingMailer
from rota.app import create_app
from rota.integrations.container import Integrations

settings = build_dev_settings("postgresql://localhost/unused", "smtp://localhost", Path("uploads"))
document = create_app(settings, Integrations(mailer=RecordingMailer())).openapi()
output_path = Path(__file__).parents[1] / "openapi.json"
output_path.write_text(json.dumps(document, indent=2) + "\n")
