"""Display names of institutions, and the extra terms by which a programme is searched."""

from dataclasses import dataclass
from functools import cache, lru_cache

from rota.data.files import read_table
from rota.text import fold_text

LIST_SEPARATOR = "|"


@dataclass(frozen=True)
class Institution:
    name: str
    short_name: str
    aliases: tuple[str, ...] = ()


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
        for row in read_table("institutions.csv")
        for spelling in (row["name"], row["short_name"], *split_terms(row["source_spellings"]))
    }


@lru_cache(maxsize=1024)
def resolve_institution(name: str) -> Institution:
    """Return the institution that a source calls `name`. An unknown one keeps that name."""
    return load_institutions().get(build_institution_key(name), Institution(name, name))


def is_known_institution(name: str) -> bool:
    return build_institution_key(name) in load_institutions()


@cache
def load_cities() -> dict[str, str]:
    cities = [row["phrase"] for row in read_table("aliases.csv") if row["column"] == "city"]
    return {fold_text(city): city for city in cities}


def find_city(name: str) -> str | None:
    """Return the accented spelling of a known city."""
    return load_cities().get(fold_text(name))


@cache
def load_alias_rules(column: str) -> list[tuple[str, tuple[str, ...]]]:
    return [
        (fold_text(row["phrase"]), split_terms(row["aliases"]))
        for row in read_table("aliases.csv")
        if row["column"] == column
    ]


@lru_cache(maxsize=2048)
def list_aliases(column: str, value: str | None) -> tuple[str, ...]:
    """Return the aliases of `value`, a programme's `name`, `city` or `type`.

    A rule for `name` matches from the start of any word, and the others match the whole value.
    """
    folded_value = fold_text(value or "")
    return tuple(
        alias
        for phrase, aliases in load_alias_rules(column)
        if phrase == folded_value or (column == "name" and f" {phrase}" in f" {folded_value}")
        for alias in aliases
    )
