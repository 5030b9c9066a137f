from functools import cache
from importlib.resources import files
from zoneinfo import available_timezones

from dayfold.users.countries import find_country_name
from dayfold.users.errors import InvalidTimeZoneError


@cache
def _index_time_zones_by_lowercase_name() -> dict[str, str]:
    return {name.lower(): name for name in available_timezones() - {"localtime", "Factory"}}


def normalize_time_zone(name: str) -> str:
    """Return the IANA spelling of `name`, or raise `InvalidTimeZoneError`."""
    time_zone = _index_time_zones_by_lowercase_name().get(name.strip().lower().replace(" ", "_"))
    if time_zone is None:
        raise InvalidTimeZoneError(f"timezone must be an IANA time zone name, got {name!r}")
    return time_zone


@cache
def index_country_names_by_time_zone() -> dict[str, str | None]:
    """Cover UTC and the zones of IANA's `zone.tab`, which omits obsolete aliases."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8").splitlines()
    rows = [line.split("\t") for line in lines if not line.startswith("#")]
    country_names = {name: find_country_name(country_code) for country_code, _, name, *_ in rows}
    return {**country_names, "UTC": None}
