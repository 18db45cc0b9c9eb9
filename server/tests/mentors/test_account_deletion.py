from sqlalchemy import update

from rota.bookings.models import BookingState
from rota.entitlements.models import Entitlement


async def test_student_deletion_reopens_the_slot(pass_holder, booking, list_open_slot_ids):
    await pass_holder.delete("/me")

    assert await list_open_slot_ids() == [str(booking.slot_id)]


async def test_student_deletion_mails_only_the_mentor(pass_holder, mentor, booking, list_mails):
    await pass_holder.delete("/me")

    assert len(await list_mails(mentor)) == 1
    assert await list_mails(pass_holder) == []


async def test_used_call_stays_used_when_another_account_claims_the_pass(
    session, pass_holder, student, schedule_call, programme
):
    await schedule_call(-60, state=BookingState.DONE)
    await pass_holder.delete("/me")

    await session.execute(update(Entitlement).values(user_id=student.user.id))
    await session.commit()

    assert (await student.get(f"/programmes/{programme.id}/mentors")).json()["callCredit"] == 0


async def test_mentor_deletion_restores_the_credit(pass_holder, mentor, booking):
    await mentor.delete("/me")

    assert (await pass_holder.get("/bookings")).json() == {"items": [], "callCredit": 1}


async def test_mentor_deletion_keeps_a_finished_call_charged(
    pass_holder, mentor, schedule_call, get_call_credit
):
    await schedule_call(-60, state=BookingState.DONE)

    await mentor.delete("/me")

    assert await get_call_credit(pass_holder) == 0


async def test_mentor_deletion_anonymises_a_finished_call(
    pass_holder, mentor, schedule_call, list_items
):
    await schedule_call(-60, state=BookingState.DONE)

    await mentor.delete("/me")

    [item] = await list_items(pass_holder, "/bookings")
    assert (item["mentorId"], item["peerName"]) == (None, None)


async def test_mentor_deletion_anonymises_the_review(pass_holder, mentor, review, list_items):
    await mentor.delete("/me")

    [item] = await list_items(pass_holder, f"/programmes/{review.programme_id}/reviews")
    assert (item["authorName"], item["body"]) == (None, review.body)
