"""Small maps that go through the real import. Each is built once per test run and published for each test."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from rich.progress import Progress
from sqlalchemy import select

from dev.sample_map.osm_builder import OsmBuilder
from longbed.core.geo import Coordinate, compute_distance_m
from longbed.domains.map_import.builder import ImportRequest, build_map
from longbed.domains.map_import.service import publish_map
from longbed.domains.service_areas.import_files import get_import_directory
from longbed.domains.service_areas.models import ServiceArea

BUILD_DIRECTORY = TemporaryDirectory()


@dataclass(frozen=True)
class MapFixture:
    """Positions are (x, y) in meters east and north of the origin. The boundary is a square around the origin."""

    name: str
    timezone: str
    origin: tuple[float, float]
    draw: Callable[[OsmBuilder], None]
    half_width_m: int = 2000

    def create_builder(self):
        return OsmBuilder(origin_lat=self.origin[0], origin_lng=self.origin[1])

    def get_coordinate(self, x, y):
        lng, lat = self.create_builder().convert_to_lng_lat((x, y))
        return Coordinate(lat=lat, lng=lng)

    def compute_error_m(self, place, x, y):
        return compute_distance_m(Coordinate(lat=place["lat"], lng=place["lng"]), self.get_coordinate(x, y))

    def build_rectangle(self, west, south, east, north):
        corners = [(west, south), (east, south), (east, north), (west, north), (west, south)]
        return {"type": "Polygon", "coordinates": [list(map(self.create_builder().convert_to_lng_lat, corners))]}

    def write_files(self, directory, *, extract_name="extract.osm.pbf"):
        request = ImportRequest(directory / extract_name, directory / "boundary.geojson", self.name, self.timezone)
        builder = self.create_builder()
        self.draw(builder)
        builder.write_extract(request.extract_path)
        size = self.half_width_m
        builder.write_boundary(request.boundary_path, [(-size, -size), (size, -size), (size, size), (-size, size)])
        return request


@cache
def build_fixture(fixture):
    directory = Path(BUILD_DIRECTORY.name) / uuid4().hex
    directory.mkdir()
    return build_map(fixture.write_files(directory), directory / "import", Progress(disable=True)), directory / "import"


async def create_mapped_area(context, fixture):
    built_map, built_directory = build_fixture(fixture)
    map_import_id = uuid4()
    context.settings.map_directory.mkdir(exist_ok=True)
    get_import_directory(context.settings.map_directory, map_import_id).symlink_to(built_directory)
    async with context.open_session() as session:
        await publish_map(session, built_map, map_import_id=map_import_id)
        return await session.scalar(select(ServiceArea).where(ServiceArea.name == fixture.name))


def add_road(builder, name, *positions, **tags):
    return builder.add_way(positions, {"highway": "residential", "name": name} | tags)


def add_address(builder, house_number, street, position, **address_tags):
    tags = {"housenumber": house_number, "street": street} | address_tags
    builder.add_node(position, {f"addr:{key}": value for key, value in tags.items()})


def list_corners(x, y, size_m):
    return [
        (x - size_m, y - size_m),
        (x + size_m, y - size_m),
        (x + size_m, y + size_m),
        (x - size_m, y + size_m),
        (x - size_m, y - size_m),
    ]
