"""Builds the input of the analysis tasks from stored messages."""

from collections.abc import Sequence

from sqlalchemy import Select, select

from dayfold.analysis.bulk_task import BulkMessage, BulkRankingInput
from dayfold.analysis.message_task import (
    MESSAGE_DATE_FORMAT,
    AnalysisInput,
    AnalyzedMessage,
    KnownCommitment,
    MessageExcerpt,
)
from dayfold.analysis.preferences import AnalysisPreferences
from dayfold.context import Context
from dayfold.mail.addresses import format_participant
from dayfold.mail.models import Message, MessageCategory
from dayfold.memory.counterparts import find_counterpart
from dayfold.memory.models import CommitmentDirection, MemoryItem, MemoryKind
from dayfold.memory.queries import select_open_items
from dayfold.memory.service import exclude_private_items
from dayfold.text import collapse_whitespace
from dayfold.users.models import User

MAX_TEXT_LENGTH = 6_000
MAX_EXCERPT_LENGTH = 700
MAX_BULK_TEXT_LENGTH = 400
MAX_SUBJECT_LENGTH = 200
MAX_LIST_LENGTH = 10
MAX_EARLIER_MESSAGE_COUNT = 3
MAX_LATER_MESSAGE_COUNT = 8
MAX_OTHER_THREAD_MESSAGE_COUNT = 3


def build_bulk_input(messages: Sequence[Message], priorities: str) -> BulkRankingInput:
    return BulkRankingInput(
        priorities=priorities,
        messages=[
            BulkMessage(
                index=index,
                category=message.category,
                sender=format_participant(message.sender),
                subject=message.subject[:MAX_SUBJECT_LENGTH],
                text=collapse_whitespace(message.text)[:MAX_BULK_TEXT_LENGTH],
            )
            for index, message in enumerate(messages)
        ],
    )


async def list_known_items(
    context: Context, preferences: AnalysisPreferences, message: Message, kind: MemoryKind
) -> list[MemoryItem]:
    """List the counterpart's facts, or the open commitments that `message` could fulfill."""
    contact = find_counterpart(message, preferences.own_addresses)
    if contact is None:
        return []
    is_relevant = MemoryItem.person_address == contact.address
    if kind == MemoryKind.COMMITMENT:
        is_relevant |= MemoryItem.thread_id == message.thread_id
        is_relevant &= MemoryItem.source_at <= message.received_at
    items = await context.session.scalars(
        select_open_items(message.user_id, kind)
        .where(is_relevant)
        .order_by(MemoryItem.thread_id != message.thread_id, MemoryItem.source_at.desc())
        .limit(MAX_LIST_LENGTH)
    )
    return await exclude_private_items(context, preferences.private_filter, list(items))


async def build_analysis_input(
    context: Context,
    preferences: AnalysisPreferences,
    message: Message,
    commitments: Sequence[MemoryItem],
) -> AnalysisInput:
    user = preferences.user
    contact = find_counterpart(message, preferences.own_addresses)
    facts = await list_known_items(context, preferences, message, MemoryKind.PERSON)
    own_addresses = preferences.own_addresses.intersection(message.participant_addresses)
    return AnalysisInput(
        user=", ".join(filter(None, [user.name, *sorted(own_addresses)])),
        time_zone=user.timezone,
        priorities=preferences.priorities,
        contact=format_participant(contact) if contact else None,
        known_facts=[fact.content for fact in facts],
        known_commitments=[
            KnownCommitment(
                index=index,
                is_from_user=item.direction == CommitmentDirection.OWED_BY_USER,
                text=item.content,
            )
            for index, item in enumerate(commitments)
        ],
        earlier_messages=await _list_earlier_messages(context, preferences, message),
        later_messages=await list_later_messages(context, preferences, message),
        message=AnalyzedMessage(
            **_build_excerpt(message, user, MAX_TEXT_LENGTH).model_dump(),
            to=[format_participant(recipient) for recipient in message.to[:MAX_LIST_LENGTH]],
            cc=[format_participant(recipient) for recipient in message.cc[:MAX_LIST_LENGTH]],
        ),
    )


async def _list_earlier_messages(
    context: Context, preferences: AnalysisPreferences, message: Message
) -> list[MessageExcerpt]:
    query = (
        _select_other_messages(message)
        .where(Message.thread_id == message.thread_id, Message.received_at <= message.received_at)
        .order_by(Message.received_at.desc())
        .limit(MAX_EARLIER_MESSAGE_COUNT)
    )
    return list(reversed(await _load_excerpts(context, preferences, query)))


async def list_later_messages(
    context: Context, preferences: AnalysisPreferences, message: Message
) -> list[MessageExcerpt]:
    """List the messages that may have kept a promise made in `message`.

    A backlog is analyzed newest first, so they were analyzed before the promise was known.
    """
    later = (
        _select_other_messages(message)
        .where(Message.received_at > message.received_at)
        .order_by(Message.received_at)
    )
    in_thread = later.where(Message.thread_id == message.thread_id).limit(MAX_LATER_MESSAGE_COUNT)
    in_other_threads = later.where(
        Message.thread_id != message.thread_id,
        Message.sender_address == message.sender_address,
        Message.participant_addresses.contains(message.participant_addresses),
    ).limit(MAX_OTHER_THREAD_MESSAGE_COUNT)
    return [
        *await _load_excerpts(context, preferences, in_thread),
        *await _load_excerpts(context, preferences, in_other_threads),
    ]


def _select_other_messages(message: Message) -> Select[Message]:
    # Only mail written by a person is context, so that an auto-reply fulfills nothing.
    return select(Message).where(
        Message.user_id == message.user_id,
        Message.id != message.id,
        Message.category == MessageCategory.PERSONAL,
    )


async def _load_excerpts(
    context: Context, preferences: AnalysisPreferences, query: Select[Message]
) -> list[MessageExcerpt]:
    return [
        _build_excerpt(message, preferences.user, MAX_EXCERPT_LENGTH)
        for message in await context.session.scalars(query)
        if not preferences.private_filter.is_private_message(message)
    ]


def _build_excerpt(message: Message, user: User, max_text_length: int) -> MessageExcerpt:
    filenames = [
        entry.filename for entry in message.attachments if entry.filename and not entry.is_inline
    ]
    return MessageExcerpt(
        sender=format_participant(message.sender),
        is_from_user=message.is_outgoing,
        date=message.received_at.astimezone(user.zone).strftime(MESSAGE_DATE_FORMAT),
        subject=message.subject[:MAX_SUBJECT_LENGTH],
        text=message.text[:max_text_length],
        attachments=filenames[:MAX_LIST_LENGTH],
    )
