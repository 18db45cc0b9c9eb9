"""Walks the database's own schema, so that no table added later can keep a deleted user's rows."""

import asyncio

import pytest
from sqlalchemy import MetaData, func, select, text

from dev.factories.mentors import SAMPLE_REVIEW_BODY
from rota.mail.outbox import send_queued_mails
from rota.reviews.models import Review

# Their rows stay, with the reference to the user set to NULL.
ANONYMISED_TABLES = {"audit_entries", "bookings", "entitlements", "reports", "reviews"}
# Every table without a foreign key to users, by the reason that it needs none.
TABLES_WITHOUT_USER_KEY = {
    "holds no user's data": {
        "alembic_version",
        "catalogue_imports",
        "catalogue_version",
        "cutoff_scores",
        "earnings",
        "labour_imbalances",
        "minimum_grades",
        "programmes",
        "revocations",
        "shortage_indexes",
        "staff_sessions",
        "subject_weights",
    },
    "deleted by delete_account": {"sign_in_codes", "users"},
    "deleted with its reminder": {"reminder_deliveries"},
    "deleted when its call ends": {"call_rooms", "call_signals"},
    "holds digests that expire": {"rate_limit_counters"},
}


@pytest.fixture(scope="module")
async def tables(shared_app):
    metadata = MetaData()
    async with shared_app.state.resources.engine.connect() as connection:
        await connection.run_sync(metadata.reflect)
    return list(metadata.tables.values())


def list_foreign_keys(tables, parent_name):
    return [
        key
        for table in tables
        for key in table.foreign_keys
        if key.column.table.name == parent_name
    ]


async def count_rows(session, table, *conditions):
    return await session.scalar(select(func.count()).select_from(table).where(*conditions))


async def find_tables_containing(session, tables, value):
    """Return the names of the tables that have `value` anywhere in the text of a row."""
    table_names = []
    for table in tables:
        rows = await session.scalars(text(f'SELECT entry::text FROM "{table.name}" AS entry'))
        if any(str(value) in row for row in rows):
            table_names.append(table.name)
    return table_names


def test_every_table_refers_to_users_or_has_a_reason_not_to(tables):
    linked_names = {key.parent.table.name for key in list_foreign_keys(tables, "users")}
    exempt_names = set().union(*TABLES_WITHOUT_USER_KEY.values())

    assert {table.name for table in tables} - linked_names - exempt_names == set()


def test_every_key_to_users_cascades_unless_its_table_is_anonymised(tables):
    for key in list_foreign_keys(tables, "users"):
        expected_rule = "SET NULL" if key.parent.table.name in ANONYMISED_TABLES else "CASCADE"
        assert key.ondelete == expected_rule, str(key.parent)


def test_no_indirect_key_blocks_the_deletion(tables):
    deleted_table_names = ["users"]
    for table_name in deleted_table_names:
        for key in list_foreign_keys(tables, table_name):
            assert key.ondelete in ("CASCADE", "SET NULL"), str(key.parent)
            if key.ondelete == "CASCADE" and key.parent.table.name not in deleted_table_names:
                deleted_table_names.append(key.parent.table.name)


async def test_the_fixture_has_a_row_for_every_key_to_users(active_user, session, tables):
    for key in list_foreign_keys(tables, "users"):
        column = key.parent
        assert await count_rows(session, column.table, column == active_user.user.id), str(column)


async def test_no_table_keeps_an_identifier_of_a_deleted_user(active_user, session, tables):
    user = active_user.user

    await active_user.delete("/me")

    for identifier in (user.id, user.email, user.push_token, user.google_subject):
        assert await find_tables_containing(session, tables, identifier) == []


async def test_no_table_keeps_the_name_once_the_cancellations_are_mailed(
    active_user, session, tables, resources
):
    await active_user.delete("/me")
    await send_queued_mails(resources)

    assert await find_tables_containing(session, tables, active_user.user.display_name) == []


async def test_deletion_keeps_the_review_without_its_author(active_user, session):
    await active_user.delete("/me")

    body = await session.scalar(select(Review.body).where(Review.author_id.is_(None)))
    assert body == SAMPLE_REVIEW_BODY


async def test_another_user_loses_only_their_block_of_the_deleted_user(active_user, peer):
    await active_user.delete("/me")

    export = (await peer.get("/me/export")).json()
    assert [table_name for table_name, rows in export.items() if not rows] == ["blocks"]


async def test_deletion_signs_out_every_device(student, sign_in):
    other_device = await sign_in(student.user)

    await student.delete("/me")

    assert (await other_device.get("/me")).status_code == 401


async def test_concurrent_deletions_of_one_account_succeed_once(active_user):
    responses = await asyncio.gather(*(active_user.delete("/me") for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 401, 401]


async def test_both_participants_of_a_call_can_be_deleted_concurrently(active_user, peer):
    responses = await asyncio.gather(active_user.delete("/me"), peer.delete("/me"))

    assert [response.status_code for response in responses] == [204, 204]
