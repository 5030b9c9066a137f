"""Reads messages and determines their location from their parent folder."""

import asyncio
import re
from contextlib import suppress

from dayfold.integrations.mailbox import (
    MAX_MESSAGE_BYTES,
    MessageLocation,
    ProviderMessage,
    ProviderMessageState,
)
from dayfold.integrations.microsoft import mail_wire as wire
from dayfold.integrations.provider_api import ProviderApi, build_path
from dayfold.integrations.provider_errors import AccessDeniedError, ProviderNotFoundError

SYNCED_FOLDER_NAMES = {MessageLocation.INBOX: "inbox", MessageLocation.SENT: "sentitems"}
DELETED_FOLDER_NAMES = ("deleteditems", "junkemail", "recoverableitemsdeletions")
MAX_HEADER_BYTES = 256 * 1024
HEADER_END_PATTERN = re.compile(rb"\r?\n\r?\n")


class MessageReader:
    def __init__(
        self, api: ProviderApi, folder_locations: dict[str, MessageLocation] | None
    ) -> None:
        self._api = api
        self._lock = asyncio.Lock()
        self._folder_locations = folder_locations

    async def get_folder_locations(self) -> dict[str, MessageLocation]:
        """Map the IDs of the well-known folders to locations. Any other folder is an archive."""
        async with self._lock:
            if self._folder_locations is None:
                self._folder_locations = await self._fetch_folder_locations()
            return self._folder_locations

    async def get_location(self, message: wire.Message) -> MessageLocation:
        if message.is_draft:
            return MessageLocation.DELETED
        folder_locations = await self.get_folder_locations()
        return folder_locations.get(message.parent_folder_id, MessageLocation.ARCHIVE)

    async def fetch_folder_id(self, folder_name: str) -> str:
        path = build_path("me", "mailFolders", folder_name)
        return (await self._api.fetch(wire.MailFolder, "GET", path)).id

    async def fetch_metadata(self, message_id: str) -> wire.Message | None:
        path = build_message_path(message_id)
        params = {"$select": wire.MESSAGE_FIELDS}
        try:
            return await self._api.fetch(wire.Message, "GET", path, params=params)
        except ProviderNotFoundError:
            return None
        except AccessDeniedError:
            # The message counts as purged only if the rest of the mailbox is readable.
            await self.fetch_folder_id("inbox")
            return None

    async def fetch_state(self, message_id: str) -> ProviderMessageState:
        message = await self.fetch_metadata(message_id)
        if message is None:
            return ProviderMessageState(message_id, MessageLocation.DELETED)
        return ProviderMessageState(message_id, await self.get_location(message), message.is_read)

    async def fetch_message(self, message_id: str) -> ProviderMessage | None:
        message = await self.fetch_metadata(message_id)
        if message is None:
            return None
        location = await self.get_location(message)
        if location is MessageLocation.DELETED:
            return None
        try:
            path = build_message_path(message_id, "$value")
            mime = await self._api.send_request("GET", path, MAX_MESSAGE_BYTES)
        except ProviderNotFoundError:
            return None
        is_truncated = len(mime) > MAX_MESSAGE_BYTES
        return ProviderMessage(
            id=message.id,
            thread_id=message.thread_id,
            received_at=message.received_date_time,
            location=location,
            is_sent=location is MessageLocation.SENT,
            is_read=message.is_read,
            mime=_extract_headers(mime) if is_truncated else mime,
            is_truncated=is_truncated,
        )

    async def _fetch_folder_locations(self) -> dict[str, MessageLocation]:
        folder_locations = {
            await self.fetch_folder_id(folder_name): location
            for location, folder_name in SYNCED_FOLDER_NAMES.items()
        }
        for folder_name in DELETED_FOLDER_NAMES:
            # Exchange creates some well-known folders on first use.
            with suppress(ProviderNotFoundError):
                folder_locations[await self.fetch_folder_id(folder_name)] = MessageLocation.DELETED
        return folder_locations


def build_message_path(message_id: str, *segments: str) -> str:
    return build_path("me", "messages", message_id, *segments)


def build_folder_messages_path(location: MessageLocation) -> str:
    return build_path("me", "mailFolders", SYNCED_FOLDER_NAMES[location], "messages")


def _extract_headers(mime: bytes) -> bytes:
    return HEADER_END_PATTERN.split(mime[:MAX_HEADER_BYTES], maxsplit=1)[0] + b"\r\n\r\n"
