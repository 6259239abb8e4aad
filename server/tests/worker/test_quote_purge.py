from datetime import timedelta

import pytest
from httpx import HTTPStatusError
from sqlalchemy import func, select

from longbed.domains.quotes.models import Quote
from longbed.worker.tasks.quotes import purge_unbooked_quotes
from tests.factories.jobs import book_job
from tests.factories.money import build_card_options, run_reconciliation
from tests.factories.quotes import create_quote
from tests.factories.users import create_customer
from tests.fakes.payment_tokens import APPROVED_CARD, DECLINED_CARD
from tests.fakes.unreliable_payments import Fault, inject_faults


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


async def send_failing_confirm(client, context, card_number):
    with pytest.raises(HTTPStatusError):
        await book_job(client, context, **await build_card_options(context, card_number))


async def test_quote_of_declined_card_is_deleted(client, context, clock):
    await send_failing_confirm(client, context, DECLINED_CARD)

    assert await count_quotes_after_purge(context, clock, timedelta(days=8)) == 0


async def test_quote_is_kept_while_the_outcome_of_its_hold_is_unknown(client, context, clock, gateways):
    inject_faults(gateways.payment, [Fault.LOST_RESPONSE])
    await send_failing_confirm(client, context, APPROVED_CARD)

    assert await count_quotes_after_purge(context, clock, timedelta(days=8)) == 1


async def test_quote_of_voided_hold_is_deleted(client, context, clock, gateways):
    inject_faults(gateways.payment, [Fault.LOST_RESPONSE])
    await send_failing_confirm(client, context, APPROVED_CARD)
    await run_reconciliation(context, clock)

    assert await count_quotes_after_purge(context, clock, timedelta(days=8)) == 0
