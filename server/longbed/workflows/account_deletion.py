from typing import Literal
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.errors import ConflictError
from longbed.core.payments import PaymentGateway
from longbed.core.schemas import ApiModel
from longbed.core.settings import Settings
from longbed.domains.auth.sessions import revoke_sessions
from longbed.domains.drivers.profiles import find_profile
from longbed.domains.jobs.models import Job, match_statuses
from longbed.domains.jobs.states import OPEN_STATUSES
from longbed.domains.notifications.service import enqueue_device_removal
from longbed.domains.payments.models import OPEN_PAYMENT_STATUSES, Payment, PaymentMethod, PaymentPurpose
from longbed.domains.payments.service import has_unpaid_charge
from longbed.domains.payouts.models import Payout, PayoutStatus
from longbed.domains.payouts.service import compute_owed_cents, create_early_payout, execute_payout
from longbed.domains.quotes.models import Quote
from longbed.domains.users.models import User
from longbed.domains.users.service import lock_user
from longbed.workflows.account_erasure import erase_personal_data, select_booked_job_ids


class DeletionBlockedByJobError(ConflictError):
    code = "deletion_blocked_by_job"


class DeletionBlockedByChargeError(ConflictError):
    code = "deletion_blocked_by_charge"


class DeletionBlockedByPayoutError(ConflictError):
    code = "deletion_blocked_by_payout"


class DeletionPreview(ApiModel):
    # The error code with which a deletion would be refused now.
    blocker: Literal["deletion_blocked_by_job", "deletion_blocked_by_charge", "deletion_blocked_by_payout"] | None
    # Earnings that the deletion sends to the driver's bank first.
    owed_cents: int
    # The deletion is blocked until the driver corrects their bank details.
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
    has_open_tip = exists().where(
        Job.driver_id == user_id,
        Payment.job_id == Job.id,
        Payment.purpose == PaymentPurpose.TIP,
        Payment.status.in_(OPEN_PAYMENT_STATUSES),
    )
    has_unsent_payout = exists().where(Payout.driver_id == user_id, Payout.status != PayoutStatus.SENT)
    if await session.scalar(select(has_open_tip | has_unsent_payout)):
        return DeletionBlockedByPayoutError(f"user_id={user_id} has a pending tip, or a pending or failed payout")
    return None


async def preview_deletion(session: AsyncSession, *, user_id: UUID) -> DeletionPreview:
    blocker = await find_deletion_blocker(session, user_id=user_id)
    has_failed_payout = exists().where(Payout.driver_id == user_id, Payout.status == PayoutStatus.FAILED)
    return DeletionPreview(
        blocker=None if blocker is None else blocker.code,
        owed_cents=await compute_owed_cents(session, driver_id=user_id),
        has_failed_payout=bool(await session.scalar(select(has_failed_payout))),
    )


async def send_final_payout(session: AsyncSession, gateway: PaymentGateway, *, user_id: UUID) -> None:
    """Pay what the user is owed and commit the outcome, while they can still correct their bank details."""
    if await compute_owed_cents(session, driver_id=user_id) == 0:
        return
    if blocker := await find_deletion_blocker(session, user_id=user_id):
        raise blocker
    if payout := await create_early_payout(session, driver_id=user_id):
        await execute_payout(session, gateway, payout_id=payout.id)


async def delete_user_account(session: AsyncSession, settings: Settings, *, user: User) -> None:
    """Revoke the user's sessions and erase their personal data. Amounts and dates stay for accounting."""
    # Confirm locks a quote and Accept locks the driver, so neither can add a job after the check below.
    await session.execute(select(Quote.id).where(Quote.customer_id == user.id).with_for_update(key_share=True))
    await session.execute(select_booked_job_ids(user.id).with_for_update(key_share=True))
    await lock_user(session, user_id=user.id)
    await find_profile(session, driver_id=user.id, should_lock=True)
    if blocker := await find_deletion_blocker(session, user_id=user.id):
        raise blocker
    if owed_cents := await compute_owed_cents(session, driver_id=user.id):
        raise DeletionBlockedByPayoutError(f"user_id={user.id} has owed_cents={owed_cents} that no payout has claimed")

    await erase_personal_data(session, settings, user_id=user.id)
    await revoke_sessions(session, user_id=user.id)
    enqueue_device_removal(session, user_id=user.id)
    user.deleted_at = get_current_time()
