"""The contract with a payment vendor. tests/contracts/test_payment_gateway.py states it as tests."""

import asyncio
from collections.abc import Awaitable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from longbed.core.errors import AppError, UnavailableError

GATEWAY_TIMEOUT_S = 8


class DeclineReason(StrEnum):
    DECLINED = "declined"
    INSUFFICIENT_FUNDS = "insufficient_funds"
    INVALID_TOKEN = "invalid_token"
    INVALID_ACCOUNT = "invalid_account"
    # The authorization was voided, has lapsed or is already captured.
    AUTHORIZATION_CLOSED = "authorization_closed"
    AMOUNT_TOO_LARGE = "amount_too_large"


class PaymentDeclinedError(AppError):
    """A definite failure: no money moved, and the same idempotency key always fails the same way."""

    status_code = 402
    code = "payment_declined"

    def __init__(self, reason: DeclineReason) -> None:
        super().__init__(f"the payment gateway declined the operation with reason={reason}")
        self.reason = reason


class PaymentOutcomeUnknownError(UnavailableError):
    """The operation may have succeeded. Only a repeat with the same idempotency key can tell."""

    code = "payment_outcome_unknown"


@dataclass(frozen=True)
class Card:
    reference: str
    brand: str
    last_four: str
    expiry_month: int
    expiry_year: int


@dataclass(frozen=True)
class BankAccount:
    reference: str
    bank_name: str
    last_four: str


@dataclass(frozen=True)
class Authorization:
    reference: str
    expires_at: datetime


class PaymentGateway(Protocol):
    """Each operation acts once per `idempotency_key`, and a repeat returns or raises what the first call did.

    An operation raises PaymentDeclinedError for a definite failure and PaymentOutcomeUnknownError for any other.
    """

    async def attach_payment_method(self, *, idempotency_key: str, user_id: UUID, token: str) -> Card | BankAccount:
        """Exchange a token from the tokenization URL for a reusable reference."""

    async def authorize(self, *, idempotency_key: str, card_reference: str, amount_cents: int) -> Authorization:
        """Hold `amount_cents` on the card."""

    async def capture(self, *, idempotency_key: str, authorization_reference: str, amount_cents: int) -> None:
        """Charge up to the held amount, once, and release the rest."""

    async def void_authorization(self, *, idempotency_key: str, authorization_reference: str) -> None:
        """Release an uncaptured hold. Succeeds for a hold that is already released or has lapsed."""

    async def refund(self, *, idempotency_key: str, authorization_reference: str, amount_cents: int) -> None:
        """Return part of a capture. The refunds of one capture cannot exceed it."""

    async def payout(self, *, idempotency_key: str, account_reference: str, amount_cents: int) -> None:
        """Send `amount_cents` to the bank account."""


async def call_gateway[Result](operation: Awaitable[Result]) -> Result | PaymentDeclinedError:
    """Return the definite outcome of `operation`, or raise PaymentOutcomeUnknownError."""
    try:
        async with asyncio.timeout(GATEWAY_TIMEOUT_S):
            return await operation
    except PaymentDeclinedError as error:
        return error
    except TimeoutError:
        raise PaymentOutcomeUnknownError(f"the payment gateway did not answer in {GATEWAY_TIMEOUT_S} s") from None
