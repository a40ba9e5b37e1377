"""The life cycle of an image: uploaded, attached to one object of another feature, expired."""

import uuid
from collections.abc import Iterable, Sequence
from datetime import timedelta
from http import HTTPStatus
from typing import IO

from flask import Response
from sqlalchemy import ColumnElement, or_, select

from boltyard.core.clock import get_current_time
from boltyard.core.connections import release_connection
from boltyard.core.database import db
from boltyard.core.errors import ApiError, NotFoundError
from boltyard.core.thread_pools import cpu_pool
from boltyard.media import storage
from boltyard.media.models import Image, ImageVariant, ImageVisibility
from boltyard.media.processing import process_photo

UNATTACHED_RETENTION = timedelta(days=7)
CACHE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60
DELETION_BATCH_SIZE = 100


class ImagesMissingError(ApiError):
    """The keys of `fields` are the ids of the images that the client has to upload again."""

    def __init__(self, image_ids: Sequence[uuid.UUID]) -> None:
        fields = {str(image_id): "Upload this photo again" for image_id in image_ids}
        message = f"Images {', '.join(fields)} are not unattached uploads of this user"
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "images_missing", message, fields)


def build_file_path(image: Image, variant: ImageVariant) -> str:
    return f"{image.storage_path}/{variant}.jpg"


def build_unexpired_condition() -> ColumnElement[bool]:
    return or_(Image.expires_at.is_(None), Image.expires_at > get_current_time())


def create_image(stream: IO[bytes], uploader_id: uuid.UUID | None) -> Image:
    """Commits the row before writing the files, so that beat also removes a partial write."""
    release_connection()
    photo = cpu_pool.run(process_photo, stream)
    image_id = uuid.uuid4()
    image = Image(
        id=image_id,
        uploader_id=uploader_id,
        storage_path=f"images/{image_id.hex[:2]}/{image_id}",
        width=photo.width,
        height=photo.height,
        expires_at=get_current_time() + UNATTACHED_RETENTION,
    )
    db.session.add(image)
    db.session.commit()
    for variant, content in photo.files.items():
        storage.write_file(build_file_path(image, variant), content)
    return image


def lock_unattached_images(
    image_ids: Sequence[uuid.UUID], uploader_id: uuid.UUID | None
) -> list[Image]:
    statement = (
        select(Image)
        .where(Image.id.in_(image_ids), Image.uploader_id == uploader_id)
        .where(~Image.is_attached, build_unexpired_condition())
        .order_by(Image.id)
        .with_for_update()
    )
    images_by_id = {image.id: image for image in db.session.scalars(statement)}
    if missing_ids := [image_id for image_id in image_ids if image_id not in images_by_id]:
        raise ImagesMissingError(missing_ids)
    return [images_by_id[image_id] for image_id in image_ids]


def attach_images(
    image_ids: Sequence[uuid.UUID],
    uploader_id: uuid.UUID | None,
    visibility: ImageVisibility = ImageVisibility.PUBLIC,
) -> list[Image]:
    """Keep these uploads until `expire_images` is called. The caller commits."""
    images = lock_unattached_images(image_ids, uploader_id)
    for image in images:
        image.is_attached = True
        image.expires_at = None
        image.visibility = visibility
    return images


def expire_images(images: Iterable[Image], delay: timedelta = timedelta()) -> None:
    """Stop serving the images after `delay`; beat then deletes them. The caller commits."""
    for image in images:
        image.expires_at = get_current_time() + delay


def get_public_image(image_id: uuid.UUID) -> Image:
    image = db.session.scalar(
        select(Image).where(
            Image.id == image_id,
            Image.visibility == ImageVisibility.PUBLIC,
            build_unexpired_condition(),
        )
    )
    if image is None:
        raise NotFoundError("Image", image_id)
    return image


def build_image_response(image: Image, variant: ImageVariant) -> Response:
    """The caller has checked access. Shared caches may store only a public image."""
    headers = {
        "Cache-Control": f"{image.visibility}, max-age={CACHE_MAX_AGE_SECONDS}, immutable",
        "X-Content-Type-Options": "nosniff",
    }
    release_connection()
    content = storage.read_file(build_file_path(image, variant))
    return Response(content, mimetype="image/jpeg", headers=headers)


def delete_expired_image_batch() -> int:
    """Return the number of images deleted. Files go first, so that an interrupted run repeats."""
    images = db.session.scalars(
        select(Image)
        .where(Image.expires_at <= get_current_time())
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for image in images:
        storage.delete_directory(image.storage_path)
        db.session.delete(image)
    db.session.commit()
    return len(images)
