"""Configurable latency, quotas and failures. All are off by default."""

import random
from typing import Literal

from pydantic import ConfigDict, Field

from dayfold.schemas import ApiModel

FailureKind = Literal[
    "rate_limit",
    "quota_exceeded",
    "server_error",
    "precondition_failed",
    "rejected",
    "timeout",
    "timeout_after_commit",
    "invalid_grant",
    "invalid_client",
    "truncated",
    "invalid_answer",
    "content_filter",
]

OPERATION_PATTERN = (
    r"^(token|revoke|user|smtp|ai(\.\w+)?|calendar(\.(read|write|availability))?"
    r"|mail(\.(profile|list|changes|get|modify|create_draft|get_draft|send))?)$"
)


class Failure(ApiModel):
    model_config = ConfigDict(extra="forbid")

    # "mail" matches every "mail.*" operation.
    operation: str = Field(pattern=OPERATION_PATTERN)
    kind: FailureKind
    rate: float = Field(default=1, ge=0, le=1)
    # The remaining number of failures; None is unlimited.
    count: int | None = Field(default=None, ge=0)
    # The number of matching requests that succeed before the first failure.
    skip_count: int = Field(default=0, ge=0)
    retry_after_seconds: int = Field(default=1, ge=0)
    # Limits an AI failure to requests that contain this text.
    prompt_text: str | None = None


class Faults(ApiModel):
    model_config = ConfigDict(extra="forbid")

    api_latency_ms: int = Field(default=0, ge=0)
    provider_latency_ms: int = Field(default=0, ge=0)
    ai_latency_ms: int = Field(default=0, ge=0)
    enforce_quotas: bool = False
    max_concurrent_requests: int | None = Field(default=None, ge=1)
    concurrency_retry_after_seconds: int = Field(default=1, ge=0)
    sent_items_delay_seconds: float = Field(default=0, ge=0)
    # Gmail is reported to answer a GET of a draft that was sent in each of these ways.
    sent_draft_response: Literal["not_found", "not_a_draft", "sent_message"] = "not_found"
    failures: list[Failure] = Field(default_factory=list)

    def take_failure(
        self, operation: str, generator: random.Random, prompt: str = ""
    ) -> Failure | None:
        """Return the failure that applies to this request, and count it."""
        for failure in self.failures:
            is_match = failure.operation in (operation, operation.partition(".")[0])
            if not is_match or failure.count == 0 or (failure.prompt_text or "") not in prompt:
                continue
            if failure.skip_count:
                failure.skip_count -= 1
            elif generator.random() < failure.rate:
                if failure.count:
                    failure.count -= 1
                return failure
        return None
