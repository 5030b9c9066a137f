from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from dayfold.database import Record, define_foreign_key


class UserSession(Record):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = define_foreign_key("users.id")
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
