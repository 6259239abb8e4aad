from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from longbed.api.dependencies import Context, CurrentDriver, Session
from longbed.core.pagination import DEFAULT_PAGE_SIZE, PageSize
from longbed.core.schemas import Page
from longbed.domains.ledger.earnings import build_earnings_week
from longbed.domains.ledger.schemas import EarningsWeek
from longbed.domains.payments.schemas import PaymentTokenRequest
from longbed.domains.payouts.accounts import attach_bank_account, save_payout_account
from longbed.domains.payouts.models import Payout
from longbed.domains.payouts.schemas import EarningsSummary, PayoutAccountResponse, PayoutResponse, PayoutSummary
from longbed.domains.payouts.views import build_earnings_summary, get_payout_details, list_driver_payouts

router = APIRouter(prefix="/driver", tags=["earnings"])


@router.get("/earnings")
async def get_earnings(session: Session, driver: CurrentDriver) -> EarningsSummary:
    return await build_earnings_summary(session, driver_id=driver.id)


@router.get("/earnings/week")
async def get_earnings_week(
    session: Session, driver: CurrentDriver, weeks_ago: Annotated[int, Query(alias="weeksAgo", ge=0, le=1000)] = 0
) -> EarningsWeek:
    return await build_earnings_week(session, driver_id=driver.id, weeks_ago=weeks_ago)


@router.get("/payouts")
async def list_payouts(
    session: Session, driver: CurrentDriver, cursor: str | None = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> Page[PayoutSummary]:
    return await list_driver_payouts(session, driver_id=driver.id, cursor=cursor, limit=limit)


@router.get("/payouts/{payout_id}")
async def get_payout(payout_id: UUID, session: Session, driver: CurrentDriver) -> PayoutResponse:
    return await get_payout_details(session, Payout.driver_id == driver.id, payout_id=payout_id)


@router.put("/payout-account")
async def update_payout_account(
    body: PaymentTokenRequest, session: Session, context: Context, driver: CurrentDriver
) -> PayoutAccountResponse:
    """Replace the driver's bank account. Failed payouts are sent again to the new one."""
    await session.commit()  # Frees the connection while the gateway answers.
    bank_account = await attach_bank_account(context.gateways.payment, user_id=driver.id, token=body.token)
    account = await save_payout_account(session, driver_id=driver.id, bank_account=bank_account)
    return PayoutAccountResponse.model_validate(account)
