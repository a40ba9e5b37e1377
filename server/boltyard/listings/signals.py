"""Each signal is sent after a flush and before the commit, most with the Listing as sender."""

from blinker import Namespace

signals = Namespace()

listing_published = signals.signal("listing-published")
# Keyword argument: previous_price (Price).
listing_updated = signals.signal("listing-updated")
# Keyword argument: previous_status (ListingStatus). Not sent for a deletion.
listing_status_changed = signals.signal("listing-status-changed")
# No sender. Keyword argument: listing_ids, since deleting an account deletes all its listings.
listings_deleted = signals.signal("listings-deleted")
