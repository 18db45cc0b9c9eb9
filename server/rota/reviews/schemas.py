from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from rota.schemas import ApiModel, constrain_text


class ReviewContent(ApiModel):
    rating: int = Field(ge=1, le=5)
    body: Annotated[str, constrain_text(20, 1000)]


class ReviewItem(ApiModel):
    id: UUID
    author_name: str | None
    rating: int
    body: str
    created_at: datetime


class ReviewList(ApiModel):
    average_rating: float | None
    review_count: int
    items: list[ReviewItem]
