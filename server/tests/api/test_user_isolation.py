"""Sends every operation with the ids of another user's rows."""

import pytest


@pytest.fixture
async def other_client(create_account):
    """Has the same role and purchases as `account`, so that only ownership can refuse it."""
    return (await create_account("other")).client


async def test_another_users_write_changes_none_of_the_accounts_rows(
    account, other_client, write_operation
):
    expected_export = (await account.client.get("/me/export")).json()

    await other_client.request(**account.build_request(write_operation))

    assert (await account.client.get("/me/export")).json() == expected_export


async def test_another_user_receives_none_of_the_accounts_data(account, other_client, operation):
    private_values = [
        account.private_text,
        *(account.ids[name] for name in ("deadline_id", "reminder_id", "booking_id")),
    ]
    request = account.build_request(operation)

    response = await other_client.request(**request)

    # An error message may repeat an id of the request.
    unsent_values = [value for value in private_values if value not in str(request)]
    checked_values = private_values if response.is_success else unsent_values
    assert [value for value in checked_values if value in response.text] == []


async def test_the_same_write_succeeds_for_the_account_itself(account, write_operation):
    response = await account.client.request(**account.build_request(write_operation))

    # A mentor cannot apply again.
    assert response.is_success or response.json()["code"] == "application_exists"
