"""A payment vendor that decides by card or bank number. Its records are in a SQLite file that processes share."""

import asyncio
import sqlite3
from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager
from dataclasses import astuple, dataclass, replace
from datetime import UTC, datetime, timedelta
from uuid import UUID

from longbed.core.clock import get_current_time
from longbed.core.payments import (
    Authorization,
    BankAccount,
    Card,
    DeclineReason,
    PaymentDeclinedError,
    PaymentOutcomeUnknownError,
)
from longbed.core.settings import Settings
from tests.fakes.payment_tokens import Behavior, has_behavior, parse_token

HOLD_LIFETIME = timedelta(days=7)
SHORT_HOLD_LIFETIME = timedelta(days=1)
HISTORY_CONDITION = "decline_reason IS NULL AND (idempotency_key = ? OR reference = ?)"
SCHEMA = """
    PRAGMA synchronous = OFF;
    CREATE TABLE IF NOT EXISTS calls (
        idempotency_key TEXT PRIMARY KEY, operation TEXT, reference TEXT, amount_cents INTEGER,
        expires_at_s REAL, decline_reason TEXT
    );
    CREATE INDEX IF NOT EXISTS calls_reference ON calls (reference);
"""


@dataclass(frozen=True)
class GatewayCall:
    idempotency_key: str
    # "authorize", "capture", "void", "refund" or "payout".
    operation: str
    # A card, a bank account, or an authorization, whose reference is the key of its "authorize" call.
    reference: str
    amount_cents: int = 0
    expires_at_s: float = 0
    decline_reason: str | None = None


@dataclass(frozen=True)
class GatewayTotals:
    authorization_count: int
    held_cents: int
    captured_cents: int
    refunded_cents: int
    paid_out_cents: int


def sum_cents(calls: list[GatewayCall], operation: str) -> int:
    return sum(call.amount_cents for call in calls if call.operation == operation)


def select_calls(connection: sqlite3.Connection, condition: str, *parameters: str) -> list[GatewayCall]:
    rows = connection.execute(f"SELECT * FROM calls WHERE {condition} ORDER BY rowid", parameters)
    return [GatewayCall(*row) for row in rows]


def decide_authorization(call: GatewayCall, history: list[GatewayCall]) -> DeclineReason | None:
    is_failing_renewal = bool(history) and has_behavior(call.reference, Behavior.FAIL_RENEWAL)
    return DeclineReason.DECLINED if is_failing_renewal or has_behavior(call.reference, Behavior.DECLINE) else None


def decide_capture(call: GatewayCall, history: list[GatewayCall]) -> DeclineReason | None:
    hold, *later_calls = history
    if later_calls or hold.expires_at_s <= get_current_time().timestamp():
        return DeclineReason.AUTHORIZATION_CLOSED
    if call.amount_cents > hold.amount_cents:
        return DeclineReason.AMOUNT_TOO_LARGE
    return DeclineReason.INSUFFICIENT_FUNDS if has_behavior(hold.reference, Behavior.FAIL_CAPTURE) else None


def decide_void(call: GatewayCall, history: list[GatewayCall]) -> DeclineReason | None:
    return DeclineReason.AUTHORIZATION_CLOSED if sum_cents(history, "capture") else None


def decide_refund(call: GatewayCall, history: list[GatewayCall]) -> DeclineReason | None:
    if call.amount_cents > sum_cents(history, "capture") - sum_cents(history, "refund"):
        return DeclineReason.AMOUNT_TOO_LARGE
    return DeclineReason.DECLINED if has_behavior(history[0].reference, Behavior.FAIL_REFUND) else None


def decide_payout(call: GatewayCall, history: list[GatewayCall]) -> DeclineReason | None:
    return DeclineReason.INVALID_ACCOUNT if has_behavior(call.reference, Behavior.FAIL_PAYOUT) else None


DECISIONS: dict[str, Callable[[GatewayCall, list[GatewayCall]], DeclineReason | None]] = {
    "authorize": decide_authorization,
    "capture": decide_capture,
    "void": decide_void,
    "refund": decide_refund,
    "payout": decide_payout,
}


