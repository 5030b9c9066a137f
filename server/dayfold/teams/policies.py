"""The policies that are in force for a user."""

from datetime import datetime, timedelta

from dayfold.context import Context
from dayfold.teams.models import Team, TeamPolicies
from dayfold.users.models import User


async def find_team(context: Context, user: User) -> Team | None:
    return await context.session.get(Team, user.team_id) if user.team_id else None


async def get_policies(context: Context, user: User) -> TeamPolicies:
    team = await find_team(context, user)
    return team.policies if team else TeamPolicies()


async def get_retention_cutoff(context: Context, user: User) -> datetime:
    """Return the time before which the user's records are purged and not imported."""
    policies = await get_policies(context, user)
    return context.get_now() - timedelta(days=policies.retention_days)
