import pytest

from tests.factories.maps import create_mapped_area
from tests.maps.adjoining_towns import ADJOINING_TOWNS


@pytest.fixture(autouse=True)
async def area(context):
    return await create_mapped_area(context, ADJOINING_TOWNS)


@pytest.mark.parametrize(("town", "expected_x"), [("Weston", -200), ("Easton", 200)])
async def test_suggest_returns_only_the_address_in_the_typed_town(suggest, town, expected_x):
    (item,) = (await suggest(f"100 Main St, {town}"))["items"]

    assert ADJOINING_TOWNS.compute_error_m(item, expected_x, 20) < 1


async def test_suggest_interpolates_between_the_numbers_of_the_typed_town(suggest):
    item = (await suggest("200 Main St, Easton"))["items"][0]

    assert item["isApproximate"]
    assert ADJOINING_TOWNS.compute_error_m(item, 400, 20) < 1


async def test_suggest_separates_nearby_streets_without_city_tags(suggest):
    item = (await suggest("50 Oak St, Easton"))["items"][0]

    assert (item["neighborhood"], item["isApproximate"]) == ("Easton", True)


async def test_address_tagged_with_another_town_stays_with_its_neighbors(suggest):
    item = (await suggest("20 Elm St, Weston"))["items"][0]

    assert (item["neighborhood"], item["isApproximate"]) == ("Weston", False)
