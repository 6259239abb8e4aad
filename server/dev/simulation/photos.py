from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageOps

# The drawing's units are scaled up to pixels, then reduced by half for smooth edges.
SCALE = 8
SIZE = (240 * SCALE, 160 * SCALE)
TRUCK_BODY = [(56, 99), (134, 99), (134, 76), (168, 76), (184, 96), (213, 102), (213, 124), (56, 124)]
TRUCK_WINDOW = [(141, 81), (164, 81), (176, 96), (141, 96)]


def scale_points(points: list[tuple[int, int]]) -> list[tuple[int, int]]:
    return [(x * SCALE, y * SCALE) for x, y in points]


@cache
def draw_job_photo(*, is_in_bed: bool) -> bytes:
    """Draw a JPEG of a truck with a crate in its bed, or on the curb behind it."""
    image = ImageOps.colorize(Image.linear_gradient("L").resize(SIZE), "#56657E", "#9AA7B8")
    draw = ImageDraw.Draw(image)
    draw.rectangle(scale_points([(0, 130), (240, 160)]), "#3B414C")
    left, top = (72, 68) if is_in_bed else (10, 102)
    draw.rounded_rectangle(scale_points([(left, top), (left + 40, top + 34)]), 3 * SCALE, "#B9835A")
    for offset in (11, 22):
        draw.line(scale_points([(left + 3, top + offset), (left + 37, top + offset)]), "#8A5C3A", 2 * SCALE)
    draw.polygon(scale_points(TRUCK_BODY), "#FF6B00")
    draw.rectangle(scale_points([(56, 116), (213, 124)]), "#CC5500")
    draw.polygon(scale_points(TRUCK_WINDOW), "#16202E")
    for center_x in (90, 183):
        draw.circle((center_x * SCALE, 124 * SCALE), 14 * SCALE, "#10151D")
        draw.circle((center_x * SCALE, 124 * SCALE), 6 * SCALE, "#AEB7C4")
    output = BytesIO()
    image.reduce(2).save(output, "JPEG", quality=85)
    return output.getvalue()
