"""Rule-based answers to the analysis and bulk ranking tasks."""

from datetime import date

from dayfold.analysis.bulk_task import BulkMessage, BulkRanking, BulkRankingAnswer, BulkRankingInput
from dayfold.analysis.message_task import AnalysisAnswer, AnalysisInput, MessageExcerpt
from dayfold.mail.models import MessageCategory
from dev.emulators.ai.meetings import find_meeting_request
from dev.emulators.ai.memory import find_commitments, find_facts, find_fulfilled_indexes
from dev.emulators.ai.sentences import has_phrase, remove_subject_prefix

URGENCY_PHRASES = "urgent|urgently|asap|immediately|deadline|overdue"
REQUEST_PHRASES = "please (?:confirm|send|sign|review|approve|reply|advise)|let me know (?!if)\\w+"
PITCH_PHRASES = r"special offer|limited time|free trial|\d+% off|unsubscribe|our services"
ALERT_PHRASES = "payment failed|security alert|action required|cancelled"
NOTICE_PHRASES = "invoice|bill|booking|appointment|delivery"
MIN_PRIORITY_WORD_LENGTH = 5
GENERIC_PRIORITY_WORDS = {"about", "always", "anything", "email", "emails", "important", "matters"}


def analyze_message(analysis_input: AnalysisInput) -> AnalysisAnswer:
    message = analysis_input.message
    sent_date = date.fromisoformat(message.date.split()[1])
    meeting_request = find_meeting_request(analysis_input, sent_date)
    is_pitch = has_phrase(PITCH_PHRASES, message.text)
    is_request = not is_pitch and (
        "?" in message.text or has_phrase(REQUEST_PHRASES, message.text) or bool(meeting_request)
    )
    score, reason = _rank_message(analysis_input, is_request, bool(meeting_request))
    topic = remove_subject_prefix(message.subject)
    return AnalysisAnswer(
        reason=reason,
        score=score,
        needs_reply=is_request and not message.is_from_user,
        summary=f"{_get_author(message)} {'asked' if is_request else 'wrote'} about “{topic}”.",
        facts=find_facts(message),
        commitments=find_commitments(analysis_input, sent_date),
        fulfilled_commitments=find_fulfilled_indexes(analysis_input),
        open_question=(topic or "An answer") if is_request and message.is_from_user else None,
        meeting_request=meeting_request,
    )


def rank_bulk_messages(bulk_input: BulkRankingInput) -> BulkRankingAnswer:
    rankings = []
    for message in bulk_input.messages:
        score, reason = _rank_bulk_message(message, bulk_input.priorities)
        rankings.append(BulkRanking(index=message.index, reason=reason, score=score))
    return BulkRankingAnswer(rankings=rankings)


def _rank_message(
    analysis_input: AnalysisInput, is_request: bool, is_meeting_request: bool
) -> tuple[int, str]:
    message = analysis_input.message
    text = f"{message.subject}\n{message.text}"
    if _matches_priorities(analysis_input.priorities, f"{message.sender}\n{text}"):
        return 85, "One of your priorities"
    if has_phrase(PITCH_PHRASES, message.text):
        return 15, "Sales pitch"
    if is_request and has_phrase("today", text):
        return 92, "Due today"
    if has_phrase(URGENCY_PHRASES, text):
        return 88, "Urgent"
    if is_meeting_request:
        return 78, "About a meeting"
    if is_request:
        return 74, "Needs your answer"
    return 45, "No reply needed"


def _rank_bulk_message(message: BulkMessage, priorities: str) -> tuple[int, str]:
    text = f"{message.subject}\n{message.text}"
    if message.category == MessageCategory.BOUNCE:
        return 75, "Email not delivered"
    if message.category == MessageCategory.AUTO_REPLY:
        return 15, "Automatic reply"
    if _matches_priorities(priorities, f"{message.sender}\n{text}"):
        return 75, "One of your priorities"
    if has_phrase(ALERT_PHRASES, text):
        return 80, "Needs your attention"
    if has_phrase("receipt", text):
        return 20, "Receipt"
    if has_phrase(NOTICE_PHRASES, text):
        return 45, "Notice"
    return 10, "Newsletter"


def _matches_priorities(priorities: str, text: str) -> bool:
    words = {word.strip(".,;:!") for word in priorities.lower().split()} - GENERIC_PRIORITY_WORDS
    return any(word in text.lower() for word in words if len(word) >= MIN_PRIORITY_WORD_LENGTH)


def _get_author(message: MessageExcerpt) -> str:
    return "You" if message.is_from_user else message.sender.split()[0].strip("<>,")
