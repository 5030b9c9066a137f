"""Separation of a message's new text from its quoted history."""

import re
from typing import NamedTuple

import quotequail

# quotequail takes quadratic time in the number of lines and in the length of a line.
MAX_SCANNED_LINE_COUNT = 1_000
MAX_SCANNED_LINE_LENGTH = 5_000

LIST_TAG = r"(?:\[[^\]]*\]\s*)*"
FORWARD_SUBJECT_PATTERN = re.compile(
    rf"{LIST_TAG}\[?(?:fwd?|wg|tr|rv|enc|i|vb|vl|pd|doorst|转发|轉寄|転送|전달)\s*[:：]",
    re.IGNORECASE,
)
REPLY_SUBJECT_PATTERN = re.compile(
    rf"{LIST_TAG}(?:re|aw|sv|vs|r|res|odp|antw|回复|回覆|答复)\s*[:：]", re.IGNORECASE
)


class SplitText(NamedTuple):
    text: str
    quoted_text: str


def is_forward_subject(subject: str) -> bool:
    return FORWARD_SUBJECT_PATTERN.match(subject) is not None


def split_quoted_text(text: str, *, subject: str, has_parent: bool) -> SplitText:
    """Split `text`. A forward, and a message that consists of a quotation, stay whole."""
    whole = SplitText(text, "")
    # quotequail labels Outlook replies as forwards, so only the subject tells them apart.
    if is_forward_subject(subject):
        return whole
    lines = text.split("\n")
    if any(len(line) > MAX_SCANNED_LINE_LENGTH for line in lines):
        return whole
    parts = quotequail.unwrap("\n".join(lines[:MAX_SCANNED_LINE_COUNT])) or {}
    top, bottom = parts.get("text_top", ""), parts.get("text_bottom", "")
    is_bottom_incomplete = bottom and len(lines) > MAX_SCANNED_LINE_COUNT
    if is_bottom_incomplete or not (top or bottom):
        return whole
    # Outside a reply, lines such as "From: London" and "To: Leeds" are content.
    is_reply = has_parent or REPLY_SUBJECT_PATTERN.match(subject)
    if not is_reply and parts["type"] == "forward" and not {"from", "subject"} <= parts.keys():
        return whole
    quoted_text = text.strip().removeprefix(top).removesuffix(bottom)
    return SplitText(f"{top}\n\n{bottom}".strip(), quoted_text.strip())
