from datetime import timedelta

import pytest
from sqlalchemy import func, select

from longbed.domains.quotes.models import Quote
from longbed.worker.tasks.quotes import purge_unbooked_quotes
from tests.factories.jobs import book_job
from tests.factories.payments import create_card
from tests.factories.quotes import create_quote
from tests.factories.users import create_customer
from tests.fakes.payment_tokens import DECLINED_CARD


async def count_quotes_after_purge(context, clock, elapsed):
    clock.shift(elapsed)
    await purge_unbooked_quotes(context)
    async with context.open_session() as session:
        return await session.scalar(select(func.count()).select_from(Quote))


@pytest.mark.parametrize(("extra_s", "expected_count"), [(0, 1), (1, 0)])
async def test_unbooked_quote_is_kept_seven_days(context, clock, extra_s, expected_count):
    await create_quote(context, customer=await create_customer(context))

    assert await count_quotes_after_purge(context, clock, timedelta(days=7, seconds=extra_s)) == expected_count


async def test_booked_quote_is_kept(client, context, clock):
    await book_job(client, context)

    assert await count_quotes_after_purge(context, clock, timedelta(days=30)) == 1


async def test_quote_of_declined_payment_is_kept(client, context, clock):
    customer = await create_customer(context)
    body = {
        "quoteId": str((await create_quote(context, customer=customer)).id),
        "paymentMethodId": str(await create_card(context, customer=customer, number=DECLINED_CARD)),
        "itemDescription": "Oak dresser",
    }
    await client.post("/jobs", json=body, headers=customer.headers)

    assert await count_quotes_after_purge(context, clock, timedelta(days=30)) == 1
