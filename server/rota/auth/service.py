"""Finds or creates the account of a verified identity."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rota.auth.models import AuthSession, SignInCode
from rota.clock import get_now
from rota.errors import ForbiddenError, UnauthorizedError, UnavailableError
from rota.integrations.google_identity import GoogleIdentity
from rota.resources import Resources
from rota.users.models import User


async def get_or_create_user(session: AsyncSession, email: str) -> User:
    await session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return (await session.scalars(select(User).where(User.email == email))).one()


async def verify_google_token(resources: Resources, id_token: str) -> GoogleIdentity:
    verifier = resources.integrations.google_verifier
    if verifier is None:
        raise UnavailableError("google_unavailable", "GOOGLE_CLIENT_IDS is not configured.")
    return await verifier.verify_token(id_token)


async def get_or_link_google_user(
    session: AsyncSession, identity: GoogleIdentity, confirmed_email: str | None = None
) -> User:
    """Return the user of `identity`, linking by address only if its ownership is established.

    `confirmed_email` is an address that the same request confirmed with an e-mail code.
    """
    user = await session.scalar(select(User).where(User.google_subject == identity.subject))
    if user is not None:
        return user
    if identity.email is None:
        raise UnauthorizedError("google_token_invalid", "The ID token has no email claim.")
    if not identity.is_email_authoritative and identity.email != confirmed_email:
        raise ForbiddenError(
            "email_code_required", "Google is not authoritative for the address of the ID token."
        )
    user = await get_or_create_user(session, identity.email)
    user.google_subject = identity.subject
    return user


async def delete_expired_credentials(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at < get_now()))
        await session.execute(delete(AuthSession).where(AuthSession.expires_at < get_now()))
