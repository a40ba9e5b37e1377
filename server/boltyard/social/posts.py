"""The content of a post. It appears under the operator's name, so seller text is made inert."""

import re
import unicodedata

from boltyard.core.integrations import SocialPost
from boltyard.listings.models import Listing
from boltyard.listings.presentation import build_public_url, format_price
from boltyard.media.models import ImageVariant
from boltyard.media.schemas import build_image_url

# Each replacement inserts a space, so none can create a match for another.
MARKUP_REPLACEMENTS = [
    # Mentions. The networks also accept the full-width signs.
    (re.compile(r"[@＠﹫]"), " at "),
    # Hashtags and URL schemes.
    (re.compile(r"[#＃]|://"), " "),
    # Cashtags.
    (re.compile(r"\$(?=[A-Za-z])"), "$ "),
    # The dot before a top-level domain. A decimal point, as in 9.5J, stays.
    (re.compile(r"[.。．｡](?=[^\W\d_]\S)"), r"\g<0> "),
]


def remove_markup(text: str) -> str:
    """Return `text` without anything that a network turns into a mention, a tag or a link."""
    text = "".join(character for character in text if unicodedata.category(character) != "Cf")
    for pattern, replacement in MARKUP_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return " ".join(text.split())


def build_post(listing: Listing) -> SocialPost:
    return SocialPost(
        title=remove_markup(listing.title),
        summary=f"{format_price(listing)} · {remove_markup(listing.place_name)}",
        link=build_public_url(listing.id),
        image_url=build_image_url(listing.image_ids[0], ImageVariant.LARGE),
    )
