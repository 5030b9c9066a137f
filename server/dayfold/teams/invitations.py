from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from dayfold.auth.templating import send_templated_mail
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.errors import NotFoundError
from dayfold.rate_limits import RateLimit, enforce_rate_limit
from dayfold.teams.errors import AlreadyMemberError, PoliciesChangedError, TeamFullError
from dayfold.teams.membership import (
    ADMIN_ROLES,
    add_member,
    list_members,
    lock_own_team,
    lock_team,
    publish_to_members,
)
from dayfold.teams.models import Team, TeamInvitation
from dayfold.teams.schemas import Policies
from dayfold.users.models import Role, User

INVITATION_LIFETIME = timedelta(days=14)
INVITATION_RATE_LIMIT = RateLimit("team_invitations", max_count=100, window_seconds=86_400)
# Counts members and pending invitations.
MAX_TEAM_SIZE = 200


async def list_invitations(
    context: Context, *conditions: ColumnElement[bool]
) -> Sequence[TeamInvitation]:
    """Return the unexpired invitations that match `conditions`, newest first."""
    invitations = await context.session.scalars(
        select(TeamInvitation)
        .options(joinedload(TeamInvitation.team), joinedload(TeamInvitation.inviter))
        .where(TeamInvitation.expires_at > context.get_now(), *conditions)
        .order_by(TeamInvitation.invited_at.desc(), TeamInvitation.email)
    )
    return invitations.all()


async def get_received_invitation(
    context: Context, user: User, invitation_id: UUID
) -> TeamInvitation:
    return await _get_invitation(context, invitation_id, TeamInvitation.email == user.email)


async def invite_member(context: Context, user: User, email: str) -> None:
    """Invite `email`. Inviting an address again renews its invitation and resends the mail."""
    team = await lock_own_team(context, user, ADMIN_ROLES)
    await _validate_invitee(context, team, email)
    await enforce_rate_limit(context, INVITATION_RATE_LIMIT, str(user.id))

    now = context.get_now()
    values = {"inviter_id": user.id, "invited_at": now, "expires_at": now + INVITATION_LIFETIME}
    await context.session.execute(
        insert(TeamInvitation)
        .values(team_id=team.id, email=email, **values)
        .on_conflict_do_update(
            index_elements=[TeamInvitation.team_id, TeamInvitation.email], set_=values
        )
    )
    await publish_team_change(context, team)
    await context.commit()

    await send_templated_mail(
        context,
        "team_invitation",
        recipient=email,
        subject=f"You’re invited to join {team.name} on Dayfold",
        team_name=team.name,
        inviter_email=user.email,
        invitee_email=email,
        lifetime_days=str(INVITATION_LIFETIME.days),
    )


async def revoke_invitation(context: Context, user: User, invitation_id: UUID) -> None:
    team = await lock_own_team(context, user, ADMIN_ROLES)
    invitation = await _get_invitation(context, invitation_id, TeamInvitation.team_id == team.id)
    await _delete_invitation(context, invitation)


async def accept_invitation(
    context: Context, user: User, invitation_id: UUID, seen_policies: Policies
) -> None:
    invitation = await get_received_invitation(context, user, invitation_id)
    team = await lock_team(context, invitation.team_id)
    if seen_policies != Policies.model_validate(team.policies):
        raise PoliciesChangedError("policies differ from the team's current policies")
    await _delete_invitation(context, invitation)
    await add_member(context, team, user.id, Role.MEMBER)


async def decline_invitation(context: Context, user: User, invitation_id: UUID) -> None:
    await _delete_invitation(context, await get_received_invitation(context, user, invitation_id))


async def delete_expired_invitations(context: Context) -> None:
    await context.session.execute(
        delete(TeamInvitation).where(TeamInvitation.expires_at <= context.get_now())
    )


async def publish_team_change(context: Context, team: Team) -> None:
    """Notify the team's members and those of its invitees who have an account."""
    await publish_to_members(context, team, Topic.TEAM)
    invitee_ids = await context.session.scalars(
        select(User.id)
        .join(TeamInvitation, TeamInvitation.email == User.email)
        .where(TeamInvitation.team_id == team.id)
    )
    for invitee_id in invitee_ids:
        context.publish_change(invitee_id, Topic.TEAM)


async def _get_invitation(
    context: Context, invitation_id: UUID, access_condition: ColumnElement[bool]
) -> TeamInvitation:
    matches = await list_invitations(context, TeamInvitation.id == invitation_id, access_condition)
    if not matches:
        raise NotFoundError(f"Invitation {invitation_id} does not exist")
    return matches[0]


async def _delete_invitation(context: Context, invitation: TeamInvitation) -> None:
    await publish_team_change(context, invitation.team)
    deleted_id = await context.session.scalar(
        delete(TeamInvitation)
        .where(TeamInvitation.id == invitation.id)
        .returning(TeamInvitation.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"Invitation {invitation.id} was deleted by a concurrent request")


async def _validate_invitee(context: Context, team: Team, email: str) -> None:
    member_emails = {member.email for member in await list_members(context, team.id)}
    if email in member_emails:
        raise AlreadyMemberError(f"email belongs to a member of team {team.id}")
    invitations = await list_invitations(context, TeamInvitation.team_id == team.id)
    invitee_emails = {email, *(invitation.email for invitation in invitations)}
    if len(member_emails) + len(invitee_emails) > MAX_TEAM_SIZE:
        raise TeamFullError(f"A team has at most {MAX_TEAM_SIZE} members and invitations")
