from datetime import date

import pytest

from dayfold.scheduling.no_slot import explain_missing_slot
from tests.support.slot_queries import (
    SATURDAY,
    build_busy_time,
    build_instant,
    build_period,
    build_query,
)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"duration_minutes": 481}, "longer_than_working_hours"),
        ({"now": build_instant("16:10")}, "too_late"),
        ({"busy_times": [build_busy_time("09:30", "16:30")]}, "fully_booked"),
        ({"attendee_busy_periods": [build_period("09:30", "16:30")]}, "attendees_busy"),
    ],
)
def test_reason_names_the_constraint_that_leaves_no_slot(fields, expected):
    assert explain_missing_slot(build_query(**fields), date(2027, 1, 12)) == (expected, None)


def test_saturday_is_reported_as_a_non_working_day():
    query = build_query(days=[SATURDAY])

    assert explain_missing_slot(query, date(2027, 1, 16)) == ("non_working_day", None)
