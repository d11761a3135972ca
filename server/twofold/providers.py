"""The external services that the server fronts."""

from dataclasses import dataclass
from typing import TypeVar

from twofold.cards.loader import load_card_provider
from twofold.cards.provider import CardProvider
from twofold.deposits.orchestra import build_deposit_service
from twofold.deposits.provider import DepositService
from twofold.errors import ProviderNotConfiguredError
from twofold.prices.source import PriceSource, build_price_source
from twofold.settings import Settings
from twofold.spark.invoice_issuer import InvoiceIssuer
from twofold.spark.spark_invoice_issuer import build_invoice_issuer

ProviderT = TypeVar("ProviderT")


@dataclass(frozen=True)
class Providers:
    """A provider that is not configured is None."""

    card_provider: CardProvider | None = None
    deposit_service: DepositService | None = None
    invoice_issuer: InvoiceIssuer | None = None
    price_source: PriceSource | None = None


def build_providers(settings: Settings) -> Providers:
    return Providers(
        card_provider=load_card_provider(settings),
        deposit_service=build_deposit_service(settings),
        invoice_issuer=build_invoice_issuer(settings.spark_network),
        price_source=build_price_source(settings),
    )


def require_provider(provider: ProviderT | None, interface_name: str) -> ProviderT:
    if provider is None:
        raise ProviderNotConfiguredError(f"no {interface_name} is configured")
    return provider
