"""The lease that lets one job at a time sync an account."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from dayfold.accounts.access import lock_account
from dayfold.accounts.models import MailAccount
from dayfold.context import Context
from dayfold.jobs import DEFAULT_TIMEOUT_SECONDS

LEASE_DURATION = timedelta(seconds=DEFAULT_TIMEOUT_SECONDS)


class LeaseLostError(Exception):
    """The account was deleted, or another job took over its expired lease."""


@dataclass(frozen=True)
class Lease:
    id: UUID
    account_id: UUID


def acquire_lease(context: Context, locked_account: MailAccount) -> Lease | None:
    """Return None while another job holds the lease or a retry delay has not passed."""
    now = context.get_now()
    blocked_until = (locked_account.sync_lease_expires_at, locked_account.sync_retry_at)
    if any(time is not None and time > now for time in blocked_until):
        return None
    lease = Lease(uuid4(), locked_account.id)
    locked_account.sync_lease_id = lease.id
    locked_account.sync_lease_expires_at = now + LEASE_DURATION
    locked_account.sync_retry_at = None
    return lease


async def lock_leased_account(context: Context, lease: Lease) -> MailAccount:
    """Begin a write transaction, which nobody else can interleave with until it commits."""
    account = await lock_account(context, lease.account_id)
    if account is None or account.sync_lease_id != lease.id:
        raise LeaseLostError(f"Account {lease.account_id} no longer has lease {lease.id}")
    return account


async def release_lease(context: Context, lease: Lease) -> MailAccount:
    account = await lock_leased_account(context, lease)
    account.sync_lease_id = None
    account.sync_lease_expires_at = None
    return account
