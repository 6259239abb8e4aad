from io import BytesIO
from uuid import uuid4

from PIL import Image

from longbed.core.clock import get_current_time


def build_jpeg(size=(32, 24), **save_options):
    output = BytesIO()
    Image.new("RGB", size, "orange").save(output, "JPEG", **save_options)
    return output.getvalue()


async def upload_photo(client, owner, *, purpose="item", content=None, photo_id=None):
    fields = {"id": str(photo_id or uuid4()), "purpose": purpose}
    file = ("photo.jpg", build_jpeg() if content is None else content, "image/jpeg")
    return await client.post("/photos", data=fields, files={"file": file}, headers=owner.headers)


async def upload_job_photo(client, driver, *, job_id, purpose, photo_id=None, **fields):
    fields |= {"id": str(photo_id or uuid4()), "purpose": purpose, "takenAt": get_current_time().isoformat()}
    file = ("photo.jpg", build_jpeg(), "image/jpeg")
    return await client.post(f"/jobs/{job_id}/photos", data=fields, files={"file": file}, headers=driver.headers)
