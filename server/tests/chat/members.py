import uuid


class ChatMember:
    """The HTTP requests of one user about one conversation."""

    def __init__(self, user, client, conversation_id):
        self.user = user
        self.id = str(user.id)
        self.client = client
        self.conversation_id = conversation_id
        self.path = f"/conversations/{conversation_id}"

    def send(self, text="Is it available?", **fields):
        body = {"clientId": uuid.uuid4().hex, "text": text, **fields}
        return self.client.post(f"{self.path}/messages", json=body)

    def make_offer(self, amount_cents=210_000, **fields):
        body = {"clientId": uuid.uuid4().hex, "amountCents": amount_cents, **fields}
        return self.client.post(f"{self.path}/offers", json=body)

    def answer_offer(self, offer_id, action):
        body = {"clientId": uuid.uuid4().hex, "amountCents": 225_000}
        return self.client.post(
            f"/offers/{offer_id}/{action}", json=body if action == "counter" else None
        )

    def reserve(self):
        return self.client.post(f"{self.path}/reservation")

    def mark_read(self, sequence):
        return self.client.post(f"{self.path}/read", json={"sequence": sequence})

    def block(self, other):
        return self.client.put(f"/me/blocks/{other.id}")

    def get_conversation(self):
        return self.client.get(self.path).json

    def list_inbox(self, **query):
        return self.client.get("/conversations", query_string=query).json["items"]

    def list_messages(self, after_sequence=0):
        query = {"afterSequence": after_sequence}
        return self.client.get(f"{self.path}/missed-messages", query_string=query).json["items"]
