from uuid import UUID

from sqlalchemy import bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rota.errors import ForbiddenError
from rota.mentors.applications import lock_approved_mentor
from rota.mentors.models import Block
from rota.reviews.models import Review
from rota.reviews.schemas import ReviewContent, ReviewItem, ReviewList
from rota.users.models import User

MAX_LISTED_REVIEWS = 100

SELECT_REVIEWS = (
    select(
        Review.id,
        User.display_name.label("author_name"),
        Review.rating,
        Review.body,
        Review.created_at,
        # Window functions are evaluated before the limit.
        func.count().over().label("review_count"),
        func.round(func.avg(Review.rating).over(), 1).label("average_rating"),
    )
    .outerjoin(User, User.id == Review.author_id)
    .where(
        Review.programme_id == bindparam("programme_id"),
        ~exists().where(
            Block.student_id == bindparam("user_id"), Block.mentor_id == Review.author_id
        ),
    )
    .order_by(Review.created_at.desc())
    .limit(MAX_LISTED_REVIEWS)
)


async def list_reviews(session: AsyncSession, user_id: UUID, programme_id: UUID) -> ReviewList:
    """Return the newest reviews. Those by mentors whom the user blocked are not counted."""
    parameters = {"user_id": user_id, "programme_id": programme_id}
    rows = (await session.execute(SELECT_REVIEWS, parameters)).all()
    return ReviewList(
        average_rating=rows[0].average_rating if rows else None,
        review_count=rows[0].review_count if rows else 0,
        items=[ReviewItem.model_validate(row) for row in rows],
    )


async def save_review(
    session: AsyncSession, user_id: UUID, programme_id: UUID, content: ReviewContent
) -> None:
    mentor = await lock_approved_mentor(session, user_id)
    if mentor.programme_id != programme_id:
        raise ForbiddenError(
            "mentor_required", f"The user is not a mentor of programme {programme_id}."
        )
    await session.execute(
        insert(Review)
        .values(author_id=user_id, programme_id=programme_id, **vars(content))
        .on_conflict_do_update(
            index_elements=[Review.author_id, Review.programme_id], set_=vars(content)
        )
    )


async def delete_review(session: AsyncSession, user_id: UUID, programme_id: UUID) -> None:
    await session.execute(
        delete(Review).where(Review.author_id == user_id, Review.programme_id == programme_id)
    )
