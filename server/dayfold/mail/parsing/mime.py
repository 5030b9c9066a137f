"""The MIME tree of a raw message, within size and depth limits."""

import itertools
from email.message import Message as MimePart
from email.parser import BytesParser
from email.policy import Compat32
from io import BytesIO
from typing import Any

from dayfold.mail.decoding import decode_bytes, decode_header_value
from dayfold.text import collapse_whitespace

MAX_MIME_DEPTH = 30
MAX_PART_COUNT = 500
MAX_HEADER_LENGTH = 50_000
MAX_PARAMETER_COUNT = 50
MAX_FILENAME_LENGTH = 255


class MimeLimitError(Exception):
    """The message exceeds `MAX_MIME_DEPTH` or `MAX_PART_COUNT`."""


class LimitedPart(MimePart):
    """Stops the parser at a limit, because its cost per line grows with the depth."""

    def __init__(self, policy: Any) -> None:
        super().__init__(policy)
        self.depth = 0
        self.part_counter = itertools.count(1)

    def attach(self, payload: Any) -> None:
        if self.depth >= MAX_MIME_DEPTH or next(self.part_counter) > MAX_PART_COUNT:
            raise MimeLimitError
        payload.depth = self.depth + 1
        payload.part_counter = self.part_counter
        super().attach(payload)


class UnstructuredPolicy(Compat32):
    """Returns every header as one line of text. The default policy raises on malformed ones."""

    message_factory = LimitedPart

    def header_fetch_parse(self, name: str, value: str) -> str:
        if name.lower().startswith("content-"):
            # The standard library takes quadratic time in the number of semicolons.
            value = ";".join(value.split(";")[:MAX_PARAMETER_COUNT])
        content = value[:MAX_HEADER_LENGTH].encode(errors="surrogateescape")
        return collapse_whitespace(decode_bytes(content, charset=None))


def parse_mime(raw: bytes, *, headers_only: bool = False) -> MimePart:
    # Unlike `parsebytes`, `parse` reads in chunks instead of copying the whole message.
    return BytesParser(policy=UnstructuredPolicy()).parse(BytesIO(raw), headersonly=headers_only)


def list_child_parts(part: MimePart) -> list[MimePart]:
    return [child for child in part.get_payload() if isinstance(child, MimePart)]


def get_filename(part: MimePart) -> str:
    """Return the decoded file name of `part`, or an empty string."""
    return decode_header_value(part.get_filename(""))[-MAX_FILENAME_LENGTH:]


def decode_content(part: MimePart) -> bytes:
    if part.is_multipart():
        return b"".join(child.as_bytes() for child in list_child_parts(part))
    content = part.get_payload(decode=True)
    return content if isinstance(content, bytes) else b""


def decode_text(part: MimePart) -> str:
    return decode_bytes(decode_content(part), part.get_content_charset()).replace("\r\n", "\n")
