import asyncio
from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from longbed.domains.audit.models import AuditEntry
from longbed.domains.drivers.models import DriverProfile
from longbed.domains.payouts.accounts import find_payout_account
from longbed.domains.service_areas.models import ServiceArea
from tests.factories.applications import (
    approve_applicant,
    build_application,
    create_applicant,
    fetch_profile,
    review_driver,
    send_application,
)
from tests.factories.areas import PICKUP, get_or_create_area
from tests.factories.jobs import create_loaded_job, finish_step
from tests.factories.users import create_driver
from tests.fakes.payment_tokens import tokenize_bank_account


@pytest.fixture
async def second_area(context):
    first_area = await get_or_create_area(context)
    async with context.open_session() as session:
        area = ServiceArea(name="West City", polygon=first_area.polygon, timezone="America/Los_Angeles")
        session.add(area)
    return area


async def test_an_application_needs_an_area_when_several_are_active(client, context, customer, second_area):
    assert (await send_application(client, context, customer)).json().get("code") == "service_area_required"


async def test_an_application_joins_the_chosen_area(client, context, customer, second_area):
    (await send_application(client, context, customer, serviceAreaId=str(second_area.id))).raise_for_status()

    async with context.open_session() as session:
        assert (await session.get_one(DriverProfile, customer.id)).service_area_id == second_area.id


async def fetch_ops_driver(client, agent, driver):
    return (await client.get(f"/ops/drivers/{driver.id}", headers=agent.headers)).raise_for_status().json()


async def test_an_underage_application_stores_nothing(client, context, customer):
    response = await send_application(client, context, customer, dateOfBirth="2007-01-13")

    assert (response.status_code, response.json()["code"]) == (422, "underage")
    assert await fetch_profile(client, customer) is None
    async with context.open_session() as session:
        assert await find_payout_account(session, driver_id=customer.id) is None


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(4, 422), (5, 200)])
async def test_the_21st_birthday_starts_at_local_midnight(client, context, clock, customer, utc_hour, expected_status):
    clock.move_to(datetime(2027, 1, 14, utc_hour, tzinfo=UTC))

    response = await send_application(client, context, customer, dateOfBirth="2006-01-14")

    assert response.status_code == expected_status


async def test_insurance_that_expires_today_is_refused(client, context, customer):
    response = await send_application(client, context, customer, insuranceExpiresOn="2027-01-13")

    assert response.json()["code"] == "insurance_expired"


@pytest.mark.parametrize(
    ("field", "value"),
    [("truckYear", 2029), ("plate", "!"), ("hasConsentedToBackgroundCheck", False), ("hasAcceptedDriverTerms", False)],
)
async def test_an_invalid_field_is_named(client, context, customer, field, value):
    response = await send_application(client, context, customer, **{field: value})

    assert list(response.json()["fields"]) == [field]


async def test_concurrent_repeats_of_an_application_all_succeed(client, context, customer):
    body = await build_application(client, context, customer)

    responses = await asyncio.gather(
        *(client.post("/driver-applications", json=body, headers=customer.headers) for _ in range(3))
    )

    assert [response.json()["status"] for response in responses] == ["submitted"] * 3


async def test_a_driver_cannot_overwrite_their_record_by_applying_again(client, context):
    response = await send_application(client, context, await create_driver(context))

    assert response.json()["code"] == "driver_state_changed"


async def test_approval_lets_the_same_session_go_online(client, context):
    applicant = await create_applicant(client, context)

    await approve_applicant(client, context, applicant)

    assert (await client.post("/driver/online", json=dict(PICKUP), headers=applicant.headers)).json()["isOnline"]


async def test_approval_needs_a_clear_check(client, context, agent):
    response = await review_driver(client, agent, await create_applicant(client, context), "approve")

    assert response.json()["code"] == "background_check_not_clear"


async def test_approval_rechecks_the_insurance(client, context, clock):
    applicant = await create_applicant(client, context, insuranceExpiresOn="2027-01-14")
    clock.shift(24 * 3600)

    assert (await approve_applicant(client, context, applicant)).json()["code"] == "insurance_expired"


async def test_the_checklist_shows_what_approval_still_needs(client, context, agent):
    driver = await fetch_ops_driver(client, agent, await create_applicant(client, context))

    expected = {"isOldEnough": True, "isInsured": True, "isCheckClear": False, "hasBankAccount": True}
    assert driver["checklist"] == expected


