"""The scheduling facts that a draft must state, in the user's first person.

The drafting call rewrites a note in the user's style and the thread's language.
"""

from collections.abc import Sequence
from zoneinfo import ZoneInfo

from dayfold.integrations.calendar import TimeRange
from dayfold.scheduling.models import Proposal, ProposalType

UNAVAILABLE_NOTE = "The time you suggested doesn’t work for me."


def format_period(period: TimeRange, zone: ZoneInfo) -> str:
    start, end = period.start.astimezone(zone), period.end.astimezone(zone)
    return f"{start:%A} {start.day} {start:%B}, {start:%H:%M}–{end:%H:%M}"


def format_zone(zone: ZoneInfo) -> str:
    """Return "London time" for Europe/London, and the IANA name for a zone without a city."""
    area, _, city = zone.key.rpartition("/")
    return zone.key if area in ("", "Etc") else f"{city.replace('_', ' ')} time"


def describe_proposal(proposal: Proposal, zone: ZoneInfo) -> str:
    slot_text = f"{format_period(proposal.period, zone)} ({format_zone(zone)})"
    if proposal.type == ProposalType.MOVE:
        return f"I’ve moved it to {slot_text}."
    confirmation = f"I’ve sent you an invitation for {slot_text}."
    return f"{UNAVAILABLE_NOTE} {confirmation}" if proposal.taken_start else confirmation


def describe_offer(periods: Sequence[TimeRange], zone: ZoneInfo) -> str:
    if len(periods) == 1:
        return f"Would {format_period(periods[0], zone)} ({format_zone(zone)}) work?"
    lines = [f"Would one of these times work ({format_zone(zone)})?"]
    for number, period in enumerate(sorted(periods, key=lambda period: period.start), start=1):
        lines.append(f"{number}. {format_period(period, zone)}")
    return "\n".join(lines)
