from datetime import UTC, datetime

import pytest

from tests.support.api import get_error
from tests.support.scheduling import get_day


@pytest.mark.parametrize(
    ("date", "expected_start", "expected_end"),
    [
        ("2027-03-28", "2027-03-28T00:00:00Z", "2027-03-28T23:00:00Z"),
        ("2027-10-31", "2027-10-30T23:00:00Z", "2027-11-01T00:00:00Z"),
    ],
)
async def test_day_bounds_follow_daylight_saving(client, date, expected_start, expected_end):
    day = await get_day(client, date)

    assert (day["start"], day["end"]) == (expected_start, expected_end)


async def test_working_hours_are_instants_in_the_users_time_zone(client):
    day = await get_day(client, "2027-03-30")

    assert day["workingHours"] == {"start": "2027-03-30T08:00:00Z", "end": "2027-03-30T16:00:00Z"}


async def test_holiday_is_named_and_has_no_working_hours(client):
    await client.patch("/me", json={"holidayRegion": "GB-ENG"})

    day = await get_day(client, "2027-03-29")

    assert (day["holiday"], day["workingHours"]) == ("Easter Monday", None)


async def test_date_defaults_to_today_in_the_users_time_zone(client, clock):
    clock.set_now(datetime(2027, 1, 12, 20, tzinfo=UTC))
    await client.patch("/me", json={"timezone": "Pacific/Auckland"})

    response = await client.get("/day")

    assert response.json()["date"] == "2027-01-13"


@pytest.mark.parametrize(("date", "expected"), [("2027-04-12", True), ("2027-04-13", False)])
async def test_day_says_whether_it_is_within_the_sync_window(client, date, expected):
    assert (await get_day(client, date))["isSynced"] is expected


@pytest.mark.parametrize("date", ["tomorrow", "0001-01-01", "9999-12-31"])
async def test_invalid_date_is_refused(client, date):
    response = await client.get("/day", params={"date": date})

    assert get_error(response) == (422, "invalid_request")
