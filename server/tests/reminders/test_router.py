from uuid import uuid4

import pytest


async def list_reminders(client):
    return (await client.get("/reminders")).json()["items"]


@pytest.fixture
async def reminder(student, deadline, run_jobs_at):
    await run_jobs_at(day=13)
    [reminder] = await list_reminders(student)
    return reminder


async def test_reminder_describes_its_deadline(deadline, reminder):
    assert reminder == {
        "id": reminder["id"],
        "deadlineId": str(deadline.id),
        "title": "Αίτηση",
        "titleEn": None,
        "dueAt": "2027-05-20T15:00:00Z",
        "daysBefore": 7,
        "createdAt": "2027-05-13T07:00:00Z",
    }


async def test_reminder_is_listed_with_both_channels_disabled(student, deadline, run_jobs_at):
    await student.patch("/me", json={"pushReminders": False, "emailReminders": False})

    await run_jobs_at(day=13)

    assert len(await list_reminders(student)) == 1


async def test_1_day_reminder_replaces_the_7_day_reminder(student, reminder, run_jobs_at):
    await run_jobs_at(day=19)

    assert [item["daysBefore"] for item in await list_reminders(student)] == [1]


async def test_read_reminder_is_not_listed(student, reminder):
    await student.post("/reminders/read", json={"ids": [reminder["id"]]})

    assert await list_reminders(student) == []


@pytest.mark.parametrize("id_count", [0, 1])
async def test_read_ignores_unknown_ids(student, id_count):
    response = await student.post("/reminders/read", json={"ids": [str(uuid4())] * id_count})

    assert response.status_code == 204


async def test_reminder_of_a_done_deadline_is_not_listed(student, deadline, reminder):
    await student.put(f"/deadlines/{deadline.id}/done", json={"done": True})

    assert await list_reminders(student) == []


async def test_reminder_of_a_moved_deadline_is_not_listed(student, deadline, reminder):
    body = {"title": deadline.title, "dueAt": "2027-06-20T15:00Z"}

    await student.put(f"/deadlines/{deadline.id}", json=body)

    assert await list_reminders(student) == []


async def test_reminder_shows_an_edit_within_the_same_athens_day(student, deadline, reminder):
    body = {"title": "Edited", "dueAt": "2027-05-19T21:30:00Z"}

    await student.put(f"/deadlines/{deadline.id}", json=body)

    assert await list_reminders(student) == [reminder | body]


async def test_reminder_of_a_past_deadline_is_not_listed(student, reminder, set_clock):
    set_clock(day=20, hour=18)

    assert await list_reminders(student) == []


async def test_list_omits_another_users_reminder(sign_in, reminder):
    assert await list_reminders(await sign_in()) == []


async def test_read_ignores_another_users_reminder(student, sign_in, reminder):
    await (await sign_in()).post("/reminders/read", json={"ids": [reminder["id"]]})

    assert await list_reminders(student) == [reminder]
