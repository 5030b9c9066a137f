"""The schema of the data files in content/, and their loaders."""

import datetime
import tomllib
from functools import cache
from pathlib import Path
from typing import Any, Literal

from pydantic import BaseModel, ConfigDict

from dayfold.insights.models import ActionType

CONTENT_DIRECTORY = Path(__file__).parent / "content"
OWNER_KEY = "me"

Weekday = Literal["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"]


class Definition(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True, str_strip_whitespace=True)


class Person(Definition):
    name: str
    address: str
    shares_availability: bool = False

    @property
    def first_name(self) -> str:
        return self.name.partition(" ")[0]


class MessageAge(Definition):
    minutes_ago: int


class MessageDate(Definition):
    day: str
    time: datetime.time


class SampleMessage(Definition):
    sender: str
    to: list[str] = [OWNER_KEY]
    cc: list[str] = []
    subject: str | None = None
    sent: MessageAge | MessageDate
    is_read: bool = True
    text: str
    html_file: str | None = None
    attachments: list[str] = []
    headers: dict[str, str] = {}
    analysis: dict[str, Any] = {}
    draft: str | None = None
    draft_confidence: int = 85
    brief_title: str | None = None


class SampleThread(Definition):
    subject: str
    messages: list[SampleMessage]


class EventDetails(Definition):
    title: str
    start: datetime.time
    end: datetime.time
    organizer: str | None = None
    attendees: list[str] = []
    location: str = ""
    meeting_url: str | None = None


class SampleEvent(EventDetails):
    day: str


class SampleSeries(EventDetails):
    weekdays: list[Weekday]


class SampleAllDayEvent(Definition):
    title: str
    day: str
    is_free: bool = True


class SampleCalendar(Definition):
    events: list[SampleEvent]
    series: list[SampleSeries]
    all_day_events: list[SampleAllDayEvent]


class SampleHistory(Definition):
    """Action counts by user address. Each list ends with the current week."""

    weeks: dict[str, list[dict[ActionType, int]]]


@cache
def load_people() -> dict[str, Person]:
    people = _read_toml(CONTENT_DIRECTORY / "people.toml")
    return {key: Person.model_validate(person) for key, person in people.items()}


def load_threads(dataset_name: str) -> list[SampleThread]:
    return [
        SampleThread.model_validate(thread)
        for path in sorted((CONTENT_DIRECTORY / dataset_name).glob("*_mail.toml"))
        for thread in _read_toml(path)["threads"]
    ]


def load_calendar(dataset_name: str) -> SampleCalendar:
    path = CONTENT_DIRECTORY / dataset_name / "calendar.toml"
    return SampleCalendar.model_validate(_read_toml(path))


def load_history() -> SampleHistory:
    return SampleHistory.model_validate(_read_toml(CONTENT_DIRECTORY / "time_saved.toml"))


def _read_toml(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))
