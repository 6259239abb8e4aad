from dataclasses import dataclass
from typing import Literal

from email_validator import validate_email

from longbed.core.errors import InvalidRequestError
from longbed.core.phone_numbers import normalize_phone_number

Channel = Literal["email", "phone"]


class InvalidIdentifierError(InvalidRequestError):
    code = "invalid_identifier"


@dataclass(frozen=True)
class Identifier:
    channel: Channel
    value: str


def parse_identifier(text: str) -> Identifier:
    """Normalize an email address to lower case, or a US phone number to E.164."""
    try:
        if "@" in text:
            address = validate_email(text.strip(), check_deliverability=False, allow_smtputf8=False)
            return Identifier("email", str(address.ascii_email).lower())
        return Identifier("phone", normalize_phone_number(text))
    except ValueError as error:
        raise InvalidIdentifierError(f"identifier is not an email address or a US phone number: {error}") from None
