"""Participants of a message, and parsing of RFC 5322 address lists."""

import re
from collections.abc import Iterable
from email.utils import getaddresses

from dayfold.mail.decoding import decode_header_value
from dayfold.schemas import ApiModel
from dayfold.text import remove_unstorable_characters

MAX_ADDRESS_LENGTH = 320
MAX_NAME_LENGTH = 200
GMAIL_DOMAINS = ("gmail.com", "googlemail.com")

# The start of `Lund, Kim <kim@example.org>`, which Outlook copies without quotation marks.
UNQUOTED_SURNAME = r' *\w[^@<>,;:."\n]*,(?= *\w[^@<>,;"\n]*<)'
# One list entry: quoted strings, comments and encoded words may contain a separator.
ENTRY_PATTERN = re.compile(
    rf"(?:{UNQUOTED_SURNAME})?"
    r"""(?:"(?:[^"\\]|\\.){0,500}"|\((?:[^()\\]|\\.){0,500}\)|=\?[^?\s]+\?.\?[^?\s]*\?=|[^,;\n])+"""
)
GROUP_NAME_PATTERN = re.compile(r'^[^"<@:]*:')
ANGLE_ADDRESS_PATTERN = re.compile(r"<\s*(?:mailto:)?([^<>()\s@]+@[^<>()\s@]+)\s*>\s*$")


class Participant(ApiModel):
    """A mailbox. `name` is empty when the header has none, and `address` is in lower case."""

    name: str
    address: str

    @property
    def display_name(self) -> str:
        return self.name or self.address


def format_participant(participant: Participant) -> str:
    return f"{participant.name} <{participant.address}>".strip()


def normalize_address(address: str) -> str:
    return remove_unstorable_characters(address).strip().lower()


def remove_address_tag(address: str) -> str:
    """Convert `lee+shop@example.org` to `lee@example.org`."""
    local_part, _, domain = address.rpartition("@")
    return f"{local_part.partition('+')[0]}@{domain}"


def normalize_gmail_address(address: str) -> str:
    """Convert `lee.park@googlemail.com` to `leepark@gmail.com`, which is the same mailbox."""
    local_part, _, domain = address.rpartition("@")
    return f"{local_part.replace('.', '')}@gmail.com" if domain in GMAIL_DOMAINS else address


def is_own_address(address: str, own_addresses: Iterable[str]) -> bool:
    address = normalize_gmail_address(address)
    variants = (address, remove_address_tag(address))
    return any(normalize_gmail_address(own_address) in variants for own_address in own_addresses)


def choose_correspondent(
    sender: Participant, to: list[Participant], is_outgoing: bool
) -> Participant:
    return to[0] if is_outgoing and to else sender


def parse_address_list(text: str) -> list[Participant]:
    """Parse entries separated by commas, semicolons or line breaks, without duplicates.

    Addresses are not validated, so that a caller can name an invalid one.
    """
    participants: dict[str, Participant] = {}
    for entry in ENTRY_PATTERN.findall(text):
        participant = parse_participant(entry.strip())
        if participant.address:
            participants.setdefault(participant.address, participant)
    return list(participants.values())


def parse_participant(entry: str) -> Participant:
    if match := ANGLE_ADDRESS_PATTERN.search(entry):
        name, address = re.sub(r"\\(.)", r"\1", entry[: match.start()]), match[1]
    else:
        mailbox = GROUP_NAME_PATTERN.sub("", entry).strip()[:MAX_ADDRESS_LENGTH]
        name, address = getaddresses([mailbox])[0] if "(" in mailbox else ("", mailbox)
        address = address or mailbox
    return Participant(
        name=decode_header_value(name).strip("\"' ")[:MAX_NAME_LENGTH],
        address=address.strip("<>' ").lower()[:MAX_ADDRESS_LENGTH],
    )
