from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from dayfold.accounts.access import PauseReason
from dayfold.accounts.labels import MAX_LABEL_LENGTH
from dayfold.accounts.models import AccountStatus
from dayfold.integrations.providers import Provider
from dayfold.schemas import ApiModel, RequestModel
from dayfold.text import collapse_whitespace


class ImportProgress(ApiModel):
    """`total_count` is 0 until the mailbox has been counted."""

    imported_count: int
    total_count: int


class AccountResponse(ApiModel):
    id: UUID
    provider: Provider
    address: str
    aliases: list[str]
    label: str
    color_index: int
    status: AccountStatus
    pause_reason: PauseReason | None
    is_writable: bool
    last_sync_at: datetime | None
    import_progress: ImportProgress | None = Field(description="Null once the import is complete.")


class BeginAccountAuthorizationRequest(RequestModel):
    provider: Provider
    return_url: str = Field(max_length=2000)
    account_id: UUID | None = Field(default=None, description="The account to reconnect.")


class AccountAuthorizationResponse(ApiModel):
    authorization_url: str


class ConnectAccountRequest(RequestModel):
    code: str = Field(min_length=1, max_length=200)


class RenameAccountRequest(RequestModel):
    label: Annotated[
        str,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_LABEL_LENGTH),
        AfterValidator(collapse_whitespace),
    ]
