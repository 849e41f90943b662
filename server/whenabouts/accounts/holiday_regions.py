"""The countries and subdivisions whose public holidays are known."""

from dataclasses import dataclass
from functools import cache

import holidays
import pycountry


@dataclass(frozen=True)
class Region:
    code: str
    """An ISO 3166 code: "US" or "GB-SCT"."""
    name: str
    subdivisions: tuple["Region", ...] = ()


def _list_subdivisions(country_code: str, subdivision_codes: list[str]) -> tuple[Region, ...]:
    regions = (
        Region(subdivision.code, subdivision.name.partition(" [")[0])
        for code in subdivision_codes
        if (subdivision := pycountry.subdivisions.get(code=f"{country_code}-{code}"))
    )
    return tuple(sorted(regions, key=lambda region: region.name))


@cache
def load_holiday_regions() -> list[Region]:
    """Return the countries in name order."""
    regions = (
        Region(
            code,
            getattr(country, "common_name", country.name),
            _list_subdivisions(code, subdivision_codes),
        )
        for code, subdivision_codes in holidays.list_supported_countries(False).items()
        if (country := pycountry.countries.get(alpha_2=code))
    )
    return sorted(regions, key=lambda region: region.name)


def is_holiday_region(code: str) -> bool:
    return any(
        region.code == code
        for country in load_holiday_regions()
        for region in (country, *country.subdivisions)
    )
