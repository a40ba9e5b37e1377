import hmac

from werkzeug.security import check_password_hash, generate_password_hash

from boltyard.core.settings import get_settings
from boltyard.core.thread_pools import cpu_pool


def compute_keyed_hash(*parts: object) -> str:
    """Hash with the secret key, because a plain hash of a code or phone number is reversible."""
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), "\0".join(map(str, parts)).encode(), "sha256").hexdigest()


def hash_password(password: str) -> str:
    return cpu_pool.run(generate_password_hash, password)


def verify_password(password_hash: str, password: str) -> bool:
    return cpu_pool.run(check_password_hash, password_hash, password)
