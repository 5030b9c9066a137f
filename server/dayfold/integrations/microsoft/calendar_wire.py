"""Graph's JSON formats for calendars. Requests ask for UTC, so every time is in UTC."""

from datetime import UTC, datetime

from pydantic import Field

from dayfold.integrations.calendar import (
    AttendeeResponse,
    DateRange,
    EventAttendee,
    ProviderEvent,
    TimeRange,
    select_join_url,
)
from dayfold.integrations.microsoft.ical_uid import decode_ical_uid
from dayfold.integrations.microsoft.odata import GraphModel

EVENT_FIELDS = (
    "iCalUId,subject,location,start,end,isAllDay,isCancelled,isOrganizer,organizer,attendees,"
    "responseStatus,showAs,onlineMeeting,onlineMeetingUrl"
)
FREE_STATUSES = {"free", "workingElsewhere"}
RESPONSES_BY_STATUS = {
    "organizer": AttendeeResponse.ACCEPTED,
    "accepted": AttendeeResponse.ACCEPTED,
    "tentativelyAccepted": AttendeeResponse.TENTATIVE,
    "declined": AttendeeResponse.DECLINED,
}


class EmailAddress(GraphModel):
    name: str = ""
    address: str = ""


class Calendar(GraphModel):
    id: str
    can_edit: bool = False
    is_default_calendar: bool = False
    owner: EmailAddress = Field(default_factory=EmailAddress)
    allowed_online_meeting_providers: tuple[str, ...] = ()


class DateTimeTimeZone(GraphModel):
    date_time: datetime


class Period(GraphModel):
    start: DateTimeTimeZone
    end: DateTimeTimeZone

    @property
    def time_range(self) -> TimeRange:
        return TimeRange(
            self.start.date_time.replace(tzinfo=UTC), self.end.date_time.replace(tzinfo=UTC)
        )

    @property
    def date_range(self) -> DateRange:
        return DateRange(self.start.date_time.date(), self.end.date_time.date())


class ResponseStatus(GraphModel):
    response: str = "none"


class Person(GraphModel):
    email_address: EmailAddress = Field(default_factory=EmailAddress)
    attendee_type: str = Field(default="required", alias="type")
    # An organizer has no status.
    status: ResponseStatus = ResponseStatus(response="organizer")

    def convert_to_attendee(self) -> EventAttendee:
        response = RESPONSES_BY_STATUS.get(self.status.response, AttendeeResponse.PENDING)
        return EventAttendee(self.email_address.name, self.email_address.address.lower(), response)


class Location(GraphModel):
    display_name: str = ""


class OnlineMeeting(GraphModel):
    join_url: str | None = None


class Event(Period):
    id: str
    etag: str = Field(default="", alias="@odata.etag")
    ical_uid: str = Field(default="", alias="iCalUId")
    subject: str = ""
    location: Location = Field(default_factory=Location)
    is_all_day: bool = False
    is_cancelled: bool = False
    is_organizer: bool = False
    organizer: Person | None = None
    attendees: tuple[Person, ...] = ()
    response_status: ResponseStatus = Field(default_factory=ResponseStatus)
    show_as: str = "unknown"
    online_meeting: OnlineMeeting = Field(default_factory=OnlineMeeting)
    online_meeting_url: str | None = None

    def convert_to_event(self, calendar_id: str) -> ProviderEvent | None:
        """Return None if the event is cancelled."""
        if self.is_cancelled:
            return None
        is_declined = self.response_status.response == "declined"
        attendees = [
            person.convert_to_attendee()
            for person in self.attendees
            if person.email_address.address and person.attendee_type != "resource"
        ]
        return ProviderEvent(
            id=self.id,
            calendar_id=calendar_id,
            ical_uid=decode_ical_uid(self.ical_uid) or self.id,
            etag=self.etag,
            title=self.subject,
            location=self.location.display_name,
            period=self.date_range if self.is_all_day else self.time_range,
            organizer=self.organizer.convert_to_attendee() if self.organizer else None,
            is_organizer=self.is_organizer,
            attendees=attendees,
            is_busy=self.show_as not in FREE_STATUSES and not is_declined,
            is_declined=is_declined,
            is_focus_time=False,
            join_url=select_join_url(self.online_meeting.join_url, self.online_meeting_url),
        )


class ScheduleItem(Period):
    status: str = "unknown"


class Schedule(GraphModel):
    schedule_id: str
    schedule_items: tuple[ScheduleItem, ...] | None = None
    error: object = None

    def list_busy_times(self) -> list[TimeRange] | None:
        if self.error is not None or self.schedule_items is None:
            return None
        return [item.time_range for item in self.schedule_items if item.status not in FREE_STATUSES]
