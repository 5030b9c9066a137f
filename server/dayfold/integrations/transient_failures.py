"""Recognizes the HTTP failures that are retryable on every provider endpoint."""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

import httpx2

from dayfold.integrations.provider_errors import ProviderResponseError, TransientProviderError


def read_retry_after_seconds(response: httpx2.Response) -> int | None:
    retry_after = response.headers.get("Retry-After", "")
    return int(retry_after) if retry_after.isdecimal() else None


async def raise_for_transient_status(response: httpx2.Response) -> None:
    """An httpx2 response hook."""
    message = f"The provider returned HTTP {response.status_code}"
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise TransientProviderError(message, read_retry_after_seconds(response))
    if response.is_server_error or response.status_code == HTTPStatus.REQUEST_TIMEOUT:
        raise ProviderResponseError(message, read_retry_after_seconds(response))


@contextmanager
def translate_transport_errors() -> Iterator[None]:
    try:
        yield
    except (httpx2.ConnectError, httpx2.ConnectTimeout, httpx2.PoolTimeout) as error:
        raise TransientProviderError(f"Connecting failed with {type(error).__name__}") from error
    except httpx2.HTTPError as error:
        raise ProviderResponseError(f"The request failed with {type(error).__name__}") from error
