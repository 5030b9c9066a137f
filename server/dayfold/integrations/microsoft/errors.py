from http import HTTPStatus

import httpx2
from pydantic import Field, ValidationError

from dayfold.integrations.provider_api import WireModel
from dayfold.integrations.provider_errors import (
    AccessDeniedError,
    DuplicateEventError,
    MailboxUnavailableError,
    MessageTooLargeError,
    PreconditionFailedError,
    ProviderError,
    ProviderNotFoundError,
    SyncCursorExpiredError,
)

ERRORS_BY_LOWER_CASE_CODE: dict[str, type[ProviderError]] = {
    "erroraccessdenied": AccessDeniedError,
    "errorirresolvableconflict": PreconditionFailedError,
    "errormessagesizeexceeded": MessageTooLargeError,
    "mailboxnotenabledforrestapi": MailboxUnavailableError,
    "mailboxnotsupportedforrestapi": MailboxUnavailableError,
    "resyncrequired": SyncCursorExpiredError,
    "syncstateinvalid": SyncCursorExpiredError,
    "syncstatenotfound": SyncCursorExpiredError,
}
ERRORS_BY_STATUS: dict[int, type[ProviderError]] = {
    HTTPStatus.NOT_FOUND: ProviderNotFoundError,
    HTTPStatus.GONE: SyncCursorExpiredError,
    HTTPStatus.PRECONDITION_FAILED: PreconditionFailedError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: MessageTooLargeError,
}


class ErrorDetails(WireModel):
    code: str = ""
    existing_event_id: str | None = Field(default=None, alias="@event.existingEventId")


class ErrorBody(WireModel):
    error: ErrorDetails


def create_graph_error(response: httpx2.Response, content: bytes) -> ProviderError:
    try:
        details = ErrorBody.model_validate_json(content).error
    except ValidationError:
        details = ErrorDetails()
    # Graph's own message can quote the request, so it is left out.
    message = f"Graph returned HTTP {response.status_code} with code={details.code!r}"

    if details.code == "ErrorDuplicateTransactionId":
        return DuplicateEventError(message, details.existing_event_id)
    status_error_class = ERRORS_BY_STATUS.get(response.status_code, ProviderError)
    return ERRORS_BY_LOWER_CASE_CODE.get(details.code.lower(), status_error_class)(message)
