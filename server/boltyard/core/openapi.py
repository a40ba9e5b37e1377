"""The SpecTree instance that validates requests and builds the OpenAPI document."""

from typing import Any

from flask import Request
from pydantic import BaseModel, ValidationError
from spectree import SpecTree
from spectree.plugins.base import Context
from spectree.plugins.flask_plugin import FlaskPlugin

from boltyard.core.errors import ErrorResponse, convert_validation_error

BEARER_SCHEME_NAME = "bearerToken"
# The app's MAX_CONTENT_LENGTH is sized for photo uploads; other bodies have this lower limit.
MAX_JSON_BYTE_COUNT = 128 * 1024

OptionalModel = type[BaseModel] | None


def parse_query(request: Request, model: type[BaseModel]) -> BaseModel:
    return model.model_validate(request.args.to_dict(), by_name=False)


def parse_json(request: Request, model: type[BaseModel]) -> BaseModel:
    request.max_content_length = MAX_JSON_BYTE_COUNT
    return model.model_validate_json(request.get_data() or b"{}", by_name=False)


def parse_form(request: Request, model: type[BaseModel]) -> BaseModel:
    if request.mimetype != "multipart/form-data":
        request.max_content_length = MAX_JSON_BYTE_COUNT
    return model.model_validate(request.form.to_dict() | request.files.to_dict(), by_name=False)


class RequiredBodyPlugin(FlaskPlugin):
    """FlaskPlugin skips the body of a DELETE or of another content type; this always parses it."""

    def request_validation(
        self,
        request: Any,
        query: OptionalModel,
        json: OptionalModel,
        form: OptionalModel,
        headers: OptionalModel,  # noqa: ARG002
        cookies: OptionalModel,  # noqa: ARG002
    ) -> None:
        try:
            request.context = Context(
                query=query and parse_query(request, query),
                json=json and parse_json(request, json),
                form=form and parse_form(request, form),
                headers=None,
                cookies=None,
            )
        except ValidationError as error:
            raise convert_validation_error(error) from error


spec_tree = SpecTree(
    backend=RequiredBodyPlugin,
    title="Boltyard API",
    version="1",
    mode="strict",
    annotations=True,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[{"name": BEARER_SCHEME_NAME, "data": {"type": "http", "scheme": "bearer"}}],
)
