"""Lays out the sample map's streets and house numbers."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

import numpy as np
import shapely

from dev.sample_map import geography
from longbed.domains.places.words import format_ordinal

SETBACK_M = 20
BLOCK_HOUSE_NUMBERS = (20, 61)

_OBSTACLES = shapely.union_all([*geography.WATERS, *geography.PARKS]).buffer(10)
shapely.prepare(_OBSTACLES)

type Position = tuple[float, float]


@dataclass(frozen=True)
class Block:
    """A street between two cross streets. first_number is the house number at start."""

    street: str
    highway: str
    start: Position
    end: Position
    first_number: int | None


def list_blocks() -> list[Block]:
    """Minor streets stop at parks and water. Major ones cross them."""
    blocks = [
        block
        for block in _list_grid_blocks()
        if block.highway != "residential" or not _OBSTACLES.intersects(shapely.LineString((block.start, block.end)))
    ]
    for name, points in geography.AVENUES.items():
        blocks.extend(Block(name, "primary", start, end, None) for start, end in pairwise(points))
    return blocks


def list_addresses(blocks: list[Block]) -> Iterator[tuple[str, str, float, float]]:
    """Yield (house number, street, x, y): one even and one odd number a block, on opposite sides."""
    for block in blocks:
        if block.first_number is None:
            continue
        (start_x, start_y), (end_x, end_y) = block.start, block.end
        for offset in BLOCK_HOUSE_NUMBERS:
            setback_m = SETBACK_M if offset % 2 else -SETBACK_M
            x = start_x + (end_x - start_x) * offset / 100 + (setback_m if start_x == end_x else 0)
            y = start_y + (end_y - start_y) * offset / 100 + (setback_m if start_y == end_y else 0)
            if not shapely.intersects_xy(_OBSTACLES, x, y):
                yield str(block.first_number + offset), block.street, x, y


def split_at_crossings(blocks: list[Block]) -> list[list[Position]]:
    """Return each block's points, with one wherever another block crosses it."""
    lines = shapely.linestrings([(block.start, block.end) for block in blocks])
    first_indexes, second_indexes = shapely.STRtree(lines).query(lines, predicate="crosses")
    avenue_indexes = np.flatnonzero([block.first_number is None for block in blocks])
    points = [{block.start, block.end} for block in blocks]
    for first, second in zip(first_indexes, second_indexes, strict=True):
        points[first].add(_round_position(shapely.intersection(lines[min(first, second)], lines[max(first, second)])))
    corners = shapely.points([corner for block in blocks for corner in (block.start, block.end)])
    for index in avenue_indexes:
        points[index].update(map(_round_position, corners[shapely.dwithin(lines[index], corners, 0.01)]))
    return [sorted(block_points) for block_points in points]


def _round_position(point: shapely.Point) -> Position:
    return round(point.x), round(point.y)


def _list_grid_blocks() -> Iterator[Block]:
    west, _, east, _ = geography.MAP_BOUNDS
    for north_south, rows in (("North", geography.NORTH_STREETS), ("South", geography.SOUTH_STREETS)):
        for east_west, sign, width in (("west", -1, -west), ("east", 1, east)):
            quadrant = north_south + east_west
            columns = [
                (number, sign * number * geography.COLUMN_SPACING_M)
                for number in range(width // geography.COLUMN_SPACING_M + 1)
            ]
            has_axis_row = quadrant == "Northeast"
            for name, y, _ in (("East Capitol", 0, 0), *rows) if has_axis_row else rows:
                for (number, x), (_, next_x) in pairwise(columns):
                    yield _build_block(name, quadrant, (x, y), (next_x, y), number)
            for number, x in columns if east_west == "east" else columns[1:]:
                name = format_ordinal(number) if number else f"{north_south} Capitol"
                for (_, y, block_number), (_, next_y, _) in pairwise((("", 0, 0), *rows)):
                    yield _build_block(name, quadrant, (x, y), (x, next_y), block_number)


def _build_block(name: str, quadrant: str, start: Position, end: Position, block_number: int) -> Block:
    highway = "secondary" if name.split()[-1] in geography.MAJOR_STREETS else "residential"
    return Block(f"{name} Street {quadrant}", highway, start, end, block_number * 100)
