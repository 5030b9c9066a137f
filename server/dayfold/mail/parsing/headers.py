"""The headers of a message that Dayfold stores."""

import re
from dataclasses import dataclass, field
from email.message import Message as MimePart

from dayfold.mail.addresses import (
    MAX_NAME_LENGTH,
    Participant,
    parse_address_list,
    parse_participant,
)
from dayfold.mail.classification import classify_message
from dayfold.mail.decoding import decode_header_value
from dayfold.mail.models import MessageCategory

MAX_SUBJECT_LENGTH = 998
MAX_REFERENCE_COUNT = 50

ADDRESS_PATTERN = re.compile(r'(?:"[^"]+"|[^\s@<>]+)@[^\s@<>]+')
MESSAGE_ID_PATTERN = re.compile(r"<[!-;=?-~]{1,500}>")


@dataclass(frozen=True)
class MessageHeaders:
    subject: str = ""
    sender: Participant = field(default_factory=lambda: Participant(name="", address=""))
    to: list[Participant] = field(default_factory=list)
    cc: list[Participant] = field(default_factory=list)
    bcc: list[Participant] = field(default_factory=list)
    reply_to: list[Participant] = field(default_factory=list)
    internet_message_id: str | None = None
    reference_ids: list[str] = field(default_factory=list)
    category: MessageCategory = MessageCategory.PERSONAL

    @property
    def participants(self) -> list[Participant]:
        people = (self.sender, *self.to, *self.cc, *self.bcc)
        return [person for person in people if person.address]


def parse_headers(mime: MimePart) -> MessageHeaders:
    sender = _parse_sender(mime)
    reference_ids = _list_message_ids(mime, "References") + _list_message_ids(mime, "In-Reply-To")
    return MessageHeaders(
        subject=decode_header_value(mime.get("Subject", ""))[:MAX_SUBJECT_LENGTH],
        sender=sender,
        to=_list_participants(mime, "To"),
        cc=_list_participants(mime, "Cc"),
        bcc=_list_participants(mime, "Bcc"),
        reply_to=_list_participants(mime, "Reply-To"),
        internet_message_id=next(iter(_list_message_ids(mime, "Message-ID")), None),
        reference_ids=list(dict.fromkeys(reference_ids))[-MAX_REFERENCE_COUNT:],
        category=classify_message(mime, sender.address),
    )


def _parse_sender(mime: MimePart) -> Participant:
    header = mime.get("From", "")
    senders = _list_participants(mime, "From")
    if not senders:
        return Participant(name=decode_header_value(header)[:MAX_NAME_LENGTH], address="")
    # As a list, `Nair, Priya <priya@example.org>` loses the name's part before the comma.
    only_sender = parse_participant(header)
    return only_sender if only_sender.address == senders[0].address else senders[0]


def _list_participants(mime: MimePart, header_name: str) -> list[Participant]:
    entries = parse_address_list(",".join(mime.get_all(header_name, [])))
    return [entry for entry in entries if ADDRESS_PATTERN.fullmatch(entry.address)]


def _list_message_ids(mime: MimePart, header_name: str) -> list[str]:
    return MESSAGE_ID_PATTERN.findall(mime.get(header_name, ""))
