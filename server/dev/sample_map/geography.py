"""A simplified central Washington. Positions are (x, y) in meters east and north of the Capitol."""

import shapely
from shapely.geometry.base import BaseGeometry

ORIGIN_LAT, ORIGIN_LNG = 38.8898, -77.0091

MAP_BOUNDS = (-5200, -3300, 4300, 11900)
BOUNDARY = ((-5200, -3100), (4300, -3100), (4300, 5100), (-2000, 11750), (-5200, 8500))

# The numbered streets are this far apart, and so are the hundreds of the house numbers along the others.
COLUMN_SPACING_M = 150
# The street at index 0 has the 100 block of the numbered streets. Each entry is (name, y, block number / 100).
NORTH_STREETS = (
    ("A", 130, 1), ("C", 420, 3), ("D", 560, 4), ("E", 700, 5), ("F", 840, 6), ("G", 1000, 7), ("H", 1150, 8),
    ("I", 1280, 9), ("K", 1410, 10), ("L", 1560, 11), ("M", 1750, 12), ("N", 1940, 13), ("P", 2200, 15),
    ("R", 2530, 17), ("S", 2700, 18), ("T", 2860, 19), ("U", 3030, 20), ("W", 3260, 22), ("Chapin", 3500, 24),
    ("Euclid", 3720, 26), ("Girard", 3950, 28), ("Harvard", 4150, 29), ("Kenyon", 4400, 32), ("Monroe", 4700, 34),
    ("Otis", 4950, 36), ("Quincy", 5250, 38), ("Taylor", 5600, 41), ("Varnum", 5850, 43), ("Allison", 6100, 45),
    ("Crittenden", 6350, 47), ("Emerson", 6650, 49), ("Gallatin", 6900, 51), ("Ingraham", 7150, 53),
    ("Kennedy", 7400, 55), ("Madison", 7650, 57), ("Oglethorpe", 7950, 59), ("Quackenbos", 8250, 61),
    ("Sheridan", 8550, 63), ("Underwood", 8850, 65), ("Aspen", 9150, 68), ("Dahlia", 9450, 71), ("Fern", 9700, 73),
    ("Geranium", 9900, 75), ("Holly", 10250, 77), ("Kalmia", 10600, 78), ("Portal", 11000, 80),
    ("Blair", 11350, 81), ("Sligo", 11700, 83),
)  # fmt: skip
SOUTH_STREETS = (
    ("A", -130, 1), ("C", -420, 3), ("D", -580, 4), ("E", -760, 5), ("G", -950, 7), ("I", -1170, 9), ("K", -1320, 10),
    ("M", -1500, 12), ("N", -1720, 13), ("P", -1980, 15), ("R", -2300, 17), ("T", -2620, 19), ("V", -2950, 21),
)  # fmt: skip

MAJOR_STREETS = frozenset({"Capitol", "H", "K", "M", "U", "Taylor", "Madison", "Aspen", "7th", "14th", "16th", "23rd"})

AVENUES = {
    "Pennsylvania Avenue Northwest": ((-450, 420), (-2100, 1150), (-4200, 1560)),
    "Florida Avenue Northeast": ((2250, 1150), (0, 2200)),
    "Florida Avenue Northwest": ((0, 2200), (-1050, 3030)),
    "Pennsylvania Avenue Southeast": ((300, -130), (4200, -2300)),
    "Maryland Avenue Northeast": ((300, 130), (2250, 1150), (2850, 2860)),
    "Massachusetts Avenue Northwest": ((0, 840), (-3000, 2200), (-5100, 3260)),
    "Massachusetts Avenue Northeast": ((0, 840), (1500, 130)),
    "New York Avenue Northwest": ((-2100, 1150), (0, 1940)),
    "New York Avenue Northeast": ((0, 1940), (4200, 3260)),
    "Rhode Island Avenue Northwest": ((-2700, 1750), (0, 3030)),
    "Rhode Island Avenue Northeast": ((0, 3030), (4200, 5250)),
    "Connecticut Avenue Northwest": ((-2400, 1150), (-3000, 2200), (-4200, 3950), (-5100, 7150)),
    "New Hampshire Avenue Northwest": ((-3750, 840), (-3000, 2200), (-1200, 5250), (0, 7650)),
    "New Hampshire Avenue Northeast": ((0, 7650), (1650, 10250)),
    "Georgia Avenue Northwest": ((-1050, 3030), (-1200, 5250), (-1650, 7650), (-1500, 10600)),
    "Georgia Avenue": ((-1500, 10600), (-1200, 11700)),
    "South Dakota Avenue Northeast": ((450, 7400), (4200, 3950)),
}

