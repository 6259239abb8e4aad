"""Reads an .osm.pbf or .osm file in one pass, and copies its roads to a smaller file for the graph builder."""

import sys
from collections.abc import Callable
from pathlib import Path

import osmium
import shapely
from osmium.osm import Area, Node, Relation, TagList, Way

from longbed.domains.map_import import osm_tags
from longbed.domains.map_import.extract import Extract, MapImportError, Road, Site, Town
from longbed.domains.map_import.osm_tags import get_text
from longbed.domains.map_import.road_network import RoadNetwork
from longbed.domains.places.records import Neighborhood
from longbed.domains.service_areas.basemap import compute_coverage


def read_extract(
    extract_path: Path,
    *,
    boundary: shapely.MultiPolygon,
    roads_path: Path,
    on_object: Callable[[], None],
) -> Extract:
    """Read the objects in and around the boundary."""
    reader = _ObjectReader(boundary)
    try:
        objects = osmium.FileProcessor(extract_path).with_areas()
        objects.with_filter(osmium.filter.KeyFilter(*osm_tags.RELEVANT_KEYS))
        for osm_object in objects:
            on_object()
            reader.read_object(osm_object)
    except RuntimeError as error:
        raise MapImportError(
            f"{extract_path.name} is truncated or is not a sorted .osm.pbf or .osm file ({error}). Download it again."
        ) from error
    reader.road_network.write_extract(roads_path)
    return reader.extract


class _ObjectReader:
    def __init__(self, boundary: shapely.MultiPolygon) -> None:
        self.extract = Extract()
        self.road_network = RoadNetwork()
        self._box = compute_coverage(boundary)
        self._west, self._south, self._east, self._north = self._box.bounds
        self._wkb_factory = osmium.geom.WKBFactory()

    def read_object(self, osm_object: object) -> None:
        match osm_object:
            case Way():
                self._read_way(osm_object)
            case Area():
                self._read_area(osm_object)
            case Node() if osm_object.location.valid():
                self._read_node(osm_object)
            case Relation():
                self._read_relation(osm_object)

    def _read_node(self, node: Node) -> None:
        if any(key in node.tags for key in osm_tags.ROAD_NODE_KEYS):
            self.road_network.add_node_tags(node)
        self._read_point(node.tags, node.lat, node.lon)

    def _read_way(self, way: Way) -> None:
        road_class = osm_tags.ROAD_CLASSES.get(way.tags.get("highway") or "")
        if road_class is None or way.tags.get("area") == "yes":
            return
        points = [(node.lon, node.lat) for node in way.nodes if node.location.valid()]
        if len(points) < 2:
            self.extract.skipped_counts["roads with missing nodes"] += 1
        elif not (line := shapely.LineString(points)).intersects(self._box):
            self.extract.skipped_counts["roads far from the boundary"] += 1
        else:
            name, *alternate_names = osm_tags.list_road_names(way.tags) or [""]
            self.extract.roads.append(Road(name, road_class, line, tuple(alternate_names)))
            self.road_network.add_way(way)

    def _read_relation(self, relation: Relation) -> None:
        if relation.tags.get("type") != "restriction":
            return
        if self.road_network.add_turn_restriction(relation):
            self.extract.turn_restriction_count += 1
        else:
            self.extract.skipped_counts["turn restrictions on absent roads"] += 1

    def _read_area(self, area: Area) -> None:
        if area.num_rings()[0] == 0:
            self.extract.skipped_counts["broken outlines"] += 1
            return
        tags = area.tags
        outline = shapely.from_wkb(bytes.fromhex(self._wkb_factory.create_multipolygon(area)))
        ((lng, lat),) = shapely.get_coordinates(shapely.centroid(outline)).tolist()
        self._read_point(tags, lat, lng, outline)
        if osm_tags.is_water(tags) and outline.intersects(self._box):
            self.extract.waters.append(outline.intersection(self._box))
        elif osm_tags.is_park(tags) and outline.intersects(self._box):
            self.extract.parks.append(outline.intersection(self._box))

    def _read_point(self, tags: TagList, lat: float, lng: float, outline: shapely.Geometry | None = None) -> None:
        has_address = "addr:housenumber" in tags
        if not (self._south <= lat <= self._north and self._west <= lng <= self._east):
            if has_address:
                self.extract.skipped_counts["addresses far from the boundary"] += 1
            return
        is_store = osm_tags.is_store(tags)
        if has_address or is_store:
            self.extract.sites.append(_build_site(tags, lat, lng, is_store=is_store))
        place = tags.get("place")
        if place and (name := get_text(tags, "name")):
            if place in osm_tags.TOWN_PLACES:
                self.extract.towns.append(Town(name, lat, lng))
            if place in osm_tags.NEIGHBORHOOD_PLACES:
                self.extract.neighborhoods.append(Neighborhood(name, outline or shapely.Point(lng, lat)))


def _build_site(tags: TagList, lat: float, lng: float, *, is_store: bool) -> Site:
    """Values that repeat across millions of addresses are interned."""
    return Site(
        lat=round(lat, 6),
        lng=round(lng, 6),
        house_number=get_text(tags, "addr:housenumber"),
        street=sys.intern(get_text(tags, "addr:street")),
        city=sys.intern(get_text(tags, "addr:city")),
        state=sys.intern(get_text(tags, "addr:state")),
        postcode=sys.intern(get_text(tags, "addr:postcode")),
        store_name=get_text(tags, "name") if is_store else "",
        brand=get_text(tags, "brand") if is_store else "",
    )
