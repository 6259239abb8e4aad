import os
from pathlib import Path

from longbed.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
MIGRATION_DIRECTORY = SERVER_DIRECTORY / "migrations"
DEFAULT_DATABASE_URL = "postgresql://localhost/longbed_dev"


def load_dev_settings() -> Settings:
    """Return settings for local services. An environment variable overrides the default of the same name."""
    data_directory = Path(os.environ.get("DATA_DIRECTORY", SERVER_DIRECTORY.parent / ".data" / "dev"))
    public_url = os.environ.get("PUBLIC_URL", "http://127.0.0.1:8000")
    defaults = {
        "database_url": DEFAULT_DATABASE_URL,
        "database_pool_size": 5,
        "redis_namespace": "longbed-dev",
        "token_secret": "development-only-secret-0123456789abcdef",
        "public_url": public_url,
        "cors_origins": ["*"],
        "photo_directory": data_directory / "photos",
        "map_directory": data_directory / "maps",
        "smtp_port": 1025,
        "email_sender": "Longbed <hello@longbed.example>",
        "has_sms_relay": True,
        "payment_tokenization_url": f"{public_url}/dev/payment-tokens",
        "requests_per_user_per_minute": 100_000,
        "requests_per_address_per_minute": 100_000,
        "sign_in_requests_per_identifier_per_hour": 1000,
        "sign_in_requests_per_address_per_hour": 100_000,
    }
    return Settings(**{name: value for name, value in defaults.items() if name.upper() not in os.environ})  # type: ignore[arg-type]