_POTOMAC = shapely.LineString(
    ((-5600, 1500), (-4500, 800), (-4100, -300), (-3000, -1500), (-2100, -2700), (-1700, -3800))
)
_ANACOSTIA = shapely.LineString(
    ((-1700, -3500), (-300, -3000), (700, -2150), (2200, -1750), (3500, -700), (4500, 1500))
)
_ROCK_CREEK = shapely.LineString(
    ((-3500, 2900), (-3150, 4300), (-3450, 5700), (-3000, 7300), (-3350, 9200), (-3100, 11000))
)


def _round_corners(outline: BaseGeometry, radius_m: float) -> BaseGeometry:
    return outline.buffer(2 * radius_m).buffer(-3 * radius_m).buffer(radius_m)


WATERS = (
    _round_corners(_POTOMAC.buffer(330).union(_ANACOSTIA.buffer(150)), 120),
    shapely.Point(-2700, -680).buffer(230),
    _round_corners(shapely.box(-700, 3560, -330, 4080), 140),
)
PARKS = (
    shapely.box(-3550, -390, -30, 390),
    shapely.box(-2380, 440, -2120, 1130),
    _ROCK_CREEK.buffer(380),
    _round_corners(shapely.box(-880, 4730, -20, 6070), 80),
    _round_corners(shapely.box(2870, 1780, 4030, 2500), 80),
    shapely.box(-2380, 3280, -2270, 3700),
    shapely.box(1520, -110, 1930, 110),
    shapely.box(470, -740, 880, -600),
    shapely.box(170, 6680, 730, 7120),
    shapely.box(-880, 8580, -470, 9120),
    shapely.box(1820, 4180, 2230, 4680),
    shapely.box(-1480, 1960, -1220, 2180),
)

# Each entry is (name, x, y, ZIP code).
NEIGHBORHOODS = (
    ("Capitol Hill", 1100, -300, "20003"), ("Near Northeast", 900, 1250, "20002"), ("Trinidad", 2200, 1700, "20002"),
    ("Navy Yard", 600, -1500, "20003"), ("Southwest Waterfront", -900, -1300, "20024"),
    ("Anacostia", 2300, -2700, "20020"), ("Downtown", -1700, 1100, "20005"), ("Foggy Bottom", -3400, 1000, "20037"),
    ("Georgetown", -4600, 2100, "20007"), ("Dupont Circle", -3000, 2300, "20036"), ("Shaw", -1100, 2500, "20001"),
    ("Eckington", 500, 2800, "20002"), ("Brentwood", 1600, 3400, "20018"), ("Fort Lincoln", 3700, 3600, "20018"),
    ("Adams Morgan", -2700, 3500, "20009"), ("Columbia Heights", -1800, 4300, "20010"),
    ("Cleveland Park", -4400, 5100, "20008"), ("Brookland", 1800, 5000, "20017"), ("Petworth", -1200, 6100, "20011"),
    ("Fort Totten", 500, 6500, "20011"), ("Chevy Chase", -4500, 8000, "20015"), ("Brightwood", -1600, 8000, "20011"),
    ("Takoma", -600, 9200, "20012"), ("Shepherd Park", -1900, 10100, "20012"), ("Silver Spring", -700, 11500, "20910"),
    ("Takoma Park", 1300, 10000, "20912"), ("Chillum", 2900, 8000, "20782"),
)  # fmt: skip

# Each entry is (name, shop tag, house number, street, x, y).
STORES = (
    ("The Home Depot", "doityourself", "901", "Rhode Island Avenue Northeast", 1290, 3660),
    ("Costco", "wholesale", "2441", "Chapin Street Northeast", 3660, 3475),
    ("Lowe's", "doityourself", "2638", "Euclid Street Northeast", 3960, 3745),
    ("Target", "department_store", "3100", "14th Street Northwest", -2125, 4310),
    ("Eastern Market Furniture", "furniture", "225", "7th Street Southeast", 1075, -300),
    ("Petworth Self Storage", "storage_rental", "4221", "9th Street Northwest", -1325, 5750),
)

# Addresses that the docs and tests use. Each entry is (house number, street, x, y).
LANDMARK_ADDRESSES = (
    ("924", "5th Street Northeast", 730, 1345),
    ("7420", "12th Street Northwest", -1820, 9800),
    ("1342", "Kenyon Street Northwest", -2015, 4380),
    ("1005", "E Street Northeast", 1530, 680),
    ("1005", "E Street Southeast", 1530, -780),
    ("8200", "Georgia Avenue", -1262, 11540),
)
