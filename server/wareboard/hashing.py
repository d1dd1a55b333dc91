import hmac

from wareboard.settings import get_settings


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Returns an HMAC of `value` that cannot be brute-forced from a copy of the database."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), f"{purpose}:{value}".encode(), "sha256").hexdigest()


def hash_sign_in_code(email: str, code: str) -> str:
    return compute_keyed_hash("sign-in-code", f"{email}:{code}")
