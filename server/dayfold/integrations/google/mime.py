"""Builds the RFC 5322 messages that Gmail sends."""

import re
from collections.abc import Iterable
from email import message_from_bytes, policy
from email.header import Header
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import quote

from dayfold.integrations.mailbox import MailAddress, OutgoingMessage
from dayfold.text import collapse_whitespace

CRLF = "\r\n"
ENCODED_WORD_PREFIX_PATTERN = re.compile(r"=\?(?=[^?]*\?[bq]\?)", re.IGNORECASE)
MESSAGE_ID_PATTERN = re.compile(r"[!-;=?-~]+")
LEAF_CONTENT_TYPE_PATTERN = re.compile(r"(?!multipart/|message/)([\w.+-]+)/([\w.+-]+)", re.ASCII)


def build_mime(message: OutgoingMessage) -> bytes:
    return _format_headers(message).encode() + _build_content(message).as_bytes(policy=policy.SMTP)


def _build_content(message: OutgoingMessage) -> EmailMessage:
    content = EmailMessage()
    content.set_content(message.body, cte="quoted-printable")
    for attachment in message.attachments:
        match = LEAF_CONTENT_TYPE_PATTERN.fullmatch(attachment.content_type)
        maintype, subtype = match.groups() if match else ("application", "octet-stream")
        filename = _sanitize_header_text(attachment.filename)
        content.add_attachment(attachment.content, maintype, subtype, filename=filename)
    return content


def _format_headers(message: OutgoingMessage) -> str:
    """Fold between list items.

    `EmailMessage` can fold inside one, which drops a display name's quotes, so that its text
    becomes recipients, or encodes a long Message-ID, which breaks threading.
    """
    headers = {
        "From": _format_address(message.sender),
        "To": f",{CRLF} ".join(map(_format_address, message.to)),
        "Cc": f",{CRLF} ".join(map(_format_address, message.cc)),
        "Subject": _encode_header_text(message.subject),
    }
    if target := message.reply_target:
        parent_id = target.internet_message_id or ""
        headers["In-Reply-To"] = _format_message_ids([parent_id])
        headers["References"] = _format_message_ids([*target.references, parent_id])
    return "".join(f"{name}: {value}{CRLF}" for name, value in headers.items() if value)


def _sanitize_header_text(text: str) -> str:
    """Text that looks like an encoded word would be decoded, and could hold a line break."""
    return ENCODED_WORD_PREFIX_PATTERN.sub("= ?", collapse_whitespace(text))


def _encode_header_text(text: str) -> str:
    return Header(_sanitize_header_text(text)).encode(linesep=CRLF)


def _format_address(participant: MailAddress) -> str:
    local_part, _, domain = collapse_whitespace(participant.address).rpartition("@")
    address = Address(username=local_part.strip('"'), domain=domain).addr_spec
    name = _sanitize_header_text(participant.name)
    if not name:
        return address
    phrase = f'"{quote(name)}"' if name.isascii() else _encode_header_text(name)
    return f"{phrase} <{address}>"


def _format_message_ids(message_ids: Iterable[str]) -> str:
    bare_ids = dict.fromkeys(message_id.strip("<> ") for message_id in message_ids)
    valid_ids = filter(MESSAGE_ID_PATTERN.fullmatch, bare_ids)
    return f"{CRLF} ".join(f"<{bare_id}>" for bare_id in valid_ids)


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
