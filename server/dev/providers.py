import httpx

from dev.fake_card_provider import FakeCardProvider
from dev.fake_deposit_service import FakeDepositService
from dev.fake_invoice_issuer import FakeInvoiceIssuer
from dev.settings import DevEnvironment
from twofold.prices.source import build_price_source
from twofold.providers import Providers
from twofold.settings import Settings


def build_dev_providers(environment: DevEnvironment, settings: Settings) -> Providers:
    simulator = httpx.AsyncClient(base_url=environment.simulator_url, trust_env=False)
    return Providers(
        card_provider=FakeCardProvider(environment.dev_state_directory, simulator),
        deposit_service=FakeDepositService(environment.dev_state_directory, simulator),
        invoice_issuer=FakeInvoiceIssuer(simulator),
        price_source=build_price_source(settings),
    )
