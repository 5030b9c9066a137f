"""Validation of the recipients that a user types or pastes."""

import re

from email_validator import EmailNotValidError, validate_email

from dayfold.drafts.errors import (
    InvalidRecipientError,
    RecipientRequiredError,
    TooManyRecipientsError,
)
from dayfold.drafts.models import Draft
from dayfold.drafts.schemas import ParsedRecipientsResponse
from dayfold.mail.addresses import parse_address_list

MAX_RECIPIENT_COUNT = 100
# Matches quoted names and comments too, so that an address within one does not end an entry.
ENTRY_END_PATTERN = re.compile(
    r"""
    "[^"]*" | \([^()]*\) | (?P<end>
        (?: <[^<>]*> | @[^\s@<>(),;"]++ (?!@|[ \t]*<) )  # An address, unless it serves as a name.
        (?: [ \t]*\([^()]*\) )?  # Its comment.
    )
    """,
    re.VERBOSE,
)


def parse_recipients(text: str) -> ParsedRecipientsResponse:
    entries = parse_address_list(_insert_separators(text))
    _validate_recipient_count(len(entries))
    invalid_entries = [entry.address for entry in entries if not _is_valid_address(entry.address)]
    return ParsedRecipientsResponse(
        recipients=[entry for entry in entries if entry.address not in invalid_entries],
        invalid_entries=invalid_entries,
    )


def validate_recipients(draft: Draft) -> None:
    if not draft.to:
        raise RecipientRequiredError("to must have at least one recipient")
    _validate_recipient_count(len(draft.recipient_addresses))
    # Real mailboxes such as k..allen@example.org break RFC 5321 and must stay answerable.
    header_addresses = _list_header_addresses(draft)
    invalid_addresses = [
        address
        for address in draft.recipient_addresses
        if address not in header_addresses and not _is_valid_address(address)
    ]
    if invalid_addresses:
        raise InvalidRecipientError(f"Invalid recipient addresses: {invalid_addresses}")


def encode_address(address: str) -> str:
    """Return `address` with a Punycode domain, or unchanged if it does not pass validation."""
    return _convert_to_ascii(address) or address


def _is_valid_address(address: str) -> bool:
    return _convert_to_ascii(address) is not None


def _convert_to_ascii(address: str) -> str | None:
    try:
        return validate_email(address, check_deliverability=False, allow_smtputf8=False).ascii_email
    except EmailNotValidError:
        return None


def _insert_separators(text: str) -> str:
    """End each entry with a comma, because a text field turns pasted line breaks into spaces."""
    return ENTRY_END_PATTERN.sub(lambda match: f"{match[0]}," if match["end"] else match[0], text)


def _list_header_addresses(draft: Draft) -> list[str]:
    if draft.reply_options is None:
        return []
    recipients = draft.reply_options.reply_all or draft.reply_options.reply
    return [recipient.address for recipient in [*recipients.to, *recipients.cc]]


def _validate_recipient_count(recipient_count: int) -> None:
    if recipient_count > MAX_RECIPIENT_COUNT:
        raise TooManyRecipientsError(
            f"A message can have at most {MAX_RECIPIENT_COUNT} recipients, got {recipient_count}"
        )
