"""Suggestions for the make and model fields."""

from collections.abc import Iterator
from itertools import chain, islice

from boltyard.vehicles.catalog import CatalogMake, load_catalog
from boltyard.vehicles.names import fetch_name_keys
from boltyard.vehicles.schemas import VehicleSuggestion

MAX_SUGGESTION_COUNT = 60
# One character would match models and chassis codes of nearly every make.
MIN_KEY_LENGTH = 2


def suggest_vehicles(text: str, make_name: str) -> list[VehicleSuggestion]:
    """Without `make_name`, `text` starts a make, a model, or both. It may be a chassis code."""
    keys = fetch_name_keys([text, make_name])
    if keys[make_name]:
        suggestions = iterate_make_matches(load_catalog().get(keys[make_name]), keys[text])
    else:
        suggestions = iterate_catalog_matches(keys[text])
    return list(islice(suggestions, MAX_SUGGESTION_COUNT))


def iterate_make_matches(make: CatalogMake | None, key: str) -> Iterator[VehicleSuggestion]:
    return chain(iterate_models(make, key), iterate_generations(make, key)) if make else iter([])


def iterate_catalog_matches(key: str) -> Iterator[VehicleSuggestion]:
    makes = sorted(load_catalog().values(), key=lambda make: not make.is_common)
    yield from (VehicleSuggestion(make=make.name) for make in makes if make.key.startswith(key))
    if len(key) < MIN_KEY_LENGTH:
        return
    for iterate_matches in (iterate_generations, iterate_models):
        for make in makes:
            yield from iterate_matches(make, key.removeprefix(make.key))


def iterate_models(make: CatalogMake, prefix: str) -> Iterator[VehicleSuggestion]:
    """An exact match is first. The number of generations stands in for popularity."""
    models = [m for m in make.models.values() if any(key.startswith(prefix) for key in m.keys)]
    models.sort(key=lambda model: (prefix not in model.keys, -len(model.generations), model.keys))
    return (VehicleSuggestion(make=make.name, model=model.name) for model in models)


def iterate_generations(make: CatalogMake, key: str) -> Iterator[VehicleSuggestion]:
    for model in make.models.values():
        for generation in model.generations:
            codes = [code for code in generation.chassis_codes if is_code_match(key, code.lower())]
            if codes:
                yield VehicleSuggestion(
                    make=make.name,
                    model=model.name,
                    chassis_code=codes[0],
                    first_year=generation.first_year,
                    last_year=generation.last_year,
                )


def is_code_match(key: str, code: str) -> bool:
    """A full code adds an engine prefix (JZA80 for A80) or a variant digit (EK9 for EK)."""
    if code.isalpha():
        return key == code or (key[:-1] == code and key[-1].isdigit())
    prefix = key.removesuffix(code)
    has_engine_prefix = prefix != key and prefix.isalpha() and len(prefix) == 2
    return key == code or (has_engine_prefix and len(code) > 2 and not code.isdigit())
