import pytest

from longbed.core.geo import Coordinate, compute_distance_m
from tests.factories.maps import create_mapped_area
from tests.maps.regional_styles import REGIONAL_STYLES, get_position


@pytest.fixture(autouse=True)
async def area(context):
    return await create_mapped_area(context, REGIONAL_STYLES)


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("3712 74th St", "37-12 74th St"),
        ("37\N{EN DASH}12 74th St", "37-12 74th St"),
        ("104-10 37th Ave", "104-10 37th Ave"),
        ("32 Park Ave", "32-34 Park Ave"),
        ("150 East 400 South, Lakeport", "150 E 400 S"),
        ("150 S 400 E", "150 S 400 E"),
        ("150E 400S", "150 E 400 S"),
        ("N88 W16783 Appleton Ave", "N88W16783 Appleton Ave"),
        ("n88w16801 appleton", "N88W16801 Appleton Ave"),
        ("27W130 Geneva Rd", "27W130 Geneva Rd"),
        ("100 N Main St", "100 N Main St"),
        ("100 Main St N", "100 Main St N"),
        ("4100 CR-12", "4100 County Road 12"),
        ("4100 Co. Rd. 21", "4100 County Road 21"),
        ("800 WI-71", "800 State Highway 71"),
        ("800 State Route 71", "800 State Highway 71"),
        ("900 FM620", "900 Farm-to-Market Road 620"),
        ("700 US-290", "700 US Highway 290"),
        ("12 calle de la luna", "12 Calle de la Luna"),
        ("40 Avda. del Sol", "40 Avenida del Sol"),
        ("9 Canon Dr", "9 Cañon Dr"),
        ("300 Lake Shore Dr", "300 Lakeshore Dr"),
        ("300 Greenbay Rd", "300 Green Bay Rd"),
        ("1100 NY Ave", "1100 New York Ave"),
        ("607B 9 Mile Rd", "607B 9 Mile Rd"),
        ("1400 Eye St", "1400 I St"),
        ("1200 Capital Dr", "1200 Capitol Dr"),
        ("10 Oak St West Allis", "10 Oak St"),
        ("10 Park, St. Francis, WI", "10 Park Ave"),
        ("700 US Highway 290 West, Lakeport", "700 US Highway 290"),
    ],
)
async def test_suggest_finds_address_in_regional_style(suggest, text, expected_label):
    item = (await suggest(text))["items"][0]

    assert (item["label"], item["isApproximate"]) == (expected_label, False)


@pytest.mark.parametrize("text", ["4100 County Road 13", "800 State Highway 17", "12 Avenue L", "150 N 400 E"])
async def test_suggest_never_replaces_number_letter_or_direction_of_street(suggest_labels, text):
    assert await suggest_labels(text) == []


@pytest.mark.parametrize("text", ["140 N Main St", "120 Main St N", "920 Oak St W", "1100 Virginia Ave", "20 Park Ave"])
async def test_suggest_ranks_typed_street_above_similar_street_that_has_the_number(suggest, text):
    item = (await suggest(text))["items"][0]

    assert (item["label"], item["isApproximate"]) == (text, True)


@pytest.mark.parametrize(
    ("text", "street_name", "expected_x"),
    [("37-56 74th St", "74th Street", 360), ("27W140 Geneva Rd", "Geneva Road", 150)],
)
async def test_suggest_interpolates_two_part_house_number(suggest, text, street_name, expected_x):
    (item,) = (await suggest(text))["items"]

    position = Coordinate(lat=item["lat"], lng=item["lng"])
    assert compute_distance_m(position, get_position(street_name, expected_x)) < 1


@pytest.mark.parametrize("text", ["100 Main St, North Lakeport", "100 Main St, N. Lakeport, WI"])
async def test_suggest_does_not_read_start_of_another_city_as_direction(suggest, text):
    assert await suggest(text) == {"items": [], "unit": None, "isOutOfArea": True}
