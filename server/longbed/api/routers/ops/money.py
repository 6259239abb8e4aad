from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from longbed.api.dependencies import Context, CurrentAgent, Session
from longbed.core.pagination import DEFAULT_PAGE_SIZE, PageSize
from longbed.core.schemas import Page
from longbed.domains.jobs.schemas import ReasonRequest
from longbed.domains.jobs.service import get_job
from longbed.domains.payments import ops_views
from longbed.domains.payments.ops_schemas import (
    AdjustmentRequest,
    JobMoney,
    RefundRequest,
    SettlementRequest,
)
from longbed.domains.payouts.models import PayoutStatus
from longbed.domains.payouts.schemas import OpsPayoutResponse, OpsPayoutSummary
from longbed.domains.payouts.views import get_payout_details, list_all_payouts
from longbed.workflows import money_corrections, refunds

router = APIRouter(prefix="/ops", tags=["ops"])


@router.get("/jobs/{job_id}/money")
async def get_job_money(job_id: UUID, session: Session, agent: CurrentAgent) -> JobMoney:
    return await ops_views.build_job_money(session, await get_job(session, job_id=job_id))


@router.post("/jobs/{job_id}/refunds")
async def refund_job(
    job_id: UUID, body: RefundRequest, session: Session, context: Context, agent: CurrentAgent
) -> JobMoney:
    job = await refunds.refund_job(session, context.gateways.payment, job_id=job_id, agent=agent, request=body)
    return await ops_views.build_job_money(session, job)


@router.post("/jobs/{job_id}/write-off")
async def write_off_job(job_id: UUID, body: ReasonRequest, session: Session, agent: CurrentAgent) -> JobMoney:
    job = await money_corrections.write_off_job(session, job_id=job_id, agent=agent, reason=body.reason)
    return await ops_views.build_job_money(session, job)


@router.post("/jobs/{job_id}/adjustments")
async def adjust_driver_pay(job_id: UUID, body: AdjustmentRequest, session: Session, agent: CurrentAgent) -> JobMoney:
    job = await money_corrections.adjust_driver_pay(session, job_id=job_id, agent=agent, request=body)
    return await ops_views.build_job_money(session, job)


@router.post("/jobs/{job_id}/settlement")
async def settle_cancelled_job(
    job_id: UUID, body: SettlementRequest, session: Session, agent: CurrentAgent
) -> JobMoney:
    job = await money_corrections.settle_cancelled_job(session, job_id=job_id, agent=agent, request=body)
    return await ops_views.build_job_money(session, job)


@router.get("/payouts")
async def list_ops_payouts(
    session: Session,
    agent: CurrentAgent,
    status: PayoutStatus | None = None,
    driver_id: Annotated[UUID | None, Query(alias="driverId")] = None,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[OpsPayoutSummary]:
    return await list_all_payouts(session, status=status, driver_id=driver_id, cursor=cursor, limit=limit)


@router.get("/payouts/{payout_id}")
async def get_ops_payout(payout_id: UUID, session: Session, agent: CurrentAgent) -> OpsPayoutResponse:
    return await get_payout_details(session, payout_id=payout_id)
