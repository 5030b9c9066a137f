"""Reads and rewrites the header block of a raw message without parsing its body."""

import re
from dataclasses import dataclass
from email import policy
from email.message import Message
from email.parser import HeaderParser
from email.utils import getaddresses

HEADER_BLOCK_END_PATTERN = re.compile(rb"(?<=\n)\r?\n|\Z")
MESSAGE_ID_PATTERN = re.compile(r"<[^<>\s]+>")
REPLY_PREFIX_PATTERN = re.compile(r"^(?:(?:re|aw|sv|fwd?)\s*:\s*)+", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class ThreadingHeaders:
    message_id: str | None
    references: list[str]
    base_subject: str
    has_reply_prefix: bool
    participants: list[str]


def _split_message(raw: bytes) -> tuple[bytes, bytes]:
    """Return the header block and the remainder, which starts with the empty line."""
    index = next(HEADER_BLOCK_END_PATTERN.finditer(raw)).start()
    return raw[:index], raw[index:]


def parse_headers(raw: bytes) -> Message:
    header_block, _ = _split_message(raw)
    return HeaderParser().parsestr(header_block.decode(errors="replace"))


def decode_header_value(value: str) -> str:
    decoded = policy.default.header_fetch_parse("Subject", value)
    return " ".join(decoded.split())


def list_addresses(headers: Message, *names: str) -> list[str]:
    values = [value for name in names for value in headers.get_all(name, [])]
    return [address.lower() for _, address in getaddresses(values) if address]


def parse_threading_headers(raw: bytes) -> ThreadingHeaders:
    headers = parse_headers(raw)
    subject = decode_header_value(headers.get("Subject", ""))
    return ThreadingHeaders(
        message_id=next(iter(MESSAGE_ID_PATTERN.findall(headers.get("Message-ID", ""))), None),
        references=MESSAGE_ID_PATTERN.findall(f"{headers['References']} {headers['In-Reply-To']}"),
        base_subject=REPLY_PREFIX_PATTERN.sub("", subject).casefold(),
        has_reply_prefix=REPLY_PREFIX_PATTERN.match(subject) is not None,
        participants=list_addresses(headers, "From", "To", "Cc"),
    )


def replace_header(raw: bytes, name: str, value: str) -> bytes:
    header_block, remainder = _split_message(raw)
    field_pattern = rb"(?im)^%b:.*\n(?:[ \t].*\n)*" % name.encode()
    line_ending = "\r\n" if header_block.endswith(b"\r\n") else "\n"
    other_fields = re.sub(field_pattern, b"", header_block)
    return other_fields + f"{name}: {value}{line_ending}".encode() + remainder
