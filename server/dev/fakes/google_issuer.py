"""Google's side of sign-in, for testing the production verifier: ID tokens and their JWKS."""

from datetime import timedelta
from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from rota.clock import get_now

CLIENT_ID = "web-client.apps.example.com"
JWKS_PATH = "/oauth2/v3/certs"
JWKS_MAX_AGE = timedelta(hours=6)
TOKEN_LIFETIME = timedelta(hours=1)


@cache
def get_private_key(key_id: str) -> rsa.RSAPrivateKey:
    """Generate one key pair per `key_id`."""
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class FakeGoogleIssuer:
    """Assign `key_id` to rotate the key, and `failure_response` to break the JWKS route."""

    def __init__(self) -> None:
        self.app = Starlette(routes=[Route(JWKS_PATH, self.serve_jwks)])
        self.reset_state()

    def reset_state(self) -> None:
        self.key_id = "first"
        self.failure_response: Response | None = None
        self.request_count = 0

    def issue_token(self, signing_key_id: str | None = None, **overrides: object) -> str:
        """Sign an ID token. A claim that is overridden with None is omitted."""
        claims = {
            "iss": "https://accounts.google.com",
            "aud": CLIENT_ID,
            "sub": "1001",
            "email": "pupil@gmail.com",
            "email_verified": True,
            "iat": get_now(),
            "exp": get_now() + TOKEN_LIFETIME,
        } | overrides
        return jwt.encode(
            {name: value for name, value in claims.items() if value is not None},
            jwt.Key.load(get_private_key(signing_key_id or self.key_id), "RS256"),
            "RS256",
            headers={"kid": self.key_id},
        )

    async def serve_jwks(self, _: Request) -> Response:
        self.request_count += 1
        public_key = get_private_key(self.key_id).public_key()
        jwk = jwt.algorithms.RSAAlgorithm.to_jwk(public_key, as_dict=True)
        return self.failure_response or JSONResponse(
            {"keys": [jwk | {"kid": self.key_id, "alg": "RS256", "use": "sig"}]},
            headers={"Cache-Control": f"public, max-age={JWKS_MAX_AGE.seconds}"},
        )
