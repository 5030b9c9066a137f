"""Arithmetic on half-open ranges of UTC instants."""

from collections.abc import Iterable
from datetime import timedelta

from dayfold.integrations.calendar import TimeRange


def get_duration(period: TimeRange) -> timedelta:
    return period.end - period.start


def sum_durations(periods: Iterable[TimeRange]) -> timedelta:
    return sum((get_duration(period) for period in periods), timedelta())


def has_overlap(first: TimeRange, second: TimeRange) -> bool:
    return max(first.start, second.start) < min(first.end, second.end)


def contains_range(outer: TimeRange, inner: TimeRange) -> bool:
    return outer.start <= inner.start and inner.end <= outer.end


def clip_ranges(periods: Iterable[TimeRange], window: TimeRange) -> list[TimeRange]:
    """Return the part within `window` of each of `periods` that overlaps it."""
    return [
        TimeRange(max(period.start, window.start), min(period.end, window.end))
        for period in periods
        if has_overlap(period, window)
    ]


def pad_range(period: TimeRange, margin: timedelta) -> TimeRange:
    return TimeRange(period.start - margin, period.end + margin)


def subtract_ranges(window: TimeRange, periods: Iterable[TimeRange]) -> list[TimeRange]:
    """Return the parts of `window` that none of `periods` covers, in chronological order."""
    remainders = []
    cursor = window.start
    for period in sorted(clip_ranges(periods, window), key=lambda period: period.start):
        if cursor < period.start:
            remainders.append(TimeRange(cursor, period.start))
        cursor = max(cursor, period.end)
    if cursor < window.end:
        remainders.append(TimeRange(cursor, window.end))
    return remainders
