from typing import Protocol


class PaymentGateway(Protocol):
    """The operations that Longbed needs from a payment vendor."""
