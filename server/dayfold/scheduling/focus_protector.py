"""Focus Protector: proposes blocks, at most one a day, until the weekly goal is covered."""

from datetime import date, datetime, timedelta
from itertools import groupby

from dayfold.accounts.access import list_writable_accounts
from dayfold.agents.configs import FocusConfig
from dayfold.agents.service import get_agent
from dayfold.calendars.events import list_events
from dayfold.calendars.local_ranges import convert_dates_to_range, list_dates
from dayfold.calendars.models import EventKind
from dayfold.calendars.time_ranges import (
    clip_ranges,
    contains_range,
    get_duration,
    has_overlap,
    sum_durations,
)
from dayfold.context import Context
from dayfold.integrations.calendar import TimeRange
from dayfold.local_time import get_local_date, get_week_start
from dayfold.scheduling.availability import build_slot_query, get_default_account
from dayfold.scheduling.models import Proposal, ProposalOrigin, ProposalStatus, ProposalType
from dayfold.scheduling.proposals import (
    ProposalTemplate,
    create_proposal,
    list_proposals,
    withdraw_proposals,
)
from dayfold.scheduling.search import DEFAULT_TITLES
from dayfold.scheduling.slots import find_best_slot
from dayfold.scheduling.windows import get_focus_window
from dayfold.scheduling.work_schedule import get_work_schedule
from dayfold.users.models import User
from dayfold.users.service import lock_user

IS_FOCUS_GOAL = Proposal.origin == ProposalOrigin.FOCUS_GOAL


async def propose_focus_blocks(context: Context, user: User) -> None:
    """Keep or add the proposals that the goal needs, and withdraw the others."""
    await lock_user(context, user.id)
    writable_ids = [account.id for account in await list_writable_accounts(context, user)]
    is_unwritable = Proposal.account_id.not_in(writable_ids)
    await withdraw_proposals(context, user.id, IS_FOCUS_GOAL, is_unwritable)

    agent = await get_agent(context, user.id, FocusConfig)
    proposals = []
    if agent.enabled:
        days = _list_plannable_days(user, agent.config, context.get_now())
        for _, week_days in groupby(days, key=get_week_start):
            proposals += await _plan_week(context, user, agent.config, list(week_days))
    is_unplanned = Proposal.id.not_in([proposal.id for proposal in proposals])
    await withdraw_proposals(context, user.id, IS_FOCUS_GOAL, is_unplanned)


async def _plan_week(
    context: Context, user: User, config: FocusConfig, days: list[date]
) -> list[Proposal]:
    monday = get_week_start(days[0])
    week = convert_dates_to_range(monday, monday + timedelta(days=6), user.zone)
    focus_periods = await _list_counted_periods(context, user, week)
    missing_duration = timedelta(hours=config.weekly_goal_hours) - sum_durations(focus_periods)

    def get_focus_duration(day: date) -> timedelta:
        whole_day = convert_dates_to_range(day, day, user.zone)
        return sum_durations(clip_ranges(focus_periods, whole_day))

    proposals = []
    for day in sorted(days, key=get_focus_duration):
        if missing_duration <= timedelta():
            break
        if proposal := await _plan_day(context, user, config, day):
            proposals.append(proposal)
            missing_duration -= get_duration(proposal.period)
    return proposals


def _list_plannable_days(user: User, config: FocusConfig, now: datetime) -> list[date]:
    """List this week's working days with focus hours ahead, and from the last one next week's."""
    schedule = get_work_schedule(user)
    today = get_local_date(now, user.zone)
    earliest_end = now + timedelta(minutes=config.block_minutes)
    days = [
        day
        for day in list_dates(today, get_week_start(today) + timedelta(days=13))
        if schedule.get_working_hours(day)
        and get_focus_window(config, day, user.zone).end > earliest_end
    ]
    week_starts = {get_week_start(day) for day in days[:2]}
    return [day for day in days if get_week_start(day) in week_starts]


async def _list_counted_periods(context: Context, user: User, week: TimeRange) -> list[TimeRange]:
    """List what counts towards the goal. A declined block does, or it would return another day."""
    is_being_applied = (Proposal.status == ProposalStatus.ACCEPTED) & Proposal.applied_at.is_(None)
    is_declined = IS_FOCUS_GOAL & (Proposal.status == ProposalStatus.DECLINED)
    blocks = await list_proposals(
        context, user.id, Proposal.type == ProposalType.PROTECT, is_being_applied | is_declined
    )
    periods = [block.period for block in blocks]
    for event in await list_events(context, user, week):
        if event.kind == EventKind.FOCUS and not event.is_all_day:
            periods.append(event.get_period(user.zone))
    return clip_ranges(periods, week)


async def _plan_day(
    context: Context, user: User, config: FocusConfig, day: date
) -> Proposal | None:
    """Return the day's pending proposal, creating it unless one was declined or ignored."""
    whole_day = convert_dates_to_range(day, day, user.zone)
    day_proposals = await list_proposals(
        context, user.id, Proposal.new_start >= whole_day.start, Proposal.new_start < whole_day.end
    )
    focus_hours = get_focus_window(config, day, user.zone)
    window = TimeRange(max(focus_hours.start, context.get_now()), focus_hours.end)
    duration = timedelta(minutes=config.block_minutes)
    blocks = [other for other in day_proposals if other.origin == ProposalOrigin.FOCUS_GOAL]
    for block in blocks:
        if _is_current(block, window, duration, day_proposals):
            return block
    if any(_is_refused(block, context.get_now()) for block in blocks):
        return None

    template = ProposalTemplate(
        user_id=user.id,
        account_id=(await get_default_account(context, user)).id,
        type=ProposalType.PROTECT,
        origin=ProposalOrigin.FOCUS_GOAL,
        title=DEFAULT_TITLES[ProposalType.PROTECT],
    )
    slot = find_best_slot(await build_slot_query(context, user, template, duration, [window]))
    return await create_proposal(context, template, slot) if slot else None


def _is_current(
    block: Proposal, window: TimeRange, duration: timedelta, proposals: list[Proposal]
) -> bool:
    """Return whether `block` is open, matches the settings and overlaps no other proposal."""
    return (
        block.can_accept
        and contains_range(window, block.period)
        and get_duration(block.period) == duration
        and not any(
            other.is_listed and other is not block and has_overlap(other.period, block.period)
            for other in proposals
        )
    )


def _is_refused(block: Proposal, now: datetime) -> bool:
    """Return whether the user declined `block` or let its start pass."""
    was_ignored = block.status != ProposalStatus.ACCEPTED and block.new_start <= now
    return was_ignored or block.status == ProposalStatus.DECLINED
