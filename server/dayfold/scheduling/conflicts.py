"""Move proposals for events that overlap another event."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import or_, tuple_

from dayfold.accounts.access import list_writable_accounts
from dayfold.agents.configs import SchedulerConfig
from dayfold.agents.service import get_agent
from dayfold.calendars.events import list_events
from dayfold.calendars.models import CalendarEvent, EventKind
from dayfold.context import Context
from dayfold.integrations.calendar import TimeRange
from dayfold.local_time import get_local_date
from dayfold.scheduling.availability import build_slot_query
from dayfold.scheduling.models import Proposal, ProposalOrigin, ProposalStatus
from dayfold.scheduling.proposals import (
    ProposalTemplate,
    create_proposal,
    list_proposals,
    withdraw_proposals,
)
from dayfold.scheduling.slots import find_best_slot
from dayfold.scheduling.windows import DEFAULT_HORIZON, get_search_window
from dayfold.users.models import User
from dayfold.users.service import lock_user

# Limits a conflict between two recurring events to its next occurrences.
CONFLICT_HORIZON = timedelta(days=14)


@dataclass(frozen=True)
class Conflict:
    movable_event: CalendarEvent
    other_event: CalendarEvent


async def propose_conflict_moves(context: Context, user: User) -> None:
    """Propose a move for each new conflict, and withdraw the moves of resolved ones."""
    await lock_user(context, user.id)
    scheduler = await get_agent(context, user.id, SchedulerConfig)
    conflicts = await _list_conflicts(context, user) if scheduler.enabled else []
    await withdraw_proposals(
        context,
        user.id,
        Proposal.origin == ProposalOrigin.CONFLICT,
        Proposal.event_id.not_in([conflict.movable_event.id for conflict in conflicts]),
    )
    for conflict in conflicts:
        if not await _has_proposal(context, user, conflict):
            await _propose_move(context, user, conflict)


async def _list_conflicts(context: Context, user: User) -> list[Conflict]:
    now = context.get_now()
    events = await list_events(context, user, TimeRange(now, now + CONFLICT_HORIZON))
    busy_events = [event for event in events if event.is_busy and not event.is_all_day]
    writable_ids = {account.id for account in await list_writable_accounts(context, user)}
    conflicts = []
    for first, second in _generate_overlapping_pairs(busy_events):
        writable_events = [event for event in (first, second) if event.account_id in writable_ids]
        if event := _choose_movable_event(writable_events, now):
            conflicts.append(Conflict(event, second if event is first else first))
    return conflicts


def _generate_overlapping_pairs(
    events_by_start: Sequence[CalendarEvent],
) -> Iterator[tuple[CalendarEvent, CalendarEvent]]:
    for index, first in enumerate(events_by_start):
        for second in events_by_start[index + 1 :]:
            if second.start >= first.end:
                break
            if second.start < second.end:
                yield first, second


def _choose_movable_event(events: Sequence[CalendarEvent], now: datetime) -> CalendarEvent | None:
    """Choose the event whose move affects the fewest people.

    A personal event is never chosen: moving its entry does not move the appointment.
    """
    movable_events = [
        event
        for event in events
        if event.is_organizer and event.kind != EventKind.PERSONAL and event.start > now
    ]
    return min(movable_events, key=lambda event: len(event.attendees), default=None)


async def _has_proposal(context: Context, user: User, conflict: Conflict) -> bool:
    """Return whether a move of either event from its current time is open or was declined."""
    events = (conflict.movable_event, conflict.other_event)
    proposals = await list_proposals(
        context,
        user.id,
        tuple_(Proposal.event_id, Proposal.previous_start).in_(
            [(event.id, event.start) for event in events]
        ),
        or_(Proposal.is_listed, Proposal.status == ProposalStatus.DECLINED),
    )
    return bool(proposals)


async def _propose_move(context: Context, user: User, conflict: Conflict) -> None:
    event = conflict.movable_event
    template = ProposalTemplate.from_moved_event(event, ProposalOrigin.CONFLICT)
    template.conflicting_event_title = conflict.other_event.title
    window = get_search_window(get_local_date(event.start, user.zone), DEFAULT_HORIZON, user.zone)
    query = await build_slot_query(context, user, template, event.end - event.start, [window])
    slot = find_best_slot(query)

    # The availability request released the lock, so another worker may have proposed the move.
    await lock_user(context, user.id)
    if slot and not await _has_proposal(context, user, conflict):
        await create_proposal(context, template, slot)
