from typing import Annotated

from fastapi import APIRouter, Query

from longbed.api.dependencies import Context, CurrentUser, Session
from longbed.core.geo import Coordinate, Latitude, Longitude
from longbed.core.schemas import QueryText
from longbed.domains.places.schemas import Place, PlaceSuggestions
from longbed.domains.places.service import find_place_at
from longbed.domains.places.suggestions import list_suggestions
from longbed.domains.routing.schemas import RouteRequest, RouteResponse
from longbed.domains.service_areas.service import require_shared_area

MAX_QUERY_LENGTH = 200

router = APIRouter(tags=["places"])


@router.get("/places/suggest")
async def suggest_places(
    q: Annotated[QueryText, Query(min_length=1, max_length=MAX_QUERY_LENGTH)],
    session: Session,
    context: Context,
    _user: CurrentUser,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> PlaceSuggestions:
    """Search addresses, streets, intersections and stores. Of equal matches, those near lat and lng come first."""
    position = None if lat is None or lng is None else Coordinate(lat=lat, lng=lng)
    return await list_suggestions(session, map_directory=context.settings.map_directory, text=q, position=position)


@router.get("/places/reverse")
async def reverse_geocode(
    lat: Latitude, lng: Longitude, session: Session, context: Context, _user: CurrentUser
) -> Place:
    coordinate = Coordinate(lat=lat, lng=lng)
    return await find_place_at(session, map_directory=context.settings.map_directory, coordinate=coordinate)


@router.post("/route")
async def compute_route(body: RouteRequest, session: Session, context: Context, _user: CurrentUser) -> RouteResponse:
    area = await require_shared_area(session, pickup=body.pickup, dropoff=body.dropoff)
    route = await context.gateways.routing.compute_route(
        session, service_area_id=area.id, origin=body.pickup, destination=body.dropoff
    )
    return RouteResponse.model_validate(route)
