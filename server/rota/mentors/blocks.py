"""A block hides a mentor from one student. The mentor is not told."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.bookings.lifecycle import lock_active_bookings, withdraw_student
from rota.bookings.models import Booking
from rota.errors import ConflictError, NotFoundError
from rota.mentors.models import Block, Mentor, MentorStatus
from rota.mentors.schemas import BlockItem
from rota.users.models import User
from rota.users.service import lock_user

MAX_BLOCKS = 200

SELECT_BLOCKS = (
    select(Block.mentor_id, User.display_name)
    .join(User, User.id == Block.mentor_id)
    .where(Block.student_id == bindparam("user_id"))
    .order_by(Block.created_at.desc())
)
# Applicants are excluded, because a block would disclose their display name.
SELECT_BLOCKABLE_ID = (
    select(Mentor.user_id)
    .where(
        Mentor.user_id == bindparam("mentor_id"),
        Mentor.status.in_([MentorStatus.APPROVED, MentorStatus.SUSPENDED]),
    )
    .with_for_update(read=True)
)


async def list_blocks(session: AsyncSession, user_id: UUID) -> list[BlockItem]:
    rows = await session.execute(SELECT_BLOCKS, {"user_id": user_id})
    return [BlockItem.model_validate(row) for row in rows]


async def block_mentor(session: AsyncSession, user_id: UUID, mentor_id: UUID) -> None:
    """Block the mentor, and end the user's booked calls with them."""
    await lock_user(session, user_id)
    blockable_id = await session.scalar(SELECT_BLOCKABLE_ID, {"mentor_id": mentor_id})
    if blockable_id is None or mentor_id == user_id:
        raise NotFoundError("mentor_not_found", f"{mentor_id} is not the id of another mentor.")
    blocked_ids = [block.mentor_id for block in await list_blocks(session, user_id)]
    if mentor_id in blocked_ids:
        return
    if len(blocked_ids) >= MAX_BLOCKS:
        raise ConflictError("block_limit", f"A user blocks at most {MAX_BLOCKS} mentors.")

    session.add(Block(student_id=user_id, mentor_id=mentor_id))
    bookings = await lock_active_bookings(
        session, Booking.student_id == user_id, Booking.mentor_id == mentor_id
    )
    for booking in bookings:
        await withdraw_student(session, booking)


async def unblock_mentor(session: AsyncSession, user_id: UUID, mentor_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.student_id == user_id, Block.mentor_id == mentor_id)
    )
