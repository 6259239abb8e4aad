"""50 jobs and 20 drivers, with accepts, declines, expiries and cancellations racing on PostgreSQL."""

import asyncio
import random
from collections import Counter

from sqlalchemy import select

from benchmarks.faults.invariants import count_overlapping_assignments
from longbed.domains.jobs.models import Job, JobEvent
from longbed.domains.jobs.states import OPEN_STATUSES
from longbed.domains.matching.models import Offer, OfferStatus
from longbed.worker.tasks.matching import advance_due_jobs
from tests.factories.areas import PICKUP, move_north
from tests.factories.jobs import Haul, book_job, cancel_job, finish_step, respond_to_offer, send_ping
from tests.factories.users import create_driver

MAX_ROUND_COUNT = 60


async def run_driver_turn(client, driver, choice):
    state = await send_ping(client, driver, PICKUP)
    if state["job"] is not None:
        step = "complete" if state["job"]["status"] == "loaded" else "start"
        await finish_step(client, Haul(state["job"]["id"], None, driver), step)
    elif state["offer"] is not None and choice != "ignore":
        # Sent twice at once, as after a double tap.
        responses = await asyncio.gather(*(respond_to_offer(client, driver, state["offer"], choice) for _ in range(2)))
        assert {response.status_code for response in responses} <= {200, 409}


async def load_all(context, statement):
    async with context.open_session() as session:
        return (await session.scalars(statement)).all()


async def run_round(client, context, clock, generator, drivers, hauls):
    async def advance_worker():
        clock.shift(8)
        await advance_due_jobs(context)

    operations = [
        *(run_driver_turn(client, driver, generator.choice(["accept", "decline", "ignore"])) for driver in drivers),
        *(
            cancel_job(client, haul, expected_fee_cents=generator.choice([0, 1000]))
            for haul in generator.sample(hauls, 2)
        ),
        advance_worker(),
        advance_worker(),
    ]
    generator.shuffle(operations)
    await asyncio.gather(*operations)


async def test_racing_matching_never_assigns_twice_or_strands_job(client, context, clock, caplog):
    generator = random.Random(5)
    drivers = [await create_driver(context, position=move_north(PICKUP, 100 * index)) for index in range(20)]
    hauls = await asyncio.gather(*(book_job(client, context) for _ in range(50)))

    for _ in range(MAX_ROUND_COUNT):
        await run_round(client, context, clock, generator, drivers, hauls)
        statuses = Counter(await load_all(context, select(Job.status)))
        if not statuses.keys() & OPEN_STATUSES:
            break

    assert statuses.keys() == {"delivered", "cancelled"}
    assert count_overlapping_assignments(await load_all(context, select(JobEvent).order_by(JobEvent.id))) == 0
    assert set(await load_all(context, select(Offer.status))) - {OfferStatus.CANCELLED} == {
        "accepted",
        "declined",
        "expired",
    }
    assert [record for record in caplog.records if record.levelname == "ERROR"] == []
