from collections.abc import Container
from contextlib import suppress
from datetime import datetime, timedelta

from dayfold.integrations.google import gmail_history
from dayfold.integrations.google import gmail_wire as wire
from dayfold.integrations.google.gmail_api import GmailApi
from dayfold.integrations.google.mime import build_mime, has_body_text
from dayfold.integrations.import_cursor import (
    SENT_QUERY,
    ImportQuery,
    create_import_cursor,
    read_import_page,
)
from dayfold.integrations.mailbox import (
    ChangePage,
    ImportPage,
    MailboxProfile,
    MessageLocation,
    OutgoingMessage,
    ProviderDraft,
    ProviderMessage,
    ProviderMessageState,
    SendOutcome,
    SyncStart,
)
from dayfold.integrations.provider_api import ProviderApi, detect_ambiguous_send
from dayfold.integrations.provider_errors import ProviderNotFoundError

MAX_LIST_PAGE_SIZE = 500
MAX_CLOCK_SKEW = timedelta(minutes=1)
# Archived mail has no label of its own. A list omits spam and trash by default.
ARCHIVE_QUERY = "-in:inbox -in:sent -in:drafts"
LABELS_BY_LOCATION = {
    MessageLocation.INBOX: wire.INBOX_LABEL,
    MessageLocation.SENT: wire.SENT_LABEL,
}


