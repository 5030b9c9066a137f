from dataclasses import replace
from datetime import UTC, datetime
from uuid import UUID

import pytest

from dayfold.integrations.calendar import NewEvent, TimeRange
from dayfold.integrations.provider_errors import (
    NotOrganizerError,
    PreconditionFailedError,
    ProviderNotFoundError,
)
from dev.emulators.calendar import Attendee

MORNING = TimeRange(datetime(2027, 7, 6, 9, tzinfo=UTC), datetime(2027, 7, 6, 10, tzinfo=UTC))
AFTERNOON = TimeRange(datetime(2027, 7, 6, 14, tzinfo=UTC), datetime(2027, 7, 6, 15, tzinfo=UTC))
NEW_EVENT = NewEvent(UUID(int=1), "Review", MORNING, attendee_addresses=["lee@example.org"])


@pytest.fixture
async def event(calendar_client):
    created = await calendar_client.create_event(NEW_EVENT)
    # Graph changes the etag right after creation.
    return await calendar_client.fetch_event(created.calendar_id, created.id)


@pytest.fixture
def move_to_afternoon(calendar_client, event):
    return lambda: calendar_client.move_event(
        event.calendar_id, event.id, etag=event.etag, period=AFTERNOON
    )


def list_invitations(calendar):
    return [(item.kind, item.recipients, item.start.hour) for item in calendar.invitations]


async def test_created_event_equals_the_listed_one(calendar_client, event):
    assert await calendar_client.list_events(MORNING) == [event]


@pytest.mark.parametrize("title", ["Review", "Changed title"])
async def test_repeated_key_creates_and_invites_once(calendar_client, calendar, event, title):
    repeated = await calendar_client.create_event(replace(NEW_EVENT, title=title))

    assert repeated == event
    assert list_invitations(calendar) == [("created", ["lee@example.org"], 9)]


async def test_requested_meeting_link_is_created(calendar_client):
    created = await calendar_client.create_event(replace(NEW_EVENT, has_meeting_link=True))

    fetched = await calendar_client.fetch_event(created.calendar_id, created.id)

    assert fetched.join_url.startswith("https://")


async def test_repeated_move_notifies_attendees_once(calendar, move_to_afternoon):
    calendar.invitations.clear()

    await move_to_afternoon()
    moved = await move_to_afternoon()

    assert moved.period == AFTERNOON
    assert list_invitations(calendar) == [("updated", ["lee@example.org"], 14)]


async def test_move_with_a_stale_etag_is_refused(calendar, event, move_to_afternoon):
    calendar.update_event(event.id, title="Edited elsewhere")

    with pytest.raises(PreconditionFailedError):
        await move_to_afternoon()


async def test_move_by_an_attendee_is_refused(calendar, event, move_to_afternoon):
    calendar.update_event(event.id, organizer=Attendee(address="kim@example.org"))

    with pytest.raises(NotOrganizerError):
        await move_to_afternoon()


async def test_move_of_a_cancelled_event_is_refused(calendar, event, move_to_afternoon):
    calendar.update_event(event.id, is_cancelled=True)

    with pytest.raises(ProviderNotFoundError):
        await move_to_afternoon()
