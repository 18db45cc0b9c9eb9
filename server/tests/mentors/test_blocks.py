import pytest

from rota.mentors import blocks


@pytest.fixture
def block_path(mentor):
    return f"/blocks/{mentor.user.id}"


async def test_repeated_block_is_listed_once(student, mentor, block_path, list_items):
    await student.put(block_path)
    await student.put(block_path)

    assert await list_items(student, "/blocks") == [
        {"mentorId": str(mentor.user.id), "displayName": "Mentor"}
    ]


@pytest.mark.parametrize("resource", ["mentors", "reviews"])
async def test_block_hides_the_mentors_content(
    pass_holder, programme, review, block_path, list_items, resource
):
    await pass_holder.put(block_path)

    assert await list_items(pass_holder, f"/programmes/{programme.id}/{resource}") == []


async def test_block_does_not_affect_other_students(student, slot, block_path, list_open_slot_ids):
    await student.put(block_path)

    assert await list_open_slot_ids() == [str(slot.id)]


async def test_block_prevents_booking(pass_holder, slot, block_path):
    await pass_holder.put(block_path)

    response = await pass_holder.post("/bookings", json={"slotId": str(slot.id)})

    assert response.json()["code"] == "slot_not_found"


async def test_block_cancels_a_call_inside_the_notice_period(
    pass_holder, schedule_call, block_path
):
    await schedule_call(60)

    await pass_holder.put(block_path)

    assert (await pass_holder.get("/bookings")).json() == {"items": [], "callCredit": 1}


async def test_block_does_not_restore_the_credit_of_a_connected_call(
    pass_holder, schedule_call, block_path, get_call_credit
):
    await schedule_call(-20, has_mentor_joined=True, has_connected=True)

    await pass_holder.put(block_path)

    assert await get_call_credit(pass_holder) == 0


async def test_block_is_absent_from_the_mentors_export(student, mentor, block_path):
    await student.put(block_path)

    assert (await mentor.get("/me/export")).json()["blocks"] == []


async def test_block_rejects_the_id_of_a_student(student, pass_holder):
    response = await student.put(f"/blocks/{pass_holder.user.id}")

    assert response.json()["code"] == "mentor_not_found"


async def test_block_count_is_limited(student, block_path, sign_in_mentor, monkeypatch):
    monkeypatch.setattr(blocks, "MAX_BLOCKS", 1)
    await student.put(block_path)
    other_mentor = await sign_in_mentor()

    response = await student.put(f"/blocks/{other_mentor.user.id}")

    assert response.json()["code"] == "block_limit"


async def test_unblock_removes_the_block(student, block_path, list_items):
    await student.put(block_path)

    await student.delete(block_path)

    assert await list_items(student, "/blocks") == []


async def test_unblock_keeps_another_users_block(student, mentor, block_path, list_items):
    await student.put(block_path)

    await mentor.delete(block_path)

    assert len(await list_items(student, "/blocks")) == 1
