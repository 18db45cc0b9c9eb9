from enum import StrEnum

from pydantic import Field

from rota.schemas import ApiModel
from rota.study_fields.schemas import LocalizedText


class Pay(ApiModel):
    """Gross monthly euros of all employees in the ISCO-08 group `isco_code`, at every age."""

    median: int
    p10: int | None
    p90: int | None
    isco_code: str
    group_name: LocalizedText | None = Field(description="Set for a one-digit group.")
    year: int
    source: str


class DemandLevel(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class DemandSource(ApiModel):
    name: str
    year: int


class Demand(ApiModel):
    level: DemandLevel
    sources: list[DemandSource]


class Occupation(ApiModel):
    esco_code: str
    isco_code: str
    title: LocalizedText


class Career(Occupation):
    pay: Pay | None
    demand: Demand | None


class Careers(ApiModel):
    items: list[Career] = Field(description="The most typical occupation is first.")
    typical_pay: Pay | None = Field(description="The pay of the first item.")
