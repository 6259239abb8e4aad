from uuid import UUID

from fastapi import APIRouter

from longbed.api.dependencies import Context, CurrentUser, Session
from longbed.domains.jobs.models import Job
from longbed.domains.jobs.schemas import JobResponse
from longbed.domains.jobs.service import get_job
from longbed.domains.jobs.views import build_job_response
from longbed.domains.payments.receipts import build_receipt
from longbed.domains.payments.schemas import PayJobRequest, ReceiptResponse, TipRequest
from longbed.workflows import customer_payments

router = APIRouter(prefix="/jobs/{job_id}", tags=["payments"])


@router.get("/receipt")
async def get_receipt(job_id: UUID, session: Session, user: CurrentUser) -> ReceiptResponse:
    return await build_receipt(session, await get_job(session, Job.customer_id == user.id, job_id=job_id))


@router.post("/tip")
async def tip_driver(
    job_id: UUID, body: TipRequest, session: Session, context: Context, user: CurrentUser
) -> ReceiptResponse:
    job = await customer_payments.tip_driver(
        session, context.gateways.payment, job_id=job_id, customer_id=user.id, request=body
    )
    return await build_receipt(session, job)


@router.post("/payment")
async def pay_job(
    job_id: UUID, body: PayJobRequest, session: Session, context: Context, user: CurrentUser
) -> JobResponse:
    """Supply a card for a job whose paymentStatus is payment_failed or authorization_failed."""
    job = await customer_payments.pay_job(
        session, context.gateways.payment, job_id=job_id, customer_id=user.id, method_id=body.payment_method_id
    )
    return await build_job_response(session, context.settings, job, viewer_id=user.id)
