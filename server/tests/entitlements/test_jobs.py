import asyncio
from datetime import timedelta

import pytest
import time_machine
from starlette.responses import Response

from dev.fakes.google_play import ACKNOWLEDGEMENT_PERIOD, PAGE_SIZE
from rota.clock import get_now
from rota.entitlements.jobs import (
    BATCH_SIZE,
    JOBS,
    RETRY_DELAY,
    acknowledge_purchases,
    lease_due_entitlements,
    revoke_voided_purchases,
)
from rota.errors import UnavailableError


@pytest.fixture
def buy_product(student, google_play, submit_purchase):
    async def create_granted_purchase(kind):
        purchase = google_play.create_purchase(kind, student.user.id)
        (await submit_purchase(student, purchase)).raise_for_status()
        return purchase

    return create_granted_purchase


@pytest.fixture
async def purchase(buy_product):
    return await buy_product("pass")


async def retry_acknowledgements(resources):
    with time_machine.travel(get_now() + RETRY_DELAY):
        await acknowledge_purchases(resources)


async def test_pass_is_consumed(resources, purchase):
    await acknowledge_purchases(resources)

    assert purchase.is_consumed


async def test_suggestions_unlock_is_acknowledged_but_not_consumed(resources, buy_product):
    purchase = await buy_product("suggestions")

    await acknowledge_purchases(resources)

    assert (purchase.is_acknowledged, purchase.is_consumed) == (True, False)


async def test_refused_purchase_is_not_acknowledged(
    resources, student, sign_in, google_play, submit_purchase
):
    purchase = google_play.create_purchase("pass", student.user.id)
    await submit_purchase(await sign_in(), purchase)

    await acknowledge_purchases(resources)

    assert not purchase.is_acknowledged


async def test_acknowledged_purchase_causes_no_further_request(resources, google_play, purchase):
    await acknowledge_purchases(resources)
    google_play.operations.clear()

    await retry_acknowledgements(resources)

    assert google_play.operations == []


async def test_failed_acknowledgement_is_retried(resources, google_play, purchase):
    google_play.responses["consume"] = Response(status_code=503)
    await acknowledge_purchases(resources)
    google_play.responses.clear()

    await retry_acknowledgements(resources)

    assert purchase.is_consumed


async def test_failed_acknowledgement_waits_for_the_retry_delay(resources, google_play, purchase):
    google_play.responses["consume"] = Response(status_code=503)

    await acknowledge_purchases(resources)
    await acknowledge_purchases(resources)

    assert google_play.operations.count("consume") == 1


async def test_acknowledgement_whose_response_was_lost_is_not_repeated(
    resources, google_play, purchase
):
    purchase.is_acknowledged = purchase.is_consumed = True

    await acknowledge_purchases(resources)

    assert "consume" not in google_play.operations


async def test_acknowledgement_leased_by_a_crashed_process_is_retried(resources, purchase):
    await lease_due_entitlements(resources.session_factory)

    await retry_acknowledgements(resources)

    assert purchase.is_consumed


async def test_acknowledgement_of_an_expired_token_is_not_retried(resources, google_play, purchase):
    google_play.responses["get"] = Response(status_code=410)
    await acknowledge_purchases(resources)
    google_play.operations.clear()

    await retry_acknowledgements(resources)

    assert google_play.operations == []


async def test_concurrent_jobs_consume_each_purchase_once(resources, google_play, buy_product):
    purchases = [await buy_product("pass") for _ in range(2 * BATCH_SIZE + 1)]

    await asyncio.gather(acknowledge_purchases(resources), acknowledge_purchases(resources))

    assert all(purchase.is_consumed for purchase in purchases)
    assert google_play.operations.count("consume") == len(purchases)


@pytest.mark.parametrize("run_job", [acknowledge_purchases, revoke_voided_purchases])
async def test_purchase_unacknowledged_for_three_days_is_revoked(
    resources, student, purchase, has_pass, run_job
):
    with time_machine.travel(get_now() + ACKNOWLEDGEMENT_PERIOD):
        await run_job(resources)

    assert not await has_pass(student)


async def test_poll_revokes_only_the_refunded_purchase(resources, student, purchase, buy_product):
    await buy_product("suggestions")
    purchase.refunded_at = get_now()

    await revoke_voided_purchases(resources)

    items = (await student.get("/entitlements")).json()["items"]
    assert [item["kind"] for item in items] == ["suggestions"]


async def test_poll_accepts_a_response_without_an_array(resources, student, purchase, has_pass):
    await revoke_voided_purchases(resources)

    assert await has_pass(student)


async def test_poll_reads_every_page(resources, student, buy_product, has_pass):
    for _ in range(2 * PAGE_SIZE + 1):
        purchase = await buy_product("pass")
        purchase.refunded_at = get_now()

    await revoke_voided_purchases(resources)

    assert not await has_pass(student)


async def test_poll_catches_up_after_four_weeks_of_outage(
    resources, student, google_play, purchase, has_pass
):
    purchase.refunded_at = get_now()
    google_play.responses["list"] = Response(status_code=503)
    with pytest.raises(UnavailableError):
        await revoke_voided_purchases(resources)
    google_play.responses.clear()

    with time_machine.travel(get_now() + timedelta(weeks=4)):
        await revoke_voided_purchases(resources)

    assert not await has_pass(student)


async def test_no_database_connection_is_held_during_a_store_request(
    resources, google_play, buy_product
):
    connection_counts = set()

    async def record_connection_count():
        connection_counts.add(resources.engine.pool.checkedout())

    google_play.on_request = record_connection_count

    await buy_product("pass")
    await acknowledge_purchases(resources)
    await revoke_voided_purchases(resources)

    assert google_play.operations == ["token", "get", "get", "consume", "list"]
    assert connection_counts == {0}


@pytest.mark.parametrize("job", JOBS, ids=lambda job: job.function.__name__)
async def test_job_succeeds_while_google_play_is_unconfigured(resources, job):
    await job.function(resources)
