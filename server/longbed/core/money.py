DRIVER_SHARE_PERCENT = 85
CANCELLATION_FEE_CENTS = 1000


def compute_percentage_cents(amount_cents: int, percent: int) -> int:
    """Return `percent` of a non-negative `amount_cents`, rounded half up to the cent."""
    return (amount_cents * percent + 50) // 100


def compute_driver_share_cents(charge_cents: int) -> int:
    return compute_percentage_cents(charge_cents, DRIVER_SHARE_PERCENT)


def format_cents(amount_cents: int) -> str:
    sign = "-" if amount_cents < 0 else ""
    dollars, cents = divmod(abs(amount_cents), 100)
    return f"{sign}${dollars:,}.{cents:02}"
