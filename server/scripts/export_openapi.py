"""Write the API's OpenAPI document to standard output."""

import json
from typing import Any

from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from boltyard.accounts.sockets import SocketHandshake
from boltyard.chat.requests import ConversationReadPayload, MessageSendPayload, TypingPayload
from boltyard.chat.schemas import ConversationReadEvent, MessageAck, TypingEvent
from boltyard.core.openapi import spec_tree
from dev.app import app

# The socket payloads that no route uses.
SOCKET_MODELS: list[tuple[type[BaseModel], JsonSchemaMode]] = [
    (SocketHandshake, "validation"),
    (MessageSendPayload, "validation"),
    (ConversationReadPayload, "validation"),
    (TypingPayload, "validation"),
    (MessageAck, "serialization"),
    (ConversationReadEvent, "serialization"),
    (TypingEvent, "serialization"),
]
# The blueprints that answer some errors with a web page.
PAGE_TAGS = ["web", "deletion_page"]


def build_socket_schemas() -> dict[str, Any]:
    _, schema = models_json_schema(SOCKET_MODELS, ref_template="#/components/schemas/{model}")
    schemas: dict[str, Any] = schema["$defs"]
    return schemas


def build_document() -> dict[str, Any]:
    with app.app_context():
        document: dict[str, Any] = spec_tree.spec
    for path_item in document["paths"].values():
        for operation in path_item.values():
            # SpecTree documents the error format for 422 alone; every error status has it.
            responses = operation["responses"]
            responses["default"] = responses.pop("422") | {"description": "Error"}
            if operation["tags"][0] in PAGE_TAGS:
                responses["default"]["content"]["text/html"] = {}
    components = document["components"]
    components["schemas"] = build_socket_schemas() | components["schemas"]
    return document


def main() -> None:
    print(json.dumps(build_document(), indent=2, sort_keys=True))


if __name__ == "__main__":
    main()
