"""Random sequences of bookings, corrections, faults and payouts, checked against the gateway's own records."""

import asyncio
from contextlib import suppress
from datetime import timedelta

import hypothesis
from httpx import HTTPStatusError
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, precondition, rule, run_state_machine_as_test
from sqlalchemy import func, select

from longbed.core.payments import PaymentOutcomeUnknownError
from longbed.domains.jobs.models import Job
from longbed.domains.ledger.models import LedgerEntry
from longbed.domains.payments.models import Payment, PaymentStatus, Refund, RefundStatus
from longbed.domains.payouts.models import Payout, PayoutStatus
from longbed.domains.tracking.presence import set_online
from longbed.worker.tasks.payouts import run_payouts
from tests.conftest import START_TIME, delete_all_rows
from tests.factories import jobs, money
from tests.factories.areas import PICKUP
from tests.factories.payments import create_bank_account
from tests.factories.users import create_agent, create_driver
from tests.fakes import payment_tokens as numbers
from tests.fakes.unreliable_payments import Fault, SimulatedCrashError, inject_faults

CARD_NUMBERS = st.sampled_from(
    [numbers.APPROVED_CARD, numbers.CAPTURE_FAILING_CARD, numbers.REFUND_FAILING_CARD, numbers.DECLINED_CARD]
)
ACCOUNT_NUMBERS = st.sampled_from([numbers.VALID_ACCOUNT, numbers.PAYOUT_FAILING_ACCOUNT, numbers.TIMEOUT_ACCOUNT])
FAULTS = st.lists(st.sampled_from(Fault), max_size=2)
HAUL_INDEXES = st.integers(0, 9)
DRIVER_SHARES_BY_FARE = {4100: 3485, 5600: 4760, 7700: 6545}
# A round ends at the first timeout, and each payout to TIMEOUT_ACCOUNT can time out once.
RECONCILIATION_ROUND_COUNT = 8

has_hauls = precondition(lambda machine: machine.hauls)


