"""Write the API's OpenAPI document to standard output."""

import json
from typing import Any

from boltyard.core.openapi import spec_tree
from dev.app import app


def build_document() -> dict[str, Any]:
    with app.app_context():
        document: dict[str, Any] = spec_tree.spec
    for path_item in document["paths"].values():
        for operation in path_item.values():
            # SpecTree documents the error format for 422 alone; every error status has it.
            responses = operation["responses"]
            responses["default"] = responses.pop("422") | {"description": "Error"}
    return document


def main() -> None:
    print(json.dumps(build_document(), indent=2, sort_keys=True))


if __name__ == "__main__":
    main()
