"""Rule-based extraction of facts and commitments."""

import re
from datetime import date

from dayfold.analysis.message_task import AnalysisInput, CommitmentAnswer, MessageExcerpt
from dev.emulators.ai.dates import DATE_PATTERN, TIME_PATTERN, find_date, find_time
from dev.emulators.ai.sentences import capitalize_first_letter, has_phrase, split_sentences

PROMISE_PATTERN = re.compile(
    r"\b(?:I|we)(?:'ll| will| promise to) (?!be\b|not\b|see\b|need\b)(?P<action>.+)", re.IGNORECASE
)
DEADLINE_PREFIX_PATTERN = re.compile(r"(?: (?:by|on|before|at|next|this|later|the end of))+$")
FULFILLMENT_PHRASES = "attached|here is|here's|here are|as promised|have sent|'ve sent|received"
FACT_PATTERNS = {
    r"\bI(?:'m| am) (?:the|an?) (?:new )?([\w -]{3,40} at [A-Z][\w&-]*)": "{}",
    r"\bI prefer ([\w -]{3,40})": "Prefers {}",
    r"\bI(?:'m| am) based in ([A-Z][\w-]+)": "Based in {}",
    r"\bI work (?:at|for) ([A-Z][\w&-]*)": "Works at {}",
}


def find_facts(message: MessageExcerpt) -> list[str]:
    if message.is_from_user:
        return []
    text = " ".join(split_sentences(message.text))
    return [
        capitalize_first_letter(template.format(match[1]))
        for pattern, template in FACT_PATTERNS.items()
        if (match := re.search(pattern, text))
    ]


def find_commitments(analysis_input: AnalysisInput, sent_date: date) -> list[CommitmentAnswer]:
    commitments = []
    for sentence in split_sentences(analysis_input.message.text):
        match = PROMISE_PATTERN.search(sentence)
        if match is None or sentence.endswith("?"):
            continue
        text = _describe_action(match["action"])
        is_fulfilled = any(_is_fulfilled(text, later) for later in analysis_input.later_messages)
        commitments.append(
            CommitmentAnswer(
                text=text,
                due_date=find_date(sentence, sent_date),
                due_time=find_time(sentence),
                is_fulfilled=is_fulfilled,
            )
        )
    return commitments


def find_fulfilled_indexes(analysis_input: AnalysisInput) -> list[int]:
    return [
        commitment.index
        for commitment in analysis_input.known_commitments
        if _is_fulfilled(commitment.text, analysis_input.message)
    ]


def _describe_action(action: str) -> str:
    """Convert "send you the list by Friday." to "Send the list"."""
    for pattern in (DATE_PATTERN, TIME_PATTERN):
        if match := pattern.search(action):
            action = DEADLINE_PREFIX_PATTERN.sub("", action[: match.start()].rstrip())
    return capitalize_first_letter(re.sub(r" you (?=the |an? )", " ", action).rstrip(".!, "))


def _is_fulfilled(commitment_text: str, message: MessageExcerpt) -> bool:
    """Return whether a sentence has a fulfillment phrase and the commitment's last word."""
    last_word = re.escape(commitment_text.rpartition(" ")[2])
    return any(
        has_phrase(FULFILLMENT_PHRASES, sentence) and has_phrase(last_word, sentence)
        for sentence in split_sentences(message.text)
    )
