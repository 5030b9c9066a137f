"""Slot search: pure functions over working hours, holidays, busy time and buffers."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

from dayfold.calendars.time_ranges import (
    clip_ranges,
    get_duration,
    has_overlap,
    pad_range,
    subtract_ranges,
)
from dayfold.integrations.calendar import TimeRange
from dayfold.scheduling.models import Rationale
from dayfold.scheduling.rationales import choose_rationale
from dayfold.scheduling.slot_query import SLOT_STEP, SlotQuery

MAX_SLOT_COUNT = 3
PREFERRED_SLOT_SPACING = timedelta(hours=1)
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class Slot:
    period: TimeRange
    rationale: Rationale
    are_attendees_free: bool


@dataclass(frozen=True)
class Candidate:
    day: date
    period: TimeRange
    free_stretch: TimeRange


def find_slots(query: SlotQuery, max_count: int = MAX_SLOT_COUNT) -> list[Slot]:
    """Return the best slots, which never overlap each other.

    The earliest days with free time supply one slot each before any day supplies a second.
    """
    candidates = list(_generate_candidates(query))
    chosen: list[Candidate] = []
    while candidates and len(chosen) < max_count:
        best = min(candidates, key=lambda candidate: _get_sort_key(query, candidate, chosen))
        chosen.append(best)
        candidates = [other for other in candidates if not has_overlap(other.period, best.period)]
    return [
        Slot(
            candidate.period,
            choose_rationale(query, candidate.period),
            query.is_attendee_availability_known,
        )
        for candidate in chosen
    ]


def find_best_slot(query: SlotQuery) -> Slot | None:
    """Return the best slot of the earliest day that has one."""
    return next(iter(find_slots(query, max_count=1)), None)


def find_earliest_slot(query: SlotQuery) -> Slot | None:
    candidate = next(_generate_candidates(query), None)
    if candidate is None:
        return None
    return Slot(candidate.period, Rationale.NEXT_FREE_TIME, query.is_attendee_availability_known)


def find_requested_slot(query: SlotQuery) -> Slot | None:
    """Return the first of `query.windows` that is free as a whole, without buffers."""
    for period in query.windows:
        if (
            get_duration(period) == query.duration
            and query.schedule.contains_period(period)
            and not clip_ranges(query.busy_periods, period)
        ):
            is_any_attendee_busy = bool(clip_ranges(query.attendee_busy_periods, period))
            are_attendees_free = query.is_attendee_availability_known and not is_any_attendee_busy
            return Slot(period, Rationale.REQUESTED_TIME, are_attendees_free)
    return None


def _generate_candidates(query: SlotQuery) -> Iterator[Candidate]:
    """Yield every valid slot in chronological order."""
    windows = sorted(query.windows, key=lambda window: window.start)
    blocked_periods = [
        *(pad_range(period, query.buffer) for period in query.busy_periods),
        *query.attendee_busy_periods,
    ]
    for day in query.list_days():
        for free_stretch in query.list_free_stretches(day):
            for window in clip_ranges(windows, free_stretch):
                for period in _generate_periods(window, blocked_periods, query.duration):
                    yield Candidate(day, period, free_stretch)


def _generate_periods(
    window: TimeRange, blocked_periods: Sequence[TimeRange], duration: timedelta
) -> Iterator[TimeRange]:
    for open_range in subtract_ranges(window, blocked_periods):
        start = _round_up_to_step(open_range.start)
        while start + duration <= open_range.end:
            yield TimeRange(start, start + duration)
            start += SLOT_STEP


def _round_up_to_step(instant: datetime) -> datetime:
    return instant + (UNIX_EPOCH - instant) % SLOT_STEP


def _get_sort_key(
    query: SlotQuery, candidate: Candidate, chosen: Sequence[Candidate]
) -> tuple[int, date, bool, float, datetime]:
    same_day_count = sum(other.day == candidate.day for other in chosen)
    padded_period = pad_range(candidate.period, PREFERRED_SLOT_SPACING)
    is_near_chosen = any(has_overlap(padded_period, other.period) for other in chosen)
    cost = _get_focus_cost(candidate) if query.is_focus else _get_fragmentation_cost(candidate)
    return same_day_count, candidate.day, is_near_chosen, cost, candidate.period.start


def _get_focus_cost(candidate: Candidate) -> float:
    return -get_duration(candidate.free_stretch).total_seconds()


def _get_fragmentation_cost(candidate: Candidate) -> float:
    """Value free time by its squared length, which favors short stretches and their edges."""
    remainders = subtract_ranges(candidate.free_stretch, [candidate.period])
    return _square_length(candidate.free_stretch) - sum(map(_square_length, remainders))


def _square_length(period: TimeRange) -> float:
    return get_duration(period).total_seconds() ** 2
