from typing import Literal

from longbed.core.schemas import ApiModel


class EarningsUpdatedEvent(ApiModel):
    """The driver's ledger or one of their payouts changed; the client fetches them again."""

    type: Literal["earnings.updated"] = "earnings.updated"