class GmailClient:
    """Implements `MailboxClient`."""

    def __init__(self, api: GmailApi, userinfo_api: ProviderApi) -> None:
        self._api = api
        self._userinfo_api = userinfo_api

    async def fetch_profile(self) -> MailboxProfile:
        profile = await self._api.fetch_profile()
        user_info = await self._userinfo_api.fetch(wire.UserInfo, "GET", "")
        aliases = [
            send_as.send_as_email.lower()
            for send_as in await self._api.list_send_as()
            if not send_as.is_primary and send_as.verification_status == "accepted"
        ]
        return MailboxProfile(
            provider_user_id=user_info.sub,
            address=profile.email_address.lower(),
            name=user_info.name,
            aliases=aliases,
            receive_only_aliases=[],
        )

    async def start_sync(self, since: datetime) -> SyncStart:
        profile = await self._api.fetch_profile()
        # `resultSizeEstimate` is too inaccurate for a progress bar, and listing IDs is cheap.
        inbox_ids = await self._list_all_ids([wire.INBOX_LABEL], since)
        sent_ids, _ = await self._run_import_query(SENT_QUERY)
        total_count = len(inbox_ids) + len(sent_ids)
        return SyncStart(profile.history_id, create_import_cursor(since), total_count)

    async def list_import_page(self, import_cursor: str) -> ImportPage:
        return await read_import_page(import_cursor, self._run_import_query)

    async def list_changes(self, sync_cursor: str) -> ChangePage:
        return await gmail_history.list_changes(self._api, sync_cursor)

    async def list_inbox_states(self, since: datetime) -> list[ProviderMessageState]:
        inbox_ids = await self._list_all_ids([wire.INBOX_LABEL], since)
        unread_ids = set(await self._list_all_ids([wire.INBOX_LABEL, wire.UNREAD_LABEL], since))
        return [
            ProviderMessageState(message_id, MessageLocation.INBOX, message_id not in unread_ids)
            for message_id in inbox_ids
        ]

    async def list_archived_ids(self, thread_ids: Container[str], since: datetime) -> list[str]:
        messages = await self._list_all_messages([], f"{_format_time_query(since)} {ARCHIVE_QUERY}")
        return [message.id for message in messages if message.thread_id in thread_ids]

    async def fetch_message_state(self, message_id: str) -> ProviderMessageState:
        return await gmail_history.fetch_message_state(self._api, message_id)

    async def fetch_message(self, message_id: str) -> ProviderMessage | None:
        try:
            raw_message = await self._api.fetch_raw_message(message_id)
            message = raw_message or await self._api.fetch_message(message_id, "metadata")
        except ProviderNotFoundError:
            return None
        if message.location is MessageLocation.DELETED:
            return None
        return message.convert_to_message(is_truncated=raw_message is None)

    async def list_thread_message_ids(self, thread_id: str) -> list[str]:
        messages = await self._list_thread_messages(thread_id)
        return [
            message.id for message in messages if message.location is not MessageLocation.DELETED
        ]

    async def update_message(
        self, message_id: str, *, is_archived: bool | None = None, is_read: bool | None = None
    ) -> None:
        # Adding the INBOX label would take a message out of the trash.
        if is_archived is False and await self._is_deleted(message_id):
            return
        presence_by_label = {}
        if is_archived is not None:
            presence_by_label[wire.INBOX_LABEL] = not is_archived
        if is_read is not None:
            presence_by_label[wire.UNREAD_LABEL] = not is_read
        if presence_by_label:
            with suppress(ProviderNotFoundError):
                await self._api.modify_labels(message_id, presence_by_label)

    async def create_draft(self, message: OutgoingMessage) -> ProviderDraft:
        mime = build_mime(message)
        if message.reply_target is None:
            draft = await self._api.upload_draft(mime)
        else:
            draft = await self._api.create_draft(mime, message.reply_target.thread_id)
        return ProviderDraft(draft.id, draft.message.thread_id)

    async def send_draft(self, draft_id: str) -> None:
        with detect_ambiguous_send():
            await self._api.send_draft(draft_id)

    async def delete_draft(self, draft_id: str) -> None:
        # A draft ID can resolve to its sent message, which must not be deleted.
        if wire.DRAFT_LABEL in await self._fetch_draft_labels(draft_id):
            with suppress(ProviderNotFoundError):
                await self._api.delete_draft(draft_id)

    async def inspect_send(
        self, draft: ProviderDraft, *, body: str, attempted_at: datetime
    ) -> SendOutcome:
        labels = await self._fetch_draft_labels(draft.id)
        if wire.SENT_LABEL in labels:
            return SendOutcome.SENT
        if wire.DRAFT_LABEL in labels:
            return SendOutcome.NOT_SENT
        # Gmail replaces the Message-ID, so only the text identifies the sent message.
        for message in await self._list_thread_messages(draft.thread_id):
            is_recent = message.received_at >= attempted_at - MAX_CLOCK_SKEW
            if is_recent and wire.SENT_LABEL in message.label_ids:
                sent_message = await self.fetch_message(message.id)
                if sent_message is not None and has_body_text(sent_message.mime, body):
                    return SendOutcome.SENT
        return SendOutcome.UNKNOWN

    async def _run_import_query(self, query: ImportQuery) -> tuple[list[str], str | None]:
        labels = [LABELS_BY_LOCATION[query.location]]
        time_query = _format_time_query(query.since) if query.since else None
        page = await self._api.list_messages(labels, time_query, query.page_size, query.page_token)
        return [message.id for message in page.messages], page.next_page_token

    async def _list_all_ids(self, labels: list[str], since: datetime) -> list[str]:
        messages = await self._list_all_messages(labels, _format_time_query(since))
        return [message.id for message in messages]

    async def _list_all_messages(self, labels: list[str], query: str) -> list[wire.ListedMessage]:
        messages: list[wire.ListedMessage] = []
        page_token = None
        while True:
            page = await self._api.list_messages(labels, query, MAX_LIST_PAGE_SIZE, page_token)
            messages.extend(page.messages)
            page_token = page.next_page_token
            if page_token is None:
                return messages

    async def _list_thread_messages(self, thread_id: str) -> list[wire.Message]:
        try:
            thread = await self._api.fetch_thread(thread_id)
        except ProviderNotFoundError:
            return []
        return sorted(thread.messages, key=lambda message: message.internal_date)

    async def _fetch_draft_labels(self, draft_id: str) -> frozenset[str]:
        try:
            return (await self._api.fetch_draft(draft_id)).message.label_ids
        except ProviderNotFoundError:
            return frozenset()

    async def _is_deleted(self, message_id: str) -> bool:
        return (await self.fetch_message_state(message_id)).location is MessageLocation.DELETED


def _format_time_query(since: datetime) -> str:
    return f"after:{int(since.timestamp())}"
