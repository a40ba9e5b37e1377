"""The pages that browsers and the social networks' crawlers read."""

import uuid
from http import HTTPStatus

from flask import Response

from boltyard.chat.access import parse_conversation_id
from boltyard.core.access import Access
from boltyard.core.errors import NotFoundError
from boltyard.core.routing import ApiBlueprint
from boltyard.legal.service import load_documents
from boltyard.listings.service import load_listing
from boltyard.web import app_links
from boltyard.web.listing_page import render_listing_page
from boltyard.web.pages import render_page

STATIC_MAX_AGE_SECONDS = 24 * 60 * 60


class WebBlueprint(ApiBlueprint):
    def get_send_file_max_age(self, filename: str | None) -> int:  # noqa: ARG002
        return STATIC_MAX_AGE_SECONDS


blueprint = WebBlueprint("web", __name__, template_folder="templates", static_folder="static")


@blueprint.errorhandler(NotFoundError)
def render_unavailable_page(_error: NotFoundError) -> tuple[Response, HTTPStatus]:
    """A hidden, a deleted and an unknown listing get the same response."""
    return render_page("unavailable.html"), HTTPStatus.NOT_FOUND


@blueprint.add_route("GET", "/public/listings/<listing_id>", access=Access.PUBLIC)
def get_listing_page(listing_id: str) -> Response:
    """Accepts any text as the id, so that a truncated link gets a page instead of JSON."""
    try:
        parsed_id = uuid.UUID(listing_id)
    except ValueError as error:
        raise NotFoundError("Listing", listing_id) from error
    return render_listing_page(load_listing(parsed_id, user=None))


@blueprint.add_route("GET", "/public/conversations/<conversation_id>", access=Access.PUBLIC)
def get_conversation_page(conversation_id: str) -> Response:
    """Only points to the app, and does not tell whether the conversation exists."""
    app_url = app_links.build_app_url(f"conversations/{parse_conversation_id(conversation_id)}")
    return render_page("conversation.html", app_url=app_url)


@blueprint.add_route("GET", "/legal/<any(terms, privacy):document_name>", access=Access.PUBLIC)
def get_legal_page(document_name: str) -> Response:
    return render_page("legal.html", document=getattr(load_documents(), document_name))


@blueprint.add_route("GET", "/.well-known/apple-app-site-association", access=Access.PUBLIC)
def get_apple_app_site_association() -> Response:
    return app_links.build_apple_association()


@blueprint.add_route("GET", "/.well-known/assetlinks.json", access=Access.PUBLIC)
def get_android_asset_links() -> Response:
    return app_links.build_android_asset_links()
