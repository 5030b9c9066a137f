"""Claims and releases outbox entries, so that one worker at a time runs each."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, delete, or_, update

from dayfold.context import Context
from dayfold.outbox.jobs import ENTRY_TIMEOUT_SECONDS
from dayfold.outbox.models import OutboxEntry, OutboxKind
from dayfold.outbox.service import enqueue_entry

# Longer than the job's timeout, so that a lease expires only after its holder has stopped.
LEASE_DURATION = timedelta(seconds=ENTRY_TIMEOUT_SECONDS + 30)


@dataclass(frozen=True)
class Lease:
    id: UUID
    entry_id: UUID
    account_id: UUID
    kind: OutboxKind
    subject_id: UUID
    revision: int
    attempt_count: int


def is_claimable(now: datetime) -> ColumnElement[bool]:
    is_free = or_(OutboxEntry.lease_expires_at.is_(None), OutboxEntry.lease_expires_at <= now)
    return and_(OutboxEntry.send_at <= now, is_free)


def _is_held_by(lease: Lease) -> ColumnElement[bool]:
    return and_(OutboxEntry.id == lease.entry_id, OutboxEntry.lease_id == lease.id)


async def claim_entry(context: Context, entry_id: UUID) -> Lease | None:
    """Commit a claim, which uses one attempt. Return None if the entry is gone, held or not due."""
    now = context.get_now()
    lease_id = uuid4()
    entry = await context.session.scalar(
        update(OutboxEntry)
        .where(OutboxEntry.id == entry_id, is_claimable(now))
        .values(
            lease_id=lease_id,
            lease_expires_at=now + LEASE_DURATION,
            attempt_count=OutboxEntry.attempt_count + 1,
        )
        .returning(OutboxEntry)
    )
    await context.commit()
    if entry is None:
        return None
    return Lease(
        id=lease_id,
        entry_id=entry.id,
        account_id=entry.account_id,
        kind=entry.kind,
        subject_id=entry.subject_id,
        revision=entry.revision,
        attempt_count=entry.attempt_count,
    )


async def finish_entry(context: Context, lease: Lease) -> None:
    """Delete the entry or, if it was added again during the run, schedule it as new."""
    await context.session.execute(
        delete(OutboxEntry).where(_is_held_by(lease), OutboxEntry.revision == lease.revision)
    )
    send_at = await context.session.scalar(
        update(OutboxEntry)
        .where(_is_held_by(lease))
        .values(lease_id=None, lease_expires_at=None)
        .returning(OutboxEntry.send_at)
    )
    if send_at is not None:
        delay_seconds = max((send_at - context.get_now()).total_seconds(), 0)
        enqueue_entry(context, lease.kind, lease.entry_id, delay_seconds)


async def reschedule_entry(
    context: Context, lease: Lease, delay_seconds: float, *, attempt_count: int
) -> None:
    await context.session.execute(
        update(OutboxEntry)
        .where(_is_held_by(lease))
        .values(
            send_at=context.get_now() + timedelta(seconds=delay_seconds),
            attempt_count=attempt_count,
            lease_expires_at=None,
        )
    )
    enqueue_entry(context, lease.kind, lease.entry_id, delay_seconds)
