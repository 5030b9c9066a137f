"""The text, HTML and attachment list of a message."""

import re
from dataclasses import dataclass, field
from email.message import Message as MimePart
from html import escape

from dayfold.mail.decoding import clean_text
from dayfold.mail.models import Attachment, MessageCategory, MessageNotice
from dayfold.mail.parsing.headers import MessageHeaders
from dayfold.mail.parsing.html_sanitizer import SanitizedHtml, is_designed, sanitize_html
from dayfold.mail.parsing.html_text import extract_visible_text, parse_html
from dayfold.mail.parsing.parts import (
    AttachmentContent,
    BodySection,
    iterate_files,
    list_body_sections,
)
from dayfold.mail.parsing.quotes import SplitText, split_quoted_text

MAX_SECTION_COUNT = 30
MAX_TEXT_LENGTH = 200_000
MAX_HTML_LENGTH = 1_000_000
MAX_HTML_TAG_COUNT = 15_000

# Zero-width padding after a newsletter's preview text, and invisible Unicode tag characters.
INVISIBLE_PATTERN = re.compile(
    "(?:[\u034f\u00ad\u200b\u200c\ufeff][ \u00a0\u2007]?){3,}|[\U000e0000-\U000e007f]{8,}"
)


@dataclass(frozen=True)
class MessageBody:
    text: str = ""
    quoted_text: str = ""
    html: str | None = None
    has_remote_images: bool = False
    attachments: list[Attachment] = field(default_factory=list)
    notice: MessageNotice | None = None


def parse_body(mime: MimePart, headers: MessageHeaders) -> MessageBody:
    all_sections = list_body_sections(mime)
    sections = all_sections[:MAX_SECTION_COUNT]
    files = list(iterate_files(mime))
    is_bulk = headers.category == MessageCategory.BULK
    source_html = _join_html(sections)
    html = _truncate_html(source_html)
    document = parse_html(html) if html else None
    is_shown_as_html = (
        document is not None
        and (is_bulk or not headers.reference_ids)
        and is_designed(document, is_bulk=is_bulk)
    )

    text_sections = _list_shown_sections(mime, headers, sections) if is_shown_as_html else sections
    full_text = _join_text(text_sections, include_urls=not is_shown_as_html)
    text, quoted_text = _split_text(full_text[:MAX_TEXT_LENGTH], headers)
    sanitized = sanitize_html(document, files) if is_shown_as_html else None
    is_truncated = (
        len(full_text) > MAX_TEXT_LENGTH or html != source_html or sections != all_sections
    )
    return MessageBody(
        text=text,
        quoted_text=quoted_text,
        html=clean_text(sanitized.html) if sanitized else None,
        has_remote_images=sanitized is not None and sanitized.has_remote_images,
        attachments=_describe_files(files, sanitized),
        notice=MessageNotice.TRUNCATED if is_truncated else None,
    )


def convert_html_to_text(html: str) -> str:
    """Return the visible text of `html`, with each link's target after its label."""
    return _join_text([BodySection(html=html)], include_urls=True)


def _join_html(sections: list[BodySection]) -> str:
    if not any(section.html for section in sections):
        return ""
    return "".join(
        section.html or f'<p style="white-space:pre-wrap">{escape(section.text)}</p>'
        for section in sections
    )


def _truncate_html(html: str) -> str:
    return "<".join(html[:MAX_HTML_LENGTH].split("<")[: MAX_HTML_TAG_COUNT + 1])


def _list_shown_sections(
    mime: MimePart, headers: MessageHeaders, sections: list[BodySection]
) -> list[BodySection]:
    """Drop the plain-text alternatives, so that the AI reads nothing that the user cannot see."""
    shown = [BodySection(html=section.html) if section.html else section for section in sections]
    # Google Calendar hides an event's title in the HTML, so only the subject shows it.
    has_event = any(part.get_content_type() == "text/calendar" for part in mime.walk())
    return [BodySection(text=headers.subject), *shown] if has_event else shown


def _join_text(sections: list[BodySection], *, include_urls: bool) -> str:
    texts = [_get_section_text(section, include_urls=include_urls) for section in sections]
    text = INVISIBLE_PATTERN.sub("", clean_text("\n\n".join(texts)))
    return re.sub(r"\n{3,}", "\n\n", "\n".join(map(str.rstrip, text.splitlines()))).strip()


def _get_section_text(section: BodySection, *, include_urls: bool) -> str:
    if section.text.strip() or not section.html:
        return section.text
    document = parse_html(_truncate_html(section.html))
    return extract_visible_text(document, include_urls=include_urls)


def _split_text(text: str, headers: MessageHeaders) -> SplitText:
    has_parent = bool(headers.reference_ids)
    if headers.category == MessageCategory.BULK and not has_parent:
        return SplitText(text, "")
    return split_quoted_text(text, subject=headers.subject, has_parent=has_parent)


def _describe_files(
    files: list[AttachmentContent], sanitized: SanitizedHtml | None
) -> list[Attachment]:
    return [
        Attachment(
            index=index,
            filename=file.declared_filename,
            content_type=file.content_type,
            size_bytes=len(file.content),
            is_inline=sanitized is not None and file.content_id in sanitized.embedded_content_ids,
        )
        for index, file in enumerate(files)
    ]
