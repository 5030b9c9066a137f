from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from pydantic import BaseModel

from dayfold.integrations.ai.task import AiTask, AnswerT
from dev.emulators.ai.prepared import PreparedAnswer, apply_prepared_answers

InputT = TypeVar("InputT", bound=BaseModel)


@dataclass(frozen=True)
class Responder(Generic[InputT, AnswerT]):
    """Answers the requests of one AI task by rules."""

    task: AiTask[AnswerT]
    input_type: type[InputT]
    build_answer: Callable[[InputT], AnswerT]

    def build_content(self, user_content: str, prepared_answers: Sequence[PreparedAnswer]) -> str:
        task_input = self.input_type.model_validate_json(user_content)
        answer = self.build_answer(task_input).model_dump()
        apply_prepared_answers(prepared_answers, task_input, answer)
        return self.task.answer_type.model_validate(answer).model_dump_json()
