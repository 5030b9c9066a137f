from datetime import UTC, date, datetime

import pytest

from dayfold.integrations.calendar import DateRange, TimeRange
from dayfold.integrations.providers import Provider
from dev.emulators.calendar import Attendee, Event

WINDOW = TimeRange(datetime(2027, 7, 1, tzinfo=UTC), datetime(2027, 8, 1, tzinfo=UTC))
START = datetime(2027, 7, 6, 11, tzinfo=UTC)
END = datetime(2027, 7, 6, 12, tzinfo=UTC)
LEE = Attendee(address="Lee@Example.org", name="Lee", response="accepted")


def build_event(**fields):
    return Event(**{"title": "Review", "start": START, "end": END, **fields})


async def test_invitation_has_its_details(calendar_client, calendar):
    join_url = "https://meet.example.org/abc"
    calendar.add_event(
        build_event(organizer=LEE, ical_uid="uid-1", location="Room 2", meeting_url=join_url)
    )

    [event] = await calendar_client.list_events(WINDOW)

    assert (event.title, event.location, event.ical_uid) == ("Review", "Room 2", "uid-1")
    assert (event.organizer.address, event.is_organizer) == ("lee@example.org", False)
    assert event.join_url == join_url


async def test_join_url_without_https_is_dropped(calendar_client, calendar):
    calendar.add_event(build_event(meeting_url="dayfold://oauth?code=1"))

    [event] = await calendar_client.list_events(WINDOW)

    assert event.join_url is None


@pytest.mark.parametrize("provider", [Provider.OUTLOOK])
async def test_windows_and_unknown_time_zones_are_read_as_utc(calendar_client, calendar):
    start = datetime.fromisoformat("2027-07-06T13:00+02:00")
    calendar.add_event(build_event(start=start, time_zone="W. Europe Standard Time"))
    calendar.add_event(build_event(start=start, time_zone="tzone://Microsoft/Custom"))

    events = await calendar_client.list_events(WINDOW)

    assert [event.period.start.isoformat() for event in events] == ["2027-07-06T11:00:00+00:00"] * 2


async def test_all_day_event_has_dates(calendar_client, calendar):
    start, end = datetime(2027, 7, 6, tzinfo=UTC), datetime(2027, 7, 7, tzinfo=UTC)
    calendar.add_event(build_event(start=start, end=end, is_all_day=True))

    [event] = await calendar_client.list_events(WINDOW)

    assert event.period == DateRange(date(2027, 7, 6), date(2027, 7, 7))


@pytest.mark.parametrize(
    ("fields", "is_busy"),
    [
        ({"organizer": LEE, "response": "tentative"}, True),
        ({"organizer": LEE, "response": "declined"}, False),
        ({"is_free": True}, False),
    ],
)
async def test_only_free_and_declined_events_are_not_busy(
    calendar_client, calendar, fields, is_busy
):
    calendar.add_event(build_event(**fields))

    [event] = await calendar_client.list_events(WINDOW)

    assert event.is_busy is is_busy


async def test_series_lists_its_uncancelled_occurrences_in_the_window(calendar_client, calendar):
    occurrences = calendar.add_series(build_event(), interval_days=7, count=6)
    calendar.update_event(occurrences[1].id, is_cancelled=True)

    events = await calendar_client.list_events(WINDOW)

    assert [event.period.start.day for event in events] == [6, 20, 27]


async def test_every_page_is_read(calendar_client, calendar):
    for _ in range(251):
        calendar.add_event(build_event())

    events = await calendar_client.list_events(WINDOW)

    assert len({event.id for event in events}) == 251


async def test_only_own_calendars_are_read(calendar_client, calendar):
    calendar.add_event(build_event(title="Own", calendar_id="own@group.calendar.google.com"))
    calendar.add_event(build_event(title="Shared", calendar_id="team@group.calendar.google.com"))
    calendar.read_only_calendar_ids.add("team@group.calendar.google.com")

    events = await calendar_client.list_events(WINDOW)

    assert [event.title for event in events] == ["Own"]


async def test_availability_distinguishes_busy_free_and_unknown(calendar_client, calendar):
    calendar.attendee_busy_periods = {"busy@example.org": [(START, END)], "free@example.org": []}
    addresses = ["busy@example.org", "free@example.org", "unknown@example.net"]

    availability = await calendar_client.fetch_availability(addresses, WINDOW)

    assert availability == {
        "busy@example.org": [TimeRange(START, END)],
        "free@example.org": [],
        "unknown@example.net": None,
    }


async def test_availability_covers_more_addresses_than_one_request_allows(
    calendar_client, calendar
):
    addresses = [f"guest{index}@example.org" for index in range(51)]
    calendar.attendee_busy_periods = {address: [] for address in addresses}

    availability = await calendar_client.fetch_availability(addresses, WINDOW)

    assert list(availability.values()) == [[]] * 51


@pytest.mark.parametrize("provider", [Provider.OUTLOOK])
async def test_availability_is_unknown_on_a_personal_account(calendar_client, mailbox):
    mailbox.is_personal_account = True
    mailbox.calendar.attendee_busy_periods["lee@example.org"] = []

    availability = await calendar_client.fetch_availability(["lee@example.org"], WINDOW)

    assert availability == {"lee@example.org": None}


async def test_availability_is_known_for_a_fifteen_minute_window(calendar_client, calendar):
    calendar.attendee_busy_periods["lee@example.org"] = []
    window = TimeRange(START, START.replace(minute=15))

    availability = await calendar_client.fetch_availability(["lee@example.org"], window)

    assert availability == {"lee@example.org": []}


@pytest.mark.parametrize("provider", [Provider.GMAIL])
async def test_account_without_the_calendar_service_has_no_events(calendar_client, mailbox):
    mailbox.calendar.add_event(build_event())
    mailbox.has_calendar_service = False

    assert await calendar_client.list_events(WINDOW) == []
