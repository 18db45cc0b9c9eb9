"""The rules of granting and restoring, which are the same for both stores."""

import asyncio
from datetime import timedelta
from uuid import uuid4

import time_machine
from sqlalchemy import select

from dev.factories.entitlements import grant_entitlement, use_messages
from dev.fakes.app_store import build_transaction
from dev.fakes.stores import create_fake_stores
from rota.clock import get_now
from rota.entitlements.models import Entitlement
from rota.entitlements.router import RECEIPT_RATE_LIMIT
from rota.integrations.purchases import format_epoch_milliseconds


async def test_pass_sets_the_quota_to_300(student, session, submit_transaction):
    await use_messages(session, student.user, 7)
    await session.commit()

    response = await submit_transaction(student, build_transaction("pass", student.user.id))

    assert response.json()["quota"] == {"allowance": 300, "left": 300}


async def test_pass_expires_12_months_after_the_stores_purchase_time(student, submit_transaction):
    with time_machine.travel("2025-06-15T09:30:00Z", tick=False):
        transaction = build_transaction("pass", student.user.id)

    response = await submit_transaction(student, transaction)

    assert response.json()["items"][0]["expiresAt"] == "2026-06-15T09:30:00Z"


async def test_suggestions_unlock_has_no_expiry(student, submit_transaction):
    transaction = build_transaction("suggestions", student.user.id)

    body = (await submit_transaction(student, transaction, "suggestions")).json()

    assert (body["ownsSuggestions"], body["items"][0]["expiresAt"]) == (True, None)


async def test_pass_is_granted_while_another_is_active(student, session, submit_transaction):
    await grant_entitlement(session, student.user, "pass", get_now() - timedelta(days=100))
    await session.commit()

    body = (await submit_transaction(student, build_transaction("pass", student.user.id))).json()

    assert body["passExpiresAt"] == body["items"][1]["expiresAt"]


async def test_restore_does_not_extend_a_pass(student, submit_transaction):
    with time_machine.travel(get_now() - timedelta(days=100)):
        transaction = build_transaction("pass", student.user.id)
    first_response = await submit_transaction(student, transaction)
    changes = {"transactionId": "2", "purchaseDate": format_epoch_milliseconds(get_now())}

    response = await submit_transaction(student, transaction | changes)

    assert response.json() == first_response.json()


async def test_replayed_receipt_does_not_refill_the_quota(student, session, submit_transaction):
    transaction = build_transaction("pass", student.user.id)
    await submit_transaction(student, transaction)
    await use_messages(session, student.user, 120)
    await session.commit()

    response = await submit_transaction(student, transaction)

    assert response.json()["quota"] == {"allowance": 300, "left": 180}


async def test_concurrent_submissions_grant_once(student, submit_transaction):
    transaction = build_transaction("pass", student.user.id)

    responses = await asyncio.gather(*(submit_transaction(student, transaction) for _ in range(5)))

    assert [len(response.json()["items"]) for response in responses] == [1] * 5


async def test_receipt_replayed_by_another_user_is_foreign(
    student, sign_in, submit_transaction, has_pass
):
    transaction = build_transaction("pass", student.user.id)
    await submit_transaction(student, transaction)
    other_student = await sign_in()

    response = await submit_transaction(other_student, transaction)

    assert (response.status_code, response.json()["code"]) == (409, "receipt_foreign")
    assert (await has_pass(student), await has_pass(other_student)) == (True, False)


async def test_ungranted_receipt_of_another_account_is_foreign(student, submit_transaction):
    response = await submit_transaction(student, build_transaction("pass", uuid4()))

    assert response.json()["code"] == "receipt_foreign"


async def test_receipt_without_an_account_goes_to_exactly_one_user(sign_in, submit_transaction):
    clients = [await sign_in() for _ in range(4)]
    transaction = build_transaction("pass")

    responses = await asyncio.gather(*(submit_transaction(item, transaction) for item in clients))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_account_deletion_leaves_an_anonymous_record(student, session, submit_transaction):
    await submit_transaction(student, build_transaction("pass", student.user.id))

    await student.delete("/me")

    assert (await session.scalars(select(Entitlement.user_id))).all() == [None]


async def test_restore_claims_an_anonymous_record_with_its_usage(
    student, sign_in, session, submit_transaction
):
    transaction = build_transaction("pass", student.user.id)
    await submit_transaction(student, transaction)
    await use_messages(session, student.user, 120)
    await session.commit()
    expected = (await student.get("/entitlements")).json()
    await student.delete("/me")

    response = await submit_transaction(await sign_in(), transaction)

    assert response.json() == expected


async def test_anonymous_record_goes_to_exactly_one_user(student, sign_in, submit_transaction):
    transaction = build_transaction("pass", student.user.id)
    await submit_transaction(student, transaction)
    await student.delete("/me")
    clients = [await sign_in() for _ in range(4)]

    responses = await asyncio.gather(*(submit_transaction(item, transaction) for item in clients))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_data_export_omits_the_purchase_token(student, google_play, submit_purchase):
    purchase = google_play.create_purchase("pass", student.user.id)
    await submit_purchase(student, purchase)

    response = await student.get("/me/export")

    assert len(response.json()["entitlements"]) == 1
    assert purchase.token not in response.text


async def test_unconfigured_store_is_unavailable(student, submit_receipt):
    response = await submit_receipt(student, "receipt")

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


async def test_refused_receipts_count_towards_the_rate_limit(student, app_store, submit_receipt):
    for _ in range(RECEIPT_RATE_LIMIT.max_requests):
        await submit_receipt(student, "forged")

    assert (await submit_receipt(student, "forged")).json()["code"] == "rate_limited"


async def test_dev_store_accepts_a_dev_receipt(student, resources, submit_receipt):
    resources.integrations.stores = create_fake_stores()
    receipt = f"dev:pass:{student.user.id}:1:{format_epoch_milliseconds(get_now())}"

    assert (await submit_receipt(student, receipt)).json()["hasPass"]
