import hmac

from boltyard.core.settings import get_settings


def compute_keyed_hash(*parts: object) -> str:
    """Hash with the secret key, because a plain hash of a code or phone number is reversible."""
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), "\0".join(map(str, parts)).encode(), "sha256").hexdigest()
