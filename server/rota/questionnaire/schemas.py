from pydantic import Field

from rota.questionnaire.models import MAX_ANSWER, MIN_ANSWER
from rota.schemas import ApiModel
from rota.study_fields.schemas import Dimension


class QuestionItem(ApiModel):
    id: int
    text: str
    dimension: Dimension


class Questionnaire(ApiModel):
    items: list[QuestionItem]
    answers: dict[int, int] = Field(description="The saved values, by item id.")


class AnswerUpdate(ApiModel):
    value: int = Field(ge=MIN_ANSWER, le=MAX_ANSWER, strict=True)
