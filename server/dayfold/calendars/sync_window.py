"""The rolling range of dates for which calendars are copied."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from dayfold.calendars.local_ranges import convert_dates_to_range
from dayfold.integrations.calendar import TimeRange
from dayfold.local_time import get_local_date

PAST_DAY_COUNT = 30
FUTURE_DAY_COUNT = 90


def get_sync_window(now: datetime, zone: ZoneInfo) -> TimeRange:
    today = get_local_date(now, zone)
    return convert_dates_to_range(
        today - timedelta(days=PAST_DAY_COUNT), today + timedelta(days=FUTURE_DAY_COUNT), zone
    )
