"""Finds English dates and times in text."""

import re
from datetime import date, time, timedelta

WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
MONTHS = (
    *("january", "february", "march", "april", "may", "june"),
    *("july", "august", "september", "october", "november", "december"),
)
DAY_OFFSETS = {"yesterday": -1, "today": 0, "tonight": 0, "tomorrow": 1}
FRIDAY_INDEX = WEEKDAYS.index("friday")

WEEKDAY = "|".join(WEEKDAYS)
MONTH = "|".join(MONTHS)
DATE_PATTERN = re.compile(
    rf"\b(?:(?P<iso>20\d\d-\d\d-\d\d)"
    rf"|(?:(?:{WEEKDAY}),? )?(?P<day>\d\d?)(?:st|nd|rd|th)? (?P<month>{MONTH})"
    rf"|(?P<weekday>{WEEKDAY})|(?P<relative>{'|'.join(DAY_OFFSETS)})"
    rf"|(?P<week>this|next) week)\b",
    re.IGNORECASE,
)
TIME_PATTERN = re.compile(
    r"\b(?P<hour>[01]?\d|2[0-3])(?=:[0-5]\d| ?[ap]m\b)(?::(?P<minute>\d\d))? ?(?P<period>[ap]m\b)?",
    re.IGNORECASE,
)


def find_date(text: str, reference_date: date) -> date | None:
    """Return the first date in `text`, resolved from `reference_date`."""
    match = DATE_PATTERN.search(text.lower())
    if match is None:
        return None
    if match["relative"]:
        return reference_date + timedelta(days=DAY_OFFSETS[match["relative"]])
    if match["weekday"]:
        day_count = (WEEKDAYS.index(match["weekday"]) - reference_date.weekday()) % 7
        return reference_date + timedelta(days=day_count or 7)
    if match["week"]:
        friday = reference_date + timedelta(days=FRIDAY_INDEX - reference_date.weekday())
        return friday + timedelta(weeks=1) if match["week"] == "next" else friday
    try:
        return _parse_calendar_date(match, reference_date)
    except ValueError:
        return None


def find_time(text: str) -> time | None:
    match = TIME_PATTERN.search(text.lower())
    if match is None:
        return None
    hour = int(match["hour"])
    if match["period"]:
        hour = hour % 12 + (12 if match["period"] == "pm" else 0)
    return time(hour, int(match["minute"] or 0))


def _parse_calendar_date(match: re.Match[str], reference_date: date) -> date:
    if match["iso"]:
        return date.fromisoformat(match["iso"])
    month = MONTHS.index(match["month"]) + 1
    nearest_year = reference_date.year + round((reference_date.month - month) / 12)
    return date(nearest_year, month, int(match["day"]))
