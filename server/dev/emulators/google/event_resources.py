"""Converts between stored events and Google Calendar resources."""

from datetime import datetime
from typing import Self

from pydantic import AwareDatetime, Field, model_validator

from dayfold.schemas import ApiModel
from dev.emulators.calendar import Attendee, Event
from dev.emulators.errors import Json
from dev.emulators.google.api import omit_empty_fields
from dev.emulators.ids import generate_id


class EventTime(ApiModel):
    date_time: AwareDatetime


class EventPeriod(ApiModel):
    start: EventTime
    end: EventTime

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.end.date_time < self.start.date_time:
            raise ValueError("end must not be before start")
        return self


class NewAttendee(ApiModel):
    email: str
    display_name: str = ""


class NewEvent(EventPeriod):
    id: str = Field(default_factory=generate_id, pattern=r"^[a-v0-9]{5,1024}$")
    summary: str = ""
    description: str = ""
    location: str = ""
    attendees: list[NewAttendee] = Field(default_factory=list)
    conference_data: Json | None = None


def convert_new_event(body: NewEvent, calendar_id: str, has_conference: bool) -> Event:
    return Event(
        id=body.id,
        calendar_id=calendar_id,
        title=body.summary,
        start=body.start.date_time,
        end=body.end.date_time,
        description=body.description,
        location=body.location,
        meeting_url=f"https://meet.google.com/{generate_id()}" if has_conference else None,
        attendees=[Attendee(address=item.email, name=item.display_name) for item in body.attendees],
    )


def build_event_resource(event: Event, owner_address: str) -> Json:
    if event.is_cancelled:
        return {"id": event.id, "status": "cancelled"}
    organizer = event.organizer or Attendee(address=owner_address)
    return omit_empty_fields(
        {
            "id": event.id,
            "etag": format_etag(event),
            "iCalUID": event.ical_uid,
            "status": "confirmed",
            "eventType": "default",
            "summary": event.title,
            "description": event.description,
            "location": event.location,
            "start": _build_event_time(event, event.start),
            "end": _build_event_time(event, event.end),
            "transparency": "transparent" if event.is_free else None,
            "organizer": _build_person(organizer, owner_address),
            "attendees": _build_attendees(event, owner_address),
            "recurringEventId": event.series_id,
            "originalStartTime": event.original_start
            and _build_event_time(event, event.original_start),
            "hangoutLink": event.meeting_url,
            "conferenceData": event.meeting_url
            and {"entryPoints": [{"entryPointType": "video", "uri": event.meeting_url}]},
        }
    )


def format_etag(event: Event) -> str:
    return f'"{event.version}"'


def _build_event_time(event: Event, time: datetime) -> Json:
    if event.is_all_day:
        return {"date": time.date().isoformat()}
    return {"dateTime": time.isoformat(), "timeZone": event.time_zone}


def _build_person(person: Attendee, owner_address: str) -> Json:
    is_self = person.address == owner_address
    return omit_empty_fields(
        {"email": person.address, "displayName": person.name, "self": is_self or None}
    )


def _build_attendees(event: Event, owner_address: str) -> list[Json]:
    """Google lists the owner and the organizer among the attendees of a meeting."""
    if not event.attendees and event.organizer is None:
        return []
    organizer_address = event.organizer.address if event.organizer else owner_address
    people = {attendee.address: attendee for attendee in event.attendees}
    people[owner_address] = Attendee(address=owner_address, response=event.response)
    if event.organizer:
        people[organizer_address] = event.organizer.model_copy(update={"response": "accepted"})
    return [
        {
            **_build_person(person, owner_address),
            **({"organizer": True} if person.address == organizer_address else {}),
            "responseStatus": "needsAction" if person.response == "none" else person.response,
        }
        for person in people.values()
    ]
