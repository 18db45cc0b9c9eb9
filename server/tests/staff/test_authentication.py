import pytest
from sqlalchemy import select

from rota.auth.codes import ADDRESS_LIMIT
from rota.clock import get_now
from rota.errors import UnavailableError
from rota.staff.authentication import SESSION_LIFETIME, delete_expired_staff_sessions
from rota.staff.models import StaffAction, StaffSession

EMAIL = "staff@example.com"


async def test_a_staff_address_signs_in_with_its_code(staff):
    assert await staff.is_signed_in()


async def test_staff_addresses_are_compared_without_case(visitor, resources):
    resources.settings.staff_emails = [EMAIL.title()]

    await visitor.sign_in(EMAIL.upper())

    assert await visitor.is_signed_in()


async def test_sign_in_is_logged(staff, get_last_entry):
    entry = await get_last_entry()

    assert (entry.action, entry.staff_email) == (StaffAction.SIGNED_IN, EMAIL)


async def test_another_address_gets_the_code_form_but_no_code(visitor, mailer):
    response = await visitor.submit_form("/login", email="pupil@example.com")

    assert 'name="code"' in response.text
    assert mailer.sent == []


async def test_an_invalid_address_is_reported(visitor):
    assert "Enter a valid address." in (await visitor.submit_form("/login", email="staff")).text


@pytest.mark.parametrize("code", ["", "abc", "999999"])
async def test_an_incorrect_code_is_reported(visitor, monkeypatch, code):
    monkeypatch.setattr("secrets.randbelow", lambda _: 1)
    await visitor.submit_form("/login", email=EMAIL)

    response = await visitor.submit_form("/login", email=EMAIL, code=code)

    assert "The code is incorrect or has expired." in response.text
    assert not await visitor.is_signed_in()


async def test_a_code_for_the_app_does_not_open_the_console(visitor, anonymous):
    await anonymous.post("/auth/code", json={"email": EMAIL})

    await visitor.submit_form("/login", email=EMAIL, code=visitor.get_last_code())

    assert not await visitor.is_signed_in()


async def test_a_token_for_the_app_does_not_open_the_console(visitor, sign_in):
    token = (await sign_in(email=EMAIL)).token
    visitor.headers["Authorization"] = f"Bearer {token}"
    visitor.cookies["rota_staff"] = token

    assert not await visitor.is_signed_in()


async def test_a_mail_outage_is_reported(visitor, mailer):
    mailer.error = UnavailableError("mail_unavailable", "The SMTP server is unavailable.")

    assert "could not be sent" in (await visitor.submit_form("/login", email=EMAIL)).text


async def test_the_rate_limit_is_reported(visitor):
    for _ in range(ADDRESS_LIMIT.max_requests):
        await visitor.submit_form("/login", email=EMAIL)

    assert "Too many codes" in (await visitor.submit_form("/login", email=EMAIL)).text


async def test_the_cookie_is_restricted_to_the_console_over_https(visitor):
    attributes = (await visitor.get("/login")).headers["Set-Cookie"].split("; ")

    assert {"path=/staff", "httponly", "secure", "samesite=lax"} <= set(attributes)


async def test_sign_out_revokes_a_copy_of_the_cookie(staff, visitor):
    visitor.cookies.update(staff.cookies)
    assert await visitor.is_signed_in()

    await staff.submit_form("/sign-out")

    assert not await visitor.is_signed_in()


async def test_a_get_request_does_not_sign_out(staff):
    await staff.get("/logout")

    assert await staff.is_signed_in()


async def test_removing_an_address_from_the_settings_ends_its_session(staff, resources):
    resources.settings.staff_emails = []

    assert not await staff.is_signed_in()


async def test_a_session_expires_even_if_its_cookie_is_reissued(staff, time_machine):
    time_machine.move_to(get_now() + SESSION_LIFETIME / 2)
    await staff.submit_form("/deadline/create", title="Αιτήσεις", due_at="2030-03-01T12:00")
    time_machine.move_to(get_now() + SESSION_LIFETIME / 2)

    assert not await staff.is_signed_in()


async def test_the_cleanup_job_deletes_an_expired_session(staff, resources, session, time_machine):
    time_machine.move_to(get_now() + SESSION_LIFETIME)

    await delete_expired_staff_sessions(resources)

    assert await session.scalar(select(StaffSession)) is None
