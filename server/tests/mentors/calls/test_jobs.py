import asyncio

import pytest
from sqlalchemy import select, update

from rota.bookings.jobs import cancel_refunded_bookings, close_due_bookings
from rota.bookings.models import Booking
from rota.clock import get_now
from rota.entitlements.models import Entitlement, Revocation


@pytest.mark.parametrize(
    ("elapsed_minutes", "has_mentor_joined", "expected_state"),
    [
        (9, False, "booked"),
        (10, False, "no_show"),
        (45, False, "no_show"),
        (29, True, "booked"),
        (30, True, "done"),
    ],
)
async def test_job_sets_the_state_by_time_and_attendance(
    session, resources, schedule_call, elapsed_minutes, has_mentor_joined, expected_state
):
    await schedule_call(-elapsed_minutes, has_mentor_joined=has_mentor_joined)

    await close_due_bookings(resources)

    assert await session.scalar(select(Booking.state)) == expected_state


@pytest.mark.parametrize(("has_mentor_joined", "expected_credit"), [(False, 1), (True, 0)])
async def test_job_restores_the_credit_only_for_a_no_show(
    resources, pass_holder, schedule_call, get_call_credit, has_mentor_joined, expected_credit
):
    await schedule_call(-30, has_mentor_joined=has_mentor_joined)

    await close_due_bookings(resources)

    assert await get_call_credit(pass_holder) == expected_credit


async def test_no_show_is_the_slots_state(resources, mentor, schedule_call, list_items):
    await schedule_call(-10)

    await close_due_bookings(resources)

    [item] = await list_items(mentor, "/mentor/slots")
    assert item["state"] == "no_show"


async def test_concurrent_jobs_mail_a_no_show_once(
    resources, pass_holder, schedule_call, list_mails
):
    await schedule_call(-10)

    await asyncio.gather(*(close_due_bookings(resources) for _ in range(4)))

    [mail] = await list_mails(pass_holder)
    assert mail.subject == "Your call did not take place"


async def test_refund_cancels_the_future_call(session, resources, booking, list_open_slot_ids):
    entitlement = await session.get_one(Entitlement, booking.entitlement_id)
    session.add(
        Revocation(
            store=entitlement.store,
            store_transaction_id=entitlement.store_transaction_id,
            is_revoked=True,
            occurred_at=get_now(),
        )
    )
    await session.commit()

    await cancel_refunded_bookings(resources)

    assert await list_open_slot_ids() == [str(booking.slot_id)]


async def test_pass_expiry_keeps_the_future_call(
    session, resources, pass_holder, booking, list_items
):
    await session.execute(update(Entitlement).values(expires_at=get_now()))
    await session.commit()

    await cancel_refunded_bookings(resources)

    [item] = await list_items(pass_holder, "/bookings")
    assert item["state"] == "booked"
