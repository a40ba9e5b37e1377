from datetime import UTC, datetime


def get_current_time() -> datetime:
    """The only time source of the server, so that tests can freeze it. SQL never calls now()."""
    return datetime.now(UTC)
