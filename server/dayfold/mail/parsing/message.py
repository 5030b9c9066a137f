"""The parser's entry point, which serves every provider."""

from dataclasses import dataclass, replace

import structlog

from dayfold.mail.classification import is_invitation
from dayfold.mail.models import MessageCategory, MessageNotice
from dayfold.mail.parsing.body import MessageBody, parse_body
from dayfold.mail.parsing.headers import MessageHeaders, parse_headers
from dayfold.mail.parsing.mime import MimeLimitError, parse_mime

MAX_HEADER_SECTION_BYTES = 256 * 1024

logger = structlog.get_logger()


@dataclass(frozen=True)
class ParsedMessage:
    headers: MessageHeaders
    body: MessageBody


def parse_message(raw: bytes, *, is_truncated: bool = False) -> ParsedMessage:
    """Parse the RFC 5322 message `raw`. It never raises: a failure sets `body.notice`."""
    headers = MessageHeaders()
    try:
        headers = parse_headers(parse_mime(raw[:MAX_HEADER_SECTION_BYTES], headers_only=True))
        if is_truncated:
            return ParsedMessage(headers, MessageBody(notice=MessageNotice.TOO_LARGE))
        mime = parse_mime(raw)
        # Unlike Google Calendar, Outlook has no header that marks an invitation as automated.
        if headers.category is MessageCategory.PERSONAL and is_invitation(mime):
            headers = replace(headers, category=MessageCategory.BULK)
        return ParsedMessage(headers, parse_body(mime, headers))
    except MimeLimitError:
        return ParsedMessage(headers, MessageBody(notice=MessageNotice.TOO_COMPLEX))
    except Exception as error:
        # Anyone can send mail, so no input may stop a sync. The error's text may quote the mail.
        logger.warning("message_unparsable", error_type=type(error).__name__)
        return ParsedMessage(headers, MessageBody(notice=MessageNotice.UNPARSABLE))
