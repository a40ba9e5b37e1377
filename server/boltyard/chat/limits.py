"""Rates per user, counted over HTTP and the socket together. docs/limits.md lists them."""

from limits import parse_many

MESSAGE_LIMITS = parse_many("60 per minute;2000 per day")
NEW_CONVERSATION_LIMITS = parse_many("30 per hour;100 per day")
READ_MARKER_LIMITS = parse_many("300 per minute")
TYPING_LIMITS = parse_many("120 per minute")
BLOCK_LIMITS = parse_many("60 per hour")
