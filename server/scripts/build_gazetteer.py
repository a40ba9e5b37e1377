"""Index places.tsv.gz and postal_codes_us.tsv.gz into gazetteer.sqlite."""

import sqlite3

from boltyard.core.bundled_data import DATA_DIRECTORY
from boltyard.geo.gazetteer import GAZETTEER_PATH
from boltyard.geo.normalization import normalize_place_name
from boltyard.geo.state_codes import STATE_CODES_BY_COUNTRY
from scripts.data_files import create_sqlite_file, read_compressed_tsv

SCHEMA = """
    CREATE TABLE places (
        id INTEGER PRIMARY KEY, town TEXT, region TEXT, country_code TEXT,
        lat REAL, lng REAL, population INTEGER, is_district INTEGER
    );
    CREATE INDEX places_by_position ON places (lat, lng);
    CREATE TABLE names (
        name TEXT, place_id INTEGER, weight INTEGER, PRIMARY KEY (name, place_id)
    ) WITHOUT ROWID;
    CREATE TABLE postal_codes (
        code TEXT PRIMARY KEY, town TEXT, region TEXT, lat REAL, lng REAL
    ) WITHOUT ROWID;
"""
DISTRICT_FEATURE_CODE = "PPLX"
# GeoNames gives many villages a population of 0.
MIN_WEIGHT = 100
# Alternate names include airport codes: at full weight, "los" would suggest Lagos first.
ALTERNATE_NAME_DIVISOR = 50


def insert_place(connection: sqlite3.Connection, place_id: int, row: list[str]) -> None:
    town, region, country_code, lat, lng, population, feature_code, alternate_names = row
    is_district = feature_code == DISTRICT_FEATURE_CODE
    # The app shows the text before the first comma of a place name as the town.
    display_name = town.partition(",")[0]
    connection.execute(
        "INSERT INTO places VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
        (place_id, display_name, region, country_code, lat, lng, population, is_district),
    )
    weights = compute_name_weights(town, alternate_names.split("|"), int(population))
    connection.executemany(
        "INSERT INTO names VALUES (?, ?, ?)",
        [(name, place_id, weight) for name, weight in weights.items() if name],
    )


def compute_name_weights(town: str, alternate_names: list[str], population: int) -> dict[str, int]:
    weight = max(population, MIN_WEIGHT)
    names = map(normalize_place_name, alternate_names)
    alternate_weights = dict.fromkeys(names, weight // ALTERNATE_NAME_DIVISOR)
    return alternate_weights | {normalize_place_name(town): weight}


def insert_postal_codes(connection: sqlite3.Connection) -> None:
    """Skip the codes outside the states, such as those of military post offices."""
    states = {code: state for state, code in STATE_CODES_BY_COUNTRY["US"].items()}
    rows = read_compressed_tsv(DATA_DIRECTORY / "postal_codes_us.tsv.gz")
    connection.executemany(
        "INSERT INTO postal_codes VALUES (?, ?, ?, ?, ?)",
        [
            (code, town, states[state_code], lat, lng)
            for code, town, state_code, lat, lng in rows
            if state_code in states
        ],
    )


def build_gazetteer() -> None:
    with create_sqlite_file(GAZETTEER_PATH, SCHEMA) as connection:
        for place_id, row in enumerate(read_compressed_tsv(DATA_DIRECTORY / "places.tsv.gz")):
            insert_place(connection, place_id, row)
        insert_postal_codes(connection)


if __name__ == "__main__":
    build_gazetteer()
