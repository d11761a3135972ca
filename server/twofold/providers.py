"""The external services that the server fronts."""

from dataclasses import dataclass
from typing import TypeVar

from twofold.errors import ProviderNotConfiguredError
from twofold.prices.source import PriceSource, build_price_source
from twofold.settings import Settings
from twofold.spark.invoice_issuer import InvoiceIssuer

ProviderT = TypeVar("ProviderT")


@dataclass(frozen=True)
class Providers:
    """A provider that is not configured is None."""

    invoice_issuer: InvoiceIssuer | None = None
    price_source: PriceSource | None = None


def build_providers(settings: Settings) -> Providers:
    return Providers(
        price_source=build_price_source(settings),
    )


def require_provider(provider: ProviderT | None, interface_name: str) -> ProviderT:
    if provider is None:
        raise ProviderNotConfiguredError(f"no {interface_name} is configured")
    return provider
