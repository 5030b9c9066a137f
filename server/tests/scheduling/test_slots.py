from dataclasses import replace
from datetime import UTC, datetime, time

from dayfold.integrations.calendar import TimeRange
from dayfold.scheduling.slots import find_earliest_slot, find_requested_slot, find_slots
from tests.support.slot_queries import (
    FRIDAY,
    NINE_TO_FIVE,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
    build_busy_time,
    build_instant,
    build_period,
    build_query,
)


def list_starts(query):
    return [f"{slot.period.start:%a %H:%M}" for slot in find_slots(query)]


def build_night_query(month, day):
    return build_query(
        schedule=replace(NINE_TO_FIVE, start=time(1, 30), end=time(5), working_days=[7]),
        windows=[
            TimeRange(
                datetime(2027, month, day, tzinfo=UTC), datetime(2027, month, day, 12, tzinfo=UTC)
            )
        ],
    )


def test_free_day_gives_three_separated_slots_with_its_edges_first():
    assert list_starts(build_query()) == ["Tue 09:00", "Tue 16:00", "Tue 11:00"]


def test_several_days_give_one_slot_each():
    query = build_query(days=[TUESDAY, WEDNESDAY, THURSDAY, FRIDAY])

    assert list_starts(query) == ["Tue 09:00", "Wed 09:00", "Thu 09:00"]


def test_meeting_takes_a_short_stretch_and_leaves_the_long_one_whole():
    query = build_query(busy_times=[build_busy_time("15:00", "16:00")])

    assert list_starts(query)[0] == "Tue 16:00"


def test_focus_block_takes_the_longest_stretch():
    query = build_query(busy_times=[build_busy_time("10:00", "11:00")], is_focus=True)

    assert list_starts(query)[0] == "Tue 11:00"


def test_buffer_separates_a_slot_from_events_on_both_sides():
    busy_times = [build_busy_time("09:00", "12:00"), build_busy_time("13:30", "17:00")]

    assert list_starts(build_query(busy_times=busy_times, buffer_minutes=15)) == ["Tue 12:15"]


def test_slot_avoids_attendees_busy_time():
    query = build_query(attendee_busy_periods=[build_period("09:00", "16:00")])

    assert list_starts(query) == ["Tue 16:00"]


def test_slot_starts_on_the_next_quarter_hour():
    slot = find_earliest_slot(build_query(now=build_instant("10:07")))

    assert slot.period.start == build_instant("10:15")


def test_nonexistent_work_start_moves_forward_by_the_dst_gap():
    slot = find_earliest_slot(build_night_query(month=3, day=28))

    assert slot.period.start == datetime(2027, 3, 28, 1, 30, tzinfo=UTC)


def test_ambiguous_work_start_takes_its_first_occurrence():
    slot = find_earliest_slot(build_night_query(month=10, day=31))

    assert slot.period.start == datetime(2027, 10, 31, 0, 30, tzinfo=UTC)


def test_requested_slot_is_the_first_free_one_and_needs_no_buffer():
    query = build_query(
        windows=[
            build_period("10:30", "11:30"),
            build_period("17:00", "18:00"),
            build_period("11:05", "12:05"),
        ],
        busy_times=[build_busy_time("10:00", "11:00")],
        buffer_minutes=15,
    )

    assert find_requested_slot(query).period.start == build_instant("11:05")
