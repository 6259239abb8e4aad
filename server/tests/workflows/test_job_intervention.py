from sqlalchemy import select

from longbed.domains.audit.models import AuditEntry
from longbed.domains.users.models import Role, User
from longbed.domains.users.service import grant_role
from tests.factories.jobs import book_job, create_assigned_job, create_loaded_job, fetch_job
from tests.factories.messages import create_thread, send_message
from tests.factories.users import create_agent


async def end_job(client, agent, haul, action, *, charge_cents=0, driver_pay_cents=0):
    body = {"reason": "Breakdown", "chargeCents": charge_cents, "driverPayCents": driver_pay_cents}
    return await client.post(f"/ops/jobs/{haul.job_id}/{action}", json=body, headers=agent.headers)


async def create_withdrawn_job_of_agent(client, context):
    haul = await create_assigned_job(client, context)
    await client.post(f"/jobs/{haul.job_id}/withdraw", json={"reason": "Flat tire"}, headers=haul.driver.headers)
    async with context.open_session() as session:
        grant_role(session, user=await session.get_one(User, haul.driver.id), role=Role.OPS)
    return haul


async def test_ops_cancels_loaded_job_on_entered_terms(client, context):
    haul = await create_loaded_job(client, context)

    await end_job(client, await create_agent(context), haul, "cancel", charge_cents=2000, driver_pay_cents=3000)

    job = await fetch_job(client, haul)
    assert (job["status"], job["chargeCents"], job["driverShareCents"]) == ("cancelled", 2000, 3000)


async def test_job_completed_by_ops_is_captured(client, context, publisher):
    haul = await create_loaded_job(client, context)

    await end_job(client, await create_agent(context), haul, "complete", charge_cents=5600, driver_pay_cents=4760)
    await publisher.run_tasks(context)

    assert (await fetch_job(client, haul))["status"] == "paid"


async def test_charge_above_fare_is_refused(client, context):
    haul = await create_loaded_job(client, context)

    response = await end_job(client, await create_agent(context), haul, "complete", charge_cents=5601)

    assert response.json()["code"] == "invalid_settlement"


async def test_agent_cannot_act_on_own_job(client, context):
    agent = await create_agent(context)
    haul = await book_job(client, context, customer=agent)

    assert (await end_job(client, agent, haul, "cancel")).json()["code"] == "own_record"


async def test_intervention_is_audited(client, context):
    agent = await create_agent(context)

    await end_job(client, agent, await book_job(client, context), "cancel")

    async with context.open_session() as session:
        [entry] = await session.scalars(select(AuditEntry))
    assert (entry.actor_id, entry.action, entry.reason) == (agent.id, "cancel_job", "Breakdown")


async def test_agent_cannot_act_on_job_that_they_withdrew_from(client, context):
    haul = await create_withdrawn_job_of_agent(client, context)

    assert (await end_job(client, haul.driver, haul, "cancel")).json()["code"] == "own_record"


async def test_agent_cannot_answer_thread_about_job_that_they_withdrew_from(client, context):
    haul = await create_withdrawn_job_of_agent(client, context)
    thread_id = await create_thread(client, haul.customer, jobId=haul.job_id)

    assert (await send_message(client, haul.driver, f"/ops/threads/{thread_id}")).json()["code"] == "own_record"
