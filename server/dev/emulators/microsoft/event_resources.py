"""Converts between stored events and Graph resources."""

from datetime import UTC, datetime
from typing import Literal

from fastapi import Request
from pydantic import Field, NaiveDatetime

from dayfold.schemas import ApiModel
from dev.emulators.calendar import Attendee, Event, Response
from dev.emulators.errors import Json
from dev.emulators.ids import generate_id
from dev.emulators.microsoft.api import Recipient, select_fields

RESPONSE_NAMES: dict[Response, str] = {
    "accepted": "accepted",
    "tentative": "tentativelyAccepted",
    "declined": "declined",
    "none": "notResponded",
}


class EventTime(ApiModel):
    date_time: NaiveDatetime
    # Only UTC is emulated.
    time_zone: Literal["UTC"]

    @property
    def utc_time(self) -> datetime:
        return self.date_time.replace(tzinfo=UTC)


class EventPeriod(ApiModel):
    start: EventTime
    end: EventTime


class EventBody(ApiModel):
    content: str = ""


class NewEvent(EventPeriod):
    subject: str = ""
    body: EventBody = EventBody()
    attendees: list[Recipient] = Field(default_factory=list)
    is_online_meeting: bool = False
    transaction_id: str | None = None


def convert_new_event(body: NewEvent, calendar_id: str, is_personal_account: bool) -> Event:
    addresses = [attendee.email_address for attendee in body.attendees]
    has_meeting = body.is_online_meeting and not is_personal_account
    return Event(
        calendar_id=calendar_id,
        title=body.subject,
        start=body.start.utc_time,
        end=body.end.utc_time,
        description=body.body.content,
        meeting_url=f"https://teams.microsoft.com/meet/{generate_id()}" if has_meeting else None,
        attendees=[Attendee(address=item.address, name=item.name or "") for item in addresses],
        transaction_id=body.transaction_id,
    )


def build_event_resource(request: Request, event: Event, owner_address: str) -> Json:
    owner = Attendee(address=owner_address, response=event.response)
    is_organizer = event.organizer is None
    attendees = event.attendees if is_organizer else [*event.attendees, owner]
    resource = {
        "id": event.id,
        "@odata.etag": format_etag(event),
        "iCalUId": event.ical_uid,
        "subject": event.title,
        "bodyPreview": event.description,
        "location": {"displayName": event.location},
        "start": build_event_time(event.start),
        "end": build_event_time(event.end),
        "originalStartTimeZone": event.time_zone,
        "isAllDay": event.is_all_day,
        "isCancelled": event.is_cancelled,
        "showAs": "free" if event.is_free else "busy",
        "isOrganizer": is_organizer,
        "organizer": _build_recipient(event.organizer or owner),
        "attendees": [_build_attendee(attendee) for attendee in attendees],
        "responseStatus": {
            "response": "organizer" if is_organizer else RESPONSE_NAMES[event.response]
        },
        "type": _get_event_type(event),
        "seriesMasterId": event.series_id,
        "isOnlineMeeting": event.meeting_url is not None,
        "onlineMeeting": event.meeting_url and {"joinUrl": event.meeting_url},
        "transactionId": event.transaction_id,
    }
    return select_fields(request, resource)


def format_etag(event: Event) -> str:
    return f'W/"{event.version}"'


def _get_event_type(event: Event) -> str:
    if event.series_id is None:
        return "singleInstance"
    return "occurrence" if event.start == event.original_start else "exception"


def build_event_time(time: datetime) -> Json:
    return {"dateTime": f"{time.astimezone(UTC):%Y-%m-%dT%H:%M:%S.%f}0", "timeZone": "UTC"}


def _build_recipient(person: Attendee) -> Json:
    return {"emailAddress": {"name": person.name or person.address, "address": person.address}}


def _build_attendee(attendee: Attendee) -> Json:
    status = {"response": RESPONSE_NAMES[attendee.response]}
    return {**_build_recipient(attendee), "type": "required", "status": status}
