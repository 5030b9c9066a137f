"""Loads the inputs of a slot search: busy time, agent settings and attendees' availability."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import structlog

from dayfold.accounts.access import get_account, is_account_writable, list_writable_accounts
from dayfold.accounts.connections import open_calendar
from dayfold.accounts.models import MailAccount
from dayfold.agents.configs import SchedulerConfig
from dayfold.agents.service import get_agent
from dayfold.calendars.events import list_events
from dayfold.calendars.models import CalendarEvent, EventKind
from dayfold.calendars.occurrences import list_forbidden_periods
from dayfold.calendars.sync_window import get_sync_window
from dayfold.calendars.time_ranges import clip_ranges, pad_range, subtract_ranges
from dayfold.context import Context
from dayfold.integrations.calendar import TimeRange
from dayfold.integrations.provider_errors import ProviderError
from dayfold.scheduling.errors import CalendarRequiredError
from dayfold.scheduling.models import Proposal, ProposalOrigin, ProposalStatus, ProposalType
from dayfold.scheduling.proposals import ProposalTemplate, list_proposals
from dayfold.scheduling.slot_query import BusyTime, SlotQuery
from dayfold.scheduling.work_schedule import get_work_schedule
from dayfold.users.models import User

# Buffers and rationales depend on events around the windows, up to the whole day.
CONTEXT_MARGIN = timedelta(days=1)
# A slot that starts sooner would expire before the user could accept it.
MIN_NOTICE = timedelta(minutes=5)

logger = structlog.get_logger()


async def get_default_account(context: Context, user: User) -> MailAccount:
    accounts = await list_writable_accounts(context, user)
    if not accounts:
        raise CalendarRequiredError("Scheduling requires a connected account that is not paused")
    return accounts[0]


async def load_busy_times(
    context: Context,
    user: User,
    window: TimeRange,
    *,
    ignored_event_id: UUID | None = None,
    ignored_proposal_id: UUID | None = None,
) -> list[BusyTime]:
    """Load the busy events of every account, and the accepted slots that are not yet written."""
    # Proposals are read first, so one that is applied between the reads is seen as an event.
    proposals = await list_proposals(
        context, user.id, Proposal.is_listed.expression, Proposal.status == ProposalStatus.ACCEPTED
    )
    busy_times = [
        BusyTime(proposal.period, proposal.title, is_meeting=bool(proposal.attendees))
        for proposal in proposals
        if proposal.id != ignored_proposal_id
    ]
    for event in await list_events(context, user, window):
        if event.is_busy and event.id != ignored_event_id:
            is_meeting = event.kind == EventKind.MEETING
            period = event.get_period(user.zone)
            busy_times.append(BusyTime(period, event.title, is_meeting, event.is_all_day))
    return busy_times


async def build_slot_query(
    context: Context,
    user: User,
    template: ProposalTemplate,
    duration: timedelta,
    windows: Sequence[TimeRange],
    *,
    is_exact: bool = False,
) -> SlotQuery:
    """Build the search within `windows`. Commits if `template` has attendees.

    With `is_exact`, each window is a time that the sender named, which may overlap other
    proposals and the moved event's current time.
    """
    now = context.get_now()
    config = (await get_agent(context, user.id, SchedulerConfig)).config
    is_focus = template.type == ProposalType.PROTECT
    notice = max(MIN_NOTICE, timedelta(hours=0 if is_focus else config.notice_hours))
    synced_until = get_sync_window(now, user.zone).end
    bookable_range = TimeRange(now + notice, min(synced_until, template.due_at or synced_until))
    excluded_periods = [] if is_exact else await _list_excluded_periods(context, template)
    if template.event_id and (event := await context.session.get(CalendarEvent, template.event_id)):
        excluded_periods += await list_forbidden_periods(context, event, user.zone)
    span = TimeRange(
        min((window.start for window in windows), default=now),
        max((window.end for window in windows), default=now),
    )
    query = SlotQuery(
        schedule=get_work_schedule(user),
        now=now,
        windows=[
            remainder
            for window in clip_ranges(windows, bookable_range)
            for remainder in subtract_ranges(window, excluded_periods)
        ],
        duration=duration,
        busy_times=await load_busy_times(
            context, user, pad_range(span, CONTEXT_MARGIN), ignored_event_id=template.event_id
        ),
        buffer=timedelta(minutes=config.buffer_minutes),
        is_focus=is_focus,
    )
    if template.attendees and query.windows:
        return await _add_attendee_availability(context, template, query, span)
    return query


async def _list_excluded_periods(context: Context, template: ProposalTemplate) -> list[TimeRange]:
    """List the times that are free but not worth proposing."""
    periods = []
    if template.previous_start and template.previous_end:
        periods.append(TimeRange(template.previous_start, template.previous_end))
    # A search may take any free time, and Focus Protector plans again around other proposals.
    if template.origin != ProposalOrigin.SEARCH:
        other_proposals = await list_proposals(
            context,
            template.user_id,
            Proposal.status == ProposalStatus.PENDING,
            Proposal.origin.not_in([ProposalOrigin.SEARCH, ProposalOrigin.FOCUS_GOAL]),
        )
        # Moves of one event replace each other, so they do not compete for a slot.
        periods.extend(
            proposal.period
            for proposal in other_proposals
            if proposal.event_id is None or proposal.event_id != template.event_id
        )
    return periods


async def _add_attendee_availability(
    context: Context, template: ProposalTemplate, query: SlotQuery, span: TimeRange
) -> SlotQuery:
    account = await get_account(context, template.user_id, template.account_id)
    if not await is_account_writable(context, account):
        return query
    await context.commit()
    addresses = [attendee.address for attendee in template.attendees]
    try:
        async with open_calendar(context, account) as calendar:
            periods_by_address = await calendar.fetch_availability(addresses, span)
    except ProviderError as error:
        logger.warning("attendee_availability_failed", reason=str(error))
        return query
    known_periods = [periods for periods in periods_by_address.values() if periods is not None]
    return replace(
        query,
        attendee_busy_periods=[period for periods in known_periods for period in periods],
        is_attendee_availability_known=len(known_periods) == len(addresses),
    )
