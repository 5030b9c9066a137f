import re
from datetime import datetime
from email.utils import parsedate_to_datetime
from http import HTTPStatus

import httpx2
from pydantic import ValidationError

from dayfold.integrations.provider_api import WireModel
from dayfold.integrations.provider_errors import (
    CalendarUnavailableError,
    DuplicateEventError,
    MailboxUnavailableError,
    MessageTooLargeError,
    MissingScopesError,
    NotOrganizerError,
    PreconditionFailedError,
    ProviderConfigurationError,
    ProviderError,
    ProviderNotFoundError,
    TransientProviderError,
)
from dayfold.integrations.transient_failures import read_retry_after_seconds

RETRY_TIME_PATTERN = re.compile(r"Retry after (\d{4}-\d\d-\d\dT[\d:.]+Z)")
THROTTLING_REASONS = {
    "dailyLimitExceeded",
    "quotaExceeded",
    "rateLimitExceeded",
    "userRateLimitExceeded",
}
ERRORS_BY_REASON: dict[str, type[ProviderError]] = {
    "accessNotConfigured": ProviderConfigurationError,
    "domainPolicy": MailboxUnavailableError,
    "forbiddenForNonOrganizer": NotOrganizerError,
    "insufficientPermissions": MissingScopesError,
    "notACalendarUser": CalendarUnavailableError,
    "duplicate": DuplicateEventError,
}
# Gmail gives these failures only generic reasons.
ERRORS_BY_MESSAGE: dict[str, type[ProviderError]] = {
    "Mail service not enabled": MailboxUnavailableError,
    "Message not a draft": ProviderNotFoundError,
    "Precondition check failed.": PreconditionFailedError,
}
ERRORS_BY_STATUS: dict[int, type[ProviderError]] = {
    HTTPStatus.NOT_FOUND: ProviderNotFoundError,
    HTTPStatus.GONE: ProviderNotFoundError,
    HTTPStatus.PRECONDITION_FAILED: PreconditionFailedError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: MessageTooLargeError,
}


class ErrorItem(WireModel):
    reason: str = ""


class ErrorDetails(WireModel):
    message: str = ""
    errors: tuple[ErrorItem, ...] = ()


class ErrorBody(WireModel):
    error: ErrorDetails


def create_google_error(response: httpx2.Response, content: bytes) -> ProviderError:
    try:
        details = ErrorBody.model_validate_json(content).error
    except ValidationError:
        details = ErrorDetails()
    reason = details.errors[0].reason if details.errors else ""
    # Google's own message can quote the request, so it is left out.
    message = f"Google returned HTTP {response.status_code} with reason={reason!r}"

    if reason in THROTTLING_REASONS:
        return TransientProviderError(message, read_retry_after_seconds(response))
    error_class = (
        ERRORS_BY_REASON.get(reason)
        or ERRORS_BY_MESSAGE.get(details.message)
        or ERRORS_BY_STATUS.get(response.status_code, ProviderError)
    )
    return error_class(message)


async def raise_for_retry_time(response: httpx2.Response) -> None:
    """An httpx2 response hook. Gmail names the end of a rate limit in its message, not a header."""
    if response.status_code != HTTPStatus.TOO_MANY_REQUESTS or "Date" not in response.headers:
        return
    await response.aread()
    if match := RETRY_TIME_PATTERN.search(response.text):
        delay = datetime.fromisoformat(match[1]) - parsedate_to_datetime(response.headers["Date"])
        raise TransientProviderError("Google returned HTTP 429", max(delay.total_seconds(), 1))
