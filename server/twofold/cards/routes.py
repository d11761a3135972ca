from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from twofold.api.dependencies import Context, PublicKey, ResourceId, Transaction, limit_wallet_rate
from twofold.api.routing import create_signed_router
from twofold.api.validation import validate_spark_address
from twofold.cards import service
from twofold.cards.models import CardPurchase
from twofold.cards.provider import CardProvider
from twofold.cards.schemas import (
    CardCountries,
    CardLimits,
    CardPurchaseResponse,
    CardQuote,
    CardQuoteRequest,
    CardSession,
    CardSessionRequest,
    CountryCode,
)
from twofold.provider_timeout import enforce_provider_timeout
from twofold.providers import require_provider
from twofold.top_ups.service import get_top_up
from twofold.top_ups.watcher import get_current_top_up

router = create_signed_router("cards")


async def get_card_provider(context: Context) -> CardProvider:
    return require_provider(context.providers.card_provider, "CardProvider")


Provider = Annotated[CardProvider, Depends(get_card_provider)]
PurchaseId = Annotated[UUID, Path(alias="id")]


@router.get("/card/countries", dependencies=[Depends(limit_wallet_rate)])
async def list_card_countries(provider: Provider) -> CardCountries:
    async with enforce_provider_timeout():
        return CardCountries(countries=sorted(await provider.list_countries()))


@router.get("/card/limits", dependencies=[Depends(limit_wallet_rate)])
async def get_card_limits(country: CountryCode, provider: Provider) -> CardLimits:
    """Fails with 422 `unsupported_country`."""
    limits = await service.get_limits(provider, country)
    return CardLimits(min_fiat=limits.min_fiat, max_fiat=limits.max_fiat)


@router.post("/card/quote")
async def quote_card_purchase(body: CardQuoteRequest, provider: Provider) -> CardQuote:
    """Fails with 422 `unsupported_country`, or `amount_out_of_range` with the limits."""
    return await service.quote_purchase(provider, body.country, body.fiat_amount)


@router.post("/card/session")
async def create_card_session(
    body: CardSessionRequest,
    context: Context,
    provider: Provider,
    transaction: Transaction,
    public_key: PublicKey,
    purchase_id: ResourceId,
) -> CardSession:
    """Fails as the quote does, or with 422 `provider_refused`."""
    url = await service.create_purchase(
        transaction,
        provider,
        purchase_id=purchase_id,
        public_key=public_key,
        country=body.country,
        fiat_amount=body.fiat_amount,
        spark_address=validate_spark_address(body.spark_address, context.settings.spark_network),
    )
    return CardSession(id=purchase_id, url=url)


@router.get("/card/{id}")
async def get_card_purchase(
    purchase_id: PurchaseId, context: Context, provider: Provider, public_key: PublicKey
) -> CardPurchaseResponse:
    """Returns the last known status if the provider is unavailable."""
    purchase = await get_current_top_up(
        context.database, CardPurchase, public_key, purchase_id, provider.get_purchase
    )
    return CardPurchaseResponse.model_validate(purchase)


@router.post("/card/{id}/cancel")
async def cancel_card_purchase(
    purchase_id: PurchaseId,
    context: Context,
    provider: Provider,
    transaction: Transaction,
    public_key: PublicKey,
) -> CardPurchaseResponse:
    """Reports that the checkout was closed. Only an unpaid purchase becomes `cancelled`."""
    async with context.database.open_read_session() as session:
        purchase = await get_top_up(session, CardPurchase, public_key, purchase_id)
    purchase = await service.cancel_purchase(transaction, provider, purchase)
    return CardPurchaseResponse.model_validate(purchase)
