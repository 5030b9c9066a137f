"""Change notifications, which tell a user's devices what to refetch."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel


class Topic(StrEnum):
    """A group of API resources. Each value is also an OpenAPI tag and a cache tag in the app."""

    ME = "me"
    ACCOUNTS = "accounts"
    SUBSCRIPTION = "subscription"
    TEAM = "team"
    AGENTS = "agents"
    INSIGHTS = "insights"
    INBOX = "inbox"
    THREAD = "thread"
    DRAFTS = "drafts"
    STYLE = "style"
    SENDER_RULES = "senderRules"
    MEMORY = "memory"
    DAY = "day"
    BRIEF = "brief"


class Change(BaseModel, frozen=True):
    topic: Topic
    id: UUID | None


def get_change_channel(key_prefix: str, user_id: UUID) -> str:
    return f"{key_prefix}changes:{user_id}"
