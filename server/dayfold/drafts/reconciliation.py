"""Updates drafts and writing samples for the messages that sync has just stored."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased

from dayfold.context import Context
from dayfold.drafts.editing import withdraw_matching_drafts
from dayfold.drafts.models import Draft, DraftStatus
from dayfold.drafts.outcomes import mark_draft_sent, mark_thread_answered
from dayfold.drafts.recipients import encode_address
from dayfold.drafts.reply_defaults import AUTOMATIC_CATEGORIES, is_own_forward
from dayfold.drafts.style.samples import collect_samples
from dayfold.mail.models import Message, MessageState
from dayfold.text import collapse_whitespace

MAX_PROVIDER_CLOCK_SKEW = timedelta(minutes=1)


async def handle_new_messages(context: Context, messages: Sequence[Message]) -> None:
    """`messages` are flushed and belong to one account."""
    if not messages:
        return
    await _withdraw_outdated_drafts(context, messages)
    if sent_messages := [message for message in messages if message.is_outgoing]:
        await _resolve_unknown_sends(context, sent_messages)
        await collect_samples(context, sent_messages[0].user_id, sent_messages)


async def _withdraw_outdated_drafts(context: Context, messages: Sequence[Message]) -> None:
    source = aliased(Message)
    forward_ids = [message.id for message in messages if is_own_forward(message)]
    is_forward_of_unanswered_mail = Message.id.in_(forward_ids) & (source.state == MessageState.NEW)
    has_newer_message = exists().where(
        source.id == Draft.source_message_id,
        Message.id.in_([message.id for message in messages]),
        Message.thread_id == Draft.thread_id,
        Message.category.not_in(AUTOMATIC_CATEGORIES),
        Message.received_at >= source.received_at,
        ~is_forward_of_unanswered_mail,
    )
    thread_ids = {message.thread_id for message in messages}
    await withdraw_matching_drafts(context, Draft.thread_id.in_(thread_ids) & has_newer_message)


async def _resolve_unknown_sends(context: Context, sent_messages: Sequence[Message]) -> None:
    drafts = await context.session.scalars(
        select(Draft)
        .where(Draft.status == DraftStatus.UNKNOWN, Draft.user_id == sent_messages[0].user_id)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for draft in drafts.all():
        if any(_is_delivery_of(message, draft) for message in sent_messages):
            await mark_draft_sent(context, draft)
            await mark_thread_answered(context, draft)


def _is_delivery_of(message: Message, draft: Draft) -> bool:
    message_text = collapse_whitespace(f"{message.text} {message.quoted_text}")
    # A repeated approval that was undone leaves only the time of the last attempt.
    attempted_at = draft.first_send_attempt_at or draft.last_send_attempt_at
    return (
        attempted_at is not None
        and message.received_at >= attempted_at - MAX_PROVIDER_CLOCK_SKEW
        and set(map(encode_address, draft.recipient_addresses))
        <= set(message.participant_addresses)
        and message_text == collapse_whitespace(draft.outgoing_text)
    )
