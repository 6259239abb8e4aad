"""One customer's records of every kind, and a valid request to each operation that names them."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from longbed.core.clock import get_current_time
from longbed.domains.jobs.service import get_job
from longbed.worker.tasks.payouts import run_payouts
from tests.factories.areas import PICKUP, get_or_create_area, move_north
from tests.factories.jobs import (
    Haul,
    create_assigned_job,
    create_delivered_job,
    fetch_job,
    fetch_offer,
    respond_to_offer,
    send_ping,
)
from tests.factories.messages import create_thread, send_message
from tests.factories.payments import create_bank_account, create_card
from tests.factories.photos import build_jpeg, upload_job_photo
from tests.factories.quotes import build_stop_body
from tests.factories.users import Account, create_agent, create_driver

PRIVATE_TEXTS = ["924 5th St NE", "7420 12th St NW", "Robin Seller", "+12025550177", "side gate", "Private"]


@dataclass(frozen=True)
class Records:
    haul: Haul
    replaced_driver: Account
    path_values: dict
    message_id: str

    def build_request(self, operation):
        """Return the arguments of client.request. One body serves all, since unknown fields are ignored."""
        values = self.path_values
        now = get_current_time().isoformat()
        request = {"method": operation.method, "url": operation.path.format_map(values)}
        if operation.name in ("upload_job_photo", "upload_photo"):
            fields = {"id": str(uuid4()), "purpose": "pickup", "takenAt": now}
            return request | {"data": fields, "files": {"file": build_jpeg()}}
        if operation.name == "download_photo":
            return request | {"params": {"expires": 4_000_000_000, "signature": "0" * 64}}
        body = {
            "id": str(uuid4()),
            "amountCents": 500,
            "body": "Hello",
            "deviceTime": now,
            "expectedFeeCents": 1000,
            "itemDescription": "Oak dresser",
            "jobId": values["job_id"],
            "lastMessageId": self.message_id,
            "name": "Other",
            "paymentMethodId": values["method_id"],
            "quoteId": values["quote_id"],
            "reason": "Testing",
            "response": "accept",
            "stars": 1,
            "stop": build_stop_body(PICKUP, label="1 Other St"),
            "topic": "general",
        }
        return request if operation.method == "get" else request | {"json": body}


async def create_paid_out_driver(client, context, clock):
    """Return a driver who stands 1 km from the pickup, and the id of their payout."""
    driver = (await create_delivered_job(client, context)).driver
    await create_bank_account(context, driver=driver)
    clock.shift(timedelta(days=2))
    await run_payouts(context)
    await send_ping(client, driver, move_north(PICKUP, 1000))
    return driver, (await client.get("/driver/payouts", headers=driver.headers)).json()["items"][0]["id"]


async def create_records(client, context, clock):
    driver, payout_id = await create_paid_out_driver(client, context, clock)
    first_haul = await create_assigned_job(client, context, driver=await create_driver(context))
    job_id, customer = first_haul.job_id, first_haul.customer
    agent = await create_agent(context)
    await client.post(f"/ops/jobs/{job_id}/replace-driver", json={"reason": "No answer"}, headers=agent.headers)
    offer = await fetch_offer(client, driver)
    (await respond_to_offer(client, driver, offer)).raise_for_status()

    address_id = str(uuid4())
    address = {"name": "Private", "stop": build_stop_body(PICKUP)}
    (await client.put(f"/saved-addresses/{address_id}", json=address, headers=customer.headers)).raise_for_status()
    (await client.post(f"/jobs/{job_id}/tracking-link", headers=customer.headers)).raise_for_status()
    message = (await send_message(client, driver, f"/jobs/{job_id}", "Private")).json()
    async with context.open_session() as session:
        job = await get_job(session, job_id=job_id)
    path_values = {
        "address_id": address_id,
        "area_id": str((await get_or_create_area(context)).id),
        "driver_id": str(driver.id),
        "job_id": job_id,
        "method_id": str(await create_card(context, customer=customer)),
        "offer_id": offer["id"],
        "payout_id": payout_id,
        "photo_id": (await upload_job_photo(client, driver, job_id=job_id, purpose="pickup")).json()["id"],
        "quote_id": str(job.quote_id),
        "thread_id": await create_thread(client, customer, body="Private"),
    }
    return Records(Haul(job_id, customer, driver), first_haul.driver, path_values, message["id"])


async def fetch_customer_view(client, records):
    """Return everything that the customer can read of their records."""
    paths = [
        "/jobs",
        "/jobs/{job_id}/messages",
        "/jobs/{job_id}/tracking-link",
        "/messages/unread",
        "/payment-methods",
        "/saved-addresses",
        "/support/threads/{thread_id}/messages",
    ]
    headers = records.haul.customer.headers
    responses = [await client.get(path.format_map(records.path_values), headers=headers) for path in paths]
    return [await fetch_job(client, records.haul), *(response.raise_for_status().json() for response in responses)]