class FakePaymentGateway:
    def __init__(self, settings: Settings) -> None:
        self.database_path = settings.photo_directory.parent / "fake-payments.sqlite3"

    async def attach_payment_method(self, *, idempotency_key: str, user_id: UUID, token: str) -> Card | BankAccount:
        return parse_token(token)

    async def authorize(self, *, idempotency_key: str, card_reference: str, amount_cents: int) -> Authorization:
        is_short = has_behavior(card_reference, Behavior.SHORT_HOLD, Behavior.FAIL_RENEWAL)
        expires_at = get_current_time() + (SHORT_HOLD_LIFETIME if is_short else HOLD_LIFETIME)
        call = await self.execute_call(
            GatewayCall(idempotency_key, "authorize", card_reference, amount_cents, expires_at.timestamp())
        )
        return Authorization(idempotency_key, datetime.fromtimestamp(call.expires_at_s, UTC))

    async def capture(self, *, idempotency_key: str, authorization_reference: str, amount_cents: int) -> None:
        await self.execute_call(GatewayCall(idempotency_key, "capture", authorization_reference, amount_cents))

    async def void_authorization(self, *, idempotency_key: str, authorization_reference: str) -> None:
        await self.execute_call(GatewayCall(idempotency_key, "void", authorization_reference))

    async def refund(self, *, idempotency_key: str, authorization_reference: str, amount_cents: int) -> None:
        await self.execute_call(GatewayCall(idempotency_key, "refund", authorization_reference, amount_cents))

    async def payout(self, *, idempotency_key: str, account_reference: str, amount_cents: int) -> None:
        await self.execute_call(GatewayCall(idempotency_key, "payout", account_reference, amount_cents))

    async def execute_call(self, call: GatewayCall) -> GatewayCall:
        stored_call, should_time_out = await asyncio.to_thread(self.store_call, call)
        if should_time_out:
            raise PaymentOutcomeUnknownError(f"idempotency_key={call.idempotency_key} timed out")
        if stored_call.decline_reason is not None:
            raise PaymentDeclinedError(DeclineReason(stored_call.decline_reason))
        return stored_call

    def store_call(self, call: GatewayCall) -> tuple[GatewayCall, bool]:
        """Return the first call with this idempotency key, and whether its answer is to be lost."""
        with self.open_transaction() as connection:
            for first_call in select_calls(connection, "idempotency_key = ?", call.idempotency_key):
                if astuple(first_call)[:4] != astuple(call)[:4]:
                    raise ValueError(f"idempotency_key={call.idempotency_key} was reused with other parameters")
                return first_call, False
            history = select_calls(connection, HISTORY_CONDITION, call.reference, call.reference)
            call = replace(call, decline_reason=DECISIONS[call.operation](call, history))
            connection.execute("INSERT INTO calls VALUES (?, ?, ?, ?, ?, ?)", astuple(call))
            return call, has_behavior((history or [call])[0].reference, Behavior.TIME_OUT)

    @contextmanager
    def open_transaction(self) -> Iterator[sqlite3.Connection]:
        self.database_path.parent.mkdir(parents=True, exist_ok=True)
        with closing(sqlite3.connect(self.database_path, timeout=30)) as connection, connection:
            connection.executescript(SCHEMA)
            connection.execute("BEGIN IMMEDIATE")
            yield connection

    def list_calls(self) -> list[GatewayCall]:
        """Return the calls that took effect, oldest first."""
        with self.open_transaction() as connection:
            return select_calls(connection, "decline_reason IS NULL")

    def compute_totals(self, method_references: set[str] | None = None) -> GatewayTotals:
        """Sum what happened to the cards and bank accounts in `method_references`, or to all of them."""
        calls = self.list_calls()
        if method_references is not None:
            hold_references = {call.idempotency_key for call in calls if call.reference in method_references}
            references = method_references | hold_references
            calls = [call for call in calls if call.reference in references]
        closed_references = {call.reference for call in calls if call.operation in ("capture", "void")}
        holds = [call for call in calls if call.operation == "authorize"]
        return GatewayTotals(
            authorization_count=len(holds),
            held_cents=sum(hold.amount_cents for hold in holds if hold.idempotency_key not in closed_references),
            captured_cents=sum_cents(calls, "capture"),
            refunded_cents=sum_cents(calls, "refund"),
            paid_out_cents=sum_cents(calls, "payout"),
        )
