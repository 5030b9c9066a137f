"""Builds the drafts of each kind, with the headers that code derives for them."""

import asyncio
from collections.abc import Sequence
from email.utils import format_datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dayfold.accounts.access import get_account, list_own_addresses
from dayfold.accounts.models import MailAccount
from dayfold.context import Context
from dayfold.drafts.errors import SourceMessageNotFoundError
from dayfold.drafts.models import Draft, DraftKind, DraftStatus
from dayfold.drafts.reply_defaults import (
    build_reply_options,
    build_reply_subject,
    choose_from_address,
)
from dayfold.drafts.schemas import AccountOrigin, MessageOrigin
from dayfold.drafts.store import insert_draft
from dayfold.mail.addresses import Participant, format_participant
from dayfold.mail.models import Message
from dayfold.mail.parsing.body import convert_html_to_text
from dayfold.mail.parsing.quotes import is_forward_subject
from dayfold.mail.threads import list_thread_messages
from dayfold.text import collapse_whitespace
from dayfold.users.models import User


async def create_message_draft(
    context: Context,
    user: User,
    account: MailAccount,
    to: Sequence[Participant],
    subject: str,
    body: str,
) -> Draft:
    """Save a new message that waits for the user's approval."""
    draft = _build_empty_draft(context, user, account, DraftKind.NEW)
    draft.status = DraftStatus.PROPOSED
    draft.to = list(to)
    draft.subject = collapse_whitespace(subject)
    draft.body = body
    await insert_draft(context, draft)
    return draft


async def build_draft_from_origin(
    context: Context, user: User, origin: MessageOrigin | AccountOrigin
) -> Draft:
    if isinstance(origin, AccountOrigin):
        account = await get_account(context, user.id, origin.account_id)
        return _build_empty_draft(context, user, account, DraftKind.NEW)
    source = await _get_source_message(context, user.id, origin.source_message_id)
    if origin.kind == "forward":
        return await _build_forward_draft(context, user, source)
    return await build_reply_draft(context, user, source, DraftKind.REPLY)


async def build_reply_draft(
    context: Context, user: User, source: Message, kind: DraftKind
) -> Draft:
    account = await get_account(context, user.id, source.account_id)
    messages = await list_thread_messages(context, source.thread_id)
    options = build_reply_options(source, await list_own_addresses(context, user.id))

    draft = _build_empty_draft(context, user, account, kind)
    draft.thread_id = source.thread_id
    draft.source_message_id = source.id
    draft.source_sender_address = source.sender_address
    draft.from_address = choose_from_address(account, [*messages, source])
    draft.reply_options = options
    draft.to = options.reply.to
    draft.cc = options.reply.cc
    draft.subject = build_reply_subject(source.subject)
    return draft


async def _build_forward_draft(context: Context, user: User, source: Message) -> Draft:
    account = await get_account(context, user.id, source.account_id)
    has_prefix = is_forward_subject(source.subject)
    text = await _load_full_text(context, source)

    draft = _build_empty_draft(context, user, account, DraftKind.FORWARD)
    draft.source_message_id = source.id
    draft.from_address = choose_from_address(account, [source])
    draft.subject = source.subject if has_prefix else f"Fwd: {source.subject}".strip()
    draft.forwarded_text = f"{_format_forward_headers(source, user.zone)}\n\n{text}".strip()
    draft.attachments = source.attachments
    return draft


async def _load_full_text(context: Context, message: Message) -> str:
    # The stored text of designed mail has no link targets.
    if html := await context.session.scalar(select(Message.html).where(Message.id == message.id)):
        return await asyncio.to_thread(convert_html_to_text, html)
    return f"{message.text}\n\n{message.quoted_text}".strip()


def _format_forward_headers(source: Message, zone: ZoneInfo) -> str:
    headers = {
        "From": _format_participants([source.sender]),
        "Date": format_datetime(source.received_at.astimezone(zone)),
        "Subject": source.subject,
        "To": _format_participants(source.to),
        "Cc": _format_participants(source.cc),
    }
    header_lines = [f"{name}: {value}" for name, value in headers.items() if value]
    return "\n".join(["---------- Forwarded message ----------", *header_lines])


def _format_participants(participants: Sequence[Participant]) -> str:
    return ", ".join(map(format_participant, participants))


def _build_empty_draft(
    context: Context, user: User, account: MailAccount, kind: DraftKind
) -> Draft:
    now = context.get_now()
    return Draft(
        id=uuid4(),
        user_id=user.id,
        account_id=account.id,
        kind=kind,
        status=DraftStatus.EDITED,
        from_address=account.address,
        to=[],
        cc=[],
        subject="",
        body="",
        created_at=now,
        updated_at=now,
    )


async def _get_source_message(context: Context, user_id: UUID, message_id: UUID) -> Message:
    message = await context.session.get(Message, message_id)
    if message is None or message.user_id != user_id:
        raise SourceMessageNotFoundError(f"Message {message_id} does not exist")
    return message
