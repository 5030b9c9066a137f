from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from dayfold.calendars.local_ranges import list_dates
from dayfold.calendars.time_ranges import subtract_ranges
from dayfold.integrations.calendar import TimeRange
from dayfold.local_time import get_local_date
from dayfold.scheduling.work_schedule import WorkSchedule

# Every current UTC offset is a multiple of this, so slots start on local quarter hours.
SLOT_STEP = timedelta(minutes=15)


@dataclass(frozen=True)
class BusyTime:
    period: TimeRange
    title: str = ""
    is_meeting: bool = False
    is_all_day: bool = False


@dataclass(frozen=True)
class SlotQuery:
    """Every input of a slot search. A slot lies entirely within one of `windows`."""

    schedule: WorkSchedule
    now: datetime
    windows: Sequence[TimeRange]
    duration: timedelta
    busy_times: Sequence[BusyTime] = ()
    buffer: timedelta = timedelta()
    is_focus: bool = False
    attendee_busy_periods: Sequence[TimeRange] = ()
    is_attendee_availability_known: bool = False

    @property
    def busy_periods(self) -> list[TimeRange]:
        return [busy_time.period for busy_time in self.busy_times]

    def list_days(self) -> list[date]:
        """List the local dates that `windows` touch, in chronological order."""
        zone = self.schedule.zone
        days: set[date] = set()
        for window in self.windows:
            last_date = get_local_date(window.end - timedelta.resolution, zone)
            days.update(list_dates(get_local_date(window.start, zone), last_date))
        return sorted(days)

    def list_free_stretches(self, day: date) -> list[TimeRange]:
        """List the user's remaining free working time on `day`, without buffers."""
        working_hours = self.schedule.get_working_hours(day)
        if working_hours is None:
            return []
        remaining_hours = TimeRange(max(working_hours.start, self.now), working_hours.end)
        return subtract_ranges(remaining_hours, self.busy_periods)
