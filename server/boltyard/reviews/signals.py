"""The sender is the Review. The signal is sent after a flush and before the commit."""

from blinker import Signal

review_published = Signal("A review was written")
