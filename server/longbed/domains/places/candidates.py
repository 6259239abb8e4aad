"""What the searches by address, street, intersection and store have in common."""

from dataclasses import dataclass, field, replace
from typing import Protocol
from uuid import UUID, uuid5

from longbed.core.geo import Located, compute_distance_m
from longbed.domains.places.gazetteer import Gazetteer
from longbed.domains.places.locality_index import LocalityMatch, Verdict
from longbed.domains.places.schemas import Place, PlaceKind
from longbed.domains.places.street_index import StreetMatch
from longbed.domains.service_areas.snapshots import AreaSnapshot, list_active_areas_at

PLACE_ID_NAMESPACE = UUID("3d0b8f0e-6f0c-4b53-9a47-52d5c6a1e7b4")

# Distance decides between equally good matches and no more: its cost stays below that of a completed word.
MAX_DISTANCE_COST = 0.25
HALF_COST_DISTANCE_M = 5000
# Any word can start the name of some neighborhood, so a reading that needs one ranks below one that does not.
LOCALITY_COST = 0.1
OTHER_LOCALITY_COST = 1.0

LOCAL_MATCH = LocalityMatch(Verdict.LOCAL)


class TextMatch(Protocol):
    @property
    def cost(self) -> float: ...

    @property
    def remaining_words(self) -> tuple[str, ...]: ...


@dataclass(slots=True)
class Candidate:
    kind: PlaceKind
    street_address: str
    lat: float
    lng: float
    name: str | None = None
    postcode: str | None = None
    is_approximate: bool = False
    cost: float = 0.0
    unit: str | None = None


@dataclass(slots=True)
class AreaSearch:
    """One request's search of one area's import."""

    map_import_id: UUID
    gazetteer: Gazetteer
    areas: list[AreaSnapshot]
    position: Located | None
    _locality_matches: dict[tuple[str, ...], LocalityMatch] = field(default_factory=lambda: {(): LOCAL_MATCH})

    def match_locality(self, words: tuple[str, ...]) -> LocalityMatch:
        if words not in self._locality_matches:
            self._locality_matches[words] = self.gazetteer.locality_index.match_locality(words, self._is_in_area)
        return self._locality_matches[words]

    def filter_matches[Match: TextMatch](self, matches: list[Match]) -> list[Match]:
        """Keep the matches whose remaining words are a city, a state or a ZIP code."""
        return [match for match in matches if self.match_locality(match.remaining_words).verdict != Verdict.UNKNOWN]

    def match_streets(self, words: list[str]) -> list[StreetMatch]:
        """Of several streets with one name, those that lie outside the typed city or ZIP code cost more."""
        matches = self.filter_matches(self.gazetteer.street_index.match_streets(words))
        verdicts = [self._is_in_typed_locality(match) for match in matches]
        confirmed_names = {match.street.name for match, verdict in zip(matches, verdicts, strict=True) if verdict}
        return [
            replace(match, cost=match.cost + OTHER_LOCALITY_COST)
            if verdict is False and match.street.name in confirmed_names
            else match
            for match, verdict in zip(matches, verdicts, strict=True)
        ]

    def rank_candidate(self, candidate: Candidate, match: TextMatch) -> list[Candidate]:
        """Add the costs of the match and of the distance. Return nothing when the typed city rules candidate out."""
        locality = self.match_locality(match.remaining_words)
        is_guess_for_other_city = locality.verdict == Verdict.FOREIGN and (
            candidate.is_approximate or self._is_in_area(candidate.lat, candidate.lng)
        )
        if is_guess_for_other_city:
            return []
        candidate.unit = locality.unit
        candidate.cost += self.compute_cost(candidate, match)
        return [candidate]

    def compute_cost(self, location: Located, match: TextMatch) -> float:
        cost = match.cost + (LOCALITY_COST if match.remaining_words else 0)
        if center := self.match_locality(match.remaining_words).center or self.position:
            distance_m = compute_distance_m(location, center)
            cost += MAX_DISTANCE_COST * distance_m / (distance_m + HALF_COST_DISTANCE_M)
        return cost

    def _is_in_typed_locality(self, match: StreetMatch) -> bool | None:
        """Return None when no city or ZIP code was typed, or the data cannot tell."""
        locality = self.match_locality(match.remaining_words).center
        if locality is None or locality.kind == "neighborhood":
            return None
        keys = match.street.postcodes if locality.kind == "postcode" else match.street.cities
        if keys:
            return locality.key in keys
        if locality.kind == "city":
            return self.gazetteer.locality_index.find_nearest_city(match.street) == locality
        return None

    def _is_in_area(self, lat: float, lng: float) -> bool:
        return bool(list_active_areas_at(self.areas, lat, lng))


def build_place(
    candidate: Candidate, *, gazetteer: Gazetteer | None, areas: list[AreaSnapshot], position: Located | None = None
) -> Place:
    label = f"{candidate.name}, {candidate.street_address}" if candidate.name else candidate.street_address
    area_id = next((area.id for area in list_active_areas_at(areas, candidate.lat, candidate.lng)), None)
    return Place(
        # Derived from the content, so that it stays the same across imports.
        place_id=uuid5(PLACE_ID_NAMESPACE, f"{label} {candidate.lat:.4f} {candidate.lng:.4f}").hex,
        kind=candidate.kind,
        label=label,
        name=candidate.name,
        street_address=candidate.street_address,
        neighborhood=gazetteer.find_neighborhood(candidate.lat, candidate.lng) if gazetteer else None,
        postcode=candidate.postcode,
        lat=candidate.lat,
        lng=candidate.lng,
        distance_m=round(compute_distance_m(candidate, position)) if position else None,
        in_service_area=area_id is not None,
        service_area_id=area_id,
        is_approximate=candidate.is_approximate,
    )
