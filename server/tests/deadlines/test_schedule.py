from datetime import UTC, date, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rota.clock import ATHENS
from rota.deadlines.schedule import (
    compute_reminder_times,
    convert_to_athens_date,
    find_first_reminder_time,
)

NOON = datetime(2027, 5, 10, 12, tzinfo=ATHENS)


@pytest.mark.parametrize(
    ("due_date", "expected_utc_hours"), [(date(2027, 3, 30), [8, 7]), (date(2027, 11, 2), [7, 8])]
)
def test_reminders_stay_at_10_in_athens_across_a_clock_change(due_date, expected_utc_hours):
    reminder_times = compute_reminder_times(due_date).values()

    assert [reminder_time.hour for reminder_time in reminder_times] == expected_utc_hours


def test_first_reminder_is_7_days_before():
    expected_time = datetime(2027, 5, 13, 10, tzinfo=ATHENS)

    assert find_first_reminder_time(date(2027, 5, 20), NOON) == expected_time


def test_reminder_of_an_earlier_day_is_skipped():
    expected_time = datetime(2027, 5, 15, 10, tzinfo=ATHENS)

    assert find_first_reminder_time(date(2027, 5, 16), NOON) == expected_time


def test_reminder_whose_time_passed_today_is_due_at_once():
    assert find_first_reminder_time(date(2027, 5, 17), NOON) == NOON


def test_deadline_of_today_has_no_reminder():
    assert find_first_reminder_time(NOON.date(), NOON) is None


@given(st.timedeltas(min_value=timedelta(0), max_value=timedelta(days=366)))
def test_deadline_of_tomorrow_has_a_reminder_today_at_any_time(offset):
    now = datetime(2027, 1, 1, tzinfo=UTC) + offset
    today = convert_to_athens_date(now)

    reminder_time = find_first_reminder_time(today + timedelta(days=1), now)

    assert convert_to_athens_date(reminder_time) == today
