"""Division of a MIME tree into its body and its files."""

import mimetypes
import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from email.message import Message as MimePart

from dayfold.mail.decoding import decode_header_value
from dayfold.mail.parsing.mime import decode_content, decode_text, get_filename, list_child_parts

EMBEDDED_MESSAGE_HEADERS = ("From", "Date", "Subject", "To")
BODY_MAIN_TYPES = ("text", "message", "multipart")
# RFC 3676: a trailing space continues the line, except after a signature separator.
FLOWED_LINE_PATTERN = re.compile(r"^(?!>|-- $)(.+) \n(?!>)", re.MULTILINE)


@dataclass(frozen=True)
class BodySection:
    """Alternative forms of the same content. Either may be empty."""

    text: str = ""
    html: str = ""


@dataclass(frozen=True)
class AttachmentContent:
    declared_filename: str | None
    content_type: str
    content_id: str
    content: bytes = field(repr=False)

    @property
    def filename(self) -> str:
        extension = mimetypes.guess_extension(self.content_type) or ""
        return self.declared_filename or f"attachment{extension}"


def list_body_sections(part: MimePart) -> list[BodySection]:
    content_type = part.get_content_type()
    if _is_file(part):
        return []
    if content_type == "text/html":
        return [BodySection(html=decode_text(part))]
    if content_type == "text/plain" or _is_malformed_multipart(part):
        return [BodySection(text=_decode_plain_text(part))]
    if content_type == "message/rfc822":
        embedded = list_child_parts(part)[0]
        return [BodySection(text=_format_headers(embedded)), *list_body_sections(embedded)]
    if part.get_content_maintype() != "multipart":
        return []
    children = [list_body_sections(child) for child in list_child_parts(part)]
    if content_type == "multipart/alternative":
        return [_merge_alternatives(children)]
    return [section for sections in children for section in sections]


def iterate_files(part: MimePart) -> Iterator[AttachmentContent]:
    """Yield attachments and inline images at any depth, in a stable order.

    An embedded message is one file, even if it has no name and its text is part of the body.
    """
    if _is_file(part) or part.get_content_type() == "message/rfc822":
        yield AttachmentContent(
            declared_filename=get_filename(part) or None,
            content_type=part.get_content_type(),
            content_id=part.get("Content-ID", "").strip("<>"),
            content=decode_content(part),
        )
    elif part.is_multipart():
        for child in list_child_parts(part):
            yield from iterate_files(child)


def _is_file(part: MimePart) -> bool:
    if part.get_content_maintype() == "multipart":
        return False
    return bool(get_filename(part)) or part.get_content_maintype() not in BODY_MAIN_TYPES


def _is_malformed_multipart(part: MimePart) -> bool:
    return part.get_content_maintype() == "multipart" and not part.is_multipart()


def _decode_plain_text(part: MimePart) -> str:
    text = decode_text(part)
    if str(part.get_param("format")).lower() != "flowed":
        return text
    separator = "" if str(part.get_param("delsp")).lower() == "yes" else " "
    return FLOWED_LINE_PATTERN.sub(rf"\1{separator}", text)


def _format_headers(message: MimePart) -> str:
    names = [name for name in EMBEDDED_MESSAGE_HEADERS if name in message]
    return "\n".join(f"{name}: {decode_header_value(message[name])}" for name in names)


def _merge_alternatives(alternatives: list[list[BodySection]]) -> BodySection:
    texts = ["\n".join(section.text for section in sections).strip() for sections in alternatives]
    htmls = ["".join(section.html for section in sections) for sections in alternatives]
    return BodySection(
        text=next(filter(None, texts), ""), html=next(filter(None, reversed(htmls)), "")
    )
