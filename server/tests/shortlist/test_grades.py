import asyncio

import pytest

from rota.shortlist.schemas import MAX_SUBJECT_COUNT, Grades

GRADES = {"examField": 2, "grades": {"mathematics": 17.35, "physics": 20, "chemistry": 0}}
NO_GRADES = {"examField": None, "grades": {}}


async def test_new_user_has_no_grades(student):
    assert (await student.get("/grades")).json() == NO_GRADES


async def test_saved_grades_are_returned(student):
    await student.put("/grades", json=GRADES)

    assert (await student.get("/grades")).json() == GRADES


async def test_put_replaces_all_grades(student):
    await student.put("/grades", json=GRADES)

    await student.put("/grades", json=NO_GRADES)

    assert (await student.get("/grades")).json() == NO_GRADES


async def test_concurrent_first_puts_all_succeed(student):
    responses = await asyncio.gather(*(student.put("/grades", json=GRADES) for _ in range(5)))

    assert [response.json() for response in responses] == [GRADES] * 5


async def test_grades_are_stored_per_user(student, sign_in):
    await (await sign_in()).put("/grades", json=GRADES)

    assert (await student.get("/grades")).json() == NO_GRADES


@pytest.mark.parametrize(
    "overrides",
    [
        {"examField": 5},
        {"grades": {"physics": 20.01}},
        {"grades": {"physics": -1}},
        {"grades": {"physics": 12.375}},
        {"grades": {"physics": "NaN"}},
        {"grades": {"physics\x00": 12}},
        {"grades": {f"subject_{index}": 12 for index in range(MAX_SUBJECT_COUNT + 1)}},
    ],
)
async def test_put_rejects_an_invalid_body(student, overrides):
    assert (await student.put("/grades", json=GRADES | overrides)).status_code == 422


def test_every_grade_with_2_decimals_is_valid():
    for hundredths in range(2001):
        Grades(exam_field=None, grades={"physics": hundredths / 100})
