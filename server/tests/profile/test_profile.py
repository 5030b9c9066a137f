import pytest


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", "  Mia\n Berg\x00 ", "Mia Berg"),
        ("timezone", " america/new york ", "America/New_York"),
        ("holidayRegion", "gb-eng ", "GB-ENG"),
        ("workStart", "08:30:15", "08:30"),
        ("workStart", "00:00", "00:00"),
        ("workingDays", [7, 1, 1], [1, 7]),
    ],
)
async def test_update_stores_the_normalized_value(client, field, value, expected):
    await client.patch("/me", json={field: value})

    assert (await client.get("/me")).json()[field] == expected


@pytest.mark.parametrize(
    ("update", "expected_code"),
    [
        ({"timezone": "Mars/Olympus"}, "invalid_time_zone"),
        ({"holidayRegion": "GB-XXX"}, "invalid_holiday_region"),
        ({"workStart": "18:00"}, "invalid_working_hours"),
        ({"workingDays": []}, "invalid_request"),
        ({"briefHour": 24}, "invalid_request"),
    ],
)
async def test_invalid_update_names_its_cause(client, update, expected_code):
    response = await client.patch("/me", json=update)

    assert response.json()["code"] == expected_code


async def test_refused_update_changes_no_field(client):
    await client.patch("/me", json={"name": "Other", "timezone": "Mars/Olympus"})

    assert (await client.get("/me")).json()["name"] == "Mia Berg"


async def test_null_clears_the_holiday_region(client):
    await client.patch("/me", json={"holidayRegion": "GB-ENG"})

    response = await client.patch("/me", json={"holidayRegion": None})

    assert response.json()["holidayRegion"] is None


async def test_holiday_regions_include_named_subdivisions(client):
    regions = (await client.get("/holiday-regions")).json()

    assert {"code": "GB-WLS", "name": "Wales", "countryName": "United Kingdom"} in regions


async def test_time_zones_carry_their_current_offset(client):
    time_zones = (await client.get("/time-zones")).json()

    assert {
        "name": "Australia/Lord_Howe",
        "countryName": "Australia",
        "utcOffsetMinutes": 660,
    } in time_zones
