from dayfold.errors import ConflictError, ForbiddenError, InvalidRequestError, UnavailableError


class AccountLimitError(ForbiddenError):
    code = "tier_limit_accounts"


class DraftLimitError(ForbiddenError):
    code = "tier_limit_drafts"


class SchedulingLimitError(ForbiddenError):
    code = "tier_limit_scheduling"


class TeamLimitError(ForbiddenError):
    code = "tier_limit_teams"


class InvalidReceiptError(InvalidRequestError):
    code = "invalid_receipt"


class PaymentPendingError(ConflictError):
    code = "payment_pending"


class PurchaseOwnershipError(ConflictError):
    code = "purchase_owned_by_another_user"


class BillingUnavailableError(UnavailableError):
    code = "store_unavailable"
