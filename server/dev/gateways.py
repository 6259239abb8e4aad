from dev.email import CodeRecordingEmailGateway
from dev.push import FakePushGateway
from longbed.core.context import Gateways
from longbed.core.settings import Settings
from longbed.domains.routing.osrm_gateway import OsrmRoutingGateway
from tests.fakes.payments import FakePaymentGateway


def create_dev_gateways(settings: Settings) -> Gateways:
    return Gateways(
        payment=FakePaymentGateway(settings),
        routing=OsrmRoutingGateway(settings.map_directory),
        email=CodeRecordingEmailGateway(settings),
        push=FakePushGateway(),
    )
