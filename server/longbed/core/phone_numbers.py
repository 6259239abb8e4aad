import phonenumbers


def normalize_phone_number(text: str) -> str:
    """Return a US phone number in E.164 form, from any usual spelling."""
    try:
        number = phonenumbers.parse(text, "US")
    except phonenumbers.NumberParseException:
        raise ValueError("text is not a phone number") from None
    if not phonenumbers.is_valid_number_for_region(number, "US"):
        raise ValueError("text is not a valid 10-digit US phone number")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
