from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dayfold.mail.addresses import Participant
from dayfold.mail.models import Attachment, MessageCategory, MessageNotice, MessageState
from dayfold.schemas import ApiModel, RequestModel, Timestamp

MAX_MESSAGE_ID_COUNT = 5_000

MessageIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_MESSAGE_ID_COUNT)]


class MessageIdsRequest(RequestModel):
    message_ids: MessageIds


class ReadStateRequest(MessageIdsRequest):
    is_read: bool


class ArchiveLowPriorityRequest(RequestModel):
    received_until: Timestamp = Field(
        description="The summary's `latestLowPriorityAt`; threads with later mail stay"
    )
    account_id: UUID | None = None


class ArchiveLowPriorityResponse(ApiModel):
    thread_count: int
    message_ids: list[UUID] = Field(description="Unarchive these to undo")


class SnoozeRequest(RequestModel):
    until: Timestamp
    last_seen_message_id: UUID | None = Field(
        default=None, description="If a later message has arrived, the thread is not snoozed"
    )


class AttachmentLinkResponse(ApiModel):
    url: str
    expires_at: datetime


class MessageResponse(ApiModel):
    id: UUID
    sender_address: str = Field(validation_alias="from", serialization_alias="from")
    sender_name: str = Field(validation_alias="fromName", serialization_alias="fromName")
    to: list[Participant]
    cc: list[Participant]
    subject: str
    snippet: str
    received_at: datetime
    is_outgoing: bool
    is_read: bool
    state: MessageState
    category: MessageCategory
    text: str = Field(description="Without quoted history")
    quoted_text: str
    html: str | None = Field(description="A sanitised fragment; only for designed mail")
    has_remote_images: bool
    attachments: list[Attachment]
    notice: MessageNotice | None
