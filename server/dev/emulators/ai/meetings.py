"""Rule-based extraction of a request to book or move a meeting."""

import re
from datetime import date, datetime, time, timedelta

from dayfold.analysis.message_task import AnalysisInput
from dayfold.scheduling.meeting_request import MeetingIntent, MeetingRequest
from dev.emulators.ai.dates import FRIDAY_INDEX, find_date, find_time
from dev.emulators.ai.sentences import (
    capitalize_first_letter,
    has_phrase,
    remove_subject_prefix,
    split_sentences,
)

BOOK_PHRASES = (
    r"(?:can|could|shall) we (?:meet|talk|speak|catch up)|let's meet|like to meet|are you free"
    r"|(?:book|schedule|set up|arrange|time for) an? (?:[\w-]+ ){0,2}(?:meeting|call)"
)
MOVE_PATTERN = re.compile(
    r"\b(?:(?:can|could|shall) (?:we|you)|need to|let's) (?:move|reschedule|postpone|push)\b"
    r"(?: (?:the|our|today's|tomorrow's) (?P<title>[\w' -]+?)(?= to | from | on |[.,?!]|$))?",
    re.IGNORECASE,
)
DURATION_PATTERN = re.compile(r"\b(\d{2,3})[ -]min", re.IGNORECASE)
OPTION_PHRASES = ("first|option 1", "second|option 2", "third|option 3|last one")
NOON = time(12)


def find_meeting_request(analysis_input: AnalysisInput, sent_date: date) -> MeetingRequest | None:
    message = analysis_input.message
    if message.is_from_user:
        return None
    text = " ".join(split_sentences(message.text))
    title = remove_subject_prefix(message.subject)

    if start := _find_chosen_start(analysis_input, text, sent_date):
        return _build_request(MeetingIntent.BOOK, title, f"{start:%Y-%m-%d %H:%M}", sent_date)
    if move := MOVE_PATTERN.search(text) or MOVE_PATTERN.match(message.subject):
        # In "from Monday to Tuesday", only what follows "to" is the new time.
        new_time_text = re.sub(r"\b(?:today|tomorrow)'s|\bfrom [^.?]+? to\b", "", text)
        move_title = capitalize_first_letter(move["title"] or title)
        return _build_request(MeetingIntent.MOVE, move_title, new_time_text, sent_date)
    if has_phrase(BOOK_PHRASES, text):
        return _build_request(MeetingIntent.BOOK, title, text, sent_date)
    return None


def _find_chosen_start(
    analysis_input: AnalysisInput, text: str, sent_date: date
) -> datetime | None:
    """Return the time that `text` picks from those in the user's previous message."""
    earlier_messages = analysis_input.earlier_messages
    if not earlier_messages or not earlier_messages[-1].is_from_user:
        return None
    offer_lines = re.findall(r"^\d\. .+|^Would .+ work\?", earlier_messages[-1].text, re.MULTILINE)
    starts = [start for line in offer_lines if (start := _find_start(line, sent_date))]
    if not starts:
        return None

    day, start_time = find_date(text, sent_date), find_time(text)
    if day and start_time:
        return datetime.combine(day, start_time)
    for start, option_phrases in zip(starts, OPTION_PHRASES, strict=False):
        if has_phrase(option_phrases, text) or day == start.date() or start_time == start.time():
            return start
    return None


def _find_start(text: str, sent_date: date) -> datetime | None:
    day, start_time = find_date(text, sent_date), find_time(text)
    return datetime.combine(day, start_time) if day and start_time else None


def _build_request(intent: MeetingIntent, title: str, text: str, sent_date: date) -> MeetingRequest:
    start = _find_start(text, sent_date)
    first_date = last_date = None if start else find_date(text, sent_date)
    if last_date and last_date.weekday() == FRIDAY_INDEX and has_phrase("(this|next) week", text):
        first_date = last_date - timedelta(days=FRIDAY_INDEX)
    return MeetingRequest(
        intent=intent,
        title=title,
        duration_minutes=_find_duration_minutes(text),
        starts=[start] if start else [],
        chosen_option=None,
        first_date=first_date,
        last_date=last_date,
        earliest_time=NOON if has_phrase("(?<!good )afternoon", text) else None,
        latest_time=NOON if has_phrase("(?<!good )morning", text) else None,
        time_zone=None,
        original_date=None,
    )


def _find_duration_minutes(text: str) -> int | None:
    if match := DURATION_PATTERN.search(text):
        return int(match[1])
    if has_phrase("half an hour", text):
        return 30
    return 60 if has_phrase("an hour|one hour", text) else None
