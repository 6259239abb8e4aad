"""Nearest-neighbor lookup over longitude and latitude geometries, measured in meters."""

from collections.abc import Sequence

import numpy as np
import shapely

from longbed.core.geo import compute_meters_per_degree


class NearestIndex[Item]:
    def __init__(self, items: Sequence[Item], geometries: Sequence[shapely.Geometry], *, center_lat: float) -> None:
        self._items = items
        self._scale = compute_meters_per_degree(center_lat)
        projected = shapely.transform(np.array(geometries, dtype=object), lambda points: points * self._scale)
        self._tree = shapely.STRtree(projected)

    def find_nearest(self, lat: float, lng: float, *, max_distance_m: float) -> Item | None:
        """Of several items at the same distance, such as nested polygons, the first in items is returned."""
        point = shapely.Point(lng * self._scale[0], lat * self._scale[1])
        indexes = self._tree.query_nearest(point, max_distance=max_distance_m)
        return self._items[int(indexes.min())] if len(indexes) else None
