"""Selects what the AI service may read when it writes a draft."""

from collections.abc import Sequence
from datetime import datetime

from dayfold.agents.configs import DraftingConfig, DraftLength
from dayfold.context import Context
from dayfold.drafts.drafting_task import DraftInput, ThreadEntry
from dayfold.drafts.errors import PrivateSenderError
from dayfold.drafts.models import Draft, DraftStatus
from dayfold.drafts.reply_defaults import AUTOMATIC_CATEGORIES
from dayfold.drafts.style.profile import load_draft_style
from dayfold.mail.models import Message
from dayfold.mail.threads import list_thread_messages
from dayfold.memory.models import MemoryItem
from dayfold.memory.service import list_shared_memory
from dayfold.triage.private_senders import load_private_sender_filter
from dayfold.users.models import User

MAX_MESSAGE_COUNT = 6
MAX_LAST_MESSAGE_LENGTH = 6_000
MAX_EARLIER_MESSAGE_LENGTH = 1_200
MAX_MEMORY_ITEM_COUNT = 10
MAX_LISTED_NAME_COUNT = 10
LENGTH_DESCRIPTIONS = {
    DraftLength.SHORT: "one or two sentences",
    DraftLength.USUAL: "the user's usual length, or under 80 words",
    DraftLength.DETAILED: "thorough, up to 200 words",
}


async def build_draft_input(
    context: Context, user: User, draft: Draft, config: DraftingConfig, instruction: str | None
) -> DraftInput:
    """Raises `PrivateSenderError` if the draft answers or addresses a private sender."""
    all_messages = await _list_messages(context, draft)
    messages = await _exclude_private_messages(context, draft, all_messages)
    current_text = None
    if instruction:
        current_text = _get_revisable_text(draft, config.signature, messages != all_messages)
    messages = _exclude_side_conversations(draft, messages)
    addresses = draft.recipient_addresses
    style = await load_draft_style(context, user.id, addresses)
    memory = await list_shared_memory(context, user.id, addresses) if addresses else []
    return DraftInput(
        kind=draft.kind,
        user_name=user.name or draft.from_address,
        today=_format_date(context.get_now(), user),
        recipients=[recipient.display_name for recipient in draft.to[:MAX_LISTED_NAME_COUNT]],
        subject=draft.subject,
        thread=_build_thread_entries(messages[-MAX_MESSAGE_COUNT:], user),
        memory=[_describe_memory_item(item, user) for item in memory[:MAX_MEMORY_ITEM_COUNT]],
        scheduling_note=draft.scheduling_note,
        style=style.summary,
        samples=style.samples,
        length=LENGTH_DESCRIPTIONS[config.length],
        has_signature=bool(config.signature),
        current_text=current_text,
        user_instruction=instruction,
    )


async def _list_messages(context: Context, draft: Draft) -> list[Message]:
    if draft.thread_id is not None:
        messages = await list_thread_messages(context, draft.thread_id)
        return [message for message in messages if message.category not in AUTOMATIC_CATEGORIES]
    if draft.source_message_id is not None:
        return [await context.session.get_one(Message, draft.source_message_id)]
    return []


async def _exclude_private_messages(
    context: Context, draft: Draft, messages: Sequence[Message]
) -> list[Message]:
    private_filter = await load_private_sender_filter(context, draft.user_id)
    private_ids = {message.id for message in messages if private_filter.is_private_message(message)}
    addresses = [*draft.recipient_addresses, draft.source_sender_address or ""]
    if draft.source_message_id in private_ids or private_filter.is_private(addresses):
        raise PrivateSenderError(f"Draft {draft.id} involves a private sender")
    return [message for message in messages if message.id not in private_ids]


def _exclude_side_conversations(draft: Draft, messages: Sequence[Message]) -> list[Message]:
    """Drop the messages that leave out a recipient who was already part of the thread."""
    joined_addresses: set[str] = set()
    shared_messages = []
    for message in messages:
        addresses = set(draft.recipient_addresses).intersection(message.participant_addresses)
        joined_addresses |= addresses
        if addresses == joined_addresses or message.id == draft.source_message_id:
            shared_messages.append(message)
    return shared_messages


def _get_revisable_text(draft: Draft, signature: str, has_private_messages: bool) -> str | None:
    # Text that the AI wrote before a sender became private may repeat that sender's message.
    if has_private_messages and draft.model_version is not None:
        if draft.status is DraftStatus.PROPOSED:
            return None
        raise PrivateSenderError(f"Draft {draft.id} is edited and may repeat a private message")
    return draft.body.strip().removesuffix(signature).strip() or None


def _build_thread_entries(messages: Sequence[Message], user: User) -> list[ThreadEntry]:
    entries = []
    for message in messages:
        is_last = message is messages[-1]
        max_length = MAX_LAST_MESSAGE_LENGTH if is_last else MAX_EARLIER_MESSAGE_LENGTH
        filenames = [
            attachment.filename for attachment in message.attachments if attachment.filename
        ]
        entries.append(
            ThreadEntry(
                sender=message.sender.display_name,
                is_from_user=message.is_outgoing,
                date=_format_date(message.received_at, user),
                text=message.text[:max_length],
                attachments=filenames[:MAX_LISTED_NAME_COUNT],
            )
        )
    return entries


def _describe_memory_item(item: MemoryItem, user: User) -> str:
    direction = f" ({item.direction})" if item.direction else ""
    due_date = f", due {_format_date(item.due_at, user)}" if item.due_at else ""
    return f"{item.subject}: {item.content}{direction}{due_date}"


def _format_date(instant: datetime, user: User) -> str:
    return instant.astimezone(user.zone).strftime("%A %Y-%m-%d")
