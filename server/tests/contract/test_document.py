import pytest

from benchmarks.routes.requests import DOCUMENT, OPERATIONS

# Every pattern without a maxLength has a bounded repetition.
BOUNDING_KEYWORDS = {"maxLength", "enum", "format", "pattern"}


def list_unbounded_strings(node, name=""):
    if isinstance(node, list):
        return [found for child in node for found in list_unbounded_strings(child, name)]
    if not isinstance(node, dict):
        return []
    if "$ref" in node:
        schema = DOCUMENT["components"]["schemas"][node["$ref"].split("/")[-1]]
        return list_unbounded_strings(schema, name)
    if node.get("type") == "string":
        return [] if BOUNDING_KEYWORDS & node.keys() else [name]
    return [
        found
        for key, child in node.items()
        for found in list_unbounded_strings(child, f"{name}/{node.get('name', key)}")
    ]


@pytest.mark.parametrize("operation", OPERATIONS.values(), ids=OPERATIONS)
def test_every_text_field_states_its_maximum_length(operation):
    query = [parameter for parameter in operation["parameters"] if parameter["in"] == "query"]

    assert list_unbounded_strings([query, operation.get("requestBody")]) == []
