from io import BytesIO
from itertools import product
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from longbed.domains.photos.images import InvalidPhotoError, reencode_photo
from longbed.worker.tasks.photos import purge_unattached_photos
from tests.factories.jobs import book_job, fetch_job
from tests.factories.photos import build_jpeg, upload_photo
from tests.factories.users import create_customer


async def download_image(client, upload_response):
    return Image.open(BytesIO((await client.get(upload_response.json()["url"])).content))


def build_exif(tags):
    exif = Image.Exif()
    exif.update(tags)
    return exif


async def test_stored_photo_has_no_metadata(client, customer):
    content = build_jpeg(exif=build_exif({ExifTags.Base.Artist: "Sam"}), comment="924 5th St NE")

    image = await download_image(client, await upload_photo(client, customer, content=content))

    assert (dict(image.getexif()), image.info.get("comment")) == ({}, None)


async def test_stored_photo_is_upright(client, customer):
    content = build_jpeg((32, 24), exif=build_exif({ExifTags.Base.Orientation: 6}))

    image = await download_image(client, await upload_photo(client, customer, content=content))

    assert image.size == (24, 32)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"plain text", "invalid_photo", id="not an image"),
        pytest.param(build_jpeg((800, 600))[:2000], "invalid_photo", id="truncated"),
        pytest.param(build_jpeg((1601, 10)), "photo_too_large", id="over 1600 px"),
        pytest.param(build_jpeg() + bytes(1024 * 1024), "photo_too_large", id="over 1 MB"),
    ],
)
async def test_bad_upload_is_refused(client, customer, content, expected_code):
    assert (await upload_photo(client, customer, content=content)).json()["code"] == expected_code


async def test_upload_cannot_replace_photo_of_other_user(client, context, customer):
    photo_id = uuid4()
    await upload_photo(client, customer, photo_id=photo_id)

    response = await upload_photo(client, await create_customer(context), photo_id=photo_id)

    assert response.json()["code"] == "photo_id_in_use"


@pytest.mark.parametrize("setting_overrides", [{"uploads_per_user_per_day": 1}])
async def test_upload_past_daily_limit_is_refused(client, customer):
    responses = [await upload_photo(client, customer) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 429]


async def test_photo_url_expires_within_hour(client, customer, clock):
    url = (await upload_photo(client, customer)).json()["url"]
    clock.shift(3600)

    assert (await client.get(url)).status_code == 404


async def test_photo_url_is_bound_to_its_photo(client, customer):
    first_photo = (await upload_photo(client, customer)).json()
    second_photo = (await upload_photo(client, customer)).json()

    response = await client.get(first_photo["url"].replace(first_photo["id"], second_photo["id"]))

    assert response.status_code == 404


async def test_purge_deletes_only_unattached_photos(client, context, clock, customer):
    item_photo = (await upload_photo(client, customer)).json()
    await upload_photo(client, customer)
    haul = await book_job(client, context, customer=customer, job_fields={"itemPhotoIds": [item_photo["id"]]})
    clock.shift(31 * 24 * 3600)

    await purge_unattached_photos(context)

    assert [path.stem for path in context.settings.photo_directory.rglob("*.jpg")] == [item_photo["id"]]
    assert [photo["id"] for photo in (await fetch_job(client, haul))["photos"]] == [item_photo["id"]]


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
def test_damaged_metadata_gives_photo_or_refusal():
    tags = {ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera", ExifTags.Base.XResolution: 72.0}
    content = build_jpeg(exif=build_exif(tags))
    outcomes = set()

    for index, value in product(range(100), (0, 2, 5, 255)):
        try:
            reencode_photo(content[:index] + bytes([value]) + content[index + 1 :])
            outcomes.add("stored")
        except InvalidPhotoError:
            outcomes.add("refused")

    assert outcomes == {"stored", "refused"}
