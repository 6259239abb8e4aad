import pytest

from tests.maps.quadrant_city import QUADRANT_CITY

pytestmark = pytest.mark.usefixtures("city")


async def test_suggest_returns_building_center_with_neighborhood_and_distance(suggest, city):
    (item,) = (await suggest("1342 Kenyon St NW", QUADRANT_CITY.get_coordinate(-600, 1380)))["items"]

    assert QUADRANT_CITY.compute_error_m(item, -600, 380) < 1
    assert {key: value for key, value in item.items() if key not in ("placeId", "lat", "lng")} == {
        "kind": "address",
        "label": "1342 Kenyon St NW",
        "name": None,
        "streetAddress": "1342 Kenyon St NW",
        "neighborhood": "Mill Heights",
        "postcode": "80202",
        "distanceM": 1000,
        "inServiceArea": True,
        "serviceAreaId": str(city.id),
        "isApproximate": False,
    }


@pytest.mark.parametrize(
    "text",
    [
        "1342 Kenyon Street Northwest",
        "  1342  KENYON  st  nw ",
        "1342 Kenyon St., N.W.",
        "1342 Kenyon Street North West",
        "1342 NW Kenyon St",
        "1342 Kenyon",
        "1342 Ken",
        "1342kenyon st",
        "1342 Kenoyn St NW",
        "1342 Kenyon Stret Nortwest",
        "1342 Kenyon Ave NW",
        "1342 Kenyon St NW\nFairmont, CO 80202",
        "1342 Kenyon St NW, Fairmont, Colorado 80202-1234, United States",
        "1342 Kenyon St NW, Mill Heights, Fairmont, CO",
        "1342 Kenyon St NW, Fairmnot",
        "1342 Kenyon St NW, Fairm",
        "1342 Kenyon St NW, Fairmont, CO 80",
        "1342 Kenyon St NW, Fairmont, CO 99999",
        "1342 Kenyon St NW 80299",
        "Pat Lee, 1342 Kenyon St NW (blue door)",
        "1342 Kenyon St NW, ring the bell",
        "1342 Kenyon St NW, use the alley",
        "1342 Kenyon St NW, blue house",
        "1342 Kenyon St NW near 14th St NW",
        "1342 Kenyon St NW at 14th, Fairmont",
        "1342 Kenyon St NW, Fairmont, CO 80202, EE. UU.",
        "1342 Kenyon St NW, Fairmont (303) 555-0134",
        "1342 Kenyon St NW\nhttps://maps.example/abc123",
        "1342 Kenyon St NW, Fair., CO",
        "1342, Kenyon St, NW, Fairmont",
        "Address: 1342 Kenyon St NW",
        "Pat Lee 1342 Kenyon St NW Fairmont",
        "#1342 Kenyon St NW",
    ],
)
async def test_suggest_reads_address_as_people_type_it(suggest, text):
    item = (await suggest(text))["items"][0]

    assert (item["label"], item["isApproximate"]) == ("1342 Kenyon St NW", False)


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("510 Seventh St NE", "510 7th St NE"),
        ("510 7 St NE", "510 7th St NE"),
        ("510 Sev", "510 7th St NE"),
        ("12 St Marys Pl", "12 Saint Mary's Pl"),
        ("12 Saint Mary\u2019s Place", "12 Saint Mary's Pl"),
        ("2700 MLK Ave", "2700 Martin Luther King Jr Ave"),
        ("2700 Martin Luther King Jr. Ave.", "2700 Martin Luther King Jr Ave"),
        ("4500 Mac Arthur Blvd", "4500 MacArthur Blvd"),
        ("1200 Mass Ave", "1200 Massachusetts Ave"),
        ("1011 E Street Northeast", "1011 E St NE"),
        ("1350 Kenyon St NW", "1350 Kenyon St NW"),
        ("233 1/2 9th St SE", "233 1/2 9th St SE"),
        ("233½ 9th St SE", "233 1/2 9th St SE"),
        ("233 9th St SE", "233 9th St SE"),
        ("263 9th St SE", "263 9th St SE"),
        ("607b 9th St SE", "607B 9th St SE"),
        ("607 B 9th St SE", "607B 9th St SE"),
        ("2700 Dr. M.L.K. Jr Ave", "2700 Martin Luther King Jr Ave"),
    ],
)
async def test_suggest_matches_other_spellings_of_street_and_number(suggest, text, expected_label):
    item = (await suggest(text))["items"][0]

    assert (item["label"], item["isApproximate"]) == (expected_label, False)


