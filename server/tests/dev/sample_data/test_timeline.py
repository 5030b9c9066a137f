from datetime import date, datetime

import pytest

from dev.sample_data.timeline import Timeline, format_day


@pytest.mark.parametrize(
    ("now", "expected_day"),
    [
        pytest.param("2027-01-12T12:59Z", date(2027, 1, 12), id="morning"),
        pytest.param("2027-01-12T13:00Z", date(2027, 1, 13), id="afternoon"),
        pytest.param("2027-07-13T12:00Z", date(2027, 7, 14), id="afternoon in summer time"),
        pytest.param("2027-01-16T09:00Z", date(2027, 1, 18), id="Saturday"),
        pytest.param("2027-03-26T09:00Z", date(2027, 3, 30), id="Good Friday"),
    ],
)
def test_workday_is_the_first_working_day_whose_afternoon_is_ahead(now, expected_day):
    timeline = Timeline(datetime.fromisoformat(now))

    assert timeline.resolve_day("workday") == expected_day


@pytest.mark.parametrize(
    ("relative_day", "expected_day"),
    [
        ("today-2", date(2027, 1, 10)),
        ("workday-2", date(2027, 1, 8)),
        ("workday+4", date(2027, 1, 18)),
    ],
)
def test_only_an_offset_from_workday_skips_weekends(relative_day, expected_day):
    timeline = Timeline(datetime.fromisoformat("2027-01-12T08:00Z"))

    assert timeline.resolve_day(relative_day) == expected_day


def test_unknown_relative_day_is_named_in_the_error(clock):
    with pytest.raises(ValueError, match="got 'tomorrow'"):
        Timeline(clock.get_now()).resolve_day("tomorrow")


@pytest.mark.parametrize(
    ("day", "expected_text"),
    [(date(2027, 1, 18), "Monday"), (date(2027, 1, 19), "Tuesday 19 January")],
)
def test_day_has_its_date_once_the_weekday_is_ambiguous(day, expected_text):
    assert format_day(day, sent_date=date(2027, 1, 12)) == expected_text
