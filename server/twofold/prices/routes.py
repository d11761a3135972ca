from datetime import datetime
from typing import Annotated

from fastapi import Path
from pydantic import Field

from twofold.api.dependencies import Context, ReadSession
from twofold.api.routing import create_signed_router
from twofold.errors import NotFoundError, ProviderUnavailableError
from twofold.prices.models import Price
from twofold.providers import require_provider
from twofold.schemas import ApiModel, DecimalString
from twofold.settings import CurrencyCode

router = create_signed_router("prices")


class CurrencyList(ApiModel):
    currencies: list[str] = Field(description="ISO 4217 codes in upper case.")


class PriceTick(ApiModel):
    pair: str = Field(examples=["BTC/USD"])
    price: DecimalString
    fetched_at: datetime


@router.get("/price/currencies")
async def list_currencies(context: Context) -> CurrencyList:
    require_provider(context.providers.price_source, "PriceSource")
    return CurrencyList(currencies=context.settings.price_currencies)


@router.get("/price/btc{currency}")
async def get_price(
    currency: Annotated[CurrencyCode, Path(examples=["usd"])],
    context: Context,
    session: ReadSession,
) -> PriceTick:
    """Returns the last accepted price, however old. The client judges it by `fetchedAt`."""
    require_provider(context.providers.price_source, "PriceSource")
    if currency not in context.settings.price_currencies:
        raise NotFoundError(f"currency={currency} is not supported")
    price = await session.get(Price, currency)
    if price is None:
        raise ProviderUnavailableError(f"no price has been fetched for currency={currency}")
    return PriceTick(
        pair=f"BTC/{currency}",
        price=price.price,
        fetched_at=price.fetched_at.replace(microsecond=0),
    )
