"""Errors and limits of the Google APIs."""

from dayfold.integrations.providers import Provider
from dev.emulators.errors import Json, WireError
from dev.emulators.provider_api import ErrorKind, ProviderApi
from dev.emulators.quotas import Quota

GMAIL_PREFIX = "/gmail.googleapis.com/gmail/v1/users/me"
GMAIL_SCOPE = "gmail.modify"

ERRORS: dict[ErrorKind, tuple[int, str, str]] = {
    "invalid_token": (401, "authError", "Invalid Credentials"),
    "missing_scope": (403, "insufficientPermissions", "Insufficient Permission"),
    "no_mail_service": (400, "failedPrecondition", "Mail service not enabled"),
    "no_calendar_service": (
        403,
        "notACalendarUser",
        "The user must be signed up for Google Calendar.",
    ),
    "rate_limit": (429, "rateLimitExceeded", "Too many concurrent requests for user"),
    "quota_exceeded": (403, "userRateLimitExceeded", "User Rate Limit Exceeded"),
    "server_error": (503, "backendError", "The service is currently unavailable."),
    "precondition_failed": (400, "failedPrecondition", "Precondition check failed."),
    "rejected": (400, "invalidArgument", "Invalid argument"),
}


def create_google_error(
    status_code: int, reason: str, message: str, retry_after_seconds: int | None = None
) -> WireError:
    detail = {"domain": "global", "reason": reason, "message": message}
    body = {"error": {"code": status_code, "message": message, "errors": [detail]}}
    return WireError(status_code, body, retry_after_seconds)


def _create_standard_error(kind: ErrorKind, retry_after_seconds: int | None) -> WireError:
    status_code, reason, message = ERRORS.get(kind, ERRORS["rejected"])
    # Google's 403 for an exhausted quota has no Retry-After header.
    return create_google_error(
        status_code, reason, message, retry_after_seconds if status_code == 429 else None
    )


def create_not_found_error() -> WireError:
    return create_google_error(404, "notFound", "Requested entity was not found.")


def omit_empty_fields(resource: Json) -> Json:
    """Google omits absent values and empty arrays."""
    return {name: value for name, value in resource.items() if value not in (None, "", [])}


GOOGLE_API = ProviderApi(
    Provider.GMAIL, Quota(max_units=6000, window_seconds=60), _create_standard_error
)
