from dayfold.errors import ConflictError, ForbiddenError, InvalidRequestError, UnavailableError


class AccountConsentDeniedError(InvalidRequestError):
    code = "consent_denied"


class AccountScopesMissingError(InvalidRequestError):
    code = "missing_scopes"


class AccountAdminApprovalError(InvalidRequestError):
    code = "admin_approval_required"


class AccountMailboxMissingError(InvalidRequestError):
    code = "mailbox_unavailable"


class AccountAuthorizationFailedError(InvalidRequestError):
    code = "authorization_failed"


class ProviderUnavailableError(UnavailableError):
    code = "provider_unavailable"


class ProviderPolicyError(ForbiddenError):
    code = "policy_provider"


class AccountPausedError(ConflictError):
    code = "account_paused"


class AccountExpiredError(ConflictError):
    code = "account_expired"
