"""Events as the API returns them."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from dayfold.calendars.events import list_events
from dayfold.calendars.local_ranges import convert_dates_to_range
from dayfold.calendars.models import CalendarEvent
from dayfold.calendars.schemas import EventResponse, RescheduleMode
from dayfold.context import Context
from dayfold.users.models import User


async def list_day_events(context: Context, user: User, day: date) -> list[EventResponse]:
    """List the timed and all-day events that touch `day` in the user's time zone."""
    events = await list_events(context, user, convert_dates_to_range(day, day, user.zone))
    now = context.get_now()
    return [_build_event_response(event, user.zone, now) for event in events]


def get_reschedule_mode(event: CalendarEvent, now: datetime) -> RescheduleMode | None:
    if event.is_all_day or event.end <= now:
        return None
    if event.is_organizer:
        return RescheduleMode.MOVE
    return RescheduleMode.ASK_ORGANIZER if event.other_organizer else None


def _build_event_response(event: CalendarEvent, zone: ZoneInfo, now: datetime) -> EventResponse:
    period = event.get_period(zone)
    return EventResponse(
        id=event.id,
        account_id=event.account_id,
        provider_event_id=event.provider_event_id,
        title=event.title,
        location=event.location,
        start=period.start,
        end=period.end,
        is_all_day=event.is_all_day,
        is_busy=event.is_busy,
        kind=event.kind,
        attendees=event.attendees,
        join_url=event.join_url,
        reschedule_mode=get_reschedule_mode(event, now),
    )
