from collections import deque
from dataclasses import dataclass

from dev.emulators.ai.prepared import PreparedAnswer

MAX_RECORDED_REQUEST_COUNT = 1000


@dataclass(frozen=True)
class RecordedRequest:
    task_name: str
    system_prompt: str
    user_content: str


class AiEmulator:
    """Prepared answers, usage counters and recent requests of the emulated AI service."""

    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self.requests: deque[RecordedRequest] = deque(maxlen=MAX_RECORDED_REQUEST_COUNT)
        self.prepared_answers: list[PreparedAnswer] = []
        self.call_count = 0
        self.prompt_character_count = 0

    def record_request(self, request: RecordedRequest) -> None:
        self.requests.append(request)
        self.call_count += 1
        self.prompt_character_count += len(request.system_prompt) + len(request.user_content)

    def list_requests(self, task_name: str) -> list[RecordedRequest]:
        return [request for request in self.requests if request.task_name == task_name]
