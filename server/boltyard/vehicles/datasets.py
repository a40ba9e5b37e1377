"""The rows of the bundled vehicle files. data/README.md gives their formats."""

import gzip
import re
from collections import defaultdict
from collections.abc import Iterator
from functools import cache
from sys import intern
from typing import NamedTuple

from boltyard.core.bundled_data import DATA_DIRECTORY

# In "EG/EH/EJ (5th Gen)" and "Mk4 (A4 / Typ 1J)", a code has no lower-case letter but the k of Mk.
CHASSIS_CODE_PATTERN = re.compile(r"\b(?:Mk\d+|[A-Z][A-Z\d]+|\d{3}[A-Z]?)\b")


class Generation(NamedTuple):
    make: str
    # The first name is the model's own, and the others are those of other markets.
    model_names: list[str]
    chassis_codes: list[str]
    first_year: int
    last_year: int | None


class VinPattern(NamedTuple):
    first_year: int
    last_year: int
    pattern: str
    make: str
    model: str


# North American models that the bundled file lacks.
ADDITIONAL_GENERATIONS = [
    Generation("Acura", ["Integra"], ["DA"], 1990, 1993),
    Generation("Acura", ["Integra"], ["DC2", "DC4", "DB8"], 1994, 2001),
    Generation("Acura", ["NSX"], ["NA1", "NA2"], 1991, 2005),
    Generation("Acura", ["RSX"], ["DC5"], 2002, 2006),
    Generation("Nissan", ["240SX"], ["S13"], 1989, 1994),
    Generation("Nissan", ["240SX"], ["S14"], 1995, 1998),
    Generation("Toyota", ["Corolla"], ["AE86"], 1984, 1987),
]


def iterate_rows(file_name: str) -> Iterator[list[str]]:
    with gzip.open(DATA_DIRECTORY / file_name, "rt", encoding="utf-8") as lines:
        for line in lines:
            yield line.rstrip("\r\n").split("\t")


def parse_generation(make: str, model: str, name: str, first: str, last: str) -> Generation:
    # A remark such as "(Minivan)" is not part of the name that an owner uses.
    model_names = re.sub(r" \(.*\)", "", model).split(" / ")
    codes = CHASSIS_CODE_PATTERN.findall(name)
    return Generation(make, model_names, codes, int(first), int(last) if last else None)


def read_generations() -> list[Generation]:
    rows = iterate_rows("vehicle_generations.tsv.gz")
    return [*ADDITIONAL_GENERATIONS, *(parse_generation(*row) for row in rows)]


@cache
def load_vin_patterns() -> dict[str, list[VinPattern]]:
    """The patterns by manufacturer identifier (WMI). Interning shares their repeated texts."""
    patterns = defaultdict(list)
    for wmi, first_year, last_year, pattern, make, model in iterate_rows("vin_patterns.tsv.gz"):
        # The source repeats the make in some model names, such as "Nissan Z".
        texts = pattern, make, model.removeprefix(f"{make} ")
        patterns[wmi].append(VinPattern(int(first_year), int(last_year), *map(intern, texts)))
    return dict(patterns)
