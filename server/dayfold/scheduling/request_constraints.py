"""Converts the untrusted values of a `MeetingRequest` to ranges and an event. All pure."""

import re
from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dayfold.calendars.local_ranges import (
    convert_dates_to_range,
    convert_hours_to_range,
    list_dates,
)
from dayfold.calendars.models import CalendarEvent
from dayfold.calendars.sync_window import FUTURE_DAY_COUNT
from dayfold.integrations.calendar import TimeRange
from dayfold.local_time import convert_local_time_to_utc, get_local_date
from dayfold.mail.models import Message
from dayfold.scheduling.meeting_request import MeetingRequest
from dayfold.scheduling.validation import MAX_MEETING_MINUTES, MIN_MEETING_MINUTES
from dayfold.scheduling.windows import DEFAULT_HORIZON, EXTENDED_HORIZON
from dayfold.users.errors import InvalidTimeZoneError
from dayfold.users.time_zones import normalize_time_zone

# The share of an event title's words that a message must contain to name that event.
MIN_TITLE_MATCH = 0.5


def get_request_zone(request: MeetingRequest, default_zone: ZoneInfo) -> ZoneInfo | None:
    """Return the zone of the request's times, or None if it names an unknown zone."""
    if not request.time_zone:
        return default_zone
    try:
        return ZoneInfo(normalize_time_zone(request.time_zone))
    except InvalidTimeZoneError:
        return None


def is_beyond_sync_window(request: MeetingRequest, today: date) -> bool:
    dates = [start.date() for start in request.starts] + [request.first_date or today]
    return max(dates) > today + timedelta(days=FUTURE_DAY_COUNT)


def get_requested_duration(request: MeetingRequest) -> timedelta | None:
    minutes = request.duration_minutes
    if minutes is None or not MIN_MEETING_MINUTES <= minutes <= MAX_MEETING_MINUTES:
        return None
    return timedelta(minutes=minutes)


def list_requested_starts(
    request: MeetingRequest, offered_starts: Sequence[datetime], today: date, zone: ZoneInfo
) -> list[datetime]:
    """List the starts that the sender names or, without any, the offered start they pick."""
    if request.starts:
        future_starts = [start for start in request.starts if start.date() >= today]
        return [convert_local_time_to_utc(start, zone) for start in future_starts]
    if request.chosen_option and 1 <= request.chosen_option <= len(offered_starts):
        return [offered_starts[request.chosen_option - 1]]
    return []


def get_first_date(request: MeetingRequest, default_date: date, today: date) -> date:
    start_dates = [start.date() for start in request.starts]
    return max(today, request.first_date or min(start_dates, default=default_date))


def list_requested_windows(
    request: MeetingRequest, first_date: date, zone: ZoneInfo
) -> list[TimeRange]:
    """List the ranges that suit the sender, such as each morning of next week."""
    last_date = request.last_date or first_date + DEFAULT_HORIZON
    last_date = min(max(last_date, first_date), first_date + EXTENDED_HORIZON)
    if request.earliest_time is None and request.latest_time is None:
        return [convert_dates_to_range(first_date, last_date, zone)]
    start, end = request.earliest_time or time.min, request.latest_time or time(23, 59)
    return [
        convert_hours_to_range(day, start, end, zone) for day in list_dates(first_date, last_date)
    ]


def match_event(
    events: Sequence[CalendarEvent], message: Message, request: MeetingRequest, zone: ZoneInfo
) -> CalendarEvent | None:
    """Find the meeting that the sender attends and asks to move, unless that is ambiguous."""
    candidates = [
        event
        for event in events
        if not event.is_all_day
        and any(attendee.address == message.sender_address for attendee in event.other_attendees)
        and request.original_date in (None, get_local_date(event.start, zone))
    ]
    if len({event.title for event in candidates}) == 1:
        return candidates[0]

    message_words = _split_words(f"{request.title} {message.subject}")

    def get_title_match(event: CalendarEvent) -> float:
        title_words = _split_words(event.title)
        return len(title_words & message_words) / max(len(title_words), 1)

    named_events = [event for event in candidates if get_title_match(event) >= MIN_TITLE_MATCH]
    return max(named_events, key=get_title_match, default=None)


def _split_words(text: str) -> set[str]:
    return set(re.findall(r"\w+", text.casefold()))
