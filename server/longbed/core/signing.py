import hmac

from longbed.core.settings import Settings


def compute_signature(settings: Settings, *, purpose: str, value: str) -> str:
    """Return a keyed hash of `value`. `purpose` keeps a signature from being valid for another use."""
    secret = settings.token_secret.get_secret_value().encode()
    return hmac.new(secret, f"{purpose}:{value}".encode(), "sha256").hexdigest()
