from collections.abc import Iterable
from uuid import UUID

from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.errors import InvalidRequestError
from dayfold.mail.models import Message
from dayfold.memory.errors import MemoryItemNotFoundError
from dayfold.memory.models import MemoryItem, MemoryKind, MemoryStatus
from dayfold.memory.queries import select_items, select_open_items
from dayfold.memory.schemas import UpdateMemoryItemRequest
from dayfold.triage.private_senders import (
    PrivateSenderFilter,
    find_private_thread_ids,
    load_private_sender_filter,
)

MAX_SHARED_ITEM_COUNT = 12


async def get_memory_item(context: Context, user_id: UUID, item_id: UUID) -> MemoryItem:
    item = await context.session.scalar(
        select_items(user_id, *MemoryKind).where(MemoryItem.id == item_id)
    )
    if item is None:
        raise MemoryItemNotFoundError(f"Memory item {item_id} does not exist")
    return item


async def update_memory_item(
    context: Context, user_id: UUID, item_id: UUID, request: UpdateMemoryItemRequest
) -> MemoryItem:
    item = await get_memory_item(context, user_id, item_id)
    if request.due_at is not None and item.kind != MemoryKind.COMMITMENT:
        raise InvalidRequestError(f"dueAt applies only to a commitment, got kind {item.kind}")

    if request.content is not None:
        item.content = request.content
        item.is_edited = True
    if "due_at" in request.model_fields_set:
        item.due_at = request.due_at
        item.is_edited = True
    if request.status not in (None, item.status):
        item.completed_at = context.get_now() if request.status == MemoryStatus.DONE else None
    publish_memory_change(context, user_id, item.thread_id)
    return item


async def delete_memory_item(context: Context, user_id: UUID, item_id: UUID) -> None:
    item = await get_memory_item(context, user_id, item_id)
    item.is_deleted = True
    item.content = ""
    publish_memory_change(context, user_id, item.thread_id)


def publish_memory_change(context: Context, user_id: UUID, thread_id: UUID) -> None:
    context.publish_change(user_id, Topic.MEMORY)
    context.publish_change(user_id, Topic.THREAD, thread_id)
    # Review lists follow-ups.
    context.publish_change(user_id, Topic.INBOX)


async def list_shared_memory(
    context: Context, user_id: UUID, recipient_addresses: Iterable[str]
) -> list[MemoryItem]:
    """List the facts and open commitments that an AI request about these recipients may hold.

    Every recipient took part in each item's source message, and no source is private.
    """
    addresses = list(recipient_addresses)
    items = await context.session.scalars(
        select_open_items(user_id, MemoryKind.PERSON, MemoryKind.COMMITMENT)
        .join(Message, Message.id == MemoryItem.source_message_id)
        .where(
            MemoryItem.person_address.in_(addresses),
            Message.participant_addresses.contains(addresses),
        )
        .order_by(MemoryItem.source_at.desc(), MemoryItem.id)
        .limit(MAX_SHARED_ITEM_COUNT)
    )
    private_filter = await load_private_sender_filter(context, user_id)
    return await exclude_private_items(context, private_filter, list(items))


async def exclude_private_items(
    context: Context, private_filter: PrivateSenderFilter, items: list[MemoryItem]
) -> list[MemoryItem]:
    thread_ids = [item.thread_id for item in items]
    private_thread_ids = await find_private_thread_ids(context, private_filter, thread_ids)
    return [item for item in items if item.thread_id not in private_thread_ids]
