"""Converts an approved draft to the message that a provider sends."""

from collections.abc import Sequence

from dayfold.context import Context
from dayfold.drafts.models import Draft
from dayfold.drafts.recipients import encode_address
from dayfold.integrations.mailbox import (
    MailAddress,
    OutgoingAttachment,
    OutgoingMessage,
    ReplyTarget,
)
from dayfold.integrations.provider_errors import ProviderNotFoundError
from dayfold.mail.addresses import Participant
from dayfold.mail.attachments import fetch_attachments
from dayfold.mail.models import Message, Thread
from dayfold.users.service import get_user


async def build_outgoing_message(context: Context, draft: Draft) -> OutgoingMessage:
    """Commits, because a forward's attachments are fetched from the provider."""
    user = await get_user(context, draft.user_id)
    source = None
    if draft.source_message_id is not None:
        source = await context.session.get(Message, draft.source_message_id)
    reply_target = (
        await _build_reply_target(context, source) if source and draft.thread_id else None
    )
    await context.commit()

    return OutgoingMessage(
        sender=MailAddress(user.name, draft.from_address),
        to=_convert_participants(draft.to),
        cc=_convert_participants(draft.cc),
        subject=draft.subject,
        body=draft.outgoing_text,
        reply_target=reply_target,
        attachments=await _fetch_attachments(context, source) if draft.attachments else [],
    )


async def _build_reply_target(context: Context, source: Message) -> ReplyTarget:
    thread = await context.session.get_one(Thread, source.thread_id)
    return ReplyTarget(
        message_id=source.provider_message_id,
        thread_id=thread.provider_thread_id,
        internet_message_id=source.internet_message_id,
        references=source.reference_ids,
    )


async def _fetch_attachments(context: Context, source: Message | None) -> list[OutgoingAttachment]:
    if source is None:
        raise ProviderNotFoundError("The forwarded message no longer exists")
    return [
        OutgoingAttachment(attachment.filename, attachment.content_type, attachment.content)
        for attachment in await fetch_attachments(context, source)
    ]


def _convert_participants(participants: Sequence[Participant]) -> list[MailAddress]:
    return [
        MailAddress(participant.name, encode_address(participant.address))
        for participant in participants
    ]
