"""Drivers' bank accounts."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.errors import ConflictError
from longbed.core.outbox import enqueue_task
from longbed.core.payments import BankAccount, PaymentGateway
from longbed.domains.payments.methods import attach_token
from longbed.domains.payouts.models import Payout, PayoutAccount, PayoutStatus
from longbed.domains.users.service import is_user_deleted, lock_user


class DriverAccountDeletedError(ConflictError):
    code = "driver_account_deleted"


async def lock_payable_driver(session: AsyncSession, *, driver_id: UUID) -> None:
    """Lock the driver against deletion, or raise for a deleted one, who could not correct a failed payout."""
    await lock_user(session, user_id=driver_id)
    if await is_user_deleted(session, user_id=driver_id):
        raise DriverAccountDeletedError(f"driver_id={driver_id} deleted their account and cannot be paid")


async def attach_bank_account(gateway: PaymentGateway, *, user_id: UUID, token: str) -> BankAccount:
    """Exchange `token` at the gateway. The caller holds no lock."""
    return await attach_token(gateway, BankAccount, user_id=user_id, token=token)


async def find_payout_account(session: AsyncSession, *, driver_id: UUID) -> PayoutAccount | None:
    return await session.scalar(
        select(PayoutAccount).where(PayoutAccount.driver_id == driver_id, PayoutAccount.replaced_at.is_(None))
    )


async def save_payout_account(session: AsyncSession, *, driver_id: UUID, bank_account: BankAccount) -> PayoutAccount:
    """Make `bank_account` the driver's account, and retry their failed payouts on it."""
    await lock_user(session, user_id=driver_id)
    previous_account = await find_payout_account(session, driver_id=driver_id)
    if previous_account is not None:
        if previous_account.gateway_reference == bank_account.reference:
            return previous_account
        previous_account.replaced_at = get_current_time()
        await session.flush()
    account = PayoutAccount(
        driver_id=driver_id,
        gateway_reference=bank_account.reference,
        bank_name=bank_account.bank_name,
        last_four=bank_account.last_four,
    )
    session.add(account)
    for payout in await session.scalars(
        select(Payout).where(Payout.driver_id == driver_id, Payout.status == PayoutStatus.FAILED)
    ):
        start_payout_attempt(session, payout, account=account)
    await session.flush()
    return account


def start_payout_attempt(session: AsyncSession, payout: Payout, *, account: PayoutAccount) -> None:
    """Store the intent to send `payout` to `account` under a new idempotency key. The driver's user row is locked."""
    payout.account = account
    payout.attempt_id = uuid4()
    payout.status = PayoutStatus.PENDING
    payout.schedule_retry()
    enqueue_task(session, "process_payout", payout.id)
