"""Parses dates as people in Greece type them: day before month, in Athens time."""

import re
from contextlib import suppress
from datetime import date, datetime, time

from rota.clock import ATHENS
from rota.text import fold_text

MONTH_NAMES = (
    "ιανουαριου january",
    "φεβρουαριου february",
    "μαρτιου march",
    "απριλιου april",
    "μαιου may",
    "ιουνιου june",
    "ιουλιου july",
    "αυγουστου august",
    "σεπτεμβριου september",
    "οκτωβριου october",
    "νοεμβριου november",
    "δεκεμβριου december",
)
WEEKDAY = r"(?:[a-zα-ω]+[.,]* )?"
DAY = r"(?P<day>\d{1,2})(?:η|st|nd|rd|th)?"
TIME = (
    r"(?:,? (?P<hour>\d{1,2})[:.](?P<minute>\d\d)(?::(?P<second>\d\d))?"
    r"(?: ?(?P<period>[apπμ])\.?[mμ]\.?)?)?"
)
DATE_PATTERNS = [
    re.compile(WEEKDAY + pattern + TIME)
    for pattern in (
        rf"(?P<year>\d{{4}})[-/.](?P<month>\d\d?)[-/.]{DAY}",
        rf"{DAY}[-/. ]+(?P<month>\d\d?|[a-zα-ω]{{3,}})[-/., ]+(?P<year>\d{{4}}|\d\d)",
        rf"(?P<month>[a-z]{{3,}})\.? {DAY},? (?P<year>\d{{4}})",
    )
]
EXPECTED_FORMAT = "expected a date such as 2027-05-31 08:30, or 31/5/2027 with the day first"


def parse_month(text: str) -> int:
    if text.isdigit():
        return int(text)
    month_numbers = [
        month_number
        for month_number, names in enumerate(MONTH_NAMES, start=1)
        if any(name.startswith(text) for name in names.split())
    ]
    if len(month_numbers) != 1:
        raise ValueError(f"{text} does not name one month")
    return month_numbers[0]


def build_date(match: re.Match[str]) -> date | datetime:
    year = int(match["year"]) + (2000 if len(match["year"]) == 2 else 0)
    day = date(year, parse_month(match["month"]), int(match["day"]))
    if match["hour"] is None:
        return day
    hour = int(match["hour"])
    if match["period"] and hour <= 12:
        hour = hour % 12 + (12 if match["period"] in ("p", "μ") else 0)
    return datetime.combine(
        day, time(hour, int(match["minute"]), int(match["second"] or 0)), ATHENS
    )


def parse_date(text: str) -> date | datetime:
    """Return an aware `datetime` if `text` has a time of day, and a `date` otherwise."""
    with suppress(ValueError):
        for pattern in DATE_PATTERNS:
            if match := pattern.fullmatch(fold_text(text)):
                return build_date(match)
        if ":" not in text:
            return date.fromisoformat(text)
        timestamp = datetime.fromisoformat(text)
        return timestamp if timestamp.tzinfo else timestamp.replace(tzinfo=ATHENS)
    raise ValueError(EXPECTED_FORMAT)
