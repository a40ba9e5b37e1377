"""Renders a template that extends base.html, with the headers that every page carries."""

from flask import Response, render_template

from boltyard.core.settings import get_settings
from boltyard.web.app_links import build_app_url


def build_headers() -> dict[str, str]:
    directives = [
        "default-src 'none'",
        f"img-src 'self' {get_settings().public_url}",
        "style-src 'self'",
        "font-src 'self'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
    return {
        "Content-Security-Policy": "; ".join(directives),
        "X-Content-Type-Options": "nosniff",
        "Referrer-Policy": "same-origin",
        # A listing that is hidden or deleted must leave the web at once.
        "Cache-Control": "no-cache",
    }


def render_page(template_name: str, **context: object) -> Response:
    settings = get_settings()
    base_context = {
        "app_url": build_app_url(),
        "contact_email": settings.contact_email,
        "ios_download_url": settings.ios_download_url,
        "android_download_url": settings.android_download_url,
    }
    html = render_template(template_name, **base_context | context)
    return Response(html, mimetype="text/html", headers=build_headers())