@pytest.mark.parametrize("unit_text", ["Apt 3C", "#3c", ", Unit 3C", "Apt. #3C, Fairmont", "3C", "3-C", "No. 3C"])
async def test_suggest_returns_unit_separately(suggest, unit_text):
    suggestions = await suggest(f"1342 Kenyon St NW {unit_text}")

    assert (suggestions["items"][0]["label"], suggestions["unit"]) == ("1342 Kenyon St NW", "3C")


@pytest.mark.parametrize(
    ("unit_text", "expected_unit"),
    [
        ("b, Fairmont, CO", "B"),
        ("Apt 3 C", "3 C"),
        ("Lower Level", "Lower Level"),
        ("Unit Basement", "Basement"),
        ("PH2", "PH2"),
        (", second floor walk up", "Second Floor"),
    ],
)
async def test_suggest_does_not_read_unit_as_city(suggest, unit_text, expected_unit):
    suggestions = await suggest(f"1342 Kenyon St NW {unit_text}")

    assert (suggestions["items"][0]["label"], suggestions["unit"]) == ("1342 Kenyon St NW", expected_unit)


@pytest.mark.parametrize(
    "text", ["1342 Kenyon St NW suite 200, Fairmont, CO 80202-1234, United States", "1342 Kenyon Street apartment 4"]
)
async def test_suggest_keeps_address_first_at_each_keystroke(suggest_labels, text):
    prefixes = [text[:length] for length in range(len("1342 Ken"), len(text) + 1)]

    assert [prefix for prefix in prefixes if (await suggest_labels(prefix))[:1] != ["1342 Kenyon St NW"]] == []


@pytest.mark.parametrize(
    "ending",
    [
        ", leave it with the doorman",
        " - big couch, heavy",
        ". Grill is in the garage",
        ", 2 flights of stairs",
        " loading dock in the back",
        "\nNote: ask for Pat, thanks!",
        ", Fairmont, purple armoire",
        ", Fairmont CO purple armoire",
        " 80202 purple armoire",
    ],
)
async def test_suggest_ignores_trailing_note(suggest, ending):
    suggestions = await suggest(f"1342 Kenyon St NW{ending}")

    assert ([item["label"] for item in suggestions["items"]], suggestions["unit"]) == (["1342 Kenyon St NW"], None)


async def test_suggest_reads_hyphenated_letter_as_part_of_number(suggest_labels):
    assert await suggest_labels("1342-B Kenyon St NW") == ["1342B Kenyon St NW"]


async def test_suggest_asks_for_pin_on_street_of_typed_block(suggest):
    (item,) = (await suggest("1300 block of Kenyon St NW"))["items"]

    assert (item["label"], item["isApproximate"]) == ("Kenyon St NW", True)


async def test_suggest_lists_every_quadrant_of_lettered_street(suggest_labels):
    assert sorted(await suggest_labels("1005 E St")) == ["1005 E St NE", "1005 E St SE"]


async def test_suggest_keeps_typed_quadrant(suggest_labels):
    assert await suggest_labels("1005 E St SE") == ["1005 E St SE"]


async def test_suggest_keeps_typed_quadrant_when_only_another_has_the_number(suggest):
    items = (await suggest("1011 E St SE"))["items"]

    assert [(item["label"], item["isApproximate"]) for item in items] == [("1011 E St SE", True)]


@pytest.mark.parametrize(("y", "expected_label"), [(600, "1005 E St NE"), (-600, "1005 E St SE")])
async def test_suggest_ranks_nearer_of_equal_matches_first(suggest_labels, y, expected_label):
    assert (await suggest_labels("1005 E St", QUADRANT_CITY.get_coordinate(900, y)))[0] == expected_label


@pytest.mark.parametrize("text", ["Seventh St NE", "7th St NE", "7 St NE"])
async def test_suggest_returns_street_typed_without_number(suggest, text):
    item = (await suggest(text))["items"][0]

    assert (item["label"], item["kind"], item["isApproximate"]) == ("7th St NE", "street", True)


