import asyncio
from collections import Counter

import pytest

from rota.study_fields.schemas import Dimension


async def save_answers(client, value, item_ids=range(1, 25)):
    for item_id in item_ids:
        response = await client.put(f"/questionnaire/answers/{item_id}", json={"value": value})
        assert response.status_code == 204


async def submit_uniform_answers(client, value):
    await save_answers(client, value)
    assert (await client.post("/questionnaire/submit")).status_code == 204


async def get_questionnaire(client, **params):
    return (await client.get("/questionnaire", params=params)).json()


async def get_dimension_scores(client):
    return (await client.get("/matches")).json()["dimensionScores"]


async def test_questionnaire_has_four_items_per_dimension(student):
    items = (await get_questionnaire(student))["items"]

    assert Counter(item["dimension"] for item in items) == dict.fromkeys(Dimension, 4)


async def test_item_ids_run_from_1_to_24(student):
    items = (await get_questionnaire(student))["items"]

    assert [item["id"] for item in items] == list(range(1, 25))


async def test_items_default_to_the_language_of_the_user(sign_in):
    items = (await get_questionnaire(await sign_in(language="en")))["items"]

    assert all(item["text"].isascii() for item in items)


async def test_language_parameter_overrides_the_language_of_the_user(sign_in):
    items = (await get_questionnaire(await sign_in(language="en"), language="el"))["items"]

    assert not any(item["text"].isascii() for item in items)


async def test_saved_answers_are_returned(student):
    await save_answers(student, 4, [1, 7])

    assert (await get_questionnaire(student))["answers"] == {"1": 4, "7": 4}


async def test_second_answer_replaces_the_first(student):
    await save_answers(student, 4, [1])
    await save_answers(student, 2, [1])

    assert (await get_questionnaire(student))["answers"] == {"1": 2}


async def test_answers_are_not_returned_to_another_user(student, sign_in):
    await save_answers(student, 4, [1])

    assert (await get_questionnaire(await sign_in()))["answers"] == {}


@pytest.mark.parametrize(
    ("item_id", "value"), [(0, 3), (25, 3), (1, 0), (1, 6), (1, 2.5), (1, True), (1, None)]
)
async def test_save_rejects_invalid_answer(student, item_id, value):
    response = await student.put(f"/questionnaire/answers/{item_id}", json={"value": value})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_submit_rejects_incomplete_answers(student):
    await save_answers(student, 3, range(1, 24))

    response = await student.post("/questionnaire/submit")

    assert (response.status_code, response.json()["code"]) == (409, "questionnaire_incomplete")


async def test_submit_scales_the_mean_answer_of_each_dimension(student):
    items = (await get_questionnaire(student))["items"]
    science_item_ids = [item["id"] for item in items if item["dimension"] == "science"]
    await save_answers(student, 1)
    await save_answers(student, 4, science_item_ids[:3])

    await student.post("/questionnaire/submit")

    assert await get_dimension_scores(student) == dict.fromkeys(Dimension, 0) | {"science": 0.5625}


async def test_submit_awards_the_badge(student):
    await submit_uniform_answers(student, 3)

    badges = (await student.get("/me")).json()["badges"]
    assert [badge["code"] for badge in badges] == ["first_questionnaire"]


async def test_concurrent_submits_award_xp_once(student):
    await save_answers(student, 3)

    await asyncio.gather(*(student.post("/questionnaire/submit") for _ in range(4)))

    assert (await student.get("/me")).json()["xp"] == 50


async def test_retake_awards_no_xp(student):
    await submit_uniform_answers(student, 3)
    await student.delete("/questionnaire/answers")

    await submit_uniform_answers(student, 4)

    assert (await student.get("/me")).json()["xp"] == 50


async def test_delete_removes_the_answers(student):
    await save_answers(student, 4, [1])

    await student.delete("/questionnaire/answers")

    assert (await get_questionnaire(student))["answers"] == {}


async def test_delete_keeps_the_answers_of_another_user(student, sign_in):
    await save_answers(student, 4, [1])

    await (await sign_in()).delete("/questionnaire/answers")

    assert (await get_questionnaire(student))["answers"] == {"1": 4}


async def test_retake_keeps_the_old_scores_until_submit(student):
    await submit_uniform_answers(student, 5)

    await student.delete("/questionnaire/answers")
    await save_answers(student, 1)

    assert await get_dimension_scores(student) == dict.fromkeys(Dimension, 1)


async def test_submitted_retake_replaces_the_scores(student):
    await submit_uniform_answers(student, 5)

    await submit_uniform_answers(student, 2)

    assert await get_dimension_scores(student) == dict.fromkeys(Dimension, 0.25)
