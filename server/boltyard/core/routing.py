"""Route declaration: one decorator states the method, path, access level and success status."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from types import NoneType
from typing import Any, TypeVar, get_type_hints

import spectree
from flask import Blueprint, Response
from pydantic import BaseModel
from pydantic.alias_generators import to_camel

from boltyard.core.access import Access, require_access
from boltyard.core.openapi import BEARER_SCHEME_NAME, spec_tree

View = TypeVar("View", bound=Callable[..., BaseModel | Response | None])


def describe_responses(return_type: type, status: HTTPStatus) -> spectree.Response:
    success_status = HTTPStatus.NO_CONTENT if return_type is NoneType else status
    model = return_type if issubclass(return_type, BaseModel) else None
    return spectree.Response(**{f"HTTP_{success_status}": model})


def add_status(view: Callable[..., Any], status: HTTPStatus) -> Callable[..., Any]:
    @wraps(view)
    def call_view(**arguments: Any) -> Any:
        result = view(**arguments)
        return ("", HTTPStatus.NO_CONTENT) if result is None else (result, status)

    return call_view


def add_access_check(view: Callable[..., Any], access: Access) -> Callable[..., Any]:
    @wraps(view)
    def call_view(**arguments: Any) -> Any:
        require_access(access)
        return view(**arguments)

    return call_view


class ApiBlueprint(Blueprint):
    def add_route(
        self,
        method: str,
        path: str,
        access: Access = Access.SIGNED_IN,
        status: HTTPStatus = HTTPStatus.OK,
    ) -> Callable[[View], View]:
        """Register a view. Access is checked first, then the input is validated.

        The view's `query`, `json` and `form` parameters receive the models that annotate them.
        It returns a ResponseModel, None for 204, or a Response for content other than JSON.
        """

        def register_view(view: View) -> View:
            validate = spec_tree.validate(
                resp=describe_responses(get_type_hints(view)["return"], status),
                operation_id=to_camel(view.__name__),
                tags=[self.name],
                security={} if access is Access.PUBLIC else {BEARER_SCHEME_NAME: []},
            )
            handler = add_access_check(validate(add_status(view, status)), access)
            self.add_url_rule(path, view_func=handler, methods=[method])
            return view

        return register_view
