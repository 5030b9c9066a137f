"""Rule-based answers to the style profile task."""

import re
from collections import Counter
from collections.abc import Sequence

from dayfold.drafts.style.profile_task import StyleAnswer, StyleInput

GREETING_PATTERN = re.compile(r"\A(Hi|Hey|Hello|Dear|Morning|Hallo|Liebe|Lieber)\b")
SIGN_OFF_PATTERN = re.compile(r"\n([^\n,.?!]{2,20}),?\n[\w ]{2,30}\Z")
SIGNED_NAME_PATTERN = re.compile(r"\n([\w ]{2,30})\Z")
CONTRACTION_PATTERN = re.compile(r"\w['’](?:ll|ve|re|m|t|d)\b")


def build_style_answer(style_input: StyleInput) -> StyleAnswer:
    samples = style_input.samples
    greeting = _find_most_common_match(GREETING_PATTERN, samples)
    return StyleAnswer(
        formality="formal" if greeting == "Dear" else "casual",
        manner="friendly" if greeting else "direct",
        layout="short paragraphs",
        habits=["contractions"] if CONTRACTION_PATTERN.search(" ".join(samples)) else [],
        greeting=f"{greeting} NAME," if greeting else None,
        sign_off=_find_most_common_match(SIGN_OFF_PATTERN, samples),
        signed_name=_find_most_common_match(SIGNED_NAME_PATTERN, samples),
    )


def _find_most_common_match(pattern: re.Pattern[str], samples: Sequence[str]) -> str | None:
    """Return None unless `pattern` matches at least half of `samples`."""
    counts = Counter(match[1] for sample in samples if (match := pattern.search(sample)))
    return counts.most_common(1)[0][0] if counts.total() * 2 >= len(samples) else None
