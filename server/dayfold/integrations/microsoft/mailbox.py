from collections.abc import Container
from contextlib import suppress
from datetime import datetime
from functools import partial

from dayfold.integrations.import_cursor import SENT_QUERY, create_import_cursor, read_import_page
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
from dayfold.integrations.microsoft import delta
from dayfold.integrations.microsoft import mail_wire as wire
from dayfold.integrations.microsoft.drafts import DraftWriter
from dayfold.integrations.microsoft.import_pages import run_import_query
from dayfold.integrations.microsoft.messages import (
    MessageReader,
    build_folder_messages_path,
    build_message_path,
)
from dayfold.integrations.microsoft.odata import (
    Page,
    format_timestamp,
    list_all_items,
    quote_string,
)
from dayfold.integrations.provider_api import ParameterValue, ProviderApi, detect_ambiguous_send
from dayfold.integrations.provider_errors import ProviderNotFoundError

MAX_LIST_PAGE_SIZE = 500
SMTP_ADDRESS_PREFIX = "smtp:"


class GraphMailboxClient:
    """Implements `MailboxClient`."""

    def __init__(self, api: ProviderApi, reader: MessageReader, draft_writer: DraftWriter) -> None:
        self._api = api
        self._reader = reader
        self._draft_writer = draft_writer

    async def fetch_profile(self) -> MailboxProfile:
        user = await self._api.fetch(wire.User, "GET", "/me", params={"$select": wire.USER_FIELDS})
        # /me also succeeds for a user who has no mailbox.
        await self._reader.fetch_folder_id("inbox")
        address = (user.mail or user.user_principal_name).lower()
        proxy_addresses = {
            proxy_address.removeprefix(SMTP_ADDRESS_PREFIX)
            for proxy_address in map(str.lower, user.proxy_addresses)
            if proxy_address.startswith(SMTP_ADDRESS_PREFIX)
        }
        return MailboxProfile(
            provider_user_id=user.id,
            address=address,
            name=user.display_name,
            # Exchange rewrites the sender to the primary address unless the tenant opts out.
            aliases=[],
            receive_only_aliases=sorted(proxy_addresses - {address}),
        )

    async def start_sync(self, since: datetime) -> SyncStart:
        folder_locations = await self._reader.get_folder_locations()
        inbox_link, inbox_count = await delta.fetch_baseline(
            self._api, MessageLocation.INBOX, since
        )
        sent_link, _ = await delta.fetch_baseline(self._api, MessageLocation.SENT, since)
        sent_ids, _ = await run_import_query(self._api, SENT_QUERY)

        links = {MessageLocation.INBOX: inbox_link, MessageLocation.SENT: sent_link}
        sync_cursor = delta.DeltaCursor(links=links, folder_locations=folder_locations)
        return SyncStart(
            sync_cursor=sync_cursor.model_dump_json(),
            import_cursor=create_import_cursor(since),
            import_total_count=inbox_count + len(sent_ids),
        )

    async def list_import_page(self, import_cursor: str) -> ImportPage:
        return await read_import_page(import_cursor, partial(run_import_query, self._api))

    async def list_changes(self, sync_cursor: str) -> ChangePage:
        return await delta.list_changes(self._api, self._reader, sync_cursor)

    async def list_inbox_states(self, since: datetime) -> list[ProviderMessageState]:
        path = build_folder_messages_path(MessageLocation.INBOX)
        return [
            ProviderMessageState(message.id, MessageLocation.INBOX, message.is_read)
            for message in await self._list_messages_since(path, since)
        ]

    async def list_archived_ids(self, thread_ids: Container[str], since: datetime) -> list[str]:
        return [
            message.id
            for message in await self._list_messages_since("/me/messages", since)
            if message.thread_id in thread_ids
            and await self._reader.get_location(message) is MessageLocation.ARCHIVE
        ]

    async def fetch_message_state(self, message_id: str) -> ProviderMessageState:
        return await self._reader.fetch_state(message_id)

    async def fetch_message(self, message_id: str) -> ProviderMessage | None:
        return await self._reader.fetch_message(message_id)

    async def list_thread_message_ids(self, thread_id: str) -> list[str]:
        condition = f"conversationId eq {quote_string(thread_id)}"
        messages = await self._list_messages("/me/messages", condition)
        return [
            message.id
            for message in sorted(messages, key=lambda message: message.received_date_time)
            if await self._reader.get_location(message) is not MessageLocation.DELETED
        ]

    async def update_message(
        self, message_id: str, *, is_archived: bool | None = None, is_read: bool | None = None
    ) -> None:
        with suppress(ProviderNotFoundError):
            if is_read is not None:
                path = build_message_path(message_id)
                await self._api.send_request("PATCH", path, json={"isRead": is_read})
            if is_archived is True:
                await self._move_message(message_id, MessageLocation.INBOX, "archive")
            if is_archived is False:
                await self._move_message(message_id, MessageLocation.ARCHIVE, "inbox")

    async def create_draft(self, message: OutgoingMessage) -> ProviderDraft:
        return await self._draft_writer.create_draft(message)

    async def send_draft(self, draft_id: str) -> None:
        with detect_ambiguous_send():
            await self._api.send_request("POST", build_message_path(draft_id, "send"))

    async def delete_draft(self, draft_id: str) -> None:
        # A draft keeps its immutable ID once sent, and the sent message must not be deleted.
        message = await self._reader.fetch_metadata(draft_id)
        if message is not None and message.is_draft:
            with suppress(ProviderNotFoundError):
                await self._api.send_request("DELETE", build_message_path(draft_id))

    async def inspect_send(
        self, draft: ProviderDraft, *, body: str, attempted_at: datetime
    ) -> SendOutcome:
        # Graph sends asynchronously, so a message that is still a draft may be in transit.
        state = await self._reader.fetch_state(draft.id)
        return SendOutcome.SENT if state.location is MessageLocation.SENT else SendOutcome.UNKNOWN

    async def _list_messages_since(self, path: str, since: datetime) -> list[wire.Message]:
        return await self._list_messages(path, f"receivedDateTime ge {format_timestamp(since)}")

    async def _list_messages(self, path: str, condition: str) -> list[wire.Message]:
        params: dict[str, ParameterValue] = {
            "$select": wire.MESSAGE_FIELDS,
            "$filter": condition,
            "$top": MAX_LIST_PAGE_SIZE,
        }
        messages = await list_all_items(self._api, Page[wire.Message], path, params=params)
        return [message for message in messages if not message.is_draft]

    async def _move_message(
        self, message_id: str, source: MessageLocation, destination_folder_name: str
    ) -> None:
        if (await self._reader.fetch_state(message_id)).location is source:
            body = {"destinationId": destination_folder_name}
            await self._api.send_request("POST", build_message_path(message_id, "move"), json=body)
