"""Parsing and matching of sender patterns: an address or a domain."""

import re
from typing import NamedTuple

from email_validator import EmailNotValidError, validate_email

from dayfold.mail.addresses import normalize_gmail_address, remove_address_tag
from dayfold.triage.errors import InvalidSenderPatternError

NAMED_ADDRESS_PATTERN = re.compile(r"[^<>@]*<([^<>]+)>")
URL_PATTERN = re.compile(r"https?://([^/?#\s]+)\S*")
PREFIX_PATTERN = re.compile(r"^(?:mailto:|\*?@|\*?\.|www\.(?!.*@))")


class SenderPattern(NamedTuple):
    unicode_form: str
    ascii_form: str


def parse_pattern(text: str) -> SenderPattern:
    """Parse typed or pasted input such as `Lee <lee@a.example>`, `@a.example` or a URL."""
    value = text.lower().strip().rstrip(".,;/")
    if match := NAMED_ADDRESS_PATTERN.fullmatch(value) or URL_PATTERN.fullmatch(value):
        value = match[1].strip()
    local_part, separator, domain = PREFIX_PATTERN.sub("", value).rpartition("@")
    prefix = local_part + separator
    try:
        address = validate_email(f"{prefix or 'any@'}{domain}", check_deliverability=False)
    except EmailNotValidError as error:
        raise InvalidSenderPatternError(
            f"pattern must be one email address or domain: {error}"
        ) from error
    return SenderPattern(prefix + address.domain, prefix + address.ascii_domain)


def list_matching_patterns(address: str) -> list[str]:
    """Return every pattern that matches `address`, the most specific first."""
    address = address.lower()
    labels = address.rpartition("@")[2].split(".")
    domains = [".".join(labels[index:]) for index in range(len(labels) - 1)]
    mailbox = normalize_gmail_address(address)
    return [mailbox, remove_address_tag(mailbox), *domains]
