"""Parsers of cell text, as people type it and as Greek or English spreadsheets save it."""

import re
from collections.abc import Callable

from pydantic import BeforeValidator

from rota.text import fold_text

LATIN_TO_GREEK = str.maketrans("ABEHIKMNOPTXYZ", "ΑΒΕΗΙΚΜΝΟΡΤΧΥΖ")
# A word of Greek letters and Latin homoglyphs, with at least one Greek letter.
GREEK_WORD_PATTERN = re.compile(r"\b[ABEHIKMNOPTXYZ]*[Ά-ώ][Ά-ώABEHIKMNOPTXYZ]*\b")
UNIT_CHARACTERS = " €%"
INTEGER_PATTERN = re.compile(r"(\d{1,3}(?:[.,' ]\d{3})+|\d+)(?:[.,]00?)?")
DECIMAL_PATTERN = re.compile(r"\d+(?:[.,]\d+)?")
# A spreadsheet keeps leading zeros as '0097 or ="0097", and a data frame writes 97.0.
CODE_PATTERN = re.compile(r"""(?:'|=")?([0-9]+)(?:"|[.,]00?)?""")
MINISTRY_CODE_LENGTH = 4
# ISCO-08 has no three-digit group with these numbers, so they have lost a leading zero.
ARMED_FORCES_CODES = {"110": "0110", "210": "0210", "310": "0310"}
TRUE_WORDS = {fold_text(word) for word in ("true", "yes", "y", "1", "ναι", "αληθές", "αληθής")}
FALSE_WORDS = {fold_text(word) for word in ("false", "no", "n", "0", "όχι", "ψευδές", "ψευδής")}


def parse_with(parse: Callable[[str], object]) -> BeforeValidator:
    """Return a validator that applies `parse` to a cell, unless the cell is empty."""
    return BeforeValidator(lambda text: None if text is None else parse(text))


def replace_homoglyphs(text: str) -> str:
    """Replace the Latin capitals inside Greek words, which would otherwise fail a search."""
    return GREEK_WORD_PATTERN.sub(lambda word: word[0].translate(LATIN_TO_GREEK), text)


def parse_integer(text: str) -> int:
    """Read 18775, 18.775, 18,775 and 18775,00 alike, since the value has no fraction."""
    match = INTEGER_PATTERN.fullmatch(text.strip(UNIT_CHARACTERS))
    if match is None:
        raise ValueError("expected a whole number, without sign or exponent")
    return int(re.sub(r"\D", "", match[1]))


def parse_decimal(text: str) -> float:
    if not DECIMAL_PATTERN.fullmatch(text):
        raise ValueError("expected a number such as 12.39 or 12,39, without sign or exponent")
    return float(text.replace(",", "."))


def parse_grade(text: str) -> float:
    grade = parse_decimal(text)
    if grade != round(grade, 2):
        raise ValueError("expected at most two decimals")
    return grade


def parse_digits(text: str) -> str:
    match = CODE_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError("expected a code of digits only")
    return match[1]


def parse_ministry_code(text: str) -> str:
    code = parse_digits(text)
    if len(code) > MINISTRY_CODE_LENGTH:
        raise ValueError(f"expected a code of at most {MINISTRY_CODE_LENGTH} digits")
    return code.zfill(MINISTRY_CODE_LENGTH)


def parse_isco_code(text: str) -> str:
    code = parse_digits(text)
    return ARMED_FORCES_CODES.get(code, code)


def parse_boolean(text: str) -> bool:
    word = fold_text(text)
    if word not in TRUE_WORDS | FALSE_WORDS:
        raise ValueError("expected true or false")
    return word in TRUE_WORDS


def parse_identifier(text: str) -> str:
    """Read "Ministry Code" and "ministry-code" as `ministry_code`."""
    return re.sub(r"[ -]+", "_", text.strip().lower())


def parse_identifiers(text: str) -> list[str]:
    return sorted({parse_identifier(item) for item in re.split(r"[/,;]", text)})


def parse_exam_fields(text: str) -> list[int]:
    if not re.fullmatch(r"[1-4](?:[/,; ]+[1-4])*", text):
        raise ValueError(
            "expected numbers 1 to 4 such as 2/4; if a spreadsheet converted them to a date, "
            "format the column as text"
        )
    return sorted({int(digit) for digit in re.findall(r"\d", text)})
