"""Conversions from local dates and hours to ranges of UTC instants."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dayfold.integrations.calendar import TimeRange
from dayfold.local_time import convert_local_time_to_utc, get_day_start


def list_dates(first_date: date, last_date: date) -> list[date]:
    day_count = (last_date - first_date).days + 1
    return [first_date + timedelta(days=offset) for offset in range(day_count)]


def convert_dates_to_range(first_date: date, last_date: date, zone: ZoneInfo) -> TimeRange:
    """Return the range from the start of `first_date` to the end of `last_date`."""
    return TimeRange(
        get_day_start(first_date, zone), get_day_start(last_date + timedelta(days=1), zone)
    )


def convert_hours_to_range(day: date, start: time, end: time, zone: ZoneInfo) -> TimeRange:
    return TimeRange(
        convert_local_time_to_utc(datetime.combine(day, start), zone),
        convert_local_time_to_utc(datetime.combine(day, end), zone),
    )
