"""The filter that every caller of the AI service applies to its input."""

import re
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from dayfold.context import Context
from dayfold.mail.models import Message
from dayfold.triage.models import SenderRuleKind
from dayfold.triage.rules import SenderRuleIndex, list_sender_rules

ADDRESS_PATTERNS = (
    re.compile(r"\b\w[\w.+'%-]{0,63}@[\w.-]{0,254}\w"),
    # Chinese and Japanese text has no space around an address, so `\w` would run into it.
    re.compile(r"\b\w[\w.+'%-]{0,63}@[\w.-]{0,254}\w", re.ASCII),
)


class PrivateSenderFilter(SenderRuleIndex):
    def is_private(self, addresses: Iterable[str]) -> bool:
        return any(self.find_rule(address) for address in addresses)

    def is_private_text(self, text: str) -> bool:
        """Return whether `text` names a private address, as a forward or quotation does."""
        return not self.is_empty and any(
            self.is_private(pattern.findall(text)) for pattern in ADDRESS_PATTERNS
        )

    def is_private_message(self, message: Message) -> bool:
        addresses = [*message.participant_addresses, *(entry.address for entry in message.reply_to)]
        texts = (message.subject, message.text, message.quoted_text)
        return self.is_private(addresses) or any(self.is_private_text(text) for text in texts)


async def load_private_sender_filter(context: Context, user_id: UUID) -> PrivateSenderFilter:
    return PrivateSenderFilter(await list_sender_rules(context, user_id, [SenderRuleKind.PRIVATE]))


async def find_private_thread_ids(
    context: Context, private_filter: PrivateSenderFilter, thread_ids: Iterable[UUID]
) -> set[UUID]:
    """Return those of `thread_ids` that contain a private message.

    Text that the AI derived from such a thread before the rule existed may repeat that message.
    """
    if private_filter.is_empty:
        return set()
    messages = await context.session.scalars(
        select(Message).where(Message.thread_id.in_(set(thread_ids)))
    )
    return {message.thread_id for message in messages if private_filter.is_private_message(message)}
