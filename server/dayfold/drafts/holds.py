"""Decides whether an approved draft needs another look before it is sent."""

from datetime import timedelta

from dayfold.context import Context
from dayfold.drafts.models import THREAD_KINDS, Draft, HoldReason
from dayfold.integrations.mailbox import MailboxClient
from dayfold.mail.models import Message, Thread

MAX_APPROVAL_AGE = timedelta(hours=24)


async def find_hold_reason(
    context: Context, mailbox: MailboxClient, draft: Draft
) -> HoldReason | None:
    if draft.is_hold_overridden:
        return None
    if draft.kind in THREAD_KINDS and await _has_thread_changed(context, mailbox, draft):
        return HoldReason.THREAD_CHANGED
    if draft.approved_at is not None and context.get_now() - draft.approved_at > MAX_APPROVAL_AGE:
        return HoldReason.APPROVAL_EXPIRED
    return None


async def _has_thread_changed(context: Context, mailbox: MailboxClient, draft: Draft) -> bool:
    """Return whether the provider has a message after the last seen one, or that was deleted."""
    if draft.last_seen_message_id is None:
        return True
    last_seen = await context.session.get(Message, draft.last_seen_message_id)
    if last_seen is None:
        return True
    thread = await context.session.get_one(Thread, last_seen.thread_id)
    await context.commit()

    message_ids = await mailbox.list_thread_message_ids(thread.provider_thread_id)
    if not message_ids or message_ids[-1] == last_seen.provider_message_id:
        return False
    if last_seen.provider_message_id in message_ids:
        return True
    # The list omits deleted messages, so its last entry can be older than the last seen one.
    latest = await mailbox.fetch_message(message_ids[-1])
    return latest is not None and latest.received_at >= last_seen.received_at
