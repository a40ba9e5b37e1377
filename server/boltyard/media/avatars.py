"""A user's avatar is one attached, public image."""

import uuid

from sqlalchemy import select

from boltyard.accounts.models import User
from boltyard.accounts.schemas import AvatarChange, CurrentUser
from boltyard.accounts.sessions import get_current_user
from boltyard.accounts.signals import account_deleted
from boltyard.accounts.users import lock_user
from boltyard.core.access import Access
from boltyard.core.database import db
from boltyard.core.routing import ApiBlueprint
from boltyard.media.models import Image
from boltyard.media.service import attach_images, expire_images

blueprint = ApiBlueprint("avatars", __name__)


def replace_avatar(user: User, image_id: uuid.UUID | None) -> None:
    """The caller holds the user's row lock and commits."""
    if image_id == user.avatar_image_id:
        return
    if image_id is not None:
        attach_images([image_id], user.id)
    expire_images(db.session.scalars(select(Image).filter_by(id=user.avatar_image_id)))
    user.avatar_image_id = image_id


@blueprint.add_route("PUT", "/me/avatar", access=Access.VERIFIED)
def set_avatar(json: AvatarChange) -> CurrentUser:
    user = get_current_user()
    lock_user(user)
    replace_avatar(user, json.image_id)
    db.session.commit()
    return CurrentUser.model_validate(user)


@account_deleted.connect
def expire_personal_images(_sender: object, user: User) -> None:
    """Expire the avatar, and the uploads that no listing or message uses."""
    replace_avatar(user, None)
    unattached_images = select(Image).filter_by(uploader_id=user.id, is_attached=False)
    expire_images(db.session.scalars(unattached_images))
