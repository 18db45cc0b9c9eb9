import asyncio

import pytest

ONBOARDING_ANSWERS = {
    "displayName": "Δοκιμή",
    "stage": "lyceum",
    "schoolYear": 3,
    "examField": 2,
    "examYear": 2027,
    "ageConfirmed": True,
}


@pytest.fixture
async def new_user(sign_in):
    return await sign_in(
        display_name=None, stage=None, school_year=None, exam_year=None, age_confirmed=False
    )


async def update_account(client, **properties):
    return (await client.patch("/me", json=properties)).json()


async def test_onboarding_answers_are_stored(new_user):
    await update_account(new_user, **ONBOARDING_ANSWERS)

    account = (await new_user.get("/me")).json()
    assert account.items() >= (ONBOARDING_ANSWERS | {"isOnboarded": True}).items()


async def test_onboarding_is_incomplete_without_the_age_confirmation(new_user):
    account = await update_account(new_user, displayName="Δοκιμή", stage="lyceum")

    assert account["isOnboarded"] is False


async def test_an_update_keeps_omitted_properties(student):
    previous_account = (await student.get("/me")).json()

    assert await update_account(student, language="en") == previous_account | {"language": "en"}


async def test_concurrent_updates_of_different_properties_are_all_kept(student):
    await asyncio.gather(
        update_account(student, language="en"), update_account(student, examField=3)
    )

    account = (await student.get("/me")).json()
    assert (account["language"], account["examField"]) == ("en", 3)


async def test_the_exam_field_can_become_undecided(sign_in):
    student = await sign_in(exam_field=2)

    assert (await update_account(student, examField=None))["examField"] is None


async def test_leaving_the_lyceum_clears_the_exam_field(sign_in):
    student = await sign_in(exam_field=2)

    assert (await update_account(student, stage="university"))["examField"] is None


@pytest.mark.parametrize(
    "properties",
    [
        {"displayName": "  "},
        {"displayName": "α" * 51},
        {"displayName": "a\0b"},
        {"displayName": None},
        {"stage": "primary"},
        {"stage": None},
        {"schoolYear": 4},
        {"examField": 5},
        {"examYear": 10**12},
        {"ageConfirmed": False},
        {"language": None},
        {"pushToken": ""},
        {"pushReminders": None},
    ],
)
async def test_an_invalid_update_is_rejected(student, properties):
    assert (await update_account(student, **properties))["code"] == "invalid_input"


async def test_a_rejected_update_changes_nothing(student):
    await update_account(student, language="en", schoolYear=4)

    assert (await student.get("/me")).json()["language"] == "el"


async def test_an_update_ignores_properties_that_the_server_owns(student):
    previous_account = (await student.get("/me")).json()

    account = await update_account(student, xp=900, role="mentor", email="other@example.com")

    assert account == previous_account


async def test_a_push_token_moves_to_the_account_that_registered_it_last(student, sign_in):
    previous_owner = await sign_in(push_token="device")

    await update_account(student, pushToken="device")

    assert (await previous_owner.get("/me")).json()["pushToken"] is None


@pytest.mark.parametrize(
    ("properties", "expected"),
    [
        ({}, True),
        ({"pushToken": "device"}, False),
        ({"emailReminders": False}, False),
        ({"pushToken": "device", "emailReminders": True}, True),
    ],
)
async def test_email_reminders_replace_push_until_the_user_chooses(student, properties, expected):
    assert (await update_account(student, **properties))["emailReminders"] is expected
