"""The headers of a message that Dayfold stores."""

import re
from dataclasses import dataclass, field
from email.message import Message as MimePart

from dayfold.mail.addresses import Participant, parse_address_list
from dayfold.mail.classification import classify_message
from dayfold.mail.decoding import decode_header_value
from dayfold.mail.models import MessageCategory

MAX_SUBJECT_LENGTH = 998
MAX_REFERENCE_COUNT = 50

_ADDRESS_PATTERN = re.compile(r'(?:"[^"]+"|[^\s@<>]+)@[^\s@<>]+')
_MESSAGE_ID_PATTERN = re.compile(r"<[!-;=?-~]{1,500}>")


@dataclass(frozen=True)
class MessageHeaders:
    subject: str = ""
    sender: Participant = field(default_factory=lambda: Participant(name="", address=""))
    to: list[Participant] = field(default_factory=list)
    cc: list[Participant] = field(default_factory=list)
    reply_to: list[Participant] = field(default_factory=list)
    internet_message_id: str | None = None
    reference_ids: list[str] = field(default_factory=list)
    category: MessageCategory = MessageCategory.PERSONAL

    @property
    def participants(self) -> list[Participant]:
        return [person for person in (self.sender, *self.to, *self.cc) if person.address]


def parse_headers(mime: MimePart) -> MessageHeaders:
    sender = _parse_sender(mime)
    reference_ids = _list_message_ids(mime, "References") + _list_message_ids(mime, "In-Reply-To")
    return MessageHeaders(
        subject=decode_header_value(mime.get("Subject", ""))[:MAX_SUBJECT_LENGTH],
        sender=sender,
        to=_list_participants(mime, "To"),
        cc=_list_participants(mime, "Cc"),
        reply_to=_list_participants(mime, "Reply-To"),
        internet_message_id=next(iter(_list_message_ids(mime, "Message-ID")), None),
        reference_ids=list(dict.fromkeys(reference_ids))[-MAX_REFERENCE_COUNT:],
        category=classify_message(mime, sender.address),
    )


def _parse_sender(mime: MimePart) -> Participant:
    # An unquoted comma, as in `Nair, Priya <priya@example.org>`, splits the name into entries.
    names = []
    address = ""
    for entry in parse_address_list(mime.get("From", ""))[:3]:
        if _ADDRESS_PATTERN.fullmatch(entry.address):
            names.append(entry.name)
            address = entry.address
            break
        names.append(entry.display_name.title())
    return Participant(name=", ".join(filter(None, names)), address=address)


def _list_participants(mime: MimePart, header_name: str) -> list[Participant]:
    entries = parse_address_list(",".join(mime.get_all(header_name, [])))
    return [entry for entry in entries if _ADDRESS_PATTERN.fullmatch(entry.address)]


def _list_message_ids(mime: MimePart, header_name: str) -> list[str]:
    return _MESSAGE_ID_PATTERN.findall(mime.get(header_name, ""))
