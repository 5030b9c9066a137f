from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, time
from zoneinfo import ZoneInfo

from dayfold.calendars.local_ranges import convert_hours_to_range
from dayfold.calendars.time_ranges import contains_range
from dayfold.integrations.calendar import TimeRange
from dayfold.local_time import get_local_date
from dayfold.users.holiday_regions import get_holiday_name
from dayfold.users.models import User


@dataclass(frozen=True)
class WorkSchedule:
    zone: ZoneInfo
    start: time
    end: time
    working_days: Collection[int]
    holiday_region: str | None

    def get_working_hours(self, day: date) -> TimeRange | None:
        """Return None if `day` is not a working day or is a holiday."""
        if day.isoweekday() not in self.working_days or get_holiday_name(self.holiday_region, day):
            return None
        return convert_hours_to_range(day, self.start, self.end, self.zone)

    def contains_period(self, period: TimeRange) -> bool:
        working_hours = self.get_working_hours(get_local_date(period.start, self.zone))
        return working_hours is not None and contains_range(working_hours, period)


def get_work_schedule(user: User) -> WorkSchedule:
    return WorkSchedule(
        user.zone, user.work_start, user.work_end, user.working_days, user.holiday_region
    )
