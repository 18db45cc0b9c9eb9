import asyncio
from collections import Counter
from dataclasses import replace
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import select

from rota.auth import codes
from rota.auth.models import SignInCode
from rota.clock import get_now
from rota.errors import UnavailableError
from rota.users.models import User

EMAIL = "pupil@example.com"
MAIL_OUTAGE = UnavailableError("mail_unavailable", "The SMTP server is unavailable.")


async def post_code_request(client, email=EMAIL, **properties):
    return await client.post("/auth/code", json={"email": email, **properties})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_a_correct_code_signs_a_new_user_in(anonymous, request_code):
    token = (await verify_code(anonymous, await request_code(EMAIL))).json()["token"]

    account = (await anonymous.get("/me", headers={"Authorization": f"Bearer {token}"})).json()
    assert (account["email"], account["isOnboarded"]) == (EMAIL, False)


async def test_a_returning_user_is_found_whatever_the_case(anonymous, request_code, sign_in):
    student = await sign_in(email=EMAIL)

    response = await verify_code(anonymous, await request_code(EMAIL.title()), f" {EMAIL.upper()} ")

    assert response.json()["userId"] == str(student.user.id)


async def test_a_pasted_code_may_contain_spaces(anonymous, request_code):
    code = await request_code(EMAIL)

    assert (await verify_code(anonymous, f" {code[:3]} {code[3:]}\n")).status_code == 200


async def test_requesting_a_code_creates_no_account(request_code, session):
    await request_code(EMAIL)

    assert await session.scalar(select(User)) is None


async def test_a_code_is_stored_as_an_argon2_hash(request_code, session):
    await request_code(EMAIL)

    assert (await session.scalar(select(SignInCode.code_hash))).startswith("$argon2id$")


@pytest.mark.parametrize(
    ("language", "subject"), [("el", "Ο κωδικός σου για τη Ρότα"), ("en", "Your Rota sign-in code")]
)
async def test_a_code_is_sent_in_the_requested_language(anonymous, mailer, language, subject):
    await post_code_request(anonymous, language=language)

    assert [mail.subject for mail in mailer.sent] == [subject]


@pytest.mark.parametrize("email", ["", "pupil", "a@example.com\nBcc: b@example.com", "\0@a.gr"])
async def test_request_code_rejects_an_invalid_address(anonymous, email):
    assert (await post_code_request(anonymous, email)).json()["code"] == "invalid_input"


async def test_verify_code_rejects_an_incorrect_code(anonymous, request_code):
    response = await verify_code(anonymous, build_incorrect_code(await request_code(EMAIL)))

    assert (response.status_code, response.json()["code"]) == (401, "code_incorrect")


async def test_verify_code_rejects_the_code_of_another_address(anonymous, request_code):
    code = await request_code("other@example.com")

    assert (await verify_code(anonymous, code)).status_code == 401


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 401)])
async def test_a_code_expires_after_ten_minutes(
    anonymous, request_code, time_machine, minutes, expected_status
):
    code = await request_code(EMAIL)
    time_machine.move_to(get_now() + timedelta(minutes=minutes))

    assert (await verify_code(anonymous, code)).status_code == expected_status


async def test_a_code_is_single_use(anonymous, request_code):
    code = await request_code(EMAIL)
    await verify_code(anonymous, code)

    assert (await verify_code(anonymous, code)).json()["code"] == "code_expired"


async def test_a_code_is_single_use_under_concurrency(anonymous, request_code):
    code = await request_code(EMAIL)

    responses = await asyncio.gather(*(verify_code(anonymous, code) for _ in range(4)))

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 3}


async def test_a_new_code_replaces_the_previous_one(anonymous, request_code, monkeypatch):
    random_numbers = iter([1, 2])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_numbers))
    previous_code = await request_code(EMAIL)
    await request_code(EMAIL)

    assert (await verify_code(anonymous, previous_code)).json()["code"] == "code_incorrect"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
async def test_a_code_allows_five_attempts(anonymous, request_code, failure_count, expected_status):
    code = await request_code(EMAIL)
    for _ in range(failure_count):
        await verify_code(anonymous, build_incorrect_code(code))

    assert (await verify_code(anonymous, code)).status_code == expected_status


async def test_concurrent_attempts_do_not_exceed_the_limit(anonymous, request_code):
    code = build_incorrect_code(await request_code(EMAIL))

    responses = await asyncio.gather(*(verify_code(anonymous, code) for _ in range(20)))

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"code_incorrect": 5, "code_expired": 15}


async def test_concurrent_requests_do_not_exceed_the_address_limit(anonymous):
    responses = await asyncio.gather(*(post_code_request(anonymous) for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 15}


async def test_the_daily_address_limit_outlasts_the_short_window(
    anonymous, monkeypatch, time_machine
):
    limit = replace(codes.DAILY_ADDRESS_LIMIT, max_requests=1)
    monkeypatch.setattr(codes, "DAILY_ADDRESS_LIMIT", limit)
    await post_code_request(anonymous)
    time_machine.move_to(get_now() + codes.ADDRESS_LIMIT.window)

    assert (await post_code_request(anonymous)).json()["code"] == "rate_limited"


@pytest.mark.parametrize(("client_ip", "expected_status"), [("127.0.0.1", 429), ("127.0.0.2", 204)])
async def test_code_requests_are_limited_per_client_ip(
    app, anonymous, monkeypatch, client_ip, expected_status
):
    monkeypatch.setattr(codes, "CLIENT_IP_LIMIT", replace(codes.CLIENT_IP_LIMIT, max_requests=1))
    await post_code_request(anonymous)
    transport = httpx.ASGITransport(app, client=(client_ip, 1))
    client = httpx.AsyncClient(transport=transport, base_url=anonymous.base_url)

    assert (await post_code_request(client, "other@example.com")).status_code == expected_status


async def test_request_code_reports_a_mail_outage(anonymous, mailer):
    mailer.error = MAIL_OUTAGE

    response = await post_code_request(anonymous)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_a_failed_resend_keeps_the_delivered_code_valid(anonymous, request_code, mailer):
    code = await request_code(EMAIL)
    mailer.error = MAIL_OUTAGE
    await post_code_request(anonymous)

    assert (await verify_code(anonymous, code)).status_code == 200


async def test_requests_during_a_mail_outage_do_not_count_against_the_address(anonymous, mailer):
    mailer.error = MAIL_OUTAGE
    for _ in range(codes.ADDRESS_LIMIT.max_requests):
        await post_code_request(anonymous)
    mailer.error = None

    assert (await post_code_request(anonymous)).status_code == 204
