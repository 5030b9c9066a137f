"""Builds the RFC 5322 messages that Gmail sends."""

import re
from collections.abc import Iterable
from email import message_from_bytes, policy
from email.headerregistry import Address
from email.message import EmailMessage

from dayfold.integrations.mailbox import MailAddress, OutgoingMessage, ReplyTarget
from dayfold.text import collapse_whitespace

# At the default of 78, Python encodes a long Message-ID in References, which breaks threading.
MAX_HEADER_LINE_LENGTH = 998
ENCODED_WORD_PREFIX_PATTERN = re.compile(r"=\?(?=[^?]*\?[bq]\?)", re.IGNORECASE)
MESSAGE_ID_PATTERN = re.compile(r"[!-;=?-~]+")
LEAF_CONTENT_TYPE_PATTERN = re.compile(r"(?!multipart/|message/)([\w.+-]+)/([\w.+-]+)", re.ASCII)


def build_mime(message: OutgoingMessage) -> bytes:
    mime = EmailMessage()
    mime["From"] = build_address(message.sender)
    for header_name, recipients in (("To", message.to), ("Cc", message.cc)):
        if recipients:
            mime[header_name] = [build_address(recipient) for recipient in recipients]
    mime["Subject"] = sanitize_header_text(message.subject)
    if message.reply_target is not None:
        add_threading_headers(mime, message.reply_target)

    mime.set_content(message.body, cte="quoted-printable")
    for attachment in message.attachments:
        match = LEAF_CONTENT_TYPE_PATTERN.fullmatch(attachment.content_type)
        maintype, subtype = match.groups() if match else ("application", "octet-stream")
        filename = sanitize_header_text(attachment.filename)
        mime.add_attachment(attachment.content, maintype, subtype, filename=filename)

    participants = [message.sender, *message.to, *message.cc]
    # An internationalized address has no ASCII encoding (RFC 6532).
    needs_utf8 = not all(participant.address.isascii() for participant in participants)
    return mime.as_bytes(
        policy=policy.SMTP.clone(max_line_length=MAX_HEADER_LINE_LENGTH, utf8=needs_utf8)
    )


def sanitize_header_text(text: str) -> str:
    """Python decodes encoded words in assigned values, so one could smuggle in a line break."""
    return ENCODED_WORD_PREFIX_PATTERN.sub("= ?", collapse_whitespace(text))


def build_address(participant: MailAddress) -> Address:
    local_part, _, domain = sanitize_header_text(participant.address).rpartition("@")
    return Address(sanitize_header_text(participant.name), local_part.strip('"'), domain)


def add_threading_headers(mime: EmailMessage, target: ReplyTarget) -> None:
    parent_ids = [target.internet_message_id or ""]
    if in_reply_to := format_message_ids(parent_ids):
        mime["In-Reply-To"] = in_reply_to
    if references := format_message_ids([*target.references, *parent_ids]):
        mime["References"] = references


def format_message_ids(message_ids: Iterable[str]) -> str:
    bare_ids = dict.fromkeys(sanitize_header_text(value).strip("<>") for value in message_ids)
    return " ".join(f"<{bare_id}>" for bare_id in bare_ids if MESSAGE_ID_PATTERN.fullmatch(bare_id))


def has_body_text(mime: bytes, expected_text: str) -> bool:
    """Whitespace is ignored, because Gmail wraps the lines of a plain-text message."""
    body = message_from_bytes(mime, policy=policy.default).get_body(("plain",))
    if body is None:
        return False
    try:
        return collapse_whitespace(body.get_content()) == collapse_whitespace(expected_text)
    except LookupError:
        # `build_mime` writes UTF-8, so a body in an unknown charset is another message.
        return False
