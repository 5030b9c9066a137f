"""Selects the reason shown with a slot. Each reason has a predicate that must hold."""

from collections.abc import Callable
from datetime import date, time, timedelta

from dayfold.calendars.local_ranges import convert_hours_to_range
from dayfold.calendars.time_ranges import (
    contains_range,
    get_duration,
    has_overlap,
    subtract_ranges,
    sum_durations,
)
from dayfold.integrations.calendar import TimeRange
from dayfold.local_time import get_local_date
from dayfold.scheduling.models import Rationale
from dayfold.scheduling.slot_query import SLOT_STEP, SlotQuery

NOON = time(12)

Predicate = Callable[[SlotQuery, TimeRange], bool]


def choose_rationale(query: SlotQuery, period: TimeRange) -> Rationale:
    """Return the most specific rationale that is true of the free `period`."""
    predicates = FOCUS_PREDICATES if query.is_focus else MEETING_PREDICATES
    return next(
        (rationale for rationale, is_true in predicates.items() if is_true(query, period)),
        Rationale.CALENDARS_FREE,
    )


def _is_in_longest_stretch(query: SlotQuery, period: TimeRange) -> bool:
    free_stretches = query.list_free_stretches(_get_day(query, period))
    return contains_range(max(free_stretches, key=get_duration), period)


def _fills_gap(query: SlotQuery, period: TimeRange) -> bool:
    follows_event = any(_is_adjacent(query, busy, period) for busy in query.busy_periods)
    precedes_event = any(_is_adjacent(query, period, busy) for busy in query.busy_periods)
    return follows_event and precedes_event


def _follows_meeting(query: SlotQuery, period: TimeRange) -> bool:
    return any(_is_adjacent(query, meeting, period) for meeting in _list_meetings(query))


def _precedes_meeting(query: SlotQuery, period: TimeRange) -> bool:
    return any(_is_adjacent(query, period, meeting) for meeting in _list_meetings(query))


def _is_on_lightest_day(query: SlotQuery, period: TimeRange) -> bool:
    busy_durations = {
        day: get_duration(hours) - sum_durations(subtract_ranges(hours, query.busy_periods))
        for day in query.list_days()
        if (hours := query.schedule.get_working_hours(day))
    }
    own_busy_duration = busy_durations.pop(_get_day(query, period))
    return bool(busy_durations) and own_busy_duration < min(busy_durations.values())


def _keeps_morning_free(query: SlotQuery, period: TimeRange) -> bool:
    return _keeps_hours_free(query, period, query.schedule.start, NOON)


def _keeps_afternoon_free(query: SlotQuery, period: TimeRange) -> bool:
    return _keeps_hours_free(query, period, NOON, query.schedule.end)


def _keeps_hours_free(query: SlotQuery, period: TimeRange, start: time, end: time) -> bool:
    day = _get_day(query, period)
    hours = convert_hours_to_range(day, start, end, query.schedule.zone)
    return (
        start < end
        and not has_overlap(period, hours)
        and any(contains_range(stretch, hours) for stretch in query.list_free_stretches(day))
    )


def _is_adjacent(query: SlotQuery, earlier: TimeRange, later: TimeRange) -> bool:
    """Return whether only the buffer, rounded up to `SLOT_STEP`, separates the ranges."""
    return timedelta() <= later.start - earlier.end < query.buffer + SLOT_STEP


def _list_meetings(query: SlotQuery) -> list[TimeRange]:
    return [busy_time.period for busy_time in query.busy_times if busy_time.is_meeting]


def _get_day(query: SlotQuery, period: TimeRange) -> date:
    return get_local_date(period.start, query.schedule.zone)


FOCUS_PREDICATES: dict[Rationale, Predicate] = {
    Rationale.LONGEST_FREE_STRETCH: _is_in_longest_stretch,
    Rationale.LIGHTEST_DAY: _is_on_lightest_day,
}
MEETING_PREDICATES: dict[Rationale, Predicate] = {
    Rationale.FILLS_GAP: _fills_gap,
    Rationale.LIGHTEST_DAY: _is_on_lightest_day,
    Rationale.FOLLOWS_MEETING: _follows_meeting,
    Rationale.PRECEDES_MEETING: _precedes_meeting,
    Rationale.KEEPS_MORNING_FREE: _keeps_morning_free,
    Rationale.KEEPS_AFTERNOON_FREE: _keeps_afternoon_free,
}
