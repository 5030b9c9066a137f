"""The queue of messages to read from the provider."""

import asyncio
from collections import deque
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from dayfold.context import Context
from dayfold.integrations.mailbox import MailboxClient, ProviderMessage, ProviderMessageState
from dayfold.integrations.provider_errors import (
    ProviderAuthorizationError,
    ProviderError,
    ProviderResponseError,
    TransientProviderError,
)
from dayfold.mail.models import Message
from dayfold.mail.parsing.message import ParsedMessage, parse_message
from dayfold.sync.models import PendingDownload

MAX_CONCURRENT_DOWNLOAD_COUNT = 3
MAX_BATCH_BYTES = 32 * 1024 * 1024
FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 6 * 60 * 60


@dataclass(frozen=True)
class DownloadedMessage:
    # Without its MIME bytes, which are released once they are parsed.
    source: ProviderMessage
    parsed: ParsedMessage
    request: PendingDownload


@dataclass
class DownloadBatch:
    messages: list[DownloadedMessage] = field(default_factory=list)
    states: list[ProviderMessageState] = field(default_factory=list)
    completed: list[PendingDownload] = field(default_factory=list)
    errors: dict[PendingDownload, ProviderError] = field(default_factory=dict)
    byte_count: int = 0


async def queue_downloads(
    context: Context, account_id: UUID, provider_message_ids: Sequence[str], *, is_import: bool
) -> None:
    """Queue `provider_message_ids`, which are ordered oldest first."""
    rows = [
        {"account_id": account_id, "provider_message_id": message_id, "is_import": is_import}
        for message_id in provider_message_ids
    ]
    if rows:
        await context.session.execute(insert(PendingDownload).on_conflict_do_nothing(), rows)


async def list_due_downloads(
    context: Context, account_id: UUID, limit: int, *, include_import: bool = True
) -> list[PendingDownload]:
    is_due = PendingDownload.retry_at.is_(None) | (PendingDownload.retry_at <= context.get_now())
    query = (
        select(PendingDownload)
        .where(PendingDownload.account_id == account_id, is_due)
        .order_by(PendingDownload.sequence_number.desc())
        .limit(limit)
    )
    if not include_import:
        query = query.where(~PendingDownload.is_import)
    return list(await context.session.scalars(query))


async def find_stored_ids(
    context: Context, account_id: UUID, provider_message_ids: Sequence[str]
) -> set[str]:
    stored_ids = await context.session.scalars(
        select(Message.provider_message_id).where(
            Message.account_id == account_id, Message.provider_message_id.in_(provider_message_ids)
        )
    )
    return set(stored_ids)


async def fetch_batch(
    mailbox: MailboxClient, downloads: Sequence[PendingDownload], stored_ids: set[str]
) -> DownloadBatch:
    """Fetch until the first error or `MAX_BATCH_BYTES`. Of `stored_ids`, fetch only the state."""
    batch = DownloadBatch()
    remaining = deque(downloads)

    async def fetch_remaining() -> None:
        while remaining and not batch.errors and batch.byte_count < MAX_BATCH_BYTES:
            download = remaining.popleft()
            message_id = download.provider_message_id
            try:
                if message_id in stored_ids:
                    batch.states.append(await mailbox.fetch_message_state(message_id))
                else:
                    await _fetch_message(mailbox, download, batch)
            except ProviderError as error:
                batch.errors[download] = error
            else:
                batch.completed.append(download)

    async with asyncio.TaskGroup() as task_group:
        for _ in range(MAX_CONCURRENT_DOWNLOAD_COUNT):
            task_group.create_task(fetch_remaining())
    return batch


async def record_batch_outcome(context: Context, batch: DownloadBatch) -> None:
    """Dequeue the completed downloads, and postpone failed ones so that they block no others."""
    completed_ids = [download.id for download in batch.completed]
    await context.session.execute(
        delete(PendingDownload).where(PendingDownload.id.in_(completed_ids))
    )
    for download, error in batch.errors.items():
        if _may_concern_one_message(error):
            backoff_seconds = FIRST_RETRY_DELAY_SECONDS * 2**download.attempt_count
            delay = timedelta(seconds=min(backoff_seconds, MAX_RETRY_DELAY_SECONDS))
            download.retry_at = context.get_now() + delay
            download.attempt_count += 1


async def _fetch_message(
    mailbox: MailboxClient, download: PendingDownload, batch: DownloadBatch
) -> None:
    source = await mailbox.fetch_message(download.provider_message_id)
    if source is None:
        return
    batch.byte_count += len(source.mime)
    # Parsing takes several times the message's size in memory, so it does not run in a thread.
    parsed = parse_message(source.mime, is_truncated=source.is_truncated)
    batch.messages.append(DownloadedMessage(replace(source, mime=b""), parsed, download))


def _may_concern_one_message(error: ProviderError) -> bool:
    concerns_account = isinstance(error, TransientProviderError | ProviderAuthorizationError)
    return isinstance(error, ProviderResponseError) or not concerns_account
