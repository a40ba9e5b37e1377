"""The display name and business details that other users see."""

from boltyard.accounts.models import User
from boltyard.accounts.schemas import ProfileUpdate
from boltyard.accounts.users import lock_user, require_verified_email
from boltyard.core.database import db
from boltyard.core.errors import InvalidFieldsError


def update_business(user: User, update: ProfileUpdate) -> None:
    is_name_supplied = "business_name" in update.model_fields_set
    is_type_supplied = "business_type" in update.model_fields_set
    name = (update.business_name or None) if is_name_supplied else user.business_name
    business_type = update.business_type if is_type_supplied else user.business_type
    if name is None and update.business_type is not None:
        raise InvalidFieldsError({"businessName": "Enter the name of your business"})
    if name is not None and business_type is None:
        raise InvalidFieldsError({"businessType": "Choose the type of your business"})
    user.business_name = name
    user.business_type = business_type if name else None


def update_profile(user: User, update: ProfileUpdate) -> None:
    lock_user(user)
    require_verified_email(user)
    update_business(user, update)
    if update.display_name is not None:
        user.display_name = update.display_name
        user.profile_completed = True
    db.session.commit()
