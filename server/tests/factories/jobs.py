"""Jobs in each status, made through the API."""

from dataclasses import dataclass

from longbed.core.clock import get_current_time
from tests.factories.payments import create_card
from tests.factories.photos import upload_job_photo
from tests.factories.quotes import create_quote
from tests.factories.users import Account, create_customer, create_driver


@dataclass(frozen=True)
class Haul:
    job_id: str
    customer: Account
    driver: Account | None = None


async def book_job(client, context, *, customer=None, payment_method_id=None, job_fields=None, **quote_overrides):
    customer = customer or await create_customer(context)
    quote = await create_quote(context, customer=customer, **quote_overrides)
    body = {
        "quoteId": str(quote.id),
        "paymentMethodId": str(payment_method_id or await create_card(context, customer=customer)),
        "itemDescription": "Oak dresser",
        "note": "The side gate is open",
    }
    response = await client.post("/jobs", json=body | (job_fields or {}), headers=customer.headers)
    return Haul(response.raise_for_status().json()["id"], customer)


async def fetch_job(client, haul, *, viewer=None):
    response = await client.get(f"/jobs/{haul.job_id}", headers=(viewer or haul.customer).headers)
    return response.raise_for_status().json()


async def fetch_offer(client, driver):
    return (await client.get("/driver/state", headers=driver.headers)).raise_for_status().json()["offer"]


async def respond_to_offer(client, driver, offer, response="accept"):
    return await client.post(f"/offers/{offer['id']}/respond", json={"response": response}, headers=driver.headers)


async def send_step(client, haul, step, **fields):
    body = {"deviceTime": get_current_time().isoformat()} | fields
    return await client.post(f"/jobs/{haul.job_id}/{step}", json=body, headers=haul.driver.headers)


async def finish_step(client, haul, step):
    """Upload the photo that `step` ("start" or "complete") needs, and send the step."""
    purpose = "pickup" if step == "start" else "delivery"
    (await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose=purpose)).raise_for_status()
    return (await send_step(client, haul, step)).raise_for_status()


async def cancel_job(client, haul, *, expected_fee_cents):
    body = {"expectedFeeCents": expected_fee_cents}
    return await client.post(f"/jobs/{haul.job_id}/cancel", json=body, headers=haul.customer.headers)


async def create_assigned_job(client, context, *, driver=None, **booking_options):
    """Book a job that `driver` accepts. The driver must be the nearest free one; a new one stands at the pickup."""
    driver = driver or await create_driver(context)
    haul = await book_job(client, context, **booking_options)
    (await respond_to_offer(client, driver, await fetch_offer(client, driver))).raise_for_status()
    return Haul(haul.job_id, haul.customer, driver)


async def create_loaded_job(client, context, **options):
    haul = await create_assigned_job(client, context, **options)
    await finish_step(client, haul, "start")
    return haul


async def create_delivered_job(client, context, **options):
    """The capture task is still held; publisher.run_tasks makes the job paid."""
    haul = await create_loaded_job(client, context, **options)
    await finish_step(client, haul, "complete")
    return haul


def build_ping(position, *, recorded_at=None, job_id=None):
    return dict(position, recordedAt=(recorded_at or get_current_time()).isoformat(), jobId=job_id)


async def send_pings(client, driver, pings):
    return (await client.post("/driver/pings", json={"pings": pings}, headers=driver.headers)).raise_for_status().json()


async def send_ping(client, driver, position, **ping_options):
    return await send_pings(client, driver, [build_ping(position, **ping_options)])
