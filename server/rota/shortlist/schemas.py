from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from rota.schemas import ApiModel

MAX_SHORTLIST_LENGTH = 500
MAX_SUBJECT_COUNT = 40


def validate_grade_precision(grade: float) -> float:
    if round(grade, 2) != grade:
        raise ValueError("a grade must have at most 2 decimals")
    return grade


# The subjects come from the imported weights, so a new subject needs no change here.
SubjectCode = Annotated[str, StringConstraints(pattern=r"^[a-z][a-z0-9_]{0,39}$")]
Grade = Annotated[float, Field(ge=0, le=20, strict=True), AfterValidator(validate_grade_precision)]


class Grades(ApiModel):
    exam_field: int | None = Field(ge=1, le=4)
    grades: dict[SubjectCode, Grade] = Field(max_length=MAX_SUBJECT_COUNT)


class Shortlist(ApiModel):
    programme_ids: list[UUID] = Field(max_length=MAX_SHORTLIST_LENGTH)
