"""The contract between the outbox and the domains that write to providers."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from dayfold.context import Context
from dayfold.outbox.models import OutboxKind


class AbandonReason(StrEnum):
    ACCOUNT_UNAVAILABLE = "account_unavailable"
    PROVIDER_REJECTED = "provider_rejected"
    ATTEMPTS_EXHAUSTED = "attempts_exhausted"


class RetryLaterError(Exception):
    """Runs the entry again without using an attempt. The handler enforces its own deadline."""

    def __init__(self, delay_seconds: float) -> None:
        super().__init__(f"Retry in {delay_seconds} seconds")
        self.delay_seconds = delay_seconds


@dataclass(frozen=True)
class OutboxHandler:
    """Both functions take the entry's `subject_id`.

    `perform` must be safe to repeat, because a worker can die at any line. When it returns,
    its uncommitted changes commit together with the entry's deletion. When it raises, they
    roll back: a `TransientProviderError` or an unexpected error is retried with backoff, and
    any other `ProviderError` ends the entry. `abandon` then records the failure for the user.
    """

    kind: OutboxKind
    perform: Callable[[Context, UUID], Awaitable[None]]
    abandon: Callable[[Context, UUID, AbandonReason], Awaitable[None]] | None = None
