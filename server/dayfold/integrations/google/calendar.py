from collections.abc import Sequence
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
from dayfold.integrations.google import calendar_wire as wire
from dayfold.integrations.provider_api import (
    Model,
    ParameterValue,
    ProviderApi,
    build_path,
    omit_null_values,
)
from dayfold.integrations.provider_errors import (
    CalendarUnavailableError,
    DuplicateEventError,
    ProviderNotFoundError,
)

PRIMARY_CALENDAR_ID = "primary"
SECONDARY_CALENDAR_SUFFIX = "@group.calendar.google.com"
MEET_SOLUTION_TYPE = "hangoutsMeet"
PAGE_SIZE = 250
MAX_FREE_BUSY_ADDRESS_COUNT = 50


class GoogleCalendarClient:
    """Implements `CalendarClient`."""

    def __init__(self, api: ProviderApi) -> None:
        self._api = api

    async def list_events(self, window: TimeRange) -> list[ProviderEvent]:
        try:
            calendars = await self._list_calendars()
        except CalendarUnavailableError:
            # A Workspace administrator can disable Calendar and leave Gmail enabled.
            return []
        events: list[ProviderEvent | None] = []
        for calendar_id in _select_own_calendar_ids(calendars):
            items = await self._list_all_items(
                wire.Page[wire.Event],
                build_path("calendars", calendar_id, "events"),
                singleEvents="true",
                timeMin=window.start.isoformat(),
                timeMax=window.end.isoformat(),
            )
            events.extend(item.convert_to_event(calendar_id) for item in items)
        return [event for event in events if event is not None]

    async def fetch_event(self, calendar_id: str, event_id: str) -> ProviderEvent | None:
        path = build_path("calendars", calendar_id, "events", event_id)
        try:
            return (await self._api.fetch(wire.Event, "GET", path)).convert_to_event(calendar_id)
        except ProviderNotFoundError:
            return None

    async def create_event(self, event: NewEvent) -> ProviderEvent:
        event_id = event.idempotency_key.hex
        body: dict[str, object] = {
            "id": event_id,
            "summary": event.title,
            "attendees": [{"email": address} for address in event.attendee_addresses],
            **_serialize_period(event.period),
        }
        if event.has_meeting_link and await self._can_create_meeting_link():
            request = {"requestId": event_id, "conferenceSolutionKey": {"type": MEET_SOLUTION_TYPE}}
            body["conferenceData"] = {"createRequest": request}
        try:
            created = await self._api.fetch(
                wire.Event,
                "POST",
                build_path("calendars", PRIMARY_CALENDAR_ID, "events"),
                params={"sendUpdates": "all", "conferenceDataVersion": 1},
                json=body,
            )
        except DuplicateEventError:
            return require_event(await self.fetch_event(PRIMARY_CALENDAR_ID, event_id))
        return require_event(created.convert_to_event(PRIMARY_CALENDAR_ID))

    async def move_event(
        self, calendar_id: str, event_id: str, *, etag: str, period: TimeRange
    ) -> ProviderEvent:
        event = require_movable_event(await self.fetch_event(calendar_id, event_id))
        if event.period == period:
            return event
        moved = await self._api.fetch(
            wire.Event,
            "PATCH",
            build_path("calendars", calendar_id, "events", event_id),
            params={"sendUpdates": "all"},
            headers={"If-Match": etag},
            json=_serialize_period(period),
        )
        return require_event(moved.convert_to_event(calendar_id))

    async def fetch_availability(self, addresses: Sequence[str], window: TimeRange) -> Availability:
        fetch_batch = partial(self._fetch_availability_batch, window=window)
        return await fetch_availability_in_batches(
            addresses, MAX_FREE_BUSY_ADDRESS_COUNT, fetch_batch
        )

    async def _fetch_availability_batch(
        self, addresses: Sequence[str], window: TimeRange
    ) -> Availability:
        body = {
            "timeMin": window.start.isoformat(),
            "timeMax": window.end.isoformat(),
            "items": [{"id": address} for address in addresses],
        }
        response = await self._api.fetch(wire.FreeBusyResponse, "POST", "/freeBusy", json=body)
        return {
            address: calendar.list_busy_times() for address, calendar in response.calendars.items()
        }

    async def _list_calendars(self) -> list[wire.Calendar]:
        return await self._list_all_items(wire.Page[wire.Calendar], "/users/me/calendarList")

    async def _can_create_meeting_link(self) -> bool:
        return any(
            MEET_SOLUTION_TYPE in calendar.conference_properties.allowed_conference_solution_types
            for calendar in await self._list_calendars()
            if calendar.primary
        )

    async def _list_all_items(
        self, page_model: type[wire.Page[Model]], path: str, **parameters: ParameterValue
    ) -> list[Model]:
        items: list[Model] = []
        page_token = None
        while True:
            params = omit_null_values(maxResults=PAGE_SIZE, pageToken=page_token, **parameters)
            page = await self._api.fetch(page_model, "GET", path, params=params)
            items.extend(page.items)
            page_token = page.next_page_token
            if page_token is None:
                return items


def _select_own_calendar_ids(calendars: Sequence[wire.Calendar]) -> list[str]:
    """The `owner` role alone is not enough: a colleague can grant it on their own calendar."""
    own_address = next((calendar.id for calendar in calendars if calendar.primary), None)
    secondary_ids = [
        calendar.id
        for calendar in calendars
        if calendar.access_role == "owner"
        and calendar.id.endswith(SECONDARY_CALENDAR_SUFFIX)
        and calendar.data_owner in (None, own_address)
    ]
    return [PRIMARY_CALENDAR_ID, *secondary_ids]


def _serialize_period(period: TimeRange) -> dict[str, dict[str, str]]:
    return {
        "start": {"dateTime": period.start.isoformat()},
        "end": {"dateTime": period.end.isoformat()},
    }
