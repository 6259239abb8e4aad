import pytest

from tests.factories.maps import create_mapped_area
from tests.maps.quadrant_city import QUADRANT_CITY
from tests.maps.twin_towns import TWIN_TOWNS


@pytest.fixture
async def city(context):
    return await create_mapped_area(context, QUADRANT_CITY)


@pytest.fixture
async def towns(context):
    return await create_mapped_area(context, TWIN_TOWNS)


@pytest.fixture
def suggest(customer_client):
    async def get_suggestions(text, position=None):
        parameters = {"q": text} | (position.model_dump() if position else {})
        return (await customer_client.get("/places/suggest", params=parameters)).raise_for_status().json()

    return get_suggestions


@pytest.fixture
def suggest_labels(suggest):
    async def get_labels(text, position=None):
        return [item["label"] for item in (await suggest(text, position))["items"]]

    return get_labels
