"""The scheduling intent and constraints that the AI extracts from one message."""

from datetime import date, datetime, time
from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, WithJsonSchema

# Some AI services reject the `format` keyword, so the description states the format.
IsoDate = Annotated[date, WithJsonSchema({"type": "string", "description": "YYYY-MM-DD"})]
IsoTime = Annotated[time, WithJsonSchema({"type": "string", "description": "HH:MM"})]
IsoDateTime = Annotated[
    datetime, WithJsonSchema({"type": "string", "description": "YYYY-MM-DDTHH:MM"})
]


class MeetingIntent(StrEnum):
    BOOK = "book"
    MOVE = "move"


class MeetingRequest(BaseModel):
    """The sender asks to book or move a meeting, or picks a time that the user offered."""

    model_config = ConfigDict(extra="forbid")

    intent: MeetingIntent
    title: str = Field(description="Short name of the meeting")
    duration_minutes: int | None
    starts: list[IsoDateTime] = Field(
        description="Exact start times that the sender proposes or picks, as written"
    )
    chosen_option: int | None = Field(
        description="1, 2 or 3 if the sender picks an offered time by its position"
    )
    first_date: IsoDate | None = Field(description="First day that suits the sender")
    last_date: IsoDate | None = Field(description="Last day that suits the sender")
    earliest_time: IsoTime | None = Field(description="12:00 for 'afternoon'")
    latest_time: IsoTime | None = Field(description="12:00 for 'morning'")
    time_zone: str | None = Field(description="IANA name, only if the sender states a zone")
    original_date: IsoDate | None = Field(description="Current day of the meeting to move")
