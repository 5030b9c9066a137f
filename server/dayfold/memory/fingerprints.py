"""Detection of memory items that say the same in slightly different words."""

import re
from hashlib import sha256

STOP_WORDS = frozenset(
    {"a", "an", "and", "at", "for", "in", "is", "of", "on", "over", "the", "to", "with"}
)
DIGEST_LENGTH = 8
MIN_SHARED_KEYWORD_COUNT = 2


def build_fingerprint(content: str) -> list[str]:
    words = set(re.findall(r"\w+", content.casefold())) - STOP_WORDS
    keywords = {word.removesuffix("s") for word in words}
    return sorted(sha256(keyword.encode()).hexdigest()[:DIGEST_LENGTH] for keyword in keywords)


def is_same_content(first_fingerprint: list[str], second_fingerprint: list[str]) -> bool:
    """Return whether one text has all keywords of the other."""
    smaller, larger = sorted((set(first_fingerprint), set(second_fingerprint)), key=len)
    return smaller == larger or (len(smaller) >= MIN_SHARED_KEYWORD_COUNT and smaller < larger)
