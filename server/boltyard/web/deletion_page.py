"""Account deletion in a browser, for a user who has no app or is suspended.

The form carries the password and the server sets no cookie, so it needs no CSRF token.
"""

import math
from http import HTTPStatus

from flask import Response, request

from boltyard.accounts.deletion import delete_account_by_email
from boltyard.accounts.schemas import SignInRequest
from boltyard.core.access import Access
from boltyard.core.errors import ApiError
from boltyard.core.routing import ApiBlueprint
from boltyard.web.pages import render_page

blueprint = ApiBlueprint("deletion_page", __name__)


def describe_error(error: ApiError) -> str:
    if wait_seconds := error.detail.retry_after_seconds:
        return f"Too many tries. Try again in {math.ceil(wait_seconds / 60)} min."
    return (error.detail.fields or {}).get("email", "That e-mail and password don't match.")


@blueprint.errorhandler(ApiError)
def render_refused_form(error: ApiError) -> tuple[Response, HTTPStatus]:
    email = request.form.get("email", "")
    page = render_page("delete_account.html", email=email, error_message=describe_error(error))
    return page, error.status


@blueprint.add_route("GET", "/public/delete-account", access=Access.PUBLIC)
def get_deletion_page() -> Response:
    return render_page("delete_account.html")


@blueprint.add_route("POST", "/public/delete-account", access=Access.PUBLIC)
def submit_deletion_page(form: SignInRequest) -> Response:
    user = delete_account_by_email(form.email, form.password)
    return render_page("account_deleted.html", was_suspended=user.is_suspended)
