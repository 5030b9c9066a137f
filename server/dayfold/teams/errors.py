from dayfold.errors import ConflictError, ForbiddenError


class TeamRoleError(ForbiddenError):
    code = "team_role_required"


class AlreadyInTeamError(ConflictError):
    code = "already_in_team"


class AlreadyMemberError(ConflictError):
    code = "already_team_member"


class TeamFullError(ConflictError):
    code = "team_full"


class TeamOwnerError(ConflictError):
    """The owner must transfer ownership or dissolve the team first."""

    code = "ownership_transfer_required"


class PoliciesChangedError(ConflictError):
    code = "team_policies_changed"
