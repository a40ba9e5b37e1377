"""Forward and reverse geocoding."""

import re
from collections.abc import Iterator

from boltyard.geo import gazetteer
from boltyard.geo.gazetteer import NameMatch
from boltyard.geo.geometry import compute_bounding_box, compute_distance_km
from boltyard.geo.normalization import normalize_place_name
from boltyard.geo.places import Place
from boltyard.geo.schemas import PlaceResponse

MAX_SUGGESTION_COUNT = 8
ZIP_CODE_PATTERN = re.compile(r"(\d{1,5})(?: ?\d{1,4})?")
POSTAL_CODE_PATTERN = re.compile(r"\b\d{4,}\b")
# Ranks "Richmond, CA" in California above any Richmond in Canada, whose country code is CA.
STATE_CODE_FACTOR = 1000
# A nearby town ranks like a distant one that has this many times its population.
NEARBY_FACTOR = 200
NEARBY_RADIUS_KM = 100

# No point on Earth is farther from a town than the last radius.
REVERSE_SEARCH_RADII_KM = (25, 100, 400, 1600, 6400)
MIN_RANKED_POPULATION = 500
POPULATION_EXPONENT = 0.3


def suggest_places(
    query: str, lat: float | None = None, lng: float | None = None
) -> list[PlaceResponse]:
    """Return the best places for a partly typed town or US ZIP code, each with a unique name."""
    suggestions: dict[str, Place] = {}
    for place in find_places(query, lat, lng):
        suggestions.setdefault(format_place_name(place), place)
        if len(suggestions) == MAX_SUGGESTION_COUNT:
            break
    return [
        PlaceResponse(place_name=name, lat=place.lat, lng=place.lng)
        for name, place in suggestions.items()
    ]


def format_place_name(place: Place) -> str:
    """Of the namesakes within a country, all but the largest also name their region."""
    if place.state_code or not place.region:
        return place.short_name
    largest_region = gazetteer.find_region_of_largest_namesake(place)
    return place.short_name if place.region == largest_region else place.long_name


def find_places(query: str, lat: float | None, lng: float | None) -> list[Place]:
    if zip_code_match := ZIP_CODE_PATTERN.fullmatch(normalize_place_name(query)):
        return gazetteer.find_by_postal_code_prefix(zip_code_match[1])
    # Beside a town the postal code is dropped, since that of "80331 München" is not a ZIP code.
    words = normalize_place_name(POSTAL_CODE_PATTERN.sub("", query)).split()
    if not words:
        return []
    prefix = " ".join(words)
    matches = [*gazetteer.find_by_name_prefix(prefix), *find_qualified_names(words)]
    if lat is not None and lng is not None:
        matches += find_nearby_names(prefix, lat, lng)
    return [match.place for match in sorted(matches, reverse=True)]


def find_nearby_names(prefix: str, lat: float, lng: float) -> Iterator[NameMatch]:
    box = compute_bounding_box(lat, lng, NEARBY_RADIUS_KM)
    for score, place in gazetteer.find_nearby_by_name_prefix(prefix, box):
        yield NameMatch(score * NEARBY_FACTOR, place)


def find_qualified_names(words: list[str]) -> Iterator[NameMatch]:
    """Try each split of `words` into a town and its state or country, as in "torrance ca"."""
    for index in range(1, len(words)):
        name, qualifier = " ".join(words[:index]), " ".join(words[index:])
        for score, place in gazetteer.find_by_exact_name(name):
            if words[index] == place.state_code.lower():
                score *= STATE_CODE_FACTOR
            if place.matches_qualifier(qualifier):
                yield NameMatch(score, place)


def reverse_geocode(lat: float, lng: float) -> PlaceResponse:
    """Return the town by which people would describe a point, with the town's coordinates."""
    boxes = (compute_bounding_box(lat, lng, radius_km) for radius_km in REVERSE_SEARCH_RADII_KM)
    towns = next(towns for box in boxes if (towns := gazetteer.find_largest_towns(box)))
    town = min(towns, key=lambda town: compute_weighted_distance(town, lat, lng))
    return PlaceResponse(place_name=format_place_name(town), lat=town.lat, lng=town.lng)


def compute_weighted_distance(town: Place, lat: float, lng: float) -> float:
    """Favor large towns, because the nearest place alone often has an obscure name."""
    weight: float = max(town.population, MIN_RANKED_POPULATION) ** POPULATION_EXPONENT
    return (compute_distance_km(lat, lng, town.lat, town.lng) + 1) / weight
