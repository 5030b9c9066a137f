"""The events that start a sync: a request, a connection and the periodic poll."""

from uuid import UUID

from sqlalchemy import update

from dayfold.accounts.access import list_connected_account_ids, list_writable_accounts
from dayfold.accounts.models import MailAccount
from dayfold.calendars.jobs import SYNC_CALENDAR
from dayfold.context import Context
from dayfold.mail.jobs import SYNC_MAILBOX
from dayfold.users.models import User


async def request_sync(context: Context, user: User) -> None:
    """Enqueue a sync of each writable account that has none waiting."""
    account_ids = [account.id for account in await list_writable_accounts(context, user)]
    requested_ids = await context.session.scalars(
        update(MailAccount)
        .where(MailAccount.id.in_(account_ids), ~MailAccount.is_sync_requested)
        .values(is_sync_requested=True)
        .returning(MailAccount.id)
    )
    for account_id in requested_ids:
        await start_sync(context, account_id)


async def start_sync(context: Context, account_id: UUID) -> None:
    context.enqueue_job(SYNC_MAILBOX, account_id)
    context.enqueue_job(SYNC_CALENDAR, account_id)


async def poll_mailboxes(context: Context) -> None:
    for account_id in await list_connected_account_ids(context):
        context.enqueue_job(SYNC_MAILBOX, account_id, is_low_priority=True)
