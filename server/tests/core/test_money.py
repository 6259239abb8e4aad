import pytest
from hypothesis import given, strategies

from longbed.core.money import compute_driver_share_cents


@pytest.mark.parametrize(("charge_cents", "expected_cents"), [(5600, 4760), (1000, 850), (10, 9), (0, 0)])
def test_driver_share_is_85_percent_rounded_half_up(charge_cents, expected_cents):
    assert compute_driver_share_cents(charge_cents) == expected_cents


@given(strategies.integers(0, 10_000_000))
def test_driver_share_is_within_half_cent_of_85_percent(charge_cents):
    assert abs(compute_driver_share_cents(charge_cents) * 100 - charge_cents * 85) <= 50
