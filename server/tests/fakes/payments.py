from longbed.core.settings import Settings


class FakePaymentGateway:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
