"""A programme's mentors, as a student sees them."""

from uuid import UUID

from sqlalchemy import and_, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rota.clock import get_now
from rota.mentors.models import Block, Mentor, MentorStatus, Slot
from rota.mentors.schemas import Community, MentorItem, OpenSlot
from rota.mentors.slots import IS_SLOT_BOOKED
from rota.reviews.models import Review
from rota.users.models import User

IS_MENTOR_VISIBLE = and_(
    Mentor.status == MentorStatus.APPROVED,
    Mentor.user_id != bindparam("user_id"),
    ~exists().where(Block.student_id == bindparam("user_id"), Block.mentor_id == Mentor.user_id),
)
SELECT_MENTORS_WITH_OPEN_SLOTS = (
    select(Mentor.user_id, User.display_name, Mentor.bio, Slot.id, Slot.starts_at)
    .join(Mentor.user)
    .outerjoin(
        Slot,
        and_(Slot.mentor_id == Mentor.user_id, Slot.starts_at > bindparam("now"), ~IS_SLOT_BOOKED),
    )
    .where(Mentor.programme_id == bindparam("programme_id"), IS_MENTOR_VISIBLE)
    .order_by(Slot.starts_at.nulls_last(), Mentor.submitted_at)
)
SELECT_COMMUNITY = select(
    select(func.count())
    .where(Mentor.programme_id == bindparam("programme_id"), Mentor.status == MentorStatus.APPROVED)
    .label("mentor_count"),
    select(func.count())
    .where(Review.programme_id == bindparam("programme_id"))
    .label("review_count"),
)


async def list_mentors(
    session: AsyncSession, user_id: UUID, programme_id: UUID
) -> list[MentorItem]:
    """Return the mentors that the user may book, in the order of their first open slot."""
    rows = await session.execute(
        SELECT_MENTORS_WITH_OPEN_SLOTS,
        {"user_id": user_id, "programme_id": programme_id, "now": get_now()},
    )
    mentors: dict[UUID, MentorItem] = {}
    for mentor_id, display_name, bio, slot_id, starts_at in rows:
        if mentor_id not in mentors:
            mentors[mentor_id] = MentorItem(
                id=mentor_id, display_name=display_name, bio=bio, slots=[]
            )
        if slot_id is not None:
            mentors[mentor_id].slots.append(OpenSlot(id=slot_id, starts_at=starts_at))
    return list(mentors.values())


async def get_community(session: AsyncSession, programme_id: UUID) -> Community:
    result = await session.execute(SELECT_COMMUNITY, {"programme_id": programme_id})
    return Community.model_validate(result.one())