class MoneyMachine(RuleBasedStateMachine):
    def __init__(self, client, context, clock, loop):
        super().__init__()
        self.client, self.context, self.clock, self.loop = client, context, clock, loop
        self.gateway = context.gateways.payment
        self.hauls = []
        # Tips are left out: whether an interrupted one was charged is known only at the end.
        self.expected_earned_cents = 0
        self.gateway.database_path.unlink(missing_ok=True)
        context.publisher.tasks.clear()
        clock.move_to(START_TIME)
        self.wait_for(delete_all_rows(context.engine))
        self.agent = self.wait_for(create_agent(context))
        self.driver = self.wait_for(create_driver(context))

    def wait_for(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def attempt(self, coroutine, faults=()):
        """Return the result of `coroutine` under `faults`, or None when it is interrupted or refused."""
        inject_faults(self.gateway, list(faults))
        with suppress(SimulatedCrashError, PaymentOutcomeUnknownError, HTTPStatusError):
            return self.wait_for(coroutine)
        return None

    def get_haul(self, index):
        return self.hauls[index % len(self.hauls)]

    def send_ops_action(self, index, action, faults=(), **fields):
        request = money.send_ops_action(self.client, self.agent, self.get_haul(index), action, **fields)
        return self.attempt(request, faults)

    async def end_haul(self, haul, ending):
        if ending == "free_cancellation":
            return await jobs.cancel_job(self.client, haul, expected_fee_cents=0)
        await jobs.respond_to_offer(self.client, self.driver, await jobs.fetch_offer(self.client, self.driver))
        if ending == "late_cancellation":
            return await jobs.cancel_job(self.client, haul, expected_fee_cents=1000)
        await jobs.finish_step(self.client, haul, "start")
        return await jobs.finish_step(self.client, haul, "complete")

    async def book_job(self, card_number, fare_cents):
        async with self.context.open_session() as session:
            await set_online(session, driver_id=self.driver.id, position=PICKUP)
        options = await money.build_card_options(self.context, card_number)
        haul = await jobs.book_job(self.client, self.context, price_cents=fare_cents, **options)
        return jobs.Haul(haul.job_id, haul.customer, self.driver)

    @rule(
        card_number=CARD_NUMBERS,
        fare_cents=st.sampled_from(list(DRIVER_SHARES_BY_FARE)),
        ending=st.sampled_from(["delivery", "late_cancellation", "free_cancellation"]),
        faults=FAULTS,
    )
    def run_haul(self, card_number, fare_cents, ending, faults):
        haul = self.attempt(self.book_job(card_number, fare_cents))
        if haul is not None:
            self.wait_for(self.end_haul(haul, ending)).raise_for_status()
            self.hauls.append(haul)
            shares = {"delivery": DRIVER_SHARES_BY_FARE[fare_cents], "late_cancellation": 850, "free_cancellation": 0}
            self.expected_earned_cents += shares[ending]
            self.attempt(self.context.publisher.run_tasks(self.context), faults)

    @rule(fault=st.sampled_from([Fault.LOST_REQUEST, Fault.LOST_RESPONSE, Fault.CRASH]))
    def abandon_confirm(self, fault):
        assert self.attempt(self.book_job(numbers.APPROVED_CARD, 5600), [fault]) is None

    @has_hauls
    @rule(index=HAUL_INDEXES, amount_cents=st.sampled_from([500, 1050]), faults=FAULTS)
    def send_tip(self, index, amount_cents, faults):
        self.attempt(money.send_tip(self.client, self.get_haul(index), amount_cents), faults)

    @has_hauls
    @rule(index=HAUL_INDEXES, card_number=CARD_NUMBERS, faults=FAULTS)
    def pay_with_new_card(self, index, card_number, faults):
        self.attempt(money.pay_with_new_card(self.client, self.context, self.get_haul(index), card_number), faults)

    @has_hauls
    @rule(index=HAUL_INDEXES, amount_cents=st.integers(1, 6000), faults=FAULTS)
    def send_refund(self, index, amount_cents, faults):
        self.send_ops_action(index, "refunds", faults, amountCents=amount_cents)

    @has_hauls
    @rule(index=HAUL_INDEXES)
    def write_off(self, index):
        self.send_ops_action(index, "write-off")

    @has_hauls
    @rule(index=HAUL_INDEXES, amount_cents=st.integers(-6000, 2000))
    def adjust_pay(self, index, amount_cents):
        response = self.send_ops_action(index, "adjustments", driverId=str(self.driver.id), amountCents=amount_cents)
        self.expected_earned_cents += amount_cents if response.is_success else 0

    @rule(number=ACCOUNT_NUMBERS)
    def change_bank_account(self, number):
        self.wait_for(create_bank_account(self.context, driver=self.driver, number=number))

    @rule(hours=st.sampled_from([1, 30, 50]), faults=FAULTS)
    def run_payouts_later(self, hours, faults):
        self.clock.shift(timedelta(hours=hours))
        self.wait_for(run_payouts(self.context))
        self.attempt(self.context.publisher.run_tasks(self.context), faults)

    @rule(faults=FAULTS)
    def lose_tasks_and_reconcile(self, faults=()):
        self.context.publisher.tasks.clear()
        self.attempt(money.run_reconciliation(self.context, self.clock), faults)

    async def fetch_sum(self, column, *conditions):
        async with self.context.open_session() as session:
            return await session.scalar(select(func.sum(column)).where(*conditions)) or 0

    def sum_column(self, column, *conditions):
        return self.wait_for(self.fetch_sum(column, *conditions))

    @invariant()
    def check_records_never_run_ahead_of_the_gateway(self):
        totals = self.gateway.compute_totals()
        captured_cents = self.sum_column(Payment.capture_cents, Payment.status == PaymentStatus.CAPTURED)
        assert captured_cents <= totals.captured_cents
        assert totals.refunded_cents <= self.sum_column(Refund.amount_cents, Refund.status != RefundStatus.FAILED)
        assert totals.paid_out_cents <= self.sum_column(Payout.amount_cents, Payout.status != PayoutStatus.FAILED)

    def teardown(self):
        """Let the gateway recover and the driver fix their account. Every total then has to agree."""
        self.change_bank_account(numbers.VALID_ACCOUNT)
        for _ in range(RECONCILIATION_ROUND_COUNT):
            self.lose_tasks_and_reconcile()
        self.run_payouts_later(hours=7 * 24, faults=[])
        self.check_customer_totals()
        self.check_driver_totals()

    def check_customer_totals(self):
        totals = self.gateway.compute_totals()
        receipts = [self.wait_for(money.fetch_receipt(self.client, haul)) for haul in self.hauls]
        assert totals.held_cents == 0
        assert totals.captured_cents == self.sum_column(Payment.capture_cents, Payment.status == PaymentStatus.CAPTURED)
        assert totals.refunded_cents == self.sum_column(Job.refunded_cents)
        net_cents = [receipt["totalCents"] - receipt["dueCents"] for receipt in receipts]
        assert min(net_cents, default=0) >= 0
        assert sum(net_cents) == totals.captured_cents - totals.refunded_cents

    def check_driver_totals(self):
        carried_cents = self.sum_column(LedgerEntry.amount_cents, LedgerEntry.payout_id.is_(None))
        earned_cents = self.expected_earned_cents + self.sum_column(Job.tip_cents)
        assert carried_cents <= 0
        assert self.gateway.compute_totals().paid_out_cents == earned_cents - carried_cents
        assert self.sum_column(Payout.amount_cents, Payout.status != PayoutStatus.SENT) == 0


async def test_every_cent_is_charged_refunded_and_paid_out_exactly_once(client, context, clock):
    loop = asyncio.get_running_loop()
    settings = hypothesis.settings(
        max_examples=15, stateful_step_count=20, suppress_health_check=[hypothesis.HealthCheck.too_slow]
    )

    # Hypothesis is synchronous, so it runs in a thread and hands each step to the test's event loop.
    await asyncio.to_thread(
        run_state_machine_as_test, lambda: MoneyMachine(client, context, clock, loop), settings=settings
    )
