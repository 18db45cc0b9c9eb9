from typing import Annotated, Self
from uuid import UUID

from pydantic import model_validator

from rota.schemas import ApiModel, constrain_text


class ReportInput(ApiModel):
    review_id: UUID | None = None
    booking_id: UUID | None = None
    reason: Annotated[str, constrain_text(1, 500)]

    @model_validator(mode="after")
    def require_one_subject(self) -> Self:
        if (self.review_id is None) == (self.booking_id is None):
            raise ValueError("exactly one of reviewId and bookingId is required")
        return self
