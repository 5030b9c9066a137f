"""Invariants of slot search, checked with `zoneinfo` and `holidays` instead of our own helpers."""

from datetime import UTC, date, datetime, time, timedelta
from itertools import combinations
from zoneinfo import ZoneInfo

import holidays
import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from dayfold.integrations.calendar import TimeRange
from dayfold.scheduling.slot_query import BusyTime, SlotQuery
from dayfold.scheduling.slots import find_earliest_slot, find_slots
from dayfold.scheduling.work_schedule import WorkSchedule

# By zone: the holiday region, and dates of 2027 with a daylight-saving change or a holiday.
SCENARIOS = {
    "Europe/London": ("GB-ENG", ["03-26", "03-28", "10-31", "12-27"]),
    "America/Los_Angeles": ("US-CA", ["03-14", "07-05", "11-07"]),
    # The offset changes by 30 minutes.
    "Australia/Lord_Howe": ("AU-NSW", ["01-26", "04-04", "10-03"]),
    # The offset changes at midnight.
    "America/Santiago": ("CL", ["04-04", "09-05", "09-18"]),
    "Pacific/Chatham": ("NZ", ["02-06", "04-04", "09-26"]),
}
MINUTES_PER_DAY = 24 * 60
TEST_SETTINGS = settings(max_examples=60, deadline=None, database=None)

pytestmark = pytest.mark.parametrize("zone_name", SCENARIOS)


def run_seeded(test):
    return seed(2027)(TEST_SETTINGS(given(data=st.data())(test)))


def generate_durations(min_minutes, max_minutes):
    return st.integers(min_minutes, max_minutes).map(lambda minutes: timedelta(minutes=minutes))


def generate_periods(origin):
    return st.builds(
        lambda offset, duration: TimeRange(origin + offset, origin + offset + duration),
        generate_durations(-MINUTES_PER_DAY, 3 * MINUTES_PER_DAY),
        generate_durations(1, 360),
    )


@st.composite
def generate_schedules(draw, zone_name):
    # Half of the schedules start in the hours in which offsets change.
    start_minute = draw(st.integers(0, 210) | st.integers(0, 1200))
    end_minute = draw(st.integers(start_minute + 60, MINUTES_PER_DAY - 1))
    return WorkSchedule(
        zone=ZoneInfo(zone_name),
        start=time(*divmod(start_minute, 60)),
        end=time(*divmod(end_minute, 60)),
        working_days=set(range(1, 8)) - draw(st.sets(st.integers(1, 7), max_size=2)),
        holiday_region=SCENARIOS[zone_name][0],
    )


@st.composite
def generate_queries(draw, zone_name):
    day = date.fromisoformat(f"2027-{draw(st.sampled_from(SCENARIOS[zone_name][1]))}")
    midnight = datetime.combine(day, time.min, ZoneInfo(zone_name)).astimezone(UTC)
    now = midnight - draw(generate_durations(0, MINUTES_PER_DAY))
    return SlotQuery(
        schedule=draw(generate_schedules(zone_name)),
        now=now,
        windows=[TimeRange(now, midnight + timedelta(days=draw(st.integers(1, 3))))],
        duration=draw(generate_durations(5, 240)),
        busy_times=draw(st.lists(generate_periods(now).map(BusyTime), max_size=10)),
        buffer=draw(generate_durations(0, 60)),
        is_focus=draw(st.booleans()),
        attendee_busy_periods=draw(st.lists(generate_periods(now), max_size=3)),
    )


def list_periods(query):
    slots = [*find_slots(query), find_earliest_slot(query)]
    return [slot.period for slot in slots if slot]


def get_gap(first, second):
    return max(first.start - second.end, second.start - first.end)


@run_seeded
def test_no_slot_overlaps_busy_time_or_its_buffer(zone_name, data):
    query = data.draw(generate_queries(zone_name))

    for period in list_periods(query):
        assert all(get_gap(period, busy) >= query.buffer for busy in query.busy_periods)
        assert all(get_gap(period, busy) >= timedelta() for busy in query.attendee_busy_periods)


@run_seeded
def test_no_slot_leaves_working_hours(zone_name, data):
    query = data.draw(generate_queries(zone_name))
    schedule = query.schedule

    for period in list_periods(query):
        day = period.start.astimezone(schedule.zone).date()
        assert day.isoweekday() in schedule.working_days
        assert period.start >= datetime.combine(day, schedule.start, schedule.zone)
        assert period.end <= datetime.combine(day, schedule.end, schedule.zone)


@run_seeded
def test_no_slot_falls_on_a_holiday(zone_name, data):
    query = data.draw(generate_queries(zone_name))
    public_holidays = holidays.country_holidays(*query.schedule.holiday_region.split("-"))

    for period in list_periods(query):
        assert period.start.astimezone(query.schedule.zone).date() not in public_holidays


@run_seeded
def test_alternatives_never_overlap_each_other(zone_name, data):
    query = data.draw(generate_queries(zone_name))

    for first, second in combinations(find_slots(query), 2):
        assert get_gap(first.period, second.period) >= timedelta()
