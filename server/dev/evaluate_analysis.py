"""Evaluates the analysis prompt on labelled JSONL files against the configured real AI service.

Each line has `text` or `body`, optionally `from`, `to` and `subject`, and one kind of label:
`label` (Yes/No, or respond/notify/ignore), `event_types` (MailEx) or `categories` (Berkeley Enron).
"""

import argparse
import asyncio
from collections import Counter, defaultdict
from pathlib import Path

import httpx2
from pydantic import AliasChoices, BaseModel, Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from redis.asyncio import Redis

from dayfold.analysis.inputs import MAX_TEXT_LENGTH
from dayfold.analysis.message_task import (
    ANALYSIS_TASK,
    AnalysisAnswer,
    AnalysisInput,
    AnalyzedMessage,
)
from dayfold.integrations.ai.client import AiClient
from dayfold.integrations.ai.errors import AiError, AiRateLimitError, AiResidencyError
from dayfold.integrations.ai.residency import require_eu_residency
from dayfold.integrations.ai.settings import AiSettings

CONCURRENT_CALL_COUNT = 5
# The data sets have no usable dates, and no metric depends on one.
MESSAGE_DATE = "Monday 2001-10-01 09:00"
BERKELEY_LOGISTICS_CATEGORY = "1.4"


class EvaluationSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_nested_delimiter="__", extra="ignore")

    ai: AiSettings
    redis_url: str = "redis://127.0.0.1:6379"


class Example(BaseModel):
    text: str = Field(validation_alias=AliasChoices("text", "body"))
    sender: str = Field(default="Sam Lee <sam@example.org>", validation_alias="from")
    to: str | None = None
    subject: str | None = None
    label: str | None = None
    event_types: list[str] | None = None
    categories: dict[str, int] | None = None


def get_expected_outcomes(example: Example) -> dict[str, bool]:
    """Map the labels to the answer fields that they approximate."""
    if example.event_types is not None:
        event_types = set(example.event_types)
        return {
            "needs_reply": any(event_type.startswith("Request_") for event_type in event_types),
            "meeting_request": bool(event_types & {"Request_Meeting", "Amend_Meeting_Data"}),
        }
    if example.categories is not None:
        return {"meeting_request": BERKELEY_LOGISTICS_CATEGORY in example.categories}
    if example.label is not None:
        return {"needs_reply": example.label in ("Yes", "respond")}
    return {}


def build_input(example: Example) -> AnalysisInput:
    user = example.to or "<user@example.org>"
    return AnalysisInput(
        user=user,
        time_zone="UTC",
        priorities="",
        contact=example.sender,
        known_facts=[],
        known_commitments=[],
        earlier_messages=[],
        later_messages=[],
        message=AnalyzedMessage(
            sender=example.sender,
            is_from_user=False,
            date=MESSAGE_DATE,
            subject=example.subject or "",
            text=example.text[:MAX_TEXT_LENGTH],
            attachments=[],
            to=[user],
            cc=[],
        ),
    )


async def _request_answer(
    ai: AiClient, example: Example, semaphore: asyncio.Semaphore
) -> AnalysisAnswer | AiError:
    async with semaphore:
        while True:
            try:
                return await ai.complete(ANALYSIS_TASK, build_input(example), is_background=True)
            except AiRateLimitError as error:
                await asyncio.sleep(error.retry_after_seconds)
            except AiError as error:
                return error


async def evaluate_examples(ai: AiClient, examples: list[Example]) -> list[str]:
    """Return one report line per answer field and per cause of failed calls."""
    semaphore = asyncio.Semaphore(CONCURRENT_CALL_COUNT)
    answers = await asyncio.gather(
        *(_request_answer(ai, example, semaphore) for example in examples)
    )
    failure_counts: Counter[str] = Counter()
    confusion_matrices: dict[str, Counter[tuple[bool, bool]]] = defaultdict(Counter)
    for example, answer in zip(examples, answers, strict=True):
        if isinstance(answer, AiError):
            failure_counts[str(answer)] += 1
            continue
        for field_name, expected in get_expected_outcomes(example).items():
            confusion_matrices[field_name][expected, bool(getattr(answer, field_name))] += 1
    return [
        *(_format_metrics(name, matrix) for name, matrix in confusion_matrices.items()),
        *(f"{count} failed: {cause}" for cause, count in failure_counts.items()),
    ]


def _format_metrics(field_name: str, matrix: Counter[tuple[bool, bool]]) -> str:
    """Format a confusion matrix whose keys are (expected, actual)."""
    true_positive_count = matrix[True, True]
    precision = _format_ratio(true_positive_count, true_positive_count + matrix[False, True])
    recall = _format_ratio(true_positive_count, true_positive_count + matrix[True, False])
    accuracy = _format_ratio(true_positive_count + matrix[False, False], matrix.total())
    return f"{field_name}: precision {precision}, recall {recall}, accuracy {accuracy}"


def _format_ratio(numerator: int, denominator: int) -> str:
    return f"{numerator / denominator:.0%} ({numerator}/{denominator})" if denominator else "n/a"


def _read_examples(path: Path, max_count: int) -> list[Example]:
    lines = [line for line in path.read_bytes().splitlines() if line.strip()]
    examples = [Example.model_validate_json(line) for line in lines[:max_count]]
    if not all(get_expected_outcomes(example) for example in examples):
        raise ValueError(f"{path} has a line without label, event_types or categories")
    return examples


async def _print_reports(
    settings: EvaluationSettings, data_sets: dict[Path, list[Example]]
) -> None:
    print(f"model {settings.ai.model}, prompt version {ANALYSIS_TASK.version}")
    async with httpx2.AsyncClient() as http_client, Redis.from_url(settings.redis_url) as redis:
        ai = AiClient(settings.ai, http_client, redis, redis_key_prefix="dayfold-evaluation:")
        for path, examples in data_sets.items():
            print(path.name, *await evaluate_examples(ai, examples), sep="\n  ")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("paths", nargs="+", type=Path, help="labelled JSONL files")
    parser.add_argument("--limit", type=int, default=200, help="lines per file, one AI call each")
    arguments = parser.parse_args()
    try:
        settings = EvaluationSettings()
        # This also rejects the emulator, whose rule-based answers say nothing about the prompt.
        require_eu_residency(settings.ai)
    except ValidationError:
        parser.error("set AI__BASE_URL, AI__API_KEY, AI__MODEL and AI__SERVICE_NAME")
    except AiResidencyError as error:
        parser.error(str(error))
    try:
        data_sets = {path: _read_examples(path, arguments.limit) for path in arguments.paths}
    except (OSError, ValueError) as error:
        parser.error(str(error))
    asyncio.run(_print_reports(settings, data_sets))


if __name__ == "__main__":
    main()
