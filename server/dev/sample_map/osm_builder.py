"""Builds a small OpenStreetMap extract from positions in meters, for the sample map and for test fixtures."""

import json
from collections.abc import Iterable
from pathlib import Path

import osmium
from osmium.osm import mutable

from longbed.core.geo import compute_meters_per_degree

type Position = tuple[float, ...]


class OsmBuilder:
    def __init__(self, *, origin_lat: float, origin_lng: float) -> None:
        self._origin_lat, self._origin_lng = origin_lat, origin_lng
        self._scale = compute_meters_per_degree(origin_lat)
        self._nodes: dict[Position, tuple[int, dict[str, str]]] = {}
        self._ways: list[mutable.Way] = []
        self._relations: list[mutable.Relation] = []

    def convert_to_lng_lat(self, position: Position) -> tuple[float, float]:
        """position is (x, y) in meters east and north of the origin."""
        return self._origin_lng + position[0] / self._scale[0], self._origin_lat + position[1] / self._scale[1]

    def add_node(self, position: Position, tags: dict[str, str] | None = None) -> int:
        """Return the id of the node at position, which ways share."""
        node_id, node_tags = self._nodes.setdefault(position, (len(self._nodes) + 1, {}))
        node_tags.update(tags or {})
        return node_id

    def add_way(self, positions: Iterable[Position], tags: dict[str, str]) -> int:
        self._ways.append(mutable.Way(id=len(self._ways) + 1, nodes=list(map(self.add_node, positions)), tags=tags))
        return len(self._ways)

    def add_turn_restriction(self, restriction: str, *, from_way_id: int, via: Position, to_way_id: int) -> None:
        members = [("w", from_way_id, "from"), ("n", self.add_node(via), "via"), ("w", to_way_id, "to")]
        tags = {"type": "restriction", "restriction": restriction}
        self._relations.append(mutable.Relation(id=len(self._relations) + 1, members=members, tags=tags))

    def write_extract(self, path: Path) -> None:
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for position, (node_id, tags) in self._nodes.items():
                writer.add_node(mutable.Node(id=node_id, location=self.convert_to_lng_lat(position), tags=tags))
            for way in self._ways:
                writer.add_way(way)
            for relation in self._relations:
                writer.add_relation(relation)

    def write_boundary(self, path: Path, corners: Iterable[Position]) -> None:
        ring = list(map(self.convert_to_lng_lat, corners))
        path.write_text(json.dumps({"type": "Polygon", "coordinates": [[*ring, ring[0]]]}))
