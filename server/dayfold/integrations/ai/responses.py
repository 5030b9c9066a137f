"""Converts a chat completions response into a validated answer or a typed error."""

import random

import httpx2
from pydantic import BaseModel, ValidationError

from dayfold.integrations.ai.errors import (
    AiContentFilterError,
    AiInvalidAnswerError,
    AiRateLimitError,
    AiUnavailableError,
)
from dayfold.integrations.ai.task import AnswerT

MAX_RETRY_AFTER_SECONDS = 3600
DEFAULT_RETRY_AFTER_RANGE_SECONDS = (10, 30)


class ContentChunk(BaseModel):
    type: str
    text: str = ""


class ChoiceMessage(BaseModel):
    # Mistral's reasoning models return a list of chunks instead of a string.
    content: str | list[ContentChunk] | None = None


class Choice(BaseModel):
    finish_reason: str
    message: ChoiceMessage = ChoiceMessage()


class Completion(BaseModel):
    choices: tuple[Choice]


def parse_answer(response: httpx2.Response, answer_type: type[AnswerT]) -> AnswerT:
    _raise_for_status(response)
    try:
        (choice,) = Completion.model_validate_json(response.content).choices
        _raise_for_finish_reason(choice.finish_reason)
        # PostgreSQL cannot store NUL characters.
        return answer_type.model_validate_json(_get_text(choice.message).replace("\\u0000", ""))
    except ValidationError as error:
        # The cause is suppressed because a ValidationError quotes its input.
        raise AiInvalidAnswerError(
            f"AI response does not match {error.title}, error_count={error.error_count()}"
        ) from None


def _raise_for_status(response: httpx2.Response) -> None:
    if response.status_code == httpx2.codes.TOO_MANY_REQUESTS:
        raise AiRateLimitError(min(_get_retry_after(response.headers), MAX_RETRY_AFTER_SECONDS))
    if response.status_code == httpx2.codes.BAD_REQUEST and '"content_filter"' in response.text:
        raise AiContentFilterError("AI content filter blocked the prompt")
    if not response.is_success:
        raise AiUnavailableError(f"AI service returned status_code={response.status_code}")


def _raise_for_finish_reason(finish_reason: str) -> None:
    if finish_reason == "content_filter":
        raise AiContentFilterError("AI content filter blocked the answer")
    if finish_reason != "stop":
        raise AiInvalidAnswerError(f"AI answer is incomplete, finish_reason={finish_reason}")


def _get_retry_after(headers: httpx2.Headers) -> float:
    if (milliseconds := headers.get("retry-after-ms", "")).isdecimal():
        return int(milliseconds) / 1000
    if (seconds := headers.get("retry-after", "")).isdecimal():
        return int(seconds)
    return random.uniform(*DEFAULT_RETRY_AFTER_RANGE_SECONDS)


def _get_text(message: ChoiceMessage) -> str:
    if isinstance(message.content, list):
        return "".join(chunk.text for chunk in message.content if chunk.type == "text")
    return message.content or ""
