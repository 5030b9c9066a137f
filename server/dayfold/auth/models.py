from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dayfold.database import Base, Record, define_foreign_key
from dayfold.integrations.identity.protocol import IdentityProviderName


class UserSession(Record):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = define_foreign_key("users.id")
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """The latest code that was sent to an address, which need not have an account."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class SocialIdentity(Record):
    __tablename__ = "social_identities"
    __table_args__ = (UniqueConstraint("provider", "subject"),)

    user_id: Mapped[UUID] = define_foreign_key("users.id")
    provider: Mapped[IdentityProviderName]
    subject: Mapped[str]
    encrypted_refresh_token: Mapped[str | None]
