"""Queries over the stored copies of a user's calendars."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from dayfold.calendars.errors import EventNotFoundError
from dayfold.calendars.models import CalendarEvent
from dayfold.calendars.time_ranges import has_overlap, pad_range
from dayfold.context import Context
from dayfold.integrations.calendar import TimeRange
from dayfold.users.models import User

# The stored times of an all-day event differ from its local bounds by the zone's UTC offset.
MAX_UTC_OFFSET = timedelta(hours=14)


async def get_event(context: Context, user_id: UUID, event_id: UUID) -> CalendarEvent:
    event = await context.session.get(CalendarEvent, event_id)
    if event is None or event.user_id != user_id:
        raise EventNotFoundError(f"Event {event_id} does not exist")
    return event


async def list_events(context: Context, user: User, window: TimeRange) -> list[CalendarEvent]:
    """List the events of every account within `window`, by start, each meeting once."""
    padded_window = pad_range(window, MAX_UTC_OFFSET)
    events = await context.session.scalars(
        select(CalendarEvent)
        .where(
            CalendarEvent.user_id == user.id,
            CalendarEvent.end > padded_window.start,
            CalendarEvent.start < padded_window.end,
        )
        # Of several copies the first is kept: a busy one, and the one that the user can move.
        .order_by(
            CalendarEvent.start,
            CalendarEvent.is_busy.desc(),
            CalendarEvent.is_organizer.desc(),
            CalendarEvent.id,
        )
        .execution_options(populate_existing=True)
    )
    return _remove_duplicates(
        event for event in events if _is_in_window(event.get_period(user.zone), window)
    )


def _is_in_window(period: TimeRange, window: TimeRange) -> bool:
    # An event of zero length overlaps nothing.
    return has_overlap(period, window) or window.start <= period.start < window.end


def _remove_duplicates(events: Iterable[CalendarEvent]) -> list[CalendarEvent]:
    events_by_times: dict[tuple[datetime, datetime], list[CalendarEvent]] = defaultdict(list)
    for event in events:
        simultaneous_events = events_by_times[event.start, event.end]
        if not any(_is_same_meeting(event, other) for other in simultaneous_events):
            simultaneous_events.append(event)
    return [event for group in events_by_times.values() for event in group]


def _is_same_meeting(first: CalendarEvent, second: CalendarEvent) -> bool:
    if first.ical_uid and first.ical_uid == second.ical_uid:
        return True
    # Outlook re-encodes the UID of an external invitation, and a manual copy gets a new one.
    return (
        first.account_id != second.account_id and first.title.casefold() == second.title.casefold()
    )
