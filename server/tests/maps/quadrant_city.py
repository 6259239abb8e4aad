"""A city with quadrants, lettered and numbered streets, and a neighbor across its eastern boundary."""

from tests.factories.maps import MapFixture, add_address, add_road, list_corners

IN_CITY = {"city": "Fairmont", "state": "CO", "postcode": "80202"}


def draw_roads(builder):
    add_road(builder, "Center Avenue", (0, -600), (0, -200), (0, 200), (0, 400), (0, 800))
    add_road(builder, "Kenyon Street Northwest", (-1200, 400), (-800, 400), (-400, 400), (0, 400))
    add_road(builder, "U Street Northwest", (-1200, 200), (-800, 200), (-400, 200), (0, 200))
    add_road(builder, "14th Street Northwest", (-800, 0), (-800, 200), (-800, 400), (-800, 800))
    add_road(builder, "8th Street Northwest", (-400, 0), (-400, 200), (-400, 400), (-400, 800))
    add_road(builder, "Saint Mary's Place", (-800, 800), (-400, 800))
    add_road(builder, "Martin Luther King Junior Avenue", (-400, 800), (0, 800))
    add_road(builder, "E Street Northeast", (0, 200), (400, 200), (1200, 200), highway="secondary")
    add_road(builder, "Border Road", (1200, 200), (2600, 200))
    add_road(builder, "E Street Southeast", (0, -200), (600, -200), (1200, -200))
    add_road(builder, "7th Street Northeast", (400, 200), (400, 800))
    add_road(builder, "9th Street Southeast", (600, -200), (600, -600))
    add_road(builder, "Ellen Wilson Place Southeast", (0, -600), (600, -600))
    add_road(builder, "Massachusetts Avenue", (-1200, 200), (-1200, 400))
    add_road(builder, "MacArthur Boulevard", (1200, 200), (1200, -200))


def draw_addresses(builder):
    building_tags = {"building": "yes", "addr:housenumber": "1342", "addr:street": "Kenyon Street Northwest"}
    builder.add_way(list_corners(-600, 380, 8), building_tags | {"addr:postcode": "80202-1234"})
    for house_number, street, position in (
        ("1391", "Kenyon Street Northwest", (-700, 420)),
        ("1407", "Kenyon Street Northwest", (-860, 420)),
        ("1398", "Kenyon Street Northwest", (-770, 380)),
        ("1350", "Kenyon Street", (-660, 380)),
        ("8", "8th Street Northwest", (-420, 20)),
        ("1005", "E Street Northeast", (900, 220)),
        ("1005", "E Street, Southeast", (900, -220)),
        ("1011", "E St NE", (1000, 220)),
        ("510", "7th Street Northeast", (420, 500)),
        ("233", "9th Street Southeast", (620, -300)),
        ("233 1/2", "9th Street Southeast", (620, -310)),
        ("261;263;265", "9th Street Southeast", (620, -400)),
        ("607B", "9th Street Southeast", (620, -500)),
        ("12", "St Marys Pl", (-700, 820)),
        ("2700", "Martin Luther King Jr Avenue", (-200, 820)),
        ("1100", "Ellen Wilson Place Southeast", (300, -620)),
        ("1200", "Massachusetts Avenue", (-1220, 300)),
        ("4500", "MacArthur Boulevard", (1220, 0)),
        ("100", "Border Road", (1500, 220)),
    ):
        add_address(builder, house_number, street, position, **IN_CITY)
    add_address(builder, "900", "Border Road", (2400, 220), city="Eastvale", state="KS", postcode="67735")
    builder.add_node((-100, 420), {"addr:housenumber": "5"})


def draw_places(builder):
    for name, house_number, position in (
        ("The Home Depot", "901", (700, 220)),
        ("Lowe's", "301", (200, 220)),
        ("Costco", "601", (500, 220)),
    ):
        builder.add_node(position, {"name": name, "shop": "doityourself"})
        add_address(builder, house_number, "E Street Northeast", position)
    builder.add_node((-205, 825), {"name": "Corner Furniture", "shop": "furniture"})
    builder.add_way(list_corners(-700, 400, 600), {"place": "neighbourhood", "name": "Mill Heights"})
    builder.add_node((700, -300), {"place": "neighbourhood", "name": "Southgate"})
    builder.add_way(list_corners(200, 600, 100), {"leisure": "park"})
    builder.add_way(list_corners(-300, -300, 100), {"natural": "water"})


def draw_city(builder):
    draw_roads(builder)
    draw_addresses(builder)
    draw_places(builder)


QUADRANT_CITY = MapFixture("Fairmont, CO", "America/Denver", (39.74, -104.99), draw_city)
