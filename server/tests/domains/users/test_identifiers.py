import pytest
from hypothesis import given, strategies

from longbed.domains.users.identifiers import Identifier, InvalidIdentifierError, parse_identifier


@pytest.mark.parametrize(
    "text", ["2025550142", "(202) 555-0142", "202.555.0142", "1-202-555-0142", "+1 202 555 0142", " 202 555\u20110142 "]
)
def test_parse_identifier_normalizes_phone_spellings(text):
    assert parse_identifier(text) == Identifier("phone", "+12025550142")


@pytest.mark.parametrize("text", ["555-0142", "+44 20 7946 0958", "sam@", "sam", "sam@example.com\nBcc: x@example.com"])
def test_parse_identifier_refuses_invalid_text(text):
    with pytest.raises(InvalidIdentifierError):
        parse_identifier(text)


@given(strategies.text() | strategies.emails())
def test_parse_identifier_is_idempotent_or_refuses(text):
    try:
        identifier = parse_identifier(text)
    except InvalidIdentifierError:
        return
    assert parse_identifier(identifier.value) == identifier
