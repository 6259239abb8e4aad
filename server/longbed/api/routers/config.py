from fastapi import APIRouter

from longbed.api.dependencies import Context
from longbed.core.money import CANCELLATION_FEE_CENTS, DRIVER_SHARE_PERCENT
from longbed.core.schemas import ApiModel
from longbed.domains.photos.service import MAX_PHOTOS_PER_PURPOSE
from longbed.domains.tracking.rules import ARRIVAL_RADIUS_M, JOB_PING_INTERVAL_S, ONLINE_PING_INTERVAL_S

router = APIRouter(tags=["config"])


class ClientConfig(ApiModel):
    """The settings and constants that clients need, so that each is defined once."""

    is_phone_sign_in_available: bool
    payment_tokenization_url: str
    driver_share_percent: int = DRIVER_SHARE_PERCENT
    cancellation_fee_cents: int = CANCELLATION_FEE_CENTS
    max_photo_count: int = MAX_PHOTOS_PER_PURPOSE
    arrival_radius_m: int = ARRIVAL_RADIUS_M
    online_ping_interval_s: int = ONLINE_PING_INTERVAL_S
    job_ping_interval_s: int = JOB_PING_INTERVAL_S
    pickup_wait_s: int


@router.get("/config")
async def get_config(context: Context) -> ClientConfig:
    settings = context.settings
    return ClientConfig(
        is_phone_sign_in_available=settings.has_sms_relay,
        payment_tokenization_url=settings.payment_tokenization_url,
        pickup_wait_s=settings.pickup_wait_s,
    )
