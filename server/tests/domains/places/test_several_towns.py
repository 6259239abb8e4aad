import pytest

from tests.maps.twin_towns import TWIN_TOWNS

pytestmark = pytest.mark.usefixtures("towns")


async def test_suggest_lists_same_address_in_each_town(suggest):
    items = (await suggest("100 N Main St"))["items"]

    assert sorted((item["label"], item["neighborhood"]) for item in items) == [
        ("100 N Main St", "Alder"),
        ("100 N Main St", "Birchwood"),
    ]


async def test_suggest_lists_distant_addresses_that_have_no_neighborhood_or_postcode(suggest_labels):
    assert await suggest_labels("7 Ridge Rd") == ["7 Ridge Rd", "7 Ridge Rd"]


@pytest.mark.parametrize("locality", ["Birchwood, TX", "78660"])
async def test_suggest_prefers_typed_town_to_user_position(suggest, locality):
    items = (await suggest(f"100 N Main St, {locality}", TWIN_TOWNS.get_coordinate(-4000, 0)))["items"]

    assert [item["neighborhood"] for item in items] == ["Birchwood"]


async def test_suggest_estimates_in_typed_town_when_only_another_has_the_number(suggest):
    item = (await suggest("300 N Main St, Birchwood"))["items"][0]

    assert (item["label"], item["neighborhood"], item["isApproximate"]) == ("300 N Main St", "Birchwood", True)


async def test_suggest_estimates_in_typed_town_when_addresses_have_no_city_tag(suggest):
    item = (await suggest("50 Elm St, Birchwood"))["items"][0]

    assert (item["label"], item["neighborhood"], item["isApproximate"]) == ("50 Elm St", "Birchwood", True)


async def test_suggest_keeps_typed_leading_direction(suggest_labels):
    assert set(await suggest_labels("100 S Main St")) == {"100 S Main St"}


async def test_suggest_finds_hyphenated_house_number(suggest):
    item = (await suggest("37-12 S Main St"))["items"][0]

    assert (item["label"], item["isApproximate"]) == ("37-12 S Main St", False)


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("12 Pecan Ln", "12 Pecan Ln"),
        ("12 W 21st St", "12 W Twenty-First St"),
        ("12 Ave N", "12 Avenue N"),
        ("12 County Rd 12", "12 County Road 12"),
        ("12 cesar chavez", "12 César Chávez St"),
    ],
)
async def test_suggest_keeps_number_on_street_with_no_house_numbers(suggest, text, expected_label):
    suggestions = await suggest(text)

    item = suggestions["items"][0]
    assert (item["label"], item["isApproximate"], suggestions["unit"]) == (expected_label, True, None)


async def test_suggest_searches_each_area_in_its_own_index(suggest, towns, city):
    first_items = [
        (await suggest(text))["items"][0] for text in ("100 N Main St, Alder", "1342 Kenyon St NW, Fairmont")
    ]

    assert [item["serviceAreaId"] for item in first_items] == [str(towns.id), str(city.id)]


@pytest.mark.usefixtures("city")
async def test_suggest_does_not_move_address_to_another_area(suggest_labels):
    assert await suggest_labels("100 N Main St, Fairmont, CO") == []
