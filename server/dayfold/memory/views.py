"""Memory as the Thread and Person screens show it."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from dayfold.accounts.access import list_own_addresses
from dayfold.context import Context
from dayfold.mail.addresses import Participant
from dayfold.mail.models import Contact, Message, MessageCategory, Thread
from dayfold.memory.counterparts import find_counterpart
from dayfold.memory.models import MemoryItem, MemoryKind
from dayfold.memory.queries import select_items, select_open_items
from dayfold.memory.schemas import (
    CommitmentSummaryResponse,
    MemoryItemResponse,
    PersonResponse,
    ThreadMemoryResponse,
)
from dayfold.triage.private_senders import load_private_sender_filter
from dayfold.triage.rules import SenderRuleIndex, load_priority_rules
from dayfold.triage.schemas import SenderRuleResponse
from dayfold.users.models import User

MAX_LISTED_ITEM_COUNT = 100


async def get_thread_memory(context: Context, user: User, thread: Thread) -> ThreadMemoryResponse:
    """Return the thread's summary and commitments, and what is known about its counterpart."""
    person = await _find_thread_counterpart(context, thread)
    summary = await context.session.scalar(
        select_items(user.id, MemoryKind.THREAD).where(MemoryItem.thread_id == thread.id)
    )
    is_relevant = MemoryItem.thread_id == thread.id
    if person is not None:
        is_open = MemoryItem.completed_at.is_(None)
        is_relevant |= (MemoryItem.person_address == person.address) & is_open
    return ThreadMemoryResponse(
        person=person,
        summary=MemoryItemResponse.model_validate(summary) if summary else None,
        facts=await _list_facts(context, user.id, person.address) if person else [],
        commitments=await _list_commitments(context, user.id, is_relevant),
    )


async def get_person(context: Context, user_id: UUID, address: str) -> PersonResponse:
    name = await context.session.scalar(
        select(Contact.name)
        .where(Contact.user_id == user_id, Contact.address == address, Contact.name != "")
        .order_by(Contact.latest_message_at.desc())
        .limit(1)
    )
    return PersonResponse(
        name=name or "",
        address=address,
        priority_rule=_find_rule(await load_priority_rules(context, user_id), address),
        private_rule=_find_rule(await load_private_sender_filter(context, user_id), address),
        facts=await _list_facts(context, user_id, address),
        commitments=await _list_commitments(context, user_id, MemoryItem.person_address == address),
    )


async def list_open_commitments(context: Context, user_id: UUID) -> list[MemoryItemResponse]:
    return await _list_commitments(context, user_id, MemoryItem.completed_at.is_(None))


async def get_commitment_summary(context: Context, user_id: UUID) -> CommitmentSummaryResponse:
    result = await context.session.execute(
        select_open_items(user_id, MemoryKind.COMMITMENT).with_only_columns(
            func.count(), func.count().filter(MemoryItem.due_at < context.get_now())
        )
    )
    open_count, overdue_count = result.one()
    return CommitmentSummaryResponse(open_count=open_count, overdue_count=overdue_count)


async def _find_thread_counterpart(context: Context, thread: Thread) -> Participant | None:
    """Return the latest person to write in `thread`, or else the user's recipient."""
    message = await context.session.scalar(
        select(Message)
        .where(Message.thread_id == thread.id)
        .order_by(
            Message.category != MessageCategory.PERSONAL,
            Message.is_outgoing,
            Message.received_at.desc(),
        )
        .limit(1)
    )
    own_addresses = await list_own_addresses(context, thread.user_id)
    return find_counterpart(message, own_addresses) if message else None


async def _list_facts(context: Context, user_id: UUID, address: str) -> list[MemoryItemResponse]:
    items = await context.session.scalars(
        select_items(user_id, MemoryKind.PERSON)
        .where(MemoryItem.person_address == address)
        .order_by(MemoryItem.source_at.desc(), MemoryItem.content)
        .limit(MAX_LISTED_ITEM_COUNT)
    )
    return [MemoryItemResponse.model_validate(item) for item in items]


async def _list_commitments(
    context: Context, user_id: UUID, condition: ColumnElement[bool]
) -> list[MemoryItemResponse]:
    items = await context.session.scalars(
        select_items(user_id, MemoryKind.COMMITMENT)
        .where(condition)
        .order_by(
            MemoryItem.completed_at.desc().nulls_first(),
            MemoryItem.due_at.asc().nulls_last(),
            MemoryItem.content,
        )
        .limit(MAX_LISTED_ITEM_COUNT)
    )
    return [MemoryItemResponse.model_validate(item) for item in items]


def _find_rule(rules: SenderRuleIndex, address: str) -> SenderRuleResponse | None:
    rule = rules.find_rule(address)
    return SenderRuleResponse.model_validate(rule) if rule else None
