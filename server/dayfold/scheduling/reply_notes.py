"""The scheduling facts that a draft must state, in the user's first person.

The drafting call rewrites a note in the user's style and the thread's language.
"""

from collections.abc import Sequence
from zoneinfo import ZoneInfo

from dayfold.integrations.calendar import TimeRange
from dayfold.scheduling.models import Proposal, ProposalType
from dayfold.scheduling.slots import Slot

UNAVAILABLE_NOTE = "The time you suggested doesn’t work for me."
ASK_ORGANIZER_NOTE = "Could you update the invitation?"
NOT_ORGANIZER_NOTE = "I’m not the organiser, so I can’t move it myself."


def _format_period(period: TimeRange, zone: ZoneInfo) -> str:
    start, end = period.start.astimezone(zone), period.end.astimezone(zone)
    return f"{start:%A} {start.day} {start:%B}, {start:%H:%M}–{end:%H:%M}"


def _format_zone(zone: ZoneInfo) -> str:
    """Return "London time" for Europe/London, and the IANA name for a zone without a city."""
    area, _, city = zone.key.rpartition("/")
    return zone.key if area in ("", "Etc") else f"{city.replace('_', ' ')} time"


def format_zoned_period(period: TimeRange, zone: ZoneInfo) -> str:
    return f"{_format_period(period, zone)} ({_format_zone(zone)})"


def describe_proposal(proposal: Proposal, zone: ZoneInfo) -> str:
    slot_text = format_zoned_period(proposal.period, zone)
    if proposal.type == ProposalType.MOVE:
        return f"I’ve moved it to {slot_text}."
    confirmation = f"I’ve sent you an invitation for {slot_text}."
    return f"{UNAVAILABLE_NOTE} {confirmation}" if proposal.taken_start else confirmation


def describe_agreement(slot: Slot, zone: ZoneInfo) -> str:
    return f"{format_zoned_period(slot.period, zone)} works for me."


def describe_offer(
    slots: Sequence[Slot | Proposal], zone: ZoneInfo, *, is_counteroffer: bool = False
) -> str:
    periods = sorted((slot.period for slot in slots), key=lambda period: period.start)
    if len(periods) == 1:
        offer = f"Would {format_zoned_period(periods[0], zone)} work?"
    else:
        lines = [
            f"{number}. {_format_period(period, zone)}"
            for number, period in enumerate(periods, start=1)
        ]
        offer = "\n".join([f"Would one of these times work ({_format_zone(zone)})?", *lines])
    return f"{UNAVAILABLE_NOTE} {offer}" if is_counteroffer else offer
