from datetime import datetime, time
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dayfold.database import Record, define_foreign_key

MAX_USER_NAME_LENGTH = 100
MONDAY_TO_FRIDAY = (1, 2, 3, 4, 5)


class Theme(StrEnum):
    LIGHT = "light"
    DARK = "dark"
    SYSTEM = "system"


class Role(StrEnum):
    OWNER = "owner"
    ADMIN = "admin"
    MEMBER = "member"
    INDIVIDUAL = "individual"


class User(Record):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    timezone: Mapped[str]
    work_start: Mapped[time] = mapped_column(default=time(9))
    work_end: Mapped[time] = mapped_column(default=time(17))
    # ISO weekday numbers.
    working_days: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), default=lambda: list(MONDAY_TO_FRIDAY)
    )
    brief_hour: Mapped[int] = mapped_column(default=7)
    holiday_region: Mapped[str | None]
    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)
    team_id: Mapped[UUID | None] = define_foreign_key("teams.id", ondelete="SET NULL")
    role: Mapped[Role] = mapped_column(default=Role.INDIVIDUAL)
    created_at: Mapped[datetime]
    # Set from the deletion request until the erasure job removes the row.
    deleted_at: Mapped[datetime | None]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)
