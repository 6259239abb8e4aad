from dev.payment_methods import add_test_bank_account, add_test_card
from tests.fakes.payment_tokens import APPROVED_CARD, VALID_ACCOUNT


async def create_card(context, *, customer, number=APPROVED_CARD):
    """Return the id of a new payment method. `number` chooses how the fake gateway treats it."""
    return await add_test_card(context, user_id=customer.id, number=number)


async def create_bank_account(context, *, driver, number=VALID_ACCOUNT):
    await add_test_bank_account(context, user_id=driver.id, number=number)
