"""The provider-neutral calendar interface. Every ID in it is the provider's."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from dayfold.integrations.provider_errors import NotOrganizerError, ProviderNotFoundError


@dataclass(frozen=True)
class TimeRange:
    start: datetime
    end: datetime


@dataclass(frozen=True)
class DateRange:
    """The dates of an all-day event, which have no time zone. `end` is exclusive."""

    start: date
    end: date


class AttendeeResponse(StrEnum):
    ACCEPTED = "accepted"
    TENTATIVE = "tentative"
    DECLINED = "declined"
    PENDING = "pending"


@dataclass(frozen=True)
class EventAttendee:
    name: str
    address: str
    response: AttendeeResponse


@dataclass(frozen=True)
class ProviderEvent:
    """A single event or one occurrence. Times are UTC and addresses are lower-case.

    Occurrences share `ical_uid`, so `ical_uid` and the start identify a meeting across accounts.
    `is_busy` is false for free and for declined events.
    """

    id: str
    calendar_id: str
    ical_uid: str
    etag: str
    title: str
    location: str
    period: TimeRange | DateRange
    organizer: EventAttendee | None
    is_organizer: bool
    attendees: list[EventAttendee]
    is_busy: bool
    is_declined: bool
    is_focus_time: bool
    join_url: str | None


@dataclass(frozen=True)
class NewEvent:
    idempotency_key: UUID
    title: str
    period: TimeRange
    attendee_addresses: Sequence[str] = ()
    has_meeting_link: bool = False


Availability = dict[str, list[TimeRange] | None]


class CalendarClient(Protocol):
    async def list_events(self, window: TimeRange) -> list[ProviderEvent]:
        """List every uncancelled occurrence that overlaps `window` on the user's own calendars."""

    async def fetch_event(self, calendar_id: str, event_id: str) -> ProviderEvent | None:
        """Return None if the event was deleted or cancelled."""

    async def create_event(self, event: NewEvent) -> ProviderEvent:
        """Create a busy event on the primary calendar and invite its attendees.

        A repeated `idempotency_key` returns the first event. A meeting link is added only where
        the account supports one.
        """

    async def move_event(
        self, calendar_id: str, event_id: str, *, etag: str, period: TimeRange
    ) -> ProviderEvent:
        """Move one occurrence and notify its attendees. An event already at `period` is returned.

        Etags change whenever an attendee responds, so pass one from a recent read. Raises
        `PreconditionFailedError`, `NotOrganizerError` or `ProviderNotFoundError`.
        """

    async def fetch_availability(self, addresses: Sequence[str], window: TimeRange) -> Availability:
        """Map every address to its busy times, or to None if its availability is unknown."""


def select_join_url(*urls: str | None) -> str | None:
    """Return the first HTTPS URL. Invitations are untrusted, and the app opens this link."""
    return next((url for url in urls if url and url.startswith("https://")), None)


def require_event(event: ProviderEvent | None) -> ProviderEvent:
    if event is None:
        raise ProviderNotFoundError("The event was deleted or cancelled")
    return event


def require_movable_event(event: ProviderEvent | None) -> ProviderEvent:
    """Providers apply an attendee's edit to that attendee's copy only, without an error."""
    event = require_event(event)
    if not event.is_organizer:
        raise NotOrganizerError("The account is not the event's organizer")
    return event


async def fetch_availability_in_batches(
    addresses: Sequence[str],
    batch_size: int,
    fetch_batch: Callable[[Sequence[str]], Awaitable[Availability]],
) -> Availability:
    """Providers may change an address's case, or omit the address."""
    availability: Availability = {}
    for offset in range(0, len(addresses), batch_size):
        batch = await fetch_batch(addresses[offset : offset + batch_size])
        availability |= {address.lower(): periods for address, periods in batch.items()}
    return {address: availability.get(address.lower()) for address in addresses}
