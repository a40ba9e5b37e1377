import uuid
from collections.abc import Sequence
from typing import IO

from sqlalchemy import or_, select

from boltyard.ads.models import Banner
from boltyard.ads.schemas import BannerCreation
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.errors import NotFoundError
from boltyard.media import service as media_service

MAX_ACTIVE_BANNER_COUNT = 20

NEWEST_BANNERS_STATEMENT = select(Banner).order_by(Banner.created_at.desc(), Banner.id)


def list_banners() -> Sequence[Banner]:
    return db.session.scalars(NEWEST_BANNERS_STATEMENT).all()


def list_active_banners() -> Sequence[Banner]:
    now = get_current_time()
    statement = NEWEST_BANNERS_STATEMENT.where(
        ~Banner.is_hidden,
        Banner.starts_at <= now,
        or_(Banner.ends_at.is_(None), Banner.ends_at > now),
    )
    return db.session.scalars(statement.limit(MAX_ACTIVE_BANNER_COUNT)).all()


def load_banner(banner_id: uuid.UUID) -> Banner:
    banner = db.session.get(Banner, banner_id)
    if banner is None:
        raise NotFoundError("Banner", banner_id)
    return banner


def create_banner(creation: BannerCreation, image_file: IO[bytes] | None = None) -> Banner:
    banner = Banner(**creation.model_dump(exclude={"url"}), url=str(creation.url))
    if image_file:
        image = media_service.create_image(image_file, uploader_id=None)
        [banner.image] = media_service.attach_images([image.id], uploader_id=None)
    db.session.add(banner)
    db.session.commit()
    return banner


def set_banner_hidden(banner: Banner, is_hidden: bool) -> None:
    """Hide or restore a banner, whose period keeps running. The caller commits."""
    banner.is_hidden = is_hidden


def delete_banner(banner: Banner) -> None:
    if banner.image:
        media_service.expire_images([banner.image])
    db.session.delete(banner)
    db.session.commit()
