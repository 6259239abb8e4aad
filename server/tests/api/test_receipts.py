from datetime import timedelta

from tests.factories.jobs import cancel_job, create_assigned_job
from tests.factories.money import create_charged_job, fetch_receipt, send_ops_action, send_tip
from tests.factories.users import create_agent


def list_lines(receipt):
    return [(line["label"], line["amountCents"]) for line in receipt["lines"]]


async def test_receipt_lists_fare_tip_and_refund(client, context):
    haul = await create_charged_job(client, context)
    await send_tip(client, haul, 1000)
    await send_ops_action(client, await create_agent(context), haul, "refunds", amountCents=6000)

    receipt = await fetch_receipt(client, haul)

    assert list_lines(receipt) == [("Fare", 5600), ("Tip", 1000), ("Refund · Jan 13", -6000)]
    assert (receipt["totalCents"], receipt["cards"]) == (600, [{"brand": "Visa", "lastFour": "4242"}])


async def test_receipt_of_a_late_cancellation_shows_the_fee(client, context):
    haul = await create_assigned_job(client, context)
    await cancel_job(client, haul, expected_fee_cents=1000)

    assert list_lines(await fetch_receipt(client, haul)) == [("Cancellation fee", 1000)]


async def test_damage_is_reportable_for_fourteen_days(client, context, clock):
    haul = await create_charged_job(client, context)
    clock.shift(timedelta(days=14))
    assert (await fetch_receipt(client, haul))["canReportDamage"]

    clock.shift(1)

    assert not (await fetch_receipt(client, haul))["canReportDamage"]


async def test_driver_cannot_read_the_receipt(client, context):
    haul = await create_charged_job(client, context)

    assert (await client.get(f"/jobs/{haul.job_id}/receipt", headers=haul.driver.headers)).status_code == 404


async def test_capture_emails_the_receipt(client, context, gateways):
    haul = await create_charged_job(client, context)

    [email] = gateways.email.sent

    assert (email.recipient, email.subject) == (
        haul.customer.user.email,
        "Your Longbed receipt for Jan 13, 2027: $56.00",
    )
    assert "Fare: $56.00\nTotal: $56.00\nPaid with: Visa ending in 4242" in email.text


async def test_markup_in_the_description_stays_text_in_the_email(client, context, gateways):
    await create_charged_job(client, context, job_fields={"itemDescription": "<b>Sofa</b> {total}"})

    assert "&lt;b&gt;Sofa&lt;/b&gt; {total}" in gateways.email.sent[0].html
