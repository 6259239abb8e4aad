"""One area with two towns that each have a Main Street. Directions come first, and few houses have numbers."""

from tests.factories.maps import MapFixture, add_address, add_road


def draw_towns(builder):
    add_road(builder, "County Road 12", (-4000, 0), (4000, 0), highway="secondary")
    for town, postcode, x in (("Alder", "78701", -4000), ("Birchwood", "78660", 4000)):
        builder.add_node((x + 50, 50), {"place": "town", "name": town})
        add_road(builder, "North Main Street", (x, 0), (x, 300), (x, 600))
        add_road(builder, "South Main Street", (x, 0), (x, -600))
        add_address(builder, "100", "North Main Street", (x + 20, 100), city=town, postcode=postcode)
        add_road(builder, "Elm Street", (x, 300), (x - 400, 300))
        add_address(builder, "7", "Ridge Road", (x, 3000))
    add_address(builder, "50", "Elm Street", (-4200, 320))
    add_address(builder, "300", "North Main Street", (-3980, 300), city="Alder", postcode="78701")
    add_address(builder, "37-12", "South Main Street", (-3980, -300))
    add_road(builder, "Pecan Lane", (4000, 300), (4400, 300))
    add_road(builder, "West Twenty-First Street", (-4000, 600), (-4400, 600))
    add_road(builder, "Avenue N", (4000, 600), (4400, 600))
    add_road(builder, "César Chávez Street", (-4000, -600), (-4400, -600))


TWIN_TOWNS = MapFixture("Alder County, TX", "America/Chicago", (30.27, -97.74), draw_towns, half_width_m=5000)
