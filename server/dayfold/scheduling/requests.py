"""Answers mail that asks to meet or to move a meeting, with a proposal or with offered slots."""

from dataclasses import dataclass

import structlog
from sqlalchemy import delete, exists, select

from dayfold.agents.configs import SchedulerConfig
from dayfold.agents.service import get_agent
from dayfold.calendars.sync import has_synced_calendars, sync_all_calendars
from dayfold.context import Context
from dayfold.drafts.generation import MAX_MESSAGE_AGE, request_background_draft
from dayfold.drafts.models import DraftKind
from dayfold.drafts.store import list_source_drafts
from dayfold.integrations.provider_errors import ProviderError
from dayfold.mail.classification import is_answerable
from dayfold.mail.copies import find_copy_id
from dayfold.mail.models import Message, MessageState, Thread
from dayfold.scheduling import reply_notes
from dayfold.scheduling.availability import build_slot_query
from dayfold.scheduling.meeting_request import MeetingRequest
from dayfold.scheduling.models import Proposal, ProposalOrigin
from dayfold.scheduling.proposals import create_proposal, list_proposals, withdraw_proposals
from dayfold.scheduling.replies import request_reply
from dayfold.scheduling.requested_meetings import RequestedMeeting, resolve_request
from dayfold.scheduling.slots import Slot, find_requested_slot, find_slots
from dayfold.scheduling.windows import EXTENDED_HORIZON, get_search_window
from dayfold.users.jobs import REFRESH_PROPOSALS
from dayfold.users.models import User
from dayfold.users.service import lock_user

logger = structlog.get_logger()


@dataclass(frozen=True)
class Answer:
    slots: list[Slot]
    # Whether the sender has already agreed to the first slot, so that it can be booked.
    is_agreed: bool
    # Whether the sender named a time or a range in which the user is not free.
    is_counteroffer: bool = False


async def handle_meeting_request(
    context: Context, user: User, message: Message, request: MeetingRequest
) -> bool:
    """Return whether scheduling took over the reply to `message`. Commits."""
    scheduler = await get_agent(context, user.id, SchedulerConfig)
    if not scheduler.enabled or not await _awaits_answer(context, message):
        return False
    if not await _ensure_synced_calendars(context, user):
        return False
    meeting = await resolve_request(context, user, message, request, scheduler.config)
    if meeting is None:
        return False
    answer = await _find_answer(context, user, meeting)

    await lock_user(context, user.id)
    if await list_proposals(context, user.id, Proposal.message_id == message.id):
        return True
    if not answer.slots or not await _awaits_answer(context, message):
        return False
    await _withdraw_superseded_proposals(context, message)
    if await _is_scheduled_in_other_account(context, message):
        return True
    if meeting.event and not meeting.event.is_organizer:
        await _refer_to_organizer(context, user, message, meeting, answer)
    elif answer.is_agreed:
        await _propose_slot(context, user, meeting, answer.slots[0])
    else:
        await _offer_slots(context, user, message, meeting, answer)
    context.enqueue_job(REFRESH_PROPOSALS, user.id)
    return True


async def _awaits_answer(context: Context, message: Message) -> bool:
    if not is_answerable(message) or message.received_at < context.get_now() - MAX_MESSAGE_AGE:
        return False
    is_latest_and_new = exists().where(
        Thread.id == message.thread_id,
        Thread.latest_message_id == Message.id,
        Message.id == message.id,
        Message.state == MessageState.NEW,
    )
    return bool(await context.session.scalar(select(is_latest_and_new)))


async def _is_scheduled_in_other_account(context: Context, message: Message) -> bool:
    copy_id = await find_copy_id(context, message)
    if copy_id is None:
        return False
    proposals = await list_proposals(context, message.user_id, Proposal.message_id == copy_id)
    drafts = await list_source_drafts(context, copy_id, DraftKind.REPLY)
    return bool(proposals) or any(draft.scheduling_note for draft in drafts)


async def _ensure_synced_calendars(context: Context, user: User) -> bool:
    """Sync now if the first import reached the message before the calendars were read."""
    if await has_synced_calendars(context, user):
        return True
    try:
        await sync_all_calendars(context, user)
    except ProviderError as error:
        logger.warning("calendar_sync_failed", reason=str(error))
    return await has_synced_calendars(context, user)


async def _find_answer(context: Context, user: User, meeting: RequestedMeeting) -> Answer:
    template, duration = meeting.template, meeting.duration
    if meeting.periods:
        query = await build_slot_query(
            context, user, template, duration, meeting.periods, is_exact=True
        )
        if slot := find_requested_slot(query):
            return Answer([slot], is_agreed=True)

    query = await build_slot_query(context, user, template, duration, meeting.windows)
    if slots := find_slots(query):
        is_open_move = meeting.event is not None and not meeting.periods
        return Answer(slots, is_agreed=is_open_move, is_counteroffer=bool(meeting.periods))

    later_window = get_search_window(meeting.first_date, EXTENDED_HORIZON, user.zone)
    query = await build_slot_query(context, user, template, duration, [later_window])
    return Answer(find_slots(query), is_agreed=False, is_counteroffer=True)


async def _withdraw_superseded_proposals(context: Context, message: Message) -> None:
    is_in_thread = Proposal.thread_id == message.thread_id
    await withdraw_proposals(context, message.user_id, is_in_thread)
    await context.session.execute(
        delete(Proposal).where(is_in_thread, Proposal.origin == ProposalOrigin.OFFER)
    )


async def _propose_slot(
    context: Context, user: User, meeting: RequestedMeeting, slot: Slot
) -> None:
    if meeting.event:
        is_conflict_move = Proposal.origin == ProposalOrigin.CONFLICT
        await withdraw_proposals(
            context, user.id, is_conflict_move, Proposal.event_id == meeting.event.id
        )
    proposal = await create_proposal(context, meeting.template, slot)
    await request_reply(context, user, proposal)


async def _offer_slots(
    context: Context, user: User, message: Message, meeting: RequestedMeeting, answer: Answer
) -> None:
    """Store the slots, so that the sender's choice can be resolved, and draft the offer."""
    template = meeting.template.model_copy(update={"origin": ProposalOrigin.OFFER})
    for slot in answer.slots:
        await create_proposal(context, template, slot, is_listed=False)
    note = reply_notes.describe_offer(
        answer.slots, user.zone, is_counteroffer=answer.is_counteroffer
    )
    await request_background_draft(context, user, message, scheduling_note=note)


async def _refer_to_organizer(
    context: Context, user: User, message: Message, meeting: RequestedMeeting, answer: Answer
) -> None:
    if answer.is_agreed:
        times = reply_notes.describe_agreement(answer.slots[0], user.zone)
    else:
        times = reply_notes.describe_offer(answer.slots, user.zone, is_counteroffer=True)
    organizer = meeting.event.other_organizer if meeting.event else None
    is_from_organizer = organizer is not None and organizer.address == message.sender_address
    request = (
        reply_notes.ASK_ORGANIZER_NOTE if is_from_organizer else reply_notes.NOT_ORGANIZER_NOTE
    )
    await request_background_draft(context, user, message, scheduling_note=f"{times}\n{request}")
