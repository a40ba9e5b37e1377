"""A place, and the ways in which people write its name, state and country."""

from typing import NamedTuple

from babel import Locale

from boltyard.geo.normalization import normalize_place_name
from boltyard.geo.state_codes import STATE_CODES_BY_COUNTRY

COUNTRY_NAMES = Locale("en").territories
COUNTRY_ALIASES = {
    "AE": ["UAE"],
    "CZ": ["Czech Republic"],
    "DE": ["Deutschland"],
    "GB": ["UK", "Great Britain"],
    "JP": ["日本"],
    "NL": ["Holland", "The Netherlands"],
    "TR": ["Turkey"],
    "US": ["USA", "United States of America"],
}


class Place(NamedTuple):
    town: str
    region: str
    country_code: str
    lat: float
    lng: float
    population: int

    @property
    def country_name(self) -> str:
        return str(COUNTRY_NAMES[self.country_code])

    @property
    def state_code(self) -> str:
        return STATE_CODES_BY_COUNTRY.get(self.country_code, {}).get(self.region, "")

    @property
    def short_name(self) -> str:
        return f"{self.town}, {self.region if self.state_code else self.country_name}"

    @property
    def long_name(self) -> str:
        return f"{self.town}, {self.region}, {self.country_name}"

    def matches_qualifier(self, qualifier: str) -> bool:
        """Whether `qualifier` begins the region, the country or both, as in "ca usa"."""
        regions = {"", self.region, self.state_code}
        aliases = COUNTRY_ALIASES.get(self.country_code, [])
        countries = {"", self.country_name, self.country_code, *aliases}
        # Spaces are ignored so that "D.C." equals "DC".
        prefix = qualifier.replace(" ", "")
        return any(
            normalize_place_name(f"{region} {country}").replace(" ", "").startswith(prefix)
            for region in regions
            for country in countries
        )
