"""The Gmail methods that Dayfold calls, each charged to the account's quota before it is sent."""

from base64 import urlsafe_b64encode
from collections.abc import Sequence
from typing import Literal

from dayfold.integrations.google import gmail_wire as wire
from dayfold.integrations.mailbox import MAX_MESSAGE_BYTES
from dayfold.integrations.provider_api import (
    ProviderApi,
    build_path,
    omit_null_values,
    parse_response,
)
from dayfold.integrations.provider_errors import MessageTooLargeError
from dayfold.integrations.quota import QuotaCounter

QUOTA_UNITS_BY_METHOD = {
    "getProfile": 1,
    "settings.sendAs.list": 1,
    "history.list": 2,
    "messages.list": 5,
    "messages.modify": 5,
    "messages.get": 20,
    "messages.get.raw": 60,
    "threads.get": 40,
    "drafts.create": 10,
    "drafts.delete": 10,
    "drafts.get": 20,
    "drafts.send": 100,
}
# Base64 encodes three bytes as four.
MAX_RAW_RESPONSE_BYTES = MAX_MESSAGE_BYTES * 4 // 3
MAX_UPLOAD_BYTES = 35 * 1024 * 1024
HISTORY_PAGE_SIZE = 50


class GmailApi:
    def __init__(
        self,
        api: ProviderApi,
        upload_api: ProviderApi,
        quota_counter: QuotaCounter,
        max_units_per_minute: int,
    ) -> None:
        self._api = api
        self._upload_api = upload_api
        self._quota_counter = quota_counter
        self._max_units_per_minute = max_units_per_minute

    async def fetch_profile(self) -> wire.Profile:
        await self._reserve_quota("getProfile")
        return await self._api.fetch(wire.Profile, "GET", "/profile")

    async def list_send_as(self) -> Sequence[wire.SendAs]:
        await self._reserve_quota("settings.sendAs.list")
        return (await self._api.fetch(wire.SendAsList, "GET", "/settings/sendAs")).send_as

    async def list_history(self, history_id: str, page_token: str | None) -> wire.HistoryList:
        await self._reserve_quota("history.list")
        params = omit_null_values(
            startHistoryId=history_id, maxResults=HISTORY_PAGE_SIZE, pageToken=page_token
        )
        return await self._api.fetch(wire.HistoryList, "GET", "/history", params=params)

    async def list_messages(
        self, labels: list[str], query: str | None, page_size: int, page_token: str | None
    ) -> wire.MessageList:
        await self._reserve_quota("messages.list")
        params = omit_null_values(
            labelIds=labels, q=query, maxResults=page_size, pageToken=page_token
        )
        return await self._api.fetch(wire.MessageList, "GET", "/messages", params=params)

    async def fetch_message(
        self, message_id: str, message_format: Literal["minimal", "metadata"]
    ) -> wire.Message:
        await self._reserve_quota("messages.get")
        path = build_path("messages", message_id)
        return await self._api.fetch(wire.Message, "GET", path, params={"format": message_format})

    async def fetch_raw_message(self, message_id: str) -> wire.Message | None:
        """Return None if the message exceeds `MAX_MESSAGE_BYTES`."""
        await self._reserve_quota("messages.get.raw")
        path = build_path("messages", message_id)
        content = await self._api.send_request(
            "GET", path, MAX_RAW_RESPONSE_BYTES, params={"format": "raw"}
        )
        if len(content) > MAX_RAW_RESPONSE_BYTES:
            return None
        return parse_response(wire.Message, content)

    async def modify_labels(self, message_id: str, presence_by_label: dict[str, bool]) -> None:
        await self._reserve_quota("messages.modify")
        labels = presence_by_label.items()
        body = {
            "addLabelIds": [label for label, is_present in labels if is_present],
            "removeLabelIds": [label for label, is_present in labels if not is_present],
        }
        path = build_path("messages", message_id, "modify")
        await self._api.send_request("POST", path, json=body)

    async def fetch_thread(self, thread_id: str) -> wire.Thread:
        await self._reserve_quota("threads.get")
        path = build_path("threads", thread_id)
        return await self._api.fetch(wire.Thread, "GET", path, params={"format": "minimal"})

    async def create_draft(self, mime: bytes, thread_id: str) -> wire.Draft:
        await self._reserve_quota("drafts.create")
        message = {"raw": urlsafe_b64encode(mime).decode(), "threadId": thread_id}
        return await self._api.fetch(wire.Draft, "POST", "/drafts", json={"message": message})

    async def upload_draft(self, mime: bytes) -> wire.Draft:
        """Create a draft in a new thread through the endpoint that accepts large messages."""
        if len(mime) > MAX_UPLOAD_BYTES:
            raise MessageTooLargeError(f"The message exceeds {MAX_UPLOAD_BYTES} bytes")
        await self._reserve_quota("drafts.create")
        return await self._upload_api.fetch(
            wire.Draft,
            "POST",
            "/drafts",
            params={"uploadType": "media"},
            headers={"Content-Type": "message/rfc822"},
            content=mime,
        )

    async def fetch_draft(self, draft_id: str) -> wire.Draft:
        await self._reserve_quota("drafts.get")
        path = build_path("drafts", draft_id)
        return await self._api.fetch(wire.Draft, "GET", path, params={"format": "minimal"})

    async def send_draft(self, draft_id: str) -> None:
        await self._reserve_quota("drafts.send")
        await self._api.send_request("POST", "/drafts/send", json={"id": draft_id})

    async def delete_draft(self, draft_id: str) -> None:
        await self._reserve_quota("drafts.delete")
        await self._api.send_request("DELETE", build_path("drafts", draft_id))

    async def _reserve_quota(self, method: str) -> None:
        unit_count = QUOTA_UNITS_BY_METHOD[method]
        await self._quota_counter.reserve_units(unit_count, self._max_units_per_minute)
