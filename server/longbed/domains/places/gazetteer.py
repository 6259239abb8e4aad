"""The in-memory indexes of one import: everything but the addresses and intersections, which are in PostgreSQL."""

from pathlib import Path

import shapely

from longbed.domains.places.locality_index import LocalityIndex
from longbed.domains.places.nearest_index import NearestIndex
from longbed.domains.places.records import GazetteerRecords, Street, read_records
from longbed.domains.places.store_index import StoreIndex
from longbed.domains.places.street_index import StreetIndex
from longbed.domains.service_areas.import_files import ImportCache

MAX_STREET_DISTANCE_M = 500
MAX_NEIGHBORHOOD_DISTANCE_M = 2000


class Gazetteer:
    def __init__(self, records: GazetteerRecords) -> None:
        self.streets = records.streets
        self.street_index = StreetIndex(records.streets)
        self.store_index = StoreIndex(records.stores)
        self.locality_index = LocalityIndex(records.localities)
        self._nearest_streets = NearestIndex(
            records.streets, [street.roads for street in records.streets], center_lat=records.center_lat
        )
        smallest_first = sorted(records.neighborhoods, key=lambda neighborhood: shapely.area(neighborhood.geometry))
        self._nearest_neighborhoods = NearestIndex(
            [neighborhood.name for neighborhood in smallest_first],
            [neighborhood.geometry for neighborhood in smallest_first],
            center_lat=records.center_lat,
        )

    def find_street(self, lat: float, lng: float) -> Street | None:
        return self._nearest_streets.find_nearest(lat, lng, max_distance_m=MAX_STREET_DISTANCE_M)

    def count_streets(self, boundary: shapely.MultiPolygon) -> int:
        shapely.prepare(boundary)
        return int(shapely.intersects(boundary, [street.roads for street in self.streets]).sum())

    def find_neighborhood(self, lat: float, lng: float) -> str | None:
        return self._nearest_neighborhoods.find_nearest(lat, lng, max_distance_m=MAX_NEIGHBORHOOD_DISTANCE_M)


def load_gazetteer(import_directory: Path) -> Gazetteer:
    return Gazetteer(read_records(import_directory))


gazetteer_cache = ImportCache(load_gazetteer)
