import factory
from werkzeug.security import generate_password_hash

from boltyard.accounts.models import User
from tests.factories.base import ModelFactory

PASSWORD = "correct horse battery"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    email_verified = True
    password_hash = generate_password_hash(PASSWORD)
    phone = factory.Sequence(lambda index: f"+1310556{index:04d}")
    phone_verified = True
    profile_completed = True
    display_name = factory.Sequence(lambda index: f"User {index}")
