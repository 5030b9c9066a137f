"""Rule-based answers to the drafting task."""

import re

from dayfold.agents.configs import DraftLength
from dayfold.drafts.drafting_input import LENGTH_DESCRIPTIONS
from dayfold.drafts.drafting_task import DraftAnswer, DraftInput
from dayfold.drafts.models import DraftKind
from dayfold.drafts.on_demand import PRESET_INSTRUCTIONS
from dayfold.drafts.placeholders import find_placeholders
from dayfold.drafts.schemas import InstructionPreset
from dev.emulators.ai.draft_phrases import ENGLISH, GERMAN, DraftPhrases, select_phrases
from dev.emulators.ai.sentences import (
    capitalize_first_letter,
    remove_subject_prefix,
    split_sentences,
)

GERMAN_GREETING_PATTERN = re.compile(r"“(?:Hallo|Liebe)")
# Turns "Ask Kim to send the slides" into a sentence addressed to Kim.
INSTRUCTION_TEMPLATES = {
    r"(?:ask|remind)(?: \w+)? to (.+)": "Could you {}?",
    r"ask(?: \w+)? for (.+)": "Could you send me {}?",
    r"ask(?: \w+)? ((?:if|whether|when|what|where|how|about) .+)": "Could you let me know {}?",
    r"thank(?: \w+)? for (.+)": "Thank you for {}.",
    r"invite(?: \w+)? to (.+)": "I’d like to invite you to {}.",
    r"(?:say|tell \w+)(?: that)? (.+)": "{}.",
}
MAX_SUBJECT_WORD_COUNT = 6
MAX_SUBJECT_LENGTH = 60


def build_draft_answer(draft_input: DraftInput) -> DraftAnswer:
    request = _find_request(draft_input)
    phrases = select_phrases(request or draft_input.user_instruction or "")
    paragraphs = [
        _build_greeting(draft_input, phrases),
        " ".join(_build_sentences(draft_input, phrases, request)),
        _build_closing(draft_input, phrases),
    ]
    body = "\n\n".join(paragraphs)
    return DraftAnswer(
        language=phrases.language,
        subject=_build_subject(draft_input) if draft_input.kind is DraftKind.NEW else None,
        body=body,
        confidence=35 if find_placeholders(body) else 92,
    )


def _find_request(draft_input: DraftInput) -> str:
    """Return the first question of the last message, or else its first two sentences."""
    if not draft_input.thread:
        return ""
    sentences = split_sentences(draft_input.thread[-1].text)
    return next(
        (sentence for sentence in sentences if sentence.endswith("?")), " ".join(sentences[:2])
    )


def _build_sentences(draft_input: DraftInput, phrases: DraftPhrases, request: str) -> list[str]:
    sentences = [_build_main_sentence(draft_input, phrases, request)]
    is_short = draft_input.length == LENGTH_DESCRIPTIONS[DraftLength.SHORT]
    if _has_preset(draft_input, InstructionPreset.SHORTER):
        return sentences
    if _has_preset(draft_input, InstructionPreset.FRIENDLIER):
        sentences.insert(0, phrases.friendly_opening)
    elif draft_input.kind is DraftKind.REPLY and not is_short:
        sentences.insert(0, phrases.thanks)
    if draft_input.length == LENGTH_DESCRIPTIONS[DraftLength.DETAILED]:
        sentences.append(phrases.offer_of_help)
    return sentences


def _build_main_sentence(draft_input: DraftInput, phrases: DraftPhrases, request: str) -> str:
    if _has_preset(draft_input, InstructionPreset.DECLINE):
        return phrases.decline
    template, topic = _parse_instruction(draft_input)
    if topic:
        return capitalize_first_letter(template.format(topic))
    if draft_input.scheduling_note:
        return draft_input.scheduling_note
    if draft_input.kind is DraftKind.FOLLOW_UP:
        return phrases.follow_up.format(subject=remove_subject_prefix(draft_input.subject))
    if draft_input.kind is DraftKind.FORWARD:
        return phrases.forward
    for pattern, answer in phrases.answers_by_pattern.items():
        if re.search(pattern, request, re.IGNORECASE):
            return answer
    return phrases.acknowledgement


def _build_greeting(draft_input: DraftInput, phrases: DraftPhrases) -> str:
    template = _find_style_phrase(draft_input, phrases, "Opens with") or f"{phrases.greeting} …"
    name = _get_first_name(draft_input.recipients[0]) if draft_input.recipients else ""
    return f"{template.replace('…', name).strip()},"


def _build_closing(draft_input: DraftInput, phrases: DraftPhrases) -> str:
    sign_off = _find_style_phrase(draft_input, phrases, "Closes with") or phrases.sign_off
    lines = [f"{sign_off},"]
    if not draft_input.has_signature:
        signed_name = _find_style_phrase(draft_input, phrases, "Signs as")
        lines.append(signed_name or _get_first_name(draft_input.user_name))
    return "\n".join(lines)


def _build_subject(draft_input: DraftInput) -> str:
    _, topic = _parse_instruction(draft_input)
    subject = " ".join(topic.split()[:MAX_SUBJECT_WORD_COUNT])
    return capitalize_first_letter(subject[:MAX_SUBJECT_LENGTH])


def _parse_instruction(draft_input: DraftInput) -> tuple[str, str]:
    """Return a sentence template and its topic for the instruction's free text."""
    text = draft_input.user_instruction or ""
    for preset_instruction in PRESET_INSTRUCTIONS.values():
        text = text.replace(preset_instruction, "")
    text = text.strip(" .!?")
    for pattern, template in INSTRUCTION_TEMPLATES.items():
        if match := re.fullmatch(pattern, text, re.IGNORECASE):
            return template, match[1]
    return "{}.", text


def _has_preset(draft_input: DraftInput, preset: InstructionPreset) -> bool:
    return PRESET_INSTRUCTIONS[preset] in (draft_input.user_instruction or "")


def _find_style_phrase(draft_input: DraftInput, phrases: DraftPhrases, label: str) -> str:
    """Return "" if the style profile lacks the phrase or is in another language."""
    style = draft_input.style or ""
    style_phrases = GERMAN if GERMAN_GREETING_PATTERN.search(style) else ENGLISH
    match = re.search(f"{label} “(.+?)”", style)
    return match[1] if match and phrases is style_phrases else ""


def _get_first_name(display_name: str) -> str:
    """Accepts "Kim Lee", "Lee, Kim" and "kim.lee@example.org"."""
    given_names = display_name.rpartition(",")[2].strip()
    return capitalize_first_letter(re.split(r"[\s.@]", given_names)[0])
