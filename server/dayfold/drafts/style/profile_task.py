"""The AI task that describes a writing style. Its answer has no field that can hold a fact."""

from typing import Literal

from pydantic import BaseModel

from dayfold.integrations.ai.task import AiTask

INSTRUCTIONS = """
Describe how the author of these emails usually writes. Report habits that recur, never content.
greeting: their most common opening, with the recipient's name replaced by NAME; null if they
usually have none.
sign_off: their most common closing phrase, without any name; null if they usually have none.
signed_name: the name that they sign with, without title, company or contact details; null if
they usually do not sign.
"""


class StyleInput(BaseModel):
    samples: list[str]


class StyleAnswer(BaseModel):
    formality: Literal["casual", "neutral", "formal"]
    manner: Literal["direct", "friendly", "warm", "reserved"]
    layout: Literal["a single paragraph", "short paragraphs", "long paragraphs", "lists"]
    habits: list[
        Literal["contractions", "emoji", "exclamation marks", "lower case", "sentence fragments"]
    ]
    greeting: str | None
    sign_off: str | None
    signed_name: str | None


STYLE_TASK = AiTask(
    name="style_profile",
    version=1,
    instructions=INSTRUCTIONS,
    answer_type=StyleAnswer,
)
