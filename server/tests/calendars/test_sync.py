from datetime import UTC, datetime

from dayfold.calendars.jobs import SYNC_CALENDAR
from dayfold.integrations.google.calendar import GoogleCalendarClient
from dayfold.integrations.providers import Provider
from dev.emulators.calendar import Event
from dev.emulators.faults import Failure
from tests.support.scheduling import KIM, LEE, accept_proposal, add_event, find_best_time, get_day
from tests.support.slot_queries import FRIDAY, THURSDAY, WEDNESDAY, build_instant


async def list_event_values(client, field, day=WEDNESDAY):
    return [event[field] for event in (await get_day(client, day))["events"]]


async def test_meeting_is_stored_with_its_attendees_and_link(client, any_account):
    link = "https://meet.example/planning"
    add_event(any_account, "10:00", "11:00", organizer=KIM, attendees=[LEE], meeting_url=link)

    await any_account.sync()

    [event] = (await get_day(client))["events"]
    roles = {
        attendee["address"]: (attendee["isOrganizer"], attendee["isSelf"])
        for attendee in event["attendees"]
    }
    assert event["joinUrl"] == link
    assert roles == {
        "kim@example.org": (True, False),
        "lee@example.org": (False, False),
        "mia@example.com": (False, True),
    }


async def test_kind_follows_from_attendees_and_title(client, any_account):
    add_event(any_account, "09:00", "10:00", title="Focus group", attendees=[LEE])
    add_event(any_account, "10:00", "11:00", title="focus: budget")
    add_event(any_account, "11:00", "12:00", title="Dentist")

    await any_account.sync()

    assert await list_event_values(client, "kind") == ["meeting", "focus", "personal"]


async def test_cancelled_and_declined_events_are_left_out(client, any_account):
    add_event(any_account, "09:00", "10:00", title="Cancelled", is_cancelled=True)
    add_event(any_account, "10:00", "11:00", title="Declined", organizer=KIM, response="declined")
    add_event(any_account, "11:00", "12:00", title="Optional", is_free=True)

    await any_account.sync()

    assert await list_event_values(client, "title") == ["Optional"]


async def test_changed_event_keeps_its_id(client, any_account):
    event = add_event(any_account, "10:00", "11:00")
    await any_account.sync()
    [event_id] = await list_event_values(client, "id")

    any_account.mailbox.calendar.update_event(event.id, start=build_instant("09:00", WEDNESDAY))
    await any_account.sync()

    [changed_event] = (await get_day(client))["events"]
    assert (changed_event["id"], changed_event["start"]) == (event_id, "2027-01-13T09:00:00Z")


async def test_recurring_event_follows_its_exceptions(client, any_account):
    calendar = any_account.mailbox.calendar
    start, end = build_instant("09:30", WEDNESDAY), build_instant("10:00", WEDNESDAY)
    _, second, third = calendar.add_series(Event(title="Stand-up", start=start, end=end), 1, 3)
    await any_account.sync()

    calendar.update_event(second.id, start=build_instant("09:00", THURSDAY))
    calendar.delete_event(third.id)
    await any_account.sync()

    assert await list_event_values(client, "start", WEDNESDAY) == ["2027-01-13T09:30:00Z"]
    assert await list_event_values(client, "start", THURSDAY) == ["2027-01-14T09:00:00Z"]
    assert await list_event_values(client, "start", FRIDAY) == []


async def test_meeting_on_two_accounts_appears_once_as_the_organizers_copy(client, gmail, outlook):
    original = add_event(outlook, "10:00", "11:00", attendees=[LEE])
    add_event(gmail, "10:00", "11:00", organizer=KIM, ical_uid=original.ical_uid)

    await gmail.sync()

    day = await get_day(client)
    assert [event["accountId"] for event in day["events"]] == [str(outlook.account.id)]
    assert day["proposals"] == []


async def test_windows_and_unknown_zone_names_do_not_abort_the_sync(client, clock, connect_mailbox):
    clock.set_now(datetime(2027, 7, 1, tzinfo=UTC))
    outlook = await connect_mailbox(Provider.OUTLOOK, "mia@example.com")
    for hour, time_zone in [(11, "W. Europe Standard Time"), (14, "tzone://Microsoft/Custom")]:
        start = datetime(2027, 7, 6, hour, tzinfo=UTC)
        event = Event(title="Call", start=start, end=start.replace(minute=30), time_zone=time_zone)
        outlook.mailbox.calendar.add_event(event)

    await outlook.sync()

    assert await list_event_values(client, "start", "2027-07-06") == [
        "2027-07-06T11:00:00Z",
        "2027-07-06T14:00:00Z",
    ]


async def test_window_rolls_forward_and_keeps_past_events(client, clock, gmail, jobs):
    for start in (datetime(2026, 12, 13, 10, tzinfo=UTC), datetime(2027, 4, 13, 10, tzinfo=UTC)):
        gmail.mailbox.calendar.add_event(
            Event(title="Gym", start=start, end=start.replace(hour=11))
        )
    await gmail.sync()

    clock.advance(days=1)
    await jobs.run_periodic("poll_calendars")

    assert await list_event_values(client, "title", "2026-12-13") == ["Gym"]
    assert await list_event_values(client, "title", "2027-04-13") == ["Gym"]


async def test_change_after_an_unchanged_read_is_stored(client, any_account):
    event = add_event(any_account, "10:00", "11:00")
    await any_account.sync()
    await any_account.sync()

    any_account.mailbox.calendar.update_event(event.id, title="Budget")
    await any_account.sync()

    assert await list_event_values(client, "title") == ["Budget"]


async def test_booking_deleted_before_the_next_read_is_removed(client, gmail, jobs):
    await gmail.sync()
    await accept_proposal(client, await find_best_time(client))
    await jobs.run_for(seconds=10)
    [event_id] = gmail.mailbox.calendar.events

    gmail.mailbox.calendar.delete_event(event_id)
    await gmail.sync()

    assert await list_event_values(client, "title") == []


async def test_failed_read_keeps_the_stored_events(client, emulators, gmail):
    add_event(gmail, "10:00", "11:00")
    await gmail.sync()

    emulators.add_failure(Failure(operation="calendar.read", kind="server_error"))
    await gmail.sync()

    assert await list_event_values(client, "title") == ["Planning"]


async def test_control_characters_in_a_title_are_removed(client, gmail):
    add_event(gmail, "10:00", "11:00", title="Q1\x00\nplanning")

    await gmail.sync()

    assert await list_event_values(client, "title") == ["Q1 planning"]


async def test_read_that_began_before_a_booking_does_not_undo_it(client, gmail, jobs, monkeypatch):
    async def book_during_read(calendar, window):
        monkeypatch.undo()
        events_before_booking = await calendar.list_events(window)
        await accept_proposal(client, await find_best_time(client))
        await jobs.run_for(seconds=5)
        return events_before_booking

    monkeypatch.setattr(GoogleCalendarClient, "list_events", book_during_read)

    await jobs.run_job(SYNC_CALENDAR, gmail.account.id)

    assert await list_event_values(client, "title") == ["Meeting"]
