from rota.errors import UnauthorizedError
from rota.integrations.google_identity import GoogleIdentity


class DevGoogleVerifier:
    """Accepts the ID token `dev:<email>`. It is authoritative only for gmail.com addresses."""

    async def verify_token(self, id_token: str) -> GoogleIdentity:
        prefix, _, email = id_token.lower().partition(":")
        if prefix != "dev" or "@" not in email:
            raise UnauthorizedError("google_token_invalid", "idToken must be dev:<email>.")
        return GoogleIdentity(
            subject=f"dev:{email}", email=email, is_email_authoritative=email.endswith("@gmail.com")
        )
