import asyncio

import pytest

from dev.fakes.google import DevGoogleVerifier
from rota.auth.service import get_or_link_google_user
from rota.errors import UnauthorizedError
from rota.integrations.google_identity import GoogleIdentity

GMAIL_ADDRESS = "pupil@gmail.com"
OTHER_ADDRESS = "pupil@example.com"


@pytest.fixture(autouse=True)
def google_verifier(resources):
    resources.integrations.google_verifier = DevGoogleVerifier()


async def sign_in_with_google(client, email):
    return await client.post("/auth/google", json={"idToken": f"dev:{email}"})


async def test_google_sign_in_creates_an_account(anonymous):
    token = (await sign_in_with_google(anonymous, GMAIL_ADDRESS)).json()["token"]

    account = (await anonymous.get("/me", headers={"Authorization": f"Bearer {token}"})).json()
    assert (account["email"], account["isOnboarded"]) == (GMAIL_ADDRESS, False)


async def test_concurrent_first_sign_ins_share_one_account(anonymous):
    responses = await asyncio.gather(
        *(sign_in_with_google(anonymous, GMAIL_ADDRESS) for _ in range(10))
    )

    assert len({response.json()["userId"] for response in responses}) == 1


async def test_an_authoritative_address_is_linked_to_its_account(anonymous, sign_in):
    student = await sign_in(email=GMAIL_ADDRESS)

    response = await sign_in_with_google(anonymous, GMAIL_ADDRESS)

    assert response.json()["userId"] == str(student.user.id)


async def test_the_subject_identifies_the_account_after_an_address_change(anonymous, sign_in):
    student = await sign_in(email="previous@example.com", google_subject=f"dev:{GMAIL_ADDRESS}")

    response = await sign_in_with_google(anonymous, GMAIL_ADDRESS)

    assert response.json()["userId"] == str(student.user.id)


async def test_a_non_authoritative_address_requires_a_code(anonymous, sign_in):
    await sign_in(email=OTHER_ADDRESS)

    response = await sign_in_with_google(anonymous, OTHER_ADDRESS)

    assert (response.status_code, response.json()["code"]) == (403, "email_code_required")


@pytest.mark.parametrize(
    ("confirmed_email", "expected_status"), [(OTHER_ADDRESS, 200), ("unrelated@example.com", 403)]
)
async def test_only_the_code_of_its_own_address_links_a_google_account(
    anonymous, request_code, confirmed_email, expected_status
):
    code = await request_code(confirmed_email)
    body = {"email": confirmed_email, "code": code, "idToken": f"dev:{OTHER_ADDRESS}"}
    await anonymous.post("/auth/verify", json=body)

    assert (await sign_in_with_google(anonymous, OTHER_ADDRESS)).status_code == expected_status


async def test_an_invalid_id_token_does_not_consume_the_code(anonymous, request_code):
    body = {"email": OTHER_ADDRESS, "code": await request_code(OTHER_ADDRESS)}
    await anonymous.post("/auth/verify", json=body | {"idToken": "invalid"})

    assert (await anonymous.post("/auth/verify", json=body)).status_code == 200


async def test_google_sign_in_rejects_an_invalid_id_token(anonymous):
    response = await anonymous.post("/auth/google", json={"idToken": "invalid"})

    assert (response.status_code, response.json()["code"]) == (401, "google_token_invalid")


async def test_a_new_identity_without_an_address_is_rejected(session):
    with pytest.raises(UnauthorizedError):
        await get_or_link_google_user(session, GoogleIdentity("1001", None, False))


async def test_google_sign_in_is_unavailable_until_configured(anonymous, resources):
    resources.integrations.google_verifier = None

    response = await sign_in_with_google(anonymous, GMAIL_ADDRESS)

    assert (response.status_code, response.json()["code"]) == (503, "google_unavailable")
