"""Graph's calendars, events and schedules."""

from datetime import datetime, timedelta
from typing import Annotated

from fastapi import APIRouter, Header, Query, Request
from pydantic import AwareDatetime, Field

from dayfold.schemas import ApiModel
from dev.emulators.calendar import PRIMARY_CALENDAR_ID, Event
from dev.emulators.errors import Json, WireError
from dev.emulators.mailbox import Mailbox
from dev.emulators.microsoft.api import (
    GRAPH_API,
    GRAPH_PREFIX,
    build_page,
    create_graph_error,
    create_not_found_error,
    get_page_bounds,
    select_fields,
)
from dev.emulators.microsoft.event_resources import (
    EventPeriod,
    EventTime,
    NewEvent,
    build_event_resource,
    build_event_time,
    convert_new_event,
    format_etag,
)

CALENDAR_SCOPE = "Calendars.ReadWrite"
MAX_SCHEDULE_DAYS = 62

router = APIRouter(prefix=GRAPH_PREFIX)

ReadMailbox = Annotated[Mailbox, GRAPH_API.require_mailbox("calendar.read", CALENDAR_SCOPE)]
WriteMailbox = Annotated[Mailbox, GRAPH_API.require_mailbox("calendar.write", CALENDAR_SCOPE)]


class ViewWindow(ApiModel):
    start_date_time: AwareDatetime
    end_date_time: AwareDatetime


class ScheduleRequest(ApiModel):
    schedules: list[str] = Field(max_length=20)
    start_time: EventTime
    end_time: EventTime
    availability_view_interval: int = Field(default=30, ge=5, le=1440)


def _require_calendar(mailbox: Mailbox, calendar_id: str) -> None:
    if calendar_id not in mailbox.calendar.list_calendar_ids():
        raise create_not_found_error()


def _require_event(mailbox: Mailbox, calendar_id: str, event_id: str) -> Event:
    event = mailbox.calendar.events.get(event_id)
    if event is None or event.calendar_id != calendar_id:
        raise create_not_found_error()
    return event


def _build_calendar_resource(request: Request, mailbox: Mailbox, calendar_id: str) -> Json:
    meeting_providers = [] if mailbox.is_personal_account else ["teamsForBusiness"]
    resource = {
        "id": calendar_id,
        "name": calendar_id,
        "isDefaultCalendar": calendar_id == PRIMARY_CALENDAR_ID,
        "canEdit": calendar_id not in mailbox.calendar.read_only_calendar_ids,
        "owner": {"name": mailbox.address, "address": mailbox.address},
        "allowedOnlineMeetingProviders": meeting_providers,
        "defaultOnlineMeetingProvider": next(iter(meeting_providers), "unknown"),
    }
    return select_fields(request, resource)


def _find_original_event(mailbox: Mailbox, event: Event) -> Event | None:
    """Return the event that an identical request with the same `transactionId` created."""
    compared_fields = {"title", "start", "end", "attendees"}
    for original in mailbox.calendar.events.values():
        if event.transaction_id and original.transaction_id == event.transaction_id:
            if all(getattr(original, name) == getattr(event, name) for name in compared_fields):
                return original
            error = {"code": "ErrorDuplicateTransactionId", "@event.existingEventId": original.id}
            raise WireError(400, {"error": error})
    return None


def _crosses_other_occurrence(mailbox: Mailbox, event: Event, new_start: datetime) -> bool:
    first_date, last_date = sorted([event.start.date(), new_start.date()])
    return event.series_id is not None and any(
        first_date <= other.start.date() <= last_date
        for other in mailbox.calendar.events.values()
        if other.series_id == event.series_id and other is not event
    )


@router.get("/calendar")
async def get_default_calendar(request: Request, mailbox: ReadMailbox) -> Json:
    return _build_calendar_resource(request, mailbox, PRIMARY_CALENDAR_ID)


