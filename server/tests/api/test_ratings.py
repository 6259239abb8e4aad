import asyncio

import pytest

from tests.factories.jobs import create_loaded_job, fetch_job
from tests.factories.money import create_charged_job


async def send_rating(client, haul, stars, *, author=None, comment=None):
    body = {"jobId": haul.job_id, "stars": stars, "comment": comment}
    return await client.post("/ratings", json=body, headers=(author or haul.customer).headers)


async def fetch_driver_rating(client, haul):
    driver = (await fetch_job(client, haul))["driver"]
    return driver["ratingAverage"], driver["ratingCount"]


@pytest.fixture
async def haul(client, context):
    return await create_charged_job(client, context)


async def test_unrated_driver_has_no_average(client, haul):
    assert await fetch_driver_rating(client, haul) == (None, 0)


async def test_concurrent_ratings_all_count_in_the_average(client, context, haul):
    hauls = [haul] + [await create_charged_job(client, context, driver=haul.driver) for _ in range(2)]

    await asyncio.gather(*(send_rating(client, haul, stars) for haul, stars in zip(hauls, [5, 5, 4], strict=True)))

    assert await fetch_driver_rating(client, haul) == (4.67, 3)


async def test_second_rating_returns_the_first(client, haul):
    await send_rating(client, haul, 5, comment=" Careful ")

    assert (await send_rating(client, haul, 1)).json() == {"stars": 5, "comment": "Careful"}
    assert await fetch_driver_rating(client, haul) == (5, 1)


@pytest.mark.parametrize("stars", [0, 6, 4.5])
async def test_stars_outside_one_to_five_are_refused(client, haul, stars):
    assert list((await send_rating(client, haul, stars)).json()["fields"]) == ["stars"]


async def test_undelivered_job_cannot_be_rated(client, context):
    assert (await send_rating(client, await create_loaded_job(client, context), 5)).json()[
        "code"
    ] == "job_not_delivered"


async def test_driver_cannot_rate_their_own_job(client, haul):
    assert (await send_rating(client, haul, 5, author=haul.driver)).status_code == 404
