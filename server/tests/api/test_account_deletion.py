from uuid import uuid4

import polyline
import pytest
from sqlalchemy import func, select, text

from longbed.core.geo import Coordinate
from longbed.domains.jobs.models import Job
from longbed.domains.ledger.models import LedgerEntry
from longbed.domains.metadata import load_metadata
from longbed.domains.payouts.models import Payout
from longbed.domains.photos.models import Photo
from longbed.domains.quotes.stops import Stop
from longbed.worker.tasks.accounts import finish_account_erasures
from longbed.worker.tasks.payouts import run_payouts
from longbed.workflows.job_search import continue_search
from tests.factories.applications import (
    approve_applicant,
    review_driver,
    send_application,
    send_renewal,
    upload_photo_id,
)
from tests.factories.jobs import (
    book_job,
    create_assigned_job,
    create_delivered_job,
    fetch_job,
    fetch_offer,
    finish_step,
    send_ping,
    send_step,
)
from tests.factories.messages import create_thread, send_message
from tests.factories.payments import create_bank_account, create_card
from tests.factories.photos import upload_job_photo
from tests.factories.quotes import build_stop_body
from tests.factories.sockets import connect_socket, open_socket, wait_for_close_code
from tests.factories.users import create_agent, create_customer, create_driver, delete_account
from tests.fakes.payment_tokens import CAPTURE_FAILING_CARD

DAY_S = 24 * 3600
HOME = Coordinate(lat=38.912345, lng=-77.012345)
SHOP = Coordinate(lat=38.923456, lng=-77.023456)
DRIVING_POSITION = Coordinate(lat=38.901234, lng=-77.001234)
ROUTE = polyline.encode([(HOME.lat, HOME.lng), (SHOP.lat, SHOP.lng)])
PERSONAL_TEXTS = [
    *["Zelda", "Quimby", "zq@example.com", "2025550199", "ZQ 9917", "1984-03-29", "Wisteria", "Juniper", "Thaddeus"],
    *["38.912345", "77.012345", "38.923456", "77.023456", "38.901234", "77.001234", ROUTE, "marmalade"],
]


async def find_personal_texts(context):
    """Return each of PERSONAL_TEXTS that any row holds, with the names of its tables."""
    tables_by_text = {}
    async with context.open_session() as session:
        for table_name in load_metadata().tables:
            rows = "\n".join(await session.scalars(text(f"SELECT t::text FROM {table_name} t")))
            for personal_text in PERSONAL_TEXTS:
                if personal_text.lower() in rows.lower():
                    tables_by_text.setdefault(personal_text, []).append(table_name)
    return tables_by_text


async def compute_totals(context):
    columns = (Job.fare_cents, Job.charge_cents, LedgerEntry.amount_cents, Payout.amount_cents)
    async with context.open_session() as session:
        return [await session.scalar(select(func.sum(column))) for column in columns]


def list_photo_ids(settings):
    return {path.stem for path in settings.photo_directory.rglob("*") if path.is_file()}


async def act_as_customer(client, context, user):
    address = {"name": "Home", "stop": build_stop_body(HOME, label="17 Wisteria Ln")}
    (await client.put(f"/saved-addresses/{uuid4()}", json=address, headers=user.headers)).raise_for_status()
    haul = await create_assigned_job(
        client,
        context,
        customer=user,
        pickup=Stop(**dict(HOME), label="17 Wisteria Ln", street="Wisteria Ln", contact_name="Thaddeus"),
        dropoff=Stop(**dict(SHOP), label="9 Juniper Ct", street="Juniper Ct"),
        polyline=ROUTE,
        job_fields={
            "itemDescription": "Zelda's dresser",
            "note": "Ring Quimby",
            "itemPhotoIds": [await upload_photo_id(client, user, purpose="item")],
        },
    )
    path = f"/jobs/{haul.job_id}"
    (await client.post(f"{path}/tracking-link", headers=user.headers)).raise_for_status()
    await send_ping(client, haul.driver, HOME, job_id=haul.job_id)
    (await send_message(client, user, path, "The code is marmalade")).raise_for_status()
    photo_ids = [await upload_photo_id(client, haul.driver, purpose="message")]
    (await send_message(client, haul.driver, path, "Hi Zelda", photoIds=photo_ids)).raise_for_status()
    for step, purpose, position in (("start", "pickup", HOME), ("complete", "delivery", SHOP)):
        await upload_job_photo(client, haul.driver, job_id=haul.job_id, purpose=purpose, **dict(position))
        (await send_step(client, haul, step, position=dict(position))).raise_for_status()
    rating = {"jobId": haul.job_id, "stars": 5, "comment": "Thanks from Zelda"}
    (await client.post("/ratings", json=rating, headers=user.headers)).raise_for_status()
    return haul


async def act_as_driver(client, context, user, agent):
    fields = {"legalName": "Zelda Quimby", "dateOfBirth": "1984-03-29", "plate": "ZQ 9917"}
    await send_application(client, context, user, **fields)
    await review_driver(client, agent, user, "reject", reason="Quimby's card is blurred")
    await send_application(client, context, user, **fields)
    (await approve_applicant(client, context, user)).raise_for_status()
    (await client.post("/driver/online", json=dict(DRIVING_POSITION), headers=user.headers)).raise_for_status()
    haul = await create_assigned_job(client, context, driver=user)
    await send_ping(client, user, DRIVING_POSITION, job_id=haul.job_id)
    (await send_message(client, user, f"/jobs/{haul.job_id}", "I smell marmalade")).raise_for_status()
    await upload_job_photo(client, user, job_id=haul.job_id, purpose="pickup", **dict(DRIVING_POSITION))
    await finish_step(client, haul, "start")
    await finish_step(client, haul, "complete")
    (await send_renewal(client, user, expires_on="2028-03-01")).raise_for_status()


