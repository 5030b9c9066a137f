from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayfold.database import PydanticJson, Record, define_foreign_key
from dayfold.integrations.providers import Provider
from dayfold.users.models import User

DEFAULT_RETENTION_DAYS = 365


class TeamPolicies(BaseModel, frozen=True):
    """The defaults apply to a new team and to a user without a team."""

    auto_send_allowed: bool = True
    providers: tuple[Provider, ...] = tuple(Provider)
    retention_days: int = DEFAULT_RETENTION_DAYS


class Team(Record):
    __tablename__ = "teams"

    name: Mapped[str]
    policies: Mapped[TeamPolicies] = mapped_column(
        PydanticJson(TeamPolicies), default=TeamPolicies()
    )


class TeamInvitation(Record):
    """A pending invitation. The invitee need not have an account yet."""

    __tablename__ = "team_invitations"
    __table_args__ = (UniqueConstraint("team_id", "email"),)

    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id", ondelete="CASCADE"))
    inviter_id: Mapped[UUID | None] = define_foreign_key("users.id", ondelete="SET NULL")
    email: Mapped[str] = mapped_column(index=True)
    invited_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    team: Mapped[Team] = relationship(lazy="raise")
    inviter: Mapped[User | None] = relationship(lazy="raise")
