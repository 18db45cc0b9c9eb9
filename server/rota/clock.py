from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

ATHENS = ZoneInfo("Europe/Athens")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_athens_date() -> date:
    return datetime.now(ATHENS).date()


def format_athens_time(value: datetime) -> str:
    return value.astimezone(ATHENS).strftime("%d/%m/%Y, %H:%M")
