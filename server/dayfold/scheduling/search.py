"""Find a time: up to three alternatives for a new meeting, a focus block or a move."""

from datetime import date, timedelta

from dayfold.accounts.access import get_account, list_own_addresses, require_writable_account
from dayfold.agents.configs import FocusConfig, SchedulerConfig
from dayfold.agents.service import get_agent
from dayfold.billing.limits import require_scheduling
from dayfold.calendars.events import get_event
from dayfold.calendars.local_ranges import convert_dates_to_range
from dayfold.calendars.occurrences import list_forbidden_periods
from dayfold.calendars.schemas import RescheduleMode
from dayfold.calendars.time_ranges import clip_ranges
from dayfold.calendars.views import get_reschedule_mode
from dayfold.context import Context
from dayfold.errors import InvalidRequestError
from dayfold.local_time import get_local_date
from dayfold.mail.addresses import Participant, is_own_address
from dayfold.rate_limits import RateLimit, enforce_rate_limit
from dayfold.scheduling.availability import build_slot_query, get_default_account
from dayfold.scheduling.errors import DateCrossesOccurrenceError, EventNotMovableError
from dayfold.scheduling.models import Proposal, ProposalOrigin, ProposalType
from dayfold.scheduling.no_slot import explain_missing_slot
from dayfold.scheduling.proposals import ProposalTemplate, create_proposal, withdraw_proposals
from dayfold.scheduling.schemas import (
    FindTimesRequest,
    FindTimesResponse,
    NoSlotReason,
    NoSlotResponse,
    ProposalResponse,
)
from dayfold.scheduling.slot_query import SlotQuery
from dayfold.scheduling.slots import find_earliest_slot, find_slots
from dayfold.scheduling.validation import (
    validate_focus_duration,
    validate_meeting_duration,
    validate_search_date,
)
from dayfold.scheduling.windows import DEFAULT_HORIZON, EXTENDED_HORIZON, get_search_window
from dayfold.users.models import User
from dayfold.users.service import lock_user

SEARCH_RATE_LIMIT = RateLimit("slot_search", max_count=120, window_seconds=60)
DEFAULT_TITLES = {ProposalType.BOOK: "Meeting", ProposalType.PROTECT: "Focus time"}


async def find_times(context: Context, user: User, request: FindTimesRequest) -> FindTimesResponse:
    started_at = context.get_now()
    await require_scheduling(context, user.id)
    await enforce_rate_limit(context, SEARCH_RATE_LIMIT, str(user.id))
    if request.date:
        validate_search_date(request.date, get_local_date(started_at, user.zone))
    if request.type == ProposalType.MOVE:
        template, duration = await _describe_move(context, user, request)
    else:
        duration = await _get_duration(context, user, request)
        template = await _describe_new_event(context, user, request)
    await require_writable_account(
        context, await get_account(context, user.id, template.account_id)
    )

    default_start = max(started_at, template.previous_start or started_at)
    first_date = request.date or get_local_date(default_start, user.zone)
    horizon = timedelta() if request.date else DEFAULT_HORIZON
    window = get_search_window(first_date, horizon, user.zone)
    query = await build_slot_query(context, user, template, duration, [window])

    await lock_user(context, user.id)
    proposals = [
        await create_proposal(context, template, slot, is_listed=False)
        for slot in find_slots(query)
    ]
    if not proposals:
        return await build_empty_response(context, user, template, query, first_date)
    for proposal in proposals:
        proposal.created_at = started_at
    return build_response(proposals)


async def withdraw_alternatives(context: Context, chosen_proposal: Proposal) -> None:
    """Withdraw the other results of the same search, which share their `created_at`."""
    await withdraw_proposals(
        context,
        chosen_proposal.user_id,
        Proposal.origin == ProposalOrigin.SEARCH,
        ~Proposal.is_listed,
        Proposal.created_at == chosen_proposal.created_at,
    )


def build_response(proposals: list[Proposal]) -> FindTimesResponse:
    items = [ProposalResponse.model_validate(proposal) for proposal in proposals]
    return FindTimesResponse(items=items, next_cursor=None, no_slot=None)


async def build_empty_response(
    context: Context, user: User, template: ProposalTemplate, query: SlotQuery, day: date
) -> FindTimesResponse:
    """Explain why `query` found nothing on `day`, and name the next date that has a slot."""
    window = get_search_window(day, EXTENDED_HORIZON, user.zone)
    later_template = template.model_copy(update={"due_at": None})
    later_query = await build_slot_query(context, user, later_template, query.duration, [window])
    later_slot = find_earliest_slot(later_query)
    next_date = get_local_date(later_slot.period.start, user.zone) if later_slot else None
    reason, name = (
        (NoSlotReason.DUE_TOO_SOON, None) if template.due_at else explain_missing_slot(query, day)
    )
    no_slot = NoSlotResponse(date=day, reason=reason, name=name, next_available_date=next_date)
    return FindTimesResponse(items=[], next_cursor=None, no_slot=no_slot)


async def _describe_move(
    context: Context, user: User, request: FindTimesRequest
) -> tuple[ProposalTemplate, timedelta]:
    if request.event_id is None:
        raise InvalidRequestError("eventId is required when type is move")
    event = await get_event(context, user.id, request.event_id)
    if get_reschedule_mode(event, context.get_now()) != RescheduleMode.MOVE:
        raise EventNotMovableError(f"Event {event.id} is over, all-day or has another organizer")
    if request.date:
        day = convert_dates_to_range(request.date, request.date, user.zone)
        if clip_ranges(await list_forbidden_periods(context, event, user.zone), day):
            raise DateCrossesOccurrenceError(
                f"date must be between the adjacent occurrences of event {event.id}, "
                f"got {request.date}"
            )
    return ProposalTemplate.from_moved_event(event, ProposalOrigin.SEARCH), event.end - event.start


async def _describe_new_event(
    context: Context, user: User, request: FindTimesRequest
) -> ProposalTemplate:
    own_addresses = await list_own_addresses(context, user.id)
    attendees_by_address = {
        invitee.address: Participant.model_validate(invitee)
        for invitee in request.attendees
        if request.type == ProposalType.BOOK and not is_own_address(invitee.address, own_addresses)
    }
    return ProposalTemplate(
        user_id=user.id,
        account_id=request.account_id or (await get_default_account(context, user)).id,
        type=request.type,
        origin=ProposalOrigin.SEARCH,
        title=request.title or DEFAULT_TITLES[request.type],
        attendees=list(attendees_by_address.values()),
    )


async def _get_duration(context: Context, user: User, request: FindTimesRequest) -> timedelta:
    minutes = request.duration_minutes
    if request.type == ProposalType.PROTECT:
        if minutes is None:
            minutes = (await get_agent(context, user.id, FocusConfig)).config.block_minutes
        validate_focus_duration(minutes)
    else:
        if minutes is None:
            minutes = (await get_agent(context, user.id, SchedulerConfig)).config.duration_minutes
        validate_meeting_duration(minutes)
    return timedelta(minutes=minutes)
