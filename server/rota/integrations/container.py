from dataclasses import dataclass, field

from rota.config import Settings
from rota.integrations.google_identity import IdentityVerifier, create_google_verifier
from rota.integrations.language_model import LanguageModel, create_language_model
from rota.integrations.push_gateway import PushGateway, create_push_gateway
from rota.integrations.smtp import Mailer, SmtpMailer
from rota.integrations.stores import Stores, create_stores
from rota.integrations.turn import IceProvider, create_ice_provider


@dataclass
class Integrations:
    """The server's external services. A feature whose service is None is unavailable."""

    mailer: Mailer
    google_verifier: IdentityVerifier | None = None
    stores: Stores = field(default_factory=Stores)
    language_model: LanguageModel | None = None
    push_gateway: PushGateway | None = None
    ice_provider: IceProvider | None = None


def create_integrations(settings: Settings) -> Integrations:
    """Create the production adapters that the environment configures."""
    return Integrations(
        mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
        google_verifier=create_google_verifier(),
        stores=create_stores(),
        language_model=create_language_model(),
        push_gateway=create_push_gateway(),
        ice_provider=create_ice_provider(),
    )
