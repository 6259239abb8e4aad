from datetime import timedelta

from dev.accounts import AccountTemplate
from dev.activity_seed.api_client import Account, Json, SeedClient
from dev.activity_seed.documents import draw_insurance_card
from dev.simulation.photos import draw_job_photo
from longbed.core.clock import get_current_time
from tests.fakes.payment_tokens import VALID_ACCOUNT, tokenize_bank_account


async def upload_insurance_card(client: SeedClient, template: AccountTemplate, *, valid_days: int) -> Json:
    expires_on = get_current_time().date() + timedelta(days=valid_days)
    content = draw_insurance_card(template, expires_on=expires_on)
    photo_id = await client.upload_photo(await client.sign_in(template), content, purpose="insurance")
    return {"insurancePhotoId": photo_id, "insuranceExpiresOn": expires_on.isoformat()}


async def submit_application(client: SeedClient, template: AccountTemplate) -> Account:
    applicant = await client.sign_in(template)
    await client.post(
        applicant,
        "/driver-applications",
        **await upload_insurance_card(client, template, valid_days=client.random.randint(90, 300)),
        legalName=template.display_name,
        dateOfBirth=f"{client.random.randint(1972, 2000)}-{client.random.randint(1, 12):02}-17",
        truckMake=template.truck.make,
        truckModel=template.truck.model,
        truckYear=client.random.randint(2016, 2024),
        plate=template.truck.plate,
        truckPhotoId=await client.upload_photo(applicant, draw_job_photo(is_in_bed=False), purpose="truck"),
        bankToken=tokenize_bank_account(VALID_ACCOUNT),
        hasConsentedToBackgroundCheck=True,
        hasAcceptedDriverTerms=True,
    )
    client.advance_clock(min_s=600, max_s=2400)
    return applicant


async def onboard_driver(client: SeedClient, template: AccountTemplate, *, agent: Account) -> Account:
    driver = await submit_application(client, template)
    await client.post(agent, f"/ops/drivers/{driver.user.id}/background-check", result="clear")
    client.advance_clock(min_s=30, max_s=120)
    await client.post(agent, f"/ops/drivers/{driver.user.id}/approve")
    return driver


async def submit_renewal(client: SeedClient, template: AccountTemplate) -> None:
    card_fields = await upload_insurance_card(client, template, valid_days=365)
    await client.post(await client.sign_in(template), "/driver-applications/me/renewal", **card_fields)
