from decimal import Decimal, InvalidOperation
from typing import Protocol

import httpx
from jsonpointer import JsonPointerException, resolve_pointer

from twofold.errors import ProviderUnavailableError
from twofold.provider_timeout import enforce_provider_timeout
from twofold.settings import Settings


class PriceSource(Protocol):
    async def fetch_price(self, currency: str) -> Decimal:
        """Returns the price of one bitcoin in `currency`, or raises ProviderUnavailableError."""


class JsonTickerPriceSource:
    """Reads the value at a JSON pointer (RFC 6901). Both templates may hold `{currency}`."""

    def __init__(self, url_template: str, pointer_template: str) -> None:
        self._url_template = url_template
        self._pointer_template = pointer_template
        self._client = httpx.AsyncClient()

    async def fetch_price(self, currency: str) -> Decimal:
        url = self._url_template.replace("{currency}", currency)
        pointer = self._pointer_template.replace("{currency}", currency)
        try:
            async with enforce_provider_timeout():
                response = await self._client.get(url)
            document = response.raise_for_status().json(parse_float=Decimal)
            return Decimal(str(resolve_pointer(document, pointer)))
        except httpx.HTTPError as error:
            raise ProviderUnavailableError(f"ticker failed for currency={currency}") from error
        except (ValueError, JsonPointerException, InvalidOperation) as error:
            raise ProviderUnavailableError(f"ticker has no number at pointer={pointer}") from error


def build_price_source(settings: Settings) -> PriceSource | None:
    if settings.price_source_url is None:
        return None
    return JsonTickerPriceSource(settings.price_source_url, settings.price_source_pointer)
