from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.errors import ConflictError, InvalidRequestError
from longbed.core.money import compute_percentage_cents
from longbed.domains.jobs.models import Job
from longbed.domains.payments.schemas import TipOptions, TipPreset
from longbed.domains.ratings.service import get_delivering_driver_id
from longbed.domains.users.service import is_user_deleted

MAX_TIP_CENTS = 20_000
TIP_PRESET_PERCENTS = (10, 15, 20)
TIP_WINDOW = timedelta(hours=24)


class TipAmountError(InvalidRequestError):
    code = "tip_amount_invalid"


class TipWindowClosedError(ConflictError):
    code = "tip_window_closed"


class TipExistsError(ConflictError):
    code = "tip_exists"


def find_open_tip_deadline(job: Job) -> datetime | None:
    """Return when tipping ends, or None when the job is not delivered or that time has passed."""
    deadline = None if job.delivered_at is None else job.delivered_at + TIP_WINDOW
    return deadline if deadline is not None and get_current_time() <= deadline else None


def validate_tip(job: Job, *, amount_cents: int) -> None:
    if not 0 < amount_cents <= MAX_TIP_CENTS:
        raise TipAmountError(f"amount_cents={amount_cents} is not between 1 and {MAX_TIP_CENTS}")
    if find_open_tip_deadline(job) is None:
        raise TipWindowClosedError(f"job_id={job.id} was delivered more than 24 hours ago")


async def build_tip_options(session: AsyncSession, job: Job) -> TipOptions | None:
    deadline = find_open_tip_deadline(job)
    if deadline is None or job.tip_cents > 0 or await is_user_deleted(session, user_id=get_delivering_driver_id(job)):
        return None
    presets = [
        TipPreset(percent=percent, amount_cents=min(compute_percentage_cents(job.fare_cents, percent), MAX_TIP_CENTS))
        for percent in TIP_PRESET_PERCENTS
    ]
    return TipOptions(presets=presets, max_cents=MAX_TIP_CENTS, available_until=job.convert_to_area_time(deadline))