async def test_a_rejected_applicant_sees_the_reason(client, context, agent):
    applicant = await create_applicant(client, context)

    await review_driver(client, agent, applicant, "reject", reason="The card is unreadable.")

    assert (await fetch_profile(client, applicant))["statusReason"] == "The card is unreadable."


async def test_reapplying_resets_the_review_and_deletes_the_old_documents(client, context, settings, agent):
    applicant = await create_applicant(client, context)
    await review_driver(client, agent, applicant, "background-check", result="clear")
    await review_driver(client, agent, applicant, "reject", reason="The card is unreadable.")

    profile = (await send_application(client, context, applicant)).json()

    assert (profile["status"], profile["statusReason"], profile["backgroundCheck"]) == ("submitted", None, "pending")
    assert len(list(settings.photo_directory.rglob("*.jpg"))) == 2


async def test_an_agent_cannot_review_their_own_application(client, context, agent):
    await send_application(client, context, agent)

    response = await review_driver(client, agent, agent, "background-check", result="clear")

    assert response.json()["code"] == "own_record"


async def test_only_decisions_that_took_effect_are_audited(client, context, agent):
    applicant = await create_applicant(client, context)

    await review_driver(client, agent, applicant, "approve")
    await review_driver(client, agent, applicant, "reject", reason="No truck.")

    async with context.open_session() as session:
        entries = (await session.execute(select(AuditEntry.action, AuditEntry.reason))).all()
    assert entries == [("reject_driver", "No truck.")]


async def test_the_queue_lists_submitted_applications_oldest_first(client, context, clock, agent):
    first = await create_applicant(client, context)
    clock.shift(60)
    second = await create_applicant(client, context)
    await create_driver(context)

    page = (await client.get("/ops/applications", headers=agent.headers)).json()

    assert [item["id"] for item in page["items"]] == [str(first.id), str(second.id)]


@pytest.mark.parametrize(("text", "expected_count"), [("samuel", 1), ("kt-7730", 1), ("%", 0), ("", 2)])
async def test_driver_search(client, context, agent, text, expected_count):
    await create_applicant(client, context)
    await create_driver(context)

    page = (await client.get("/ops/drivers", params={"q": text}, headers=agent.headers)).json()

    assert len(page["items"]) == expected_count


async def test_suspension_forces_a_free_driver_offline(client, context, agent):
    driver = (await review_driver(client, agent, await create_driver(context), "suspend", reason="Complaint")).json()

    assert (driver["status"], driver["isOnline"]) == ("suspended", False)


async def test_a_suspended_driver_finishes_their_job_and_then_goes_offline(client, context, agent):
    haul = await create_loaded_job(client, context)
    await review_driver(client, agent, haul.driver, "suspend", reason="Complaint")

    await finish_step(client, haul, "complete")

    assert (await fetch_ops_driver(client, agent, haul.driver))["isOnline"] is False


async def test_a_failed_check_suspends_an_approved_driver(client, context, agent):
    response = await review_driver(client, agent, await create_driver(context), "background-check", result="failed")

    assert response.json()["status"] == "suspended"


async def test_reinstating_clears_the_reason(client, context, agent):
    driver = await create_driver(context)
    await review_driver(client, agent, driver, "suspend", reason="Complaint")

    profile = (await review_driver(client, agent, driver, "reinstate")).json()

    assert (profile["status"], profile["statusReason"]) == ("approved", None)


@pytest.mark.parametrize(("date_of_birth", "expected_status"), [("2006-01-13", 204), ("2006-01-14", 422)])
async def test_age_check_passes_from_the_21st_birthday(customer_client, context, date_of_birth, expected_status):
    await get_or_create_area(context)

    response = await customer_client.post("/driver-applications/age-check", json={"dateOfBirth": date_of_birth})

    assert response.status_code == expected_status


async def test_repeated_application_stores_corrected_bank_account(client, context, customer):
    body = await build_application(client, context, customer)
    await client.post("/driver-applications", json=body, headers=customer.headers)

    corrected_body = body | {"bankToken": tokenize_bank_account("000123454321")}
    (await client.post("/driver-applications", json=corrected_body, headers=customer.headers)).raise_for_status()

    async with context.open_session() as session:
        assert (await find_payout_account(session, driver_id=customer.id)).last_four == "4321"
