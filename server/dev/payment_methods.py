from uuid import UUID

from longbed.core.context import AppContext
from longbed.core.payments import Card
from longbed.domains.payments.methods import attach_token, save_card
from longbed.domains.payouts.accounts import attach_bank_account, save_payout_account
from tests.fakes.payment_tokens import APPROVED_CARD, VALID_ACCOUNT, tokenize_bank_account, tokenize_card


async def add_test_card(context: AppContext, *, user_id: UUID, number: str = APPROVED_CARD) -> UUID:
    card = await attach_token(context.gateways.payment, Card, user_id=user_id, token=tokenize_card(number))
    async with context.open_session() as session:
        return (await save_card(session, user_id=user_id, card=card)).id


async def add_test_bank_account(context: AppContext, *, user_id: UUID, number: str = VALID_ACCOUNT) -> None:
    token = tokenize_bank_account(number)
    bank_account = await attach_bank_account(context.gateways.payment, user_id=user_id, token=token)
    async with context.open_session() as session:
        await save_payout_account(session, driver_id=user_id, bank_account=bank_account)
