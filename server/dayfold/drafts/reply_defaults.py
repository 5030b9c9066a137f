"""Derives the sender, recipients and subject of a reply from message headers."""

import re
from collections.abc import Collection, Iterable, Sequence

from dayfold.accounts.models import MailAccount
from dayfold.drafts.reply_options import Recipients, ReplyOptions
from dayfold.drafts.schemas import ReplyDefaults
from dayfold.mail.addresses import Participant, is_own_address, remove_address_tag
from dayfold.mail.models import Message, MessageCategory, MessageState
from dayfold.mail.parsing.quotes import is_forward_subject

REPLY_PREFIX_PATTERN = re.compile(r"re\s*:", re.IGNORECASE)
AUTOMATIC_CATEGORIES = (MessageCategory.AUTO_REPLY, MessageCategory.BOUNCE)


def build_reply_defaults(
    account: MailAccount, messages: Sequence[Message], own_addresses: Collection[str]
) -> ReplyDefaults | None:
    """`messages` is a thread, oldest first. Return None if it has nobody to reply to."""
    source = find_reply_source(messages)
    if source is None:
        return None
    options = build_reply_options(source, own_addresses)
    if not options.reply.to:
        return None
    return ReplyDefaults(
        source_message_id=source.id,
        from_address=choose_from_address(account, messages),
        subject=build_reply_subject(source.subject),
        reply_options=options,
    )


def find_reply_source(messages: Sequence[Message]) -> Message | None:
    """Return the latest message, skipping auto-replies, bounces and forwards of unanswered mail."""
    candidates = [message for message in messages if message.category not in AUTOMATIC_CATEGORIES]
    if any(message.state is MessageState.NEW for message in candidates):
        candidates = [message for message in candidates if not is_own_forward(message)]
    return candidates[-1] if candidates else None


def find_follow_up_source(messages: Sequence[Message], person: Participant) -> Message | None:
    """Return the latest message that `person` wrote, or that the user wrote to them."""

    def is_exchanged_with_person(message: Message) -> bool:
        counterparts = [*message.to, *message.cc] if message.is_outgoing else [message.sender]
        return any(counterpart.address == person.address for counterpart in counterparts)

    return find_reply_source(list(filter(is_exchanged_with_person, messages)))


def is_own_forward(message: Message) -> bool:
    return message.is_outgoing and is_forward_subject(message.subject)


def build_reply_options(source: Message, own_addresses: Collection[str]) -> ReplyOptions:
    others = _exclude_user([*source.to, *source.cc], own_addresses)
    addressees = source.to if source.is_outgoing else source.reply_to or [source.sender]
    to = _exclude_user(addressees, own_addresses)
    if not to and is_own_address(source.sender_address, own_addresses):
        to = others
    elif not to and not source.is_outgoing:
        to = _exclude_user([source.sender], own_addresses)
    everyone = Recipients(
        to=to, cc=exclude_addresses(others, [recipient.address for recipient in to])
    )
    if source.is_outgoing or not everyone.cc:
        return ReplyOptions(reply=everyone, reply_all=None)
    return ReplyOptions(reply=Recipients(to=to, cc=[]), reply_all=everyone)


def _exclude_user(
    participants: Sequence[Participant], own_addresses: Collection[str]
) -> list[Participant]:
    addresses = [participant.address for participant in participants]
    return exclude_addresses(
        participants, [address for address in addresses if is_own_address(address, own_addresses)]
    )


def exclude_addresses(
    participants: Iterable[Participant], excluded_addresses: Collection[str]
) -> list[Participant]:
    """Drop `excluded_addresses`, empty addresses and duplicates."""
    by_address: dict[str, Participant] = {}
    for participant in participants:
        if participant.address and participant.address not in excluded_addresses:
            by_address.setdefault(participant.address, participant)
    return list(by_address.values())


def choose_from_address(account: MailAccount, messages: Sequence[Message]) -> str:
    """Return the address of `account` that the thread used most recently."""
    for message in reversed(messages):
        for participant in [message.sender, *message.to, *message.cc]:
            for address in (participant.address, remove_address_tag(participant.address)):
                if address in [account.address, *account.aliases]:
                    return address
    return account.address


def build_reply_subject(subject: str) -> str:
    return subject if REPLY_PREFIX_PATTERN.match(subject) else f"Re: {subject}".strip()
