"""Stores what the AI extracted from one message. Messages arrive in any order.

The caller holds `lock_triage`, so that two results cannot both insert the same item.
"""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select

from dayfold.context import Context
from dayfold.mail.addresses import Participant
from dayfold.mail.models import Message
from dayfold.memory.fingerprints import build_fingerprint, is_same_content
from dayfold.memory.follow_ups import QUESTION_LIFETIME
from dayfold.memory.models import CommitmentDirection, MemoryItem, MemoryKind
from dayfold.memory.queries import select_open_items
from dayfold.memory.service import publish_memory_change


@dataclass(frozen=True)
class MemorySource:
    message: Message
    person: Participant


@dataclass(frozen=True)
class ExtractedCommitment:
    content: str
    due_at: datetime | None
    is_fulfilled: bool


async def store_summary(context: Context, source: MemorySource, content: str) -> None:
    """Keep one summary per thread: that of its latest analyzed message."""
    item = _build_item(source, MemoryKind.THREAD, content)
    summaries = await _list_stored(context, item, MemoryItem.thread_id == item.thread_id)
    if summaries:
        _merge_duplicate(context, summaries[0], item)
    else:
        _add_item(context, item)


async def store_fact(context: Context, source: MemorySource, content: str) -> None:
    item = _build_item(source, MemoryKind.PERSON, content)
    facts = await _list_stored(context, item, MemoryItem.person_address == item.person_address)
    if not any(is_same_content(fact.fingerprint, item.fingerprint) for fact in facts):
        _add_item(context, item)


async def store_commitment(
    context: Context, source: MemorySource, commitment: ExtractedCommitment
) -> None:
    """Store a promise by the author of `source`. Repeating a promise updates its due date."""
    item = _build_item(source, MemoryKind.COMMITMENT, commitment.content)
    item.due_at = commitment.due_at
    item.completed_at = item.source_at if commitment.is_fulfilled else None
    item.direction = (
        CommitmentDirection.OWED_BY_USER
        if source.message.is_outgoing
        else CommitmentDirection.OWED_TO_USER
    )
    stored = await _list_stored(context, item, MemoryItem.person_address == item.person_address)
    duplicate = next((other for other in stored if _is_same_commitment(other, item)), None)
    if duplicate is None:
        _add_item(context, item)
    else:
        _merge_duplicate(context, duplicate, item)


async def store_question(context: Context, source: MemorySource, content: str) -> None:
    """Keep one question per thread: the latest."""
    item = _build_item(source, MemoryKind.QUESTION, content)
    # The first import has no incoming mail this old, so the answer would be missing.
    if item.source_at < context.get_now() - QUESTION_LIFETIME:
        return
    for question in await _list_stored(context, item, MemoryItem.thread_id == item.thread_id):
        if question.source_at > item.source_at:
            return
        await context.session.delete(question)
    _add_item(context, item)


async def complete_commitments(context: Context, message: Message, item_ids: list[UUID]) -> None:
    """Mark the commitments that `message` fulfills as done."""
    items = await context.session.scalars(
        select_open_items(message.user_id, MemoryKind.COMMITMENT).where(MemoryItem.id.in_(item_ids))
    )
    for item in items:
        item.completed_at = message.received_at
        publish_memory_change(context, item.user_id, item.thread_id)


def _build_item(source: MemorySource, kind: MemoryKind, content: str) -> MemoryItem:
    return MemoryItem(
        user_id=source.message.user_id,
        kind=kind,
        content=content,
        fingerprint=build_fingerprint(content),
        person_name=source.person.name,
        person_address=source.person.address,
        thread_id=source.message.thread_id,
        source_message_id=source.message.id,
        source_subject=source.message.subject,
        source_at=source.message.received_at,
    )


async def _list_stored(
    context: Context, item: MemoryItem, condition: ColumnElement[bool]
) -> list[MemoryItem]:
    """List the user's items of the same kind as `item`, deleted ones included."""
    items = await context.session.scalars(
        select(MemoryItem).where(
            MemoryItem.user_id == item.user_id, MemoryItem.kind == item.kind, condition
        )
    )
    return list(items)


def _is_same_commitment(stored: MemoryItem, extracted: MemoryItem) -> bool:
    # A promise made after the stored one was kept is a new one, such as next week's report.
    is_renewed = stored.completed_at is not None and extracted.source_at > stored.completed_at
    return (
        stored.direction == extracted.direction
        and is_same_content(stored.fingerprint, extracted.fingerprint)
        and (stored.thread_id == extracted.thread_id or stored.due_at == extracted.due_at)
        and (stored.is_deleted or not is_renewed)
    )


def _add_item(context: Context, item: MemoryItem) -> None:
    context.session.add(item)
    publish_memory_change(context, item.user_id, item.thread_id)


def _merge_duplicate(context: Context, stored: MemoryItem, extracted: MemoryItem) -> None:
    if stored.is_edited or stored.is_deleted:
        return
    if extracted.source_at >= stored.source_at:
        stored.content = extracted.content
        stored.fingerprint = extracted.fingerprint
        stored.thread_id = extracted.thread_id
        stored.source_message_id = extracted.source_message_id
        stored.source_subject = extracted.source_subject
        stored.source_at = extracted.source_at
        stored.due_at = extracted.due_at or stored.due_at
    else:
        stored.due_at = stored.due_at or extracted.due_at
    publish_memory_change(context, stored.user_id, stored.thread_id)
