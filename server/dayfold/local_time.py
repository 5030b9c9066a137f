"""Conversions between a user's local time and UTC."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def convert_local_time_to_utc(local_time: datetime, zone: ZoneInfo) -> datetime:
    """Convert a naive `local_time`.

    A nonexistent time moves forward by the daylight-saving gap, and an ambiguous time takes
    its first occurrence.
    """
    return local_time.replace(tzinfo=zone, fold=0).astimezone(UTC)


def get_day_start(day: date, zone: ZoneInfo) -> datetime:
    return convert_local_time_to_utc(datetime.combine(day, time.min), zone)


def get_local_date(instant: datetime, zone: ZoneInfo) -> date:
    return instant.astimezone(zone).date()


def get_week_start(day: date) -> date:
    """Return the Monday of the week that contains `day`."""
    return day - timedelta(days=day.weekday())
