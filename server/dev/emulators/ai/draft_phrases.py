"""The sentences from which the emulator assembles a draft, in English and German."""

import re
from dataclasses import dataclass

GERMAN_WORD_PATTERN = re.compile(
    r"\b(?:und|nicht|bitte|ich|wir|kannst|können|ist|für|das|danke|dir|ihnen)\b", re.IGNORECASE
)
ENGLISH_WORD_PATTERN = re.compile(
    r"\b(?:and|not|please|i|we|can|could|is|for|the|thanks|you)\b", re.IGNORECASE
)


@dataclass(frozen=True)
class DraftPhrases:
    language: str
    greeting: str
    sign_off: str
    thanks: str
    friendly_opening: str
    offer_of_help: str
    decline: str
    follow_up: str
    forward: str
    acknowledgement: str
    # The first pattern that matches the sender's request selects the answer.
    answers_by_pattern: dict[str, str]


ENGLISH = DraftPhrases(
    language="English",
    greeting="Hi",
    sign_off="Best",
    thanks="Thanks for your message.",
    friendly_opening="Lovely to hear from you!",
    offer_of_help="If you need anything else from me in the meantime, just let me know.",
    decline="I’m afraid I have to say no this time.",
    follow_up="Just following up on “{subject}”. Could you let me know where this stands?",
    forward="Passing this on in case it’s useful.",
    acknowledgement="I’ll take a look and get back to you.",
    answers_by_pattern={
        r"\bhow much\b|\bwhat(?:’s|'s| is) (?:the|your) (?:price|budget|rate)": (
            "It comes to [[amount]]."
        ),
        r"\bhow many\b": "It will be [[number]].",
        r"^(?:when|what time)\b": "How about [[date and time]]?",
        r"^(?:which|where|who|what)\b": "That would be [[your answer]].",
        r"\b(?:move|reschedule|meet|call)\b": "I’ll check my calendar and come back with a time.",
        r"\b(?:send|share)\b": "I’ll get that over to you.",
        r"\b(?:review|feedback|thoughts)\b": "I’ll read it through and send you my comments.",
    },
)

GERMAN = DraftPhrases(
    language="German",
    greeting="Hallo",
    sign_off="Viele Grüße",
    thanks="Vielen Dank für die Nachricht.",
    friendly_opening="Ich habe mich sehr über die Nachricht gefreut!",
    offer_of_help="Bei weiteren Fragen helfe ich in der Zwischenzeit gern.",
    decline="Leider muss ich diesmal absagen.",
    follow_up="Ich wollte zu „{subject}“ kurz nachfragen. Gibt es schon Neuigkeiten?",
    forward="Zur Information leite ich diese Nachricht weiter.",
    acknowledgement="Ich sehe es mir an und melde mich.",
    answers_by_pattern={
        r"\bwie ?viel|\bwas kostet": "Es sind [[Betrag]].",
        r"^wann\b": "Wie wäre es am [[Datum und Uhrzeit]]?",
    },
)


def select_phrases(text: str) -> DraftPhrases:
    is_german = len(GERMAN_WORD_PATTERN.findall(text)) > len(ENGLISH_WORD_PATTERN.findall(text))
    return GERMAN if is_german else ENGLISH
