"""Keeps the reply that goes with a proposal consistent with the proposal."""

from dayfold.context import Context
from dayfold.drafts.approval import cancel_reservation
from dayfold.drafts.editing import withdraw_matching_drafts
from dayfold.drafts.generation import request_background_draft
from dayfold.drafts.models import Draft
from dayfold.mail.models import Message
from dayfold.scheduling.models import Proposal
from dayfold.scheduling.reply_notes import describe_proposal
from dayfold.users.models import User


async def request_reply(context: Context, user: User, proposal: Proposal) -> None:
    """Draft the reply that confirms `proposal`, if it answers a message."""
    if proposal.message_id is None:
        return
    message = await context.session.get_one(Message, proposal.message_id)
    note = describe_proposal(proposal, user.zone)
    await request_background_draft(context, user, message, scheduling_note=note)


async def withdraw_reply(context: Context, proposal: Proposal) -> None:
    """Withdraw the unedited draft that was written for `proposal`, and no later draft."""
    if proposal.message_id:
        answers_message = Draft.source_message_id == proposal.message_id
        await withdraw_matching_drafts(
            context, answers_message & Draft.scheduling_note.is_not(None)
        )


async def cancel_reply(context: Context, proposal: Proposal) -> None:
    """Return the reply that was approved with `proposal` to the user, unsent."""
    if proposal.reply_draft_id:
        await cancel_reservation(context, proposal.reply_draft_id)
        proposal.reply_draft_id = None
