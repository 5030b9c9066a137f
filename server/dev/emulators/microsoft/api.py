"""Errors, limits and OData conventions of Microsoft Graph."""

import re
from datetime import UTC, datetime

from fastapi import Request

from dayfold.integrations.providers import Provider
from dayfold.schemas import ApiModel
from dev.emulators.errors import Json, WireError
from dev.emulators.provider_api import ErrorKind, ProviderApi
from dev.emulators.quotas import Quota

GRAPH_PREFIX = "/graph.microsoft.com/v1.0/me"
MAIL_SCOPE = "Mail.ReadWrite"
DEFAULT_PAGE_SIZE = 10

ERRORS: dict[ErrorKind, tuple[int, str]] = {
    "invalid_token": (401, "InvalidAuthenticationToken"),
    "missing_scope": (403, "ErrorAccessDenied"),
    "no_mail_service": (404, "MailboxNotEnabledForRESTAPI"),
    "rate_limit": (429, "ApplicationThrottled"),
    "quota_exceeded": (429, "ApplicationThrottled"),
    "server_error": (503, "ServiceUnavailable"),
    "precondition_failed": (409, "ErrorIrresolvableConflict"),
    "rejected": (400, "ErrorInvalidRequest"),
}


class EmailAddress(ApiModel):
    address: str
    name: str | None = None


class Recipient(ApiModel):
    email_address: EmailAddress


def create_graph_error(
    status_code: int, code: str, retry_after_seconds: int | None = None
) -> WireError:
    return WireError(status_code, {"error": {"code": code, "message": code}}, retry_after_seconds)


def _create_standard_error(kind: ErrorKind, retry_after_seconds: int | None) -> WireError:
    return create_graph_error(*ERRORS.get(kind, ERRORS["rejected"]), retry_after_seconds)


def create_not_found_error() -> WireError:
    return create_graph_error(404, "ErrorItemNotFound")


def get_preferences(request: Request) -> str:
    return ",".join(request.headers.getlist("Prefer"))


def get_page_size(request: Request) -> int:
    if match := re.search(r"odata\.maxpagesize=(\d+)", get_preferences(request)):
        return int(request.query_params.get("$top", match[1]))
    return int(request.query_params.get("$top", DEFAULT_PAGE_SIZE))


def get_page_bounds(request: Request) -> tuple[int, int]:
    start_index = int(request.query_params.get("$skip", 0))
    return start_index, start_index + get_page_size(request)


def build_link(request: Request, parameters: dict[str, str | int]) -> str:
    """Return the real URL of `request`, with `parameters` in place of its paging parameters."""
    url = request.url.remove_query_params(["$skiptoken", "$deltatoken"])
    return f"https:/{url.path}?{url.include_query_params(**parameters).query}"


def build_page(request: Request, resources: list[Json], has_more: bool) -> Json:
    _, end_index = get_page_bounds(request)
    links = {"@odata.nextLink": build_link(request, {"$skip": end_index})} if has_more else {}
    return {"value": resources, **links}


def select_fields(request: Request, resource: Json) -> Json:
    if "$select" not in request.query_params:
        return resource
    names = {"id", "@odata.etag", *request.query_params["$select"].split(",")}
    return {name: value for name, value in resource.items() if name in names}


def format_timestamp(time: datetime) -> str:
    return f"{time.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"


GRAPH_API = ProviderApi(
    Provider.OUTLOOK,
    Quota(max_units=10_000, window_seconds=600, default_units=1, max_concurrent_requests=4),
    _create_standard_error,
)
