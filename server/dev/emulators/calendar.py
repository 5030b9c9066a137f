"""The provider-neutral calendars that the Google Calendar and Graph emulators serve."""

from datetime import datetime, timedelta
from typing import Any, Literal

from pydantic import AwareDatetime, Field

from dayfold.schemas import ApiModel
from dev.emulators.ids import generate_id

PRIMARY_CALENDAR_ID = "primary"

Response = Literal["accepted", "tentative", "declined", "none"]
InvitationKind = Literal["created", "updated"]
Period = tuple[datetime, datetime]


class Attendee(ApiModel):
    address: str
    name: str = ""
    response: Response = "none"


class Event(ApiModel):
    """An event or one instance of a series. An all-day event spans UTC midnights."""

    id: str = Field(default_factory=generate_id)
    calendar_id: str = PRIMARY_CALENDAR_ID
    title: str
    start: AwareDatetime
    end: AwareDatetime
    time_zone: str = "UTC"
    is_all_day: bool = False
    is_free: bool = False
    is_cancelled: bool = False
    description: str = ""
    location: str = ""
    meeting_url: str | None = None
    # None means the mailbox's owner, who is never listed in `attendees`.
    organizer: Attendee | None = None
    attendees: list[Attendee] = Field(default_factory=list)
    response: Response = "accepted"
    # Copies of one meeting in several mailboxes share this ID.
    ical_uid: str = Field(default_factory=generate_id)
    series_id: str | None = None
    original_start: AwareDatetime | None = None
    transaction_id: str | None = None
    version: int = 1


class Invitation(ApiModel):
    kind: InvitationKind
    event_id: str
    recipients: list[str]
    start: datetime
    end: datetime


class Calendar:
    def __init__(self) -> None:
        self.events: dict[str, Event] = {}
        self.invitations: list[Invitation] = []
        self.attendee_busy_periods: dict[str, list[Period]] = {}
        self.read_only_calendar_ids: set[str] = set()
        self.revision = 0

    def add_event(self, event: Event) -> Event:
        self.events[event.id] = event
        self.revision += 1
        return event

    def add_series(self, event: Event, interval_days: int, count: int) -> list[Event]:
        offsets = [timedelta(days=index * interval_days) for index in range(count)]
        return [self.add_event(create_instance(event, offset)) for offset in offsets]

    def update_event(self, event_id: str, **fields: Any) -> Event:
        event = self.events[event_id]
        for name, value in fields.items():
            setattr(event, name, value)
        event.version += 1
        self.revision += 1
        return event

    def delete_event(self, event_id: str) -> None:
        del self.events[event_id]
        self.revision += 1

    def list_calendar_ids(self) -> list[str]:
        calendar_ids = (event.calendar_id for event in self.events.values())
        return list(dict.fromkeys([PRIMARY_CALENDAR_ID, *calendar_ids]))

    def list_events(self, calendar_id: str, start: datetime, end: datetime) -> list[Event]:
        events = [
            event
            for event in self.events.values()
            if event.calendar_id == calendar_id and event.start < end and event.end > start
        ]
        return sorted(events, key=lambda event: event.start)

    def find_busy_periods(
        self, address: str, start: datetime, end: datetime
    ) -> list[Period] | None:
        """Return None when the availability of `address` is not shared."""
        periods = self.attendee_busy_periods.get(address.lower())
        if periods is None:
            return None
        return [period for period in periods if period[0] < end and period[1] > start]

    def notify_attendees(self, kind: InvitationKind, event: Event) -> None:
        if recipients := [attendee.address for attendee in event.attendees]:
            invitation = Invitation(
                kind=kind,
                event_id=event.id,
                recipients=recipients,
                start=event.start,
                end=event.end,
            )
            self.invitations.append(invitation)


def create_instance(series: Event, offset: timedelta) -> Event:
    start = series.start + offset
    return series.model_copy(
        deep=True,
        update={
            "id": f"{series.id}_{start:%Y%m%d}",
            "series_id": series.id,
            "start": start,
            "end": series.end + offset,
            "original_start": start,
        },
    )
