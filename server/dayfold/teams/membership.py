"""Roles, and the changes of who belongs to a team."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.errors import NotFoundError
from dayfold.teams.errors import AlreadyInTeamError, TeamOwnerError, TeamRoleError
from dayfold.teams.models import Team
from dayfold.users.models import Role, User
from dayfold.users.service import lock_user

OWNER_ROLES = (Role.OWNER,)
ADMIN_ROLES = (Role.OWNER, Role.ADMIN)
TEAM_ROLES = (Role.OWNER, Role.ADMIN, Role.MEMBER)
POLICY_DEPENDENT_TOPICS = (
    Topic.TEAM,
    Topic.ME,
    Topic.ACCOUNTS,
    Topic.AGENTS,
    Topic.INBOX,
    Topic.DRAFTS,
)


def _require_role(user: User, allowed_roles: Collection[Role]) -> UUID:
    """Return the ID of the user's team if the user has one of `allowed_roles` in it."""
    if user.team_id is None:
        raise NotFoundError(f"User {user.id} has no team")
    if user.role not in allowed_roles:
        raise TeamRoleError(f"role must be {' or '.join(allowed_roles)}, got {user.role}")
    return user.team_id


async def lock_team(context: Context, team_id: UUID) -> Team:
    """Lock the team's row, which serializes every change to the team and its members."""
    team = await context.session.get(Team, team_id, with_for_update=True, populate_existing=True)
    if team is None:
        raise NotFoundError(f"Team {team_id} does not exist")
    return team


async def lock_own_team(context: Context, user: User, allowed_roles: Collection[Role]) -> Team:
    team = await lock_team(context, _require_role(user, allowed_roles))
    # The previous holder of the lock may have removed or demoted the user.
    await context.session.refresh(user)
    if _require_role(user, allowed_roles) != team.id:
        raise NotFoundError(f"User {user.id} is not a member of team {team.id}")
    return team


async def list_members(context: Context, team_id: UUID) -> Sequence[User]:
    members = await context.session.scalars(
        select(User)
        .where(User.team_id == team_id)
        .order_by(User.role != Role.OWNER, User.role != Role.ADMIN, User.email)
    )
    return members.all()


async def publish_to_members(context: Context, team: Team, *topics: Topic) -> None:
    for member in await list_members(context, team.id):
        for topic in topics:
            context.publish_change(member.id, topic)


async def add_member(context: Context, team: Team, user_id: UUID, role: Role) -> None:
    user = await lock_user(context, user_id)
    if user.team_id is not None:
        raise AlreadyInTeamError(f"User {user_id} already belongs to a team")
    _set_membership(context, user, team.id, role)
    await publish_to_members(context, team, Topic.TEAM)


def clear_membership(context: Context, user: User) -> None:
    _set_membership(context, user, None, Role.INDIVIDUAL)


async def leave_team(context: Context, user: User) -> None:
    team = await lock_own_team(context, user, TEAM_ROLES)
    _require_not_owner(user)
    clear_membership(context, user)
    await publish_to_members(context, team, Topic.TEAM)


async def remove_member(context: Context, user: User, member_id: UUID) -> None:
    team = await lock_own_team(context, user, ADMIN_ROLES)
    member = await _get_member(context, team, member_id)
    if member.role in ADMIN_ROLES:
        _require_role(user, OWNER_ROLES)
    _require_not_owner(member)
    clear_membership(context, member)
    await publish_to_members(context, team, Topic.TEAM)


async def change_role(context: Context, user: User, member_id: UUID, role: Role) -> None:
    team = await lock_own_team(context, user, OWNER_ROLES)
    member = await _get_member(context, team, member_id)
    _require_not_owner(member)
    member.role = role
    await publish_to_members(context, team, Topic.TEAM, Topic.ME)


async def transfer_ownership(context: Context, user: User, member_id: UUID) -> None:
    team = await lock_own_team(context, user, OWNER_ROLES)
    member = await _get_member(context, team, member_id)
    user.role = Role.ADMIN
    member.role = Role.OWNER
    await publish_to_members(context, team, Topic.TEAM, Topic.ME)


async def _get_member(context: Context, team: Team, member_id: UUID) -> User:
    member = await context.session.scalar(
        select(User).where(User.id == member_id, User.team_id == team.id)
    )
    if member is None:
        raise NotFoundError(f"User {member_id} is not a member of team {team.id}")
    return member


def _require_not_owner(member: User) -> None:
    if member.role is Role.OWNER:
        raise TeamOwnerError("The owner must transfer ownership or dissolve the team first")


def _set_membership(context: Context, user: User, team_id: UUID | None, role: Role) -> None:
    user.team_id = team_id
    user.role = role
    for topic in POLICY_DEPENDENT_TOPICS:
        context.publish_change(user.id, topic)
