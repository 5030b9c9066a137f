from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from dayfold.local_time import convert_local_time_to_utc

BERLIN = ZoneInfo("Europe/Berlin")


def test_time_in_the_daylight_saving_gap_moves_forward():
    actual = convert_local_time_to_utc(datetime(2027, 3, 28, 2, 30), BERLIN)

    assert f"{actual.astimezone(BERLIN):%H:%M}" == "03:30"


def test_ambiguous_time_takes_its_first_occurrence():
    actual = convert_local_time_to_utc(datetime(2027, 10, 31, 2, 30), BERLIN)

    assert actual == datetime(2027, 10, 31, 0, 30, tzinfo=UTC)


def test_time_zone_rules_come_from_the_locked_package():
    # Rules older than 2026 give UTC-8.
    winter_noon = datetime(2027, 1, 8, 12, tzinfo=ZoneInfo("America/Vancouver"))

    assert winter_noon.isoformat() == "2027-01-08T12:00:00-07:00"
