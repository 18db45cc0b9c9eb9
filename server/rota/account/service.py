"""Reads, updates and deletes an account across all domains."""

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from rota.account.schemas import Account, AccountUpdate, EarnedBadge, UserFields
from rota.auth.models import SignInCode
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


async def delete_account(session: AsyncSession, resources: Resources, user: User) -> None:
    """Delete `user`. Foreign keys delete or anonymise the rows of the other tables."""
    await lock_user(session, user.id)
    await release_mentoring(session, resources, user)
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(delete(User).where(User.id == user.id))
