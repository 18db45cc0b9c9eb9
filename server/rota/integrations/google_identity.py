"""Verifies Google ID tokens against Google's published keys."""

import asyncio
import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, Protocol

import httpx
import jwt
from pydantic import BaseModel, Field

from rota.clock import get_now
from rota.config import CommaSeparated, EnvironmentSettings
from rota.errors import UnauthorizedError, UnavailableError

ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
CLOCK_SKEW = timedelta(seconds=60)
MIN_RELOAD_INTERVAL = timedelta(minutes=1)
FAILED_RELOAD_INTERVAL = timedelta(seconds=5)
REQUEST_TIMEOUT_SECONDS = 5


class GoogleSettings(EnvironmentSettings):
    google_client_ids: CommaSeparated = Field(default_factory=list)
    google_jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    email: str | None
    is_email_authoritative: bool


class IdentityVerifier(Protocol):
    async def verify_token(self, id_token: str) -> GoogleIdentity: ...


class KeySetResponse(BaseModel):
    keys: list[dict[str, Any]]


class SigningKeyCache:
    """Holds a JWKS for its `max-age`, and reloads it for an unknown key at most once a minute."""

    def __init__(self, jwks_url: str) -> None:
        self._jwks_url = jwks_url
        self._keys: dict[str | None, jwt.PyJWK] = {}
        self._expires_at = self._next_reload_at = datetime.min.replace(tzinfo=UTC)
        self._has_reload_failed = False
        self._lock = asyncio.Lock()

    async def get_key(self, key_id: str | None) -> jwt.PyJWK:
        if not self._has_valid_key(key_id):
            async with self._lock:
                if get_now() >= self._next_reload_at:
                    await self._reload_keys()
        if self._has_valid_key(key_id):
            return self._keys[key_id]
        if self._has_reload_failed:
            raise UnavailableError("google_unavailable", "Google's signing keys failed to load.")
        raise jwt.InvalidTokenError("The kid header names no published key.")

    def _has_valid_key(self, key_id: str | None) -> bool:
        return key_id in self._keys and get_now() < self._expires_at

    async def _reload_keys(self) -> None:
        try:
            async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as client:
                response = (await client.get(self._jwks_url)).raise_for_status()
            key_set = jwt.PyJWKSet(KeySetResponse.model_validate_json(response.content).keys)
        except (httpx.HTTPError, ValueError, jwt.PyJWTError):
            self._has_reload_failed = True
            self._next_reload_at = get_now() + FAILED_RELOAD_INTERVAL
            return
        max_age = re.search(r"max-age=(\d+)", response.headers.get("Cache-Control", ""))
        lifetime = timedelta(seconds=int(max_age[1]) if max_age else 0)
        self._keys = {key.key_id: key for key in key_set.keys}
        self._has_reload_failed = False
        self._next_reload_at = get_now() + MIN_RELOAD_INTERVAL
        self._expires_at = get_now() + max(lifetime, MIN_RELOAD_INTERVAL)


class GoogleVerifier:
    def __init__(self, settings: GoogleSettings) -> None:
        self._client_ids = settings.google_client_ids
        self._key_cache = SigningKeyCache(settings.google_jwks_url)

    async def verify_token(self, id_token: str) -> GoogleIdentity:
        try:
            claims = jwt.decode(
                id_token,
                await self._key_cache.get_key(jwt.get_unverified_header(id_token).get("kid")),
                algorithms=["RS256"],
                audience=self._client_ids,
                issuer=ISSUERS,
                leeway=CLOCK_SKEW,
                options={"require": ["iss", "sub", "aud", "iat", "exp"]},
            )
        except jwt.InvalidTokenError as error:
            raise UnauthorizedError("google_token_invalid", f"Invalid idToken: {error}") from error

        email = claims.get("email", "").lower()
        is_workspace_address = claims.get("email_verified") is True and "hd" in claims
        return GoogleIdentity(
            subject=claims["sub"],
            email=email or None,
            is_email_authoritative=email.endswith("@gmail.com") or is_workspace_address,
        )


def create_google_verifier() -> GoogleVerifier | None:
    settings = GoogleSettings()
    return GoogleVerifier(settings) if settings.google_client_ids else None
