from longbed.core.email import Email, EmailUnavailableError


class FakeEmailGateway:
    def __init__(self) -> None:
        self.sent: list[Email] = []
        self.is_available = True

    async def send(self, email: Email) -> None:
        if not self.is_available:
            raise EmailUnavailableError("is_available is False")
        self.sent.append(email)
