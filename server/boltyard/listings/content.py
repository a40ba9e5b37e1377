"""Converts between what a seller enters (ListingContent) and the stored Listing."""

import uuid

from pydantic import ValidationError

from boltyard.core.clock import get_current_time
from boltyard.core.errors import convert_validation_error
from boltyard.geo.geohash import encode_geohash
from boltyard.listings.attribute_fields import FitmentEntry
from boltyard.listings.fitment import build_fitments
from boltyard.listings.keywords import extract_keywords
from boltyard.listings.models import Listing, ListingImage
from boltyard.listings.part_outs import check_donor
from boltyard.listings.requests import ListingChanges, ListingContent
from boltyard.listings.youtube import build_video_url, parse_video_id
from boltyard.media import service as media_service

# The fields that have a Listing column of the same name.
COLUMN_FIELDS = ListingContent.model_fields.keys() - {"image_ids", "youtube_url", "fitments"}


def read_content(listing: Listing) -> ListingContent:
    video_id = listing.youtube_video_id
    return ListingContent.model_construct(
        image_ids=listing.image_ids,
        youtube_url=build_video_url(video_id) if video_id else None,
        fitments=[
            FitmentEntry.model_validate(fitment, from_attributes=True)
            for fitment in listing.fitments
        ],
        **{name: getattr(listing, name) for name in COLUMN_FIELDS},
    )


def merge_changes(listing: Listing, changes: ListingChanges) -> ListingContent:
    stored_values = read_content(listing).model_dump(by_alias=True)
    changed_values = changes.model_dump(by_alias=True, exclude_unset=True)
    try:
        return ListingContent.model_validate(stored_values | changed_values)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def replace_images(listing: Listing, image_ids: list[uuid.UUID]) -> None:
    links = {link.image_id: link for link in listing.listing_images}
    added_ids = [image_id for image_id in image_ids if image_id not in links]
    for image in media_service.attach_images(added_ids, listing.seller_id):
        links[image.id] = ListingImage(image_id=image.id, image=image)
    media_service.expire_images(image for image in listing.images if image.id not in image_ids)
    for position, image_id in enumerate(image_ids):
        links[image_id].position = position
    listing.listing_images = [links[image_id] for image_id in image_ids]


def write_content(listing: Listing, content: ListingContent) -> None:
    check_donor(listing, content.donor_listing_id)
    replace_images(listing, content.image_ids)
    listing.fitments = build_fitments(content.fitments)
    for name in COLUMN_FIELDS:
        setattr(listing, name, getattr(content, name))
    listing.youtube_video_id = parse_video_id(content.youtube_url or "")
    listing.geohash = encode_geohash(content.lat, content.lng)
    listing.keywords = extract_keywords(*listing.searchable_texts)
    listing.updated_at = get_current_time()
