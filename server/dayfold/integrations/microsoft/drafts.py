from base64 import b64encode
from collections.abc import Sequence
from contextlib import suppress

import httpx2

from dayfold.integrations.mailbox import (
    MailAddress,
    OutgoingAttachment,
    OutgoingMessage,
    ProviderDraft,
)
from dayfold.integrations.microsoft import mail_wire as wire
from dayfold.integrations.microsoft.errors import create_graph_error
from dayfold.integrations.microsoft.messages import build_message_path
from dayfold.integrations.provider_api import ProviderApi
from dayfold.integrations.provider_errors import ProviderError
from dayfold.integrations.transient_failures import translate_transport_errors

# Graph takes smaller attachments inline, and larger ones only through an upload session.
UPLOAD_CHUNK_BYTES = 3 * 1024 * 1024


class DraftWriter:
    def __init__(self, api: ProviderApi, http_client: httpx2.AsyncClient) -> None:
        self._api = api
        self._http_client = http_client

    async def create_draft(self, message: OutgoingMessage) -> ProviderDraft:
        content = _serialize_message(message)
        if message.reply_target is None:
            draft = await self._api.fetch(wire.Message, "POST", "/me/messages", json=content)
        else:
            path = build_message_path(message.reply_target.message_id, "createReply")
            draft = await self._api.fetch(wire.Message, "POST", path, json={})
        try:
            if message.reply_target is not None:
                # createReply may add to the recipients that it derives; PATCH replaces them.
                await self._api.send_request("PATCH", build_message_path(draft.id), json=content)
            for attachment in message.attachments:
                await self._add_attachment(draft.id, attachment)
        except ProviderError:
            with suppress(ProviderError):
                await self._api.send_request("DELETE", build_message_path(draft.id))
            raise
        return ProviderDraft(draft.id, draft.thread_id)

    async def _add_attachment(self, draft_id: str, attachment: OutgoingAttachment) -> None:
        path = build_message_path(draft_id, "attachments")
        properties = {"name": attachment.filename, "contentType": attachment.content_type}
        if len(attachment.content) < UPLOAD_CHUNK_BYTES:
            body = {
                **properties,
                "@odata.type": "#microsoft.graph.fileAttachment",
                "contentBytes": b64encode(attachment.content).decode(),
            }
            await self._api.send_request("POST", path, json=body)
            return
        item = {**properties, "attachmentType": "file", "size": len(attachment.content)}
        session = await self._api.fetch(
            wire.UploadSession, "POST", f"{path}/createUploadSession", json={"AttachmentItem": item}
        )
        await self._upload_content(session.upload_url, attachment.content)

    async def _upload_content(self, upload_url: str, content: bytes) -> None:
        """`upload_url` carries its own authorization and refuses a bearer token."""
        for offset in range(0, len(content), UPLOAD_CHUNK_BYTES):
            chunk = content[offset : offset + UPLOAD_CHUNK_BYTES]
            headers = {
                "Content-Type": "application/octet-stream",
                "Content-Range": f"bytes {offset}-{offset + len(chunk) - 1}/{len(content)}",
            }
            with translate_transport_errors():
                response = await self._http_client.put(upload_url, content=chunk, headers=headers)
            if not response.is_success:
                raise create_graph_error(response, response.content)


def _serialize_message(message: OutgoingMessage) -> dict[str, object]:
    return {
        "subject": message.subject,
        "body": {"contentType": "text", "content": message.body},
        "toRecipients": _serialize_recipients(message.to),
        "ccRecipients": _serialize_recipients(message.cc),
    }


def _serialize_recipients(recipients: Sequence[MailAddress]) -> list[object]:
    return [
        {"emailAddress": {"name": recipient.name, "address": recipient.address}}
        for recipient in recipients
    ]
