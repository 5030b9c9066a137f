"""Attachment content, which is fetched from the provider on request and never stored."""

import asyncio
from datetime import timedelta
from uuid import UUID

from dayfold.accounts.access import get_account, require_writable_account
from dayfold.accounts.connections import open_mailbox
from dayfold.context import Context
from dayfold.errors import UnavailableError
from dayfold.integrations.provider_errors import (
    MessageTooLargeError,
    ProviderError,
    ProviderNotFoundError,
)
from dayfold.mail.errors import AttachmentNotFoundError
from dayfold.mail.models import Message, MessageNotice
from dayfold.mail.parsing.mime import parse_mime
from dayfold.mail.parsing.parts import AttachmentContent, iterate_files
from dayfold.mail.schemas import AttachmentLinkResponse
from dayfold.rate_limits import RateLimit, enforce_rate_limit
from dayfold.tokens import sign_token, verify_token

LINK_PURPOSE = "attachment"
LINK_LIFETIME = timedelta(minutes=5)
DOWNLOAD_RATE_LIMIT = RateLimit("attachment_download", max_count=30, window_seconds=60)


async def create_link(
    context: Context, user_id: UUID, message_id: UUID, index: int
) -> AttachmentLinkResponse:
    message = await context.session.get(Message, message_id)
    if message is None or message.user_id != user_id or index >= len(message.attachments):
        raise AttachmentNotFoundError(f"Message {message_id} has no attachment at index {index}")
    await require_writable_account(context, await get_account(context, user_id, message.account_id))
    token = sign_token(context, LINK_PURPOSE, f"{message_id}/{index}", LINK_LIFETIME)
    return AttachmentLinkResponse(
        url=f"{context.settings.public_url}/attachments?token={token}",
        expires_at=context.get_now() + LINK_LIFETIME,
    )


async def fetch_linked_attachment(context: Context, token: str) -> AttachmentContent:
    message_id, index = verify_token(context, LINK_PURPOSE, token).split("/")
    message = await context.session.get(Message, UUID(message_id))
    if message is None:
        raise AttachmentNotFoundError(f"Message {message_id} was deleted")
    await enforce_rate_limit(context, DOWNLOAD_RATE_LIMIT, str(message.user_id))
    try:
        attachments = await fetch_attachments(context, message)
    except ProviderNotFoundError as error:
        raise AttachmentNotFoundError(str(error)) from error
    except ProviderError as error:
        raise UnavailableError(f"The provider did not return message {message_id}") from error
    return attachments[int(index)]


async def fetch_attachments(context: Context, message: Message) -> list[AttachmentContent]:
    """Commit, then download the files of `message`. Raises `ProviderError`."""
    if message.notice is MessageNotice.TOO_LARGE:
        raise MessageTooLargeError(f"Message {message.id} exceeds the size limit")
    if not message.attachments:
        return []
    account = await get_account(context, message.user_id, message.account_id)
    await context.commit()
    async with open_mailbox(context, account) as mailbox:
        source = await mailbox.fetch_message(message.provider_message_id)
    if source is None:
        raise ProviderNotFoundError(f"Message {message.id} was deleted at the provider")
    return await asyncio.to_thread(lambda: list(iterate_files(parse_mime(source.mime))))
