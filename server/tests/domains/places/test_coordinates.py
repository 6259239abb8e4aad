import pytest

from longbed.core.geo import Coordinate
from longbed.domains.places.coordinates import parse_coordinate
from tests.maps.quadrant_city import QUADRANT_CITY


@pytest.mark.parametrize(
    "text",
    [
        "38.9075, -77.0375",
        " 38.9075,-77.0375 ",
        "38.9075 \N{MINUS SIGN}77.0375",
        "(38.9075, -77.0375)",
        "-77.0375, 38.9075",
        "38.90750° N, 77.03750° W",
        "38°54'27.0\"N 77°02'15.0\"W",
        "geo:38.9075,-77.0375?z=17",
        "https://maps.example/?q=38.9075%2C-77.0375&z=17",
    ],
)
def test_parse_coordinate_reads_pasted_position(text):
    assert parse_coordinate(text) == Coordinate(lat=38.9075, lng=-77.0375)


@pytest.mark.parametrize(
    "text", ["150 E", "37 12", "12 N 9 W", "98.5, -277.5", "https://maps.example/@38.9075,-77.0375,15z"]
)
def test_parse_coordinate_returns_none_for_other_text(text):
    assert parse_coordinate(text) is None


@pytest.mark.usefixtures("city")
async def test_suggest_names_pasted_coordinate_after_nearest_address(suggest):
    pin = QUADRANT_CITY.get_coordinate(-610, 370)

    (item,) = (await suggest(f"{pin.lat:.6f}, {pin.lng:.6f}"))["items"]

    assert (item["label"], item["inServiceArea"]) == ("1342 Kenyon St NW", True)
    assert QUADRANT_CITY.compute_error_m(item, -610, 370) < 1


@pytest.mark.usefixtures("city")
async def test_suggest_marks_pasted_coordinate_of_another_metro_as_out_of_area(suggest):
    assert (await suggest("38.9072, -77.0369"))["isOutOfArea"]
