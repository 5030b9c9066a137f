"""Reduces Gmail's history records to one state per changed message."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field

from dayfold.integrations.google import gmail_wire as wire
from dayfold.integrations.google.gmail_api import GmailApi
from dayfold.integrations.mailbox import ChangePage, MessageLocation, ProviderMessageState
from dayfold.integrations.provider_errors import ProviderNotFoundError, SyncCursorExpiredError

TRACKED_LABELS = wire.LOCATION_LABELS | {wire.UNREAD_LABEL}


@dataclass
class MessageHistory:
    changed_labels: set[str] = field(default_factory=set)
    # None when the latest entry holds only the message's ID.
    state: ProviderMessageState | None = None

    def add_entry(self, message: wire.MessageReference, changed_labels: frozenset[str]) -> None:
        self.changed_labels |= changed_labels & TRACKED_LABELS
        self.state = message.convert_to_state() if message.label_ids else None


async def list_changes(api: GmailApi, history_id: str) -> ChangePage:
    page = await _fetch_history_page(api, history_id)
    changes = [
        await _resolve_change(api, message_id, history)
        for message_id, history in _merge_records(page.history).items()
        if history.changed_labels
    ]
    if page.next_page_token is None:
        return ChangePage(changes, page.history_id, has_more=False)
    # The page's own history ID is the mailbox's latest, which would skip the remaining pages.
    return ChangePage(changes, page.history[-1].id, has_more=True)


async def _fetch_history_page(api: GmailApi, history_id: str) -> wire.HistoryList:
    """Return the first page that has records or is the last."""
    try:
        page = await api.list_history(history_id, page_token=None)
        while not page.history and page.next_page_token is not None:
            page = await api.list_history(history_id, page.next_page_token)
    except ProviderNotFoundError as error:
        raise SyncCursorExpiredError(f"startHistoryId={history_id} has expired") from error
    return page


def _merge_records(records: Iterable[wire.HistoryRecord]) -> dict[str, MessageHistory]:
    histories: dict[str, MessageHistory] = defaultdict(MessageHistory)
    for record in records:
        for message in _exclude_drafts(record.messages_added):
            histories[message.id].add_entry(message, TRACKED_LABELS)
        for entry in (*record.labels_added, *record.labels_removed):
            histories[entry.message.id].add_entry(entry.message, entry.label_ids)
        for message in _exclude_drafts(record.messages_deleted):
            state = ProviderMessageState(message.id, MessageLocation.DELETED)
            histories[message.id] = MessageHistory(set(wire.LOCATION_LABELS), state)
    return histories


def _exclude_drafts(entries: Iterable[wire.HistoryEntry]) -> list[wire.MessageReference]:
    return [entry.message for entry in entries if wire.DRAFT_LABEL not in entry.message.label_ids]


async def _resolve_change(
    api: GmailApi, message_id: str, history: MessageHistory
) -> ProviderMessageState:
    state = history.state or await fetch_message_state(api, message_id)
    return ProviderMessageState(
        message_id,
        location=state.location if history.changed_labels & wire.LOCATION_LABELS else None,
        is_read=state.is_read if wire.UNREAD_LABEL in history.changed_labels else None,
    )


async def fetch_message_state(api: GmailApi, message_id: str) -> ProviderMessageState:
    try:
        return (await api.fetch_message(message_id, "minimal")).convert_to_state()
    except ProviderNotFoundError:
        return ProviderMessageState(message_id, MessageLocation.DELETED)
