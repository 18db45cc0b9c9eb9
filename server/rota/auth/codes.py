"""One-time sign-in codes sent by e-mail."""

import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from passlib.context import CryptContext
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rota.auth.models import CodePurpose, SignInCode
from rota.clock import get_now
from rota.errors import UnauthorizedError, UnavailableError
from rota.mail.rendering import render_mail
from rota.rate_limits.service import RateLimit, enforce_rate_limit, refund_request
from rota.resources import Resources
from rota.users.models import Language

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5
ADDRESS_LIMIT = RateLimit("codes_per_address", 5, timedelta(minutes=15))
DAILY_ADDRESS_LIMIT = RateLimit("daily_codes_per_address", 20, timedelta(days=1))
CLIENT_IP_LIMIT = RateLimit("codes_per_client_ip", 600, timedelta(minutes=15))

HASHER = CryptContext(
    schemes=["argon2"], argon2__memory_cost=9 * 1024, argon2__rounds=4, argon2__parallelism=1
)
# Each hash allocates 9 MiB, so the pool size bounds the memory of a burst of sign-ins.
HASH_POOL = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


async def send_code(
    resources: Resources, email: str, purpose: CodePurpose, language: Language, client_ip: str
) -> None:
    """E-mail a new code, which replaces the previous code of `email` and `purpose`."""
    async with resources.session_factory.begin() as session:
        await enforce_rate_limit(session, ADDRESS_LIMIT, email)
        await enforce_rate_limit(session, DAILY_ADDRESS_LIMIT, email)
        await enforce_rate_limit(session, CLIENT_IP_LIMIT, client_ip)

    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = await asyncio.wrap_future(HASH_POOL.submit(HASHER.hash, code))
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    mail = render_mail(email, "sign_in_code", language, context)
    try:
        await resources.integrations.mailer.send_mail(mail)
    except UnavailableError:
        # Retries during an SMTP outage must not lock the address out once the outage is over.
        async with resources.session_factory.begin() as session:
            await refund_request(session, ADDRESS_LIMIT, email)
            await refund_request(session, DAILY_ADDRESS_LIMIT, email)
        raise

    # The code is stored after delivery, so a failed delivery leaves the previous code valid.
    values = {
        "code_hash": code_hash,
        "attempt_count": 0,
        "expires_at": get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    async with resources.session_factory.begin() as session:
        await session.execute(
            insert(SignInCode)
            .values(email=email, purpose=purpose, **values)
            .on_conflict_do_update(index_elements=["email", "purpose"], set_=values)
        )


async def consume_code(session: AsyncSession, email: str, purpose: CodePurpose, code: str) -> None:
    """Delete the stored code if it equals `code`, or raise. The caller commits the deletion."""
    # The attempt is committed before hashing, so concurrent guesses cannot exceed MAX_ATTEMPTS.
    code_hash = await session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.purpose == purpose,
            SignInCode.expires_at > get_now(),
            SignInCode.attempt_count < MAX_ATTEMPTS,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )
    await session.commit()
    if code_hash is None:
        raise UnauthorizedError("code_expired", "The code is expired, used or out of attempts.")
    if not await asyncio.wrap_future(HASH_POOL.submit(HASHER.verify, code, code_hash)):
        raise UnauthorizedError("code_incorrect", "The code does not match.")

    deleted_email = await session.scalar(
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == code_hash)
        .returning(SignInCode.email)
    )
    if deleted_email is None:
        raise UnauthorizedError("code_expired", "The code was used by a concurrent request.")
