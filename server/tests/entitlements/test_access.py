from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.factories.entitlements import grant_entitlement, use_messages
from rota.clock import get_now
from rota.entitlements.access import get_access, require_pass
from rota.entitlements.models import compute_expiry
from rota.errors import ForbiddenError
from rota.integrations.purchases import EntitlementKind


async def test_new_user_has_the_free_tier(student):
    response = await student.get("/entitlements")

    assert response.json() == {
        "items": [],
        "hasPass": False,
        "passExpiresAt": None,
        "hasSuggestions": False,
        "ownsSuggestions": False,
        "quota": {"allowance": 10, "left": 10},
        "availableStores": [],
    }


async def test_entitlements_list_the_configured_stores(student, app_store, google_play):
    response = await student.get("/entitlements")

    assert response.json()["availableStores"] == ["app_store", "google_play"]


async def test_entitlements_omit_another_users_purchases(student, session, user):
    await grant_entitlement(session, user, "pass")
    await session.commit()

    assert (await student.get("/entitlements")).json()["items"] == []


async def test_expired_pass_is_listed_as_inactive(student, session):
    await grant_entitlement(session, student.user, "pass", datetime(2024, 3, 1, tzinfo=UTC))
    await session.commit()

    response = await student.get("/entitlements")

    assert response.json()["items"] == [
        {
            "kind": "pass",
            "purchasedAt": "2024-03-01T00:00:00Z",
            "expiresAt": "2025-03-01T00:00:00Z",
            "isActive": False,
        }
    ]


def test_pass_bought_on_a_leap_day_expires_on_28_february():
    expires_at = compute_expiry(EntitlementKind.PASS, datetime(2028, 2, 29, tzinfo=UTC))

    assert expires_at == datetime(2029, 2, 28, tzinfo=UTC)


@pytest.mark.parametrize(("seconds_left", "expected"), [(1, True), (0, False)])
async def test_pass_is_active_strictly_before_its_expiry(session, user, seconds_left, expected):
    entitlement = await grant_entitlement(session, user, "pass", get_now().replace(microsecond=0))

    with time_machine.travel(entitlement.expires_at - timedelta(seconds=seconds_left), tick=False):
        access = await get_access(session, user.id)

    assert access.has_pass is expected


async def test_active_pass_includes_the_suggestions(session, user):
    await grant_entitlement(session, user, "pass")

    access = await require_pass(session, user.id)

    assert (access.has_suggestions, access.owns_suggestions) == (True, False)


async def test_suggestions_lock_when_the_pass_expires(session, user):
    await grant_entitlement(session, user, "pass", get_now() - timedelta(days=400))

    assert not (await get_access(session, user.id)).has_suggestions


async def test_suggestions_unlock_outlives_an_expired_pass(session, user):
    await grant_entitlement(session, user, "suggestions", get_now() - timedelta(days=400))
    await grant_entitlement(session, user, "pass", get_now() - timedelta(days=400))

    assert (await get_access(session, user.id)).has_suggestions


async def test_suggestions_unlock_does_not_satisfy_require_pass(session, user):
    await grant_entitlement(session, user, "suggestions")

    with pytest.raises(ForbiddenError) as raised:
        await require_pass(session, user.id)

    assert raised.value.code == "pass_required"


async def test_overlapping_passes_add_their_quotas(session, user):
    await grant_entitlement(session, user, "pass", get_now() - timedelta(days=300))
    await use_messages(session, user, 100)
    await grant_entitlement(session, user, "pass")

    access = await get_access(session, user.id)

    assert (access.quota_allowance, access.quota_left) == (600, 500)


async def test_active_pass_is_the_one_that_expires_last(session, user):
    newer_pass = await grant_entitlement(session, user, "pass")
    await grant_entitlement(session, user, "pass", get_now() - timedelta(days=300))

    assert (await get_access(session, user.id)).active_pass is newer_pass
