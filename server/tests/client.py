from flask.testing import FlaskClient

from boltyard.accounts.sessions import create_session_token
from boltyard.core.database import db


class ApiClient(FlaskClient):
    token = None

    def sign_in(self, user):
        token = create_session_token(user)
        db.session.commit()
        return self.use_token(token)

    def use_token(self, token):
        self.token = token
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return self

    def open(self, *args, **kwargs):
        """Run the request in its own application context, and so in its own database session."""
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


def get_error_code(response):
    return response.json["error"]["code"]


def get_field_errors(response):
    assert response.status_code == 422, response.text
    return response.json["error"]["fields"]
