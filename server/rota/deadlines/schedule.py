"""When a deadline's reminders are due. Days are calendar days in Athens."""

from datetime import UTC, date, datetime, time, timedelta

from rota.clock import ATHENS

REMINDER_DAYS_BEFORE = (7, 1)
REMINDER_TIME = time(10, tzinfo=ATHENS)


def convert_to_athens_date(timestamp: datetime) -> date:
    return timestamp.astimezone(ATHENS).date()


def compute_reminder_times(due_date: date) -> dict[int, datetime]:
    """Return the time of each reminder, earliest first, keyed by its days before `due_date`."""
    return {
        days: datetime.combine(due_date - timedelta(days=days), REMINDER_TIME).astimezone(UTC)
        for days in REMINDER_DAYS_BEFORE
    }


def find_first_reminder_time(due_date: date, now: datetime) -> datetime | None:
    """Return the first reminder time of a deadline that gets `due_date` at `now`.

    A reminder of today whose time has passed is due at `now`. One of an earlier day is skipped.
    """
    for reminder_time in compute_reminder_times(due_date).values():
        if convert_to_athens_date(reminder_time) >= convert_to_athens_date(now):
            return max(reminder_time, now)
    return None


def find_next_reminder_time(due_date: date, now: datetime) -> datetime | None:
    reminder_times = compute_reminder_times(due_date).values()
    return next((reminder_time for reminder_time in reminder_times if reminder_time > now), None)


def find_latest_days_before(due_date: date, now: datetime) -> int | None:
    """Return the days before `due_date` of the latest reminder whose time is not after `now`."""
    reminder_times = compute_reminder_times(due_date)
    return min((days for days in reminder_times if reminder_times[days] <= now), default=None)