async def test_suggest_interpolates_missing_number_on_its_side_of_street(suggest):
    (item,) = (await suggest("1399 Kenyon St NW"))["items"]

    assert (item["label"], item["isApproximate"]) == ("1399 Kenyon St NW", True)
    assert QUADRANT_CITY.compute_error_m(item, -780, 420) < 1


async def test_suggest_does_not_read_house_number_as_numbered_street(suggest_labels):
    assert await suggest_labels("8 Kenyon St") == ["8 Kenyon St NW"]


async def test_suggest_does_not_correct_numbered_street(suggest_labels):
    assert await suggest_labels("8 18th St NW") == []


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("home depot", "The Home Depot, 901 E St NE"),
        ("homedepot", "The Home Depot, 901 E St NE"),
        ("home depto on e st, fairmont", "The Home Depot, 901 E St NE"),
        ("lowes", "Lowe's, 301 E St NE"),
        ("costco", "Costco, 601 E St NE"),
        ("Costco Wholesale", "Costco, 601 E St NE"),
        ("Lowe's Home Improvement, E St NE", "Lowe's, 301 E St NE"),
        ("costco near me", "Costco, 601 E St NE"),
        ("corner furn", "Corner Furniture, 2700 Martin Luther King Jr Ave"),
    ],
)
async def test_suggest_returns_store_with_street_address(suggest_labels, text, expected_label):
    assert (await suggest_labels(text))[0] == expected_label


@pytest.mark.parametrize(
    "text", ["14th and U", "14th St & U St NW", "corner of fourteenth at u", "14/U Streets NW", "14th St near U St"]
)
async def test_suggest_returns_intersection(suggest, text):
    item = (await suggest(text))["items"][0]

    assert (item["label"], item["kind"]) == ("14th St NW & U St NW", "intersection")
    assert QUADRANT_CITY.compute_error_m(item, -800, 200) < 1


@pytest.mark.parametrize(
    "text",
    [
        "1100 Wilson Blvd, Arlington, VA 22209",
        "1100 Wilson Pl, Arlington",
        "1342 Kenyon St NW Springfield",
        "1342 Kenyon St NW, Fairmont, WV",
        "1342 Kenyon St NW 22209",
        "1342 Kenyon St NW, Mill Heights 22209",
        "1342 Kenyon St NW, Fairmont 26554",
        "1342 Kenyon St NW, back door, Springfield",
        "1342 Kenyon St NW near 14th St, Springfield",
        "1342 Kenyon St NW ring the bell Springfield VA 22150",
        "1342 Kenyon St NW, Springfield, leave it with the doorman",
        "1342 Kenyon St NW Springfield leave it with the doorman",
        "1342 Kenyon St NW, Front Royal",
        "1342 Kenyon St NW, Mill Heights, Springfield",
        "100 Border Rd, Eastvale",
        "costco, Arlington VA",
    ],
)
async def test_suggest_never_guesses_for_address_in_another_city(suggest, text):
    assert await suggest(text) == {"items": [], "unit": None, "isOutOfArea": True}


async def test_suggest_does_not_stretch_name_and_suffix_together(suggest):
    assert await suggest("1100 Wilson Blvd") == {"items": [], "unit": None, "isOutOfArea": False}


@pytest.mark.parametrize("text", ["900 Border Rd", "900 Border Rd, Eastvale, KS 67735"])
async def test_suggest_marks_address_beyond_boundary(suggest, text):
    (item,) = (await suggest(text))["items"]

    assert (item["label"], item["inServiceArea"], item["serviceAreaId"]) == ("900 Border Rd", False, None)


@pytest.mark.parametrize(
    "text", ["%", "_", "'", "\N{DELIVERY TRUCK}", " ", "and", "99999999999999999999 Kenyon St", "\u0663"]
)
async def test_suggest_returns_empty_list_for_text_with_no_address(suggest_labels, text):
    assert await suggest_labels(text) == []


@pytest.mark.parametrize(
    "parameters", [{"q": "a\0b"}, {"q": "a" * 5000}, {"q": ""}, {"q": "a", "lat": "nan", "lng": 0}]
)
async def test_suggest_refuses_invalid_parameters(customer_client, parameters):
    response = await customer_client.get("/places/suggest", params=parameters)

    assert response.status_code == 422
