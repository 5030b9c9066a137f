"""The outbox handler that writes an accepted proposal to its calendar."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dayfold.accounts.access import get_account
from dayfold.accounts.connections import open_calendar
from dayfold.calendars.events import get_event
from dayfold.calendars.models import CalendarEvent, EventKind
from dayfold.calendars.sync import store_written_event, sync_all_calendars
from dayfold.context import Context
from dayfold.drafts.approval import release_draft
from dayfold.insights.models import ActionType
from dayfold.insights.service import record_time_saved
from dayfold.integrations.calendar import CalendarClient, NewEvent, ProviderEvent, TimeRange
from dayfold.integrations.provider_errors import (
    NotOrganizerError,
    ProviderNotFoundError,
)
from dayfold.outbox.handlers import AbandonReason
from dayfold.scheduling.failures import fail_proposal, find_failure_reason
from dayfold.scheduling.models import Proposal, ProposalFailureReason, ProposalStatus, ProposalType
from dayfold.scheduling.proposals import lock_proposal, publish_proposal_change
from dayfold.text import collapse_whitespace
from dayfold.users.jobs import REFRESH_PROPOSALS
from dayfold.users.models import User
from dayfold.users.service import get_user

# Covers the Undo delay and short retries of a proposal that was accepted just before its start.
MAX_LATENESS = timedelta(minutes=5)


async def apply_proposal(context: Context, proposal_id: UUID) -> None:
    """Re-read the calendars and, if the slot is still free, write the event."""
    proposal = await context.session.get(Proposal, proposal_id)
    if proposal is None or not proposal.is_being_applied:
        return
    user = await get_user(context, proposal.user_id)
    await sync_all_calendars(context, user)

    proposal = await lock_proposal(context, user.id, proposal_id)
    if not proposal.is_being_applied or await complete_if_written(context, proposal):
        return
    if proposal.new_start + MAX_LATENESS < context.get_now():
        await fail_proposal(context, user, proposal, ProposalFailureReason.START_PASSED)
    elif reason := await find_failure_reason(context, user, proposal):
        await fail_proposal(context, user, proposal, reason)
    else:
        await _write_proposal(context, user, proposal)


async def abandon_proposal(context: Context, proposal_id: UUID, _reason: AbandonReason) -> None:
    proposal = await context.session.get(Proposal, proposal_id)
    if proposal is None:
        return
    user = await get_user(context, proposal.user_id)
    proposal = await lock_proposal(context, user.id, proposal_id)
    if proposal.is_being_applied:
        await fail_proposal(context, user, proposal, ProposalFailureReason.CALENDAR_UNAVAILABLE)


async def complete_if_written(context: Context, proposal: Proposal) -> bool:
    """Complete `proposal` if the calendar holds the result of a write whose response was lost."""
    written_event = await _find_written_event(context, proposal)
    if written_event is not None:
        await _complete_proposal(context, proposal, written_event)
    return written_event is not None


async def _find_written_event(context: Context, proposal: Proposal) -> CalendarEvent | None:
    is_same_event = (
        CalendarEvent.id == proposal.event_id
        if proposal.type == ProposalType.MOVE
        else CalendarEvent.title == collapse_whitespace(proposal.title)
    )
    return await context.session.scalar(
        select(CalendarEvent).where(
            CalendarEvent.account_id == proposal.account_id,
            CalendarEvent.start == proposal.new_start,
            CalendarEvent.end == proposal.new_end,
            CalendarEvent.is_organizer,
            is_same_event,
        )
    )


async def _write_proposal(context: Context, user: User, proposal: Proposal) -> None:
    account = await get_account(context, user.id, proposal.account_id)
    event = await get_event(context, user.id, proposal.event_id) if proposal.event_id else None
    await context.commit()

    async with open_calendar(context, account) as calendar:
        if event:
            provider_event = await _move_event(calendar, event, proposal.period)
        else:
            provider_event = await _create_event(calendar, proposal)

    proposal = await lock_proposal(context, user.id, proposal.id)
    if provider_event is None:
        await fail_proposal(context, user, proposal, ProposalFailureReason.EVENT_CHANGED)
    else:
        written_event = await store_written_event(context, account, provider_event)
        await _complete_proposal(context, proposal, written_event)


async def _create_event(calendar: CalendarClient, proposal: Proposal) -> ProviderEvent:
    return await calendar.create_event(
        NewEvent(
            idempotency_key=proposal.id,
            title=proposal.title,
            period=proposal.period,
            attendee_addresses=[attendee.address for attendee in proposal.attendees],
            has_meeting_link=bool(proposal.attendees),
        )
    )


async def _move_event(
    calendar: CalendarClient, event: CalendarEvent, period: TimeRange
) -> ProviderEvent | None:
    """Return None if the event was deleted, moved elsewhere or given another organizer."""
    current = await calendar.fetch_event(event.calendar_id, event.provider_event_id)
    if current is None or current.period not in (TimeRange(event.start, event.end), period):
        return None
    try:
        return await calendar.move_event(
            event.calendar_id, event.provider_event_id, etag=current.etag, period=period
        )
    except (NotOrganizerError, ProviderNotFoundError):
        return None


async def _complete_proposal(context: Context, proposal: Proposal, event: CalendarEvent) -> None:
    if proposal.type != ProposalType.MOVE:
        is_focus = proposal.type == ProposalType.PROTECT
        event.kind = EventKind.FOCUS if is_focus else EventKind.MEETING
    proposal.status = ProposalStatus.ACCEPTED
    proposal.failure_reason = None
    proposal.applied_at = context.get_now()
    proposal.is_listed = False
    await record_time_saved(context, proposal.user_id, ActionType.SCHEDULE, [proposal.id])
    if proposal.reply_draft_id:
        await release_draft(context, proposal.reply_draft_id)
    publish_proposal_change(context, proposal)
    context.enqueue_job(REFRESH_PROPOSALS, proposal.user_id)
