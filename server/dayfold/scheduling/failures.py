"""Detects that a proposal can no longer be applied, and offers the next slot."""

from dayfold.agents.configs import FocusConfig
from dayfold.agents.service import get_agent
from dayfold.billing.limits import get_limits
from dayfold.calendars.models import CalendarEvent
from dayfold.calendars.time_ranges import clip_ranges, get_duration, has_overlap
from dayfold.context import Context
from dayfold.integrations.calendar import TimeRange
from dayfold.local_time import get_local_date
from dayfold.scheduling.availability import build_slot_query, load_busy_times
from dayfold.scheduling.models import (
    Proposal,
    ProposalFailureReason,
    ProposalOrigin,
    ProposalStatus,
    ProposalType,
)
from dayfold.scheduling.proposals import (
    ProposalTemplate,
    create_proposal,
    lock_proposal,
    publish_proposal_change,
)
from dayfold.scheduling.replies import cancel_reply, request_reply, withdraw_reply
from dayfold.scheduling.slots import find_earliest_slot
from dayfold.scheduling.windows import EXTENDED_HORIZON, get_focus_window
from dayfold.scheduling.work_schedule import get_work_schedule
from dayfold.users.models import User


async def find_failure_reason(
    context: Context, user: User, proposal: Proposal
) -> ProposalFailureReason | None:
    """Check `proposal` against the stored calendars and the user's current working hours."""
    if proposal.type == ProposalType.MOVE and await _has_event_changed(context, proposal):
        return ProposalFailureReason.EVENT_CHANGED
    busy_times = await load_busy_times(
        context,
        user,
        proposal.period,
        ignored_event_id=proposal.event_id,
        ignored_proposal_id=proposal.id,
    )
    is_taken = any(has_overlap(busy_time.period, proposal.period) for busy_time in busy_times)
    if is_taken or not get_work_schedule(user).contains_period(proposal.period):
        return ProposalFailureReason.SLOT_TAKEN
    return None


async def fail_proposal(
    context: Context, user: User, proposal: Proposal, reason: ProposalFailureReason
) -> Proposal | None:
    """Record that nothing was written, and return the replacement for a taken slot."""
    proposal.status = ProposalStatus.FAILED
    proposal.failure_reason = reason
    proposal.is_listed = True
    proposal.apply_at = None
    publish_proposal_change(context, proposal)
    await cancel_reply(context, proposal)
    if not proposal.can_accept:
        await withdraw_reply(context, proposal)
    if reason == ProposalFailureReason.SLOT_TAKEN:
        return await propose_next_slot(context, user, proposal)
    return None


async def propose_next_slot(context: Context, user: User, proposal: Proposal) -> Proposal | None:
    """Replace the closed `proposal` with the first free slot after its start. May commit."""
    if not (await get_limits(context, user.id)).has_scheduling:
        return None
    query = await build_slot_query(
        context,
        user,
        ProposalTemplate.model_validate(proposal),
        get_duration(proposal.period),
        await _list_later_windows(context, user, proposal),
    )
    slot = find_earliest_slot(query)
    proposal = await lock_proposal(context, user.id, proposal.id)
    if slot is None or proposal.status == ProposalStatus.DECLINED:
        return None

    proposal.is_listed = False
    template = ProposalTemplate.model_validate(proposal)
    template.taken_start = proposal.new_start
    replacement = await create_proposal(context, template, slot)
    await request_reply(context, user, replacement)
    return replacement


async def _has_event_changed(context: Context, proposal: Proposal) -> bool:
    if proposal.event_id is None:
        return True
    event = await context.session.get(CalendarEvent, proposal.event_id, populate_existing=True)
    previous_times = (proposal.previous_start, proposal.previous_end)
    return event is None or (event.start, event.end) != previous_times


async def _list_later_windows(context: Context, user: User, proposal: Proposal) -> list[TimeRange]:
    later_range = TimeRange(proposal.new_start, proposal.new_start + EXTENDED_HORIZON)
    if proposal.origin != ProposalOrigin.FOCUS_GOAL:
        return [later_range]
    # Focus Protector chooses the other days itself.
    day = get_local_date(proposal.new_start, user.zone)
    config = (await get_agent(context, user.id, FocusConfig)).config
    return clip_ranges([get_focus_window(config, day, user.zone)], later_range)
