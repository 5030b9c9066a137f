from dayfold.context import Context
from dayfold.teams.invitations import list_invitations
from dayfold.teams.membership import ADMIN_ROLES, list_members
from dayfold.teams.models import Team, TeamInvitation
from dayfold.teams.policies import find_team, get_policies
from dayfold.teams.schemas import (
    MembershipResponse,
    Policies,
    ReceivedInvitationResponse,
    SentInvitationResponse,
    TeamMemberResponse,
    TeamResponse,
)
from dayfold.users.models import User


async def get_membership(context: Context, user: User) -> MembershipResponse:
    team = await find_team(context, user)
    invitations = await list_invitations(context, TeamInvitation.email == user.email)
    return MembershipResponse(
        team=await _build_team_response(context, user, team) if team else None,
        policies=Policies.model_validate(await get_policies(context, user)),
        received_invitations=[_build_invitation_response(invitation) for invitation in invitations],
    )


async def _build_team_response(context: Context, user: User, team: Team) -> TeamResponse:
    members = await list_members(context, team.id)
    response = TeamResponse(
        id=team.id,
        name=team.name,
        role=user.role,
        policies=Policies.model_validate(team.policies),
        member_count=len(members),
        members=[],
        invitations=[],
    )
    if user.role in ADMIN_ROLES:
        invitations = await list_invitations(context, TeamInvitation.team_id == team.id)
        response.members = [TeamMemberResponse.model_validate(member) for member in members]
        response.invitations = [SentInvitationResponse.model_validate(row) for row in invitations]
    return response


def _build_invitation_response(invitation: TeamInvitation) -> ReceivedInvitationResponse:
    inviter = invitation.inviter
    return ReceivedInvitationResponse(
        id=invitation.id,
        team_name=invitation.team.name,
        inviter_name=inviter.name if inviter else None,
        inviter_email=inviter.email if inviter else None,
        policies=Policies.model_validate(invitation.team.policies),
        invited_at=invitation.invited_at,
        expires_at=invitation.expires_at,
    )
