from boltyard.accounts.codes import issue_code
from boltyard.accounts.models import CodePurpose
from boltyard.core.database import db
from tests.accounts.steps import EMAIL, OTHER_PASSWORD, PHONE, get_last_code
from tests.authorization.table import Route, allow_anyone, allow_signed_in, allow_verified
from tests.factories.accounts import PASSWORD, UserFactory
from tests.factories.media import upload_photo


def create_code(scenario, user, purpose, destination):
    issue_code(user, purpose, destination)
    db.session.commit()
    return get_last_code(scenario.outbox, destination)


def build_credentials(_scenario, user):
    return {"email": user.email, "password": PASSWORD}


def build_sign_up(_scenario, user):
    return {"email": f"new.{user.email}", "password": PASSWORD, "acceptedTerms": True}


def build_reset_confirmation(scenario, user):
    code = create_code(scenario, user, CodePurpose.PASSWORD_RESET, user.email)
    return {"email": user.email, "code": code, "password": OTHER_PASSWORD}


def build_email_change(_scenario, user):
    return {"password": PASSWORD, "email": f"new.{user.email}"}


def build_phone_change(_scenario, _user):
    return {"password": PASSWORD, "phone": UserFactory.build().phone}


def build_email_confirmation(scenario, user):
    email = f"new.{user.email}"
    return {"code": create_code(scenario, user, CodePurpose.EMAIL_VERIFICATION, email)}


def build_phone_confirmation(scenario, user):
    phone = UserFactory.build().phone
    return {"code": create_code(scenario, user, CodePurpose.PHONE_VERIFICATION, phone)}


def build_avatar_change(scenario, _user):
    return {"imageId": upload_photo(scenario.clients.owner)["id"]}


ALLOW_UNSUSPENDED = allow_anyone()._replace(suspended=403)
PASSWORD_CHANGE = {"password": PASSWORD, "newPassword": OTHER_PASSWORD}

ROUTES = [
    Route("POST /auth/sign-up", allow_anyone(201), build_sign_up),
    Route("POST /auth/sign-in", ALLOW_UNSUSPENDED, build_credentials),
    Route("POST /auth/sign-out", allow_signed_in(204)),
    Route("POST /auth/password-reset", allow_anyone(), lambda _, user: {"email": user.email}),
    Route("POST /auth/password-reset/confirm", ALLOW_UNSUSPENDED, build_reset_confirmation),
    Route("GET /me", allow_signed_in()),
    Route("PATCH /me", allow_signed_in(), {"displayName": "Kai M."}),
    Route("DELETE /me", allow_signed_in(204), {"password": PASSWORD}),
    Route("PUT /me/avatar", allow_verified(), {"imageId": None}),
    # The photo is the owner's upload.
    Route("PUT /me/avatar", allow_verified(422)._replace(owner=200), build_avatar_change),
    Route("PUT /me/password", allow_signed_in(204), PASSWORD_CHANGE),
    Route("POST /me/email-change", allow_signed_in(), build_email_change),
    Route("POST /me/phone-change", allow_signed_in(), build_phone_change),
    # Every role has verified its address, and all but one their number.
    Route("POST /me/email-verification", allow_signed_in(409), {"email": EMAIL}),
    Route(
        "POST /me/phone-verification",
        allow_signed_in(409)._replace(unverified=200),
        {"phone": PHONE},
    ),
    Route("POST /me/email-verification/confirm", allow_signed_in(), build_email_confirmation),
    Route("POST /me/phone-verification/confirm", allow_signed_in(), build_phone_confirmation),
    Route("GET /public/delete-account", allow_anyone()),
    Route("POST /public/delete-account", allow_anyone(), form=build_credentials),
]
