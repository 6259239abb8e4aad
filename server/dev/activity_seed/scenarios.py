"""What happens in the seeded weeks: ordinary hauls, and one of each thing that ops has to handle."""

from dataclasses import dataclass

from dev.activity_seed import sample_data
from dev.activity_seed.api_client import Account, Json, SeedClient
from dev.activity_seed.applications import submit_application, submit_renewal
from dev.activity_seed.hauls import Haul, answer_offer, book_job, deliver_haul, tip_and_rate
from dev.payment_methods import add_test_bank_account, add_test_card
from dev.simulation.photos import draw_job_photo
from longbed.core.money import CANCELLATION_FEE_CENTS
from tests.fakes.payment_tokens import CAPTURE_FAILING_CARD, PAYOUT_FAILING_ACCOUNT


@dataclass(frozen=True)
class Scenarios:
    client: SeedClient
    addresses: list[Json]
    # The first of each list is the test login.
    customers: list[Account]
    drivers: list[Account]
    agents: list[Account]

    async def book_haul(self, customer: Account, driver: Account) -> Haul:
        return Haul(await book_job(self.client, customer, addresses=self.addresses), customer, driver)

    async def run_haul(self, customer: Account, driver: Account) -> Haul:
        haul = await self.book_haul(customer, driver)
        if self.client.random.random() < 0.25:
            other_driver = next(candidate for candidate in self.drivers if candidate != driver)
            await answer_offer(self.client, other_driver, haul.job, response="decline")
        await deliver_haul(self.client, haul, has_chat=self.client.random.random() < 0.3)
        await tip_and_rate(self.client, haul)
        return haul

    async def run_random_haul(self) -> None:
        """The last driver is left out, since they end up suspended."""
        await self.run_haul(self.client.random.choice(self.customers), self.client.random.choice(self.drivers[:-1]))

    async def run_test_login_haul(self) -> None:
        await self.run_haul(self.customers[0], self.drivers[0])

    async def cancel_during_search(self) -> None:
        haul = await self.book_haul(self.customers[0], self.drivers[0])
        self.client.advance_clock(min_s=120, max_s=300)
        await self.client.post(haul.customer, f"{haul.path}/cancel", expectedFeeCents=0)

    async def cancel_with_fee(self) -> None:
        haul = await self.book_haul(self.customers[2], self.drivers[0])
        await answer_offer(self.client, haul.driver, haul.job, response="accept")
        self.client.advance_clock(min_s=120, max_s=240)
        await self.client.post(haul.customer, f"{haul.path}/cancel", expectedFeeCents=CANCELLATION_FEE_CENTS)
        await self.client.post(haul.driver, "/driver/offline")

    async def replace_and_suspend_driver(self) -> None:
        haul, absent_driver = await self.book_haul(self.customers[3], self.drivers[1]), self.drivers[-1]
        await answer_offer(self.client, absent_driver, haul.job, response="accept")
        self.client.advance_clock(min_s=900, max_s=1200)
        await self.client.post(self.agents[1], f"/ops{haul.path}/replace-driver", reason="Not moving and not answering")
        reason = "You accepted a haul and didn't show up. Contact support to drive again."
        await self.client.post(self.agents[1], f"/ops/drivers/{absent_driver.user.id}/suspend", reason=reason)
        await deliver_haul(self.client, haul, has_chat=True)

    async def fail_capture(self) -> None:
        customer = await self.client.sign_in(sample_data.DECLINED_CUSTOMER)
        await add_test_card(self.client.context, user_id=customer.user.id, number=CAPTURE_FAILING_CARD)
        await deliver_haul(self.client, await self.book_haul(customer, self.drivers[1]), has_chat=False)

    async def fail_next_payout(self) -> None:
        driver = self.drivers[-1]
        await add_test_bank_account(self.client.context, user_id=driver.user.id, number=PAYOUT_FAILING_ACCOUNT)
        await self.run_haul(self.customers[4], driver)

    async def open_thread(self, account: Account, *, topic: str, body: str, **fields: object) -> str:
        """Return the thread's ops path."""
        thread = await self.client.post_once(account, "/support/threads", topic=topic, body=body, **fields)
        self.client.advance_clock(min_s=300, max_s=900)
        return f"/ops/threads/{thread['id']}"

    async def report_damage(self, haul: Haul, *, body: str) -> str:
        photo_id = await self.client.upload_photo(haul.customer, draw_job_photo(is_in_bed=False), purpose="message")
        return await self.open_thread(
            haul.customer, topic="damage", body=body, jobId=haul.job["id"], photoIds=[photo_id]
        )

    async def refund_damage(self) -> None:
        haul, agent = await self.run_haul(self.customers[1], self.drivers[2]), self.agents[0]
        thread_path = await self.report_damage(haul, body="One corner got scuffed on the way. Photo attached.")
        reason = "Scuff that the pickup photo doesn't show"
        await self.client.post_once(agent, f"/ops{haul.path}/refunds", amountCents=2000, reason=reason)
        await self.client.post_once(agent, f"{thread_path}/messages", body="Sorry about that. I've refunded $20.")
        await self.client.post(agent, f"{thread_path}/close")

    async def pay_for_waiting(self) -> None:
        haul, agent = await self.run_haul(self.customers[5], self.drivers[1]), self.agents[1]
        body = "The seller kept me waiting for ages. Is that time paid?"
        thread_path = await self.open_thread(haul.driver, topic="driving", body=body, jobId=haul.job["id"])
        adjustment = {"driverId": str(haul.driver.user.id), "amountCents": 1000, "reason": "Long wait at the pickup"}
        await self.client.post_once(agent, f"/ops{haul.path}/adjustments", **adjustment)
        await self.client.post_once(agent, f"{thread_path}/messages", body="I've added $10 to your next payout.")

    async def leave_damage_unanswered(self) -> None:
        haul = await self.run_haul(self.customers[2], self.drivers[2])
        await self.report_damage(haul, body="There's a long scratch down one side that wasn't there at the seller's.")

    async def leave_question_unanswered(self) -> None:
        await self.open_thread(self.customers[6], topic="general", body="Can I add a second pickup to one haul?")

    async def reject_application(self) -> None:
        applicant = await submit_application(self.client, sample_data.REJECTED_APPLICANT)
        reason = "The truck in your photo isn't the one on your insurance card."
        await self.client.post(self.agents[0], f"/ops/drivers/{applicant.user.id}/reject", reason=reason)

    async def queue_documents(self) -> None:
        for template in sample_data.APPLICANTS:
            await submit_application(self.client, template)
        await submit_renewal(self.client, sample_data.DRIVERS[1])
