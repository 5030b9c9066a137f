"""Google Calendar's JSON formats."""

from datetime import UTC, date
from typing import Generic

from pydantic import AwareDatetime, Field

from dayfold.integrations.calendar import (
    AttendeeResponse,
    DateRange,
    EventAttendee,
    ProviderEvent,
    TimeRange,
    select_join_url,
)
from dayfold.integrations.provider_api import Model, WireModel

FREE_EVENT_TYPES = {"birthday", "workingLocation"}
RESPONSES_BY_STATUS = {
    "accepted": AttendeeResponse.ACCEPTED,
    "tentative": AttendeeResponse.TENTATIVE,
    "declined": AttendeeResponse.DECLINED,
}


class ConferenceProperties(WireModel):
    allowed_conference_solution_types: tuple[str, ...] = ()


class Calendar(WireModel):
    id: str
    access_role: str
    primary: bool = False
    data_owner: str | None = None
    conference_properties: ConferenceProperties = Field(default_factory=ConferenceProperties)


class Page(WireModel, Generic[Model]):
    items: tuple[Model, ...] = ()
    next_page_token: str | None = None


class EventTime(WireModel):
    date_time: AwareDatetime | None = None
    all_day_date: date | None = Field(default=None, alias="date")


class Person(WireModel):
    email: str = ""
    display_name: str = ""
    is_self: bool = Field(default=False, alias="self")
    is_resource: bool = Field(default=False, alias="resource")
    # An organizer has no response status.
    response_status: str = "accepted"

    def convert_to_attendee(self) -> EventAttendee:
        response = RESPONSES_BY_STATUS.get(self.response_status, AttendeeResponse.PENDING)
        return EventAttendee(self.display_name, self.email.lower(), response)


class EntryPoint(WireModel):
    entry_point_type: str = ""
    uri: str | None = None


class ConferenceData(WireModel):
    entry_points: tuple[EntryPoint, ...] = ()


class Event(WireModel):
    """A cancelled event may have only `id` and `status`."""

    id: str
    status: str = "confirmed"
    etag: str = ""
    ical_uid: str = Field(default="", alias="iCalUID")
    summary: str = ""
    location: str = ""
    start: EventTime = Field(default_factory=EventTime)
    end: EventTime = Field(default_factory=EventTime)
    organizer: Person | None = None
    attendees: tuple[Person, ...] = ()
    transparency: str = "opaque"
    event_type: str = "default"
    hangout_link: str | None = None
    conference_data: ConferenceData = Field(default_factory=ConferenceData)

    @property
    def period(self) -> TimeRange | DateRange | None:
        start, end = self.start, self.end
        if start.date_time and end.date_time:
            return TimeRange(start.date_time.astimezone(UTC), end.date_time.astimezone(UTC))
        if start.all_day_date and end.all_day_date:
            return DateRange(start.all_day_date, end.all_day_date)
        return None

    @property
    def join_url(self) -> str | None:
        entry_points = self.conference_data.entry_points
        video_urls = [entry.uri for entry in entry_points if entry.entry_point_type == "video"]
        return select_join_url(*video_urls, self.hangout_link)

    def convert_to_event(self, calendar_id: str) -> ProviderEvent | None:
        """Return None if the event is cancelled."""
        if self.status == "cancelled" or self.period is None:
            return None
        people = [person for person in self.attendees if person.email and not person.is_resource]
        is_free = self.transparency == "transparent" or self.event_type in FREE_EVENT_TYPES
        is_declined = any(
            person.is_self and person.response_status == "declined" for person in people
        )
        return ProviderEvent(
            id=self.id,
            calendar_id=calendar_id,
            ical_uid=self.ical_uid or self.id,
            etag=self.etag,
            title=self.summary,
            location=self.location,
            period=self.period,
            organizer=self.organizer.convert_to_attendee() if self.organizer else None,
            is_organizer=self.organizer is not None and self.organizer.is_self,
            attendees=[person.convert_to_attendee() for person in people],
            is_busy=not is_free and not is_declined,
            is_declined=is_declined,
            is_focus_time=self.event_type == "focusTime",
            join_url=self.join_url,
        )


class BusyPeriod(WireModel):
    start: AwareDatetime
    end: AwareDatetime


class FreeBusyCalendar(WireModel):
    busy: tuple[BusyPeriod, ...] = ()
    errors: tuple[object, ...] = ()

    def list_busy_times(self) -> list[TimeRange] | None:
        if self.errors:
            return None
        return [
            TimeRange(period.start.astimezone(UTC), period.end.astimezone(UTC))
            for period in self.busy
        ]


class FreeBusyResponse(WireModel):
    calendars: dict[str, FreeBusyCalendar] = Field(default_factory=dict)
