from uuid import UUID

from longbed.core.context import AppContext
from longbed.worker.definitions import TaskDefinition
from longbed.workflows.payment_operations import execute_payment_operation


async def process_payment(context: AppContext, payment_id: str) -> None:
    async with context.open_session() as session:
        await execute_payment_operation(session, context.gateways.payment, payment_id=UUID(payment_id))


async def send_receipt(context: AppContext, job_id: str) -> None:
    return None


TASKS = [TaskDefinition(process_payment), TaskDefinition(send_receipt)]