@pytest.fixture
async def active_user(client, context, publisher, clock):
    """A user who has booked, driven, been paid out and written to support."""
    user = await create_customer(context, display_name="Zelda Quimby", email="zq@example.com", phone="+12025550199")
    agent = await create_agent(context)
    await act_as_driver(client, context, user, agent)
    haul = await act_as_customer(client, context, user)
    await publisher.run_tasks(context)
    refund = {"id": str(uuid4()), "amountCents": 500, "reason": "Zelda waited"}
    (await client.post(f"/ops/jobs/{haul.job_id}/refunds", json=refund, headers=agent.headers)).raise_for_status()
    photo_ids = [await upload_photo_id(client, user, purpose="message")]
    thread_id = await create_thread(client, user, body="More marmalade", photoIds=photo_ids)
    await send_message(client, agent, f"/ops/threads/{thread_id}", "Hello Zelda")
    # The other driver moves on, so that their own position is no longer the user's door.
    clock.shift(10)
    await send_ping(client, haul.driver, Coordinate(lat=38.95, lng=-77.05))
    clock.shift(2 * DAY_S)
    await run_payouts(context)
    await publisher.run_tasks(context)
    (await client.post("/auth/request", json={"identifier": "+12025550199"})).raise_for_status()
    # Its email stays unsent.
    (await review_driver(client, agent, user, "suspend", reason="Quimby was rude")).raise_for_status()
    return user


async def test_no_personal_data_outlasts_the_damage_window(client, context, settings, clock, active_user):
    assert set(await find_personal_texts(context)) == set(PERSONAL_TEXTS)
    assert len(list_photo_ids(settings)) == 11

    (await delete_account(client, active_user)).raise_for_status()
    clock.shift(14 * DAY_S)
    await finish_account_erasures(context)

    assert await find_personal_texts(context) == {}
    assert list_photo_ids(settings) == set()


async def test_only_job_photos_remain_during_the_damage_window(client, context, settings, active_user):
    await delete_account(client, active_user)
    await finish_account_erasures(context)

    async with context.open_session() as session:
        job_photo_ids = set(map(str, await session.scalars(select(Photo.id).where(Photo.job_id.is_not(None)))))
    assert len(job_photo_ids) == 6
    assert list_photo_ids(settings) == job_photo_ids
    assert await find_personal_texts(context) == {}


async def test_job_and_payout_totals_are_unchanged(client, context, clock, active_user):
    assert await compute_totals(context) == [11200, 11200, 9520, 9520]

    await delete_account(client, active_user)
    clock.shift(14 * DAY_S)
    await finish_account_erasures(context)

    assert await compute_totals(context) == [11200, 11200, 9520, 9520]


async def test_open_socket_closes_at_deletion(client, context, socket_url):
    customer = await create_customer(context)
    async with open_socket(socket_url, customer) as websocket:
        await delete_account(client, customer)

        assert await wait_for_close_code(websocket) == 4401


async def test_new_socket_is_refused_after_deletion(client, context, socket_url):
    customer = await create_customer(context)
    await delete_account(client, customer)

    async with connect_socket(socket_url, customer.token) as websocket:
        assert await wait_for_close_code(websocket) == 4401


@pytest.mark.parametrize("elapsed_days", [0, 91], ids=["current token", "expired token"])
async def test_token_of_deleted_account_is_refused_as_account_deleted(client, context, clock, elapsed_days):
    customer = await create_customer(context)
    await delete_account(client, customer)
    clock.shift(elapsed_days * DAY_S)

    response = await client.get("/me", headers=customer.headers)

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


@pytest.mark.parametrize("role", ["customer", "driver"])
async def test_deletion_is_refused_during_a_job(client, context, role):
    haul = await create_assigned_job(client, context)

    assert (await delete_account(client, getattr(haul, role))).json()["code"] == "deletion_blocked_by_job"


async def test_deletion_is_refused_with_an_unpaid_charge(client, context, publisher):
    customer = await create_customer(context)
    card_id = await create_card(context, customer=customer, number=CAPTURE_FAILING_CARD)
    await create_delivered_job(client, context, customer=customer, payment_method_id=card_id)
    await publisher.run_tasks(context)

    assert (await delete_account(client, customer)).json()["code"] == "deletion_blocked_by_charge"


@pytest.mark.parametrize(("deleted_role", "viewer_role"), [("customer", "driver"), ("driver", "customer")])
async def test_the_other_party_still_sees_the_job(client, context, publisher, deleted_role, viewer_role):
    haul = await create_delivered_job(client, context)
    await create_bank_account(context, driver=haul.driver)
    await publisher.run_tasks(context)

    (await delete_account(client, getattr(haul, deleted_role))).raise_for_status()

    assert (await fetch_job(client, haul, viewer=getattr(haul, viewer_role)))["fareCents"] == 5600


async def test_a_deleted_drivers_pending_offer_moves_to_the_next_driver(client, context, settings):
    driver = await create_driver(context)
    haul = await book_job(client, context)
    next_driver = await create_driver(context)

    (await delete_account(client, driver)).raise_for_status()
    async with context.open_session() as session:
        await continue_search(session, settings, job=await session.get_one(Job, haul.job_id))

    assert (await fetch_offer(client, next_driver))["jobId"] == haul.job_id
