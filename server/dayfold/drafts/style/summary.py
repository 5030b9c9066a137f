"""Words a style profile, which every draft request includes and which must hold no facts."""

import re
from collections.abc import Sequence
from statistics import median

from dayfold.drafts.style.profile_task import StyleAnswer
from dayfold.text import collapse_whitespace

# At most five words, with no number, address, link or control character.
PHRASE_PATTERN = re.compile(r"[^\x00-\x20\d@/]{1,20}(?: [^\x00-\x20\d@/]{1,20}){0,4}")


def format_summary(answer: StyleAnswer, samples: Sequence[str]) -> str:
    word_count = max(5, 5 * round(median(len(sample.split()) for sample in samples) / 5))
    sentences = [
        f"{answer.formality.capitalize()} and {answer.manner}.",
        f"About {word_count} words, in {answer.layout}.",
    ]
    if answer.habits:
        sentences.append(f"Uses {', '.join(dict.fromkeys(answer.habits))}.")
    phrases = {
        "Opens with": answer.greeting,
        "Closes with": answer.sign_off,
        "Signs as": answer.signed_name,
    }
    for label, raw_phrase in phrases.items():
        phrase = collapse_whitespace(raw_phrase or "").rstrip(",")
        if PHRASE_PATTERN.fullmatch(phrase):
            sentences.append(f"{label} “{phrase.replace('NAME', '…')}”.")
    return " ".join(sentences)


def shorten_sample(text: str, max_length: int) -> str:
    """Cut the middle of `text`, which keeps the greeting and the sign-off."""
    if len(text) <= max_length:
        return text
    tail_length = max_length // 3
    return f"{text[: max_length - tail_length - 1]}…{text[-tail_length:]}"
