import pycountry


def find_country_name(country_code: str) -> str | None:
    """Return the English name for an ISO 3166-1 alpha-2 code, or None if it is unassigned."""
    country = pycountry.countries.get(alpha_2=country_code)
    return getattr(country, "common_name", country.name) if country else None
