from typing import Literal
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.errors import ConflictError
from longbed.core.schemas import ApiModel
from longbed.core.settings import Settings
from longbed.domains.auth.models import SmsOutboxMessage
from longbed.domains.auth.sessions import revoke_sessions
from longbed.domains.drivers.profiles import find_profile
from longbed.domains.jobs.models import Job, match_statuses
from longbed.domains.jobs.states import OPEN_STATUSES
from longbed.domains.ledger.models import LedgerEntry
from longbed.domains.notifications.service import enqueue_device_removal
from longbed.domains.payments.methods import lock_user
from longbed.domains.payments.models import OPEN_PAYMENT_STATUSES, Payment, PaymentMethod
from longbed.domains.payments.service import has_unpaid_charge
from longbed.domains.payouts.models import Payout, PayoutStatus
from longbed.domains.quotes.models import Quote
from longbed.domains.users.models import User
from longbed.workflows.account_erasure import erase_personal_data, select_booked_job_ids


class DeletionBlockedByJobError(ConflictError):
    code = "deletion_blocked_by_job"


class DeletionBlockedByChargeError(ConflictError):
    code = "deletion_blocked_by_charge"


class DeletionPreview(ApiModel):
    # The error code with which a deletion would be refused now.
    blocker: Literal["deletion_blocked_by_job", "deletion_blocked_by_charge"] | None
    # Earnings that go out in the next payout.
    owed_cents: int
    # Once the account is gone, nobody can correct the bank details that failed.
    has_failed_payout: bool


async def find_deletion_blocker(session: AsyncSession, *, user_id: UUID) -> ConflictError | None:
    has_open_job = exists().where(
        (Job.customer_id == user_id) | (Job.driver_id == user_id), match_statuses(OPEN_STATUSES)
    )
    if await session.scalar(select(has_open_job)):
        return DeletionBlockedByJobError(f"user_id={user_id} has an open job")
    has_open_payment = exists().where(
        PaymentMethod.user_id == user_id,
        Payment.method_id == PaymentMethod.id,
        Payment.status.in_(OPEN_PAYMENT_STATUSES),
    )
    if await has_unpaid_charge(session, customer_id=user_id) or await session.scalar(select(has_open_payment)):
        return DeletionBlockedByChargeError(f"user_id={user_id} has a charge that is unpaid or pending")
    return None


async def preview_deletion(session: AsyncSession, *, user_id: UUID) -> DeletionPreview:
    blocker = await find_deletion_blocker(session, user_id=user_id)
    unclaimed_cents = await session.scalar(
        select(func.sum(LedgerEntry.amount_cents)).where(
            LedgerEntry.driver_id == user_id, LedgerEntry.payout_id.is_(None)
        )
    )
    has_failed_payout = exists().where(Payout.driver_id == user_id, Payout.status == PayoutStatus.FAILED)
    return DeletionPreview(
        blocker=None if blocker is None else blocker.code,
        owed_cents=max(unclaimed_cents or 0, 0),
        has_failed_payout=bool(await session.scalar(select(has_failed_payout))),
    )


async def delete_user_account(session: AsyncSession, settings: Settings, *, user: User) -> None:
    """Revoke the user's sessions and erase their personal data. Amounts and dates stay for accounting."""
    # Confirm locks a quote and Accept locks the driver, so neither can add a job after the check below.
    await session.execute(select(Quote.id).where(Quote.customer_id == user.id).with_for_update(key_share=True))
    await session.execute(select_booked_job_ids(user.id).with_for_update(key_share=True))
    await lock_user(session, user_id=user.id)
    await find_profile(session, driver_id=user.id, should_lock=True)
    if blocker := await find_deletion_blocker(session, user_id=user.id):
        raise blocker

    await erase_personal_data(session, settings, user_id=user.id)
    await session.execute(delete(SmsOutboxMessage).where(SmsOutboxMessage.phone == user.phone))
    await revoke_sessions(session, user_id=user.id)
    enqueue_device_removal(session, user_id=user.id)
    user.email = None
    user.phone = None
    user.display_name = ""
    user.roles = []
    user.deleted_at = get_current_time()
