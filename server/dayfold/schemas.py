"""Base classes and field types of API requests and responses."""

from datetime import MAXYEAR, MINYEAR, datetime, time
from typing import Annotated, Any, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    PlainSerializer,
    model_validator,
)
from pydantic.alias_generators import to_camel

from dayfold.text import clean_json_strings

Item = TypeVar("Item")


def _validate_year(value: datetime) -> datetime:
    if not MINYEAR < value.year < MAXYEAR:
        raise ValueError(f"year must be between {MINYEAR + 1} and {MAXYEAR - 1}, got {value.year}")
    return value


def _truncate_to_minute(value: time) -> time:
    return time(value.hour, value.minute)


def _format_clock_time(value: time) -> str:
    return value.strftime("%H:%M")


# PostgreSQL stores times that Python cannot load again, such as year 1 at a positive UTC offset.
Timestamp = Annotated[AwareDatetime, AfterValidator(_validate_year)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
# A local time of day, serialized as HH:mm.
ClockTime = Annotated[
    time, AfterValidator(_truncate_to_minute), PlainSerializer(_format_clock_time, when_used="json")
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
