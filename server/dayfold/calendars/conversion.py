"""Maps a provider's event onto its stored copy."""

import re
from collections.abc import Collection
from datetime import UTC, datetime, time

from dayfold.calendars.models import Attendee, CalendarEvent, EventKind
from dayfold.integrations.calendar import DateRange, ProviderEvent, TimeRange
from dayfold.text import normalize_line

MAX_TEXT_LENGTH = 1_000
FOCUS_TITLE_PATTERN = re.compile(r"focus\b", re.IGNORECASE)


def copy_provider_event(
    source: ProviderEvent, target: CalendarEvent, own_addresses: Collection[str]
) -> None:
    period = _get_stored_period(source.period)
    target.calendar_id = source.calendar_id
    target.provider_event_id = source.id
    target.ical_uid = _clean_text(source.ical_uid)
    target.title = _clean_text(source.title)
    target.location = _clean_text(source.location)
    target.start = period.start
    target.end = period.end
    target.is_all_day = isinstance(source.period, DateRange)
    target.attendees = _list_attendees(source, own_addresses)
    target.is_organizer = source.is_organizer
    target.is_busy = source.is_busy
    target.join_url = source.join_url
    target.kind = _classify_event(target, is_focus_time=source.is_focus_time)


def _get_stored_period(period: TimeRange | DateRange) -> TimeRange:
    if isinstance(period, TimeRange):
        return period
    return TimeRange(
        datetime.combine(period.start, time.min, UTC), datetime.combine(period.end, time.min, UTC)
    )


def _list_attendees(source: ProviderEvent, own_addresses: Collection[str]) -> list[Attendee]:
    # Google names a secondary calendar as the organizer of its events.
    if source.is_organizer and not source.attendees:
        return []
    organizers = [source.organizer] if source.organizer else []
    people_by_address = {person.address: person for person in [*organizers, *source.attendees]}
    attendees = []
    for address, person in people_by_address.items():
        is_organizer = any(address == organizer.address for organizer in organizers)
        attendees.append(
            Attendee(
                name=_clean_text(person.name),
                address=_clean_text(address),
                response=person.response,
                is_organizer=is_organizer,
                is_self=address in own_addresses or (is_organizer and source.is_organizer),
            )
        )
    return [] if all(attendee.is_self for attendee in attendees) else attendees


def _classify_event(event: CalendarEvent, *, is_focus_time: bool) -> EventKind:
    if event.attendees:
        return EventKind.MEETING
    if is_focus_time or FOCUS_TITLE_PATTERN.match(event.title):
        return EventKind.FOCUS
    if event.join_url:
        return EventKind.MEETING
    # The provider does not record the kind of an event that Dayfold books, so it is kept.
    return event.kind or EventKind.PERSONAL


def _clean_text(text: str) -> str:
    return normalize_line(text)[:MAX_TEXT_LENGTH]
