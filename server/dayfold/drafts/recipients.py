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
BARE_ADDRESS_PATTERN = re.compile(r'[^"<@]+@.+')
# A single-line text field replaces pasted line breaks with spaces.
UNSEPARATED_ENTRY_PATTERN = re.compile(r"(?<=>)[ \t]+(?=[^\s,;(])")


def parse_recipients(text: str) -> ParsedRecipientsResponse:
    separated_text = UNSEPARATED_ENTRY_PATTERN.sub("\n", text)
    lines = [_insert_missing_separators(line) for line in separated_text.splitlines()]
    entries = parse_address_list("\n".join(lines))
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


def _is_valid_address(address: str) -> bool:
    try:
        validate_email(address, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        return False
    return True


def _insert_missing_separators(line: str) -> str:
    """Separate a line that consists only of addresses, such as a pasted spreadsheet row."""
    words = line.split()
    return ",".join(words) if all(BARE_ADDRESS_PATTERN.fullmatch(word) for word in words) else line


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
