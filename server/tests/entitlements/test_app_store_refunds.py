from datetime import timedelta

import pytest
import time_machine

from dev.factories.entitlements import use_messages
from dev.fakes.app_store import FakeAppStore, build_transaction, revoke_transaction
from rota.clock import get_now


@pytest.fixture
def post_notification(anonymous):
    return lambda signed_payload: anonymous.post(
        "/entitlements/app-store-notifications", json={"signedPayload": signed_payload}
    )


@pytest.fixture
async def transaction(student, submit_transaction):
    """The transaction of a pass that is granted to `student`."""
    transaction = build_transaction("pass", student.user.id)
    (await submit_transaction(student, transaction)).raise_for_status()
    return transaction


@pytest.fixture
def earlier_refund(app_store, transaction):
    with time_machine.travel(get_now() - timedelta(hours=1)):
        return app_store.sign_notification("REFUND", transaction)


@pytest.mark.parametrize("notification_type", ["REFUND", "REVOKE"])
async def test_refund_revokes_the_entitlement(
    student, app_store, transaction, post_notification, has_pass, notification_type
):
    response = await post_notification(app_store.sign_notification(notification_type, transaction))

    assert response.status_code == 200
    assert not await has_pass(student)


async def test_refund_leaves_the_users_other_purchase(
    student, earlier_refund, submit_transaction, post_notification
):
    await submit_transaction(student, build_transaction("suggestions"), "suggestions")

    await post_notification(earlier_refund)

    items = (await student.get("/entitlements")).json()["items"]
    assert [item["kind"] for item in items] == ["suggestions"]


async def test_refund_before_the_claim_blocks_the_receipt(
    student, app_store, submit_receipt, post_notification
):
    transaction = build_transaction("pass", student.user.id)
    receipt = app_store.sign_payload(transaction)
    await post_notification(app_store.sign_notification("REFUND", transaction))

    response = await submit_receipt(student, receipt)

    assert (response.status_code, response.json()["code"]) == (409, "purchase_revoked")


async def test_refund_survives_account_deletion(
    student, sign_in, transaction, earlier_refund, submit_transaction, post_notification
):
    await post_notification(earlier_refund)
    await student.delete("/me")

    response = await submit_transaction(await sign_in(), transaction)

    assert response.json()["code"] == "purchase_revoked"


async def test_receipt_with_a_revocation_date_revokes_the_entitlement(
    student, transaction, submit_transaction, has_pass
):
    response = await submit_transaction(student, revoke_transaction(transaction))

    assert response.json()["code"] == "purchase_revoked"
    assert not await has_pass(student)


async def test_reversal_returns_the_pass_with_its_usage(
    student, session, app_store, transaction, earlier_refund, post_notification
):
    await use_messages(session, student.user, 120)
    await session.commit()
    await post_notification(earlier_refund)

    await post_notification(app_store.sign_notification("REFUND_REVERSED", transaction))

    assert (await student.get("/entitlements")).json()["quota"] == {"allowance": 300, "left": 180}


async def test_refund_that_arrives_after_its_reversal_is_ignored(
    student, app_store, transaction, earlier_refund, post_notification, has_pass
):
    await post_notification(app_store.sign_notification("REFUND_REVERSED", transaction))

    await post_notification(earlier_refund)

    assert await has_pass(student)


async def test_resent_notification_is_confirmed(earlier_refund, post_notification):
    await post_notification(earlier_refund)

    assert (await post_notification(earlier_refund)).status_code == 200


@pytest.mark.parametrize(
    "notification_type", ["ONE_TIME_CHARGE", "REFUND_DECLINED", "CONSUMPTION_REQUEST", "UNKNOWN"]
)
async def test_other_notification_is_confirmed_without_effect(
    student, app_store, transaction, post_notification, has_pass, notification_type
):
    response = await post_notification(app_store.sign_notification(notification_type, transaction))

    assert response.status_code == 200
    assert await has_pass(student)


@pytest.mark.parametrize("notification_type", ["TEST", "REFUND"])
async def test_notification_without_data_is_confirmed(
    app_store, post_notification, notification_type
):
    signed_payload = app_store.sign_payload({"notificationType": notification_type})

    assert (await post_notification(signed_payload)).status_code == 200


async def test_sandbox_refund_leaves_the_production_transaction_of_the_same_id(
    student, app_store, transaction, post_notification, has_pass
):
    sandbox_transaction = transaction | {"environment": "Sandbox"}

    response = await post_notification(
        app_store.sign_notification("REFUND", sandbox_transaction, appAppleId=None)
    )

    assert response.status_code == 200
    assert await has_pass(student)


@pytest.fixture
def assert_refused(student, post_notification, has_pass):
    async def check_refusal(signed_payload):
        assert (await post_notification(signed_payload)).status_code == 422
        assert await has_pass(student)

    return check_refusal


async def test_forged_notification_around_a_real_transaction_is_refused(
    app_store, transaction, assert_refused
):
    real_jws = app_store.sign_payload(transaction)

    await assert_refused(
        FakeAppStore().sign_notification("REFUND", transaction, signedTransactionInfo=real_jws)
    )


async def test_real_notification_around_a_forged_transaction_is_refused(
    app_store, transaction, assert_refused
):
    forged_jws = FakeAppStore().sign_payload(transaction)

    await assert_refused(
        app_store.sign_notification("REFUND", transaction, signedTransactionInfo=forged_jws)
    )


async def test_refund_with_another_app_id_is_refused(app_store, transaction, assert_refused):
    await assert_refused(app_store.sign_notification("REFUND", transaction, appAppleId=1))


async def test_refund_with_another_bundle_id_is_refused(app_store, transaction, assert_refused):
    transaction["bundleId"] = "com.example.other"

    await assert_refused(app_store.sign_notification("REFUND", transaction))


async def test_notification_is_not_confirmed_while_the_store_is_unconfigured(post_notification):
    assert (await post_notification("payload")).status_code == 503
