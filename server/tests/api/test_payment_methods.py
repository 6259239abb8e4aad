import asyncio

import pytest

from tests.factories.jobs import book_job
from tests.factories.payments import create_card
from tests.factories.users import create_customer
from tests.fakes.payment_tokens import tokenize_bank_account, tokenize_card


async def add_card(client, customer, token):
    return await client.post("/payment-methods", json={"token": token}, headers=customer.headers)


async def list_defaults(client, customer):
    response = await client.get("/payment-methods", headers=customer.headers)
    return {card["id"]: card["isDefault"] for card in response.json()["items"]}


async def test_first_card_is_the_default_and_shows_no_reference(client, customer):
    card = (await add_card(client, customer, tokenize_card())).json()

    assert card == {
        "id": card["id"],
        "brand": "Visa",
        "lastFour": "4242",
        "expiryMonth": 12,
        "expiryYear": 2034,
        "isDefault": True,
    }


async def test_repeated_token_stores_one_card(client, customer):
    token = tokenize_card()

    await asyncio.gather(*(add_card(client, customer, token) for _ in range(3)))

    assert list((await list_defaults(client, customer)).values()) == [True]


async def test_concurrent_first_cards_leave_one_default(client, customer):
    await asyncio.gather(*(add_card(client, customer, tokenize_card()) for _ in range(3)))

    assert sorted((await list_defaults(client, customer)).values()) == [False, False, True]


@pytest.mark.parametrize("token", ["4242424242424242", tokenize_bank_account()], ids=["card number", "bank token"])
async def test_other_than_a_card_token_is_refused(client, customer, token):
    assert (await add_card(client, customer, token)).json()["code"] == "payment_token_refused"


async def test_eleventh_card_is_refused(client, context, customer):
    for _ in range(10):
        await create_card(context, customer=customer)

    assert (await add_card(client, customer, tokenize_card())).json()["code"] == "too_many_payment_methods"


async def test_new_default_replaces_the_old_one(client, context, customer):
    first_id, second_id = [str(await create_card(context, customer=customer)) for _ in range(2)]

    await client.post(f"/payment-methods/{second_id}/default", headers=customer.headers)

    assert await list_defaults(client, customer) == {first_id: False, second_id: True}


async def test_removing_the_default_promotes_another_card(client, context, customer):
    first_id, second_id = [str(await create_card(context, customer=customer)) for _ in range(2)]

    await client.delete(f"/payment-methods/{first_id}", headers=customer.headers)

    assert await list_defaults(client, customer) == {second_id: True}


async def test_card_with_a_hold_cannot_be_removed(client, context, customer):
    card_id = await create_card(context, customer=customer)
    await book_job(client, context, customer=customer, payment_method_id=card_id)

    response = await client.delete(f"/payment-methods/{card_id}", headers=customer.headers)

    assert response.json()["code"] == "payment_method_in_use"


async def test_card_of_another_user_is_not_found(client, context, customer):
    card_id = await create_card(context, customer=await create_customer(context))

    assert (await client.delete(f"/payment-methods/{card_id}", headers=customer.headers)).status_code == 404
