import pytest

from tests.factories.jobs import book_job, cancel_job, create_assigned_job, create_loaded_job, finish_step
from tests.factories.users import create_customer


async def share_job(client, haul):
    """Return the token of the job's link."""
    response = await client.post(f"/jobs/{haul.job_id}/tracking-link", headers=haul.customer.headers)
    return response.raise_for_status().json()["url"].removeprefix("http://api.test/console/track/#")


async def open_link(client, token):
    return await client.get("/shared-tracking", headers={"Tracking-Token": token})


async def test_link_shows_only_status_eta_truck_and_first_name(client, context):
    haul = await create_loaded_job(client, context)

    tracking = (await open_link(client, await share_job(client, haul))).json()

    assert tracking.pop("arrivesAt").endswith("-05:00")
    assert tracking == {
        "status": "loaded",
        "scheduledFor": None,
        "hasDriverArrived": False,
        "driver": {"firstName": "Dana", "truck": "Ford F-150", "plate": "GH 4821"},
    }


async def test_link_has_no_driver_during_search(client, context):
    token = await share_job(client, await book_job(client, context))

    assert (await open_link(client, token)).json()["driver"] is None


async def test_sharing_again_returns_same_link(client, context):
    haul = await book_job(client, context)

    assert await share_job(client, haul) == await share_job(client, haul)


async def test_get_link_returns_url_only_while_shared(client, context):
    haul = await book_job(client, context)
    path = f"/jobs/{haul.job_id}/tracking-link"
    unshared = await client.get(path, headers=haul.customer.headers)

    token = await share_job(client, haul)

    assert unshared.json() == {"url": None}
    assert (await client.get(path, headers=haul.customer.headers)).json()["url"].endswith(token)


async def test_revoked_link_stays_invalid_after_sharing_again(client, context):
    haul = await book_job(client, context)
    revoked_token = await share_job(client, haul)
    await client.delete(f"/jobs/{haul.job_id}/tracking-link", headers=haul.customer.headers)

    new_token = await share_job(client, haul)

    assert (await open_link(client, revoked_token)).status_code == 404
    assert (await open_link(client, new_token)).status_code == 200


async def test_link_of_delivered_job_answers_like_unknown_link(client, context):
    haul = await create_loaded_job(client, context)
    token = await share_job(client, haul)
    await finish_step(client, haul, "complete")

    expired, unknown = await open_link(client, token), await open_link(client, "0" * len(token))

    assert (expired.status_code, expired.content) == (404, unknown.content)


async def test_link_expires_when_job_is_cancelled(client, context):
    haul = await book_job(client, context)
    token = await share_job(client, haul)

    await cancel_job(client, haul, expected_fee_cents=0)

    assert (await open_link(client, token)).status_code == 404


async def test_ended_job_cannot_be_shared(client, context):
    haul = await book_job(client, context)
    await cancel_job(client, haul, expected_fee_cents=0)

    response = await client.post(f"/jobs/{haul.job_id}/tracking-link", headers=haul.customer.headers)

    assert response.json()["code"] == "job_state_changed"


@pytest.mark.parametrize("method", ["GET", "POST", "DELETE"])
async def test_only_customer_manages_link(client, context, method):
    haul = await create_assigned_job(client, context)

    for account in (haul.driver, await create_customer(context)):
        response = await client.request(method, f"/jobs/{haul.job_id}/tracking-link", headers=account.headers)
        assert response.status_code == 404
