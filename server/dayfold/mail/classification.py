"""Classification of a message by its headers and parts."""

import re
from email.message import Message as MimeMessage

from dayfold.mail.decoding import decode_header_value
from dayfold.mail.models import Message, MessageCategory
from dayfold.mail.parsing.quotes import is_forward_subject

NO_REPLY_PATTERN = re.compile(r"(?:^|[-_.+])(?:no|do[-_.]?not|dont)[-_.]?(?:reply|respond)[^@]*@")
BOUNCE_SENDER_PATTERN = re.compile(r"mailer-daemon@")
BULK_HEADERS = ("List-Unsubscribe", "List-Id")
BULK_PRECEDENCES = ("bulk", "list", "junk")
AUTO_REPLY_HEADERS = ("X-Autoreply", "X-Autorespond")


def classify_message(mime: MimeMessage, sender_address: str) -> MessageCategory:
    auto_submitted = _get_keyword(mime, "Auto-Submitted")
    precedence = _get_keyword(mime, "Precedence")
    if _is_bounce(mime, sender_address):
        return MessageCategory.BOUNCE
    if (
        auto_submitted == "auto-replied"
        or precedence == "auto_reply"
        or any(name in mime for name in AUTO_REPLY_HEADERS)
        or _get_report_type(mime) == "disposition-notification"
        or _is_exchange_auto_reply(mime)
    ):
        return MessageCategory.AUTO_REPLY
    if (
        auto_submitted not in ("", "no")
        or precedence in BULK_PRECEDENCES
        or any(name in mime for name in BULK_HEADERS)
        or (is_no_reply_address(sender_address) and "Reply-To" not in mime)
    ):
        return MessageCategory.BULK
    return MessageCategory.PERSONAL


def is_invitation(mime: MimeMessage) -> bool:
    """Return whether `mime` is a calendar invitation. An attached .ics file does not make one."""
    return any(
        part.get_content_type() == "text/calendar"
        and str(part.get_param("method")).upper() == "REQUEST"
        and not part.get_filename()
        for part in mime.walk()
    )


def is_no_reply_address(address: str) -> bool:
    return bool(NO_REPLY_PATTERN.search(address) or BOUNCE_SENDER_PATTERN.match(address))


def is_answerable(message: Message) -> bool:
    """Return whether `message` is incoming personal mail whose reply would reach a person."""
    return (
        not message.is_outgoing
        and message.category == MessageCategory.PERSONAL
        and any(address and not is_no_reply_address(address) for address in message.reply_addresses)
    )


def _is_bounce(mime: MimeMessage, sender_address: str) -> bool:
    return (
        _get_report_type(mime) == "delivery-status"
        or "X-Failed-Recipients" in mime
        or BOUNCE_SENDER_PATTERN.match(sender_address) is not None
    )


def _is_exchange_auto_reply(mime: MimeMessage) -> bool:
    """Exchange marks an out-of-office reply like the mail that a rule forwards or redirects."""
    return (
        _get_keyword(mime, "X-MS-Exchange-Generated-Message-Source") == "mailbox rules agent"
        and not is_forward_subject(decode_header_value(mime.get("Subject", "")))
        and "Resent-From" not in mime
    )


def _get_report_type(mime: MimeMessage) -> str:
    return str(mime.get_param("report-type")).lower()


def _get_keyword(mime: MimeMessage, header_name: str) -> str:
    return str(mime.get(header_name, "")).partition(";")[0].strip().lower()
