"""The countries and subdivisions whose public holidays are known."""

import unicodedata
from collections.abc import Iterable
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


def _sort_by_name(regions: Iterable[Region]) -> tuple[Region, ...]:
    """Decomposition sorts "Åland" under A."""
    return tuple(sorted(regions, key=lambda region: unicodedata.normalize("NFD", region.name)))


@cache
def load_holiday_regions() -> tuple[Region, ...]:
    """Return the countries in name order."""
    # ISO appends the name in a second language: "Wales [Cymru GB-CYM]".
    subdivisions_by_code = {
        subdivision.code: Region(subdivision.code, subdivision.name.partition(" [")[0])
        for subdivision in pycountry.subdivisions
    }
    countries = []
    for code, suffixes in holidays.list_supported_countries(include_aliases=False).items():
        if country := pycountry.countries.get(alpha_2=code):
            subdivisions = (subdivisions_by_code.get(f"{code}-{suffix}") for suffix in suffixes)
            name = getattr(country, "common_name", country.name)
            countries.append(Region(code, name, _sort_by_name(filter(None, subdivisions))))
    return _sort_by_name(countries)


def is_holiday_region(code: str) -> bool:
    return any(
        region.code == code
        for country in load_holiday_regions()
        for region in (country, *country.subdivisions)
    )
