import json
from contextlib import suppress

import pytest
import shapely
from hypothesis import given
from hypothesis import strategies as st

from longbed.domains.service_areas.boundary import InvalidBoundaryError, parse_boundary, parse_boundary_file

SQUARE = [[-105, 39], [-104, 39], [-104, 40], [-105, 40], [-105, 39]]
HOLE = [[-104.75, 39.25], [-104.25, 39.25], [-104.25, 39.75], [-104.75, 39.75], [-104.75, 39.25]]


def build_polygon(*rings):
    return {"type": "Polygon", "coordinates": list(rings)}


def build_collection(*geometries):
    return {"type": "FeatureCollection", "features": [{"type": "Feature", "geometry": item} for item in geometries]}


def shift_east(ring, degrees):
    return [[lng + degrees, lat] for lng, lat in ring]


@pytest.mark.parametrize(
    ("geojson", "expected_area", "expected_part_count"),
    [
        pytest.param(build_polygon(SQUARE), 1, 1, id="geometry"),
        pytest.param({"type": "Feature", "geometry": build_polygon(SQUARE)}, 1, 1, id="feature"),
        pytest.param(build_polygon(SQUARE[::-1]), 1, 1, id="clockwise"),
        pytest.param(build_polygon(SQUARE[:-1]), 1, 1, id="unclosed ring"),
        pytest.param(build_polygon([[*point, 1600] for point in SQUARE]), 1, 1, id="altitudes"),
        pytest.param(build_polygon(SQUARE, HOLE), 0.75, 1, id="hole"),
        pytest.param({"type": "MultiPolygon", "coordinates": [[SQUARE], [shift_east(SQUARE, 2)]]}, 2, 2, id="parts"),
        pytest.param(
            build_collection(build_polygon(SQUARE), build_polygon(shift_east(SQUARE, 0.5))), 1.5, 1, id="overlap"
        ),
        pytest.param(
            build_collection(None, {"type": "Point", "coordinates": [0, 0]}, build_polygon(SQUARE)), 1, 1, id="point"
        ),
    ],
)
def test_parse_boundary_accepts_geojson_forms(geojson, expected_area, expected_part_count):
    boundary = parse_boundary(geojson)

    assert (boundary.area, len(boundary.geoms)) == (expected_area, expected_part_count)


@pytest.mark.parametrize(
    ("geojson", "expected_message"),
    [
        (build_polygon([point[::-1] for point in SQUARE]), r"swapped; the first is \[39, -105\]"),
        (build_polygon([[38, -77], [39, -77], [39, -76]]), "swapped"),
        (
            build_polygon([[-105, 39], [-104, 40], [-104, 39], [-105, 40]]),
            "crosses itself at longitude -104.50000, latitude 39.5",
        ),
        (build_polygon(SQUARE, shift_east(HOLE, 2)), "hole lies outside shell"),
        (build_polygon([[lng * 1e5, lat * 1e5] for lng, lat in SQUARE]), "EPSG:4326"),
        (build_polygon([*SQUARE[:3], [0, 0]]), "stray vertex"),
        (build_polygon(SQUARE[:2]), "at least three"),
        (build_polygon([["a", "b"]] * 4), "at least three"),
        ({"type": "LineString", "coordinates": SQUARE}, "no Polygon or MultiPolygon"),
        ([SQUARE], "not GeoJSON"),
        (build_collection(build_polygon(SQUARE), {"type": "polygon", "coordinates": [HOLE]}), "type, 'polygon'"),
    ],
)
def test_parse_boundary_names_cause_of_refusal(geojson, expected_message):
    with pytest.raises(InvalidBoundaryError, match=expected_message):
        parse_boundary(geojson)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_parse_boundary_file_reads_unicode_encodings(encoding):
    assert parse_boundary_file(json.dumps(build_polygon(SQUARE)).encode(encoding)).area == 1


def test_parse_boundary_file_refuses_truncated_json():
    with pytest.raises(InvalidBoundaryError, match="not JSON, or is truncated"):
        parse_boundary_file(json.dumps(build_polygon(SQUARE)).encode()[:-9])


POSITIONS = st.tuples(st.floats(-105, -104), st.floats(39, 40)).map(list)
JSON_VALUES = st.recursive(POSITIONS | st.none() | st.floats() | st.integers() | st.text(max_size=2), st.lists)


@given(st.sampled_from(["Polygon", "MultiPolygon"]), JSON_VALUES | st.lists(st.lists(POSITIONS, min_size=3)))
def test_parse_boundary_returns_valid_polygon_or_its_own_error(geometry_type, coordinates):
    with suppress(InvalidBoundaryError):
        boundary = parse_boundary({"type": geometry_type, "coordinates": coordinates})

        assert shapely.is_valid(boundary)
        assert boundary.area > 0
