import re

from dayfold.text import collapse_whitespace

SENTENCE_END_PATTERN = re.compile(r"(?<=[.!?])\s+|\n\s*\n|(?<=,)\n")
SUBJECT_PREFIX_PATTERN = re.compile(r"^(?:(?:re|fwd?):\s*)+", re.IGNORECASE)


def split_sentences(text: str) -> list[str]:
    parts = SENTENCE_END_PATTERN.split(text.replace("’", "'"))
    return [collapse_whitespace(part) for part in parts if part.strip()]


def remove_subject_prefix(subject: str) -> str:
    return SUBJECT_PREFIX_PATTERN.sub("", subject)


def capitalize_first_letter(text: str) -> str:
    return text[:1].upper() + text[1:]


def has_phrase(pattern: str, text: str) -> bool:
    return re.search(rf"\b(?:{pattern})\b", text, re.IGNORECASE) is not None
