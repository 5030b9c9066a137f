"""Rule-based answers to the brief summary task."""

from dayfold.briefs.summary_task import BriefSummaryAnswer, BriefSummaryInput, MatterTitle
from dev.emulators.ai.sentences import capitalize_first_letter, remove_subject_prefix

NUMBER_WORDS = ("no", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")


def summarize_brief(summary_input: BriefSummaryInput) -> BriefSummaryAnswer:
    thread_count = summary_input.important_thread_count
    summary = _format_count(thread_count, "email matters today", "emails matter today")
    if overdue_count := summary_input.own_overdue_promise_count:
        summary += f" and {_format_count(overdue_count, 'promise is', 'promises are')} late"
    if summary_input.free_time:
        summary += f". You’re free from {summary_input.free_time}"
    return BriefSummaryAnswer(
        summary=f"{capitalize_first_letter(summary)}.",
        titles=[
            MatterTitle(index=matter.index, title=remove_subject_prefix(matter.subject))
            for matter in summary_input.matters
        ],
    )


def _format_count(count: int, singular: str, plural: str) -> str:
    number = NUMBER_WORDS[count] if count < len(NUMBER_WORDS) else count
    return f"{number} {singular if count == 1 else plural}"
