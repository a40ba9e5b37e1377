"""The requests that the account tests share."""

import re

from tests.factories.accounts import PASSWORD

EMAIL = "name@example.com"
PHONE = "+4915123456789"
OTHER_PASSWORD = "another long password"


def create_client_at(app, address):
    client = app.test_client()
    client.environ_base["REMOTE_ADDR"] = address
    return client


def post_sign_up(client, email=EMAIL, password=PASSWORD):
    body = {"email": email, "password": password, "acceptedTerms": True}
    return client.post("/auth/sign-up", json=body)


def sign_up(client, email=EMAIL, password=PASSWORD):
    return client.use_token(post_sign_up(client, email, password).json["token"])


def post_sign_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


def request_email_code(client, **body):
    return client.post("/me/email-verification", json=body)


def confirm_email(client, code):
    return client.post("/me/email-verification/confirm", json={"code": code})


def request_phone_code(client, phone=PHONE):
    return client.post("/me/phone-verification", json={"phone": phone})


def confirm_phone(client, code):
    return client.post("/me/phone-verification/confirm", json={"code": code})


def request_reset_code(client, email=EMAIL):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, code, email=EMAIL):
    body = {"email": email, "code": code, "password": OTHER_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def get_last_code(outbox, destination=EMAIL):
    messages = [message for message in outbox.list_messages() if message.to == destination]
    return re.search(r"\d{6}", messages[-1].body).group()


def get_incorrect_code(outbox, destination=EMAIL):
    return f"{(int(get_last_code(outbox, destination)) + 1) % 1_000_000:06d}"
