import asyncio
from datetime import timedelta

import jwt
import pytest
from starlette.responses import JSONResponse, Response

from dev.fakes.google_issuer import CLIENT_ID, JWKS_MAX_AGE, JWKS_PATH, FakeGoogleIssuer
from dev.serving import serve_app
from rota.clock import get_now
from rota.errors import UnauthorizedError, UnavailableError
from rota.integrations.google_identity import (
    FAILED_RELOAD_INTERVAL,
    MIN_RELOAD_INTERVAL,
    GoogleIdentity,
    GoogleSettings,
    GoogleVerifier,
    create_google_verifier,
)

IOS_CLIENT_ID = "ios-client.apps.example.com"


def create_verifier(base_url):
    return GoogleVerifier(
        GoogleSettings(
            google_client_ids=[CLIENT_ID, IOS_CLIENT_ID], google_jwks_url=base_url + JWKS_PATH
        )
    )


@pytest.fixture(scope="module")
async def running_issuer():
    issuer = FakeGoogleIssuer()
    async with serve_app(issuer.app) as base_url:
        yield issuer, base_url


@pytest.fixture
def issuer(running_issuer):
    issuer, _ = running_issuer
    issuer.reset_state()
    return issuer


@pytest.fixture
def verifier(running_issuer):
    _, base_url = running_issuer
    return create_verifier(base_url)


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://accounts.google.com"},
        {"iss": "accounts.google.com"},
        {"aud": IOS_CLIENT_ID},
        {"azp": "android-client.apps.example.com"},
        {"email": "Pupil@Gmail.com"},
    ],
    ids=str,
)
async def test_verify_returns_the_identity_of_a_valid_token(issuer, verifier, claims):
    identity = await verifier.verify_token(issuer.issue_token(**claims))

    assert identity == GoogleIdentity("1001", "pupil@gmail.com", is_email_authoritative=True)


@pytest.mark.parametrize(
    "claims", [{"iss": "https://accounts.example.com"}, {"aud": "another-app"}], ids=str
)
async def test_verify_rejects_a_foreign_token(issuer, verifier, claims):
    with pytest.raises(UnauthorizedError):
        await verifier.verify_token(issuer.issue_token(**claims))


@pytest.mark.parametrize("claim", ["iss", "sub", "aud", "iat", "exp"])
async def test_verify_requires_the_mandatory_claims(issuer, verifier, claim):
    with pytest.raises(UnauthorizedError):
        await verifier.verify_token(issuer.issue_token(**{claim: None}))


async def test_verify_rejects_an_expired_token(issuer, verifier):
    with pytest.raises(UnauthorizedError):
        await verifier.verify_token(issuer.issue_token(exp=get_now() - timedelta(minutes=2)))


async def test_verify_tolerates_clock_skew(issuer, verifier):
    assert await verifier.verify_token(issuer.issue_token(iat=get_now() + timedelta(seconds=30)))


async def test_verify_rejects_the_signature_of_another_key(issuer, verifier):
    with pytest.raises(UnauthorizedError):
        await verifier.verify_token(issuer.issue_token(signing_key_id="second"))


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))]
)
async def test_verify_rejects_another_algorithm(issuer, verifier, algorithm, key):
    claims = jwt.decode(issuer.issue_token(), options={"verify_signature": False})

    with pytest.raises(UnauthorizedError):
        await verifier.verify_token(
            jwt.encode(claims, key, algorithm, headers={"kid": issuer.key_id})
        )


@pytest.mark.parametrize("id_token", ["x", "a.b.c", "e30.e30.", "κωδικός"])
async def test_verify_rejects_a_malformed_token(issuer, verifier, id_token):
    with pytest.raises(UnauthorizedError):
        await verifier.verify_token(id_token)


async def test_verify_reports_a_missing_email(issuer, verifier):
    identity = await verifier.verify_token(issuer.issue_token(email=None, email_verified=None))

    assert identity.email is None


@pytest.mark.parametrize(
    ("email", "email_verified", "hosted_domain", "expected"),
    [
        ("pupil@gmail.com", None, None, True),
        ("pupil@example.com", True, "example.com", True),
        ("pupil@example.com", True, None, False),
        ("pupil@example.com", False, "example.com", False),
        ("pupil@gmail.com.example.com", True, None, False),
    ],
)
async def test_google_is_authoritative_for_gmail_and_verified_workspace_addresses(
    issuer, verifier, email, email_verified, hosted_domain, expected
):
    id_token = issuer.issue_token(email=email, email_verified=email_verified, hd=hosted_domain)

    assert (await verifier.verify_token(id_token)).is_email_authoritative is expected


async def test_concurrent_verifications_load_the_keys_once(issuer, verifier):
    await asyncio.gather(*(verifier.verify_token(issuer.issue_token()) for _ in range(10)))

    assert issuer.request_count == 1


@pytest.mark.parametrize(
    ("elapsed", "expected_request_count"),
    [(JWKS_MAX_AGE - timedelta(minutes=1), 1), (JWKS_MAX_AGE, 2)],
)
async def test_keys_are_cached_for_their_max_age(
    issuer, verifier, time_machine, elapsed, expected_request_count
):
    await verifier.verify_token(issuer.issue_token())
    time_machine.move_to(get_now() + elapsed)

    await verifier.verify_token(issuer.issue_token())

    assert issuer.request_count == expected_request_count


async def test_a_rotated_key_is_loaded_before_the_cache_expires(issuer, verifier, time_machine):
    await verifier.verify_token(issuer.issue_token())
    issuer.key_id = "second"
    time_machine.move_to(get_now() + MIN_RELOAD_INTERVAL)

    assert await verifier.verify_token(issuer.issue_token())


async def test_an_unknown_key_causes_no_reload_within_a_minute(issuer, verifier):
    await verifier.verify_token(issuer.issue_token())
    issuer.key_id = "second"

    with pytest.raises(UnauthorizedError):
        await verifier.verify_token(issuer.issue_token())

    assert issuer.request_count == 1


@pytest.mark.parametrize(
    "response",
    [Response(status_code=500), Response("<html>"), JSONResponse({"keys": []}), JSONResponse([])],
    ids=["server error", "not JSON", "no keys", "not an object"],
)
async def test_a_failed_key_load_is_an_outage(issuer, verifier, response):
    issuer.failure_response = response

    with pytest.raises(UnavailableError):
        await verifier.verify_token(issuer.issue_token())


async def test_a_stopped_key_server_is_an_outage(issuer):
    async with serve_app(issuer.app) as base_url:
        verifier = create_verifier(base_url)

    with pytest.raises(UnavailableError):
        await verifier.verify_token(issuer.issue_token())


async def test_cached_keys_are_used_during_an_outage(issuer, verifier, time_machine):
    await verifier.verify_token(issuer.issue_token())
    issuer.failure_response = Response(status_code=500)
    time_machine.move_to(get_now() + MIN_RELOAD_INTERVAL)

    assert await verifier.verify_token(issuer.issue_token())


async def test_verification_resumes_after_an_outage(issuer, verifier, time_machine):
    issuer.failure_response = Response(status_code=500)
    with pytest.raises(UnavailableError):
        await verifier.verify_token(issuer.issue_token())
    issuer.failure_response = None
    time_machine.move_to(get_now() + FAILED_RELOAD_INTERVAL)

    assert await verifier.verify_token(issuer.issue_token())


def test_no_verifier_is_created_without_client_ids(monkeypatch):
    monkeypatch.delenv("GOOGLE_CLIENT_IDS", raising=False)

    assert create_google_verifier() is None
