"""Keeps a draft that is not sent yet from offering a slot that is taken or has started."""

from sqlalchemy import select

from dayfold.context import Context
from dayfold.drafts.generation import request_background_draft
from dayfold.drafts.models import UNEDITED_STATUSES, Draft
from dayfold.mail.models import Message
from dayfold.scheduling.failures import find_failure_reason
from dayfold.scheduling.models import Proposal, ProposalOrigin, ProposalStatus
from dayfold.scheduling.proposals import list_proposals
from dayfold.scheduling.replies import withdraw_reply
from dayfold.scheduling.reply_notes import UNAVAILABLE_NOTE, describe_offer
from dayfold.users.models import User
from dayfold.users.service import lock_user

IS_OFFERED = (Proposal.origin == ProposalOrigin.OFFER) & (Proposal.status == ProposalStatus.PENDING)


async def revalidate_offers(context: Context, user: User) -> None:
    message_ids = select(Proposal.message_id).where(Proposal.user_id == user.id, IS_OFFERED)
    offers = await context.session.execute(
        select(Message, Draft.scheduling_note.startswith(UNAVAILABLE_NOTE))
        .join(Draft, Draft.source_message_id == Message.id)
        .where(
            Message.id.in_(message_ids),
            Draft.status.in_(UNEDITED_STATUSES),
            Draft.scheduling_note.is_not(None),
        )
    )
    for message, is_counteroffer in offers.all():
        await _remove_unavailable_slots(context, user, message, is_counteroffer=is_counteroffer)


async def _remove_unavailable_slots(
    context: Context, user: User, message: Message, *, is_counteroffer: bool
) -> None:
    """Draft the reply again with the remaining slots or, if none remains, without an offer."""
    await lock_user(context, user.id)
    slots = await list_proposals(context, user.id, IS_OFFERED, Proposal.message_id == message.id)
    free_slots = []
    for slot in slots:
        if slot.new_start <= context.get_now() or await find_failure_reason(context, user, slot):
            await withdraw_reply(context, slot)
            # The sender's "option 2" is resolved against the stored slots, expired ones included.
            await context.session.delete(slot)
        else:
            free_slots.append(slot)
    if free_slots == slots:
        return
    note = None
    if free_slots:
        note = describe_offer(free_slots, user.zone, is_counteroffer=is_counteroffer)
    await request_background_draft(context, user, message, scheduling_note=note)
