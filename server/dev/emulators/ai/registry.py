from typing import Any

from dev.emulators.ai.responder import Responder

RESPONDERS: list[Responder[Any, Any]] = []
RESPONDERS_BY_TASK_NAME = {responder.task.name: responder for responder in RESPONDERS}
