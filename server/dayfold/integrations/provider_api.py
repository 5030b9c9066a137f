"""Authorized HTTP requests to one account's Google or Microsoft API."""

import asyncio
import json
from collections.abc import Awaitable, Callable, Iterator, Mapping
from contextlib import aclosing, contextmanager
from dataclasses import dataclass, field
from http import HTTPStatus
from http.cookiejar import CookieJar, DefaultCookiePolicy
from typing import TypedDict, TypeVar, Unpack
from urllib.parse import quote

import httpx2
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from dayfold.integrations.oauth import TokenSource
from dayfold.integrations.provider_errors import (
    AmbiguousSendError,
    PreconditionFailedError,
    ProviderError,
    ProviderNotFoundError,
    ProviderResponseError,
    TokenRejectedError,
    TransientProviderError,
)
from dayfold.integrations.transient_failures import (
    raise_for_transient_status,
    translate_transport_errors,
)
from dayfold.text import clean_json_strings

REQUEST_TIMEOUT = httpx2.Timeout(20, connect=5)
MAX_RESPONSE_BYTES = 32 * 1024 * 1024


class WireModel(BaseModel):
    """Base class of the providers' JSON formats."""

    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


Model = TypeVar("Model", bound=WireModel)
ParameterValue = str | int | list[str]


class RequestOptions(TypedDict, total=False):
    params: Mapping[str, ParameterValue] | None
    headers: Mapping[str, str]
    json: object
    content: bytes


@dataclass(frozen=True)
class ApiEndpoint:
    http_client: httpx2.AsyncClient
    base_url: str
    create_error: Callable[[httpx2.Response, bytes], ProviderError]
    headers: Mapping[str, str] = field(default_factory=dict)


class ProviderApi:
    """Repeats a request only after a 401, which proves that it had no effect.

    An instance serves one job. After a Retry-After response it sends nothing more, so requests
    that are already queued honor the delay too.
    """

    def __init__(
        self, endpoint: ApiEndpoint, token_source: TokenSource, max_concurrency: int = 1
    ) -> None:
        self._endpoint = endpoint
        self._token_source = token_source
        self._semaphore = asyncio.Semaphore(max_concurrency)
        self._retry_after_seconds: float | None = None

    async def fetch(
        self, model: type[Model], method: str, path: str, **options: Unpack[RequestOptions]
    ) -> Model:
        return parse_response(model, await self.send_request(method, path, **options))

    async def send_request(
        self,
        method: str,
        path: str,
        max_bytes: int = MAX_RESPONSE_BYTES,
        **options: Unpack[RequestOptions],
    ) -> bytes:
        """Return the response body, which is incomplete if it is longer than `max_bytes`."""
        options["headers"] = {**self._endpoint.headers, **options.get("headers", {})}
        request = self._endpoint.http_client.build_request(
            method, self._resolve_url(path), **options
        )
        async with self._semaphore:
            if self._retry_after_seconds is not None:
                raise TransientProviderError("The client is throttled", self._retry_after_seconds)
            try:
                return await self._send_authorized(request, max_bytes)
            except TransientProviderError as error:
                self._retry_after_seconds = error.retry_after_seconds or self._retry_after_seconds
                raise

    def _resolve_url(self, path: str) -> str:
        """`path` is relative to the base URL, or an absolute link from an earlier response."""
        base_url = self._endpoint.base_url
        url = httpx2.URL(path)
        if url.is_relative_url:
            return base_url + path
        if not str(url).startswith(f"{base_url}/"):
            raise ProviderError(f"A response links outside base_url={base_url}")
        return path

    async def _send_authorized(self, request: httpx2.Request, max_bytes: int) -> bytes:
        access_token = await self._token_source.get_access_token()
        response, content = await self._send_once(request, access_token, max_bytes)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            access_token = await self._token_source.replace_access_token(access_token)
            response, content = await self._send_once(request, access_token, max_bytes)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            raise TokenRejectedError("The provider returned HTTP 401 for a refreshed token")
        if not response.is_success:
            raise self._endpoint.create_error(response, content)
        return content

    async def _send_once(
        self, request: httpx2.Request, access_token: str, max_bytes: int
    ) -> tuple[httpx2.Response, bytes]:
        request.headers["Authorization"] = f"Bearer {access_token}"
        content = bytearray()
        with translate_transport_errors():
            response = await self._endpoint.http_client.send(request, stream=True)
            async with aclosing(response):
                async for chunk in response.aiter_bytes():
                    content += chunk
                    if len(content) > max_bytes:
                        break
        return response, bytes(content)


def create_http_client(
    transport: httpx2.AsyncBaseTransport,
    *response_hooks: Callable[[httpx2.Response], Awaitable[None]],
) -> httpx2.AsyncClient:
    return httpx2.AsyncClient(
        transport=transport,
        timeout=REQUEST_TIMEOUT,
        event_hooks={"response": [*response_hooks, raise_for_transient_status]},
        # The client serves every account, so it must not carry cookies from one to another.
        cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])),
    )


def parse_response(model: type[Model], content: bytes) -> Model:
    try:
        return model.model_validate(clean_json_strings(json.loads(content)))
    except ValueError:
        raise ProviderResponseError(f"The response is not a valid {model.__name__}") from None


def build_path(*segments: str) -> str:
    return "".join(f"/{quote(segment, safe='$')}" for segment in segments)


def omit_null_values(**values: ParameterValue | None) -> dict[str, ParameterValue]:
    return {name: value for name, value in values.items() if value is not None}


@contextmanager
def detect_ambiguous_send() -> Iterator[None]:
    """A missing or changed draft is ambiguous too, because an earlier attempt may have sent it."""
    try:
        yield
    except (ProviderResponseError, ProviderNotFoundError, PreconditionFailedError) as error:
        raise AmbiguousSendError(str(error)) from error
