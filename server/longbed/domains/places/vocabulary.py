"""The words of US addresses. Spellings are lowercase; abbreviations follow USPS Publication 28."""


def _index_by_spelling(spellings_by_key: dict[str, str]) -> dict[str, str]:
    return {
        spelling: key for key, spellings in spellings_by_key.items() for spelling in (key.lower(), *spellings.split())
    }


DIRECTIONS = _index_by_spelling({
    "N": "north", "S": "south", "E": "east", "W": "west",
    "NE": "northeast", "NW": "northwest", "SE": "southeast", "SW": "southwest",
})  # fmt: skip

CARDINAL_DIRECTIONS = {"n": "north", "s": "south", "e": "east", "w": "west"}

SUFFIXES = _index_by_spelling({
    "Aly": "alley", "Ave": "avenue av aven avenues aves", "Blvd": "boulevard boul blv", "Bnd": "bend",
    "Byp": "bypass", "Cir": "circle circ", "Cres": "crescent", "Cswy": "causeway", "Ct": "court crt", "Cv": "cove",
    "Dr": "drive drv", "Expy": "expressway expwy", "Ext": "extension", "Fwy": "freeway", "Hwy": "highway",
    "Ln": "lane", "Loop": "", "Mews": "", "Path": "", "Pike": "", "Pkwy": "parkway pky pkway", "Pl": "place",
    "Plz": "plaza", "Rd": "road", "Row": "", "Run": "", "Sq": "square", "St": "street str streets sts",
    "Ter": "terrace terr", "Tpke": "turnpike", "Trce": "trace", "Trl": "trail", "Walk": "", "Way": "wy",
    "Xing": "crossing",
})  # fmt: skip

NAME_ABBREVIATIONS = _index_by_spelling({
    "ave": "avenida avda", "i": "eye",
    "ctr": "center centre", "dr": "doctor", "ft": "fort", "hts": "heights", "jr": "junior", "mt": "mount",
    "pt": "point", "rte": "route rt", "sr": "senior", "st": "saint", "univ": "university",
})  # fmt: skip

# Words that people leave out of a name: "Martin Luther King Ave" for "Dr Martin Luther King Jr Ave".
OPTIONAL_NAME_WORDS = frozenset({"and", "dr", "jr", "of", "sr", "the"})

# Written both joined to the next word and apart from it: "MacArthur", "Mac Arthur".
NAME_PARTICLES = frozenset({"de", "du", "la", "le", "mac", "mc", "van"})

ORDINALS = {
    "first": 1, "second": 2, "third": 3, "fourth": 4, "fifth": 5, "sixth": 6, "seventh": 7, "eighth": 8, "ninth": 9,
    "tenth": 10, "eleventh": 11, "twelfth": 12, "thirteenth": 13, "fourteenth": 14, "fifteenth": 15,
    "sixteenth": 16, "seventeenth": 17, "eighteenth": 18, "nineteenth": 19, "twentieth": 20, "thirtieth": 30,
    "fortieth": 40, "fiftieth": 50, "sixtieth": 60, "seventieth": 70, "eightieth": 80, "ninetieth": 90,
}  # fmt: skip

TENS = {"twenty": 20, "thirty": 30, "forty": 40, "fifty": 50, "sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90}

STATE_CODES_BY_NAME = {
    "alabama": "al", "alaska": "ak", "arizona": "az", "arkansas": "ar", "california": "ca", "colorado": "co",
    "connecticut": "ct", "delaware": "de", "district of columbia": "dc", "florida": "fl", "georgia": "ga",
    "hawaii": "hi", "idaho": "id", "illinois": "il", "indiana": "in", "iowa": "ia", "kansas": "ks", "kentucky": "ky",
    "louisiana": "la", "maine": "me", "maryland": "md", "massachusetts": "ma", "michigan": "mi", "minnesota": "mn",
    "mississippi": "ms", "missouri": "mo", "montana": "mt", "nebraska": "ne", "nevada": "nv", "new hampshire": "nh",
    "new jersey": "nj", "new mexico": "nm", "new york": "ny", "north carolina": "nc", "north dakota": "nd",
    "ohio": "oh", "oklahoma": "ok", "oregon": "or", "pennsylvania": "pa", "puerto rico": "pr", "rhode island": "ri",
    "south carolina": "sc", "south dakota": "sd", "tennessee": "tn", "texas": "tx", "utah": "ut", "vermont": "vt",
    "virginia": "va", "washington": "wa", "west virginia": "wv", "wisconsin": "wi", "wyoming": "wy",
}  # fmt: skip

STATE_CODES = STATE_CODES_BY_NAME | {code: code for code in STATE_CODES_BY_NAME.values()}

# Words of delivery notes that no US city or neighborhood has in its name.
NOTE_WORDS = (
    "after", "afternoon", "anytime", "arrive", "asap", "ask", "before", "boxes", "bring", "buzz", "buzzer",
    "call", "careful", "cash", "code", "come", "concierge", "contact", "couch", "curb", "curbside", "deliver",
    "delivery", "desk", "do", "dock", "dog", "dont", "door", "doorbell", "doorman", "dresser", "driveway", "drop",
    "dropoff", "elevator", "enter", "entrance", "for", "fragile", "from", "garage", "go",
    "heavy", "help", "if", "im", "instructions", "it", "its", "knock", "leave", "lobby", "look", "mattress",
    "meet", "my", "need", "needs", "not", "note", "notes", "our", "parking", "pick", "pickup", "please",
    "pls", "porch", "ring", "seller", "sofa", "stairs", "steps", "text", "thank", "thanks", "today", "tomorrow",
    "under", "until", "use", "wait", "walkup", "we", "when", "with", "you", "your",
)  # fmt: skip
# These start a note only before a note word. Before another word they can start a city: "Front Royal".
NOTE_MODIFIERS = (
    "a", "at", "back", "big", "black", "blue", "brick", "by", "front", "gate", "gray", "green", "in", "large",
    "loading", "main", "no", "on", "red", "side", "small", "street", "the", "two", "very", "white", "yellow",
)  # fmt: skip
