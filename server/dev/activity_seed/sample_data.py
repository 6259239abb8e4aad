from dev.accounts import AccountTemplate, Truck
from longbed.domains.users.models import Role


def build_template(name: str, truck: Truck | None = None, *, role: Role = Role.CUSTOMER) -> AccountTemplate:
    email = f"{name.lower().replace(' ', '.')}@example.com"
    return AccountTemplate(email=email, display_name=name, role=role, has_card=truck is None, truck=truck or Truck())


SECOND_AGENT = build_template("Noah Whitfield", role=Role.OPS)
CUSTOMERS = [
    build_template(name)
    for name in ("Maya Collins", "Jordan Okafor", "Elena Petrova", "Chris Tanaka", "Aisha Rahman", "Ben Lindqvist")
]
DECLINED_CUSTOMER = build_template("Tom Becker").model_copy(update={"has_card": False})
DRIVERS = [
    build_template("Luis Ortega", Truck(make="Toyota", model="Tundra", plate="FT 3108")),
    build_template("Keisha Monroe", Truck(make="GMC", model="Sierra", plate="JC 7745")),
    build_template("Walt Jennings", Truck(make="Nissan", model="Frontier", plate="EP 9260")),
    build_template("Hana Kim", Truck(make="Ford", model="Ranger", plate="GN 5532")),
]
REJECTED_APPLICANT = build_template("Rick Dalby", Truck(make="Ram", model="2500", plate="DX 1187"))
APPLICANTS = [
    build_template("Andre Wallace", Truck(make="Chevrolet", model="Colorado", plate="HB 6409")),
    build_template("Sofia Marin", Truck(make="Honda", model="Ridgeline", plate="KA 2873")),
    build_template("Omar Haddad", Truck(make="Ford", model="F-250", plate="LM 8051")),
]

SIZE_TIERS_BY_ITEM = {
    "Three-seat couch": "large",
    "Queen mattress and box spring": "large",
    "Washer and dryer": "large",
    "Oak dresser": "medium",
    "Gas grill": "medium",
    "Standing desk": "medium",
    "Dining table and four chairs": "medium",
    "65-inch TV": "small",
    "Leather armchair": "small",
    "Eight moving boxes": "small",
    "L-shaped sectional": "extra_large",
    "Lumber and drywall": "extra_large",
}
NOTES = [None, None, "Ring the side bell.", "There's a loading zone out front.", "The seller is home after 10."]
STOP_DETAILS: list[dict[str, object]] = [
    {"floor": 1},
    {"floor": 1},
    {"unit": "3C", "floor": 3, "hasElevator": True},
    {"unit": "2", "floor": 2},
]
CHATS = [
    ("On my way. Is there somewhere to park?", "Yes, the alley behind the building is free."),
    ("I'm about ten minutes out.", "Great, it's by the front door already."),
]
RATINGS = [(5, None), (5, "Careful and right on time."), (5, None), (4, None), (5, "Strapped everything down well.")]
