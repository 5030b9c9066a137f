from collections.abc import Collection, Sequence

from dayfold.mail.addresses import Participant, is_own_address
from dayfold.mail.models import Message, MessageCategory


def find_counterpart(message: Message, own_addresses: Collection[str]) -> Participant | None:
    """Return the sender of an incoming `message`, or the first recipient of an outgoing one."""
    candidates = [*message.to, *message.cc] if message.is_outgoing else [message.sender]
    for candidate in candidates:
        if candidate.address and not is_own_address(candidate.address, own_addresses):
            return candidate
    return None


def find_thread_counterpart(
    messages: Sequence[Message], own_addresses: Collection[str]
) -> Participant | None:
    """Return the latest person to write to the user in `messages`, or else the user's recipient."""
    message = max(
        messages,
        key=lambda message: (
            message.category == MessageCategory.PERSONAL,
            not message.is_outgoing,
            message.received_at,
        ),
        default=None,
    )
    return find_counterpart(message, own_addresses) if message else None
