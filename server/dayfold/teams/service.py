from dayfold.billing.limits import require_teams
from dayfold.context import Context
from dayfold.teams.invitations import publish_team_change
from dayfold.teams.membership import (
    ADMIN_ROLES,
    OWNER_ROLES,
    POLICY_DEPENDENT_TOPICS,
    add_member,
    clear_membership,
    list_members,
    lock_own_team,
    publish_to_members,
)
from dayfold.teams.models import Team, TeamPolicies
from dayfold.teams.schemas import UpdatePoliciesRequest
from dayfold.users.models import Role, User


async def create_team(context: Context, user: User, name: str) -> None:
    await require_teams(context, user.id)
    team = Team(name=name)
    context.session.add(team)
    await context.session.flush()
    await add_member(context, team, user.id, Role.OWNER)


async def rename_team(context: Context, user: User, name: str) -> None:
    team = await lock_own_team(context, user, ADMIN_ROLES)
    team.name = name
    await publish_team_change(context, team)


async def update_policies(context: Context, user: User, changes: UpdatePoliciesRequest) -> None:
    team = await lock_own_team(context, user, ADMIN_ROLES)
    await require_teams(context, user.id)
    team.policies = TeamPolicies.model_validate(
        team.policies.model_dump() | changes.model_dump(exclude_none=True)
    )
    await publish_team_change(context, team)
    await publish_to_members(context, team, *POLICY_DEPENDENT_TOPICS)


async def dissolve_team(context: Context, user: User) -> None:
    team = await lock_own_team(context, user, OWNER_ROLES)
    await publish_team_change(context, team)
    for member in await list_members(context, team.id):
        clear_membership(context, member)
    await context.session.delete(team)
