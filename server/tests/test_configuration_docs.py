import re

from pydantic_settings import BaseSettings

from dev.settings import SERVER_DIRECTORY
from tests.test_production import environment, load_entry  # noqa: F401

DOCUMENT_PATH = SERVER_DIRECTORY.parent / "docs" / "configuration.md"


def list_concrete_classes(base):
    """Return the product's subclasses of `base` that no other class of the product extends."""
    subclasses = [cls for cls in base.__subclasses__() if cls.__module__.startswith("boltyard.")]
    return [cls for subclass in subclasses for cls in list_concrete_classes(subclass)] or [base]


def test_the_page_lists_exactly_the_variables_of_the_production_entry():
    load_entry()
    expected_names = {
        f"{settings_type.model_config['env_prefix']}{field_name.upper()}"
        for settings_type in list_concrete_classes(BaseSettings)
        for field_name in settings_type.model_fields
    }

    first_cells = re.findall(r"^\|([^|]+)\|", DOCUMENT_PATH.read_text(), re.MULTILINE)
    documented_names = set(re.findall(r"`(?!AWS_)([A-Z0-9_]+)`", "".join(first_cells)))

    assert documented_names == expected_names
