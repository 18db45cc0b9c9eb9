"""Loads the study field tables in `rota/data`."""

from functools import cache

from rota.data.files import read_table
from rota.study_fields.schemas import Dimension, LocalizedText, StudyField

WEIGHT_SCALE = 1000


def parse_localized_text(row: dict[str, str], column_prefix: str) -> LocalizedText:
    return LocalizedText(el=row[f"{column_prefix}_el"], en=row[f"{column_prefix}_en"])


@cache
def load_study_fields() -> dict[str, StudyField]:
    """Return the study fields by ISCED-F code."""
    return {
        row["isced_field"]: StudyField(
            code=row["isced_field"],
            name=parse_localized_text(row, "name"),
            description=parse_localized_text(row, "description"),
        )
        for row in read_table("study_fields.csv")
    }


@cache
def load_programme_fields() -> dict[str, str]:
    """Return the ISCED-F code of each classified programme, by external id."""
    return {row["external_id"]: row["isced_field"] for row in read_table("programme_fields.csv")}


@cache
def load_profiles() -> dict[str, dict[Dimension, int]]:
    """Return each study field's weights in thousandths, so that scores have no rounding error."""
    return {
        row["isced_field"]: {
            dimension: round(float(row[dimension]) * WEIGHT_SCALE) for dimension in Dimension
        }
        for row in read_table("study_field_profiles.csv")
    }
