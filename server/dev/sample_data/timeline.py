"""Resolves the relative days of the data files, such as "today-1" and "workday+2"."""

import re
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dayfold.local_time import convert_local_time_to_utc, get_local_date
from dayfold.users.holiday_regions import get_holiday_name

ZONE = ZoneInfo("Europe/London")
HOLIDAY_REGION = "GB-ENG"
RELATIVE_DAY_PATTERN = re.compile(r"(?P<anchor>today|workday)(?P<offset>[+-]\d+)?")
# The design review starts at 14:00 on "workday", and only an upcoming event can be moved.
WORKDAY_CUTOFF_TIME = time(13)
FRIDAY = 5


class Timeline:
    def __init__(self, now: datetime) -> None:
        self.now = now
        self.today = get_local_date(now, ZONE)
        is_before_cutoff = now < combine_local_time(self.today, WORKDAY_CUTOFF_TIME)
        uses_today = _is_working_day(self.today) and is_before_cutoff
        self.workday = self.today if uses_today else _add_working_days(self.today, 1)

    def resolve_day(self, relative_day: str) -> date:
        match = RELATIVE_DAY_PATTERN.fullmatch(relative_day)
        if match is None:
            raise ValueError(f"relative_day must be like today-1 or workday, got {relative_day!r}")
        offset = int(match["offset"] or 0)
        if match["anchor"] == "today":
            return self.today + timedelta(days=offset)
        return _add_working_days(self.workday, offset)


def _is_working_day(day: date) -> bool:
    return day.isoweekday() <= FRIDAY and get_holiday_name(HOLIDAY_REGION, day) is None


def _add_working_days(day: date, day_count: int) -> date:
    step = timedelta(days=1 if day_count > 0 else -1)
    for _ in range(abs(day_count)):
        day += step
        while not _is_working_day(day):
            day += step
    return day


def combine_local_time(day: date, local_time: time) -> datetime:
    return convert_local_time_to_utc(datetime.combine(day, local_time), ZONE)


def format_day(day: date, sent_date: date) -> str:
    """Return the weekday alone if it identifies `day` to a reader on `sent_date`."""
    if sent_date < day < sent_date + timedelta(weeks=1):
        return f"{day:%A}"
    return f"{day:%A} {day.day} {day:%B}"
