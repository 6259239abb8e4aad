from tests.factories.jobs import book_job, cancel_job
from tests.factories.users import create_customer


async def list_jobs(client, customer, **parameters):
    return (await client.get("/jobs", params=parameters, headers=customer.headers)).json()


async def test_pages_list_each_job_once_newest_first(client, context, clock):
    customer = await create_customer(context)
    job_ids = []
    for _ in range(3):
        job_ids.insert(0, (await book_job(client, context, customer=customer)).job_id)
        clock.shift(1)

    first_page = await list_jobs(client, customer, limit=2)
    last_page = await list_jobs(client, customer, limit=2, cursor=first_page["nextCursor"])

    assert [job["id"] for job in first_page["items"] + last_page["items"]] == job_ids
    assert last_page["nextCursor"] is None


async def test_open_filter_leaves_out_cancelled_job(client, context):
    open_haul = await book_job(client, context)
    await cancel_job(client, await book_job(client, context, customer=open_haul.customer), expected_fee_cents=0)

    page = await list_jobs(client, open_haul.customer, filter="open")

    assert [job["id"] for job in page["items"]] == [open_haul.job_id]


async def test_malformed_cursor_is_refused(client, context):
    assert (await list_jobs(client, await create_customer(context), cursor="page-2"))["code"] == "invalid_request"


async def test_other_customer_cannot_read_job(client, context):
    haul = await book_job(client, context)
    stranger = await create_customer(context)

    assert (await client.get(f"/jobs/{haul.job_id}", headers=stranger.headers)).status_code == 404
