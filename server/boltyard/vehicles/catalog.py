"""The known makes and models, by normalized name. They suggest a name and never reject one."""

from dataclasses import dataclass, field
from functools import cache

from boltyard.vehicles.datasets import Generation, load_vin_patterns, read_generations
from boltyard.vehicles.names import fetch_name_keys


@dataclass
class CatalogModel:
    name: str
    # The normalized name, then the normalized names of other markets.
    keys: list[str]
    generations: list[Generation] = field(default_factory=list)


@dataclass
class CatalogMake:
    name: str
    key: str
    models: dict[str, CatalogModel] = field(default_factory=dict)

    @property
    def is_common(self) -> bool:
        """The VIN file alone also lists hundreds of truck and coach builders."""
        return any(model.generations for model in self.models.values())

    def find_model(self, key: str) -> CatalogModel | None:
        renamed_models = (model for model in self.models.values() if key in model.keys)
        return self.models.get(key) or next(renamed_models, None)


@cache
def load_catalog() -> dict[str, CatalogMake]:
    generations = read_generations()
    vin_names = {(row.make, row.model) for rows in load_vin_patterns().values() for row in rows}
    rows = [(row.make, *row.model_names) for row in generations] + sorted(vin_names)
    keys = fetch_name_keys({name for row in rows for name in row})
    makes: dict[str, CatalogMake] = {}
    for make_name, model_name, *aliases in rows:
        make = makes.setdefault(keys[make_name], CatalogMake(make_name, keys[make_name]))
        model_keys = [keys[name] for name in (model_name, *aliases)]
        make.models.setdefault(keys[model_name], CatalogModel(model_name, model_keys))
    for row in generations:
        makes[keys[row.make]].models[keys[row.model_names[0]]].generations.append(row)
    return dict(sorted(makes.items()))


def resolve_names(names: list[tuple[str, str]]) -> list[tuple[str, str]]:
    """Give each (make, model) the catalog's spelling. An unknown name stays as it is."""
    keys = fetch_name_keys(name for pair in names for name in pair)
    resolved_names = []
    for make_name, model_name in names:
        make = load_catalog().get(keys[make_name])
        model = make.find_model(keys[model_name]) if make else None
        resolved_names.append(
            (make.name if make else make_name, model.name if model else model_name)
        )
    return resolved_names
