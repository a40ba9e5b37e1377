"""Links into the app, and the files by which iOS and Android verify that it may open ours."""

from flask import Response, jsonify

from boltyard.core.settings import get_settings

APP_SCHEME = "boltyard"
# The paths of src/navigation/linking.ts.
APP_PATH_PATTERNS = ["/public/listings/*", "/public/conversations/*"]


def build_app_url(path: str = "") -> str:
    """A browser does not pass an https link to the app from a page of the same host."""
    return f"{APP_SCHEME}://{path}"


def build_apple_association() -> Response:
    settings = get_settings()
    detail = {
        "appIDs": [f"{settings.apple_team_id}.{settings.application_id}"],
        "components": [{"/": pattern} for pattern in APP_PATH_PATTERNS],
    }
    return jsonify(applinks={"details": [detail] if settings.apple_team_id else []})


def build_android_asset_links() -> Response:
    settings = get_settings()
    fingerprints = settings.android_certificate_fingerprints.upper().replace(",", " ").split()
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.application_id,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return jsonify([statement] if fingerprints else [])
