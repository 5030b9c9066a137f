from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dayfold.integrations.calendar import TimeRange
from dayfold.scheduling.slot_query import BusyTime, SlotQuery
from dayfold.scheduling.work_schedule import WorkSchedule

# Days of January 2027, when London time equals UTC. The test clock starts on Tuesday at 08:00.
TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY = range(12, 17)

NINE_TO_FIVE = WorkSchedule(ZoneInfo("Europe/London"), time(9), time(17), range(1, 6), "GB-ENG")


def build_instant(clock_time, day=TUESDAY):
    return datetime.combine(datetime(2027, 1, day), time.fromisoformat(clock_time), UTC)


def build_period(start, end, day=TUESDAY):
    return TimeRange(build_instant(start, day), build_instant(end, day))


def build_busy_time(start, end, day=TUESDAY, is_meeting=True):
    return BusyTime(build_period(start, end, day), is_meeting=is_meeting)


def build_query(days=(TUESDAY,), duration_minutes=60, buffer_minutes=0, **fields):
    defaults = {
        "schedule": NINE_TO_FIVE,
        "now": build_instant("08:00"),
        "windows": [build_period("00:00", "23:59", day) for day in days],
        "duration": timedelta(minutes=duration_minutes),
        "buffer": timedelta(minutes=buffer_minutes),
    }
    return SlotQuery(**defaults | fields)
