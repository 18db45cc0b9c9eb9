from enum import StrEnum

from rota.schemas import ApiModel


class Dimension(StrEnum):
    PEOPLE = "people"
    NUMBERS = "numbers"
    SCIENCE = "science"
    CREATIVE = "creative"
    PRACTICAL = "practical"
    BUSINESS = "business"


class LocalizedText(ApiModel):
    el: str
    en: str


class StudyField(ApiModel):
    """An ISCED-F 2013 detailed field."""

    code: str
    name: LocalizedText
    description: LocalizedText
