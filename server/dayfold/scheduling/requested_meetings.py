"""Resolves a `MeetingRequest` against the user's calendars and the thread's earlier offer."""

from dataclasses import dataclass
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from dayfold.agents.configs import SchedulerConfig
from dayfold.calendars.events import list_events
from dayfold.calendars.models import CalendarEvent
from dayfold.calendars.sync_window import get_sync_window
from dayfold.calendars.time_ranges import get_duration
from dayfold.context import Context
from dayfold.integrations.calendar import TimeRange
from dayfold.local_time import get_local_date
from dayfold.mail.models import Message
from dayfold.scheduling import request_constraints as constraints
from dayfold.scheduling.meeting_request import MeetingIntent, MeetingRequest
from dayfold.scheduling.models import Proposal, ProposalOrigin, ProposalType
from dayfold.scheduling.proposals import ProposalTemplate, list_proposals
from dayfold.scheduling.schemas import MAX_TITLE_LENGTH
from dayfold.scheduling.search import DEFAULT_TITLES
from dayfold.text import normalize_line
from dayfold.users.models import User


@dataclass(frozen=True)
class RequestedMeeting:
    template: ProposalTemplate
    # The event to move, which the user may or may not organize.
    event: CalendarEvent | None
    duration: timedelta
    # The exact times that the sender names, in their order.
    periods: list[TimeRange]
    first_date: date
    windows: list[TimeRange]


async def resolve_request(
    context: Context, user: User, message: Message, request: MeetingRequest, config: SchedulerConfig
) -> RequestedMeeting | None:
    """Return None if the request's time zone, dates or event cannot be checked."""
    zone = constraints.get_request_zone(request, user.zone)
    if zone is None:
        return None
    today = get_local_date(context.get_now(), zone)
    if constraints.is_beyond_sync_window(request, today):
        return None

    offers = await list_proposals(
        context,
        user.id,
        Proposal.thread_id == message.thread_id,
        Proposal.origin == ProposalOrigin.OFFER,
    )
    offer = offers[0] if offers else None
    event = await _find_event(context, user, message, request, offer, zone)
    if event:
        template = ProposalTemplate.from_moved_event(event, ProposalOrigin.MAIL)
        duration = event.end - event.start
    elif request.intent == MeetingIntent.BOOK or (offer and offer.type == ProposalType.BOOK):
        template = _describe_new_meeting(message, offer.title if offer else request.title)
        duration = constraints.get_requested_duration(request) or (
            get_duration(offer.period) if offer else timedelta(minutes=config.duration_minutes)
        )
    else:
        return None
    template.thread_id = message.thread_id
    template.message_id = message.id

    offered_starts = [offer.new_start for offer in offers]
    starts = constraints.list_requested_starts(request, offered_starts, today, zone)
    # A sender who asks for a move without naming a day cannot make the event's own day.
    default_date = get_local_date(event.start, zone) + timedelta(days=1) if event else today
    first_date = constraints.get_first_date(request, default_date, today)
    return RequestedMeeting(
        template=template,
        event=event,
        duration=duration,
        periods=[TimeRange(start, start + duration) for start in starts],
        first_date=first_date,
        windows=constraints.list_requested_windows(request, first_date, zone),
    )


async def _find_event(
    context: Context,
    user: User,
    message: Message,
    request: MeetingRequest,
    offer: Proposal | None,
    zone: ZoneInfo,
) -> CalendarEvent | None:
    if offer and offer.event_id:
        return await context.session.get(CalendarEvent, offer.event_id)
    if request.intent != MeetingIntent.MOVE:
        return None
    now = context.get_now()
    events = await list_events(context, user, TimeRange(now, get_sync_window(now, user.zone).end))
    return constraints.match_event(events, message, request, zone)


def _describe_new_meeting(message: Message, title: str) -> ProposalTemplate:
    clean_title = normalize_line(title[:MAX_TITLE_LENGTH])
    return ProposalTemplate(
        user_id=message.user_id,
        account_id=message.account_id,
        type=ProposalType.BOOK,
        origin=ProposalOrigin.MAIL,
        title=clean_title or DEFAULT_TITLES[ProposalType.BOOK],
        # Like the recipients of a reply, attendees come from headers and never from the AI.
        attendees=message.reply_to or [message.sender],
    )
