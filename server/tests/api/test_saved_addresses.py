from uuid import uuid4

import pytest

from tests.factories.areas import PICKUP, get_or_create_area, move_north
from tests.factories.jobs import book_job
from tests.factories.quotes import build_stop_body
from tests.factories.users import create_customer


@pytest.fixture
async def customer(context):
    await get_or_create_area(context)
    return await create_customer(context)


async def put_address(client, customer, name="Home", *, address_id=None, stop=None):
    body = {"name": name, "stop": stop or build_stop_body(PICKUP)}
    return await client.put(f"/saved-addresses/{address_id or uuid4()}", json=body, headers=customer.headers)


async def list_items(client, customer, path="/saved-addresses"):
    return (await client.get(path, headers=customer.headers)).json()["items"]


async def list_names(client, customer):
    return [address["name"] for address in await list_items(client, customer)]


async def test_saved_address_keeps_stop_details(client, customer):
    await put_address(client, customer, stop=build_stop_body(PICKUP, unit="3C", floor=3))

    [address] = await list_items(client, customer)

    assert (address["name"], address["stop"]["unit"], address["stop"]["floor"]) == ("Home", "3C", 3)


async def test_second_save_with_same_id_replaces_address(client, customer):
    address_id = uuid4()
    await put_address(client, customer, "Home", address_id=address_id)

    await put_address(client, customer, "HOME", address_id=address_id)

    assert await list_names(client, customer) == ["HOME"]


async def test_duplicate_name_is_refused(client, customer):
    await put_address(client, customer, "Home")

    response = await put_address(client, customer, " home ")

    assert (response.status_code, response.json()["code"]) == (409, "saved_address_name_taken")


async def test_twenty_first_address_is_refused(client, customer):
    for index in range(20):
        await put_address(client, customer, f"Address {index}")

    response = await put_address(client, customer)

    assert (response.status_code, response.json()["code"]) == (409, "saved_address_limit_reached")


async def test_address_outside_area_is_refused(client, customer):
    response = await put_address(client, customer, stop=build_stop_body(move_north(PICKUP, 50_000)))

    assert (response.status_code, response.json()["code"]) == (422, "out_of_service_area")


async def test_deleted_address_leaves_list(client, customer):
    address_id = (await put_address(client, customer)).json()["id"]

    await client.delete(f"/saved-addresses/{address_id}", headers=customer.headers)

    assert await list_names(client, customer) == []


async def test_other_user_cannot_read_replace_or_delete_address(client, context, customer):
    address_id = (await put_address(client, customer)).json()["id"]
    other_customer = await create_customer(context)

    await put_address(client, other_customer, "Work", address_id=address_id)
    await client.delete(f"/saved-addresses/{address_id}", headers=other_customer.headers)

    assert (await list_names(client, customer), await list_names(client, other_customer)) == (["Home"], [])


async def test_recent_addresses_list_each_stop_once(client, context, customer):
    await book_job(client, context, customer=customer)
    await book_job(client, context, customer=customer)

    stops = await list_items(client, customer, "/recent-addresses")

    assert [(stop["label"], stop["unit"]) for stop in stops] == [("924 5th St NE", None), ("7420 12th St NW", "3C")]


async def test_recent_addresses_exclude_other_customers(client, context, customer):
    await book_job(client, context, customer=await create_customer(context))

    assert await list_items(client, customer, "/recent-addresses") == []
