"""Seeded random walks over bookings, corrections, faults and payouts, checked against the gateway's own records."""

from contextlib import suppress
from datetime import timedelta
from random import Random

import pytest
from sqlalchemy import func, select

from longbed.core.payments import PaymentOutcomeUnknownError
from longbed.domains.jobs.models import Job
from longbed.domains.ledger.models import LedgerEntry
from longbed.domains.payments.models import Payment, PaymentStatus, Refund, RefundStatus
from longbed.domains.payouts.models import Payout, PayoutStatus
from longbed.worker.tasks.payouts import run_payouts
from tests.factories import jobs, money
from tests.factories.areas import PICKUP
from tests.factories.payments import create_bank_account
from tests.factories.users import create_agent, create_driver
from tests.fakes import payment_tokens as numbers
from tests.fakes.unreliable_payments import Fault, SimulatedCrashError, inject_faults

STEP_COUNT = 80
# A round ends at its first timeout, and each payout to TIMEOUT_ACCOUNT times out once.
RECOVERY_ROUND_COUNT = 10
CARD_NUMBERS = [numbers.APPROVED_CARD] * 3 + [numbers.CAPTURE_FAILING_CARD] * 2 + [numbers.REFUND_FAILING_CARD]
ACCOUNT_NUMBERS = [numbers.VALID_ACCOUNT, numbers.PAYOUT_FAILING_ACCOUNT, numbers.TIMEOUT_ACCOUNT]
FAULTS = [Fault.NONE] * 3 + list(Fault)
DRIVER_SHARES_BY_FARE = {4100: 3485, 5600: 4760, 7700: 6545}
# Steps act on the latest hauls, so that several of them meet on one job.
RECENT_HAUL_COUNT = 3


class MoneyWalk:
    def __init__(self, client, context, clock, *, agent, driver, seed):
        self.client, self.context, self.clock = client, context, clock
        self.agent, self.driver = agent, driver
        self.gateway = context.gateways.payment
        self.random = Random(seed)
        self.hauls = []
        # Without tips: whether an interrupted tip was charged is known only after reconciliation.
        self.expected_earned_cents = 0

    async def run_step(self):
        weights = {
            self.run_haul: 4,
            self.abandon_confirm: 1,
            self.send_tip: 3,
            self.pay_with_new_card: 3,
            self.send_refund: 4,
            self.write_off: 1,
            self.adjust_pay: 1,
            self.change_bank_account: 1,
            self.run_payouts_later: 2,
            self.reconcile_calls: 2,
        }
        [step] = self.random.choices(list(weights), list(weights.values())) if self.hauls else [self.run_haul]
        inject_faults(self.gateway, self.random.choices(FAULTS, k=3))
        with suppress(SimulatedCrashError, PaymentOutcomeUnknownError):
            await step()

    def choose_haul(self):
        return self.random.choice(self.hauls[-RECENT_HAUL_COUNT:])

    async def book_haul(self, fare_cents):
        (await self.client.post("/driver/online", json=dict(PICKUP), headers=self.driver.headers)).raise_for_status()
        options = await money.build_card_options(self.context, self.random.choice(CARD_NUMBERS))
        haul = await jobs.book_job(self.client, self.context, price_cents=fare_cents, **options)
        return jobs.Haul(haul.job_id, haul.customer, self.driver)

    async def run_haul(self):
        fare_cents = self.random.choice(list(DRIVER_SHARES_BY_FARE))
        ending = self.random.choice(["delivery", "delivery", "late_cancellation", "free_cancellation"])
        inject_faults(self.gateway, [Fault.NONE, *self.random.choices(FAULTS, k=2)])
        haul = await self.book_haul(fare_cents)
        self.hauls.append(haul)
        if ending != "free_cancellation":
            await jobs.respond_to_offer(self.client, self.driver, await jobs.fetch_offer(self.client, self.driver))
        if ending == "delivery":
            await jobs.finish_step(self.client, haul, "start")
            await jobs.finish_step(self.client, haul, "complete")
            self.expected_earned_cents += DRIVER_SHARES_BY_FARE[fare_cents]
        else:
            fee_cents, share_cents = (1000, 850) if ending == "late_cancellation" else (0, 0)
            (await jobs.cancel_job(self.client, haul, expected_fee_cents=fee_cents)).raise_for_status()
            self.expected_earned_cents += share_cents
        await self.context.publisher.run_tasks(self.context)

    async def abandon_confirm(self):
        inject_faults(self.gateway, [Fault.CRASH])
        await self.book_haul(5600)

    async def send_tip(self):
        await money.send_tip(self.client, self.choose_haul(), self.random.choice([500, 1050]))

    async def pay_with_new_card(self):
        number = self.random.choice([*CARD_NUMBERS, numbers.DECLINED_CARD])
        await money.pay_with_new_card(self.client, self.context, self.choose_haul(), number)

    async def send_ops_action(self, action, **fields):
        return await money.send_ops_action(self.client, self.agent, self.choose_haul(), action, **fields)

    async def send_refund(self):
        await self.send_ops_action("refunds", amountCents=self.random.choice([1, 400, 1500, 4100, 5601]))

    async def write_off(self):
        await self.send_ops_action("write-off")

    async def adjust_pay(self):
        amount_cents = self.random.choice([-9000, -300, 700])
        response = await self.send_ops_action("adjustments", driverId=str(self.driver.id), amountCents=amount_cents)
        self.expected_earned_cents += amount_cents if response.is_success else 0

    async def change_bank_account(self):
        await create_bank_account(self.context, driver=self.driver, number=self.random.choice(ACCOUNT_NUMBERS))

    async def run_payouts_later(self, hours=None):
        self.clock.shift(timedelta(hours=hours or self.random.choice([1, 30, 96])))
        await run_payouts(self.context)
        await self.context.publisher.run_tasks(self.context)

    async def reconcile_calls(self):
        """Lose the queued tasks, as a Redis restart does, and reconcile."""
        self.context.publisher.tasks.clear()
        await money.run_reconciliation(self.context, self.clock)

    async def finish_pending_work(self):
        """End the faults, fix the bank account, and let every outstanding call and payout finish."""
        inject_faults(self.gateway, [])
        await create_bank_account(self.context, driver=self.driver)
        for _ in range(RECOVERY_ROUND_COUNT):
            with suppress(PaymentOutcomeUnknownError):
                await self.reconcile_calls()
        await self.run_payouts_later(hours=7 * 24)


