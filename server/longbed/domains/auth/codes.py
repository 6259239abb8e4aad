"""One-time codes, which prove that a user controls an email address or a phone number."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.context import AppContext
from longbed.core.email import Email
from longbed.core.errors import InvalidRequestError, UnauthenticatedError
from longbed.core.rate_limits import enforce_rate_limit
from longbed.core.settings import Settings
from longbed.core.signing import compute_signature
from longbed.domains.auth.models import SignInCode, SmsOutboxMessage
from longbed.domains.users.identifiers import Identifier

MAX_CODE_ATTEMPTS = 5
RATE_LIMIT_WINDOW_S = 3600


class WrongCodeError(UnauthenticatedError):
    code = "wrong_code"


class CodeExpiredError(UnauthenticatedError):
    code = "code_expired"


class PhoneSignInUnavailableError(InvalidRequestError):
    code = "phone_sign_in_unavailable"


def hash_identifier(settings: Settings, identifier: Identifier) -> str:
    return compute_signature(settings, purpose="identifier", value=identifier.value)


def hash_code(settings: Settings, identifier: Identifier, code: str) -> str:
    return compute_signature(settings, purpose="code", value=f"{identifier.value}:{code}")


async def send_code(session: AsyncSession, context: AppContext, *, identifier: Identifier, client_address: str) -> None:
    """Send a new code to `identifier`, which replaces any earlier one."""
    settings = context.settings
    if identifier.channel == "phone" and not settings.has_sms_relay:
        raise PhoneSignInUnavailableError("HAS_SMS_RELAY is false, so no code can reach a phone")
    identifier_hash = hash_identifier(settings, identifier)
    await enforce_code_rate_limits(context, identifier_hash=identifier_hash, client_address=client_address)

    code = f"{secrets.randbelow(1_000_000):06}"
    expires_at = get_current_time() + timedelta(seconds=settings.sign_in_code_lifetime_s)
    headline = f"{code} is your Longbed code"
    if identifier.channel == "email":
        text = (
            f"{headline}. It works once, for the next {settings.sign_in_code_lifetime_s // 60} minutes.\n\n"
            "If you didn't ask for it, you can ignore this email."
        )
        await context.gateways.email.send(Email(recipient=identifier.value, subject=headline, text=text))
    else:
        session.add(SmsOutboxMessage(phone=identifier.value, body=f"{headline}.", expires_at=expires_at))

    values = {"code_hash": hash_code(settings, identifier, code), "attempt_count": 0, "expires_at": expires_at}
    await session.execute(
        insert(SignInCode)
        .values(identifier_hash=identifier_hash, **values)
        .on_conflict_do_update(index_elements=[SignInCode.identifier_hash], set_=values)
    )


async def enforce_code_rate_limits(context: AppContext, *, identifier_hash: str, client_address: str) -> None:
    settings = context.settings
    for name, subject, limit in (
        ("codes_per_address", client_address, settings.sign_in_requests_per_address_per_hour),
        ("codes_per_identifier", identifier_hash, settings.sign_in_requests_per_identifier_per_hour),
    ):
        await enforce_rate_limit(context, name=name, subject=subject, limit=limit, window_s=RATE_LIMIT_WINDOW_S)


async def consume_code(session: AsyncSession, settings: Settings, *, identifier: Identifier, code: str) -> None:
    """Delete the identifier's code if `code` matches it, and raise otherwise."""
    stored_code = await session.get(SignInCode, hash_identifier(settings, identifier), with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.attempt_count >= MAX_CODE_ATTEMPTS
    ):
        raise CodeExpiredError("the identifier has no usable code; request a new one")
    if not hmac.compare_digest(stored_code.code_hash, hash_code(settings, identifier, code)):
        stored_code.attempt_count += 1
        # The error rolls the request back, and the attempt must still count.
        await session.commit()
        raise WrongCodeError(f"code does not match; attempt_count={stored_code.attempt_count}")
    await session.delete(stored_code)


async def delete_expired_codes(session: AsyncSession) -> None:
    now = get_current_time()
    await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    await session.execute(delete(SmsOutboxMessage).where(SmsOutboxMessage.expires_at <= now))
