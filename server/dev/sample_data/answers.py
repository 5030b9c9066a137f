"""The AI emulator's prepared answers to the sample mail."""

from dayfold.text import collapse_whitespace
from dev.emulators.ai.prepared import PreparedAnswer
from dev.sample_data.definitions import load_threads
from dev.sample_data.mailboxes import DATASET_NAMES
from dev.sample_data.messages import VARIABLE_PATTERN

MIN_PHRASE_LENGTH = 25
MAX_PHRASE_LENGTH = 60


def load_prepared_answers() -> list[PreparedAnswer]:
    return [
        PreparedAnswer(
            phrase=_extract_opening_phrase(message.text),
            analysis=message.analysis,
            draft=message.draft,
            draft_confidence=message.draft_confidence,
            brief_title=message.brief_title,
        )
        for dataset_name in DATASET_NAMES.values()
        for thread in load_threads(dataset_name)
        for message in thread.messages
    ]


def _extract_opening_phrase(text: str) -> str:
    """Return the first words of `text` that are the same for every owner and date."""
    for fragment in map(collapse_whitespace, VARIABLE_PATTERN.split(text)):
        if len(fragment) >= MIN_PHRASE_LENGTH:
            return fragment[:MAX_PHRASE_LENGTH]
    raise ValueError(f"text needs {MIN_PHRASE_LENGTH} characters without a variable, got {text!r}")
