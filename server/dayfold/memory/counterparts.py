from collections.abc import Container

from dayfold.mail.addresses import Participant
from dayfold.mail.models import Message


def find_counterpart(message: Message, own_addresses: Container[str]) -> Participant | None:
    """Return the sender of an incoming `message`, or the first recipient of an outgoing one."""
    candidates = [*message.to, *message.cc] if message.is_outgoing else [message.sender]
    for candidate in candidates:
        if candidate.address and candidate.address not in own_addresses:
            return candidate
    return None
