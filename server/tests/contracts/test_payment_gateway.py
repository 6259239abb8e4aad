"""What every PaymentGateway must do. To test a real one, add its sandbox to SANDBOXES."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from uuid import uuid4

import pytest

from longbed.core.clock import get_current_time
from longbed.core.payments import BankAccount, Card, PaymentDeclinedError
from tests.fakes import payment_tokens
from tests.fakes.payments import FakePaymentGateway


@dataclass(frozen=True)
class Sandbox:
    """A gateway's factory, and functions that return a new token of each kind."""

    create_gateway: Callable
    # The card's number ends in 4242 and the account's in 6789.
    create_card_token: Callable[[], str]
    create_account_token: Callable[[], str]
    create_declined_card_token: Callable[[], str]
    create_invalid_account_token: Callable[[], str]


SANDBOXES = {
    "fake": Sandbox(
        create_gateway=FakePaymentGateway,
        create_card_token=payment_tokens.tokenize_card,
        create_account_token=payment_tokens.tokenize_bank_account,
        create_declined_card_token=lambda: payment_tokens.tokenize_card(payment_tokens.DECLINED_CARD),
        create_invalid_account_token=lambda: payment_tokens.tokenize_bank_account(
            payment_tokens.PAYOUT_FAILING_ACCOUNT
        ),
    )
}


def create_key():
    return uuid4().hex


@pytest.fixture(params=SANDBOXES)
def sandbox(request):
    return SANDBOXES[request.param]


@pytest.fixture
def gateway(sandbox, settings):
    return sandbox.create_gateway(settings)


async def attach_token(gateway, token):
    return await gateway.attach_payment_method(idempotency_key=create_key(), user_id=uuid4(), token=token)


async def authorize_card(gateway, card, key=None):
    return await gateway.authorize(
        idempotency_key=key or create_key(), card_reference=card.reference, amount_cents=5600
    )


async def capture_hold(gateway, hold, amount_cents, key=None):
    await gateway.capture(
        idempotency_key=key or create_key(), authorization_reference=hold.reference, amount_cents=amount_cents
    )


async def refund_capture(gateway, hold, amount_cents, key=None):
    await gateway.refund(
        idempotency_key=key or create_key(), authorization_reference=hold.reference, amount_cents=amount_cents
    )


async def void_hold(gateway, hold):
    await gateway.void_authorization(idempotency_key=create_key(), authorization_reference=hold.reference)


@pytest.fixture
async def card(gateway, sandbox):
    return await attach_token(gateway, sandbox.create_card_token())


@pytest.fixture
async def hold(gateway, card):
    return await authorize_card(gateway, card)


async def test_card_token_attaches_a_card(card):
    assert (type(card), card.last_four) == (Card, "4242")


async def test_account_token_attaches_a_bank_account(gateway, sandbox):
    account = await attach_token(gateway, sandbox.create_account_token())

    assert (type(account), account.last_four) == (BankAccount, "6789")


async def test_repeated_attach_returns_the_same_reference(gateway, sandbox):
    arguments = {"idempotency_key": create_key(), "user_id": uuid4(), "token": sandbox.create_card_token()}

    assert await gateway.attach_payment_method(**arguments) == await gateway.attach_payment_method(**arguments)


async def test_unknown_token_is_declined(gateway):
    with pytest.raises(PaymentDeclinedError):
        await attach_token(gateway, "unknown")


async def test_authorization_expires_in_the_future(hold):
    assert hold.expires_at > get_current_time()


async def test_concurrent_authorizations_with_one_key_are_one_hold(gateway, card):
    key = create_key()

    assert len(set(await asyncio.gather(*(authorize_card(gateway, card, key) for _ in range(5))))) == 1


async def test_another_process_sees_the_same_outcome(gateway, sandbox, settings, card):
    key = create_key()

    assert await authorize_card(gateway, card, key) == await authorize_card(sandbox.create_gateway(settings), card, key)


async def test_new_key_makes_a_new_hold(gateway, card, hold):
    assert (await authorize_card(gateway, card)).reference != hold.reference


async def test_decline_repeats_with_its_key(gateway, sandbox):
    card, key = await attach_token(gateway, sandbox.create_declined_card_token()), create_key()

    for _ in range(2):
        with pytest.raises(PaymentDeclinedError):
            await authorize_card(gateway, card, key)


async def test_repeated_partial_capture_charges_once(gateway, hold):
    key = create_key()
    await capture_hold(gateway, hold, 1000, key)
    await capture_hold(gateway, hold, 1000, key)

    with pytest.raises(PaymentDeclinedError):
        await refund_capture(gateway, hold, 1001)


async def test_hold_is_captured_only_once(gateway, hold):
    await capture_hold(gateway, hold, 1000)

    with pytest.raises(PaymentDeclinedError):
        await capture_hold(gateway, hold, 1000)


async def test_capture_above_the_hold_is_declined(gateway, hold):
    with pytest.raises(PaymentDeclinedError):
        await capture_hold(gateway, hold, 5601)


async def test_void_can_be_repeated_and_prevents_capture(gateway, hold):
    await void_hold(gateway, hold)
    await void_hold(gateway, hold)

    with pytest.raises(PaymentDeclinedError):
        await capture_hold(gateway, hold, 5600)


async def test_refunds_reach_but_never_exceed_the_capture(gateway, hold):
    key = create_key()
    await capture_hold(gateway, hold, 5600)
    await refund_capture(gateway, hold, 3000, key)
    await refund_capture(gateway, hold, 3000, key)
    await refund_capture(gateway, hold, 2600)

    with pytest.raises(PaymentDeclinedError):
        await refund_capture(gateway, hold, 1)


async def test_repeated_payout_succeeds(gateway, sandbox):
    account = await attach_token(gateway, sandbox.create_account_token())
    arguments = {"idempotency_key": create_key(), "account_reference": account.reference, "amount_cents": 4760}

    assert [await gateway.payout(**arguments), await gateway.payout(**arguments)] == [None, None]


async def test_payout_to_an_invalid_account_is_declined(gateway, sandbox):
    account = await attach_token(gateway, sandbox.create_invalid_account_token())

    with pytest.raises(PaymentDeclinedError):
        await gateway.payout(idempotency_key=create_key(), account_reference=account.reference, amount_cents=4760)
