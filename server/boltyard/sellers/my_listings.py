"""A seller's own listings with their statistics."""

import uuid
from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, func, select, true
from sqlalchemy.orm import joinedload

from boltyard.accounts.models import User
from boltyard.chat.service import count_listing_messages
from boltyard.core.database import db
from boltyard.core.pagination import fetch_newest_page
from boltyard.listings.cards import load_cards
from boltyard.listings.keywords import extract_terms
from boltyard.listings.models import Listing, ListingStatus
from boltyard.sellers.my_listings_schemas import (
    MyListing,
    MyListingCounts,
    MyListingPage,
    MyListingQuery,
)


def build_search_condition(text: str) -> ColumnElement[bool]:
    """Each term must begin a keyword, so that results appear while a word is being typed."""
    keyword_text = func.concat(" ", func.array_to_string(Listing.keywords, " "))
    terms = extract_terms(text)
    return and_(true(), *(keyword_text.contains(f" {term}", autoescape=True) for term in terms))


def count_listings(seller: User, condition: ColumnElement[bool]) -> tuple[MyListingCounts, int]:
    """Return the listings per status that satisfy `condition`, and the total without it."""
    rows = db.session.execute(
        select(Listing.status, func.count().filter(condition), func.count())
        .where(Listing.seller_id == seller.id, Listing.status != ListingStatus.DELETED)
        .group_by(Listing.status)
    ).all()
    counts = MyListingCounts.model_validate({status: count for status, count, _ in rows})
    return counts, sum(total_count for _, _, total_count in rows)


def fetch_listing_page(
    seller: User, query: MyListingQuery, condition: ColumnElement[bool]
) -> tuple[Sequence[Listing], str | None]:
    statement = (
        select(Listing)
        .where(Listing.seller_id == seller.id, Listing.status == query.status, condition)
        .options(joinedload(Listing.view_counter))
    )
    # A listing that has just been sold or hidden comes first in its group.
    time_column = Listing.created_at if query.status == "active" else Listing.updated_at
    return fetch_newest_page(statement, time_column, Listing.id, query.cursor)


def load_buyer_names(listings: Sequence[Listing]) -> dict[uuid.UUID | None, str]:
    buyer_ids = [listing.buyer_id for listing in listings if listing.buyer_id]
    if not buyer_ids:
        return {}
    buyers = db.session.scalars(select(User).where(User.id.in_(buyer_ids)))
    return {buyer.id: buyer.display_name for buyer in buyers}


def build_items(listings: Sequence[Listing]) -> list[MyListing]:
    listing_ids = [listing.id for listing in listings]
    message_counts = count_listing_messages(listing_ids)
    buyer_names = load_buyer_names(listings)
    return [
        MyListing(
            **dict(card),
            hide_reason=listing.hide_reason,
            view_count=listing.view_count,
            message_count=message_counts[listing.id],
            featured_until=listing.featured_until,
            buyer_name=buyer_names.get(listing.buyer_id),
        )
        for listing, card in zip(listings, load_cards(listing_ids), strict=True)
    ]


def list_my_listings(seller: User, query: MyListingQuery) -> MyListingPage:
    condition = build_search_condition(query.q)
    listings, next_cursor = fetch_listing_page(seller, query, condition)
    counts, total_count = count_listings(seller, condition)
    return MyListingPage(
        items=build_items(listings), next_cursor=next_cursor, counts=counts, total_count=total_count
    )
