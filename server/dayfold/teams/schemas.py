from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from dayfold.integrations.providers import Provider
from dayfold.schemas import ApiModel, EmailAddress, RequestModel
from dayfold.text import collapse_whitespace
from dayfold.users.models import Role

MIN_RETENTION_DAYS = 7
MAX_RETENTION_DAYS = 3650


def _normalize_providers(providers: list[Provider]) -> list[Provider]:
    return sorted(set(providers))


TeamName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=60),
    AfterValidator(collapse_whitespace),
]
RetentionDays = Annotated[int, Field(ge=MIN_RETENTION_DAYS, le=MAX_RETENTION_DAYS)]
AllowedProviders = Annotated[
    list[Provider],
    Field(min_length=1, max_length=len(Provider)),
    AfterValidator(_normalize_providers),
]


class TeamNameRequest(RequestModel):
    name: TeamName


class Policies(ApiModel):
    auto_send_allowed: bool
    providers: AllowedProviders
    retention_days: RetentionDays


class UpdatePoliciesRequest(RequestModel):
    auto_send_allowed: bool | None = None
    providers: AllowedProviders | None = None
    retention_days: RetentionDays | None = None


class UpdateMemberRequest(RequestModel):
    role: Literal[Role.ADMIN, Role.MEMBER]


class InviteRequest(RequestModel):
    email: EmailAddress


class AcceptInvitationRequest(RequestModel):
    """`policies` are the ones that the invitee saw."""

    policies: Policies


class TeamMemberResponse(ApiModel):
    id: UUID
    name: str
    email: str
    role: Role


class SentInvitationResponse(ApiModel):
    id: UUID
    email: str
    invited_at: datetime
    expires_at: datetime


class TeamResponse(ApiModel):
    """`members` and `invitations` are empty unless `role`, the caller's, is owner or admin."""

    id: UUID
    name: str
    role: Role
    policies: Policies
    member_count: int
    members: list[TeamMemberResponse]
    invitations: list[SentInvitationResponse]


class ReceivedInvitationResponse(ApiModel):
    id: UUID
    team_name: str
    inviter_name: str | None
    inviter_email: str | None
    policies: Policies
    invited_at: datetime
    expires_at: datetime


class MembershipResponse(ApiModel):
    """`policies` are the ones in force for the caller, with or without a team."""

    team: TeamResponse | None
    policies: Policies
    received_invitations: list[ReceivedInvitationResponse]
