"""A mentor's own slots."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from rota.bookings.models import Booking
from rota.clock import get_now
from rota.errors import ConflictError, InvalidInputError, NotFoundError
from rota.mentors.applications import lock_approved_mentor
from rota.mentors.models import SLOT_DURATION, Slot
from rota.mentors.schemas import OwnSlot

MAX_UPCOMING_SLOTS = 50
MAX_DAYS_AHEAD = 90

IS_SLOT_BOOKED = exists().where(Booking.slot_id == Slot.id)
IS_OWN_UPCOMING_SLOT = (Slot.mentor_id == bindparam("user_id")) & (Slot.ends_at > bindparam("now"))
SELECT_UPCOMING_SLOTS = (
    select(Slot.id, Slot.starts_at, Booking.state)
    .outerjoin(Booking, Booking.slot_id == Slot.id)
    .where(IS_OWN_UPCOMING_SLOT)
    .order_by(Slot.starts_at)
)
COUNT_UPCOMING_SLOTS = select(func.count()).where(IS_OWN_UPCOMING_SLOT)


async def list_upcoming_slots(session: AsyncSession, user_id: UUID) -> list[OwnSlot]:
    rows = await session.execute(SELECT_UPCOMING_SLOTS, {"user_id": user_id, "now": get_now()})
    return [OwnSlot(id=row.id, starts_at=row.starts_at, state=row.state or "open") for row in rows]


async def create_slot(session: AsyncSession, user_id: UUID, starts_at: datetime) -> OwnSlot:
    await lock_approved_mentor(session, user_id)
    now = get_now()
    if starts_at <= now:
        raise InvalidInputError("slot_in_past", "startsAt must be in the future.")
    if starts_at > now + timedelta(days=MAX_DAYS_AHEAD):
        raise InvalidInputError("slot_too_far", f"startsAt must be within {MAX_DAYS_AHEAD} days.")
    result = await session.execute(COUNT_UPCOMING_SLOTS, {"user_id": user_id, "now": now})
    if result.scalar_one() >= MAX_UPCOMING_SLOTS:
        raise ConflictError(
            "slot_limit", f"A mentor has at most {MAX_UPCOMING_SLOTS} upcoming slots."
        )

    slot = Slot(mentor_id=user_id, starts_at=starts_at, ends_at=starts_at + SLOT_DURATION)
    session.add(slot)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError("slot_overlap", f"A slot at {starts_at} overlaps another.") from error
    return OwnSlot(id=slot.id, starts_at=starts_at, state="open")


async def delete_slot(session: AsyncSession, user_id: UUID, slot_id: UUID) -> None:
    await lock_approved_mentor(session, user_id)
    is_booked = await session.scalar(
        select(IS_SLOT_BOOKED).where(Slot.id == slot_id, Slot.mentor_id == user_id)
    )
    if is_booked is None:
        raise NotFoundError("slot_not_found", f"The mentor has no slot {slot_id}.")
    if is_booked:
        raise ConflictError("slot_booked", f"Slot {slot_id} has a booking; decline that instead.")
    await session.execute(delete(Slot).where(Slot.id == slot_id))
