from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dayfold.schemas import ApiModel, ClockTime, RequestModel
from dayfold.users.models import MAX_USER_NAME_LENGTH, Role, Theme

IsoWeekday = Annotated[int, Field(ge=1, le=7)]


class UserResponse(ApiModel):
    id: UUID
    email: str
    name: str
    timezone: str
    work_start: ClockTime
    work_end: ClockTime
    working_days: list[int]
    brief_hour: int
    holiday_region: str | None
    theme: Theme
    team_id: UUID | None
    role: Role
    created_at: datetime


class UpdateUserRequest(RequestModel):
    """An omitted or null field keeps its value, except that a null `holidayRegion` clears it."""

    name: str | None = Field(default=None, max_length=MAX_USER_NAME_LENGTH)
    timezone: str | None = Field(default=None, max_length=64)
    work_start: ClockTime | None = None
    work_end: ClockTime | None = None
    working_days: list[IsoWeekday] | None = Field(default=None, min_length=1, max_length=7)
    brief_hour: int | None = Field(default=None, ge=0, le=23)
    holiday_region: str | None = Field(default=None, max_length=16)
    theme: Theme | None = None


class HolidayRegionResponse(ApiModel):
    code: str
    name: str
    country_name: str


class TimeZoneResponse(ApiModel):
    name: str
    country_name: str | None
    utc_offset_minutes: int
