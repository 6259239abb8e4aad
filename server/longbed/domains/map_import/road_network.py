"""Collects the roads near a service area as a small extract for the graph builder."""

from pathlib import Path

import osmium
from osmium.osm import Node, Relation, Way, mutable


class RoadNetwork:
    """osmium.BackReferenceWriter does the same, but its id bitmap takes over 1 GB for any real extract."""

    def __init__(self) -> None:
        self._node_locations: dict[int, tuple[float, float]] = {}
        self._node_tags: dict[int, dict[str, str]] = {}
        self._ways: dict[int, mutable.Way] = {}
        self._turn_restrictions: list[mutable.Relation] = []

    def add_node_tags(self, node: Node) -> None:
        """Keep the tags of a gate or a traffic signal, in case a road uses the node."""
        self._node_tags[node.id] = dict(node.tags)

    def add_way(self, way: Way) -> None:
        locations = [(node.ref, (node.lon, node.lat)) for node in way.nodes if node.location.valid()]
        self._node_locations.update(locations)
        self._ways[way.id] = mutable.Way(id=way.id, nodes=[node.ref for node in way.nodes], tags=dict(way.tags))

    def add_turn_restriction(self, relation: Relation) -> bool:
        """Return False, and add nothing, when one of the relation's ways is absent."""
        members = [(member.type, member.ref, member.role) for member in relation.members]
        if any(member_type == "w" and member_id not in self._ways for member_type, member_id, _ in members):
            return False
        self._turn_restrictions.append(mutable.Relation(id=relation.id, members=members, tags=dict(relation.tags)))
        return True

    def write_extract(self, path: Path) -> None:
        with osmium.SimpleWriter(path) as writer:
            for node_id, location in sorted(self._node_locations.items()):
                writer.add_node(mutable.Node(id=node_id, location=location, tags=self._node_tags.get(node_id)))
            for way in self._ways.values():
                writer.add_way(way)
            for relation in self._turn_restrictions:
                writer.add_relation(relation)
