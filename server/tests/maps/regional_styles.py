"""One area with the address styles of several US regions, and suburbs whose names start like a part of a street's."""

from tests.factories.maps import MapFixture, add_address, add_road

IN_CITY = {"city": "Lakeport", "state": "WI", "postcode": "53201"}

# Each street is a row: its name, and its house numbers from west to east.
STREETS = (
    ("74th Street", ("37-02", "37-12", "37-50", "37-60", "37-70", "37-80", "37-90", "38-02")),
    ("37th Avenue", ("104-02", "104-10", "104-20")),
    ("East 400 South", ("150", "250")),
    ("West 400 South", ("150",)),
    ("South 400 East", ("150",)),
    ("South State Street", ("451",)),
    ("North Main Street", ("100", "120")),
    ("Main Street North", ("100", "140")),
    ("Oak Street", ("10", "920")),
    ("Oak Street West", ("10",)),
    ("Park Avenue", ("10", "32-34")),
    ("Park Place", ("20",)),
    ("Calle de la Luna", ("12",)),
    ("El Camino Real", ("2500",)),
    ("Avenida del Sol", ("40",)),
    ("Cañon Drive", ("9",)),
    ("Appleton Avenue", ("N88W16783", "N88 W16801", "N89W16783")),
    ("Pilgrim Road", ("W156N8480",)),
    ("Geneva Road", ("27W130", "27W150")),
    ("County Road 12", ("4100",)),
    ("County Road 21", ("4100",)),
    ("State Highway 71", ("800",)),
    ("Farm-to-Market Road 620", ("900",)),
    ("US Highway 290", ("700",)),
    ("Avenue K", ("12",)),
    ("Lakeshore Drive", ("300",)),
    ("Green Bay Road", ("300",)),
    ("New York Avenue", ("1100",)),
    ("Virginia Avenue", ("900",)),
    ("West Virginia Avenue", ("1100",)),
    ("Capitol Drive", ("1200",)),
    ("Capital Court", ("5",)),
    ("9 Mile Road", ("607B",)),
    ("I Street", ("1400",)),
    ("Martin Luther King Jr Boulevard", ("55",)),
)
ROW_YS = [-1800 + 100 * index for index in range(len(STREETS))]


def draw_area(builder):
    add_road(builder, "Spine Road", *((0, y) for y in ROW_YS))
    for y, (name, house_numbers) in zip(ROW_YS, STREETS, strict=True):
        add_road(builder, name, (0, y), (1000, y))
        for index, house_number in enumerate(house_numbers):
            add_address(builder, house_number, name, (100 + 100 * index, y + 20), **IN_CITY)
    builder.add_node((-1500, 0), {"place": "town", "name": "West Allis"})
    builder.add_node((-1500, 1500), {"place": "town", "name": "St. Francis"})
    builder.add_node((3000, 0), {"place": "town", "name": "North Lakeport"})


REGIONAL_STYLES = MapFixture("Lakeport, WI", "America/Chicago", (43.04, -87.95), draw_area)


def get_position(street_name, x):
    """Return the coordinate of a house that is x meters along the street."""
    index = [name for name, _ in STREETS].index(street_name)
    return REGIONAL_STYLES.get_coordinate(x, ROW_YS[index] + 20)
