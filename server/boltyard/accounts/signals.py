"""Events that higher features react to. Each is sent inside the transaction that causes it."""

from blinker import Signal

sessions_ended = Signal("Sessions were revoked or expired. Argument: session_ids, a list of UUIDs")
account_deleted = Signal("A user deletes their account. Argument: user, whose row is anonymized")
