from dev.emulators.calendar import Event
from tests.support.api import get_error
from tests.support.meeting_requests import receive_thread
from tests.support.scheduling import (
    LEE,
    accept_proposal,
    find_times,
    get_day,
    list_provider_events,
    list_starts,
)
from tests.support.slot_queries import build_instant


async def add_daily_stand_up(account):
    """Add a series from Tuesday to Thursday, and return a request to move Wednesday's event."""
    start, end = build_instant("09:00"), build_instant("09:30")
    series = Event(title="Stand-up", start=start, end=end, attendees=[LEE])
    account.mailbox.calendar.add_series(series, interval_days=1, count=3)
    await account.sync()
    [event] = (await get_day(account.client))["events"]
    return {"type": "move", "eventId": event["id"], "date": None}


async def test_outlook_accepts_the_last_alternative_for_an_occurrence(client, jobs, outlook):
    move_request = await add_daily_stand_up(outlook)
    proposals = (await find_times(client, **move_request))["items"]

    await accept_proposal(client, proposals[-1])
    await jobs.run_for(seconds=5)

    assert list_provider_events(outlook)[1] == "Stand-up Wed 15:00-15:30"


async def test_outlook_occurrence_cannot_move_to_the_day_of_the_next(client, outlook):
    move_request = await add_daily_stand_up(outlook)

    response = await client.post("/proposals", json=move_request | {"date": "2027-01-14"})

    assert get_error(response) == (422, "date_crosses_occurrence")


async def test_request_to_move_an_outlook_occurrence_past_the_next_gives_no_proposal(outlook):
    await add_daily_stand_up(outlook)

    thread = await receive_thread(outlook, "Can we move the stand-up to Friday at 14:00?")

    assert thread["proposal"] is None


async def test_google_occurrence_can_move_past_the_next(client, gmail):
    move_request = await add_daily_stand_up(gmail)

    result = await find_times(client, **move_request | {"date": "2027-01-15"})

    assert list_starts(result["items"])[0] == "2027-01-15T09:00:00Z"
