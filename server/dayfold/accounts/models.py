from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dayfold.database import Record, define_foreign_key
from dayfold.integrations.providers import Provider


class AccountStatus(StrEnum):
    CONNECTED = "connected"
    # The refresh token is permanently invalid.
    EXPIRED = "expired"
    # The user withdrew a required scope.
    REVOKED = "revoked"
    # The provider account has no usable mailbox, or keeps refusing access to it.
    ERROR = "error"


class MailAccount(Record):
    __tablename__ = "mail_accounts"
    __table_args__ = (UniqueConstraint("provider", "provider_user_id", "user_id"),)

    user_id: Mapped[UUID] = define_foreign_key("users.id")
    provider: Mapped[Provider]
    provider_user_id: Mapped[str]
    address: Mapped[str]
    aliases: Mapped[list[str]] = mapped_column(default=list)
    receive_only_aliases: Mapped[list[str]] = mapped_column(default=list)
    label: Mapped[str]
    color_index: Mapped[int]
    status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.CONNECTED)
    # The account that the user chose to keep active when the tier allows fewer than exist.
    is_preferred: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    # When the user agreed to AI processing of this mailbox, and the service named to them.
    ai_consent_at: Mapped[datetime]
    ai_consent_service: Mapped[str]

    last_sync_at: Mapped[datetime | None]
    sync_cursor: Mapped[str | None]
    sync_lease_id: Mapped[UUID | None]
    sync_lease_expires_at: Mapped[datetime | None]
    is_sync_requested: Mapped[bool] = mapped_column(default=False)
    sync_retry_at: Mapped[datetime | None]
    import_cursor: Mapped[str | None]
    import_total_count: Mapped[int] = mapped_column(default=0)
    imported_count: Mapped[int] = mapped_column(default=0)
    import_completed_at: Mapped[datetime | None]
    calendar_synced_at: Mapped[datetime | None]

    @property
    def receiving_addresses(self) -> list[str]:
        return [self.address, *self.aliases, *self.receive_only_aliases]


class OAuthGrant(Record):
    """An account's tokens. Reconnecting replaces the row, so `id` identifies one consent."""

    __tablename__ = "oauth_grants"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("mail_accounts.id", ondelete="CASCADE"), unique=True
    )
    scopes: Mapped[list[str]]
    encrypted_refresh_token: Mapped[str]
    encrypted_access_token: Mapped[str]
    access_token_expires_at: Mapped[datetime]
