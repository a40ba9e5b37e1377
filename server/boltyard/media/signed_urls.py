"""Expiring URLs of private images, for responses whose reader may see the image."""

import uuid

from itsdangerous import BadSignature, URLSafeSerializer
from sqlalchemy import select

from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.errors import NotFoundError
from boltyard.core.settings import get_settings
from boltyard.media.models import Image, ImageVariant
from boltyard.media.service import build_unexpired_condition

# A URL is the same throughout one period, so that phones can cache it, and expires after the next.
PERIOD_SECONDS = 60 * 60


def create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key.get_secret_value(), salt="signed-image")


def get_current_period() -> int:
    return int(get_current_time().timestamp()) // PERIOD_SECONDS


def build_signed_image_url(image_id: uuid.UUID, variant: ImageVariant) -> str:
    token = create_serializer().dumps([image_id.hex, get_current_period() + 1])
    return f"{get_settings().public_url}/signed-images/{token}/{variant}.jpg"


def load_signed_image(token: str) -> Image:
    try:
        image_id, last_period = create_serializer().loads(token)
    except BadSignature as error:
        raise NotFoundError("Signed image", repr(token)) from error
    statement = select(Image).where(Image.id == uuid.UUID(image_id), build_unexpired_condition())
    image = db.session.scalar(statement)
    if image is None or last_period < get_current_period():
        raise NotFoundError("Signed image", repr(token))
    return image
