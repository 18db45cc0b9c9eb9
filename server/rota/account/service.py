"""Reads, updates, exports and deletes an account across all domains."""

from typing import Any

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rota.account.schemas import Account, AccountUpdate, EarnedBadge, UserFields
from rota.auth.models import SignInCode
from rota.database import Base
from rota.errors import InvalidInputError
from rota.gamification.service import XP_PER_LEVEL, compute_level, list_badges
from rota.mentors.account_deletion import release_mentoring
from rota.resources import Resources
from rota.users.models import Stage, User
from rota.users.service import lock_user

LYCEUM_YEAR_COUNT = 3


async def build_account(session: AsyncSession, user: User) -> Account:
    badges = await list_badges(session, user.id)
    return Account(
        **vars(UserFields.model_validate(user)),
        email_reminders=user.receives_email_reminders,
        has_results=user.dimension_scores is not None,
        level=compute_level(user.xp),
        xp_per_level=XP_PER_LEVEL,
        badges=[EarnedBadge.model_validate(badge) for badge in badges],
    )


async def update_account(session: AsyncSession, user: User, changes: AccountUpdate) -> None:
    await lock_user(session, user.id)
    if changes.push_token is not None:
        # A device belongs to the account that registered it last.
        await session.execute(
            update(User)
            .where(User.push_token == changes.push_token, User.id != user.id)
            .values(push_token=None)
        )
    for name in changes.model_fields_set:
        setattr(user, name, getattr(changes, name))

    if user.stage in (Stage.UNIVERSITY, Stage.GRADUATE):
        user.exam_field = None
    if user.stage == Stage.LYCEUM and (user.school_year or 0) > LYCEUM_YEAR_COUNT:
        raise InvalidInputError(
            "invalid_input", f"schoolYear must be at most {LYCEUM_YEAR_COUNT} for stage lyceum."
        )


async def export_account(session: AsyncSession, user: User) -> dict[str, list[dict[str, Any]]]:
    """Return the user's rows of every table that has an owner column, keyed by table name."""
    owner_columns = [User.__table__.c.id] + [
        column
        for table in Base.metadata.tables.values()
        for column in table.columns
        if column.info.get("is_owner")
    ]
    rows_by_table = {}
    for owner_column in owner_columns:
        table = owner_column.table
        columns = [column for column in table.columns if not column.info.get("is_secret")]
        result = await session.execute(select(*columns).where(owner_column == user.id))
        rows_by_table[table.name] = [dict(row) for row in result.mappings()]
    return rows_by_table


async def delete_account(session: AsyncSession, resources: Resources, user: User) -> None:
    """Delete `user`. Foreign keys delete or anonymise the rows of the other tables."""
    await lock_user(session, user.id)
    await release_mentoring(session, resources, user)
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(delete(User).where(User.id == user.id))
