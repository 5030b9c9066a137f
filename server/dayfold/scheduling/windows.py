"""The ranges within which searches look for slots."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from dayfold.agents.configs import FocusConfig
from dayfold.calendars.local_ranges import convert_dates_to_range, convert_hours_to_range
from dayfold.integrations.calendar import TimeRange

# Offsets from the first date of a search to its last date.
DEFAULT_HORIZON = timedelta(days=6)
EXTENDED_HORIZON = timedelta(days=30)


def get_search_window(first_date: date, horizon: timedelta, zone: ZoneInfo) -> TimeRange:
    return convert_dates_to_range(first_date, first_date + horizon, zone)


def get_focus_window(config: FocusConfig, day: date, zone: ZoneInfo) -> TimeRange:
    return convert_hours_to_range(day, config.focus_start, config.focus_end, zone)
