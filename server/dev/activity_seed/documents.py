from datetime import date
from io import BytesIO

from PIL import Image, ImageDraw

from dev.accounts import AccountTemplate


def draw_insurance_card(driver: AccountTemplate, *, expires_on: date) -> bytes:
    image = Image.new("RGB", (1000, 660), "#3B414C")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((60, 60, 940, 600), 28, "#F7F5EF")
    draw.rounded_rectangle((60, 60, 940, 180), 28, "#1D4E89", corners=(True, True, False, False))
    draw.text((100, 98), "Sample Mutual auto insurance", "white", font_size=40)
    fields = {
        "INSURED": driver.display_name,
        "VEHICLE": f"{driver.truck.make} {driver.truck.model}",
        "PLATE": driver.truck.plate,
        "EXPIRES": f"{expires_on:%m/%d/%Y}",
    }
    for index, (label, value) in enumerate(fields.items()):
        left, top = 100 + 420 * (index % 2), 240 + 160 * (index // 2)
        draw.text((left, top), label, "#566070", font_size=22)
        draw.text((left, top + 36), value, "#10151D", font_size=38)
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()
