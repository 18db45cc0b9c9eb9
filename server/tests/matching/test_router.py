import pytest

from rota.matching.schemas import MatchList
from rota.matching.service import list_visible_matches

ACCOUNTING = "0411"
MATHEMATICS = "0541"
SOCIAL_WORK = "0923"


async def get_matches(client, **params):
    return (await client.get("/matches", params=params)).json()


async def list_ranked_ids(client, **params):
    return [item["programmeId"] for item in (await get_matches(client, **params))["items"]]


async def test_matches_require_a_submitted_questionnaire(student):
    response = await student.get("/matches")

    assert (response.status_code, response.json()["code"]) == (409, "questionnaire_required")


async def test_empty_catalogue_gives_no_matches(sign_in_with_results):
    assert await list_ranked_ids(await sign_in_with_results()) == []


async def test_matches_are_sorted_by_score(add_programme, sign_in_with_results):
    worse_id = await add_programme(SOCIAL_WORK, cutoffs={2026: 19000})
    better_id = await add_programme(type="vocational_institute")

    assert await list_ranked_ids(await sign_in_with_results()) == [better_id, worse_id]


@pytest.mark.parametrize("study_field", [None, "9999"])
async def test_programme_without_a_profile_is_not_matched(
    add_programme, sign_in_with_results, study_field
):
    await add_programme(study_field)

    assert await list_ranked_ids(await sign_in_with_results()) == []


async def test_programme_added_after_submit_is_matched(add_programme, sign_in_with_results):
    client = await sign_in_with_results()
    await get_matches(client)

    programme_id = await add_programme()

    assert await list_ranked_ids(client) == [programme_id]


@pytest.mark.parametrize(
    ("stage", "expected_types"),
    [
        ("lyceum", ["department", "vocational_institute"]),
        ("university", ["masters", "department"]),
        ("graduate", ["masters"]),
    ],
)
async def test_stage_lists_its_types_in_tie_order(
    add_programme, sign_in_with_results, stage, expected_types
):
    ids_by_type = {
        "vocational_institute": await add_programme(type="vocational_institute"),
        "masters": await add_programme(type="masters"),
        "department": await add_programme(cutoffs={2026: 15000}),
    }

    ranked_ids = await list_ranked_ids(await sign_in_with_results(), stage=stage)

    assert ranked_ids == [ids_by_type[programme_type] for programme_type in expected_types]


@pytest.mark.parametrize(("stage", "expected_stage"), [("graduate", "graduate"), (None, "lyceum")])
async def test_stage_defaults_to_that_of_the_user(sign_in_with_results, stage, expected_stage):
    assert (await get_matches(await sign_in_with_results(stage=stage)))["stage"] == expected_stage


async def test_tie_ranks_the_higher_latest_cutoff_first(add_programme, sign_in_with_results):
    third_id = await add_programme(external_id="a")
    second_id = await add_programme(external_id="b", cutoffs={2025: 19000, 2026: 12000})
    first_id = await add_programme(external_id="c", cutoffs={2026: 13000})

    assert await list_ranked_ids(await sign_in_with_results()) == [first_id, second_id, third_id]


async def test_tie_between_study_fields_ranks_by_external_id(add_programme, sign_in_with_results):
    third_id = await add_programme(MATHEMATICS, external_id="c")
    first_id = await add_programme(MATHEMATICS, external_id="a")
    second_id = await add_programme(SOCIAL_WORK, external_id="b")
    client = await sign_in_with_results(answers={})

    assert await list_ranked_ids(client) == [first_id, second_id, third_id]


async def test_department_outside_the_exam_field_ranks_last(add_programme, sign_in_with_results):
    outside_id = await add_programme(exam_fields=[2, 4])
    inside_id = await add_programme(SOCIAL_WORK, exam_fields=[1, 4])

    items = (await get_matches(await sign_in_with_results(exam_field=1)))["items"]

    flags = [(item["programmeId"], item["isInExamField"]) for item in items]
    assert flags == [(inside_id, True), (outside_id, False)]


async def test_vocational_programme_is_inside_every_exam_field(add_programme, sign_in_with_results):
    await add_programme(type="vocational_institute")

    [item] = (await get_matches(await sign_in_with_results(exam_field=1)))["items"]

    assert item["isInExamField"]


async def test_exam_field_does_not_apply_to_stage_university(add_programme, sign_in_with_results):
    better_id = await add_programme(exam_fields=[2])
    worse_id = await add_programme(SOCIAL_WORK, exam_fields=[1])
    client = await sign_in_with_results(exam_field=1)

    assert await list_ranked_ids(client, stage="university") == [better_id, worse_id]


async def test_uniform_answers_have_no_clear_preference(sign_in_with_results):
    assert not (await get_matches(await sign_in_with_results(answers={})))["hasClearPreference"]


async def test_undecided_pupil_gets_the_exam_field_of_the_best_study_field(
    add_programme, sign_in_with_results
):
    await add_programme(MATHEMATICS, exam_fields=[2])
    for _ in range(3):
        await add_programme(ACCOUNTING, exam_fields=[4])

    assert (await get_matches(await sign_in_with_results()))["suggestedExamField"] == 2


@pytest.mark.parametrize("options", [{"exam_field": 1}, {"answers": {}}, {"stage": "university"}])
async def test_exam_field_is_suggested_only_to_an_undecided_pupil_with_a_preference(
    add_programme, sign_in_with_results, options
):
    await add_programme(MATHEMATICS, exam_fields=[2])
    client = await sign_in_with_results(**options)

    assert (await get_matches(client, stage="lyceum"))["suggestedExamField"] is None


async def test_tied_exam_fields_give_no_suggestion(add_programme, sign_in_with_results):
    await add_programme(exam_fields=[2, 4])

    assert (await get_matches(await sign_in_with_results()))["suggestedExamField"] is None


async def test_payload_equals_the_serialized_models(session, add_programme, sign_in_with_results):
    await add_programme(exam_fields=[2])
    await add_programme(SOCIAL_WORK, exam_fields=[1])
    client = await sign_in_with_results(exam_field=1)

    body = await get_matches(client)

    items = await list_visible_matches(session, client.user)
    assert body == MatchList.model_validate(body | {"items": items}).model_dump(mode="json")


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
async def test_payload_uses_the_accepted_encoding(sign_in_with_results, accepted, expected):
    client = await sign_in_with_results()

    response = await client.get("/matches", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
