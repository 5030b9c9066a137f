"""Reschedule for an event that somebody else organizes: a message that asks them to move it."""

from uuid import UUID

from sqlalchemy import and_

from dayfold.accounts.access import get_account, require_writable_account
from dayfold.billing.limits import require_scheduling
from dayfold.calendars.events import get_event
from dayfold.calendars.models import Attendee, CalendarEvent
from dayfold.calendars.schemas import RescheduleMode
from dayfold.calendars.views import get_reschedule_mode
from dayfold.context import Context
from dayfold.drafts.composition import create_message_draft
from dayfold.drafts.editing import withdraw_matching_drafts
from dayfold.drafts.models import Draft, DraftKind
from dayfold.drafts.schemas import DraftResponse
from dayfold.drafts.views import get_draft_response
from dayfold.local_time import get_local_date
from dayfold.mail.addresses import Participant
from dayfold.scheduling.availability import build_slot_query
from dayfold.scheduling.errors import EventNotMovableError
from dayfold.scheduling.models import ProposalOrigin
from dayfold.scheduling.proposals import ProposalTemplate
from dayfold.scheduling.reply_notes import describe_offer, format_zoned_period
from dayfold.scheduling.schemas import MAX_TITLE_LENGTH
from dayfold.scheduling.slots import Slot, find_slots
from dayfold.scheduling.windows import EXTENDED_HORIZON, get_search_window
from dayfold.users.models import User


async def ask_organizer(context: Context, user: User, event_id: UUID) -> DraftResponse:
    """Create an unsent message to the organizer, from the account that holds the invitation."""
    await require_scheduling(context, user.id)
    event = await get_event(context, user.id, event_id)
    organizer = event.other_organizer
    mode = get_reschedule_mode(event, context.get_now())
    if organizer is None or mode != RescheduleMode.ASK_ORGANIZER:
        raise EventNotMovableError(f"Event {event_id} is over, all-day or has no other organizer")
    account = await get_account(context, user.id, event.account_id)
    await require_writable_account(context, account)

    template = ProposalTemplate.from_moved_event(event, ProposalOrigin.OFFER)
    window = get_search_window(get_local_date(event.start, user.zone), EXTENDED_HORIZON, user.zone)
    query = await build_slot_query(context, user, template, event.end - event.start, [window])

    subject = f"Could we move {_format_title(event)}?"
    is_earlier_request = and_(
        Draft.account_id == account.id, Draft.kind == DraftKind.NEW, Draft.subject == subject
    )
    await withdraw_matching_drafts(context, is_earlier_request)
    draft = await create_message_draft(
        context,
        user,
        account,
        to=[Participant.model_validate(organizer)],
        subject=subject,
        body=_compose_body(user, event, organizer, find_slots(query)),
    )
    return await get_draft_response(context, user, draft)


def _compose_body(user: User, event: CalendarEvent, organizer: Attendee, slots: list[Slot]) -> str:
    current_time = format_zoned_period(event.get_period(user.zone), user.zone)
    paragraphs = [
        f"Hi {organizer.name}," if organizer.name else "Hi,",
        f"Could we move {_format_title(event)} on {current_time}?",
        describe_offer(slots, user.zone) if slots else "Which other times would suit you?",
        f"Thanks,\n{user.name}" if user.name else "Thanks",
    ]
    return "\n\n".join(paragraphs)


def _format_title(event: CalendarEvent) -> str:
    return f"“{event.title[:MAX_TITLE_LENGTH]}”" if event.title else "our meeting"
