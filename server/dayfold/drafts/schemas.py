from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from dayfold.drafts.models import DraftKind, DraftStatus, DraftTone, HoldReason, SendFailureReason
from dayfold.drafts.reply_options import ReplyOptions
from dayfold.mail.addresses import Participant
from dayfold.mail.models import Attachment
from dayfold.schemas import ApiModel, PastedText, RequestModel, Timestamp

MAX_BODY_LENGTH = 50_000
MAX_SUBJECT_LENGTH = 998
MAX_INSTRUCTION_LENGTH = 500
MAX_ADDRESS_LIST_LENGTH = 20_000
# Above the sending limit, so that a reply-all with too many recipients can still be saved.
MAX_SAVED_RECIPIENT_COUNT = 1_000

Instruction = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_INSTRUCTION_LENGTH)
]


class ApprovalMode(StrEnum):
    """What Approve on a row does: send, send without Undo, open the sheet or open the editor."""

    ONE_TAP = "one_tap"
    AUTO_SEND = "auto_send"
    PREVIEW = "preview"
    EDIT = "edit"


class InstructionPreset(StrEnum):
    SHORTER = "shorter"
    FRIENDLIER = "friendlier"
    DECLINE = "decline"


class DraftFields(ApiModel):
    id: UUID
    kind: DraftKind
    status: DraftStatus
    account_id: UUID
    thread_id: UUID | None
    source_message_id: UUID | None
    from_address: str
    to: list[Participant]
    cc: list[Participant]
    reply_options: ReplyOptions | None
    subject: str
    body: str
    forwarded_text: str | None
    attachments: list[Attachment]
    tone: DraftTone | None
    confidence: int | None
    model_version: str | None
    hold_reason: HoldReason | None
    failure_reason: SendFailureReason | None
    can_undo: bool
    send_at: datetime | None
    sent_at: datetime | None
    created_at: datetime
    updated_at: datetime


class DraftResponse(DraftFields):
    placeholders: list[str]
    approval_mode: ApprovalMode | None


class ReplyDefaults(ApiModel):
    """The headers of a hand-written reply, for a thread that has no draft."""

    source_message_id: UUID
    from_address: str
    subject: str
    reply_options: ReplyOptions


class DraftUsageResponse(ApiModel):
    used_count: int
    limit: int | None
    resets_at: datetime


def expand_bare_address(value: object) -> object:
    return {"address": value} if isinstance(value, str) else value


class RecipientInput(RequestModel):
    name: Annotated[str, Field(max_length=1_000)] = ""
    address: Annotated[str, StringConstraints(strip_whitespace=True, to_lower=True, max_length=998)]

    @model_validator(mode="before")
    @classmethod
    def wrap_bare_address(cls, data: Any) -> Any:
        return expand_bare_address(data)


class MessageOrigin(RequestModel):
    kind: Literal["reply", "forward"]
    source_message_id: UUID


class AccountOrigin(RequestModel):
    kind: Literal["new"]
    account_id: UUID


class SaveDraftRequest(RequestModel):
    body: str = Field(max_length=MAX_BODY_LENGTH)
    to: list[RecipientInput] = Field(max_length=MAX_SAVED_RECIPIENT_COUNT)
    cc: list[RecipientInput] = Field(max_length=MAX_SAVED_RECIPIENT_COUNT)
    subject: str | None = Field(
        default=None, max_length=MAX_SUBJECT_LENGTH, description="Ignored for replies."
    )
    origin: MessageOrigin | AccountOrigin | None = Field(
        default=None, description="Creates the draft if no draft has this ID."
    )


class ApproveDraftRequest(SaveDraftRequest):
    last_seen_message_id: UUID | None = None
    approved_at: Timestamp | None = Field(
        default=None, description="When the user tapped, for an action that was queued."
    )
    send_anyway: bool = False


class GenerateReplyRequest(RequestModel):
    kind: Literal["reply", "follow_up"] = "reply"
    instruction: Instruction | None = None


class RegenerateDraftRequest(RequestModel):
    preset: InstructionPreset | None = None
    instruction: Instruction | None = None


class ParseRecipientsRequest(RequestModel):
    text: PastedText = Field(max_length=MAX_ADDRESS_LIST_LENGTH)


class ParsedRecipientsResponse(ApiModel):
    recipients: list[Participant]
    invalid_entries: list[str]
