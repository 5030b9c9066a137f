"""Keeps the reply that goes with a proposal consistent with the proposal."""

from uuid import UUID

from sqlalchemy import select

from dayfold.context import Context
from dayfold.drafts.approval import cancel_reservation, release_draft, reserve_draft
from dayfold.drafts.editing import restore_withdrawn_draft, withdraw_matching_drafts
from dayfold.drafts.generation import request_background_draft
from dayfold.drafts.models import SUBMITTED_STATUSES, Draft
from dayfold.mail.models import Message
from dayfold.scheduling.errors import ProposalNotAppliedError
from dayfold.scheduling.models import Proposal
from dayfold.scheduling.reply_notes import describe_proposal
from dayfold.scheduling.schemas import ProposalReply
from dayfold.users.models import User


async def request_reply(context: Context, user: User, proposal: Proposal) -> None:
    """Draft the reply that confirms `proposal`, if it answers a message."""
    if proposal.message_id is None:
        return
    message = await context.session.get_one(Message, proposal.message_id)
    note = describe_proposal(proposal, user.zone)
    await request_background_draft(context, user, message, scheduling_note=note)


async def approve_reply(
    context: Context, user: User, proposal: Proposal, reply: ProposalReply
) -> None:
    """Approve `reply`, which is sent once `proposal` is on the calendar."""
    draft = await reserve_draft(context, user, reply.draft_id, reply)
    proposal.reply_draft_id = draft.id
    if proposal.applied_at is not None:
        await release_draft(context, draft.id)


async def require_applied_proposal(context: Context, user_id: UUID, draft_id: UUID) -> None:
    """Refuse a draft that confirms a booking or a move which is not on the calendar yet."""
    proposals = await context.session.scalars(
        select(Proposal)
        .join(Draft, Draft.source_message_id == Proposal.message_id)
        .where(
            Draft.id == draft_id,
            Draft.user_id == user_id,
            Draft.scheduling_note.is_not(None),
            Draft.status.not_in(SUBMITTED_STATUSES),
            Proposal.is_listed,
        )
    )
    for proposal in proposals:
        if proposal.can_accept or proposal.is_being_applied:
            raise ProposalNotAppliedError(
                f"Draft {draft_id} must be sent as the reply of accepting proposal {proposal.id}"
            )


async def withdraw_reply(context: Context, proposal: Proposal) -> None:
    """Withdraw the unedited draft that was written for `proposal`, and no later draft."""
    if proposal.message_id:
        answers_message = Draft.source_message_id == proposal.message_id
        await withdraw_matching_drafts(
            context, answers_message & Draft.scheduling_note.is_not(None)
        )


async def restore_reply(context: Context, user: User, proposal: Proposal) -> None:
    """Reverse `withdraw_reply`. A reply that had no text yet is drafted again."""
    if proposal.message_id:
        answers_message = Draft.source_message_id == proposal.message_id
        names_slot = Draft.scheduling_note == describe_proposal(proposal, user.zone)
        await restore_withdrawn_draft(context, answers_message & names_slot)
        await request_reply(context, user, proposal)


async def cancel_reply(context: Context, proposal: Proposal) -> None:
    """Return the reply that was approved with `proposal` to the user, unsent."""
    if proposal.reply_draft_id:
        await cancel_reservation(context, proposal.reply_draft_id)
        proposal.reply_draft_id = None
