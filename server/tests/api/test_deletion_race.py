"""Sends every write after its token is checked and while its account is being deleted."""

import asyncio

from sqlalchemy import text

from rota.account.service import delete_account

IS_BLOCKING_ANOTHER_SESSION = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


async def test_a_write_during_account_deletion_causes_no_server_error(
    resources, account, write_operation
):
    async with resources.session_factory.begin() as session:
        await delete_account(session, resources, account.client.user)
        write = asyncio.create_task(
            account.client.request(**account.build_request(write_operation))
        )
        while not write.done() and not await session.scalar(IS_BLOCKING_ANOTHER_SESSION):
            await asyncio.wait([write], timeout=0.01)

    assert not (await write).is_server_error