@router.get("/calendars")
async def list_calendars(request: Request, mailbox: ReadMailbox) -> Json:
    calendar_ids = mailbox.calendar.list_calendar_ids()
    return {"value": [_build_calendar_resource(request, mailbox, item) for item in calendar_ids]}


@router.get("/calendars/{calendar_id}/calendarView")
async def list_events(
    calendar_id: str, window: Annotated[ViewWindow, Query()], request: Request, mailbox: ReadMailbox
) -> Json:
    _require_calendar(mailbox, calendar_id)
    events = mailbox.calendar.list_events(calendar_id, window.start_date_time, window.end_date_time)
    start_index, end_index = get_page_bounds(request)
    page = events[start_index:end_index]
    resources = [build_event_resource(request, event, mailbox.address) for event in page]
    return build_page(request, resources, has_more=len(events) > end_index)


@router.get("/calendars/{calendar_id}/events/{event_id}")
async def get_event(
    calendar_id: str, event_id: str, request: Request, mailbox: ReadMailbox
) -> Json:
    event = _require_event(mailbox, calendar_id, event_id)
    return build_event_resource(request, event, mailbox.address)


@router.post("/calendars/{calendar_id}/events", status_code=201)
async def create_event(
    calendar_id: str, body: NewEvent, request: Request, mailbox: WriteMailbox
) -> Json:
    _require_calendar(mailbox, calendar_id)
    event = convert_new_event(body, calendar_id, mailbox.is_personal_account)
    if original := _find_original_event(mailbox, event):
        return build_event_resource(request, original, mailbox.address)
    mailbox.calendar.add_event(event)
    mailbox.calendar.notify_attendees("created", event)
    resource = build_event_resource(request, event, mailbox.address)
    # Exchange changes a new event's etag shortly after creating it.
    mailbox.calendar.update_event(event.id)
    return resource


@router.patch("/calendars/{calendar_id}/events/{event_id}")
async def update_event(
    calendar_id: str,
    event_id: str,
    body: EventPeriod,
    request: Request,
    mailbox: WriteMailbox,
    if_match: Annotated[str | None, Header()] = None,
) -> Json:
    event = _require_event(mailbox, calendar_id, event_id)
    if if_match not in (None, format_etag(event)):
        raise create_graph_error(412, "ErrorIrresolvableConflict")
    if _crosses_other_occurrence(mailbox, event, body.start.utc_time):
        raise create_graph_error(400, "ErrorOccurrenceCrossingBoundary")
    mailbox.calendar.update_event(event.id, start=body.start.utc_time, end=body.end.utc_time)
    # An attendee's edit changes only their own copy.
    if event.organizer is None:
        mailbox.calendar.notify_attendees("updated", event)
    return build_event_resource(request, event, mailbox.address)


@router.post("/calendar/getSchedule")
async def get_schedules(
    body: ScheduleRequest,
    mailbox: Annotated[Mailbox, GRAPH_API.require_mailbox("calendar.availability", CALENDAR_SCOPE)],
) -> Json:
    if mailbox.is_personal_account:
        raise create_graph_error(400, "ErrorInvalidRequest")
    duration = body.end_time.utc_time - body.start_time.utc_time
    if duration < timedelta(minutes=body.availability_view_interval):
        raise create_graph_error(400, "ErrorInvalidMergedFreeBusyInterval")
    if duration.days >= MAX_SCHEDULE_DAYS:
        raise create_graph_error(400, "ErrorTimeIntervalTooBig")
    return {"value": [_build_schedule(mailbox, address, body) for address in body.schedules]}


def _build_schedule(mailbox: Mailbox, address: str, body: ScheduleRequest) -> Json:
    window = (body.start_time.utc_time, body.end_time.utc_time)
    periods = mailbox.calendar.find_busy_periods(address, *window)
    if periods is None:
        return {"scheduleId": address, "error": {"responseCode": "ErrorMailRecipientNotFound"}}
    items = [
        {"status": "busy", "start": build_event_time(start), "end": build_event_time(end)}
        for start, end in periods
    ]
    return {"scheduleId": address, "scheduleItems": items}
