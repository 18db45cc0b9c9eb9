from datetime import datetime, timedelta

import pytest

from dev.factories.entitlements import grant_entitlement
from rota.clock import get_now
from rota.matching.service import list_visible_matches


@pytest.fixture
async def masters_ids(add_programme):
    """Five programmes, in rank order."""
    return [await add_programme(type="masters", external_id=f"m{index}") for index in range(5)]


@pytest.fixture
async def graduate(sign_in_with_results, masters_ids):
    return await sign_in_with_results(stage="graduate")


async def get_match_counts(client, **params):
    body = (await client.get("/matches", params=params)).json()
    return len(body["items"]), body["lockedCount"]


@pytest.mark.parametrize("stage", ["university", "graduate"])
async def test_free_user_gets_three_matches(graduate, stage):
    assert await get_match_counts(graduate, stage=stage) == (3, 2)


@pytest.mark.parametrize(
    "path",
    [
        "/matches",
        "/matches?stage=lyceum",
        "/matches?stage=university",
        "/questionnaire",
        "/me",
        "/me/export",
    ],
)
async def test_response_to_a_free_user_holds_no_locked_programme(graduate, masters_ids, path):
    response = (await graduate.get(path)).raise_for_status()

    assert not any(programme_id in response.text for programme_id in masters_ids[3:])


async def test_pupil_is_gated_on_stage_university(sign_in_with_results, masters_ids):
    assert await get_match_counts(await sign_in_with_results(), stage="university") == (3, 2)


async def test_stage_lyceum_is_not_gated(add_programme, sign_in_with_results):
    for _ in range(5):
        await add_programme()

    assert await get_match_counts(await sign_in_with_results()) == (5, 0)


@pytest.mark.parametrize("kind", ["suggestions", "pass"])
async def test_entitlement_unlocks_all_matches(session, graduate, kind):
    await grant_entitlement(session, graduate.user, kind)
    await session.commit()

    assert await get_match_counts(graduate) == (5, 0)


async def test_entitlement_of_another_user_unlocks_nothing(session, graduate, student):
    await grant_entitlement(session, student.user, "pass")
    await session.commit()

    assert await get_match_counts(graduate) == (3, 2)


@pytest.mark.parametrize(("kind", "expected_counts"), [("pass", (3, 2)), ("suggestions", (5, 0))])
async def test_only_a_pass_expires(session, graduate, kind, expected_counts):
    await grant_entitlement(session, graduate.user, kind, get_now() - timedelta(days=400))
    await session.commit()

    assert await get_match_counts(graduate) == expected_counts


async def test_matches_unlocked_by_a_pass_report_its_expiry(session, graduate):
    entitlement = await grant_entitlement(session, graduate.user, "pass")
    await session.commit()

    expiry = (await graduate.get("/matches")).json()["expiry"]

    assert datetime.fromisoformat(expiry["at"]) == entitlement.expires_at
    assert expiry["freeCount"] == 3


async def test_owned_suggestions_have_no_expiry(session, graduate):
    await grant_entitlement(session, graduate.user, "pass")
    await grant_entitlement(session, graduate.user, "suggestions")
    await session.commit()

    assert (await graduate.get("/matches")).json()["expiry"] is None


async def test_list_visible_matches_omits_locked_matches(session, graduate, masters_ids):
    matches = await list_visible_matches(session, graduate.user)

    assert [str(match.programme_id) for match in matches] == masters_ids[:3]


async def test_list_visible_matches_is_empty_before_submit(session, student, masters_ids):
    assert await list_visible_matches(session, student.user, "graduate") == []
