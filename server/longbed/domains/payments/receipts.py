from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.errors import InvalidRequestError
from longbed.core.money import CANCELLATION_FEE_CENTS
from longbed.domains.jobs.models import Job
from longbed.domains.jobs.states import JobStatus
from longbed.domains.messaging.support import check_damage_report
from longbed.domains.payments.models import PaymentStatus, Refund, RefundStatus
from longbed.domains.payments.refunds import list_job_refunds
from longbed.domains.payments.schemas import CardSummary, ReceiptLine, ReceiptResponse
from longbed.domains.payments.service import compute_due_cents, list_job_payments
from longbed.domains.payments.tips import build_tip_options
from longbed.domains.ratings.service import find_rating


async def build_receipt(session: AsyncSession, job: Job) -> ReceiptResponse:
    payments = await list_job_payments(session, job_id=job.id)
    lines = [
        build_charge_line(job),
        ReceiptLine(kind="write_off", label="Waived by Longbed", amount_cents=-job.written_off_cents),
        ReceiptLine(kind="tip", label="Tip", amount_cents=job.tip_cents),
        *build_refund_lines(job, await list_job_refunds(session, job_id=job.id)),
    ]
    methods = {payment.method_id: payment.method for payment in payments if payment.status == PaymentStatus.CAPTURED}
    return ReceiptResponse(
        lines=[line for line in lines if line.amount_cents != 0],
        total_cents=sum(line.amount_cents for line in lines),
        breakdown=job.quote.breakdown,
        due_cents=compute_due_cents(job, payments),
        cards=[CardSummary.model_validate(method) for method in methods.values()],
        tip_options=await build_tip_options(session, job),
        rating=await find_rating(session, job_id=job.id),
        can_report_damage=can_report_damage(job),
    )


def build_charge_line(job: Job) -> ReceiptLine:
    charge_cents = job.charge_cents or 0
    if job.status == JobStatus.CANCELLED:
        label = "Cancellation fee" if charge_cents == CANCELLATION_FEE_CENTS else "Charge set by support"
        return ReceiptLine(kind="fee", label=label, amount_cents=charge_cents)
    if charge_cents != job.fare_cents:
        return ReceiptLine(kind="fee", label="Fare, adjusted by support", amount_cents=charge_cents)
    return ReceiptLine(kind="fare", label="Fare", amount_cents=charge_cents)


def build_refund_lines(job: Job, refunds: Sequence[Refund]) -> list[ReceiptLine]:
    """Return one line for each refund request, however many payments covered it."""
    lines: dict[UUID, ReceiptLine] = {}
    for refund in refunds:
        if refund.status == RefundStatus.SUCCEEDED:
            time = job.convert_to_area_time(refund.created_at)
            empty_line = ReceiptLine(kind="refund", label=f"Refund · {time:%b} {time.day}", amount_cents=0)
            lines.setdefault(refund.request_id, empty_line).amount_cents -= refund.amount_cents
    return list(lines.values())


def can_report_damage(job: Job) -> bool:
    try:
        check_damage_report(job)
    except InvalidRequestError:
        return False
    return True
