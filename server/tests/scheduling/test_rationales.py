import pytest

from dayfold.scheduling.rationales import choose_rationale
from tests.support.slot_queries import (
    TUESDAY,
    WEDNESDAY,
    build_busy_time,
    build_instant,
    build_period,
    build_query,
)

AFTERNOON_SLOT = build_period("14:00", "15:00")
PRECEDING_MEETING = build_busy_time("13:00", "14:00")
FOLLOWING_MEETING = build_busy_time("15:00", "16:00")


@pytest.mark.parametrize(
    ("busy_times", "expected"),
    [
        ([PRECEDING_MEETING, FOLLOWING_MEETING], "fills_gap"),
        ([PRECEDING_MEETING], "follows_meeting"),
        ([FOLLOWING_MEETING], "precedes_meeting"),
        ([], "keeps_morning_free"),
        ([build_busy_time("09:00", "09:30")], "calendars_free"),
        ([build_busy_time("11:00", "14:00", is_meeting=False)], "calendars_free"),
    ],
)
def test_meeting_rationale_reflects_the_surrounding_events(busy_times, expected):
    assert choose_rationale(build_query(busy_times=busy_times), AFTERNOON_SLOT) == expected


def test_morning_slot_on_a_free_day_keeps_the_afternoon_free():
    assert choose_rationale(build_query(), build_period("09:00", "10:00")) == "keeps_afternoon_free"


def test_elapsed_morning_is_not_reported_as_kept_free():
    query = build_query(now=build_instant("13:00"))

    assert choose_rationale(query, AFTERNOON_SLOT) == "calendars_free"


@pytest.mark.parametrize(
    ("wednesday_end", "expected"), [("11:00", "lightest_day"), ("10:00", "calendars_free")]
)
def test_lightest_day_has_strictly_less_busy_time_than_the_others(wednesday_end, expected):
    busy_times = [
        build_busy_time("09:00", "10:00"),
        build_busy_time("09:00", wednesday_end, WEDNESDAY),
    ]
    query = build_query(days=[TUESDAY, WEDNESDAY], busy_times=busy_times)

    assert choose_rationale(query, AFTERNOON_SLOT) == expected


@pytest.mark.parametrize(
    ("period", "expected"),
    [(build_period("09:00", "10:00"), "longest_free_stretch"), (AFTERNOON_SLOT, "calendars_free")],
)
def test_only_the_longest_stretch_is_reported_as_longest(period, expected):
    query = build_query(busy_times=[PRECEDING_MEETING], is_focus=True)

    assert choose_rationale(query, period) == expected
