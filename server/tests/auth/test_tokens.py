from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from rota.auth.models import AuthSession, SignInCode
from rota.auth.service import delete_expired_credentials
from rota.auth.tokens import TOKEN_LIFETIME
from rota.clock import get_now


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))]
)
async def test_a_token_without_the_server_signature_is_rejected(student, algorithm, key):
    claims = jwt.decode(student.token, options={"verify_signature": False})
    student.headers["Authorization"] = f"Bearer {jwt.encode(claims, key, algorithm)}"

    assert (await student.get("/me")).status_code == 401


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer a.b.c", b"Bearer \xff", b"Basic YTpi"])
async def test_a_malformed_authorization_header_is_rejected(anonymous, header):
    assert (await anonymous.get("/me", headers={"Authorization": header})).status_code == 401


async def test_a_token_expires(student, time_machine):
    time_machine.move_to(get_now() + TOKEN_LIFETIME)

    assert (await student.get("/me")).status_code == 401


async def test_sign_out_revokes_the_token(student):
    await student.post("/auth/sign-out")

    assert (await student.get("/me")).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(student, sign_in):
    other_device = await sign_in(student.user)

    await student.post("/auth/sign-out")

    assert (await other_device.get("/me")).status_code == 200


async def test_sign_out_clears_the_push_token(sign_in):
    student = await sign_in(push_token="device")

    await student.post("/auth/sign-out")

    next_device = await sign_in(student.user)
    assert (await next_device.get("/me")).json()["pushToken"] is None


async def test_a_repeated_sign_out_keeps_the_push_token_of_the_next_device(student, sign_in):
    await student.post("/auth/sign-out")
    next_device = await sign_in(student.user)
    await next_device.patch("/me", json={"pushToken": "next"})

    await student.post("/auth/sign-out")

    assert (await next_device.get("/me")).json()["pushToken"] == "next"


@pytest.mark.parametrize(("elapsed", "expected_count"), [(timedelta(0), 1), (TOKEN_LIFETIME, 0)])
async def test_the_cleanup_job_deletes_only_expired_credentials(
    student, request_code, resources, session, time_machine, elapsed, expected_count
):
    await request_code(student.user.email)
    time_machine.move_to(get_now() + elapsed)

    await delete_expired_credentials(resources)

    for model in (SignInCode, AuthSession):
        assert await session.scalar(select(func.count()).select_from(model)) == expected_count
