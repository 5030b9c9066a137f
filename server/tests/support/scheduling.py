"""Shorthands for the calendar emulator and for the Day and proposal routes."""

from sqlalchemy import select

from dayfold.insights.models import ActionType, TimeSavedEntry
from dev.emulators.calendar import Attendee, Event
from tests.support.slot_queries import TUESDAY, WEDNESDAY, build_instant

LEE = Attendee(name="Lee Park", address="lee@example.org")
KIM = Attendee(name="Kim Lund", address="kim@example.org")


def add_event(connected_mailbox, start, end, day=WEDNESDAY, title="Planning", **fields):
    event = Event(
        title=title, start=build_instant(start, day), end=build_instant(end, day), **fields
    )
    return connected_mailbox.mailbox.calendar.add_event(event)


def list_provider_events(connected_mailbox):
    events = sorted(
        connected_mailbox.mailbox.calendar.events.values(), key=lambda event: event.start
    )
    return [f"{event.title} {event.start:%a %H:%M}-{event.end:%H:%M}" for event in events]


def list_starts(proposals):
    return [proposal["newStart"] for proposal in proposals]


async def get_day(client, day=WEDNESDAY):
    """Return Day for a day of January 2027, or for an ISO date."""
    date = day if isinstance(day, str) else f"2027-01-{day}"
    response = await client.get("/day", params={"date": date})
    return response.raise_for_status().json()


async def list_week_proposals(client, first_day=TUESDAY):
    days = [await get_day(client, day) for day in range(first_day, first_day + 5)]
    return [proposal for day in days for proposal in day["proposals"]]


async def find_times(client, **fields):
    request = {"type": "book", "date": "2027-01-13", "durationMinutes": 60} | fields
    response = await client.post("/proposals", json=request)
    return response.raise_for_status().json()


async def find_best_time(client, **fields):
    return (await find_times(client, **fields))["items"][0]


async def accept_proposal(client, proposal, idempotency_key=None, **body):
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    path = f"/proposals/{proposal['id']}/accept"
    return await client.post(path, json=body or None, headers=headers)


async def list_scheduling_minutes(context):
    query = select(TimeSavedEntry.minutes).where(TimeSavedEntry.action_type == ActionType.SCHEDULE)
    return list(await context.session.scalars(query))
