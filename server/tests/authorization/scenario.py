"""One user for each role, and the owner's objects, each created when a request first names it."""

import uuid
from functools import cached_property

from boltyard.accounts.models import Role
from boltyard.billing.models import FeaturePurchase, PurchaseStatus
from boltyard.core.database import db
from boltyard.core.receipts import Store
from boltyard.media.models import ImageVariant
from boltyard.media.signed_urls import build_signed_image_url
from tests.authorization.table import ByRole
from tests.billing.steps import create_purchase
from tests.chat.members import ChatMember
from tests.factories.accounts import UserFactory
from tests.factories.listings import ListingFactory
from tests.factories.media import upload_photo
from tests.listings.payloads import publish_listing
from tests.moderation.steps import apply_action
from tests.saved_searches.steps import save_search

EXACT_LOCATION = {"lat": 33.841234, "lng": -118.343456}
VEHICLE = {"year": 1995, "make": "Nissan", "model": "240SX"}
REVIEW = {"stars": 4, "text": "Good part, quick handover."}


def get_json(response):
    assert response.status_code in (200, 201), response.text
    return response.json


class Scenario:
    """The guest has an account but sends no token. The owner has blocked `blocked`."""

    def __init__(self, app, outbox):
        self.app = app
        self.outbox = outbox
        self.users = ByRole(
            guest=UserFactory(),
            unverified=UserFactory(phone=None, phone_verified=False),
            suspended=UserFactory(),
            blocked=UserFactory(),
            other=UserFactory(),
            moderator=UserFactory(role=Role.MODERATOR),
            owner=UserFactory(),
        )
        self.clients = ByRole(app.test_client(), *map(self.create_client, self.users[1:]))
        self.block_path = f"/me/blocks/{self.users.blocked.id}"
        self.clients.owner.put(self.block_path)
        apply_action(self.clients.moderator, "suspend", "user", self.users.suspended.id)

    def create_client(self, user):
        return self.app.test_client().sign_in(user)

    def create_member(self, user, buyer):
        return ChatMember(user, self.create_client(user), f"{self.listing['id']}_{buyer.id}")

    @cached_property
    def listing(self):
        return publish_listing(self.clients.owner, priceType="negotiable", **EXACT_LOCATION)

    @cached_property
    def sold_listing(self):
        listing = ListingFactory(seller=self.users.owner)
        return get_json(self.clients.owner.post(f"/listings/{listing.id}/mark-sold", json={}))

    @cached_property
    def hidden_listing(self):
        listing = publish_listing(self.clients.owner)
        apply_action(self.clients.moderator, "hide", "listing", listing["id"])
        return listing

    @cached_property
    def signed_image_token(self):
        image_id = uuid.UUID(self.hidden_listing["images"][0]["id"])
        return build_signed_image_url(image_id, ImageVariant.THUMBNAIL).split("/")[-2]

    @cached_property
    def buyer(self):
        """Has none of the roles, and has written to the owner about `listing`."""
        user = UserFactory()
        buyer = self.create_member(user, buyer=user)
        get_json(buyer.send())
        return buyer

    @cached_property
    def chat_image(self):
        image = upload_photo(self.buyer.client)
        get_json(self.buyer.send(imageId=image["id"]))
        return image

    @cached_property
    def received_offer(self):
        return get_json(self.buyer.make_offer())["offer"]

    @cached_property
    def sent_offer(self):
        seller = self.create_member(self.users.owner, self.buyer.user)
        return get_json(seller.make_offer())["offer"]

    @cached_property
    def offer_to_blocked(self):
        """The owner made it before the block."""
        blocked = self.users.blocked
        self.clients.owner.delete(self.block_path)
        get_json(self.create_member(blocked, blocked).send())
        message = get_json(self.create_member(self.users.owner, blocked).make_offer())
        self.clients.owner.put(self.block_path)
        return message["offer"]

    @cached_property
    def agreed_conversation_id(self):
        get_json(self.clients.owner.post(f"/offers/{self.received_offer['id']}/accept"))
        return self.buyer.conversation_id

    @cached_property
    def notification(self):
        get_json(self.buyer.send())
        return get_json(self.clients.owner.get("/notifications"))["items"][0]

    @cached_property
    def written_review(self):
        path = f"/listings/{ListingFactory().id}/reviews"
        return get_json(self.clients.owner.post(path, json=REVIEW))

    @cached_property
    def reviewed_listing(self):
        get_json(self.buyer.client.post(f"/listings/{self.listing['id']}/reviews", json=REVIEW))
        return self.listing

    @cached_property
    def saved_search(self):
        return save_search(self.clients.owner, q="wheels")

    @cached_property
    def vehicle(self):
        return get_json(self.clients.owner.post("/me/vehicles", json=VEHICLE))["items"][0]

    @cached_property
    def purchase(self):
        return create_purchase(self.clients.owner, ListingFactory(seller=self.users.owner))

    @cached_property
    def credit(self):
        credit = db.session.get(FeaturePurchase, self.purchase["id"])
        credit.status = PurchaseStatus.VERIFIED
        credit.store, credit.store_transaction_id = Store.APP_STORE, "1"
        db.session.commit()
        return credit

    def fill_template(self, template, user):
        return template.format_map(TemplateValues(self, user))

    def build_request(self, route, user):
        request = {"method": route.method, "path": self.fill_template(route.path, user)}
        if route.form:
            return request | {"data": route.form(self, user)}
        return request | {"json": route.json(self, user) if callable(route.json) else route.json}


class TemplateValues:
    """Resolves the names in a template's braces, and so creates only the objects that it names."""

    def __init__(self, scenario, user):
        self.scenario = scenario
        self.user = user

    def __getitem__(self, name):
        return self.user if name == "user" else getattr(self.scenario, name)
