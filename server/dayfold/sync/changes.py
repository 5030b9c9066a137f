"""Reading of a mailbox's change feed, including its start and its restart."""

from uuid import UUID

from sqlalchemy import select

from dayfold.accounts.models import MailAccount
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.integrations.mailbox import MailboxClient, SyncStart
from dayfold.integrations.provider_errors import SyncCursorExpiredError
from dayfold.mail.import_period import get_import_start
from dayfold.mail.models import Message, MessageState
from dayfold.sync.downloads import find_stored_ids, queue_downloads
from dayfold.sync.leases import Lease, lock_leased_account
from dayfold.sync.states import apply_states

# After a cursor expires, each archived or sent message costs one request to check.
MAX_RECHECKED_MESSAGE_COUNT = 500


async def pull_changes(context: Context, lease: Lease, mailbox: MailboxClient) -> None:
    account = await context.session.get_one(MailAccount, lease.account_id)
    if account.sync_cursor is None:
        since = await get_import_start(context, account.user_id, context.get_now())
        await context.commit()
        await _save_start(context, lease, await mailbox.start_sync(since))
    else:
        try:
            await _apply_change_pages(context, lease, mailbox, account.sync_cursor)
        except SyncCursorExpiredError:
            await _resynchronize(context, lease, mailbox, account)
    await context.commit()


async def queue_import_page(
    context: Context, lease: Lease, mailbox: MailboxClient, import_cursor: str
) -> None:
    page = await mailbox.list_import_page(import_cursor)
    account = await lock_leased_account(context, lease)
    stored_ids = await find_stored_ids(context, account.id, page.message_ids)
    new_ids = [message_id for message_id in page.message_ids if message_id not in stored_ids]
    await queue_downloads(context, account.id, new_ids[::-1], is_import=True)
    account.import_cursor = page.next_cursor
    account.imported_count += len(stored_ids)
    await context.commit()


async def _apply_change_pages(
    context: Context, lease: Lease, mailbox: MailboxClient, cursor: str
) -> None:
    has_more = True
    while has_more:
        page = await mailbox.list_changes(cursor)
        cursor, has_more = page.next_cursor, page.has_more
        account = await lock_leased_account(context, lease)
        await apply_states(context, account.id, page.changes)
        account.sync_cursor = cursor
        await context.commit()


async def _resynchronize(
    context: Context, lease: Lease, mailbox: MailboxClient, account: MailAccount
) -> None:
    """Compare the provider's inbox with the stored mail, because the changes are lost."""
    import_since = await get_import_start(context, account.user_id, context.get_now())
    inbox_since = await get_import_start(context, account.user_id, account.created_at)
    await context.commit()
    start = await mailbox.start_sync(import_since)
    inbox_states = await mailbox.list_inbox_states(inbox_since)

    await _save_start(context, lease, start)
    inbox_ids = {state.message_id for state in inbox_states}
    stored_ids = await _list_ids_to_recheck(context, account.id)
    missing_ids = [message_id for message_id in stored_ids if message_id not in inbox_ids]
    await queue_downloads(context, account.id, missing_ids, is_import=False)
    await apply_states(context, account.id, inbox_states[::-1])


async def _save_start(context: Context, lease: Lease, start: SyncStart) -> None:
    account = await lock_leased_account(context, lease)
    account.sync_cursor = start.sync_cursor
    account.import_cursor = start.import_cursor
    account.import_total_count = start.import_total_count
    account.imported_count = 0
    context.publish_change(account.user_id, Topic.ACCOUNTS)


async def _list_ids_to_recheck(context: Context, account_id: UUID) -> list[str]:
    query = select(Message.provider_message_id).where(Message.account_id == account_id)
    is_in_inbox = ~Message.is_outgoing & (Message.state != MessageState.ARCHIVED)
    other_ids = await context.session.scalars(
        query.where(~is_in_inbox)
        .order_by(Message.received_at.desc())
        .limit(MAX_RECHECKED_MESSAGE_COUNT)
    )
    inbox_ids = await context.session.scalars(
        query.where(is_in_inbox).order_by(Message.received_at)
    )
    return [*other_ids, *inbox_ids]
