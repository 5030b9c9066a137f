"""Compares England's holidays with the UK government's list.

Usage: python -m dev.check_holidays <lib/data/bank-holidays.json from alphagov/frontend>
"""

import argparse
import json
import sys
from datetime import date
from pathlib import Path

from dayfold.users.holiday_regions import list_holidays
from dayfold.users.models import MONDAY_TO_FRIDAY

REGION_CODE = "GB-ENG"
DIVISION_KEY = "common.nations.england-and-wales_slug"


def _read_bank_holidays(path: Path) -> set[date]:
    division = json.loads(path.read_text(encoding="utf-8"))["divisions"][DIVISION_KEY]
    years = [key for key in division if key.isdigit()]
    return {_parse_british_date(entry["date"]) for year in years for entry in division[year]}


def _parse_british_date(text: str) -> date:
    day, month, year = map(int, text.split("/"))
    return date(year, month, day)


def _format_dates(dates: set[date]) -> str:
    return ", ".join(map(str, sorted(dates))) or "none"


def main() -> int:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("path", type=Path, help="the government's bank-holidays.json")
    expected = _read_bank_holidays(parser.parse_args().path)
    years = {day.year for day in expected}
    actual = {day for year in years for day in list_holidays(REGION_CODE, year)}

    missing = expected - actual
    # For a holiday on a weekend, the government lists only its substitute weekday.
    unexpected = {day for day in actual - expected if day.isoweekday() in MONDAY_TO_FRIDAY}
    print(f"{len(expected & actual)} of {len(expected)} dates match, {min(years)}-{max(years)}")
    print(f"Missing: {_format_dates(missing)}")
    print(f"Unexpected weekdays: {_format_dates(unexpected)}")
    print(f"Additional weekend dates: {_format_dates(actual - expected - unexpected)}")
    return 1 if missing or unexpected else 0


if __name__ == "__main__":
    sys.exit(main())
