import polyline
from hypothesis import given, strategies

from longbed.core.geo import Coordinate, compute_distance_m
from longbed.domains.jobs.privacy import conceal_polyline, round_coordinate
from tests.factories.areas import move_north

us_coordinates = strategies.builds(Coordinate, lat=strategies.floats(19, 65), lng=strategies.floats(-160, -67))


@given(us_coordinates)
def test_rounded_coordinate_is_within_area_radius(door):
    assert compute_distance_m(door, round_coordinate(door)) < 300


def test_neighboring_doors_share_rounded_coordinate():
    door = Coordinate(lat=38.9, lng=-77.0)

    assert round_coordinate(door) == round_coordinate(move_north(door, 20))


@given(us_coordinates, strategies.integers(1, 300))
def test_concealed_polyline_has_no_route_point_near_door(pickup, point_count):
    route = [move_north(pickup, 20 * index) for index in range(point_count + 1)]
    route_polyline = polyline.encode([(point.lat, point.lng) for point in route])

    concealed_points = polyline.decode(conceal_polyline(route_polyline, pickup=pickup, dropoff=route[-1]))

    for lat, lng in concealed_points[1:-1]:
        assert min(compute_distance_m(Coordinate(lat=lat, lng=lng), door) for door in (pickup, route[-1])) > 80
