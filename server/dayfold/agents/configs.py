"""The settings of each agent, with their defaults and ranges."""

from datetime import time
from enum import StrEnum
from typing import Any, ClassVar

from pydantic import ConfigDict, Field

from dayfold.schemas import ClockTime, RequestModel

MIN_FOCUS_MINUTES = 30
MAX_FOCUS_MINUTES = 240


class AgentKey(StrEnum):
    TRIAGE = "triage"
    DRAFTING = "drafting"
    SCHEDULER = "scheduler"
    FOLLOW_UP = "followUp"
    FOCUS_PROTECTOR = "focusProtector"


class DraftLength(StrEnum):
    SHORT = "short"
    # As long as the user's own messages.
    USUAL = "usual"
    DETAILED = "detailed"


def _mark_all_fields_required(schema: dict[str, Any]) -> None:
    schema["required"] = list(schema["properties"])


class AgentConfig(RequestModel):
    # A response has every field; the defaults are for users who never changed it.
    model_config = ConfigDict(
        str_strip_whitespace=True, json_schema_extra=_mark_all_fields_required
    )

    key: ClassVar[AgentKey]
    requires_scheduling: ClassVar[bool] = False


class TriageConfig(AgentConfig):
    key = AgentKey.TRIAGE

    priorities: str = Field(default="", max_length=500)


class DraftingConfig(AgentConfig):
    key = AgentKey.DRAFTING

    length: DraftLength = DraftLength.USUAL
    signature: str = Field(default="", max_length=500)
    auto_send: bool = False
    auto_send_threshold: int = Field(default=90, ge=50, le=100)


class SchedulerConfig(AgentConfig):
    key = AgentKey.SCHEDULER
    requires_scheduling = True

    duration_minutes: int = Field(default=30, ge=15, le=240)
    buffer_minutes: int = Field(default=15, ge=0, le=60)
    notice_hours: int = Field(default=2, ge=0, le=72)


class FollowUpConfig(AgentConfig):
    key = AgentKey.FOLLOW_UP

    days_before_follow_up: int = Field(default=3, ge=1, le=30)


class FocusConfig(AgentConfig):
    key = AgentKey.FOCUS_PROTECTOR
    requires_scheduling = True

    focus_start: ClockTime = time(9)
    focus_end: ClockTime = time(13)
    block_minutes: int = Field(default=90, ge=MIN_FOCUS_MINUTES, le=MAX_FOCUS_MINUTES)
    weekly_goal_hours: int = Field(default=6, ge=1, le=40)
