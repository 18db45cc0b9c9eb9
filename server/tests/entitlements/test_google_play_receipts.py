import asyncio
import logging
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from starlette.responses import JSONResponse, Response

from dev.fakes.google_play import FakeGooglePlay
from dev.serving import serve_app
from rota.clock import get_now
from rota.integrations.google_play import GooglePlayClient


@pytest.fixture
def purchase(student, google_play):
    return google_play.create_purchase("pass", student.user.id)


async def test_purchase_is_granted(student, purchase, submit_purchase, has_pass):
    await submit_purchase(student, purchase)

    assert await has_pass(student)


async def test_entitlement_has_the_stores_purchase_time(student, purchase, submit_purchase):
    purchase.purchased_at = datetime(2025, 6, 15, tzinfo=UTC)
    purchase.is_acknowledged = True

    response = await submit_purchase(student, purchase)

    assert response.json()["items"][0]["purchasedAt"] == "2025-06-15T00:00:00Z"


async def test_pending_purchase_grants_nothing(student, purchase, submit_purchase, has_pass):
    purchase.is_pending = True

    response = await submit_purchase(student, purchase)

    assert (response.status_code, response.json()["code"]) == (409, "purchase_pending")
    assert not await has_pass(student)


async def test_pending_purchase_is_granted_after_payment(student, purchase, submit_purchase):
    purchase.is_pending = True
    await submit_purchase(student, purchase)

    purchase.complete_payment()

    assert (await submit_purchase(student, purchase)).json()["hasPass"]


async def test_cancelled_purchase_is_revoked(student, purchase, submit_purchase):
    purchase.refunded_at = get_now()

    assert (await submit_purchase(student, purchase)).json()["code"] == "purchase_revoked"


async def test_purchase_of_another_account_is_foreign(student, purchase, submit_purchase):
    purchase.user_id = uuid4()

    assert (await submit_purchase(student, purchase)).json()["code"] == "receipt_foreign"


async def test_promo_purchase_is_granted_once(student, sign_in, google_play, submit_purchase):
    purchase = google_play.create_purchase("pass", purchase_type=1)

    responses = [await submit_purchase(client, purchase) for client in (student, await sign_in())]

    assert [response.status_code for response in responses] == [200, 409]


async def test_test_purchase_is_invalid_by_default(student, purchase, submit_purchase):
    purchase.purchase_type = 0

    assert (await submit_purchase(student, purchase)).json()["code"] == "receipt_invalid"


async def test_test_purchase_is_granted_if_enabled(student, stores, purchase, submit_purchase):
    stores.accepts_test_purchases = True
    purchase.purchase_type = 0

    assert (await submit_purchase(student, purchase)).json()["hasPass"]


async def test_purchase_in_another_app_is_invalid(student, purchase, submit_purchase):
    purchase.package_name = "com.example.other"

    assert (await submit_purchase(student, purchase)).json()["code"] == "receipt_invalid"


async def test_token_of_the_other_product_is_invalid(student, google_play, submit_receipt):
    purchase = google_play.create_purchase("suggestions", student.user.id)

    response = await submit_receipt(student, purchase.token, "pass", "google_play")

    assert response.json()["code"] == "receipt_invalid"


async def test_response_that_names_the_other_product_is_invalid(
    student, google_play, purchase, submit_purchase
):
    google_play.responses["get"] = JSONResponse(
        {"purchaseState": 0, "purchaseTimeMillis": "1", "productId": "rota.suggestions"}
    )

    assert (await submit_purchase(student, purchase)).json()["code"] == "receipt_invalid"


@pytest.mark.parametrize("token", ["unknown", "..", "x" * 5000], ids=lambda token: token[:10])
async def test_forged_token_is_invalid(student, google_play, submit_receipt, token):
    response = await submit_receipt(student, token, "pass", "google_play")

    assert (response.status_code, response.json()["code"]) == (422, "receipt_invalid")


async def test_expired_token_is_invalid(student, google_play, purchase, submit_purchase):
    google_play.responses["get"] = Response(status_code=410)

    assert (await submit_purchase(student, purchase)).json()["code"] == "receipt_invalid"


@pytest.mark.parametrize("template", ["{}?copy=1", "{}#copy", "./{}", "copy/../{}"])
async def test_token_with_url_syntax_is_invalid(student, purchase, submit_receipt, template):
    response = await submit_receipt(student, template.format(purchase.token), "pass", "google_play")

    assert response.json()["code"] == "receipt_invalid"


@pytest.mark.parametrize(
    ("operation", "status_code"),
    [("token", 400), ("token", 200), ("get", 401), ("get", 429), ("get", 500), ("get", 200)],
)
async def test_failed_or_malformed_response_is_retryable(
    student, google_play, purchase, submit_purchase, operation, status_code
):
    google_play.responses[operation] = Response("not JSON", status_code)

    response = await submit_purchase(student, purchase)

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


async def test_timeout_is_retryable(student, google_play, purchase, submit_purchase, monkeypatch):
    monkeypatch.setattr("rota.integrations.google_play.TIMEOUT_SECONDS", 0.05)
    release = asyncio.Event()
    google_play.on_request = release.wait

    response = await submit_purchase(student, purchase)
    release.set()

    assert response.json()["code"] == "store_unavailable"


async def test_refused_connection_is_retryable(student, stores, submit_purchase, tmp_path):
    stopped_fake = FakeGooglePlay()
    async with serve_app(stopped_fake.app) as base_url:
        stores.google_play = GooglePlayClient(stopped_fake.create_settings(base_url, tmp_path))

    response = await submit_purchase(student, stopped_fake.create_purchase("pass"))

    assert response.json()["code"] == "store_unavailable"


async def test_concurrent_requests_share_one_access_token(
    student, google_play, purchase, submit_purchase
):
    await asyncio.gather(*(submit_purchase(student, purchase) for _ in range(3)))

    assert google_play.operations == ["token", "get", "get", "get"]


async def test_expired_access_token_is_renewed(student, purchase, submit_purchase):
    await submit_purchase(student, purchase)

    with time_machine.travel(get_now() + timedelta(hours=1)):
        assert (await submit_purchase(student, purchase)).status_code == 200


async def test_rejected_access_token_is_not_reused(student, google_play, purchase, submit_purchase):
    await submit_purchase(student, purchase)
    google_play.access_token_expiries.clear()

    responses = [await submit_purchase(student, purchase) for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 200]


async def test_account_deleted_during_verification_is_unauthorized(
    student, google_play, purchase, submit_purchase
):
    google_play.on_request = lambda: student.delete("/me")

    assert (await submit_purchase(student, purchase)).status_code == 401


async def test_log_of_a_failure_omits_the_purchase_token(
    student, google_play, purchase, submit_purchase, caplog
):
    caplog.set_level(logging.WARNING, "uvicorn.access")  # The fake's own access log.
    caplog.set_level(logging.INFO)
    google_play.responses["get"] = Response(status_code=500)

    await submit_purchase(student, purchase)

    assert "status 500" in caplog.text
    assert purchase.token not in caplog.text
