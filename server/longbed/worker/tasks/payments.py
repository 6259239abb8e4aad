from uuid import UUID

from longbed.core.context import AppContext
from longbed.core.outbox import enqueue_task
from longbed.domains.jobs.service import get_job
from longbed.domains.payments.intents import GatewayIntent, claim_due_intents
from longbed.domains.payments.models import Payment, Refund
from longbed.domains.payments.receipt_email import build_receipt_email
from longbed.domains.payments.receipts import build_receipt
from longbed.domains.payouts.models import Payout
from longbed.domains.users.models import User
from longbed.worker.definitions import TaskDefinition
from longbed.workflows.authorization_renewal import start_due_renewals
from longbed.workflows.payment_operations import execute_payment_operation
from longbed.workflows.refunds import execute_refund

TASK_NAMES: dict[type[GatewayIntent], str] = {
    Payment: "process_payment",
    Refund: "process_refund",
    Payout: "process_payout",
}


async def process_payment(context: AppContext, payment_id: str) -> None:
    async with context.open_session() as session:
        payment = await session.get_one(Payment, UUID(payment_id))
        await execute_payment_operation(session, context.gateways.payment, payment=payment)


async def process_refund(context: AppContext, refund_id: str) -> None:
    async with context.open_session() as session:
        await execute_refund(session, context.gateways.payment, refund_id=UUID(refund_id))


async def reconcile_payments(context: AppContext) -> None:
    """Repeat, with its stored idempotency key, every gateway call whose outcome was never recorded."""
    async with context.open_session() as session:
        for model, task_name in TASK_NAMES.items():
            for intent_id in await claim_due_intents(session, model):
                enqueue_task(session, task_name, intent_id)


async def renew_authorizations(context: AppContext) -> None:
    async with context.open_session() as session:
        await start_due_renewals(session)


async def send_receipt(context: AppContext, job_id: str) -> None:
    async with context.open_session() as session:
        job = await get_job(session, job_id=UUID(job_id))
        customer = await session.get_one(User, job.customer_id)
        receipt = await build_receipt(session, job)
    if customer.email is not None:
        await context.gateways.email.send(build_receipt_email(job, receipt, recipient=customer.email))


TASKS = [
    TaskDefinition(process_payment),
    TaskDefinition(process_refund),
    TaskDefinition(reconcile_payments, interval_s=5),
    TaskDefinition(renew_authorizations, interval_s=30),
    TaskDefinition(send_receipt),
]
