import pytest
from hypothesis import given
from hypothesis import strategies as st

from longbed.domains.places.gazetteer import load_gazetteer
from longbed.domains.places.house_numbers import parse_house_number_tag
from longbed.domains.places.query import list_house_number_readings, parse_query
from longbed.domains.places.street_names import StreetName, format_street_name, parse_street_name
from longbed.domains.places.vocabulary import DIRECTIONS, ORDINALS, STATE_CODES, SUFFIXES
from tests.factories.maps import build_fixture
from tests.maps.quadrant_city import QUADRANT_CITY

ADDRESS_WORDS = st.sampled_from(
    [
        *DIRECTIONS,
        *SUFFIXES,
        *ORDINALS,
        *STATE_CODES,
        "1342",
        "1/2",
        "80202",
        "kenyon",
        "fairmont",
        "apt",
        "#",
        ",",
        "&",
    ]
)
SEARCH_TEXTS = st.text(max_size=200) | st.lists(ADDRESS_WORDS, max_size=12).map(" ".join)


@pytest.mark.parametrize(
    ("text", "expected_name", "expected_label"),
    [
        ("East Capitol Street Southeast", StreetName("E", ("capitol",), "St", "SE"), "E Capitol St SE"),
        ("E Street, Northwest", StreetName("", ("e",), "St", "NW"), "E St NW"),
        ("East Street", StreetName("", ("east",), "St", ""), "East St"),
        ("North Carolina Avenue", StreetName("N", ("carolina",), "Ave", ""), "North Carolina Ave"),
        ("Broadway", StreetName("", ("broadway",), "", ""), "Broadway"),
        ("East 400 South", StreetName("E", ("400",), "", "S"), "E 400 S"),
        ("N.W. 42nd Ave.", StreetName("NW", ("42",), "Ave", ""), "NW 42nd Ave"),
    ],
)
def test_street_name_is_split_into_parts(text, expected_name, expected_label):
    assert (parse_street_name(text), format_street_name(text)) == (expected_name, expected_label)


@pytest.mark.parametrize(
    ("tag", "expected_texts"),
    [
        ("261;263; 265", ["261", "263", "265"]),
        ("261-265", ["261-265", "261", "263", "265"]),
        ("37-41", ["37-41"]),
        ("3676 a", ["3676A"]),
        ("924 rear", ["924 Rear"]),
        ("1110 suite 500", ["1110"]),
        ("n88 w16783", ["N88W16783"]),
        ("27W130", ["27W130"]),
        ("yes", []),
    ],
)
def test_parse_house_number_tag(tag, expected_texts):
    assert [house_number.text for house_number in parse_house_number_tag(tag)] == expected_texts


@pytest.mark.parametrize(
    ("text", "expected_unit"),
    [
        ("Apt 4-B, 10 Oak St", "4-B"),
        ("10 Oak St Suite 500", "500"),
        ("10 Oak St, Bldg 2, Apt PH", "Bldg 2, PH"),
        ("10 Oak St 2nd floor", "2nd floor"),
        ("10 Oak St, Miami, FL 33101", None),
        ("10 United Way", None),
        ("10 Stevens St", None),
    ],
)
def test_parse_query_extracts_unit(text, expected_unit):
    assert parse_query(text).unit == expected_unit


@given(SEARCH_TEXTS)
def test_house_number_of_any_text_fits_integer_column(text):
    readings = list_house_number_readings(parse_query(text).words)

    assert all(0 <= reading.house_number.number < 2**31 for reading in readings)


@pytest.fixture(scope="module")
def gazetteer():
    return load_gazetteer(build_fixture(QUADRANT_CITY)[1])


@given(SEARCH_TEXTS)
def test_any_match_consumes_words_from_the_start(gazetteer, text):
    words = parse_query(text).words

    for match in gazetteer.street_index.match_streets(words):
        assert len(match.remaining_words) < len(words)
        assert tuple(words[len(words) - len(match.remaining_words) :]) == match.remaining_words


@given(SEARCH_TEXTS)
def test_text_ending_in_another_state_and_its_zip_is_never_local(gazetteer, text):
    words = parse_query(text).words

    match = gazetteer.locality_index.match_locality([*words, "arlington", "va", "22209"], lambda _lat, _lng: False)

    assert match.verdict.name == "FOREIGN"
