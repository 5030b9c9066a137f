"""Shorthands for exchanging mail with a correspondent and reading what the assistant made of it."""

from uuid import uuid4

from dev.emulators.mailbox import Folder
from tests.support.api import get_json
from tests.support.home import list_items
from tests.support.messages import build_message

LEE = "Lee Park <lee@example.org>"
KIM = "Kim Lund <kim@example.net>"
BULK_HEADERS = {"List-Unsubscribe": "<mailto:leave@news.example>"}
AUTO_REPLY_HEADERS = {"Auto-Submitted": "auto-replied"}


class Conversation:
    """One thread between the user and `correspondent`. Each message advances the clock a second."""

    def __init__(self, connected_mailbox, subject="Pricing", correspondent=LEE):
        self.thread_id = None
        self._connected_mailbox = connected_mailbox
        self._subject = subject
        self._correspondent = correspondent
        self._last_message_id = None

    async def receive_message(self, text, **fields):
        raw = self._build_message(text, {"sender": self._correspondent} | fields)
        return await self._sync_message(raw, Folder.INBOX)

    async def send_message(self, text, **fields):
        return await self._sync_message(self._build_outgoing_message(text, fields), Folder.SENT)

    def add_received_message(self, text, received_at=None, **fields):
        """Add an incoming message to the provider's mailbox without syncing."""
        raw = self._build_message(text, {"sender": self._correspondent} | fields)
        self._connected_mailbox.mailbox.add_message(raw, received_at=received_at)

    def add_sent_message(self, text, received_at=None, **fields):
        raw = self._build_outgoing_message(text, fields)
        self._connected_mailbox.mailbox.add_message(
            raw, folder=Folder.SENT, received_at=received_at
        )

    async def get_thread(self):
        response = await self._connected_mailbox.client.get(f"/threads/{self.thread_id}")
        return response.raise_for_status().json()

    async def _sync_message(self, raw, folder):
        message = await self._connected_mailbox.receive_message(raw, folder=folder)
        self.thread_id = str(message.thread_id)
        return message

    def _build_outgoing_message(self, text, fields):
        envelope = {"sender": "Mia Berg <mia@example.com>", "to": self._correspondent}
        return self._build_message(text, envelope | fields)

    def _build_message(self, text, fields):
        self._connected_mailbox.context.runtime.clock.advance(seconds=1)
        parent_id, self._last_message_id = self._last_message_id, f"<{uuid4().hex}@example.org>"
        return build_message(
            subject=f"Re: {self._subject}" if parent_id else self._subject,
            text=text,
            message_id=self._last_message_id,
            in_reply_to=parent_id,
            **fields,
        )


async def list_rankings(client):
    rows = await list_items(client)
    return [(row["rankingStatus"], row["priority"]) for row in rows]


async def list_commitments(client, address="lee@example.org"):
    return (await get_json(client, f"/people/{address}"))["commitments"]
