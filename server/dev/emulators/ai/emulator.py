from collections import deque
from dataclasses import dataclass
from typing import Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_RECORDED_REQUEST_COUNT = 1000

AiFailure = Literal["unavailable", "rate_limited", "truncated", "invalid", "content_filter"]


class AiFaults(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, extra="forbid")

    latency_ms: int = Field(default=0, ge=0)
    failure: AiFailure | None = None
    # Restricts failure to one task; None applies it to all.
    task_name: str | None = None

    def get_failure(self, task_name: str) -> AiFailure | None:
        return self.failure if self.task_name in (None, task_name) else None


@dataclass(frozen=True)
class RecordedRequest:
    task_name: str
    system_prompt: str
    user_content: str


class AiEmulator:
    """State of the emulated AI service: faults, usage counters and recent requests."""

    def __init__(self) -> None:
        self.faults = AiFaults()
        self.requests: deque[RecordedRequest] = deque(maxlen=MAX_RECORDED_REQUEST_COUNT)
        self.call_count = 0
        self.prompt_character_count = 0

    def record_request(self, request: RecordedRequest) -> None:
        self.requests.append(request)
        self.call_count += 1
        self.prompt_character_count += len(request.system_prompt) + len(request.user_content)

    def list_requests(self, task_name: str) -> list[RecordedRequest]:
        return [request for request in self.requests if request.task_name == task_name]
