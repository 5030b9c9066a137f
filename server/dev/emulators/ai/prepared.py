"""Prepared answers for sample mail. They override fields of the rule-based answers."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

from pydantic import BaseModel

from dayfold.analysis.bulk_task import BulkRankingInput
from dayfold.analysis.message_task import AnalysisInput
from dayfold.briefs.summary_task import BriefSummaryInput
from dayfold.drafts.drafting_task import DraftInput
from dayfold.text import collapse_whitespace


@dataclass(frozen=True)
class PreparedAnswer:
    # Identifies the message. A brief's request holds only the snippet, so use its opening words.
    phrase: str
    # Fields of AnalysisAnswer. Bulk ranking uses score and reason.
    analysis: Mapping[str, Any] = field(default_factory=dict)
    # The first draft in a thread that ends with the message. It may contain {first_name}, the
    # user's, and {scheduling_note}.
    draft: str | None = None
    draft_confidence: int = 85
    brief_title: str | None = None


def apply_prepared_answers(
    prepared_answers: Sequence[PreparedAnswer], task_input: BaseModel, answer: dict[str, Any]
) -> None:
    """Update `answer` with the prepared fields of the messages in `task_input`."""

    def find_prepared(text: str) -> PreparedAnswer:
        line = collapse_whitespace(text)
        matches = (prepared for prepared in prepared_answers if prepared.phrase in line)
        return next(matches, PreparedAnswer(phrase=""))

    match task_input:
        case AnalysisInput():
            answer.update(find_prepared(task_input.message.text).analysis)
        case BulkRankingInput():
            for message, ranking in zip(task_input.messages, answer["rankings"], strict=True):
                ranking.update(find_prepared(message.text).analysis)
        case BriefSummaryInput():
            for matter, entry in zip(task_input.matters, answer["titles"], strict=True):
                entry["title"] = find_prepared(matter.text).brief_title or entry["title"]
        case DraftInput(thread=[*_, last_entry], user_instruction=None, current_text=None):
            prepared = find_prepared(last_entry.text)
            if prepared.draft is not None:
                answer["confidence"] = prepared.draft_confidence
                answer["body"] = prepared.draft.format(
                    first_name=task_input.user_name.partition(" ")[0],
                    scheduling_note=task_input.scheduling_note or "",
                )
