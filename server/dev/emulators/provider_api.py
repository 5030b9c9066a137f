"""What every Google and Graph API request passes through: authorization, quotas and faults."""

import asyncio
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
from typing import Any, Literal

from fastapi import Depends, Request

from dayfold.integrations.providers import Provider
from dev.emulators.errors import ResponseDroppedError, WireError
from dev.emulators.faults import FailureKind
from dev.emulators.mailbox import Mailbox
from dev.emulators.oauth.grants import decode_grant
from dev.emulators.quotas import Quota
from dev.emulators.state import Emulators, EmulatorState

ErrorKind = (
    FailureKind
    | Literal["invalid_token", "missing_scope", "no_mail_service", "no_calendar_service"]
)
# Takes the kind of error and the value of its Retry-After header.
ErrorFactory = Callable[[ErrorKind, int | None], WireError]


@asynccontextmanager
async def inject_faults(
    emulators: Emulators, operation: str, address: str, create_error: ErrorFactory
) -> AsyncIterator[None]:
    emulators.record_provider_request(operation, address)
    await asyncio.sleep(emulators.get_faults(address).provider_latency_ms / 1000)
    failure = emulators.take_failure(operation, address)
    if failure is None:
        yield
    elif failure.kind == "timeout":
        raise ResponseDroppedError
    elif failure.kind == "timeout_after_commit":
        yield
        raise ResponseDroppedError
    else:
        retry_after_seconds = failure.retry_after_seconds if failure.kind == "rate_limit" else None
        raise create_error(failure.kind, retry_after_seconds)


@dataclass(frozen=True)
class ProviderApi:
    provider: Provider
    quota: Quota
    create_error: ErrorFactory

    def require_mailbox(
        self, operation: str, scope: str, units: int | Callable[[Request], int] = 0
    ) -> Any:
        """Return a dependency that yields the bearer token's mailbox and charges `units`."""

        async def open_request(
            request: Request, emulators: EmulatorState
        ) -> AsyncIterator[Mailbox]:
            mailbox = self._authorize_request(request, emulators, scope)
            if operation.startswith("mail.") and not mailbox.has_mail_service:
                raise self.create_error("no_mail_service", None)
            if operation.startswith("calendar.") and not mailbox.has_calendar_service:
                raise self.create_error("no_calendar_service", None)
            request_units = units(request) if callable(units) else units or self.quota.default_units
            with self._enforce_quota(emulators, mailbox.address, request_units):
                async with inject_faults(emulators, operation, mailbox.address, self.create_error):
                    mailbox.insert_due_messages()
                    yield mailbox

        # The "function" scope exits before the response is sent, so the response can be dropped.
        return Depends(open_request, scope="function")

    def _authorize_request(self, request: Request, emulators: Emulators, scope: str) -> Mailbox:
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        grant = decode_grant(emulators, token, "access_token")
        mailbox = emulators.mailboxes.get(grant.address) if grant else None
        if grant is None or mailbox is None or mailbox.provider != self.provider:
            raise self.create_error("invalid_token", None)
        if not grant.has_scope(scope):
            raise self.create_error("missing_scope", None)
        return mailbox

    @contextmanager
    def _enforce_quota(self, emulators: Emulators, address: str, units: int) -> Iterator[None]:
        faults = emulators.get_faults(address)
        meter = emulators.quota_meters[address]
        max_request_count = faults.max_concurrent_requests
        if faults.enforce_quotas:
            max_request_count = max_request_count or self.quota.max_concurrent_requests
            if delay_seconds := meter.consume_units(self.quota, units, emulators.clock.get_now()):
                raise self.create_error("quota_exceeded", delay_seconds)
        if max_request_count and meter.active_request_count >= max_request_count:
            raise self.create_error("rate_limit", faults.concurrency_retry_after_seconds)

        meter.active_request_count += 1
        meter.peak_request_count = max(meter.peak_request_count, meter.active_request_count)
        try:
            yield
        finally:
            meter.active_request_count -= 1
