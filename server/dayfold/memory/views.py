"""Memory as the Thread and Person screens show it."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Select, Text, func, literal, select, true
from sqlalchemy.orm import aliased

from dayfold.accounts.access import list_own_addresses
from dayfold.context import Context
from dayfold.database import match_ids
from dayfold.mail.addresses import Participant
from dayfold.mail.models import Contact, Message
from dayfold.memory.counterparts import find_thread_counterpart
from dayfold.memory.follow_ups import list_follow_ups
from dayfold.memory.models import MemoryItem, MemoryKind
from dayfold.memory.queries import select_items, select_open_items
from dayfold.memory.schemas import (
    MAX_DUE_AT,
    CommitmentSummaryResponse,
    MemoryItemResponse,
    PersonResponse,
    ThreadMemoryResponse,
)
from dayfold.triage.private_senders import load_private_sender_filter
from dayfold.triage.rules import SenderRuleIndex, load_priority_rules
from dayfold.triage.schemas import SenderRuleResponse
from dayfold.users.models import User

MAX_LISTED_ITEM_COUNT = 200
MAX_PANEL_ITEM_COUNT = 5


async def load_thread_memories(
    context: Context, user: User, messages_by_thread_id: Mapping[UUID, Sequence[Message]]
) -> dict[UUID, ThreadMemoryResponse]:
    """Load each thread's summary and commitments, and what is known about its counterpart."""
    own_addresses = await list_own_addresses(context, user.id)
    people = {
        thread_id: find_thread_counterpart(messages, own_addresses)
        for thread_id, messages in messages_by_thread_id.items()
    }
    addresses = {person.address for person in people.values() if person}
    items = await context.session.scalars(
        select_items(user.id, MemoryKind.THREAD, MemoryKind.COMMITMENT).where(
            match_ids(MemoryItem.thread_id, people)
        )
    )
    all_items = {*items, *await _list_latest_person_items(context, user.id, addresses)}
    return {
        thread_id: _build_thread_memory(thread_id, person, all_items)
        for thread_id, person in people.items()
    }


async def get_person(context: Context, user: User, address: str) -> PersonResponse:
    name = await context.session.scalar(
        select(Contact.name)
        .where(Contact.user_id == user.id, Contact.address == address, Contact.name != "")
        .order_by(Contact.latest_message_at.desc())
        .limit(1)
    )
    items = await _list_latest_items(
        context,
        select_items(user.id, MemoryKind.PERSON, MemoryKind.COMMITMENT)
        .where(MemoryItem.person_address == address)
        .order_by(MemoryItem.completed_at.is_not(None)),
    )
    follow_ups = await list_follow_ups(context, user)
    return PersonResponse(
        name=name or "",
        address=address,
        priority_rule=_find_rule(await load_priority_rules(context, user.id), address),
        private_rule=_find_rule(await load_private_sender_filter(context, user.id), address),
        facts=_build_responses(items, MemoryKind.PERSON),
        commitments=_build_responses(items, MemoryKind.COMMITMENT),
        follow_up_ids=[item.id for item in follow_ups if item.person.address == address],
    )


async def list_open_commitments(context: Context, user_id: UUID) -> list[MemoryItemResponse]:
    items = await _list_latest_items(context, select_open_items(user_id, MemoryKind.COMMITMENT))
    return _build_responses(items, MemoryKind.COMMITMENT)


async def get_commitment_summary(context: Context, user_id: UUID) -> CommitmentSummaryResponse:
    result = await context.session.execute(
        select_open_items(user_id, MemoryKind.COMMITMENT).with_only_columns(
            func.count(), func.count().filter(MemoryItem.due_at < context.get_now())
        )
    )
    open_count, overdue_count = result.one()
    return CommitmentSummaryResponse(open_count=open_count, overdue_count=overdue_count)


async def _list_latest_person_items(
    context: Context, user_id: UUID, addresses: Collection[str]
) -> list[MemoryItem]:
    """List the latest facts and open commitments of each of `addresses`."""
    kinds = [MemoryKind.PERSON, MemoryKind.COMMITMENT]
    address = func.unnest(literal(list(addresses), ARRAY(Text))).column_valued(
        joins_implicitly=True
    )
    kind = func.unnest(literal(kinds, ARRAY(Text))).column_valued(joins_implicitly=True)
    groups = select(address.label("address"), kind.label("kind")).subquery()
    # Each group is one range of ix_memory_items_person.
    latest = (
        select_open_items(user_id, *kinds)
        .where(MemoryItem.person_address == groups.c.address, MemoryItem.kind == groups.c.kind)
        .order_by(MemoryItem.source_at.desc())
        .limit(MAX_PANEL_ITEM_COUNT)
        .lateral()
    )
    items = await context.session.scalars(
        select(aliased(MemoryItem, latest)).select_from(groups).join(latest, true())
    )
    return list(items)


async def _list_latest_items(context: Context, query: Select[MemoryItem]) -> list[MemoryItem]:
    items = await context.session.scalars(
        query.order_by(MemoryItem.source_at.desc()).limit(MAX_LISTED_ITEM_COUNT)
    )
    return list(items)


def _build_thread_memory(
    thread_id: UUID, person: Participant | None, items: Collection[MemoryItem]
) -> ThreadMemoryResponse:
    thread_items = [item for item in items if item.thread_id == thread_id]
    person_items = [
        item
        for item in items
        if person and item.person_address == person.address and item.completed_at is None
    ]
    summaries = _build_responses(thread_items, MemoryKind.THREAD)
    return ThreadMemoryResponse(
        person=person,
        summary=summaries[0] if summaries else None,
        facts=_build_responses(person_items, MemoryKind.PERSON),
        commitments=_build_responses({*thread_items, *person_items}, MemoryKind.COMMITMENT),
    )


def _build_responses(items: Iterable[MemoryItem], kind: MemoryKind) -> list[MemoryItemResponse]:
    """Convert the `items` of `kind`: open before done, then by due date, then oldest first."""
    sorted_items = sorted(
        (item for item in items if item.kind == kind),
        key=lambda item: (
            item.completed_at is not None,
            item.due_at or MAX_DUE_AT,
            item.source_at,
            item.content,
        ),
    )
    return [MemoryItemResponse.model_validate(item) for item in sorted_items]


def _find_rule(rules: SenderRuleIndex, address: str) -> SenderRuleResponse | None:
    rule = rules.find_rule(address)
    return SenderRuleResponse.model_validate(rule) if rule else None
