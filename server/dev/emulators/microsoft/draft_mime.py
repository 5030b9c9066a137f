"""Builds the MIME of a draft from Graph's JSON properties, as Exchange does."""

import email
from email import policy
from email.message import EmailMessage
from email.utils import formataddr
from typing import Literal

from dayfold.schemas import ApiModel
from dev.emulators.headers import parse_threading_headers
from dev.emulators.ids import generate_id
from dev.emulators.mailbox import StoredMessage
from dev.emulators.microsoft.api import Recipient
from dev.emulators.oauth.vendors import derive_display_name

# At the default line length, a long Message-ID would be folded into encoded words.
DRAFT_POLICY = policy.SMTP.clone(max_line_length=998)


class ItemBody(ApiModel):
    content_type: Literal["text"]
    content: str


class DraftContent(ApiModel):
    subject: str
    body: ItemBody
    to_recipients: list[Recipient]
    cc_recipients: list[Recipient]


class Attachment(ApiModel):
    name: str
    content_type: str


def build_empty_draft(sender_address: str, parent: StoredMessage | None) -> bytes:
    mime = EmailMessage(DRAFT_POLICY)
    mime["From"] = formataddr((derive_display_name(sender_address), sender_address))
    mime["Message-ID"] = f"<{generate_id()}@prod.outlook.com>"
    if parent and (headers := parse_threading_headers(parent.raw)).message_id:
        mime["In-Reply-To"] = headers.message_id
        mime["References"] = " ".join(dict.fromkeys([*headers.references, headers.message_id]))
    return mime.as_bytes()


def set_draft_content(draft: StoredMessage, content: DraftContent) -> None:
    mime = email.message_from_bytes(draft.raw, policy=DRAFT_POLICY)
    fields = {
        "To": _format_recipients(content.to_recipients),
        "Cc": _format_recipients(content.cc_recipients),
        "Subject": content.subject,
    }
    for name, value in fields.items():
        del mime[name]
        if value:
            mime[name] = value
    mime.set_content(content.body.content)
    has_utf8_address = not (fields["To"] + fields["Cc"]).isascii()
    draft.raw = mime.as_bytes(policy=DRAFT_POLICY.clone(utf8=has_utf8_address))


def attach_file(draft: StoredMessage, attachment: Attachment, content: bytes) -> None:
    mime = email.message_from_bytes(draft.raw, policy=DRAFT_POLICY)
    maintype, _, subtype = attachment.content_type.partition("/")
    mime.add_attachment(content, maintype=maintype, subtype=subtype, filename=attachment.name)
    draft.raw = mime.as_bytes()


def _format_recipients(recipients: list[Recipient]) -> str:
    addresses = [recipient.email_address for recipient in recipients]
    # `formataddr` refuses an internationalized address.
    return ", ".join(
        formataddr((entry.name, entry.address)) if entry.address.isascii() else entry.address
        for entry in addresses
    )
