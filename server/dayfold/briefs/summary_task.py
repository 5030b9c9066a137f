"""The AI task that words a brief: its prompt, input and answer."""

from typing import Annotated

from pydantic import BaseModel

from dayfold.integrations.ai.task import AiTask
from dayfold.integrations.ai.validators import truncate_line

INSTRUCTIONS = """
Word the top of a busy person's daily brief, in English, calling them "you".

summary: one or two calm, plain sentences, at most 160 characters, on what the day asks of them \
("Two replies matter today and one promise is late. You're free from 11:00 to 13:00."). Use only \
the counts and times given, leave out counts of zero, and copy times exactly. The lists below it \
carry the details, so name no people or topics. No greeting, praise or emoji.
titles: for each of `matters`, its index and what to do about it, as an imperative of at most 35 \
characters ("Sign the Acme renewal"). Use only that entry's own text.
"""

MAX_SUMMARY_LENGTH = 280
MAX_TITLE_LENGTH = 60


class MatterInput(BaseModel):
    index: int
    sender: str
    subject: str
    text: str


class BriefSummaryInput(BaseModel):
    important_thread_count: int
    own_overdue_promise_count: int
    overdue_from_others_count: int
    remaining_meeting_count: int
    free_time: str | None
    matters: list[MatterInput]


class MatterTitle(BaseModel):
    index: int
    title: Annotated[str, truncate_line(MAX_TITLE_LENGTH)]


class BriefSummaryAnswer(BaseModel):
    summary: Annotated[str, truncate_line(MAX_SUMMARY_LENGTH)]
    titles: list[MatterTitle]


BRIEF_SUMMARY_TASK = AiTask(
    name="brief_summary",
    version=1,
    instructions=INSTRUCTIONS,
    answer_type=BriefSummaryAnswer,
)
