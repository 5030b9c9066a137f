"""Creates, loads and closes proposals. Callers hold the user's row lock."""

from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from sqlalchemy import ColumnElement, select

from dayfold.calendars.models import CalendarEvent
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.mail.addresses import Participant
from dayfold.scheduling.errors import ProposalNotFoundError
from dayfold.scheduling.models import Proposal, ProposalOrigin, ProposalStatus, ProposalType
from dayfold.scheduling.replies import cancel_reply, withdraw_reply
from dayfold.scheduling.slots import Slot
from dayfold.users.service import lock_user


class ProposalTemplate(BaseModel):
    """The fields of a proposal that do not depend on its slot."""

    model_config = ConfigDict(from_attributes=True)

    user_id: UUID
    account_id: UUID
    type: ProposalType
    origin: ProposalOrigin
    title: str
    attendees: list[Participant] = []
    event_id: UUID | None = None
    previous_start: datetime | None = None
    previous_end: datetime | None = None
    conflicting_event_title: str | None = None
    thread_id: UUID | None = None
    message_id: UUID | None = None
    commitment_id: UUID | None = None
    due_at: datetime | None = None
    taken_start: datetime | None = None

    @classmethod
    def from_moved_event(cls, event: CalendarEvent, origin: ProposalOrigin) -> Self:
        return cls(
            user_id=event.user_id,
            account_id=event.account_id,
            type=ProposalType.MOVE,
            origin=origin,
            title=event.title,
            attendees=[Participant.model_validate(attendee) for attendee in event.other_attendees],
            event_id=event.id,
            previous_start=event.start,
            previous_end=event.end,
        )


async def create_proposal(
    context: Context, template: ProposalTemplate, slot: Slot, *, is_listed: bool = True
) -> Proposal:
    proposal = Proposal(
        **dict(template),
        status=ProposalStatus.PENDING,
        is_listed=is_listed,
        new_start=slot.period.start,
        new_end=slot.period.end,
        rationale=slot.rationale,
        are_attendees_free=slot.are_attendees_free,
        created_at=context.get_now(),
    )
    context.session.add(proposal)
    await context.session.flush()
    if is_listed:
        publish_proposal_change(context, proposal)
    return proposal


async def list_proposals(
    context: Context, user_id: UUID, *conditions: ColumnElement[bool]
) -> list[Proposal]:
    proposals = await context.session.scalars(
        select(Proposal)
        .where(Proposal.user_id == user_id, *conditions)
        .order_by(Proposal.new_start, Proposal.id)
        .execution_options(populate_existing=True)
    )
    return list(proposals)


async def lock_proposal(context: Context, user_id: UUID, proposal_id: UUID) -> Proposal:
    """Reload the proposal under the user's row lock, which serializes all their proposals."""
    await lock_user(context, user_id)
    proposal = await context.session.get(Proposal, proposal_id, populate_existing=True)
    if proposal is None or proposal.user_id != user_id:
        raise ProposalNotFoundError(f"Proposal {proposal_id} does not exist")
    return proposal


async def close_proposal(context: Context, proposal: Proposal, status: ProposalStatus) -> None:
    """End a proposal that will not be applied, together with the draft that names its slot."""
    if proposal.is_listed:
        publish_proposal_change(context, proposal)
    proposal.status = status
    proposal.is_listed = False
    await withdraw_reply(context, proposal)


async def withdraw_proposals(
    context: Context, user_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    """Expire the pending proposals that meet `conditions`."""
    is_pending = Proposal.status == ProposalStatus.PENDING
    for proposal in await list_proposals(context, user_id, is_pending, *conditions):
        await close_proposal(context, proposal, ProposalStatus.EXPIRED)


async def close_account_proposals(context: Context, user_id: UUID, account_id: UUID) -> None:
    """End the open proposals for a calendar, whose replies may belong to another account."""
    is_open = Proposal.is_listed & (Proposal.account_id == account_id)
    for proposal in await list_proposals(context, user_id, is_open):
        await cancel_reply(context, proposal)
        await close_proposal(context, proposal, ProposalStatus.EXPIRED)


def publish_proposal_change(context: Context, proposal: Proposal) -> None:
    for topic in (Topic.DAY, Topic.INBOX, Topic.BRIEF):
        context.publish_change(proposal.user_id, topic)
    if proposal.thread_id:
        context.publish_change(proposal.user_id, Topic.THREAD, proposal.thread_id)
