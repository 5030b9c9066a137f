from typing import Any
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from dayfold.agents.configs import AgentKey
from dayfold.database import Record, define_foreign_key


class AgentSetting(Record):
    """What the user chose for an agent. Without a row, the agent is on with its defaults."""

    __tablename__ = "agent_settings"
    __table_args__ = (UniqueConstraint("user_id", "agent_key"),)

    user_id: Mapped[UUID] = define_foreign_key("users.id")
    agent_key: Mapped[AgentKey]
    enabled: Mapped[bool]
    config: Mapped[dict[str, Any]]
