from tests.authorization.table import (
    Route,
    allow_owner,
    allow_signed_in,
    allow_verified,
    allow_verified_owner,
)

# The owner's conversation with a buyer who has none of the roles.
PRIVATE_PATH = "/conversations/{buyer.conversation_id}"
# The conversation that the requesting user would start about the owner's listing.
NEW_PATH = "/conversations/{listing[id]}_{user.id}"

MESSAGE = {"clientId": "message-1", "text": "Is it available?"}
OFFER = {"clientId": "offer-1", "amountCents": 70_000}
PUSH_TOKEN = {"token": "device-1", "platform": "ios"}

ALLOW_NEW_BUYER = allow_verified(201)._replace(blocked=403, owner=403)
# The blocked user is a member and is refused, and the owner cannot answer their own offer.
REFUSE_MEMBERS = allow_verified(404)._replace(blocked=403, owner=403)

ROUTES = [
    Route("GET /conversations", allow_signed_in()),
    Route("GET /conversations/unread-count", allow_signed_in()),
    Route("GET /listings/{listing[id]}/conversation", allow_signed_in()._replace(owner=403)),
    Route(f"GET {PRIVATE_PATH}", allow_owner(others=404)),
    Route(f"GET {PRIVATE_PATH}/messages", allow_owner(others=404)),
    Route(f"GET {PRIVATE_PATH}/missed-messages?afterSequence=0", allow_owner(others=404)),
    Route(f"POST {PRIVATE_PATH}/read", allow_owner(204, others=404), {"sequence": 1}),
    Route(f"POST {PRIVATE_PATH}/messages", allow_verified_owner(201, others=404), MESSAGE),
    Route(f"POST {PRIVATE_PATH}/offers", allow_verified_owner(201, others=404), OFFER),
    Route(f"POST {NEW_PATH}/messages", ALLOW_NEW_BUYER, MESSAGE),
    Route(f"POST {NEW_PATH}/offers", ALLOW_NEW_BUYER, OFFER),
    Route("GET /chat-images/{chat_image[id]}/large.jpg", allow_owner(others=404)),
    Route("POST /offers/{received_offer[id]}/accept", allow_verified_owner(others=404)),
    Route("POST /offers/{received_offer[id]}/decline", allow_verified_owner(others=404)),
    Route(
        "POST /offers/{received_offer[id]}/counter", allow_verified_owner(201, others=404), OFFER
    ),
    Route("POST /offers/{sent_offer[id]}/withdraw", allow_verified_owner(others=404)),
    Route("POST /offers/{offer_to_blocked[id]}/accept", REFUSE_MEMBERS),
    Route("POST /offers/{offer_to_blocked[id]}/counter", REFUSE_MEMBERS, OFFER),
    Route(
        "POST /conversations/{agreed_conversation_id}/reservation",
        allow_verified_owner(204, others=404),
    ),
    Route("DELETE /listings/{listing[id]}/reservation", allow_owner(204, others=403)),
    Route("GET /me/blocks", allow_signed_in()),
    Route("PUT /me/blocks/{users.guest.id}", allow_signed_in(204)),
    Route("DELETE /me/blocks/{users.blocked.id}", allow_signed_in(204)),
    Route("GET /notifications", allow_signed_in()),
    Route("GET /notifications/unread-count", allow_signed_in()),
    Route("POST /notifications/read-all", allow_signed_in(204)),
    Route("POST /notifications/{notification[id]}/read", allow_owner(204, others=404)),
    Route("GET /me/notification-preferences", allow_signed_in()),
    Route("PATCH /me/notification-preferences", allow_signed_in(), {"reviews": False}),
    Route("POST /me/push-tokens", allow_signed_in(204), PUSH_TOKEN),
]
