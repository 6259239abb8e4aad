import pytest

from tests.factories.maps import create_mapped_area
from tests.maps.adjoining_towns import ADJOINING_TOWNS


@pytest.fixture(autouse=True)
async def area(context):
    return await create_mapped_area(context, ADJOINING_TOWNS)


@pytest.mark.parametrize("text", ["700 Old Post Rd", "700 US-290", "700 Hwy 290", "700 TX-71", "700 State Route 71"])
async def test_suggest_finds_address_by_another_name_of_its_street(suggest_labels, text):
    assert await suggest_labels(text) == ["700 Grand Ave"]


async def test_suggest_finds_street_by_its_state_route(suggest_labels):
    assert await suggest_labels("TX 71") == ["Grand Ave"]


async def test_suggest_ranks_own_name_above_alternate_name(suggest_labels):
    assert await suggest_labels("700 Veterans Pkwy") == ["700 Veterans Pkwy", "700 Grand Ave"]


async def test_suggest_finds_road_that_has_only_a_route_number(suggest_labels):
    assert await suggest_labels("900 Farm to Market 620") == ["900 FM 620"]


@pytest.mark.parametrize("text", ["10 Pine St SE", "700 US-291"])
async def test_alternate_name_never_replaces_typed_quadrant_or_number(suggest_labels, text):
    assert await suggest_labels(text) == []


async def test_start_of_an_alternate_name_matches_nothing(suggest_labels):
    assert await suggest_labels("700 H") == []
