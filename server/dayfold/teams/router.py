from uuid import UUID

from fastapi import APIRouter, status

from dayfold.auth.dependencies import CurrentUser
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext
from dayfold.teams import invitations, membership, service, views
from dayfold.teams.schemas import (
    AcceptInvitationRequest,
    InviteRequest,
    MembershipResponse,
    TeamNameRequest,
    UpdateMemberRequest,
    UpdatePoliciesRequest,
)

router = APIRouter(tags=[Topic.TEAM])


@router.get("/team")
async def get_team_membership(user: CurrentUser, context: RequestContext) -> MembershipResponse:
    return await views.get_membership(context, user)


@router.post("/team", status_code=status.HTTP_204_NO_CONTENT)
async def create_team(request: TeamNameRequest, user: CurrentUser, context: RequestContext) -> None:
    await service.create_team(context, user, request.name)


@router.patch("/team", status_code=status.HTTP_204_NO_CONTENT)
async def rename_team(request: TeamNameRequest, user: CurrentUser, context: RequestContext) -> None:
    await service.rename_team(context, user, request.name)


@router.delete("/team", status_code=status.HTTP_204_NO_CONTENT)
async def dissolve_team(user: CurrentUser, context: RequestContext) -> None:
    await service.dissolve_team(context, user)


@router.patch("/team/policies", status_code=status.HTTP_204_NO_CONTENT)
async def update_team_policies(
    request: UpdatePoliciesRequest, user: CurrentUser, context: RequestContext
) -> None:
    await service.update_policies(context, user, request)


@router.post("/team/leave", status_code=status.HTTP_204_NO_CONTENT)
async def leave_team(user: CurrentUser, context: RequestContext) -> None:
    await membership.leave_team(context, user)


@router.patch("/team/members/{member_id}", status_code=status.HTTP_204_NO_CONTENT)
async def change_team_member_role(
    member_id: UUID, request: UpdateMemberRequest, user: CurrentUser, context: RequestContext
) -> None:
    await membership.change_role(context, user, member_id, request.role)


@router.delete("/team/members/{member_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_team_member(member_id: UUID, user: CurrentUser, context: RequestContext) -> None:
    await membership.remove_member(context, user, member_id)


@router.post("/team/members/{member_id}/ownership", status_code=status.HTTP_204_NO_CONTENT)
async def transfer_team_ownership(
    member_id: UUID, user: CurrentUser, context: RequestContext
) -> None:
    await membership.transfer_ownership(context, user, member_id)


@router.post("/team/invitations", status_code=status.HTTP_204_NO_CONTENT)
async def invite_team_member(
    request: InviteRequest, user: CurrentUser, context: RequestContext
) -> None:
    await invitations.invite_member(context, user, request.email)


@router.delete("/team/invitations/{invitation_id}", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_team_invitation(
    invitation_id: UUID, user: CurrentUser, context: RequestContext
) -> None:
    await invitations.revoke_invitation(context, user, invitation_id)


@router.post("/invitations/{invitation_id}/accept", status_code=status.HTTP_204_NO_CONTENT)
async def accept_team_invitation(
    invitation_id: UUID,
    request: AcceptInvitationRequest,
    user: CurrentUser,
    context: RequestContext,
) -> None:
    await invitations.accept_invitation(context, user, invitation_id, request.policies)


@router.post("/invitations/{invitation_id}/decline", status_code=status.HTTP_204_NO_CONTENT)
async def decline_team_invitation(
    invitation_id: UUID, user: CurrentUser, context: RequestContext
) -> None:
    await invitations.decline_invitation(context, user, invitation_id)
