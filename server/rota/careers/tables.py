"""Loads the tables in `rota/data` that link programmes to ESCO occupations."""

from functools import cache

from rota.careers.schemas import Occupation
from rota.catalogue.models import ProgrammeType
from rota.data.files import read_table
from rota.study_fields.schemas import LocalizedText
from rota.study_fields.tables import parse_localized_text


@cache
def load_occupations() -> dict[str, Occupation]:
    """Return the occupations by ESCO code, whose first segment is the ISCO-08 unit group."""
    return {
        row["esco_code"]: Occupation(
            esco_code=row["esco_code"],
            isco_code=row["esco_code"].partition(".")[0],
            title=parse_localized_text(row, "title"),
        )
        for row in read_table("occupations.csv")
    }


def parse_occupations(row: dict[str, str]) -> list[Occupation]:
    return [load_occupations()[esco_code] for esco_code in row["esco_codes"].split()]


@cache
def load_study_field_occupations() -> dict[tuple[str, ProgrammeType], list[Occupation]]:
    """Return the occupations by study field and programme type."""
    return {
        (row["isced_field"], ProgrammeType(row["programme_type"])): parse_occupations(row)
        for row in read_table("study_field_occupations.csv")
    }


@cache
def load_programme_occupations() -> dict[str, list[Occupation]]:
    """Return, by external id, the occupations that replace those of the study field."""
    return {
        external_id: parse_occupations(row)
        for row in read_table("programme_occupations.csv")
        for external_id in row["external_ids"].split()
    }


@cache
def load_isco_group_names() -> dict[str, LocalizedText]:
    return {
        row["isco_code"]: parse_localized_text(row, "name") for row in read_table("isco_groups.csv")
    }
