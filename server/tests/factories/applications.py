from tests.factories.areas import get_or_create_area
from tests.factories.photos import upload_photo
from tests.factories.users import create_agent, create_customer
from tests.fakes.payment_tokens import tokenize_bank_account


async def upload_photo_id(client, owner, *, purpose):
    return (await upload_photo(client, owner, purpose=purpose)).raise_for_status().json()["id"]


async def build_application(client, context, applicant, **overrides):
    await get_or_create_area(context)
    return {
        "legalName": "Samuel Rivera",
        "dateOfBirth": "1990-05-17",
        "truckMake": "Toyota",
        "truckModel": "Tacoma",
        "truckYear": 2019,
        "plate": "KT 7730",
        "truckPhotoId": await upload_photo_id(client, applicant, purpose="truck"),
        "insurancePhotoId": await upload_photo_id(client, applicant, purpose="insurance"),
        "insuranceExpiresOn": "2027-09-01",
        "bankToken": tokenize_bank_account(),
        "hasConsentedToBackgroundCheck": True,
        "hasAcceptedDriverTerms": True,
    } | overrides


async def send_application(client, context, applicant, **overrides):
    body = await build_application(client, context, applicant, **overrides)
    return await client.post("/driver-applications", json=body, headers=applicant.headers)


async def create_applicant(client, context, **overrides):
    applicant = await create_customer(context)
    (await send_application(client, context, applicant, **overrides)).raise_for_status()
    return applicant


async def review_driver(client, agent, driver, action, **body):
    return await client.post(f"/ops/drivers/{driver.id}/{action}", json=body or None, headers=agent.headers)


async def approve_applicant(client, context, applicant):
    agent = await create_agent(context)
    (await review_driver(client, agent, applicant, "background-check", result="clear")).raise_for_status()
    return await review_driver(client, agent, applicant, "approve")


async def fetch_profile(client, driver):
    return (await client.get("/driver-applications/me", headers=driver.headers)).raise_for_status().json()["profile"]


async def send_renewal(client, driver, *, expires_on, photo_id=None):
    photo_id = photo_id or await upload_photo_id(client, driver, purpose="insurance")
    body = {"insurancePhotoId": photo_id, "insuranceExpiresOn": expires_on}
    return await client.post("/driver-applications/me/renewal", json=body, headers=driver.headers)
