"""Two towns that meet at x = 0, with streets of one name on both sides, and roads that have several names."""

from tests.factories.maps import MapFixture, add_address, add_road


def draw_town_line_streets(builder):
    add_road(builder, "Line Road", (0, -600), (0, -300), (0, 0), (0, 600), (0, 900), (0, 1200))
    for town, sign in (("Weston", -1), ("Easton", 1)):
        builder.add_node((sign * 1000, 50), {"place": "town", "name": town})
        # One continuous road, whose numbers start again in each town.
        add_road(builder, "Main Street", (0, 0), (sign * 900, 0))
        add_address(builder, "100", "Main Street", (sign * 200, 20), city=town)
        add_address(builder, "300", "Main Street", (sign * 600, 20), city=town)
        # Two roads without city tags.
        add_road(builder, "Oak Street", (sign * 300, 300), (sign * 700, 300))
    add_address(builder, "200", "Main Street", (-400, 20), city="Weston")
    add_road(builder, "Elm Street", (0, -300), (-900, -300))
    for house_number, x, town in (("10", -200, "Weston"), ("20", -400, "Easton"), ("30", -600, "Weston")):
        add_address(builder, house_number, "Elm Street", (x, -280), city=town)
    add_address(builder, "50", "Oak Street", (-500, 320))


def draw_roads_with_several_names(builder):
    add_road(
        builder, "Grand Avenue", (0, 600), (900, 600), alt_name="Veterans Parkway;Old Post Road", ref="US 290;TX 71"
    )
    add_address(builder, "700", "Grand Avenue", (400, 620))
    add_road(builder, "Veterans Parkway", (0, 900), (900, 900))
    add_address(builder, "700", "Veterans Parkway", (400, 920))
    add_road(builder, "Pine Street Northeast", (0, 1200), (900, 1200), alt_name="Pine Street")
    add_address(builder, "10", "Pine Street Northeast", (400, 1220))
    builder.add_way([(0, -600), (900, -600)], {"highway": "secondary", "ref": "FM 620"})


def draw_towns(builder):
    draw_town_line_streets(builder)
    draw_roads_with_several_names(builder)


ADJOINING_TOWNS = MapFixture("Weston, TX", "America/Chicago", (31.1, -97.3), draw_towns)
