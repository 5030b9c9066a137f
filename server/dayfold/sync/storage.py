"""Storage of downloaded messages in their threads."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dayfold.accounts.models import MailAccount
from dayfold.context import Context
from dayfold.integrations.mailbox import MessageLocation
from dayfold.mail.addresses import is_own_address
from dayfold.mail.models import Message, MessageCategory, MessageState, Thread
from dayfold.mail.parsing.message import ParsedMessage
from dayfold.mail.search_terms import MAX_INDEXED_TEXT_LENGTH, build_search_vector
from dayfold.mail.threads import clear_snoozes
from dayfold.sync.contacts import record_contacts
from dayfold.sync.downloads import DownloadedMessage
from dayfold.sync.states import mark_answered_messages
from dayfold.text import collapse_whitespace

SNIPPET_LENGTH = 160
MAX_INDEXED_PARTICIPANT_COUNT = 200
INCOMING_STATES = {
    MessageLocation.INBOX: MessageState.NEW,
    MessageLocation.ARCHIVE: MessageState.ARCHIVED,
}


async def store_messages(
    context: Context, account: MailAccount, downloads: Sequence[DownloadedMessage]
) -> list[Message]:
    """Store `downloads` and return their rows, oldest first. Refresh their threads afterwards."""
    downloads = sorted(
        downloads,
        key=lambda download: (download.source.received_at, download.request.sequence_number),
    )
    thread_ids = await _create_threads(
        context, account, {download.source.thread_id for download in downloads}
    )
    messages = [
        _build_message(account, thread_ids[download.source.thread_id], download)
        for download in downloads
    ]
    await _separate_equal_times(context, messages)
    context.session.add_all(messages)
    await context.session.flush()

    await record_contacts(context, account, messages)
    await mark_answered_messages(context, thread_ids.values())
    pairs = zip(messages, downloads, strict=True)
    await _end_snoozes(
        context, [message for message, download in pairs if not download.request.is_import]
    )
    return messages


async def _end_snoozes(context: Context, messages: Sequence[Message]) -> None:
    """An incoming reply ends a snooze. The user's own only takes a woken thread off Home."""
    replies = [
        message for message in messages if message.category is not MessageCategory.AUTO_REPLY
    ]
    has_reply = Thread.id.in_([reply.thread_id for reply in replies])
    has_incoming_reply = Thread.id.in_(
        [reply.thread_id for reply in replies if not reply.is_outgoing]
    )
    await clear_snoozes(context, has_incoming_reply | (has_reply & Thread.snoozed_until.is_(None)))


async def _create_threads(
    context: Context, account: MailAccount, provider_thread_ids: set[str]
) -> dict[str, UUID]:
    """Create the missing threads, and map each of `provider_thread_ids` to its thread's ID."""
    await context.session.execute(
        insert(Thread).on_conflict_do_nothing(),
        [
            {"user_id": account.user_id, "account_id": account.id, "provider_thread_id": thread_id}
            for thread_id in provider_thread_ids
        ],
    )
    rows = await context.session.execute(
        select(Thread.provider_thread_id, Thread.id).where(
            Thread.account_id == account.id, Thread.provider_thread_id.in_(provider_thread_ids)
        )
    )
    return {row.provider_thread_id: row.id for row in rows}


async def _separate_equal_times(context: Context, messages: Sequence[Message]) -> None:
    """Make `received_at` a total order within a thread. Graph reports only whole seconds."""
    rows = await context.session.execute(
        select(Message.thread_id, Message.received_at).where(
            Message.thread_id.in_({message.thread_id for message in messages})
        )
    )
    used_times = {(row.thread_id, row.received_at) for row in rows}
    for message in messages:
        while (message.thread_id, message.received_at) in used_times:
            message.received_at += timedelta(microseconds=1)
        used_times.add((message.thread_id, message.received_at))


def _build_message(account: MailAccount, thread_id: UUID, download: DownloadedMessage) -> Message:
    source, headers, body = download.source, download.parsed.headers, download.parsed.body
    is_outgoing = _is_outgoing(account, download)
    return Message(
        user_id=account.user_id,
        account_id=account.id,
        thread_id=thread_id,
        provider_message_id=source.id,
        received_at=source.received_at,
        is_outgoing=is_outgoing,
        is_read=source.is_read or is_outgoing,
        state=MessageState.ACTIONED if is_outgoing else INCOMING_STATES[source.location],
        sender_name=headers.sender.name,
        sender_address=headers.sender.address,
        to=headers.to,
        cc=headers.cc,
        reply_to=headers.reply_to,
        participant_addresses=sorted({person.address for person in headers.participants}),
        internet_message_id=headers.internet_message_id,
        reference_ids=headers.reference_ids,
        subject=headers.subject,
        category=headers.category,
        snippet=collapse_whitespace(body.text[: SNIPPET_LENGTH * 10])[:SNIPPET_LENGTH],
        text=body.text,
        quoted_text=body.quoted_text,
        html=body.html,
        has_remote_images=body.has_remote_images,
        attachments=body.attachments,
        notice=body.notice,
        search_vector=build_search_vector(_join_searchable_text(download.parsed)),
    )


def _is_outgoing(account: MailAccount, download: DownloadedMessage) -> bool:
    if download.source.is_sent:
        return not _is_delivered_to_self(account, download)
    # Outlook does not mark a sent message that is filed outside Sent Items.
    headers = download.parsed.headers
    return download.source.location is MessageLocation.ARCHIVE and all(
        is_own_address(person.address, account.receiving_addresses)
        for person in [headers.sender, *headers.reply_to]
    )


def _is_delivered_to_self(account: MailAccount, download: DownloadedMessage) -> bool:
    # The location is not enough: moving a Gmail thread to the inbox moves its sent messages too.
    return download.source.location is MessageLocation.INBOX and all(
        is_own_address(person.address, account.receiving_addresses)
        for person in download.parsed.headers.participants
    )


def _join_searchable_text(parsed: ParsedMessage) -> str:
    participants = parsed.headers.participants[:MAX_INDEXED_PARTICIPANT_COUNT]
    return " ".join(
        [
            parsed.headers.subject,
            *(f"{person.name} {person.address}" for person in participants),
            *(attachment.filename or "" for attachment in parsed.body.attachments),
            parsed.body.text[:MAX_INDEXED_TEXT_LENGTH],
        ]
    )
