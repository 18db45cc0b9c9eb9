import asyncio
from datetime import timedelta

import pytest
import time_machine

from dev.factories.entitlements import grant_entitlement, use_messages
from dev.factories.users import create_user
from rota.clock import get_now
from rota.entitlements.access import get_access
from rota.entitlements.quota import charge_message
from rota.errors import ForbiddenError


async def test_free_user_has_ten_messages(session, user):
    quotas_left = [await charge_message(session, user.id) for _ in range(10)]

    assert quotas_left == [9, 8, 7, 6, 5, 4, 3, 2, 1, 0]


async def test_eleventh_free_message_is_refused(session, user):
    await use_messages(session, user, 10)

    with pytest.raises(ForbiddenError) as raised:
        await charge_message(session, user.id)

    assert raised.value.code == "quota"


async def test_pass_has_300_messages_regardless_of_free_usage(session, user):
    await use_messages(session, user, 10)
    await grant_entitlement(session, user, "pass")

    assert [await charge_message(session, user.id) for _ in range(2)] == [299, 298]


async def test_exhausted_pass_does_not_fall_back_to_free_messages(session, user):
    await grant_entitlement(session, user, "pass")
    await use_messages(session, user, 300)

    with pytest.raises(ForbiddenError):
        await charge_message(session, user.id)


async def test_unused_free_messages_remain_after_a_pass_expires(session, user):
    await use_messages(session, user, 4)
    entitlement = await grant_entitlement(session, user, "pass")
    await charge_message(session, user.id)

    with time_machine.travel(entitlement.expires_at):
        access = await get_access(session, user.id)

    assert (access.quota_allowance, access.quota_left) == (10, 6)


async def test_pass_that_expires_first_is_charged_first(session, user):
    older_pass = await grant_entitlement(session, user, "pass", get_now() - timedelta(days=300))
    await use_messages(session, user, 299)
    newer_pass = await grant_entitlement(session, user, "pass")

    await charge_message(session, user.id)
    await charge_message(session, user.id)

    assert (older_pass.used_message_count, newer_pass.used_message_count) == (300, 1)


async def test_charge_leaves_another_users_quota_unchanged(session, user):
    other_user = await create_user(session)

    await charge_message(session, user.id)

    assert (await get_access(session, other_user.id)).quota_left == 10


@pytest.mark.parametrize(("kind", "allowance"), [("suggestions", 10), ("pass", 300)])
async def test_concurrent_charges_never_exceed_the_quota(resources, session, user, kind, allowance):
    await grant_entitlement(session, user, kind)
    await use_messages(session, user, allowance - 3)
    await session.commit()

    async def charge_in_transaction():
        async with resources.session_factory.begin() as charging_session:
            return await charge_message(charging_session, user.id)

    results = await asyncio.gather(
        *(charge_in_transaction() for _ in range(8)), return_exceptions=True
    )

    assert sorted(item for item in results if not isinstance(item, ForbiddenError)) == [0, 1, 2]
