"""A grid of 200 m blocks from (0, 0) to (1000, 1000), with one of each kind of road that routing must handle."""

from itertools import pairwise

from tests.factories.maps import MapFixture, add_road

LINES = range(0, 1001, 200)


def draw_grid(builder):
    way_ids = {}
    for line in LINES:
        for start, end in pairwise(LINES):
            one_way = {"oneway": "yes"} if line == 400 else {}
            way_ids["row", line, start] = add_road(builder, f"Row {line}", (start, line), (end, line), **one_way)
            way_ids["column", line, start] = add_road(builder, f"Column {line}", (line, start), (line, end))
    builder.add_turn_restriction(
        "no_left_turn", from_way_id=way_ids["row", 800, 400], via=(600, 800), to_way_id=way_ids["column", 600, 800]
    )
    # The freeway runs 40 m south of row 0.
    add_road(builder, "Freeway", (-400, -40), (1400, -40), highway="motorway")
    add_road(builder, "On Ramp", (0, 0), (-400, 0), (-400, -40), highway="motorway_link", oneway="yes")
    add_road(builder, "Off Ramp", (1400, -40), (1400, 0), (1000, 0), highway="motorway_link", oneway="yes")
    add_road(builder, "Island Road", (1100, 300), (1100, 500))
    add_road(builder, "Gated Drive", (0, 600), (-20, 600), (-100, 600), (-100, 700))
    builder.add_node((-20, 600), {"barrier": "gate", "access": "private"})
    add_road(builder, "Private Shortcut", (800, 800), (900, 900), (1000, 1000), access="private")
    add_road(builder, "Bus Shortcut", (0, 800), (100, 900), (200, 1000), access="no", bus="yes")


ROAD_GRID = MapFixture("Gridley, CA", "America/Los_Angeles", (39.36, -121.69), draw_grid)
