from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dayfold.database import Record


class PendingDownload(Record):
    """A message to read from the provider. It is committed with the cursor that listed it."""

    __tablename__ = "pending_downloads"
    __table_args__ = (
        UniqueConstraint("account_id", "provider_message_id"),
        Index(None, "account_id", "sequence_number"),
    )

    account_id: Mapped[UUID] = mapped_column(ForeignKey("mail_accounts.id", ondelete="CASCADE"))
    provider_message_id: Mapped[str]
    # The highest is downloaded first, so new mail precedes a backlog.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    is_import: Mapped[bool]
    attempt_count: Mapped[int] = mapped_column(default=0)
    retry_at: Mapped[datetime | None]
