"""A user's ordered shortlist. Every write is idempotent and returns the resulting programme ids."""

from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rota.catalogue.models import Programme
from rota.catalogue.service import get_catalogue
from rota.errors import ConflictError
from rota.shortlist.models import ShortlistEntry
from rota.shortlist.schemas import MAX_SHORTLIST_LENGTH
from rota.users.service import lock_user

IS_OWN_ENTRY = ShortlistEntry.user_id == bindparam("owner_id")
NEW_POSITIONS = (
    func.unnest(bindparam("ordered_ids", type_=ARRAY(Uuid)))
    .table_valued("programme_id", with_ordinality="position")
    .render_derived()
)

# The entry of a deactivated programme is kept, and reappears if an import reactivates it.
SELECT_PROGRAMME_IDS = (
    select(ShortlistEntry.programme_id)
    .join(Programme)
    .where(IS_OWN_ENTRY, Programme.is_active)
    .order_by(ShortlistEntry.position, ShortlistEntry.programme_id)
)
SELECT_COUNT_AND_LAST_POSITION = select(
    func.count(), func.coalesce(func.max(ShortlistEntry.position), 0)
).where(IS_OWN_ENTRY)
DELETE_ENTRY = delete(ShortlistEntry).where(
    IS_OWN_ENTRY, ShortlistEntry.programme_id == bindparam("programme_id")
)
UPDATE_POSITIONS = (
    update(ShortlistEntry)
    .where(IS_OWN_ENTRY, ShortlistEntry.programme_id == NEW_POSITIONS.c.programme_id)
    .values(position=NEW_POSITIONS.c.position)
    .execution_options(synchronize_session=False)
)


async def list_programme_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    return list(await session.scalars(SELECT_PROGRAMME_IDS, {"owner_id": user_id}))


async def append_programme(session: AsyncSession, user_id: UUID, programme_id: UUID) -> list[UUID]:
    programme = (await get_catalogue(session)).get_programme(programme_id)
    await lock_user(session, user_id)
    stored_ids = await list_programme_ids(session, user_id)
    if programme.id in stored_ids:
        return stored_ids

    result = await session.execute(SELECT_COUNT_AND_LAST_POSITION, {"owner_id": user_id})
    entry_count, last_position = result.one()
    if entry_count >= MAX_SHORTLIST_LENGTH:
        raise ConflictError(
            "shortlist_limit", f"A shortlist holds at most {MAX_SHORTLIST_LENGTH} programmes."
        )
    session.add(
        ShortlistEntry(user_id=user_id, programme_id=programme.id, position=last_position + 1)
    )
    return [*stored_ids, programme.id]


async def remove_programme(session: AsyncSession, user_id: UUID, programme_id: UUID) -> list[UUID]:
    await session.execute(DELETE_ENTRY, {"owner_id": user_id, "programme_id": programme_id})
    return await list_programme_ids(session, user_id)


async def reorder_programmes(
    session: AsyncSession, user_id: UUID, requested_ids: list[UUID]
) -> list[UUID]:
    """Sort the shortlist as `requested_ids`, ignoring unknown ids and keeping omitted ones last.

    A device that reorders a stale copy offline therefore neither adds nor removes a programme.
    """
    await lock_user(session, user_id)
    index_by_id = {programme_id: index for index, programme_id in enumerate(requested_ids)}
    ordered_ids = sorted(
        await list_programme_ids(session, user_id),
        key=lambda programme_id: index_by_id.get(programme_id, len(requested_ids)),
    )
    await session.execute(UPDATE_POSITIONS, {"owner_id": user_id, "ordered_ids": ordered_ids})
    return ordered_ids