async def sum_column(context, column, *conditions):
    async with context.open_session() as session:
        return await session.scalar(select(func.sum(column)).where(*conditions)) or 0


async def sum_recorded_captures(context):
    return await sum_column(context, Payment.capture_cents, Payment.status == PaymentStatus.CAPTURED)


async def assert_gateway_moved_only_stored_intents(context):
    totals = context.gateways.payment.compute_totals()
    capturing_cents = await sum_column(context, Payment.capture_cents, Payment.status == PaymentStatus.CAPTURING)
    refund_cents = await sum_column(context, Refund.amount_cents, Refund.status != RefundStatus.FAILED)
    captured_cents = await sum_recorded_captures(context)
    assert captured_cents <= totals.captured_cents <= captured_cents + capturing_cents
    assert totals.refunded_cents <= refund_cents <= captured_cents
    assert totals.paid_out_cents <= await sum_column(context, Payout.amount_cents, Payout.status != PayoutStatus.FAILED)


async def assert_customers_paid_their_receipts(client, context, hauls):
    totals = context.gateways.payment.compute_totals()
    receipts = [await money.fetch_receipt(client, haul) for haul in hauls]
    net_cents = [receipt["totalCents"] - receipt["dueCents"] for receipt in receipts]
    assert totals.held_cents == 0
    assert totals.captured_cents == await sum_recorded_captures(context) > 0
    assert totals.refunded_cents == await sum_column(context, Job.refunded_cents) > 0
    assert min(net_cents) >= 0
    assert sum(net_cents) == totals.captured_cents - totals.refunded_cents


async def assert_driver_was_paid_once(context, expected_earned_cents):
    carried_cents = await sum_column(context, LedgerEntry.amount_cents, LedgerEntry.payout_id.is_(None))
    earned_cents = expected_earned_cents + await sum_column(context, Job.tip_cents)
    assert carried_cents <= 0
    assert context.gateways.payment.compute_totals().paid_out_cents == earned_cents - carried_cents > 0
    assert await sum_column(context, Payout.amount_cents, Payout.status != PayoutStatus.SENT) == 0


@pytest.mark.parametrize("seed", range(5))
async def test_every_cent_is_charged_refunded_and_paid_out_exactly_once(client, context, clock, seed):
    agent, driver = await create_agent(context), await create_driver(context)
    walk = MoneyWalk(client, context, clock, agent=agent, driver=driver, seed=seed)

    for _ in range(STEP_COUNT):
        await walk.run_step()
        await assert_gateway_moved_only_stored_intents(context)
    await walk.finish_pending_work()

    await assert_customers_paid_their_receipts(client, context, walk.hauls)
    await assert_driver_was_paid_once(context, walk.expected_earned_cents)
