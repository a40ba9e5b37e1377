"""VIN decoding from the bundled NHTSA patterns. A VIN is never stored, logged or echoed."""

import re
import unicodedata
from fnmatch import fnmatchcase

from boltyard.vehicles.catalog import resolve_names
from boltyard.vehicles.datasets import VinPattern, load_vin_patterns
from boltyard.vehicles.schemas import DecodedVin

VIN_LENGTH = 17
# A VIN has no I, O or Q, so these are misread digits.
MISREAD_LETTERS = str.maketrans("IOQ", "100")
# Position 10. The sequence started in 1980 and repeats every 30 years.
YEAR_CODES = "ABCDEFGHJKLMNPRSTVWXY123456789"
FIRST_CODED_YEAR = 1980
# 49 CFR 565.15. Other regions use position 9 freely.
NORTH_AMERICAN_PREFIXES = ("1", "2", "3", "4", "5")
LETTER_VALUES = str.maketrans("ABCDEFGHJKLMNPRSTUVWXYZ", "12345678123457923456789")
POSITION_WEIGHTS = (8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2)


def normalize_vin(text: str) -> str:
    """Raise ValueError, with a message for the user, if `text` is not a VIN."""
    vin = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", text)).upper()
    vin = vin.translate(MISREAD_LETTERS)
    if not re.fullmatch("[A-Z0-9]*", vin):
        raise ValueError("A VIN has only letters and digits")
    if len(vin) != VIN_LENGTH:
        raise ValueError(f"A VIN has {VIN_LENGTH} characters, and this has {len(vin)}")
    if vin.startswith(NORTH_AMERICAN_PREFIXES) and vin[8] != compute_check_digit(vin):
        raise ValueError("This VIN has a typo. Check each character")
    return vin


def compute_check_digit(vin: str) -> str:
    values = map(int, vin.translate(LETTER_VALUES))
    total = sum(value * weight for value, weight in zip(values, POSITION_WEIGHTS, strict=True))
    return "0123456789X"[total % 11]


def list_model_years(vin: str) -> list[int]:
    """The likelier year is first: since 2010, position 7 of a car's VIN is a letter."""
    if vin[9] not in YEAR_CODES:
        return []
    year = FIRST_CODED_YEAR + YEAR_CODES.index(vin[9])
    return sorted([year, year + len(YEAR_CODES)], reverse=vin[6].isalpha())


def list_manufacturer_patterns(vin: str) -> list[VinPattern]:
    """A small manufacturer's identifier continues in positions 12 to 14."""
    patterns = load_vin_patterns()
    return patterns.get(vin[:3] + vin[11:14]) or patterns.get(vin[:3], [])


def find_pattern(vin: str, year: int) -> VinPattern | None:
    """Return the matching pattern that constrains the most positions."""
    descriptor = f"{vin[3:8]}|{vin[9:]}"
    matches = [
        row
        for row in list_manufacturer_patterns(vin)
        if row.first_year <= year <= row.last_year
        and fnmatchcase(descriptor, row.pattern.replace("*", "?") + "*")
    ]
    return max(matches, key=count_constrained_positions, default=None)


def count_constrained_positions(row: VinPattern) -> int:
    return len(re.findall(r"\[.*?\]|[A-Z0-9]", row.pattern))


def decode_vin(vin: str, max_year: int) -> DecodedVin:
    for year in list_model_years(vin):
        if year <= max_year and (row := find_pattern(vin, year)):
            [(make, model)] = resolve_names([(row.make, row.model)])
            return DecodedVin(year=year, make=make, model=model)
    makes = {row.make for row in list_manufacturer_patterns(vin)}
    return DecodedVin(make=makes.pop() if len(makes) == 1 else None)
