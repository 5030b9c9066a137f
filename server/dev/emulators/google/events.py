"""Google Calendar's calendars, events and free/busy query."""

from typing import Annotated, Literal

from fastapi import APIRouter, Header, Query
from pydantic import AwareDatetime, Field

from dayfold.schemas import ApiModel
from dev.emulators.calendar import PRIMARY_CALENDAR_ID, Event
from dev.emulators.errors import Json
from dev.emulators.google.api import (
    GOOGLE_API,
    create_google_error,
    create_not_found_error,
    omit_empty_fields,
)
from dev.emulators.google.event_resources import (
    EventPeriod,
    NewEvent,
    build_event_resource,
    convert_new_event,
    format_etag,
)
from dev.emulators.mailbox import Mailbox

SECONDARY_CALENDAR_SUFFIX = "@group.calendar.google.com"

router = APIRouter(prefix="/www.googleapis.com/calendar/v3")

ReadMailbox = Annotated[Mailbox, GOOGLE_API.require_mailbox("calendar.read", "calendar.events")]
WriteMailbox = Annotated[Mailbox, GOOGLE_API.require_mailbox("calendar.write", "calendar.events")]
SendUpdates = Annotated[Literal["all", "none"], Query(alias="sendUpdates")]


class TimeWindow(ApiModel):
    time_min: AwareDatetime
    time_max: AwareDatetime


class EventQuery(TimeWindow):
    # Only expanded instances are emulated.
    single_events: Literal["true"]
    max_results: int = Field(default=250, ge=1, le=2500)
    page_token: int = 0


class CalendarReference(ApiModel):
    id: str


class FreeBusyRequest(TimeWindow):
    items: list[CalendarReference] = Field(max_length=50)


def _require_calendar_id(mailbox: Mailbox, google_id: str) -> str:
    if google_id == mailbox.address:
        return PRIMARY_CALENDAR_ID
    calendar_id = google_id.removesuffix(SECONDARY_CALENDAR_SUFFIX)
    if calendar_id not in mailbox.calendar.list_calendar_ids():
        raise create_not_found_error()
    return calendar_id


def _require_event(mailbox: Mailbox, google_id: str, event_id: str) -> Event:
    event = mailbox.calendar.events.get(event_id)
    if event is None or event.calendar_id != _require_calendar_id(mailbox, google_id):
        raise create_not_found_error()
    return event


def _build_calendar_entry(mailbox: Mailbox, calendar_id: str) -> Json:
    is_read_only = calendar_id in mailbox.calendar.read_only_calendar_ids
    entry: Json = {
        "id": f"{calendar_id}{SECONDARY_CALENDAR_SUFFIX}",
        "accessRole": "reader" if is_read_only else "owner",
        "conferenceProperties": {"allowedConferenceSolutionTypes": ["hangoutsMeet"]},
    }
    if calendar_id == PRIMARY_CALENDAR_ID:
        return entry | {"id": mailbox.address, "primary": True}
    return entry


@router.get("/users/me/calendarList")
async def list_calendars(
    mailbox: Annotated[
        Mailbox, GOOGLE_API.require_mailbox("calendar.read", "calendar.calendarlist.readonly")
    ],
) -> Json:
    calendar_ids = mailbox.calendar.list_calendar_ids()
    return {"items": [_build_calendar_entry(mailbox, calendar_id) for calendar_id in calendar_ids]}


@router.get("/calendars/{google_id}/events")
async def list_events(
    google_id: str, query: Annotated[EventQuery, Query()], mailbox: ReadMailbox
) -> Json:
    calendar_id = _require_calendar_id(mailbox, google_id)
    events = mailbox.calendar.list_events(calendar_id, query.time_min, query.time_max)
    end_index = query.page_token + query.max_results
    # Filtering after paging reproduces Google's short and empty pages.
    page = [event for event in events[query.page_token : end_index] if not event.is_cancelled]
    return {
        "items": [build_event_resource(event, mailbox.address) for event in page],
        **omit_empty_fields({"nextPageToken": str(end_index) if end_index < len(events) else None}),
    }


@router.get("/calendars/{google_id}/events/{event_id}")
async def get_event(google_id: str, event_id: str, mailbox: ReadMailbox) -> Json:
    return build_event_resource(_require_event(mailbox, google_id, event_id), mailbox.address)


@router.post("/calendars/{google_id}/events")
async def insert_event(
    google_id: str,
    body: NewEvent,
    mailbox: WriteMailbox,
    send_updates: SendUpdates = "none",
    conference_data_version: Annotated[int, Query(alias="conferenceDataVersion")] = 0,
) -> Json:
    calendar = mailbox.calendar
    calendar_id = _require_calendar_id(mailbox, google_id)
    if body.id in calendar.events:
        raise create_google_error(409, "duplicate", "The requested identifier already exists.")
    has_conference = conference_data_version == 1 and body.conference_data is not None
    event = calendar.add_event(convert_new_event(body, calendar_id, has_conference))
    if send_updates == "all":
        calendar.notify_attendees("created", event)

    # Conferences are created asynchronously, so the link appears only on a later read.
    resource = build_event_resource(event.model_copy(update={"meeting_url": None}), mailbox.address)
    if has_conference:
        resource["conferenceData"] = {"createRequest": {"status": {"statusCode": "pending"}}}
    return resource


@router.patch("/calendars/{google_id}/events/{event_id}")
async def patch_event(
    google_id: str,
    event_id: str,
    body: EventPeriod,
    mailbox: WriteMailbox,
    send_updates: SendUpdates = "none",
    if_match: Annotated[str | None, Header()] = None,
) -> Json:
    event = _require_event(mailbox, google_id, event_id)
    if if_match not in (None, format_etag(event)):
        raise create_google_error(412, "conditionNotMet", "Precondition Failed")
    if event.organizer is not None:
        raise create_google_error(403, "forbiddenForNonOrganizer", "Only the organizer can edit.")
    mailbox.calendar.update_event(event.id, start=body.start.date_time, end=body.end.date_time)
    if send_updates == "all":
        mailbox.calendar.notify_attendees("updated", event)
    return build_event_resource(event, mailbox.address)


@router.post("/freeBusy")
async def query_free_busy(
    body: FreeBusyRequest,
    mailbox: Annotated[
        Mailbox, GOOGLE_API.require_mailbox("calendar.availability", "calendar.events.freebusy")
    ],
) -> Json:
    return {"calendars": {item.id: _build_free_busy(mailbox, item.id, body) for item in body.items}}


def _build_free_busy(mailbox: Mailbox, address: str, window: TimeWindow) -> Json:
    periods = mailbox.calendar.find_busy_periods(address, window.time_min, window.time_max)
    if periods is None:
        return {"errors": [{"domain": "global", "reason": "notFound"}], "busy": []}
    return {"busy": [{"start": start, "end": end} for start, end in periods]}
