"""Base classes and field types of API requests and responses."""

import re
from datetime import MAXYEAR, MINYEAR, datetime, time
from typing import Annotated, Any, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    PlainSerializer,
    model_validator,
)
from pydantic.alias_generators import to_camel

from dayfold.text import clean_json_strings

Item = TypeVar("Item")

# Zero-width spaces and direction marks, which contact lists and web pages put around an address.
INVISIBLE_MARK_PATTERN = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]")


def _clean_pasted_text(value: object) -> object:
    return INVISIBLE_MARK_PATTERN.sub("", value).strip() if isinstance(value, str) else value


def _validate_year(value: datetime) -> datetime:
    if not MINYEAR < value.year < MAXYEAR:
        raise ValueError(f"year must be between {MINYEAR + 1} and {MAXYEAR - 1}, got {value.year}")
    return value


def _reject_number(value: object) -> object:
    # Pydantic reads a number as seconds after midnight, so 900 would become 00:15.
    if isinstance(value, int | float):
        raise ValueError(f"time must be a string in the form HH:mm, got {value}")
    return value


def _truncate_to_minute(value: time) -> time:
    return time(value.hour, value.minute)


def _format_clock_time(value: time) -> str:
    return value.strftime("%H:%M")


# PostgreSQL stores times that Python cannot load again, such as year 1 at a positive UTC offset.
Timestamp = Annotated[AwareDatetime, AfterValidator(_validate_year)]
PastedText = Annotated[str, AfterValidator(_clean_pasted_text)]
EmailAddress = Annotated[EmailStr, BeforeValidator(_clean_pasted_text), AfterValidator(str.lower)]
# A local time of day, serialized as HH:mm.
ClockTime = Annotated[
    time,
    BeforeValidator(_reject_number),
    AfterValidator(_truncate_to_minute),
    PlainSerializer(_format_clock_time, when_used="json"),
]


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class RequestModel(ApiModel):
    """A request body, whose strings are safe to store at any depth."""

    @model_validator(mode="before")
    @classmethod
    def clean_strings(cls, data: Any) -> Any:
        try:
            return clean_json_strings(data)
        except RecursionError:
            raise ValueError("The JSON value is nested too deeply") from None


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class ErrorResponse(ApiModel):
    code: str
    message: str
