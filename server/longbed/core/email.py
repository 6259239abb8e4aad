from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from longbed.core.errors import UnavailableError
from longbed.core.settings import Settings

SMTP_TIMEOUT_S = 5
IMPLICIT_TLS_PORT = 465


class EmailUnavailableError(UnavailableError):
    code = "email_unavailable"


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str | None = None


class EmailGateway(Protocol):
    async def send(self, email: Email) -> None:
        """Deliver `email`, or raise EmailUnavailableError."""


class SmtpEmailGateway:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send(self, email: Email) -> None:
        settings = self.settings
        uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
        try:
            await aiosmtplib.send(
                build_message(email, sender=settings.email_sender),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=uses_implicit_tls,
                # None upgrades when the server offers it; credentials require the upgrade.
                start_tls=True if settings.smtp_username and not uses_implicit_tls else None,
                timeout=SMTP_TIMEOUT_S,
            )
        except aiosmtplib.SMTPException as error:
            raise EmailUnavailableError(f"SMTP delivery failed with {type(error).__name__}") from None


def build_message(email: Email, *, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email.recipient
    message["Subject"] = " ".join(email.subject.split())
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(email.text)
    if email.html is not None:
        message.add_alternative(email.html, subtype="html")
    return message
