"""Weekly totals of time saved. Weeks run Monday to Sunday in the user's time zone."""

from collections.abc import Mapping
from datetime import date, timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import array

from dayfold.context import Context
from dayfold.errors import ForbiddenError
from dayfold.insights.models import ActionType, TimeSavedEntry
from dayfold.insights.schemas import ActionTotal, InsightsResponse, WeekTotal
from dayfold.insights.service import MINUTES_PER_ACTION
from dayfold.local_time import get_day_start, get_local_date, get_week_start
from dayfold.teams.membership import ADMIN_ROLES
from dayfold.users.models import User

WEEK_COUNT = 8

# The action count and the minutes, by week start and action type.
Totals = Mapping[tuple[date, ActionType], tuple[int, float]]


async def get_insights(context: Context, user: User) -> InsightsResponse:
    current_week_start = _get_current_week_start(context, user)
    week_starts = [current_week_start - timedelta(weeks=n) for n in reversed(range(WEEK_COUNT))]
    totals = await _sum_entries(context, user, week_starts)
    weeks = [_build_week_total(week_start, totals) for week_start in week_starts]
    return InsightsResponse(weeks=weeks, current_week_minutes=weeks[-1].minutes)


async def sum_team_minutes(context: Context, admin: User) -> float:
    """Return the minutes that the members of the admin's team saved in the current week."""
    if admin.team_id is None or admin.role not in ADMIN_ROLES:
        raise ForbiddenError(f"Team totals require the owner or admin role, got {admin.role}")
    week_start = get_day_start(_get_current_week_start(context, admin), admin.zone)
    minutes = await context.session.scalar(
        select(func.sum(TimeSavedEntry.minutes))
        .join(User)
        .where(User.team_id == admin.team_id, TimeSavedEntry.occurred_at >= week_start)
    )
    return minutes or 0


def _get_current_week_start(context: Context, user: User) -> date:
    return get_week_start(get_local_date(context.get_now(), user.zone))


async def _sum_entries(context: Context, user: User, week_starts: list[date]) -> Totals:
    # The bounds are computed here, because PostgreSQL's zone database may lack the user's zone.
    bounds = [get_day_start(week_start, user.zone) for week_start in week_starts]
    week_index = (func.width_bucket(TimeSavedEntry.occurred_at, array(bounds)) - 1).label("week")
    rows = await context.session.execute(
        select(
            week_index, TimeSavedEntry.action_type, func.count(), func.sum(TimeSavedEntry.minutes)
        )
        .where(
            TimeSavedEntry.user_id == user.id,
            TimeSavedEntry.occurred_at >= bounds[0],
        )
        .group_by("week", TimeSavedEntry.action_type)
    )
    return {
        (week_starts[index], action_type): (count, minutes)
        for index, action_type, count, minutes in rows
    }


def _build_week_total(week_start: date, totals: Totals) -> WeekTotal:
    breakdown = []
    for action_type, minutes_per_action in MINUTES_PER_ACTION.items():
        action_count, minutes = totals.get((week_start, action_type), (0, 0))
        breakdown.append(
            ActionTotal(
                action_type=action_type,
                action_count=action_count,
                minutes=minutes,
                minutes_per_action=minutes_per_action,
            )
        )
    week_minutes = sum(total.minutes for total in breakdown)
    return WeekTotal(week_start=week_start, minutes=week_minutes, breakdown=breakdown)
