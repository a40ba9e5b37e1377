"""Each signal's sender is the Listing. It is sent after a flush and before the commit."""

from blinker import Namespace

signals = Namespace()

listing_published = signals.signal("listing-published")
# Keyword argument: previous_price (Price).
listing_updated = signals.signal("listing-updated")
# Keyword argument: previous_status (ListingStatus).
listing_status_changed = signals.signal("listing-status-changed")
