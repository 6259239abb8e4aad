"""The fake gateway's tokens. A token carries its number's behavior, so tokenizing needs no storage."""

from enum import StrEnum
from uuid import uuid4

from longbed.core.payments import BankAccount, Card, DeclineReason, PaymentDeclinedError


class Behavior(StrEnum):
    APPROVE = "approve"
    DECLINE = "decline"
    FAIL_CAPTURE = "fail_capture"
    FAIL_REFUND = "fail_refund"
    FAIL_PAYOUT = "fail_payout"
    # The first call with each idempotency key takes effect and then times out.
    TIME_OUT = "time_out"
    SHORT_HOLD = "short_hold"
    # A short hold, after which every authorization is declined.
    FAIL_RENEWAL = "fail_renewal"


APPROVED_CARD = "4242424242424242"
DECLINED_CARD = "4000000000000002"
CAPTURE_FAILING_CARD = "4000000000000341"
REFUND_FAILING_CARD = "4000000000005126"
TIMEOUT_CARD = "4000000000000119"
SHORT_HOLD_CARD = "4000000000000259"
RENEWAL_FAILING_CARD = "4000000000000267"
VALID_ACCOUNT = "000123456789"
PAYOUT_FAILING_ACCOUNT = "000111111116"
TIMEOUT_ACCOUNT = "000111111119"

BEHAVIORS = {
    DECLINED_CARD: Behavior.DECLINE,
    CAPTURE_FAILING_CARD: Behavior.FAIL_CAPTURE,
    REFUND_FAILING_CARD: Behavior.FAIL_REFUND,
    TIMEOUT_CARD: Behavior.TIME_OUT,
    SHORT_HOLD_CARD: Behavior.SHORT_HOLD,
    RENEWAL_FAILING_CARD: Behavior.FAIL_RENEWAL,
    PAYOUT_FAILING_ACCOUNT: Behavior.FAIL_PAYOUT,
    TIMEOUT_ACCOUNT: Behavior.TIME_OUT,
}
BRANDS_BY_FIRST_DIGIT = {"2": "Mastercard", "3": "Amex", "4": "Visa", "5": "Mastercard", "6": "Discover"}


def tokenize_card(number: str = APPROVED_CARD, *, expiry_month: int = 12, expiry_year: int = 2034) -> str:
    brand = BRANDS_BY_FIRST_DIGIT.get(number[0], "Card")
    return f"{build_token_prefix(number)}.card.{brand}.{expiry_month}.{expiry_year}"


def tokenize_bank_account(number: str = VALID_ACCOUNT) -> str:
    return f"{build_token_prefix(number)}.bank"


def build_token_prefix(number: str) -> str:
    return f"{BEHAVIORS.get(number, Behavior.APPROVE)}.{uuid4().hex}.{number[-4:]}"


def has_behavior(reference: str, *behaviors: Behavior) -> bool:
    return reference.partition(".")[0] in behaviors


def parse_token(token: str) -> Card | BankAccount:
    match token.split("."):
        case [_, _, last_four, "card", brand, month, year] if month.isdecimal() and year.isdecimal():
            return Card(token, brand, last_four, expiry_month=int(month), expiry_year=int(year))
        case [_, _, last_four, "bank"]:
            return BankAccount(token, bank_name="Test Bank", last_four=last_four)
        case _:
            raise PaymentDeclinedError(DeclineReason.INVALID_TOKEN)
