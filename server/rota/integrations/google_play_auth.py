"""Obtains access tokens for the Google Play Developer API with a service account's key."""

import asyncio
from datetime import UTC, datetime, timedelta
from pathlib import Path

import httpx
import jwt
from pydantic import BaseModel, SecretStr

from rota.clock import get_now

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
AUDIENCE = "https://oauth2.googleapis.com/token"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
EXPIRY_MARGIN = timedelta(minutes=1)


class ServiceAccountKey(BaseModel, hide_input_in_errors=True):
    client_email: str
    private_key: SecretStr
    token_uri: str


class TokenResponse(BaseModel, hide_input_in_errors=True):
    access_token: str
    expires_in: timedelta


class AccessTokenCache:
    def __init__(self, key_path: Path, client: httpx.AsyncClient) -> None:
        self._account = ServiceAccountKey.model_validate_json(key_path.read_bytes())
        self._signing_key = jwt.Key.load(self._account.private_key.get_secret_value(), "RS256")
        self._client = client
        self._token: str | None = None
        self._expires_at = datetime.min.replace(tzinfo=UTC)
        self._lock = asyncio.Lock()

    async def get_token(self) -> str:
        async with self._lock:
            if self._token is None or get_now() >= self._expires_at:
                response = await self._request_token()
                self._token = response.access_token
                self._expires_at = get_now() + response.expires_in - EXPIRY_MARGIN
            return self._token

    def discard_token(self) -> None:
        self._token = None

    async def _request_token(self) -> TokenResponse:
        now = get_now()
        claims = {
            "iss": self._account.client_email,
            "scope": SCOPE,
            "aud": AUDIENCE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self._signing_key, "RS256")
        response = await self._client.post(
            self._account.token_uri, data={"grant_type": GRANT_TYPE, "assertion": assertion}
        )
        return TokenResponse.model_validate_json(response.raise_for_status().content)
