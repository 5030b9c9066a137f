from collections.abc import Callable
from dataclasses import dataclass
from typing import Generic, TypeVar

from pydantic import BaseModel

from dayfold.integrations.ai.task import AiTask, AnswerT

InputT = TypeVar("InputT", bound=BaseModel)


@dataclass(frozen=True)
class Responder(Generic[InputT, AnswerT]):
    """Answers the requests of one AI task by rules."""

    task: AiTask[AnswerT]
    input_type: type[InputT]
    build_answer: Callable[[InputT], AnswerT]

    def build_content(self, user_content: str) -> str:
        answer = self.build_answer(self.input_type.model_validate_json(user_content))
        return answer.model_dump_json()
