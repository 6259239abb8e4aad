from pathlib import Path

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_TOKEN_SECRET_LENGTH = 32
MIN_TOKEN_SECRET_DISTINCT_CHARACTERS = 10


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(frozen=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_namespace: str = "longbed"
    token_secret: SecretStr
    public_url: str
    cors_origins: list[str] = []
    photo_directory: Path
    map_directory: Path
    # The build of apps/console, which is then served at /console.
    console_directory: Path | None = None
    # The base of tracking links, when the console is not at PUBLIC_URL/console.
    console_url: str | None = None

    smtp_host: str = "127.0.0.1"
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    email_sender: str
    has_sms_relay: bool = False

    # Import paths ("module:function") of factories that take these settings and return a gateway.
    payment_gateway: str | None = None
    push_gateway: str | None = None
    payment_tokenization_url: str

    requests_per_user_per_minute: int = 1200
    requests_per_address_per_minute: int = 6000
    uploads_per_user_per_day: int = 200
    ping_retention_days: int = 90
    unbooked_quote_retention_days: int = 7

    sign_in_code_lifetime_s: int = 10 * 60
    sign_in_resend_delay_s: int = 30
    sign_in_requests_per_identifier_per_hour: int = 10
    sign_in_requests_per_address_per_hour: int = 100
    session_lifetime_s: int = 90 * 24 * 3600
    socket_session_check_interval_s: float = 5 * 60

    quote_lifetime_s: int = 10 * 60
    offer_timeout_s: int = 30
    offer_repeat_delay_s: int = 2 * 60
    search_timeout_s: int = 15 * 60
    unmatched_timeout_s: int = 60 * 60
    scheduled_search_lead_s: int = 60 * 60
    driver_presence_timeout_s: int = 60
    stale_location_timeout_s: int = 5 * 60
    late_driver_timeout_s: int = 15 * 60
    pickup_wait_s: int = 10 * 60
    eta_refresh_interval_s: int = 30

    @field_validator("token_secret")
    @classmethod
    def validate_token_secret(cls, token_secret: SecretStr) -> SecretStr:
        value = token_secret.get_secret_value()
        if len(value) < MIN_TOKEN_SECRET_LENGTH or len(set(value)) < MIN_TOKEN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"TOKEN_SECRET must be at least {MIN_TOKEN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -base64 32`"
            )
        return token_secret
