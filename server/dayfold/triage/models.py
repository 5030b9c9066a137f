from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from dayfold.database import Record, define_foreign_key


class SenderRuleKind(StrEnum):
    HIGH = "high"
    LOW = "low"
    PRIVATE = "private"


class SenderRule(Record):
    __tablename__ = "sender_rules"
    __table_args__ = (UniqueConstraint("user_id", "pattern", "kind"),)

    user_id: Mapped[UUID] = define_foreign_key("users.id")
    kind: Mapped[SenderRuleKind]
    # A lower-case address, or a domain that also matches its subdomains.
    pattern: Mapped[str]
    # The same with a Punycode domain; headers use either form.
    ascii_pattern: Mapped[str]
    created_at: Mapped[datetime]
