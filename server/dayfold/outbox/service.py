"""Adds and cancels provider writes in the transaction of the local change."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from dayfold.context import Context
from dayfold.outbox.jobs import PROCESS_ENTRY, PROCESS_MESSAGE_UPDATE
from dayfold.outbox.models import OutboxEntry, OutboxKind
from dayfold.rate_limits import RateLimit

# Applies to the routes that send, book, archive or change the read state.
PROVIDER_WRITE_RATE_LIMIT = RateLimit("provider_writes", max_count=600, window_seconds=60)


async def add_entry(
    context: Context,
    *,
    account_id: UUID,
    kind: OutboxKind,
    subject_id: UUID,
    delay_seconds: float = 0,
) -> None:
    await add_entries(
        context,
        account_id=account_id,
        kind=kind,
        subject_ids=[subject_id],
        delay_seconds=delay_seconds,
    )


async def add_entries(
    context: Context,
    *,
    account_id: UUID,
    kind: OutboxKind,
    subject_ids: Collection[UUID],
    delay_seconds: float = 0,
) -> None:
    """Schedule one write per subject. A subject that already has an entry runs once more."""
    if not subject_ids:
        return
    send_at = context.get_now() + timedelta(seconds=delay_seconds)
    rows = [
        {"account_id": account_id, "kind": kind, "subject_id": subject_id, "send_at": send_at}
        for subject_id in sorted(set(subject_ids))
    ]
    statement = insert(OutboxEntry).on_conflict_do_update(
        index_elements=[OutboxEntry.kind, OutboxEntry.subject_id],
        set_={"send_at": send_at, "revision": OutboxEntry.revision + 1, "attempt_count": 0},
    )
    for entry_id in await context.session.scalars(statement.returning(OutboxEntry.id), rows):
        enqueue_entry(context, kind, entry_id, delay_seconds)


def enqueue_entry(
    context: Context, kind: OutboxKind, entry_id: UUID, delay_seconds: float = 0
) -> None:
    job = PROCESS_MESSAGE_UPDATE if kind is OutboxKind.UPDATE_MESSAGE else PROCESS_ENTRY
    context.enqueue_job(job, entry_id, delay_seconds)


async def cancel_entry(context: Context, kind: OutboxKind, subject_id: UUID) -> bool:
    """Delete the entry unless a worker has claimed it, and return whether it was deleted."""
    deleted_id = await context.session.scalar(
        delete(OutboxEntry)
        .where(
            OutboxEntry.kind == kind,
            OutboxEntry.subject_id == subject_id,
            OutboxEntry.lease_id.is_(None),
        )
        .returning(OutboxEntry.id)
    )
    return deleted_id is not None
