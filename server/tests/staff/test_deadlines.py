from datetime import datetime

import pytest

from dev.factories.deadlines import create_deadline, create_system_deadline

FIELDS = {"title": "Μηχανογραφικό", "title_en": "", "due_at": "2090-07-15T23:59", "exam_year": ""}


@pytest.fixture
async def exam_start(session):
    deadline = await create_system_deadline(
        session,
        title="Έναρξη",
        title_en=None,
        due_at=datetime.fromisoformat("2090-06-01T05:30Z"),
        exam_year=2090,
        is_exam_start=True,
    )
    await session.commit()
    return deadline


@pytest.fixture
async def candidate(sign_in):
    return await sign_in(exam_year=2090)


@pytest.fixture
async def own_deadline(session, student):
    deadline = await create_deadline(session, student.user)
    await session.commit()
    return deadline


async def list_deadlines(client):
    return (await client.get("/deadlines")).json()["items"]


async def test_a_new_deadline_is_a_system_deadline_in_the_app(staff, student):
    await staff.submit_form("/deadline/create", **FIELDS)

    [item] = await list_deadlines(student)
    assert (item["title"], item["titleEn"], item["system"]) == ("Μηχανογραφικό", None, True)


@pytest.mark.parametrize(
    ("athens_time", "expected_time"),
    [("2090-01-15T12:00", "2090-01-15T10:00:00Z"), ("2090-07-15T12:00", "2090-07-15T09:00:00Z")],
)
async def test_the_due_time_is_entered_in_athens_time(staff, student, athens_time, expected_time):
    await staff.submit_form("/deadline/create", **FIELDS | {"due_at": athens_time})

    assert [item["dueAt"] for item in await list_deadlines(student)] == [expected_time]


async def test_the_list_shows_athens_time(staff, exam_start):
    assert "01/06/2090, 08:30" in (await staff.get("/deadline/list")).text


async def test_the_edit_form_shows_athens_time(staff, exam_start):
    assert 'value="2090-06-01T08:30"' in (await staff.get(f"/deadline/edit/{exam_start.id}")).text


async def test_editing_the_date_moves_the_reminder(staff, exam_start, session):
    fields = FIELDS | {"exam_year": 2090, "is_exam_start": "y"}

    await staff.submit_form(f"/deadline/edit/{exam_start.id}", **fields)

    await session.refresh(exam_start)
    assert exam_start.next_reminder_at == datetime.fromisoformat("2090-07-08T10:00+03:00")


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"title": " "}, "This field is required."),
        ({"due_at": "tomorrow"}, "Not a valid datetime value."),
        ({"due_at": "0001-01-01T00:00"}, "The year must be between 2000 and 2099."),
        ({"due_at": "2027-03-28T03:30"}, "Clocks in Greece skip this hour"),
        ({"exam_year": "27"}, "between 2000 and 2099"),
        ({"is_exam_start": "y"}, "needs an exam year"),
        ({"is_exam_start": "y", "exam_year": 2090}, "already the start of the 2090 exams"),
    ],
)
async def test_an_invalid_deadline_is_explained(staff, exam_start, fields, expected_error):
    response = await staff.submit_form("/deadline/create", **FIELDS | fields)

    assert response.status_code == 400
    assert expected_error in response.text


async def test_a_deleted_deadline_leaves_the_app(staff, exam_start, candidate):
    await candidate.put(f"/deadlines/{exam_start.id}/done", json={"done": True})

    await staff.submit_form(f"/deadline/delete/{exam_start.id}")

    assert await list_deadlines(candidate) == []


@pytest.mark.parametrize(
    ("path", "expected_action"),
    [
        ("create", "added_deadline"),
        ("edit/{id}", "edited_deadline"),
        ("delete/{id}", "deleted_deadline"),
    ],
)
async def test_every_change_is_logged(staff, exam_start, get_last_entry, path, expected_action):
    await staff.submit_form(f"/deadline/{path.format(id=exam_start.id)}", **FIELDS)

    assert (await get_last_entry()).action == expected_action


async def test_the_log_shows_the_values_before_and_after_an_edit(staff, exam_start):
    await staff.submit_form(f"/deadline/edit/{exam_start.id}", **FIELDS)

    assert (
        "Έναρξη (01/06/2090, 08:30; Candidates of 2090; exam start)"
        " → Μηχανογραφικό (15/07/2090, 23:59; Everyone)"
    ) in (await staff.get("/audit-entry/list")).text


async def test_the_deadline_of_a_student_is_not_listed(staff, own_deadline):
    assert own_deadline.title not in (await staff.get("/deadline/list")).text


async def test_the_deadline_of_a_student_is_not_exported(staff, own_deadline):
    assert own_deadline.title not in (await staff.submit_form("/deadline/export-csv")).text


async def test_the_deadline_of_a_student_cannot_be_opened(staff, own_deadline):
    assert (await staff.get(f"/deadline/edit/{own_deadline.id}")).status_code == 404


@pytest.mark.parametrize("action", ["edit", "delete"])
async def test_the_deadline_of_a_student_cannot_be_changed(staff, own_deadline, action):
    response = await staff.submit_form(f"/deadline/{action}/{own_deadline.id}", **FIELDS)

    assert response.status_code == 404
