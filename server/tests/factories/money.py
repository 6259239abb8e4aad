"""Jobs whose money has moved, and the requests that move it."""

from uuid import uuid4

from longbed.domains.payments.intents import MAX_RETRY_DELAY
from longbed.domains.payouts.service import create_early_payout
from longbed.worker.tasks.payments import reconcile_payments
from tests.factories.jobs import create_delivered_job
from tests.factories.payments import create_bank_account, create_card
from tests.factories.users import create_customer
from tests.fakes.payment_tokens import APPROVED_CARD


async def build_card_options(context, number):
    """Return booking options for a new customer whose only card has `number`."""
    customer = await create_customer(context)
    return {"customer": customer, "payment_method_id": await create_card(context, customer=customer, number=number)}


async def create_charged_job(client, context, *, card_number=APPROVED_CARD, **options):
    """Deliver a job, $56 unless `options` say otherwise, and run its capture."""
    haul = await create_delivered_job(client, context, **await build_card_options(context, card_number), **options)
    await context.publisher.run_tasks(context)
    return haul


async def send_tip(client, haul, amount_cents, **fields):
    body = {"amountCents": amount_cents} | fields
    return await client.post(f"/jobs/{haul.job_id}/tip", json=body, headers=haul.customer.headers)


async def pay_with_new_card(client, context, haul, number=APPROVED_CARD):
    body = {"paymentMethodId": str(await create_card(context, customer=haul.customer, number=number))}
    return await client.post(f"/jobs/{haul.job_id}/payment", json=body, headers=haul.customer.headers)


async def send_ops_action(client, agent, haul, action, **fields):
    body = {"id": str(uuid4()), "reason": "Scuffed leg"} | fields
    return await client.post(f"/ops/jobs/{haul.job_id}/{action}", json=body, headers=agent.headers)


async def fetch_receipt(client, haul):
    return (await client.get(f"/jobs/{haul.job_id}/receipt", headers=haul.customer.headers)).raise_for_status().json()


async def fetch_earnings(client, driver):
    return (await client.get("/driver/earnings", headers=driver.headers)).raise_for_status().json()


async def run_reconciliation(context, clock):
    """Move the clock past every retry delay, and run what reconciliation then finds."""
    clock.shift(MAX_RETRY_DELAY)
    await reconcile_payments(context)
    await context.publisher.run_tasks(context)


async def pay_out_earnings(context, *, driver):
    await create_bank_account(context, driver=driver)
    async with context.open_session() as session:
        await create_early_payout(session, driver_id=driver.id)
    await context.publisher.run_tasks(context)
