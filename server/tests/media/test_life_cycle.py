import uuid
from datetime import timedelta
from pathlib import Path

import pytest

from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.media.models import Image, ImageVariant, ImageVisibility
from boltyard.media.service import attach_images, expire_images
from boltyard.media.signed_urls import build_signed_image_url
from boltyard.media.tasks import delete_expired_images
from tests.factories.media import ImageFactory, upload_photo


@pytest.fixture
def uploaded_image(client):
    return upload_photo(client)


def test_urls_start_with_the_public_url(uploaded_image):
    assert (
        uploaded_image["url"] == f"https://boltyard.example/images/{uploaded_image['id']}/large.jpg"
    )


def test_guest_gets_the_file_with_immutable_cache_headers(guest_client, uploaded_image):
    response = guest_client.get(uploaded_image["thumbnailUrl"])

    assert response.mimetype == "image/jpeg"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_private_image_is_not_served_at_the_public_url(guest_client, user, uploaded_image):
    attach_images([uuid.UUID(uploaded_image["id"])], user.id, ImageVisibility.PRIVATE)
    db.session.commit()

    assert guest_client.get(uploaded_image["url"]).status_code == 404


def test_unattached_upload_is_kept_for_7_days(guest_client, uploaded_image, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=6, hours=23))

    delete_expired_images.delay()

    assert guest_client.get(uploaded_image["url"]).status_code == 200


def test_unattached_upload_and_its_files_are_deleted_after_7_days(
    settings, uploaded_image, time_machine
):
    directory = Path(settings.media_url, db.session.get(Image, uploaded_image["id"]).storage_path)
    assert directory.exists()
    time_machine.move_to(get_current_time() + timedelta(days=7, minutes=1))

    delete_expired_images.delay()

    assert db.session.query(Image).count() == 0
    assert not directory.exists()


def test_attached_image_does_not_expire(guest_client, user, uploaded_image, time_machine):
    attach_images([uuid.UUID(uploaded_image["id"])], user.id)
    db.session.commit()
    time_machine.move_to(get_current_time() + timedelta(days=400))

    delete_expired_images.delay()

    assert guest_client.get(uploaded_image["url"]).status_code == 200


def test_expired_row_without_files_is_deleted():
    ImageFactory(expires_at=get_current_time())

    delete_expired_images.delay()

    assert db.session.query(Image).count() == 0


def test_signed_url_of_an_expired_image_is_not_found(guest_client, uploaded_image):
    image = db.session.get(Image, uuid.UUID(uploaded_image["id"]))
    url = build_signed_image_url(image.id, ImageVariant.LARGE)

    expire_images([image])
    db.session.commit()

    assert guest_client.get(url).status_code == 404
