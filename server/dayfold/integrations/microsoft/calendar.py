from collections.abc import Sequence
from datetime import datetime
from functools import partial

from dayfold.integrations.calendar import (
    Availability,
    NewEvent,
    ProviderEvent,
    TimeRange,
    fetch_availability_in_batches,
    require_event,
    require_movable_event,
)
from dayfold.integrations.microsoft import calendar_wire as wire
from dayfold.integrations.microsoft.odata import Page, format_timestamp, list_all_items
from dayfold.integrations.provider_api import ParameterValue, ProviderApi, build_path
from dayfold.integrations.provider_errors import (
    DuplicateEventError,
    ProviderAuthorizationError,
    ProviderError,
    ProviderNotFoundError,
    TransientProviderError,
)

MEETING_PROVIDER = "teamsForBusiness"
PAGE_SIZE = 250
MAX_SCHEDULE_ADDRESS_COUNT = 20
# Graph refuses a window shorter than this interval, whose default is 30 minutes.
AVAILABILITY_INTERVAL_MINUTES = 5


class GraphCalendarClient:
    """Implements `CalendarClient`."""

    def __init__(self, api: ProviderApi) -> None:
        self._api = api

    async def list_events(self, window: TimeRange) -> list[ProviderEvent]:
        params: dict[str, ParameterValue] = {
            "startDateTime": format_timestamp(window.start),
            "endDateTime": format_timestamp(window.end),
            "$select": wire.EVENT_FIELDS,
            "$top": PAGE_SIZE,
        }
        calendars = await list_all_items(self._api, Page[wire.Calendar], "/me/calendars")
        events: list[ProviderEvent | None] = []
        for calendar_id in _select_own_calendar_ids(calendars):
            path = build_path("me", "calendars", calendar_id, "calendarView")
            items = await list_all_items(self._api, Page[wire.Event], path, params=params)
            events.extend(item.convert_to_event(calendar_id) for item in items)
        return [event for event in events if event is not None]

    async def fetch_event(self, calendar_id: str, event_id: str) -> ProviderEvent | None:
        path = build_path("me", "calendars", calendar_id, "events", event_id)
        try:
            return (await self._api.fetch(wire.Event, "GET", path)).convert_to_event(calendar_id)
        except ProviderNotFoundError:
            return None

    async def create_event(self, event: NewEvent) -> ProviderEvent:
        calendar = await self._api.fetch(wire.Calendar, "GET", "/me/calendar")
        body: dict[str, object] = {
            "transactionId": str(event.idempotency_key),
            "subject": event.title,
            "showAs": "busy",
            "start": _serialize_time(event.period.start),
            "end": _serialize_time(event.period.end),
            "attendees": [
                {"type": "required", "emailAddress": {"address": address}}
                for address in event.attendee_addresses
            ],
        }
        if event.has_meeting_link and MEETING_PROVIDER in calendar.allowed_online_meeting_providers:
            body.update(isOnlineMeeting=True, onlineMeetingProvider=MEETING_PROVIDER)
        path = build_path("me", "calendars", calendar.id, "events")
        try:
            created = await self._api.fetch(wire.Event, "POST", path, json=body)
        except DuplicateEventError as error:
            if error.existing_event_id is None:
                raise
            return require_event(await self.fetch_event(calendar.id, error.existing_event_id))
        return require_event(created.convert_to_event(calendar.id))

    async def move_event(
        self, calendar_id: str, event_id: str, *, etag: str, period: TimeRange
    ) -> ProviderEvent:
        event = require_movable_event(await self.fetch_event(calendar_id, event_id))
        if event.period == period:
            return event
        moved = await self._api.fetch(
            wire.Event,
            "PATCH",
            build_path("me", "calendars", calendar_id, "events", event_id),
            headers={"If-Match": etag},
            json={"start": _serialize_time(period.start), "end": _serialize_time(period.end)},
        )
        return require_event(moved.convert_to_event(calendar_id))

    async def fetch_availability(self, addresses: Sequence[str], window: TimeRange) -> Availability:
        fetch_batch = partial(self._fetch_availability_batch, window=window)
        return await fetch_availability_in_batches(
            addresses, MAX_SCHEDULE_ADDRESS_COUNT, fetch_batch
        )

    async def _fetch_availability_batch(
        self, addresses: Sequence[str], window: TimeRange
    ) -> Availability:
        path = "/me/calendar/getSchedule"
        body = {
            "schedules": list(addresses),
            "startTime": _serialize_time(window.start),
            "endTime": _serialize_time(window.end),
            "availabilityViewInterval": AVAILABILITY_INTERVAL_MINUTES,
        }
        try:
            page = await self._api.fetch(Page[wire.Schedule], "POST", path, json=body)
        except (TransientProviderError, ProviderAuthorizationError):
            raise
        except ProviderError:
            # Graph refuses personal accounts and windows of 62 days or more.
            return {}
        return {schedule.schedule_id: schedule.list_busy_times() for schedule in page.value}


def _select_own_calendar_ids(calendars: Sequence[wire.Calendar]) -> list[str]:
    """Holiday and birthday calendars are read-only; shared ones have another owner."""
    own_addresses = {
        calendar.owner.address.lower() for calendar in calendars if calendar.is_default_calendar
    }
    return [
        calendar.id
        for calendar in calendars
        if calendar.can_edit and calendar.owner.address.lower() in own_addresses
    ]


def _serialize_time(timestamp: datetime) -> dict[str, str]:
    return {"dateTime": format_timestamp(timestamp).removesuffix("Z"), "timeZone": "UTC"}
