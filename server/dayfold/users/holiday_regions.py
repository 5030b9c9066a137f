"""Public holidays by region. A region code is an ISO 3166 code such as `DE` or `GB-ENG`."""

from dataclasses import dataclass
from datetime import date
from functools import cache, lru_cache

import holidays
import pycountry

from dayfold.users.countries import find_country_name
from dayfold.users.errors import InvalidHolidayRegionError


@dataclass(frozen=True)
class HolidayRegion:
    code: str
    name: str
    country_name: str


@cache
def index_holiday_regions() -> dict[str, HolidayRegion]:
    """Return, by code, each region that both the `holidays` package and ISO 3166 define."""
    regions: list[HolidayRegion] = []
    for country_code, subdivisions in holidays.list_supported_countries(False).items():
        country_name = find_country_name(country_code)
        if country_name is None:
            continue
        regions.append(HolidayRegion(country_code, country_name, country_name))
        for subdivision_code in subdivisions:
            code = f"{country_code}-{subdivision_code}"
            if subdivision := pycountry.subdivisions.get(code=code):
                # ISO 3166-2 appends alternative names in brackets: "Wales [Cymru GB-CYM]".
                name = subdivision.name.partition(" [")[0]
                regions.append(HolidayRegion(code, name, country_name))
    return {region.code: region for region in regions}


def normalize_holiday_region(region_code: str) -> str:
    normalized_code = region_code.strip().upper()
    if normalized_code not in index_holiday_regions():
        raise InvalidHolidayRegionError(
            f"holidayRegion must be a supported ISO 3166 code such as GB-ENG, got {region_code!r}"
        )
    return normalized_code


@lru_cache(maxsize=512)
def list_holidays(region_code: str, year: int) -> dict[date, str]:
    country_code, _, subdivision_code = region_code.partition("-")
    calendar = holidays.country_holidays(
        country_code, subdiv=subdivision_code or None, years=year, language="en_US"
    )
    return dict(calendar)


def get_holiday_name(region_code: str | None, day: date) -> str | None:
    if region_code is None:
        return None
    return list_holidays(region_code, day.year).get(day)
