"""Base classes of the errors that the API returns as `{code, message}`."""


class DayfoldError(Exception):
    """The app translates `code` for the user; the message is for developers."""

    status_code = 500
    code = "internal_error"


class UnauthorizedError(DayfoldError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(DayfoldError):
    status_code = 403
    code = "forbidden"


class NotFoundError(DayfoldError):
    status_code = 404
    code = "not_found"


class ConflictError(DayfoldError):
    status_code = 409
    code = "conflict"


class InvalidRequestError(DayfoldError):
    status_code = 422
    code = "invalid_request"


class RateLimitedError(DayfoldError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(DayfoldError):
    status_code = 503
    code = "unavailable"
