from tests.authorization.routes.listings import CHANGES, PRODUCT
from tests.authorization.scenario import REVIEW
from tests.authorization.table import (
    Route,
    allow_anyone,
    allow_moderator,
    allow_owner,
    allow_verified,
)


def build_report(scenario, _user):
    return {"targetType": "listing", "targetId": scenario.listing["id"], "reason": "scam"}


def build_hide(scenario, user):
    return build_report(scenario, user) | {"type": "hide"}


HIDDEN_PATH = "/listings/{hidden_listing[id]}"
ALLOW_OWNER_AND_MODERATOR = allow_anyone(404)._replace(owner=200, moderator=200)
REFUSE_CHANGE = allow_verified(404)._replace(moderator=403, owner=409)

ROUTES = [
    Route("GET /listings/{reviewed_listing[id]}/reviews", allow_anyone()),
    # A block stops no review or report, or a seller could prevent both.
    Route("POST /listings/{listing[id]}/reviews", allow_verified(201)._replace(owner=403), REVIEW),
    Route("POST /reports", allow_verified(204)._replace(owner=403), build_report),
    Route("DELETE /reviews/{written_review[id]}", allow_owner(204, others=404)),
    Route("GET /sellers/{users.owner.id}", allow_anyone()),
    Route("GET /sellers/{users.owner.id}/reviews", allow_anyone()),
    Route("GET /sellers/{users.suspended.id}", allow_anyone(404)._replace(moderator=200)),
    Route("GET /sellers/{users.suspended.id}/reviews", allow_anyone(404)._replace(moderator=200)),
    Route("GET /moderation/queue", allow_moderator()),
    Route("GET /moderation/actions", allow_moderator()),
    Route("POST /moderation/actions", allow_moderator(204), build_hide),
    Route(f"GET {HIDDEN_PATH}", ALLOW_OWNER_AND_MODERATOR),
    Route(f"GET {HIDDEN_PATH}/reviews", ALLOW_OWNER_AND_MODERATOR),
    Route(f"GET {HIDDEN_PATH}/parts", ALLOW_OWNER_AND_MODERATOR),
    Route(f"GET /public{HIDDEN_PATH}", allow_anyone(404)),
    Route("GET /images/{hidden_listing[images][0][id]}/large.jpg", allow_anyone(404)),
    Route("GET /signed-images/{signed_image_token}/large.jpg", allow_anyone()),
    Route(f"PATCH {HIDDEN_PATH}", REFUSE_CHANGE, CHANGES),
    Route(f"POST {HIDDEN_PATH}/relist", REFUSE_CHANGE),
    Route(f"POST {HIDDEN_PATH}/feature-purchases", REFUSE_CHANGE, PRODUCT),
]
