from datetime import UTC, datetime

import pytest

from longbed.domains.quotes.models import SizeTier
from longbed.domains.quotes.stops import Stop
from tests.factories.jobs import book_job, cancel_job, create_assigned_job
from tests.factories.users import create_agent, create_customer


@pytest.fixture
def list_job_ids(fetch_as_agent):
    async def fetch_job_ids(**params):
        return [job["id"] for job in (await fetch_as_agent("/ops/jobs", **params))["items"]]

    return fetch_job_ids


@pytest.fixture
async def couch_haul(client, context):
    """An assigned job beside an unrelated one."""
    customer = await create_customer(
        context, display_name="Maya O'Neil", email="maya_o@example.com", phone="+12025550142"
    )
    dropoff = Stop(lat=38.93, lng=-77.03, label="1342 Kenyon St NW", street="Kenyon St NW")
    haul = await create_assigned_job(
        client, context, customer=customer, dropoff=dropoff, job_fields={"itemDescription": "100% wool couch"}
    )
    await book_job(client, context, size_tier=SizeTier.SMALL)
    return haul


@pytest.mark.parametrize(
    "text",
    ["COUCH", " wool   couch ", "100%", "kenyon", "o'neil", "_o@", "(202) 555-0142", "dana", "gh4821", "GH-4821"],
)
async def test_text_finds_only_matching_job(list_job_ids, couch_haul, text):
    assert await list_job_ids(q=text) == [couch_haul.job_id]


@pytest.mark.parametrize("text", ["wo", "10", "Ke"])
async def test_short_text_matches_word_start(list_job_ids, couch_haul, text):
    assert await list_job_ids(q=text) == [couch_haul.job_id]


@pytest.mark.parametrize("text", ["uc", "ny", "%", "'"])
async def test_text_without_trigram_does_not_match_inside_word(list_job_ids, couch_haul, text):
    assert await list_job_ids(q=text) == []


@pytest.mark.parametrize("text", ["wool%couch", "w_ol", "w%", "wool\\", "wool/"])
async def test_like_wildcards_are_literal(list_job_ids, couch_haul, text):
    assert await list_job_ids(q=text) == []


async def test_reference_finds_job(list_job_ids, couch_haul):
    reference = f"{couch_haul.job_id[:4]}-{couch_haul.job_id[4:8]}".upper()

    assert await list_job_ids(q=reference) == [couch_haul.job_id]


async def test_full_id_finds_job(list_job_ids, couch_haul):
    assert await list_job_ids(q=couch_haul.job_id) == [couch_haul.job_id]


@pytest.mark.parametrize("filters", [{"status": "active"}, {"sizeTier": "medium"}, {"q": "5th", "sizeTier": "medium"}])
async def test_filter_selects_job(list_job_ids, couch_haul, filters):
    assert await list_job_ids(**filters) == [couch_haul.job_id]


async def test_text_and_filter_must_both_match(list_job_ids, couch_haul):
    assert await list_job_ids(q="couch", status="searching") == []


async def test_person_filter_matches_customer_or_driver(list_job_ids, couch_haul):
    for person in (couch_haul.customer, couch_haul.driver):
        assert await list_job_ids(personId=str(person.id)) == [couch_haul.job_id]


async def test_date_filter_uses_area_time(client, context, clock, list_job_ids):
    # 23:30 on January 13 in Washington.
    clock.move_to(datetime(2027, 1, 14, 4, 30, tzinfo=UTC))
    haul = await book_job(client, context)

    assert await list_job_ids(bookedFrom="2027-01-13", bookedTo="2027-01-13") == [haul.job_id]
    assert await list_job_ids(bookedFrom="2027-01-14") == []


async def test_date_filter_accepts_extreme_years(list_job_ids, couch_haul):
    assert len(await list_job_ids(bookedFrom="0001-01-01", bookedTo="9999-12-31")) == 2


@pytest.mark.parametrize("text", ["", "oak"])
async def test_pages_hold_every_job_once_newest_first(client, context, clock, fetch_as_agent, text):
    # Both the item and the customer match "oak".
    customer = await create_customer(context, display_name="Annie Oakley")
    expected_ids = []
    for _ in range(3):
        haul = await book_job(client, context, customer=customer)
        await cancel_job(client, haul, expected_fee_cents=0)
        expected_ids.insert(0, haul.job_id)
        clock.shift(1)

    first_page = await fetch_as_agent("/ops/jobs", q=text, limit=2)
    last_page = await fetch_as_agent("/ops/jobs", q=text, limit=2, cursor=first_page["nextCursor"])

    assert [job["id"] for job in first_page["items"] + last_page["items"]] == expected_ids
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("params", [{"q": "a\x00"}, {"q": "a" * 101}, {"cursor": "x"}, {"status": "x"}])
async def test_bad_query_is_refused(client, context, params):
    response = await client.get("/ops/jobs", params=params, headers=(await create_agent(context)).headers)

    assert response.status_code == 422


async def test_search_finds_driver_and_their_job_by_plate(fetch_as_agent, couch_haul):
    results = await fetch_as_agent("/ops/search", q="gh 48")

    assert [(person["displayName"], person["plate"]) for person in results["people"]] == [("Dana Brooks", "GH 4821")]
    assert [job["id"] for job in results["jobs"]] == [couch_haul.job_id]


async def test_blank_search_finds_nothing(fetch_as_agent, couch_haul):
    assert await fetch_as_agent("/ops/search", q="  ") == {"jobs": [], "people": []}


@pytest.mark.parametrize("path", ["/ops/jobs", "/ops/search", "/ops/overview", "/ops/drivers", "/ops/figures"])
async def test_query_count_does_not_grow_with_rows(client, context, count_queries, path):
    await create_assigned_job(client, context)
    expected_count = await count_queries(path, q="dana")

    for _ in range(3):
        await create_assigned_job(client, context)

    assert await count_queries(path, q="dana") == expected_count
