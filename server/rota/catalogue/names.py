"""Display names of institutions, and the extra terms by which a programme is searched."""

import csv
from dataclasses import dataclass
from functools import cache, lru_cache
from importlib.resources import files

from rota.text import fold_text

LIST_SEPARATOR = "|"


@dataclass(frozen=True)
class Institution:
    name: str
    short_name: str
    aliases: tuple[str, ...] = ()


def read_data_table(file_name: str) -> list[dict[str, str]]:
    text = (files("rota") / "data" / file_name).read_text(encoding="utf-8")
    return list(csv.DictReader(text.splitlines()))


def split_terms(cell: str) -> tuple[str, ...]:
    return tuple(cell.split(LIST_SEPARATOR)) if cell else ()


def build_institution_key(name: str) -> str:
    """Return the letters of `name` before any parenthesis, folded, with & read as «και»."""
    folded_name = fold_text(name.partition("(")[0].replace("&", "και"))
    return "".join(filter(str.isalpha, folded_name))


@cache
def load_institutions() -> dict[str, Institution]:
    return {
        build_institution_key(spelling): Institution(
            row["name"], row["short_name"], split_terms(row["aliases"])
        )
        for row in read_data_table("institutions.csv")
        for spelling in (row["name"], row["short_name"], *split_terms(row["source_spellings"]))
    }


@lru_cache(maxsize=1024)
def resolve_institution(name: str) -> Institution:
    """Return the institution that a source calls `name`. An unknown one keeps that name."""
    return load_institutions().get(build_institution_key(name), Institution(name, name))


@cache
def load_alias_rules(column: str) -> list[tuple[str, tuple[str, ...]]]:
    return [
        (fold_text(row["phrase"]), split_terms(row["aliases"]))
        for row in read_data_table("aliases.csv")
        if row["column"] == column
    ]


def list_aliases(column: str, value: str | None) -> list[str]:
    """Return the aliases of each rule for `column` whose phrase starts at a word of `value`."""
    padded_value = f" {fold_text(value or '')}"
    return [
        alias
        for phrase, aliases in load_alias_rules(column)
        if f" {phrase}" in padded_value
        for alias in aliases
    ]
