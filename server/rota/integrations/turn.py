"""Time-limited credentials for coturn's `use-auth-secret` mode. No request goes to coturn."""

import hmac
from base64 import b64encode
from datetime import datetime
from typing import Literal, Protocol, Self

from pydantic import Field, SecretStr, field_validator, model_validator

from rota.config import CommaSeparated, EnvironmentSettings
from rota.errors import UnavailableError
from rota.schemas import ApiModel


class TurnSettings(EnvironmentSettings):
    turn_urls: CommaSeparated = Field(default_factory=list)
    turn_secret: SecretStr | None = None

    @field_validator("turn_urls")
    @classmethod
    def require_turn_scheme(cls, urls: list[str]) -> list[str]:
        for url in urls:
            if not url.startswith(("turn:", "turns:")):
                raise ValueError(f"{url} must have the scheme turn or turns")
        return urls

    @model_validator(mode="after")
    def require_both_or_neither(self) -> Self:
        if bool(self.turn_urls) != bool(self.turn_secret):
            raise ValueError("TURN_URLS and TURN_SECRET must be set together")
        return self


class IceServer(ApiModel):
    urls: list[str]
    username: str
    credential: str


class IceConfiguration(ApiModel):
    """The properties of an RTCConfiguration that the server decides."""

    ice_servers: list[IceServer]
    ice_transport_policy: Literal["relay", "all"]


class IceProvider(Protocol):
    def create_configuration(self, user_id: str, expires_at: datetime) -> IceConfiguration: ...


class TurnProvider:
    """Allows relayed media only, so that neither participant learns the other's IP address."""

    def __init__(self, urls: list[str], secret: SecretStr) -> None:
        self._urls = urls
        self._secret = secret

    def create_configuration(self, user_id: str, expires_at: datetime) -> IceConfiguration:
        username = f"{int(expires_at.timestamp())}:{user_id}"
        digest = hmac.digest(self._secret.get_secret_value().encode(), username.encode(), "sha1")
        server = IceServer(
            urls=self._urls, username=username, credential=b64encode(digest).decode()
        )
        return IceConfiguration(ice_servers=[server], ice_transport_policy="relay")


def create_ice_provider() -> IceProvider | None:
    settings = TurnSettings()
    return TurnProvider(settings.turn_urls, settings.turn_secret) if settings.turn_secret else None


def require_ice_provider(provider: IceProvider | None) -> IceProvider:
    if provider is None:
        raise UnavailableError("calls_unavailable", "TURN_URLS and TURN_SECRET are not set.")
    return provider
